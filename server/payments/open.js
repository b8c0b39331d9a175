import {
  after,
  chargeAfterReward,
  MINUTE,
  parsePaymentDetails,
  PAYMENT_METHODS,
} from '../../core/rules/index.js';
import { stillSignedUp } from '../users/users.js';
import { insertRow } from '../db/queries.js';
import { moveRecharge } from '../transitions/recharges.js';
import { spendReward } from '../rewards/ledger.js';
import { checkMethod } from './availability.js';
import { markPaid, SWEEP_EVERY } from './progress.js';

const TIME_TO_FINISH = { CODE: 3 * MINUTE, APPROVAL: 10 * MINUTE };
// Twice as long as a gateway may take over a plain charge.
const TIME_TO_ANSWER = 2 * MINUTE;

/** Splits the amount between reward cash and the method, or refuses. */
export function priceOf(ctx, payer, amount, choice) {
  const asked = choice.rewardPart ?? 0;
  const rewardPart =
    choice.method === 'REWARD_CASH' ? Math.max(asked, amount) : asked;
  const { rewardCash } = payer;
  const charged = chargeAfterReward({ amount, rewardPart, rewardCash });
  const method = charged === 0 ? 'REWARD_CASH' : choice.method;
  checkMethod(ctx, payer, method, charged);
  return { method, rewardPart, charged };
}

/**
 * Records the intent to charge and sets the reward cash aside. Once this has
 * committed, pass the result to `charge`; the details are only ever in memory.
 */
export async function openPayment(ctx, trx, locked, choice) {
  const { recharge } = locked;
  const payer = stillSignedUp(locked.payer);
  const price = priceOf(ctx, payer, recharge.amount, choice);
  const details = parsePaymentDetails(price.method, choice.details);
  const { secondStep } = PAYMENT_METHODS[price.method];
  const now = ctx.now();
  const payment = await insertRow(trx, 'payments', {
    ...price,
    id: choice.paymentId,
    rechargeId: recharge.id,
    payerId: payer.id,
    status: 'PENDING',
    createdAt: now,
    expiresAt: after(now, TIME_TO_FINISH[secondStep] ?? TIME_TO_ANSWER),
    dueAt: after(now, SWEEP_EVERY),
  });
  await spendReward(ctx, trx, payer.id, price.rewardPart, payment.id);
  await moveRecharge(ctx, trx, locked, {
    status: 'CREATED',
    paymentId: payment.id,
    method: price.method,
    rewardPart: price.rewardPart,
  });
  if (price.charged === 0) {
    await markPaid(ctx, trx, locked, payment);
  }
  return { payment, details, payer };
}
