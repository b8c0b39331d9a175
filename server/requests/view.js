import { REQUEST_STATUSES, SECOND } from '../../core/rules/index.js';
import { embed, newestFirst, statusIn, toPage } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import * as s from '../http/schemas.js';
import { paymentSchema, presentPayment } from '../payments/view.js';
import { cardViewSchema, presentCard } from '../recharges/cards.js';
import { blocksOf } from './blocks.js';
import { linkTo } from '../transitions/requests.js';
import { hasLapsed, isPayer, isRequester } from './lock.js';

const REASONS = [
  'DECLINED',
  'TIMED_OUT',
  'WITHDRAWN',
  'REFUNDED',
  'ACCOUNT_DELETED',
];

export const requestSchema = s.object({
  id: s.id,
  role: s.oneOf(['REQUESTER', 'PAYER']),
  requesterId: s.id,
  requester: s.object({ phone: s.string, displayName: s.orNull(s.string) }),
  payerPhone: s.orNull(s.string),
  ...cardViewSchema,
  amount: s.integer,
  message: s.orNull(s.string),
  status: s.oneOf(REQUEST_STATUSES),
  reason: s.orNull(s.oneOf(REASONS)),
  link: s.string,
  paying: s.boolean,
  payment: s.orNull(paymentSchema),
  rechargeId: s.orNull(s.id),
  blocked: s.boolean,
  secondsLeft: s.integer,
  createdAt: s.instant,
  expiresAt: s.instant,
  remindedAt: s.orNull(s.instant),
  paidAt: s.orNull(s.instant),
  refundAt: s.orNull(s.instant),
  endedAt: s.orNull(s.instant),
});

function present(ctx, { user, t }, stored, isBlocked) {
  // Expiry is by the clock; the job only writes it down.
  const row = hasLapsed(ctx, stored)
    ? {
        ...stored,
        status: 'EXPIRED',
        reason: 'TIMED_OUT',
        endedAt: stored.expiresAt,
      }
    : stored;
  const role = isRequester(row, user) ? 'REQUESTER' : 'PAYER';
  const timeLeft = row.status === 'SENT' ? row.expiresAt - ctx.now() : 0;
  const isOwnPayment = row.payment?.payerId === user.id;
  return {
    id: row.id,
    role,
    requesterId: row.requesterId,
    requester: { phone: row.phone, displayName: row.displayName },
    payerPhone: row.payerPhone,
    ...presentCard(ctx, row, row.requesterId, user.id),
    amount: row.amount,
    message: row.message,
    status: row.status,
    reason: row.reason,
    link: linkTo(ctx, row.id),
    paying: row.paying,
    payment: isOwnPayment ? presentPayment(t, row.payment) : null,
    rechargeId: row.paidAt && row.rechargeId,
    blocked: role === 'PAYER' && isBlocked(row.phone),
    secondsLeft: Math.max(0, Math.floor(timeLeft / SECOND)),
    createdAt: row.createdAt,
    expiresAt: row.expiresAt,
    remindedAt: row.remindedAt,
    paidAt: row.paidAt,
    refundAt: row.rechargeStatus === 'PAID' ? row.refundAt : null,
    endedAt: row.endedAt,
  };
}

const selectRequests = db =>
  db
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requests.requesterId')
    .leftJoin('recharges', 'recharges.id', 'requests.rechargeId')
    .selectAll('requests')
    .select([
      'users.phone',
      'users.displayName',
      'recharges.refundAt',
      'recharges.status as rechargeStatus',
      embed('payment', 'payments', 'recharges.paymentId'),
    ]);

/** Only the requester and the number that was asked can see a request. */
export async function showRequest(ctx, viewer, id) {
  const { user } = viewer;
  const row = await selectRequests(ctx.db)
    .where('requests.id', '=', id)
    .executeTakeFirst();
  orNotFound(row && (isRequester(row, user) || isPayer(row, user)));
  return present(ctx, viewer, row, await blocksOf(ctx, ctx.db, user));
}

export async function listRequests(ctx, viewer, { box, before }) {
  const { user } = viewer;
  const mine = selectRequests(ctx.db).where(eb =>
    box === 'received'
      ? eb('payerPhone', '=', user.phone)
      : eb('requesterId', '=', user.id),
  );
  const rows = await newestFirst(mine, 'requests', before).execute();
  const isBlocked = await blocksOf(ctx, ctx.db, user);
  return toPage(rows, row => present(ctx, viewer, row, isBlocked));
}

export async function countWaiting(ctx, user) {
  const { count } = await ctx.db
    .selectFrom('requests')
    .select(eb => eb.fn.countAll().as('count'))
    .where('payerPhone', '=', user.phone)
    .where(statusIn('SENT'))
    .where('expiresAt', '>', ctx.now())
    .executeTakeFirst();
  return count;
}
