import {
  RECHARGE_STATUSES,
  rechargeStage,
  STAGES,
} from '../../core/rules/index.js';
import { embed, statusIn } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import * as s from '../http/schemas.js';
import { earlyRefundAt } from '../payments/refundTime.js';
import {
  paymentSchema,
  presentPayment,
  presentRefund,
  refundSchema,
} from '../payments/view.js';
import { attemptSchema, presentAttempt } from '../taps/view.js';
import {
  otherPartyOf,
  otherPartySchema,
  presentOtherParty,
} from '../transitions/payees.js';
import { cardViewSchema, presentCard } from './cards.js';

const OPEN_LIMIT = 200;

/**
 * Money on its way to one card, as its owner or its payer sees it.
 *
 * @typedef {object} Recharge
 * @property {string} id
 * @property {string} userId The card's owner.
 * @property {'SELF'|'REQUESTER'|'PAYER'} role The viewer's part in it.
 * @property {?string} requestId The request that it pays for.
 * @property {?object} other Whoever else is in it: the payer, or the person paid for.
 * @property {?string} cardId
 * @property {{type: string, number: ?string, masked: ?string}} card Only the owner gets `number`.
 * @property {number} amount Won for the card: `rewardPart` plus `charged`.
 * @property {number} rewardPart
 * @property {number} charged
 * @property {string} method A key of PAYMENT_METHODS.
 * @property {string} status One of RECHARGE_STATUSES; too coarse to word anything from.
 * @property {string} stage One of STAGES: where the money is.
 * @property {?string} paymentRef The gateway's reference, for the payer.
 * @property {?import('../payments/view.js').Payment} payment The latest try, for the payer.
 * @property {?object} attempt The latest write to the card, for the owner.
 * @property {?object} refund Once claimed: its `reason`, who it was caused `by`, and its `route` back.
 * @property {boolean} withOperator Its stage is IN_REVIEW.
 * @property {?number} balanceAfter The card's balance once loaded, for the owner.
 * @property {Date} createdAt
 * @property {?Date} paidAt
 * @property {?Date} refundAt When it is refunded unless loaded. Before paying, only if sooner than usual.
 * @property {?Date} loadedAt
 */
export const rechargeSchema = s.object({
  id: s.id,
  userId: s.id,
  role: s.oneOf(['SELF', 'REQUESTER', 'PAYER']),
  requestId: s.orNull(s.id),
  other: otherPartySchema,
  ...cardViewSchema,
  amount: s.integer,
  rewardPart: s.integer,
  charged: s.integer,
  method: s.method,
  status: s.oneOf(RECHARGE_STATUSES),
  stage: s.oneOf(STAGES),
  paymentRef: s.orNull(s.string),
  payment: s.orNull(paymentSchema),
  attempt: s.orNull(attemptSchema),
  refund: s.orNull(refundSchema),
  withOperator: s.boolean,
  balanceAfter: s.orNull(s.integer),
  createdAt: s.instant,
  paidAt: s.orNull(s.instant),
  refundAt: s.orNull(s.instant),
  loadedAt: s.orNull(s.instant),
});

function refundAtOf({ refundAt, method }, stage, now) {
  if (stage === 'READY') {
    return refundAt;
  }
  const isYetToPay = stage === 'UNPAID' || stage === 'NEEDS_USER';
  return isYetToPay ? earlyRefundAt(method, now) : null;
}

/** @returns {Recharge} */
export function presentRecharge(ctx, { user, t }, row) {
  const now = ctx.now();
  const stage = rechargeStage(row, now);
  const isOwner = row.userId === user.id;
  const payment = row.payerId === user.id ? row.payment : null;
  const ownRole = row.payerId === user.id ? 'SELF' : 'REQUESTER';
  return {
    id: row.id,
    userId: row.userId,
    role: isOwner ? ownRole : 'PAYER',
    requestId: row.requestId,
    other: presentOtherParty(row, user),
    ...presentCard(ctx, row, row.userId, user.id),
    amount: row.amount,
    rewardPart: row.rewardPart,
    charged: row.amount - row.rewardPart,
    method: row.method,
    status: row.status,
    stage,
    paymentRef: payment?.reference ?? null,
    payment: payment ? presentPayment(t, payment, stage) : null,
    attempt: isOwner ? presentAttempt(row.attempt) : null,
    refund: presentRefund(row, user.id),
    withOperator: stage === 'IN_REVIEW',
    balanceAfter: isOwner ? row.balanceAfter : null,
    createdAt: row.createdAt,
    paidAt: row.paidAt,
    refundAt: refundAtOf(row, stage, now),
    loadedAt: row.loadedAt,
  };
}

const RELATED_ROWS = [
  embed('payment', 'payments', 'recharges.paymentId'),
  embed('refund', 'refunds', 'recharges.id'),
  embed('attempt', 'cardAttempts', 'recharges.attemptId'),
  otherPartyOf,
];

/** Selects all that `presentRecharge` needs. */
export const selectRecharges = db =>
  db.selectFrom('recharges').selectAll('recharges').select(RELATED_ROWS);

// A payer's failed tries are theirs alone; the requester sees a recharge once it is paid.
const isVisible = (row, { id }) =>
  row.payerId === id || (row.userId === id && row.paidAt !== null);

export async function showRecharge(ctx, viewer, id) {
  const row = await selectRecharges(ctx.db)
    .where('id', '=', id)
    .executeTakeFirst();
  orNotFound(row && isVisible(row, viewer.user));
  return presentRecharge(ctx, viewer, row);
}

/** A user's recharges, each narrowed by `refine`: two queries, so that each runs on its own index. */
export async function findRecharges(db, { id }, refine) {
  const owned = selectRecharges(db)
    .where('userId', '=', id)
    .where('paymentId', 'is not', null)
    .where(eb => eb('payerId', '=', id).or('paidAt', 'is not', null));
  const paidForOthers = selectRecharges(db)
    .where('payerId', '=', id)
    .whereRef('payerId', '<>', 'userId');
  const lists = await Promise.all(
    [owned, paidForOthers].map(query => refine(query).execute()),
  );
  return lists.flat();
}

/** Recharges that the viewer owns or pays for, whose money has not come to rest, oldest first. */
export async function listOpenRecharges(ctx, viewer) {
  const rows = await findRecharges(ctx.db, viewer.user, query =>
    query
      .where(statusIn('CREATED', 'PAID', 'LOADING'))
      .orderBy('createdAt')
      .orderBy('seq')
      .limit(OPEN_LIMIT),
  );
  return rows
    .sort((a, b) => a.seq - b.seq)
    .map(row => presentRecharge(ctx, viewer, row));
}
