import {
  after,
  DAY,
  MINUTE,
  seoulDay,
  seoulInstant,
} from '../../core/rules/index.js';
import { leasedJob } from '../db/leases.js';
import { findById, insertRow, updateById } from '../db/queries.js';
import { awaitWithTimeout } from '../payments/progress.js';
import {
  supplierIssue,
  supplierRelease,
  supplierReserve,
} from '../providers/supplier/calls.js';
import {
  cancelOrder,
  lockOrder,
  moveOrder,
  refundOrder,
  TIME_TO_TAP,
} from '../transitions/orders.js';
import { textCode } from './texts.js';

const itemOf = ({ id, productId }) => ({ orderId: id, productId });

const ifUnchanged = (ctx, { id, status }, change) =>
  ctx.transaction(async trx => {
    const locked = await lockOrder(trx, id);
    return locked.order.status === status && change(trx, locked);
  });

async function handOver(ctx, trx, locked, code) {
  const { order } = locked;
  const lastDay = seoulDay(after(ctx.now(), order.validityDays * DAY));
  const expiresAt = seoulInstant(lastDay, '23:59:59');
  const voucher = await insertRow(trx, 'vouchers', {
    id: order.id,
    code,
    expiresAt,
    dueAt: expiresAt,
  });
  await moveOrder(trx, locked, {
    status: 'ISSUED',
    deliverTo: null,
    dueAt: null,
  });
  await textCode(ctx, trx, { ...locked, voucher }, order.deliverTo);
}

async function reserve(ctx, order) {
  if (await supplierReserve(ctx, itemOf(order))) {
    return true;
  }
  await ifUnchanged(ctx, order, (trx, locked) =>
    refundOrder(ctx, trx, locked, 'SOLD_OUT'),
  );
  return false;
}

async function reserveForTap(ctx, order) {
  if (await reserve(ctx, order)) {
    const dueAt = after(ctx.now(), TIME_TO_TAP);
    await ifUnchanged(ctx, order, (trx, locked) =>
      moveOrder(trx, locked, { status: 'RESERVED', dueAt }),
    );
  }
}

const lapse = (ctx, order) =>
  ifUnchanged(ctx, order, (trx, locked) =>
    cancelOrder(ctx, trx, locked, 'ORDER_LAPSED'),
  );

async function issue(ctx, order) {
  // A card was debited only after its stock was set aside.
  if (order.payWith === 'CARD' || (await reserve(ctx, order))) {
    const { code } = await supplierIssue(ctx, itemOf(order));
    await ifUnchanged(ctx, order, (trx, locked) =>
      handOver(ctx, trx, locked, code),
    );
  }
}

async function release(ctx, order) {
  await supplierRelease(ctx, itemOf(order));
  await updateById(ctx.db, 'orders', order.id, { dueAt: null });
}

// Each step may run twice: the supplier is keyed by order, and we by status.
function takeNextStep(ctx, order) {
  switch (order.status) {
    case 'CREATED':
      return reserveForTap(ctx, order);
    case 'RESERVED':
      return lapse(ctx, order);
    case 'PAID':
      return issue(ctx, order);
    case 'CANCELLED':
      return release(ctx, order);
  }
}

/** Takes the order's next step with the supplier while its buyer waits. */
export async function advanceNow(ctx, id) {
  const order = await findById(ctx.db, 'orders', id);
  if (['CREATED', 'PAID'].includes(order.status)) {
    await awaitWithTimeout(ctx, takeNextStep(ctx, order));
  }
}

export const advanceOrders = leasedJob({ table: 'orders', run: takeNextStep });

/** A deleted account's vouchers are kept for their recipients only until they expire. */
export const dropExpiredVouchers = leasedJob({
  table: 'vouchers',
  retryAfter: () => MINUTE,
  run: (ctx, { id }) =>
    ctx.transaction(async trx => {
      const { buyer } = await lockOrder(trx, id);
      await (buyer.deletedAt
        ? trx.deleteFrom('vouchers').where('id', '=', id).execute()
        : updateById(trx, 'vouchers', id, { dueAt: null }));
    }),
});
