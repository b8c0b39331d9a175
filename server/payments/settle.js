import { checkMove, MOVES } from '../../core/rules/index.js';
import { findById, updateById } from '../db/queries.js';
import { returnReward } from '../rewards/ledger.js';
import { deleteSavedMethod, saveMethod } from '../savedMethods/savedMethods.js';
import { lockRecharge, moveRecharge } from '../transitions/recharges.js';
import { endUnsavedKey } from './billingKeys.js';
import { releaseTry } from './declines.js';
import { insertRefund } from './refunds.js';
import { refundTimeOf } from './refundTime.js';

const ENDED = {
  waitingFor: null,
  approvalUrl: null,
  savingSessionId: null,
  dueAt: null,
};

/** Runs `change(locked, payment)` under the recharge's lock, if the payment still has this status. */
export async function whileStill(trx, status, { id, rechargeId }, change) {
  const locked = await lockRecharge(trx, rechargeId);
  const payment = await findById(trx, 'payments', id);
  return payment.status === status ? change(locked, payment) : undefined;
}

/** Every change to a payment's status goes through here. */
export function movePayment(trx, payment, changes) {
  checkMove(MOVES.payment, payment.status, changes.status);
  return updateById(trx, 'payments', payment.id, changes);
}

/** Saves the method if the payer asked and the gateway gave a key. Resolves to its id. */
async function finishSaving(ctx, trx, payment, answer = {}) {
  if (!payment.savingSessionId) {
    return payment.savedMethodId;
  }
  const canSave = answer.billingKey && payment.label;
  const id = canSave ? await saveMethod(ctx, trx, payment, answer) : null;
  if (!id) {
    await endUnsavedKey(ctx, trx, payment, answer.billingKey);
  }
  return id;
}

export async function markPaid(ctx, trx, locked, payment, answer = {}, refund) {
  const label = locked.payer.deletedAt ? null : answer.label || payment.label;
  await movePayment(trx, payment, {
    ...ENDED,
    status: 'PAID',
    refusal: null,
    reference: answer.reference ?? null,
    certificateRemainder: answer.remainder ?? null,
    label,
    savedMethodId: await finishSaving(ctx, trx, { ...payment, label }, answer),
  });
  await releaseTry(trx, payment.id, { isPaid: true });
  const paidAt = ctx.now();
  const orphaned = locked.owner.deletedAt || locked.payer.deletedAt;
  await moveRecharge(ctx, trx, locked, {
    status: 'PAID',
    paidAt,
    refundAt: orphaned ? paidAt : refundTimeOf(payment, paidAt),
    ...refund,
  });
}

/**
 * A payment that was given up turns out to have been charged. It is paid and
 * claimed for its refund in one move, so that nobody is ever told to load it.
 */
export async function markPaidInVain(ctx, trx, locked, payment) {
  const isCancelled = payment.refusal === 'PAYMENT_CANCELLED';
  await markPaid(ctx, trx, locked, payment, undefined, {
    refundReason: isCancelled ? 'CANCELLED' : 'NOT_CONFIRMED',
    refundBy: isCancelled ? 'PAYER' : null,
  });
  await insertRefund(ctx, trx, payment.rechargeId, { askedAt: ctx.now() });
}

export async function markFailed(ctx, trx, locked, payment, refusal) {
  const { id, payerId, rewardPart, savedMethodId } = payment;
  await movePayment(trx, payment, { ...ENDED, status: 'FAILED', refusal });
  await finishSaving(ctx, trx, payment);
  if (refusal === 'SAVED_METHOD_GONE' && savedMethodId) {
    await deleteSavedMethod(trx, payerId, savedMethodId);
  }
  await releaseTry(trx, id, { isPaid: false });
  await returnReward(ctx, trx, payerId, rewardPart, id);
  await moveRecharge(ctx, trx, locked, { status: 'FAILED' });
}
