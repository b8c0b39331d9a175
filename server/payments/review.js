// What an operator can do about a payment or a refund. Each runs `record(trx)` in
// the transaction that ends the case, and resolves to whether it ended it.
import { findById } from '../db/queries.js';
import { cancelTexts, queueText } from '../messages/outbox.js';
import { lockRecharge, moveRecharge } from '../transitions/recharges.js';
import { lookUpOrder } from './gateway.js';
import { beginCancelling, finishCancelling } from './progress.js';
import {
  markRefunded,
  paymentOfRecharge,
  payRefund,
  refundAsReward,
} from './refunds.js';
import { markFailed, markPaidInVain, whileStill } from './settle.js';

export const tellLoaded = (ctx, trx, { owner, recharge }) =>
  queueText(ctx, trx, owner, 'reviewLoaded', { amount: recharge.amount });

/** Asks the gateway for a refund now, without waiting for the job. */
export async function retryRefund(ctx, id, record) {
  const refund = await findById(ctx.db, 'refunds', id);
  return Boolean(refund) && payRefund(ctx, refund, record);
}

/** A refund that timed out may have gone through, and then there is nothing to decide. */
async function decideRefund(ctx, id, record, decide) {
  const order = await lookUpOrder(ctx, await paymentOfRecharge(ctx.db, id));
  return ctx.transaction(async trx => {
    const locked = await lockRecharge(trx, id);
    const { status, refundReason } = locked.recharge;
    if (status !== 'PAID' || !refundReason) {
      return false;
    }
    if (order.outcome === 'REFUNDED') {
      await markRefunded(ctx, trx, locked);
      return false;
    }
    const ended = await decide(trx, locked, order);
    if (ended) {
      await record?.(trx);
    }
    return ended;
  });
}

/** `route` is REWARD_CASH, or OUTSIDE once the operator has repaid the charged part directly. */
export const repayRefund = (ctx, id, route, record) =>
  decideRefund(ctx, id, record, (trx, locked, order) =>
    route === 'REWARD_CASH'
      ? refundAsReward(ctx, trx, locked, order)
      : markRefunded(ctx, trx, locked, 'OUTSIDE'),
  );

/** Drops a refund, since the operator has put the money on the card. */
export const keepAsLoaded = (ctx, id, record) =>
  decideRefund(ctx, id, record, async (trx, locked) => {
    await trx.deleteFrom('refunds').where('id', '=', id).execute();
    await cancelTexts(trx, id, ['refundRefused']);
    await moveRecharge(ctx, trx, locked, {
      status: 'LOADED',
      loadedAt: ctx.now(),
      refundReason: null,
      refundBy: null,
    });
    await tellLoaded(ctx, trx, locked);
    return true;
  });

/** Resolves to the payment as it then stands: CANCELLING, unless it has ended. */
async function giveUp(ctx, paymentId) {
  const find = () => findById(ctx.db, 'payments', paymentId);
  await beginCancelling(ctx, await find(), 'PAYMENT_TIMED_OUT');
  return find();
}

// A refund sends its own text.
async function tellIfNotCharged(ctx, trx, { id, rechargeId }) {
  const { payer, recharge } = await lockRecharge(trx, rechargeId);
  if (recharge.status === 'FAILED') {
    const { amount } = recharge;
    const { refusal } = await findById(trx, 'payments', id);
    const text =
      refusal === 'PAYMENT_REVERSED' ? 'reviewReversed' : 'reviewNotCharged';
    await queueText(ctx, trx, payer, text, { amount });
  }
}

/** Asks the gateway to close an unsettled payment now, returning any charge. */
export async function retryCancel(ctx, paymentId, record) {
  const payment = await giveUp(ctx, paymentId);
  return (
    payment.status === 'CANCELLING' &&
    finishCancelling(ctx, payment, async trx => {
      await tellIfNotCharged(ctx, trx, payment);
      await record?.(trx);
    })
  );
}

/** Ends a payment that the operator has looked up, and returned if charged, in the gateway's console. */
export async function closePayment(ctx, paymentId, { wasCharged }, record) {
  const givenUp = await giveUp(ctx, paymentId);
  const ended = await ctx.transaction(trx =>
    whileStill(trx, 'CANCELLING', givenUp, async (locked, payment) => {
      if (wasCharged) {
        await markPaidInVain(ctx, trx, locked, payment);
        await markRefunded(ctx, trx, locked, 'OUTSIDE');
      } else {
        await markFailed(ctx, trx, locked, payment, payment.refusal);
        await tellIfNotCharged(ctx, trx, payment);
      }
      await record?.(trx);
      return true;
    }),
  );
  return Boolean(ended);
}
