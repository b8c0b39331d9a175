import { createSelector } from '@reduxjs/toolkit';
import { hasEnded } from '../../../core/rules/stages.js';
import { isOpen } from './records.js';

/**
 * @typedef {object} Item A recharge, request or order as the server last gave it,
 * with what only this phone knows laid over it.
 * @property {'RECHARGE' | 'REQUEST' | 'ORDER'} kind
 * @property {string} id The server's, or the call's key until the server has answered
 * @property {string} stage See core/rules/stages.js
 * @property {?object} refusal Why it failed, or why the last code was not taken
 * @property {'PAYMENT' | 'CODE' | 'CANCEL' | 'REFUND'} [unanswered] Our call with no reply
 * @property {boolean} [proofPending] The card took the write; the server has yet to hear
 * @property {boolean} [outdated] It is no longer open, and we have yet to hear how it ended
 * @property {boolean} [unseen] It has ended, and no screen has shown that
 */

const SPENDS = { PAYMENT: 'RECHARGE', ORDER: 'ORDER' };

export const isSpending = entry => entry.kind in SPENDS;

/** All that is known of a payment or an order that the server has not answered. */
export const placeholderFor = ({ kind, key, at, ...facts }) => ({
  ...facts,
  kind: SPENDS[kind],
  id: key,
  key,
  createdAt: at,
  stage: 'CHECKING',
  unanswered: 'PAYMENT',
});

export const isPlaceholder = ({ id, key }) => id === key;

export const isBeingPaid = ({ stage }) =>
  stage === 'NEEDS_USER' || stage === 'CHECKING';

/** Paid, and not on its way back. */
export const tookMoney = ({ stage }) =>
  ['READY', 'UNCONFIRMED', 'LOADED', 'ISSUING', 'ISSUED'].includes(stage);

/** Whether holding its card to this phone would take it further. */
export const awaitsCard = item =>
  Boolean(item.card?.number) &&
  !item.proofPending &&
  !item.unanswered &&
  !item.outdated &&
  [item.kind === 'ORDER' ? 'UNPAID' : 'READY', 'UNCONFIRMED'].includes(
    item.stage,
  );

function withEntry(item, entry) {
  if (entry.kind === 'PROOF') {
    const isConfirmed = item.kind === 'ORDER' && item.status === 'PAID';
    const { balanceAfter = null } = entry;
    return isConfirmed
      ? item
      : { ...item, stage: 'UNCONFIRMED', proofPending: true, balanceAfter };
  }
  if (entry.kind === 'REFUND') {
    return { ...item, unanswered: 'REFUND' };
  }
  // A code or a cancellation can change nothing once the payment has an outcome.
  return isBeingPaid(item)
    ? { ...item, stage: 'CHECKING', unanswered: entry.kind }
    : item;
}

/** A request is wherever the recharge that pays for it is. */
function withRecharge(request, recharges) {
  const recharge =
    recharges.find(({ id }) => id === request.rechargeId) ??
    recharges.find(({ paidAt, refund }) => paidAt && !refund) ??
    recharges.find(one => isBeingPaid(one) && !one.outdated);
  if (recharge) {
    const { stage, unanswered, proofPending, refund, paidAt } = recharge;
    const payment = recharge.payment ?? null;
    const laidOver = { stage, unanswered, proofPending, refund, payment };
    const paid = paidAt && { paidAt, rechargeId: recharge.id };
    return { ...request, ...laidOver, ...paid };
  }
  const failed = recharges.find(({ id }) => id === request.payment?.rechargeId);
  return failed && !failed.outdated && isBeingPaid(request)
    ? { ...request, stage: 'UNPAID', payment: failed.payment }
    : request;
}

const selectItemsById = createSelector(
  state => state.money.isRestored,
  state => state.money.records,
  state => state.money.journal,
  (isRestored, records, journal) => {
    const items = new Map(isRestored ? Object.entries(records) : []);
    const answered = new Set(Object.values(records).map(({ key }) => key));
    for (const entry of isRestored ? journal : []) {
      const item = items.get(entry.id);
      if (item && !hasEnded(item.stage)) {
        items.set(item.id, withEntry(item, entry));
      } else if (isSpending(entry) && !answered.has(entry.key)) {
        items.set(entry.key, placeholderFor(entry));
      }
    }
    const paying = [...items.values()].filter(({ requestId }) => requestId);
    for (const { requestId } of paying) {
      const request = records[requestId];
      if (request && !hasEnded(request.stage)) {
        const recharges = paying.filter(one => one.requestId === requestId);
        items.set(requestId, withRecharge(request, recharges));
      }
    }
    return items;
  },
);

const oldestFirst = (a, b) =>
  new Date(a.createdAt ?? 0) - new Date(b.createdAt ?? 0);

/** Every Item that a screen can show, oldest first. */
export const selectItems = createSelector(selectItemsById, items =>
  [...items.values()].sort(oldestFirst),
);

/** The Item with this id, or the one that the call with this key made. */
export const selectItem = (state, id) =>
  id
    ? selectItemsById(state).get(id) ??
      selectItems(state).find(({ key }) => key === id)
    : undefined;

export const selectFetchError = (state, id) => state.money.errors[id];

export const selectJournalDamaged = state =>
  state.money.journal.some(({ kind }) => kind === 'DAMAGED');

// The account can list a payment before its key has been looked up.
const selectOpen = createSelector(selectItems, items => {
  const open = items.filter(isOpen);
  const isListed = ({ rechargeId, requestId, createdAt }) =>
    open.some(
      other =>
        other.id === rechargeId ||
        // An earlier payment of the same request may still be open, as a refund.
        (requestId &&
          other.requestId === requestId &&
          !other.key &&
          other.createdAt >= createdAt),
    );
  return open.filter(item => !(isPlaceholder(item) && isListed(item)));
});

const openOfKind = kind =>
  createSelector(selectOpen, open => open.filter(item => item.kind === kind));

export const selectOpenRecharges = openOfKind('RECHARGE');
export const selectOpenRequests = openOfKind('REQUEST');
export const selectOpenOrders = openOfKind('ORDER');

// A code or an approval lapses in minutes, and a load in hours.
function urgencyOf(item) {
  if (item.stage === 'NEEDS_USER') {
    return 2;
  }
  return awaitsCard(item) || item.refund?.canTakeAsReward ? 1 : 0;
}

/** Money that has not come to rest, most urgent first, then news of what has. */
export const selectNotices = createSelector(
  selectOpen,
  selectItems,
  (open, items) => [
    ...open
      .filter(({ kind }) => kind !== 'REQUEST')
      .sort((a, b) => urgencyOf(b) - urgencyOf(a)),
    ...items.filter(({ unseen }) => unseen).reverse(),
  ],
);

const total = items => items.reduce((sum, { amount = 0 }) => sum + amount, 0);

const totalAt = (items, ...stages) =>
  total(items.filter(({ stage }) => stages.includes(stage)));

/**
 * The won on their way to a card, beyond its saved balance. The next hold loads
 * `ready`; `unsure` may arrive, may not, or may be in that balance already.
 */
export const selectIncoming = createSelector(
  selectOpenRecharges,
  (_state, number) => number,
  (recharges, number) => {
    const coming = recharges.filter(
      ({ card, refund, proofPending, outdated }) =>
        number &&
        card?.number === number &&
        !(refund || proofPending || outdated),
    );
    const isReady = item => item.stage === 'READY' && !item.unanswered;
    // A new payment gives up a code or an approval that this phone left waiting.
    const isAbandoned = item => item.stage === 'NEEDS_USER' && item.key;
    return {
      ready: total(coming.filter(isReady)),
      unsure: total(
        coming.filter(item => !isReady(item) && !isAbandoned(item)),
      ),
    };
  },
);

/** The won that have not come to rest, by where they are. */
export const selectMoneyWaiting = createSelector(selectOpen, open => {
  const items = open.filter(item => item.kind !== 'REQUEST' && !item.outdated);
  const won = {
    ready: totalAt(items, 'READY'),
    unconfirmed: totalAt(items, 'UNCONFIRMED', 'IN_REVIEW'),
    checking: totalAt(items, 'NEEDS_USER', 'CHECKING'),
    refunding: totalAt(items, 'REFUNDING'),
    issuing: totalAt(items, 'ISSUING'),
  };
  return { ...won, total: Object.values(won).reduce((a, b) => a + b) };
});

const challengeOf = item => item.attempt?.challenge;

/**
 * What the next hold of this card would do, in order. An attempt that is still
 * open can be settled by the card even once an operator has it.
 */
export const selectCardWork = createSelector(
  selectOpen,
  (_state, number) => number,
  (open, number) => {
    const items = open.filter(
      item => item.card?.number === number && !item.outdated,
    );
    const unwritten = items.filter(({ proofPending }) => !proofPending);
    const ofKind = wanted => unwritten.filter(({ kind }) => kind === wanted);
    const recharges = ofKind('RECHARGE');
    return {
      unsettled: items.find(challengeOf),
      debits: ofKind('ORDER').filter(challengeOf),
      loads: [
        ...recharges.filter(challengeOf),
        ...recharges.filter(item => !challengeOf(item) && awaitsCard(item)),
      ],
    };
  },
);
