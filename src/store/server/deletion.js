import { Mutex } from 'async-mutex';
import { eraseCards } from '../eraseCards';
import { accountErased, erasureEnded } from '../erasure';
import { eraseMoney } from '../money/index.js';
import { LIVE, serverApi } from './api';
import { selectProfile } from './session';
import { syncWallet } from './wallet';

export const { useDeletionStakesQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    /** What deleting the account would cost. The wallet is counted on the phone, once synced. */
    deletionStakes: build.query({
      query: () => (client, dispatch) =>
        dispatch(syncWallet()).then(() => client.getStakes()),
      providesTags: LIVE,
      keepUnusedDataFor: 0,
    }),
  }),
});

// Every call in flight hears of the deletion at once.
const erasing = new Mutex();

/** Erases a deleted account from this phone. Never rejects. */
export const eraseAccount =
  () =>
  (dispatch, getState, { server, disk, logError }) =>
    erasing.runExclusive(async () => {
      const profile = selectProfile(getState());
      if (!profile) {
        return;
      }
      // Cards go first: an app that is killed here still has its token, and starts over.
      const results = await Promise.allSettled([dispatch(eraseCards())]);
      dispatch(accountErased(profile.id));
      results.push(
        ...(await Promise.allSettled([
          server.endSession({ expired: false }),
          dispatch(eraseMoney(profile.id)),
          // Damaged data may be this account's, and cannot be told apart.
          disk.discardCorrupt(),
        ])),
      );
      const failures = results.filter(({ status }) => status === 'rejected');
      failures.forEach(({ reason }) => logError(reason, 'account deletion'));
      dispatch(erasureEnded(failures.length === 0));
    });

const isGone = error => error.code === 'ACCOUNT_DELETED';

/** Rejects, erasing nothing, unless the server confirms. */
export const deleteAccount =
  () =>
  async (dispatch, _getState, { server: { client } }) => {
    try {
      await client.deleteAccount();
    } catch (error) {
      const wentThrough = error.unanswered
        ? await client.getAccount().then(() => false, isGone)
        : isGone(error);
      if (!wentThrough) {
        throw error;
      }
    }
    await dispatch(eraseAccount());
  };
