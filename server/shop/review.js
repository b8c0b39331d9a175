import { findById } from '../db/queries.js';
import { queueText } from '../messages/outbox.js';
import { closeAttempt } from '../taps/attempts.js';
import { cancelOrder, lockOrder, refundOrder } from '../transitions/orders.js';
import { productOf } from './texts.js';

// An operator's decisions. Each runs `record(trx)` in its own transaction, and
// resolves to false if the order has moved on in the meantime.
const decide = (ctx, id, status, record, change) =>
  ctx.transaction(async trx => {
    const locked = await lockOrder(trx, id);
    if (locked.order.status !== status || !(await change(trx, locked))) {
      return false;
    }
    await record?.(trx);
    return true;
  });

async function tellBuyer(ctx, trx, { order, buyer }, name) {
  const phone = buyer.phone ?? (order.isGift ? null : order.deliverTo);
  const facts = { amount: order.amount, product: productOf(order, buyer) };
  await queueText(ctx, trx, { ...buyer, phone }, name, facts, {
    about: order.id,
  });
}

/** Settles a debit that the card never confirmed, by the issuer's records. */
export const decideDebit = (ctx, id, { landed }, record) =>
  decide(ctx, id, 'DEBITING', record, async (trx, locked) => {
    const attempt = await findById(trx, 'cardAttempts', locked.order.attemptId);
    await closeAttempt(ctx, trx, attempt, landed ? 'LANDED' : 'NOT_LANDED');
    if (!landed) {
      await tellBuyer(ctx, trx, locked, 'orderNotCharged');
      await cancelOrder(ctx, trx, await lockOrder(trx, id), 'ORDER_LAPSED');
    }
    return true;
  });

/**
 * Gives up a paid order whose code never came. By the route REWARD_CASH the price
 * is returned here, which a deleted account cannot take; OUTSIDE records that the
 * operator has repaid it.
 */
export const repayOrder = (ctx, id, route, record) =>
  decide(ctx, id, 'PAID', record, async (trx, locked) => {
    if (route === 'OUTSIDE') {
      await tellBuyer(ctx, trx, locked, 'orderRepaid');
      return cancelOrder(ctx, trx, locked, 'ORDER_REPAID');
    }
    if (locked.buyer.deletedAt) {
      return false;
    }
    await tellBuyer(ctx, trx, locked, 'orderRefunded');
    return refundOrder(ctx, trx, locked, 'ORDER_NOT_ISSUED');
  });
