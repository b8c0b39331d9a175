import { ORDER_STAGES, orderStage, seoulDay } from '../../core/rules/index.js';
import {
  embed,
  newestFirst,
  statusIn,
  toPage,
  updateById,
} from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import * as s from '../http/schemas.js';
import { TEXT_STATUSES, textStatus } from '../messages/outbox.js';
import { supplierFindUsed } from '../providers/supplier/calls.js';
import { attemptSchema, presentAttempt } from '../taps/view.js';
import { explain } from '../text/index.js';

export const voucherSchema = s.object({
  id: s.id,
  buyerId: s.id,
  productId: s.string,
  brand: s.orNull(s.string),
  name: s.string,
  code: s.string,
  gift: s.boolean,
  recipientPhone: s.orNull(s.string),
  giftText: s.orNull(s.oneOf(TEXT_STATUSES)),
  status: s.oneOf(['ACTIVE', 'USED', 'EXPIRED']),
  expiresAt: { type: 'string', format: 'date' },
});

export const orderSchema = s.object({
  id: s.id,
  productId: s.string,
  brand: s.orNull(s.string),
  name: s.string,
  amount: s.integer,
  payWith: s.oneOf(['CARD', 'REWARD_CASH']),
  card: s.orNull(s.object({ number: s.string })),
  recipientPhone: s.orNull(s.string),
  status: s.oneOf([
    'CREATED',
    'RESERVED',
    'DEBITING',
    'PAID',
    'ISSUED',
    'CANCELLED',
  ]),
  stage: s.oneOf(ORDER_STAGES),
  refusal: s.orNull(s.refusal),
  attempt: s.orNull(attemptSchema),
  withOperator: s.boolean,
  balanceAfter: s.orNull(s.integer),
  voucher: s.orNull(voucherSchema),
  createdAt: s.instant,
});

function presentVoucher(ctx, { user }, order) {
  const { code, used, expiresAt } = order.voucher;
  const unusedStatus = new Date(expiresAt) < ctx.now() ? 'EXPIRED' : 'ACTIVE';
  return {
    id: order.id,
    buyerId: order.userId,
    productId: order.productId,
    brand: order.productBrands?.[user.language] ?? null,
    name: order.productNames[user.language],
    code,
    gift: order.isGift,
    recipientPhone: order.recipientPhone,
    giftText: order.giftText,
    status: used ? 'USED' : unusedStatus,
    expiresAt: seoulDay(expiresAt),
  };
}

function presentOrder(ctx, viewer, order) {
  const { language } = viewer.user;
  const stage = orderStage(order, ctx.now());
  return {
    id: order.id,
    productId: order.productId,
    brand: order.productBrands?.[language] ?? null,
    name: order.productNames[language],
    amount: order.amount,
    payWith: order.payWith,
    card: order.cardNumber && { number: order.cardNumber },
    recipientPhone: order.recipientPhone,
    status: order.status,
    stage,
    refusal: order.refusal && explain(viewer.t, { code: order.refusal }),
    attempt: presentAttempt(order.attempt),
    withOperator: stage === 'IN_REVIEW',
    balanceAfter: order.balanceAfter,
    voucher: order.voucher && presentVoucher(ctx, viewer, order),
    createdAt: order.createdAt,
  };
}

const ordersOf = (ctx, { user }) =>
  ctx.db
    .selectFrom('orders')
    .selectAll()
    .select([
      embed('voucher', 'vouchers', 'orders.id'),
      embed('attempt', 'cardAttempts', 'orders.attemptId'),
      textStatus('orders.id', ['gift']).as('giftText'),
    ])
    .where('userId', '=', user.id);

export async function showOrder(ctx, viewer, id) {
  const order = await ordersOf(ctx, viewer)
    .where('id', '=', id)
    .executeTakeFirst();
  return presentOrder(ctx, viewer, orNotFound(order));
}

/** Orders that have, or may have, taken money and have no voucher yet. */
export async function listOpenOrders(ctx, viewer) {
  const orders = await ordersOf(ctx, viewer)
    .where(statusIn('DEBITING', 'PAID'))
    .orderBy('seq')
    .execute();
  return orders.map(order => presentOrder(ctx, viewer, order));
}

// The codes matter more than their status, so a slow supplier does not hold up the list.
async function noteUsed(ctx, orders) {
  const unused = orders.filter(order => !order.voucher.used);
  const ids = unused.map(({ id }) => id);
  const usedIds = await supplierFindUsed(ctx, ids).catch(() => []);
  for (const order of unused.filter(({ id }) => usedIds.includes(id))) {
    order.voucher = await updateById(ctx.db, 'vouchers', order.id, {
      used: true,
    });
  }
}

export async function listVouchers(ctx, viewer, before) {
  const issued = ordersOf(ctx, viewer).where('status', '=', 'ISSUED');
  const orders = await newestFirst(issued, 'orders', before).execute();
  await noteUsed(ctx, orders);
  return toPage(orders, order => presentVoucher(ctx, viewer, order));
}
