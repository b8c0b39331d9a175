import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { createSlice } from '@reduxjs/toolkit';
import { persisted } from '../persistence';
import { syncedItemsDropped } from '../walletCopies';
import { selectProfile } from './session';

// Sign-outs that the server has yet to hear of, since saved methods and allowances
// end with them. Each is kept as its token's digest, which can do nothing else.
const slice = createSlice({
  name: 'signOuts',
  initialState: { unsent: [] },
  reducers: {
    signOutQueued(state, { payload: digest }) {
      state.unsent.push(digest);
    },
    signOutSent(state, { payload: digest }) {
      state.unsent = state.unsent.filter(other => other !== digest);
    },
  },
});

const { signOutQueued, signOutSent } = slice.actions;

export default persisted(slice.reducer, {
  version: 1,
  isWhole: ({ unsent }) => Array.isArray(unsent),
});

/** Never rejects: what fails is sent at the next catch-up. */
export const sendSignOuts =
  () =>
  (dispatch, getState, { server }) =>
    Promise.allSettled(
      getState().signOuts.unsent.map(async digest => {
        await server.client.endSession({ id: digest });
        dispatch(signOutSent(digest));
      }),
    );

/** Ends the session on this phone at once, and waits for no server. */
export const signOut =
  () =>
  async (dispatch, getState, { server }) => {
    const { id } = selectProfile(getState());
    const token = await server.getToken();
    if (token) {
      dispatch(signOutQueued(bytesToHex(sha256(token))));
    }
    await server.endSession({ expired: false });
    dispatch(syncedItemsDropped(id));
    dispatch(sendSignOuts());
  };
