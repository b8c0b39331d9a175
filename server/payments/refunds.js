import { after, MINUTE, Refusal } from '../../core/rules/index.js';
import {
  claimDue,
  findById,
  insertRow,
  JOB_BATCH,
  statusIn,
  updateById,
} from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import { queueText } from '../messages/outbox.js';
import { askGateway } from './gateway.js';
import { returnReward } from '../rewards/ledger.js';
import { lockRecharge, moveRecharge } from '../transitions/recharges.js';

// The waits double from a minute, so the operator hears after about four hours.
const MAX_TRIES = 9;

/**
 * Claims a PAID recharge for a refund, before the gateway is called. From here
 * no tap can load it. Returns the refund, or nothing if it cannot be claimed.
 */
export async function claimRefund(ctx, trx, locked, refundReason) {
  const { id, status } = locked.recharge;
  if (status !== 'PAID' || locked.recharge.refundReason) {
    return undefined;
  }
  await moveRecharge(ctx, trx, locked, { refundReason });
  const now = ctx.now();
  return insertRow(trx, 'refunds', {
    id,
    status: 'PENDING',
    createdAt: now,
    dueAt: now,
  });
}

export async function markRefunded(ctx, trx, id) {
  const locked = await lockRecharge(trx, id);
  const { recharge, payer } = locked;
  if (recharge.status !== 'PAID') {
    return false;
  }
  await updateById(trx, 'refunds', id, {
    status: 'DONE',
    doneAt: ctx.now(),
    dueAt: null,
  });
  await returnReward(ctx, trx, payer.id, recharge.rewardPart, id);
  await moveRecharge(ctx, trx, locked, { status: 'REFUNDED' });
  await queueText(ctx, trx, payer, 'refunded', {
    amount: recharge.amount,
  });
  return true;
}

export async function payRefund(ctx, { id, tries }) {
  const { paymentId } = await findById(ctx.db, 'recharges', id);
  const payment = await findById(ctx.db, 'payments', paymentId);
  const isBack =
    payment.charged === 0 ||
    (await askGateway(ctx, 'refund', payment)).outcome === 'REFUNDED';
  if (isBack) {
    return ctx.transaction(trx => markRefunded(ctx, trx, id));
  }
  const next =
    tries + 1 < MAX_TRIES
      ? { dueAt: after(ctx.now(), 2 ** tries * MINUTE) }
      : { dueAt: null, status: 'STUCK' };
  return ctx.db
    .updateTable('refunds')
    .set({ tries: tries + 1, ...next })
    .where('id', '=', id)
    .where('status', '=', 'PENDING')
    .execute();
}

/** Claims the refund that the owner or the payer asks for. */
export const cancelRecharge = (ctx, caller, id, commit) =>
  commit(id, async trx => {
    const locked = await lockRecharge(trx, id);
    const { userId, payerId, status, refundReason } = locked.recharge;
    orNotFound(caller.id === userId || caller.id === payerId);
    if (status !== 'PAID' && !refundReason) {
      throw new Refusal(status === 'LOADING' ? 'TAP_TO_SETTLE' : 'NOT_PAID');
    }
    return claimRefund(ctx, trx, locked, 'CANCELLED');
  });

/** Never LOADING: that money may be on the card. */
export const refundUnloaded = {
  due: ctx =>
    ctx.db
      .selectFrom('recharges')
      .select('id')
      .where(statusIn('PAID'))
      .where('refundReason', 'is', null)
      .where('refundAt', '<=', ctx.now())
      .orderBy('refundAt')
      .orderBy('seq')
      .limit(JOB_BATCH)
      .execute(),
  run: (ctx, { id }) =>
    ctx.transaction(async trx =>
      claimRefund(ctx, trx, await lockRecharge(trx, id), 'NOT_LOADED'),
    ),
};

export const payRefunds = {
  due: ctx => claimDue(ctx, 'refunds', 2 * MINUTE),
  run: payRefund,
};
