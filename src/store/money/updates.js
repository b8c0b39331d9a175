import { plainError } from '../../api/client.js';
import { isBeingPaid, selectItem } from './selectors.js';
import { accountFetched, fetchFailed, heard, seen } from './slice.js';

export const hasLanded = ({ kind, status }) =>
  kind === 'ORDER'
    ? status === 'PAID' || status === 'ISSUED'
    : kind === 'RECHARGE' && status === 'LOADED';

/** Puts a write on the saved card. `reading` is a { balance, readAt } seen with it. */
export async function showOnCard({ onWritten }, item, reading) {
  const { card, amount, balanceAfter, attempt } = item;
  if (card?.number && attempt && balanceAfter !== null) {
    await onWritten({
      number: card.number,
      kind: item.kind === 'ORDER' ? 'PAYMENT' : 'RECHARGE',
      amount,
      balanceAfter,
      terminal: attempt.terminal,
      at: attempt.startedAt,
      ...reading,
    });
  }
}

/**
 * The one way that a reply reaches the slice: stamped with when it was asked for,
 * and stored before the caller goes on. Resolves to the reply.
 */
const ask =
  (call, toAction) =>
  async (dispatch, getState, { follower }) => {
    const { userId, copy } = await follower.user();
    const askedAt = getState().money.revision;
    const reply = await call(follower.client);
    const before = getState().money.records;
    dispatch(toAction(reply, { userId, askedAt }));
    // However a write came to be settled, it belongs in its card's history.
    const landed = Object.values(getState().money.records).filter(
      record =>
        hasLanded(record) && before[record.id] && !hasLanded(before[record.id]),
    );
    await copy.save();
    for (const record of landed) {
      await showOnCard(follower, record);
    }
    return reply;
  };

/**
 * For a call that replies with one subject of this `kind`. Resolves to its Item, or
 * to the one that the journalled call `key` made.
 */
export const update = (kind, call, key) => async (dispatch, getState) => {
  const subject = await dispatch(
    ask(call, (one, stamp) => heard({ ...stamp, kind, key, subjects: [one] })),
  );
  const state = getState();
  return (
    selectItem(state, key) ??
    selectItem(state, subject.id) ?? { ...subject, kind }
  );
};

export const updateRequest = call => update('REQUEST', call);
export const updateOrder = call => update('ORDER', call);

/** For a call that replies with a page of them. Resolves to the page. */
export const updateList = (kind, call) =>
  ask(call, ({ items }, stamp) =>
    heard({ ...stamp, kind, subjects: items, isList: true }),
  );

/** For the call in the middle of a tap. Resolves to its whole reply. */
export const updateByTap = (kind, call) =>
  ask(call, ({ subject }, stamp) =>
    heard({ ...stamp, kind, subjects: [subject] }),
  );

/** Brings the profile and all that is open up to date. Rejects if it cannot. */
export const fetchAccount = () =>
  ask(
    client => client.getAccount(),
    (account, stamp) => accountFetched({ ...stamp, account }),
  );

const GETTERS = {
  RECHARGE: id => client => client.getRecharge({ id }),
  REQUEST: id => client => client.getRequest({ id }),
  ORDER: id => client => client.getOrder({ id }),
};

export const fetchItem = (kind, id, key) => (dispatch, getState) => {
  const { userId } = getState().money;
  return dispatch(update(kind, GETTERS[kind](id), key)).catch(error => {
    dispatch(fetchFailed({ userId, id, error: plainError(error) }));
    throw error;
  });
};

export const forget = (journal, key) =>
  journal.remove(entry => entry.key === key);

/**
 * A screen has shown this Item as it stands. Its news is then no longer news, and
 * a payment that has gone through no longer holds back the next one.
 */
export const acknowledge =
  id =>
  async (dispatch, getState, { follower }) => {
    const item = selectItem(getState(), id);
    if (!item || isBeingPaid(item)) {
      return;
    }
    dispatch(seen(item.id));
    const { journal, copy } = await follower.user();
    await copy.save();
    if (item.kind === 'REQUEST') {
      await dispatch(acknowledge(item.rechargeId ?? item.payment?.rechargeId));
    }
    if (getState().money.journal.some(({ key }) => key === item.key)) {
      await forget(journal, item.key);
    }
  };

/** The user has read that the journal was damaged. */
export const acknowledgeDamage =
  () =>
  async (_dispatch, _getState, { follower }) => {
    const { journal } = await follower.user();
    await journal.remove(({ kind }) => kind === 'DAMAGED');
  };
