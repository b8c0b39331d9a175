import { DAY } from '../../../core/rules/dates.js';
import { plainError } from '../../api/client.js';
import { closeKey, sendOnce } from '../../flows/sendOnce.js';
import { isSpending, placeholderFor } from './selectors.js';
import { callDidNothing } from './slice.js';
import { fetchItem, forget } from './updates.js';

// After this the server may have forgotten a key, so not finding one proves nothing.
const KEYS_KEPT_FOR = 7 * DAY;

/** Fetches what a journalled call made or changed. A payment's key names the payment. */
const fetchOutcome =
  ({ kind, key, id, rechargeId }, subjectId) =>
  async (dispatch, _getState, { follower: { client } }) => {
    if (kind === 'PAYMENT') {
      rechargeId ??= (await client.getPayment({ id: subjectId })).rechargeId;
      return dispatch(fetchItem('RECHARGE', rechargeId, key));
    }
    return dispatch(
      id ? fetchItem('RECHARGE', id) : fetchItem(kind, subjectId, key),
    );
  };

/**
 * Sends a call that moves money, with its key in the journal first. `facts` are
 * { kind } and either the `id` of the recharge that it acts on, or what a notice
 * needs to name a new one. `send(key)` resolves to the Item.
 *
 * With no answer the entry stays, to be settled, and the error carries it.
 */
export const sendJournalled =
  (facts, send) =>
  async (dispatch, _getState, { follower }) => {
    const { client, newKey, now } = follower;
    const { journal, sending } = await follower.user();
    const key = newKey();
    const entry = { ...facts, key, at: now().toISOString() };
    sending.add(key);
    try {
      await (entry.id ? journal.remember(entry) : journal.add(entry));
      const item = await sendOnce(client, {
        key,
        send,
        fetchSubject: subjectId => dispatch(fetchOutcome(entry, subjectId)),
      });
      if (entry.id) {
        await forget(journal, key);
      }
      return item;
    } catch (error) {
      if (!error.unanswered) {
        await forget(journal, key);
      }
      throw Object.assign(error, { entry });
    } finally {
      sending.delete(key);
    }
  };

/** Finds out what became of a call with no answer. If it has not arrived, it never will. */
export const settleCall =
  entry =>
  async (dispatch, _getState, { follower }) => {
    const { userId, journal, copy } = await follower.user();
    const { subjectId, error } = await closeKey(follower.client, entry.key);
    if (subjectId || entry.id) {
      const isGone = await dispatch(fetchOutcome(entry, subjectId)).then(
        () => false,
        failure => failure.code === 'NOT_FOUND' || Promise.reject(failure),
      );
      if (!isGone && !entry.id) {
        // The entry stays until a screen has shown what the call did.
        return;
      }
    } else if (isSpending(entry)) {
      const record = {
        ...placeholderFor(entry),
        stage: 'FAILED',
        unanswered: null,
        refusal: plainError(error),
        unseen: follower.now() - new Date(entry.at) < KEYS_KEPT_FOR,
      };
      dispatch(callDidNothing({ userId, record }));
      await copy.save();
    }
    await forget(journal, entry.key);
  };

/** The journal's calls whose outcome is not known, and that are no longer in flight. */
export function isUnsettled({ money }, { sending }, { kind, key }) {
  return (
    kind !== 'DAMAGED' &&
    !sending.has(key) &&
    money.journal.some(entry => entry.key === key) &&
    !Object.values(money.records).some(record => record.key === key)
  );
}
