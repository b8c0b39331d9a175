import { createSelector, createSlice } from '@reduxjs/toolkit';
import { applyWalletEdits, WALLET_LIMITS } from '../../core/rules/index.js';
import { accountErased } from './erasure.js';

// `items` is the server's last word, null before the first. `edits` came since.
const NO_COPY = { items: null, edits: [] };

// One copy per account. Its unsent edits are kept through sign-out.
// Plain Node imports this file, to test it against the real server.
const slice = createSlice({
  name: 'wallet',
  initialState: { copies: {}, syncError: null },
  reducers: {
    editMade({ copies }, { payload: { userId, edit } }) {
      const { items, edits } = copies[userId] ?? NO_COPY;
      copies[userId] = { items, edits: [...edits, edit] };
    },
    syncBegun({ copies }, { payload: userId }) {
      copies[userId] ??= NO_COPY;
    },
    synced(state, { payload: { userId, items, sent } }) {
      const copy = state.copies[userId];
      // A reply may outlive the account.
      if (copy) {
        state.copies[userId] = { items, edits: copy.edits.slice(sent) };
      }
      state.syncError = null;
    },
    syncFailed(state, { payload }) {
      state.syncError = payload;
    },
    syncedItemsDropped({ copies }, { payload: userId }) {
      if (copies[userId]?.edits.length > 0) {
        copies[userId].items = null;
      } else {
        delete copies[userId];
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(accountErased, ({ copies }, { payload: userId }) => {
      delete copies[userId];
    }),
});

const { editMade, syncBegun, synced } = slice.actions;
export const { syncFailed, syncedItemsDropped } = slice.actions;
export default slice.reducer;

export const selectCopy = (state, userId) =>
  state.wallet.copies[userId] ?? NO_COPY;

/** What the user sees, newest first. */
export const selectItemsOf = createSelector([selectCopy], ({ items, edits }) =>
  applyWalletEdits(items ?? [], edits).sort(
    (a, b) => b.sortIndex - a.sortIndex,
  ),
);

/** `seen` is the item as the user saw it, or none to add one. Null `fields` delete. */
export const editWallet =
  (userId, seen, fields) =>
  (dispatch, getState, { newKey }) => {
    const [newest] = selectItemsOf(getState(), userId);
    const sortIndex = seen?.sortIndex ?? (newest ? newest.sortIndex + 1 : 0);
    const edit = {
      id: seen?.id ?? newKey(),
      revision: newKey(),
      replaces: seen?.revision ?? null,
      fields: fields && { ...fields, sortIndex },
    };
    dispatch(editMade({ userId, edit }));
  };

/** One call, never two at once. Edits made while it is on its way stay pending. */
export const exchangeEdits =
  userId =>
  async (dispatch, getState, { server }) => {
    dispatch(syncBegun(userId));
    const pending = selectCopy(getState(), userId).edits;
    const edits = pending.slice(0, WALLET_LIMITS.editsPerCall);
    const { items } = await server.client.syncWallet({ edits });
    dispatch(synced({ userId, items, sent: edits.length }));
  };
