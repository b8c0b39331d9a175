import { hasEnded } from '../../../core/rules/stages.js';
import { flowError } from '../../flows/errors.js';
import { sendOnce } from '../../flows/sendOnce.js';
import { sendJournalled } from './calls.js';
import { refreshItem, settleJournal } from './polling.js';
import {
  isBeingPaid,
  isSpending,
  placeholderFor,
  selectItem,
  selectJournalDamaged,
  selectNotices,
  tookMoney,
} from './selectors.js';
import {
  acknowledge,
  acknowledgeDamage,
  fetchAccount,
  fetchItem,
  update,
} from './updates.js';

/** One more call about a recharge. Resolves to its Item, answered or not. */
const actOnRecharge = (kind, id, send) => async (dispatch, getState) => {
  const item = selectItem(getState(), id) ?? { id };
  const facts = { kind, id: item.id };
  try {
    return await dispatch(sendJournalled(facts, key => send(key, item)));
  } catch (error) {
    if (error.unanswered) {
      return selectItem(getState(), id) ?? item;
    }
    // A refusal usually means that the recharge has moved on.
    await dispatch(fetchItem('RECHARGE', item.id)).catch(() => {});
    throw error;
  }
};

// These calls reply with the payment alone, which does not tell the recharge's stage.
const actOnPayment =
  (kind, id, call) =>
  (dispatch, _getState, { follower }) =>
    dispatch(
      actOnRecharge(kind, id, async (key, item) => {
        await call(follower.client, { id: item.payment.id, key });
        return dispatch(fetchItem('RECHARGE', item.id)).catch(error => {
          throw Object.assign(error, { unanswered: true });
        });
      }),
    );

/** Gives the texted code for the recharge `id`. */
export const confirmPayment = (id, code) =>
  actOnPayment('CODE', id, (client, fields) =>
    client.confirmPayment({ ...fields, code }),
  );

const giveUpPayment = id =>
  actOnPayment('CANCEL', id, (client, fields) => client.cancelPayment(fields));

/** Gives up the open payment of the recharge `id`. Rejects if it went through first. */
export const cancelPayment = id => async dispatch => {
  const item = await dispatch(giveUpPayment(id));
  if (tookMoney(item)) {
    throw flowError('TOO_LATE_TO_CANCEL');
  }
  return item;
};

const refund = (id, call) => dispatch =>
  dispatch(
    actOnRecharge('REFUND', id, (key, item) =>
      dispatch(
        update('RECHARGE', client => call(client, { id: item.id, key })),
      ),
    ),
  );

/** Refunds a recharge that is paid and not loaded. */
export const cancelRecharge = id =>
  refund(id, (client, fields) => client.cancelRecharge(fields));

/** For a refund that the gateway has refused. */
export const takeRefundAsReward = id =>
  refund(id, (client, fields) => client.takeRefundAsReward(fields));

/** The payments whose outcome the user may not know, as they stand now. */
const fetchEarlierPayments = () => async (dispatch, getState) => {
  await dispatch(
    settleJournal(({ kind }) => kind !== 'PROOF' && kind !== 'AD'),
  );
  const ids = getState()
    .money.journal.filter(isSpending)
    .map(({ key }) => key);
  if (selectJournalDamaged(getState())) {
    // Any payment that is still open may be the one whose key was lost.
    await dispatch(fetchAccount());
    const own = selectNotices(getState()).filter(
      ({ role }) => role !== 'REQUESTER',
    );
    ids.push(...own.map(({ id }) => id));
  }
  const items = () => ids.flatMap(id => selectItem(getState(), id) ?? []);
  for (const { kind, id } of items().filter(item => !hasEnded(item.stage))) {
    await dispatch(refreshItem(kind, id));
  }
  return items();
};

/** Rejects while an earlier payment is open, and once for one that went through unseen. */
const checkEarlierPayments = () => async (dispatch, getState) => {
  const earlier = [];
  for (const item of await dispatch(fetchEarlierPayments())) {
    const isAbandoned = item.stage === 'NEEDS_USER';
    earlier.push(isAbandoned ? await dispatch(giveUpPayment(item.id)) : item);
  }
  const open = earlier.find(isBeingPaid);
  if (open) {
    throw flowError('EARLIER_PAYMENT_OPEN', { earlierId: open.id });
  }
  if (selectJournalDamaged(getState())) {
    await dispatch(acknowledgeDamage());
  }
  // A refund is still news for Home; a failure is not, once the user has moved on.
  for (const { id } of earlier.filter(({ stage }) => stage !== 'REFUNDED')) {
    await dispatch(acknowledge(id));
  }
  const made = earlier.find(tookMoney);
  if (made) {
    throw flowError('EARLIER_PAYMENT_MADE', { earlierId: made.id });
  }
};

/**
 * Calls that take the user's money go one at a time. `prepare()` resolves to
 * `sendJournalled`'s { facts, send }. Resolves to the Item, answered or not.
 */
const spend =
  prepare =>
  async (dispatch, _getState, { follower }) => {
    const user = await follower.user();
    if (user.isPaying) {
      throw flowError('ALREADY_PAYING');
    }
    user.isPaying = true;
    try {
      await dispatch(checkEarlierPayments());
      const { facts, send } = await prepare(follower);
      const item = await dispatch(
        sendJournalled(facts, key => dispatch(send(key))),
      ).catch(error =>
        error.unanswered ? placeholderFor(error.entry) : Promise.reject(error),
      );
      if (!isBeingPaid(item)) {
        await dispatch(acknowledge(item.id));
      }
      return item;
    } finally {
      user.isPaying = false;
    }
  };

/**
 * `card` is { number, type, balance, maxBalance }. The rest is the choice: { method,
 * rewardPart } with { details, save } or { savedMethodId }. `retryOf` is the Item of
 * a failed try, whose recharge is then paid again.
 */
export const payRecharge = ({ card, amount, retryOf, ...choice }) =>
  spend(async ({ client, newKey }) => {
    const { method, rewardPart } = choice;
    const { number, type } = card;
    const isRetry =
      retryOf?.payment?.status === 'FAILED' &&
      retryOf.amount === amount &&
      retryOf.card.number === number;
    const { id } = isRetry
      ? retryOf
      : await sendOnce(client, {
          key: newKey(),
          send: key =>
            client.createRecharge({ key, card, amount, method, rewardPart }),
          fetchSubject: subjectId => Promise.resolve({ id: subjectId }),
        });
    return {
      facts: {
        kind: 'PAYMENT',
        role: 'SELF',
        rechargeId: id,
        card: { number, type },
        amount,
        method,
      },
      send: key =>
        update(
          'RECHARGE',
          () => client.payRecharge({ ...choice, id, key }),
          key,
        ),
    };
  });

export const payRequest = ({ request: { id, card, amount }, ...choice }) => {
  const { method } = choice;
  const paying = spend(({ client }) => ({
    facts: {
      kind: 'PAYMENT',
      role: 'PAYER',
      requestId: id,
      card,
      amount,
      method,
    },
    send: key =>
      update('REQUEST', () => client.payRequest({ ...choice, id, key }), key),
  }));
  return dispatch =>
    dispatch(paying).catch(async error => {
      // It may have been paid, or ended, on the web or on another phone.
      const request =
        error.fromServer &&
        (await dispatch(fetchItem('REQUEST', id)).catch(() => null));
      throw request?.rechargeId
        ? flowError('ALREADY_PAID', { earlierId: request.rechargeId })
        : error;
    });
};

/** A recharge for a payee, who has not asked for it. */
export const sendRecharge = ({ payee: { id, card }, amount, ...choice }) =>
  spend(({ client }) => ({
    facts: {
      kind: 'PAYMENT',
      role: 'PAYER',
      card,
      amount,
      method: choice.method,
    },
    send: key =>
      update(
        'RECHARGE',
        () => client.sendRecharge({ ...choice, id, key, amount }),
        key,
      ),
  }));

/** { productId, name, expectedPrice, payWith, card, recipientPhone } */
export const buyVoucher = ({ name, ...fields }) =>
  spend(({ client }) => {
    const { productId, expectedPrice: amount, payWith, card } = fields;
    return {
      facts: {
        kind: 'ORDER',
        productId,
        name,
        amount,
        payWith,
        card: card ? { number: card.number } : null,
      },
      send: key =>
        update('ORDER', () => client.buyVoucher({ ...fields, key }), key),
    };
  });

/**
 * { payerPhone, card, amount, message, displayName }. Resolves to the request, which
 * an allowance may have paid already. Sent again after a lost reply, it resolves to
 * the request that the first call made.
 */
export const sendRequest = fields => async (dispatch, getState) => {
  const isRequest = ({ kind }) => kind === 'REQUEST';
  await dispatch(settleJournal(isRequest));
  let sent;
  for (const { key } of getState().money.journal.filter(isRequest)) {
    const earlier = selectItem(getState(), key);
    if (
      earlier?.card.number === fields.card.number &&
      earlier.payerPhone === fields.payerPhone &&
      earlier.amount === fields.amount &&
      !hasEnded(earlier.stage)
    ) {
      sent = earlier;
    }
    await dispatch(acknowledge(key));
  }
  sent ??= await dispatch(
    sendJournalled({ kind: 'REQUEST' }, key =>
      dispatch(
        update(
          'REQUEST',
          client => client.sendRequest({ ...fields, key }),
          key,
        ),
      ),
    ),
  );
  await dispatch(acknowledge(sent.id));
  return sent;
};
