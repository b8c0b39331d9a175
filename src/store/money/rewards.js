import { sendOnce } from '../../flows/sendOnce.js';
import { fetchAccount, forget } from './updates.js';

const earn =
  (key, send) =>
  async (dispatch, _getState, { follower: { client } }) => {
    const rewards = await sendOnce(client, {
      key,
      send: () => send(client),
      fetchSubject: () => client.getRewards(),
    });
    await dispatch(fetchAccount()).catch(() => {});
    return rewards;
  };

// One that is lost can simply be made again, so it needs no journal.
export const checkIn =
  () =>
  (dispatch, _getState, { follower }) => {
    const key = follower.newKey();
    return dispatch(earn(key, client => client.checkIn({ key })));
  };

/** Sends a journalled claim, which stays for the next poll until it is answered. */
export const sendAdClaim =
  ({ key, ticket }) =>
  async (dispatch, _getState, { follower }) => {
    const { journal, sending } = await follower.user();
    sending.add(key);
    try {
      const rewards = await dispatch(
        earn(key, client => client.claimAdReward({ key, ticket })),
      );
      await forget(journal, key);
      return rewards;
    } catch (error) {
      if (!error.unanswered && error.code !== 'SIGNED_OUT') {
        await forget(journal, key);
      }
      throw error;
    } finally {
      sending.delete(key);
    }
  };

/** For an ad that was watched to its end. It is paid even if the network drops. */
export const claimAdReward =
  ticket =>
  async (dispatch, _getState, { follower }) => {
    const { journal } = await follower.user();
    const entry = { kind: 'AD', key: follower.newKey(), ticket };
    await journal.remember(entry);
    return dispatch(sendAdClaim(entry));
  };
