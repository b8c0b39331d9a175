import {
  after,
  DAY,
  formatPhone,
  MINUTE,
  seoulDay,
} from '../../core/rules/index.js';
import { claimDue, findById, insertRow, updateById } from '../db/queries.js';
import { queueText } from '../messages/outbox.js';
import { awaitWithTimeout } from '../payments/progress.js';
import { askProvider } from '../providers/ask.js';
import {
  cancelOrder,
  lockOrder,
  moveOrder,
  TIME_TO_TAP,
} from '../transitions/orders.js';

const askSupplier = (ctx, operation, { id, productId }) =>
  askProvider(ctx, 'supplier', operation, { orderId: id, productId });

const ifUnchanged = (ctx, { id, status }, change) =>
  ctx.transaction(async trx => {
    const locked = await lockOrder(trx, id);
    return locked.order.status === status && change(trx, locked);
  });

async function handOver(ctx, trx, locked, code) {
  const { order, buyer } = locked;
  const lastDay = seoulDay(after(ctx.now(), order.validityDays * DAY));
  const expiresAt = new Date(`${lastDay}T23:59:59+09:00`);
  await insertRow(trx, 'vouchers', {
    id: order.id,
    code,
    expiresAt,
    dueAt: expiresAt,
  });
  await moveOrder(trx, locked, { status: 'ISSUED', dueAt: null });
  const recipient = { phone: order.recipientPhone, language: buyer.language };
  const gift = {
    context: buyer.phone ? undefined : 'unsigned',
    sender: buyer.phone && formatPhone(buyer.phone),
    product: order.productNames[buyer.language],
    code,
    lastDay,
  };
  await queueText(ctx, trx, recipient, 'gift', gift, expiresAt);
}

async function reserve(ctx, order) {
  if (await askSupplier(ctx, 'reserve', order)) {
    return true;
  }
  await ifUnchanged(ctx, order, (trx, locked) =>
    cancelOrder(ctx, trx, locked, 'SOLD_OUT'),
  );
  return false;
}

// Each step may run twice: the supplier is keyed by order, and we by status.
const STEPS = {
  async CREATED(ctx, order) {
    if (await reserve(ctx, order)) {
      const dueAt = after(ctx.now(), TIME_TO_TAP);
      await ifUnchanged(ctx, order, (trx, locked) =>
        moveOrder(trx, locked, { status: 'RESERVED', dueAt }),
      );
    }
  },

  RESERVED: (ctx, order) =>
    ifUnchanged(ctx, order, (trx, locked) =>
      cancelOrder(ctx, trx, locked, 'ORDER_LAPSED'),
    ),

  async PAID(ctx, order) {
    // A card was debited only after its stock was set aside.
    if (order.payWith === 'CARD' || (await reserve(ctx, order))) {
      const { code } = await askSupplier(ctx, 'issue', order);
      await ifUnchanged(ctx, order, (trx, locked) =>
        handOver(ctx, trx, locked, code),
      );
    }
  },

  async CANCELLED(ctx, order) {
    await askSupplier(ctx, 'release', order);
    await updateById(ctx.db, 'orders', order.id, { dueAt: null });
  },
};

/** Takes the order's next step with the supplier while its buyer waits. */
export async function advanceNow(ctx, id) {
  const order = await findById(ctx.db, 'orders', id);
  if (['CREATED', 'PAID'].includes(order.status)) {
    await awaitWithTimeout(ctx, STEPS[order.status](ctx, order));
  }
}

export const advanceOrders = {
  due: ctx => claimDue(ctx, 'orders', MINUTE),
  run: (ctx, order) => STEPS[order.status](ctx, order),
};

/** A deleted account's vouchers are kept for their recipients only until they expire. */
export const dropExpiredVouchers = {
  due: ctx => claimDue(ctx, 'vouchers', MINUTE),
  run: (ctx, { id }) =>
    ctx.transaction(async trx => {
      const locked = await lockOrder(trx, id);
      await updateById(trx, 'vouchers', id, { dueAt: null });
      if (locked.buyer.deletedAt) {
        await trx.deleteFrom('vouchers').where('id', '=', id).execute();
        await moveOrder(trx, locked, { recipientPhone: null });
      }
    }),
};
