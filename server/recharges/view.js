import { RECHARGE_STATUSES } from '../../core/rules/index.js';
import { embed, newestFirst, statusIn, toPage } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import * as s from '../http/schemas.js';
import { paymentSchema, presentPayment } from '../payments/view.js';
import { attemptSchema, presentAttempt } from '../taps/view.js';
import { cardViewSchema, presentCard } from './cards.js';

const OPEN_LIMIT = 200;

export const rechargeSchema = s.object({
  id: s.id,
  userId: s.id,
  role: s.oneOf(['SELF', 'REQUESTER', 'PAYER']),
  requestId: s.orNull(s.id),
  ...cardViewSchema,
  amount: s.integer,
  rewardPart: s.integer,
  charged: s.integer,
  method: s.method,
  status: s.oneOf(RECHARGE_STATUSES),
  paymentRef: s.orNull(s.string),
  payment: s.orNull(paymentSchema),
  attempt: s.orNull(attemptSchema),
  refund: s.orNull(s.object({ reason: s.string, doneAt: s.orNull(s.instant) })),
  withOperator: s.boolean,
  balanceAfter: s.orNull(s.integer),
  createdAt: s.instant,
  paidAt: s.orNull(s.instant),
  refundAt: s.orNull(s.instant),
  loadedAt: s.orNull(s.instant),
});

export function presentRecharge(ctx, { user, t }, row) {
  const isOwner = row.userId === user.id;
  const payment = row.payerId === user.id ? row.payment : null;
  const ownRole = row.payerId === user.id ? 'SELF' : 'REQUESTER';
  return {
    id: row.id,
    userId: row.userId,
    role: isOwner ? ownRole : 'PAYER',
    requestId: row.requestId,
    ...presentCard(ctx, row, row.userId, user.id),
    amount: row.amount,
    rewardPart: row.rewardPart,
    charged: row.amount - row.rewardPart,
    method: row.method,
    status: row.status,
    paymentRef: payment?.reference ?? null,
    payment: payment ? presentPayment(t, payment) : null,
    attempt: isOwner ? presentAttempt(row.attempt) : null,
    refund: row.refundReason && {
      reason: row.refundReason,
      doneAt: row.refund.doneAt && new Date(row.refund.doneAt),
    },
    withOperator:
      row.attempt?.status === 'UNKNOWN' || row.refund?.status === 'STUCK',
    balanceAfter: isOwner ? row.balanceAfter : null,
    createdAt: row.createdAt,
    paidAt: row.paidAt,
    refundAt: row.status === 'PAID' ? row.refundAt : null,
    loadedAt: row.loadedAt,
  };
}

const PARTS = [
  embed('payment', 'payments', 'recharges.paymentId'),
  embed('refund', 'refunds', 'recharges.id'),
  embed('attempt', 'cardAttempts', 'recharges.attemptId'),
];
const withParts = query => query.selectAll('recharges').select(PARTS);

// A payer's failed tries are theirs alone; the requester sees a recharge once it is paid.
const isVisible = (row, { id }) =>
  row.payerId === id || (row.userId === id && row.paidAt !== null);

export async function showRecharge(ctx, viewer, id) {
  const row = await withParts(ctx.db.selectFrom('recharges'))
    .where('id', '=', id)
    .executeTakeFirst();
  orNotFound(row && isVisible(row, viewer.user));
  return presentRecharge(ctx, viewer, row);
}

const ownedBy = (db, { id }) =>
  db
    .selectFrom('recharges')
    .where('userId', '=', id)
    .where('paymentId', 'is not', null)
    .where(eb => eb('payerId', '=', id).or('paidAt', 'is not', null));

export async function listRecharges(ctx, viewer, before) {
  const paidForOthers = ctx.db
    .selectFrom('recharges')
    .where('payerId', '=', viewer.user.id)
    .whereRef('payerId', '<>', 'userId');
  const pages = await Promise.all(
    [ownedBy(ctx.db, viewer.user), paidForOthers].map(query =>
      newestFirst(withParts(query), 'recharges', before).execute(),
    ),
  );
  const rows = pages.flat().sort((a, b) => b.seq - a.seq);
  return toPage(rows, row => presentRecharge(ctx, viewer, row));
}

/** Recharges of the viewer's cards whose money has not come to rest, oldest first. */
export async function listOpenRecharges(ctx, viewer) {
  const rows = await withParts(ownedBy(ctx.db, viewer.user))
    .where(statusIn('CREATED', 'PAID', 'LOADING'))
    .orderBy('createdAt')
    .orderBy('seq')
    .limit(OPEN_LIMIT)
    .execute();
  return rows.map(row => presentRecharge(ctx, viewer, row));
}
