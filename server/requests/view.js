import { sql } from 'kysely';
import {
  holdsCard,
  rechargeStage,
  REQUEST_STATUSES,
  requestStage,
  SECOND,
  STAGES,
} from '../../core/rules/index.js';
import { blocksOf } from '../blocks/blocks.js';
import { embed, newestFirst, toPage } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import * as s from '../http/schemas.js';
import { TEXT_STATUSES, textStatus } from '../messages/outbox.js';
import {
  paymentSchema,
  presentPayment,
  presentRefund,
  refundSchema,
} from '../payments/view.js';
import { cardViewSchema, presentCard } from '../recharges/cards.js';
import { showRecharge } from '../recharges/view.js';
import { FIRST_TEXTS, linkTo } from '../transitions/requests.js';
import { hasLapsed, isPayer, isRequester } from './lock.js';

const OPEN_LIMIT = 200;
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
  payee: s.orNull(s.object({ id: s.id, name: s.orNull(s.string) })),
  ...cardViewSchema,
  amount: s.integer,
  message: s.orNull(s.string),
  status: s.oneOf(REQUEST_STATUSES),
  stage: s.oneOf(STAGES),
  reason: s.orNull(s.oneOf(REASONS)),
  link: s.string,
  text: s.orNull(s.oneOf(TEXT_STATUSES)),
  reminderText: s.orNull(s.oneOf(TEXT_STATUSES)),
  paying: s.boolean,
  byAllowance: s.boolean,
  payment: s.orNull(paymentSchema),
  rechargeId: s.orNull(s.id),
  refund: s.orNull(refundSchema),
  blocked: s.boolean,
  secondsLeft: s.integer,
  createdAt: s.instant,
  expiresAt: s.instant,
  remindedAt: s.orNull(s.instant),
  paidAt: s.orNull(s.instant),
  refundAt: s.orNull(s.instant),
  endedAt: s.orNull(s.instant),
});

/** Requests, each with the rows of its latest recharge that its stage is worked out from. */
const withRecharge = db =>
  db
    .selectFrom('requests')
    .leftJoin('recharges', 'recharges.id', 'requests.rechargeId')
    .selectAll('requests')
    .select([
      sql`to_jsonb(recharges)`.as('recharge'),
      embed('payment', 'payments', 'recharges.paymentId'),
      embed('refund', 'refunds', 'recharges.id'),
      embed('attempt', 'cardAttempts', 'recharges.attemptId'),
    ]);

/** The row as it stands now: expiry is by the clock, and the job only writes it down. */
function current(ctx, { recharge, payment, refund, attempt, ...stored }) {
  const row = {
    ...stored,
    recharge: recharge && { ...recharge, payment, refund, attempt },
    ...(hasLapsed(ctx, stored) && {
      status: 'EXPIRED',
      reason: 'TIMED_OUT',
      endedAt: stored.expiresAt,
    }),
  };
  return { ...row, stage: requestStage(row, ctx.now()) };
}

function present(ctx, { user, t }, stored, isBlocked) {
  const { recharge, ...row } = current(ctx, stored);
  const role = isRequester(row, user) ? 'REQUESTER' : 'PAYER';
  const timeLeft = row.status === 'SENT' ? row.expiresAt - ctx.now() : 0;
  const isOwnPayment = recharge?.payerId === user.id;
  return {
    id: row.id,
    role,
    requesterId: row.requesterId,
    requester: { phone: row.phone, displayName: row.requesterName },
    payerPhone: row.payerPhone,
    payee: row.payeeId && { id: row.payeeId, name: row.payeeName },
    ...presentCard(ctx, row, row.requesterId, user.id),
    amount: row.amount,
    message: row.message,
    status: row.status,
    stage: row.stage,
    reason: row.reason,
    link: linkTo(ctx, row.id),
    text: row.text,
    reminderText: row.reminderText,
    paying: row.paying,
    byAllowance: recharge?.byAllowance ?? false,
    payment: isOwnPayment
      ? presentPayment(t, recharge.payment, rechargeStage(recharge, ctx.now()))
      : null,
    rechargeId: row.paidAt && row.rechargeId,
    refund: row.paidAt && presentRefund(recharge, user.id),
    blocked: role === 'PAYER' && isBlocked(row.phone),
    secondsLeft: Math.max(0, Math.floor(timeLeft / SECOND)),
    createdAt: row.createdAt,
    expiresAt: row.expiresAt,
    remindedAt: row.remindedAt,
    paidAt: row.paidAt,
    refundAt: row.stage === 'READY' ? new Date(recharge.refundAt) : null,
    endedAt: row.endedAt,
  };
}

const selectRequests = (db, user) =>
  withRecharge(db)
    .innerJoin('users', 'users.id', 'requests.requesterId')
    .leftJoin('payees', join =>
      join
        .on('payees.payerId', '=', user.id)
        .onRef('payees.userId', '=', 'requests.requesterId')
        .onRef('payees.cardNumber', '=', 'requests.cardNumber')
        .on('payees.endedAt', 'is', null),
    )
    .select([
      'users.phone',
      'payees.id as payeeId',
      'payees.name as payeeName',
      textStatus('requests.id', FIRST_TEXTS).as('text'),
      textStatus('requests.id', ['reminder']).as('reminderText'),
    ]);

async function presentAll(ctx, viewer, rows) {
  const { user } = viewer;
  const isBlocked =
    rows.some(row => isPayer(row, user)) && (await blocksOf(ctx, ctx.db, user));
  return rows.map(row => present(ctx, viewer, row, isBlocked));
}

// Written into the SQL, which lets the planner use the partial indexes.
const isOpen = sql`requests.status in ('SENT', 'PAID')`;
const awaitsAnswer = ctx =>
  sql`(requests.status = 'SENT' and requests.expires_at > ${ctx.now()})`;

/** Only the requester and the number that was asked can see a request. */
export async function showRequest(ctx, viewer, id) {
  const { user } = viewer;
  const row = await selectRequests(ctx.db, user)
    .where('requests.id', '=', id)
    .executeTakeFirst();
  orNotFound(row && (isRequester(row, user) || isPayer(row, user)));
  return (await presentAll(ctx, viewer, [row]))[0];
}

/** What the viewer paid for a request, also once it went with its requester's account. */
export async function rechargeOfRequest(ctx, viewer, requestId) {
  const latest = await ctx.db
    .selectFrom('recharges')
    .select('id')
    .where('requestId', '=', requestId)
    .where('payerId', '=', viewer.user.id)
    .where('status', '<>', 'FAILED')
    .orderBy('seq', 'desc')
    .executeTakeFirst();
  return showRecharge(ctx, viewer, orNotFound(latest).id);
}

/** Newest first, except that all which wait for the viewer's answer head the first page. */
export async function listRequests(ctx, viewer, { box, before }) {
  const { user } = viewer;
  const list = async query => presentAll(ctx, viewer, await query.execute());
  const pageOf = async query =>
    toPage(await list(newestFirst(query, 'requests', before)), item => item);
  const all = selectRequests(ctx.db, user);
  if (box !== 'received') {
    return pageOf(all.where('requesterId', '=', user.id));
  }
  const received = all.where('payerPhone', '=', user.phone);
  const waiting = before
    ? []
    : await list(
        received.where(awaitsAnswer(ctx)).orderBy('requests.seq', 'desc'),
      );
  const others = before
    ? sql`not ${awaitsAnswer(ctx)}`
    : sql`requests.id <> all(${waiting.map(({ id }) => id)})`;
  const { items, next } = await pageOf(received.where(others));
  return { items: [...waiting, ...items], next };
}

/** The viewer's requests, sent or received, that have not ended. Oldest first. */
export async function listOpenRequests(ctx, viewer) {
  const { user } = viewer;
  // Asked at every poll, and most people have none: the joins wait until some are found.
  const open = await ctx.db
    .selectFrom('requests')
    .select(['id', 'status', 'paying', 'expiresAt'])
    .where(isOpen)
    .where(eb =>
      eb('requesterId', '=', user.id).or('payerPhone', '=', user.phone),
    )
    .execute();
  const ids = open.filter(row => !hasLapsed(ctx, row)).map(row => row.id);
  if (ids.length === 0) {
    return [];
  }
  const rows = await selectRequests(ctx.db, user)
    .where('requests.id', 'in', ids)
    .orderBy('requests.seq')
    .limit(OPEN_LIMIT)
    .execute();
  // The account may have been deleted between the two queries.
  const own = rows.filter(row => isRequester(row, user) || isPayer(row, user));
  return presentAll(ctx, viewer, own);
}

export async function hasOpenRequest(ctx, db, requester, cardNumber) {
  const rows = await withRecharge(db)
    .where('requesterId', '=', requester.id)
    .where('requests.cardNumber', '=', cardNumber)
    .where(isOpen)
    .execute();
  return rows.some(row => holdsCard(current(ctx, row)));
}

export async function countWaiting(ctx, user) {
  const { count } = await ctx.db
    .selectFrom('requests')
    .select(eb => eb.fn.countAll().as('count'))
    .where('payerPhone', '=', user.phone)
    .where(awaitsAnswer(ctx))
    .executeTakeFirst();
  return count;
}
