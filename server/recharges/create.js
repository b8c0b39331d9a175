import {
  after,
  DAY,
  parseRechargeAmount,
  Refusal,
} from '../../core/rules/index.js';
import { lockCaller } from '../users/users.js';
import { insertRow, JOB_BATCH } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import { readChoice } from '../payments/choice.js';
import { openPayment, priceOf, startPayment } from '../payments/open.js';
import { acceptCard, checkRoom } from './cards.js';
import { lockRecharge } from '../transitions/recharges.js';

const UNPAID_KEPT_FOR = 9 * DAY;

export function insertRecharge(ctx, trx, { payer, choice, ...columns }) {
  const { method, rewardPart } = priceOf(ctx, payer, columns.amount, choice);
  return insertRow(trx, 'recharges', {
    ...columns,
    payerId: payer.id,
    method,
    rewardPart,
    status: 'CREATED',
    createdAt: ctx.now(),
  });
}

export async function createRecharge(ctx, caller, body, commit) {
  const amount = parseRechargeAmount(body.amount);
  const card = await acceptCard(ctx, body.card);
  const id = ctx.random.uuid();
  return commit(id, async trx => {
    const payer = await lockCaller(trx, caller);
    await checkRoom(trx, payer.id, card, amount);
    const columns = { id, userId: payer.id, amount, ...card };
    return insertRecharge(ctx, trx, { ...columns, payer, choice: body });
  });
}

/** Pays a new recharge, or a FAILED one by another method. */
export const payRecharge = (ctx, caller, id, body, commit) =>
  startPayment(ctx, commit, async (trx, paymentId) => {
    const locked = await lockRecharge(trx, id);
    const { recharge } = locked;
    orNotFound(recharge.userId === caller.id && recharge.payerId === caller.id);
    if (recharge.paidAt) {
      throw new Refusal(
        recharge.refundReason ? 'RECHARGE_CANCELLED' : 'ALREADY_PAID',
      );
    }
    if (recharge.paymentId && recharge.status !== 'FAILED') {
      throw new Refusal('PAYMENT_IN_PROGRESS');
    }
    await checkRoom(trx, caller.id, recharge, recharge.amount);
    const { method, rewardPart } = recharge;
    const asked = { method, rewardPart, ...body };
    const choice = await readChoice(ctx, trx, caller, asked);
    return openPayment(ctx, trx, locked, { ...choice, paymentId });
  });

/** A recharge that nobody tried to pay holds no money. It outlives its key, then goes. */
export const dropUnpaidRecharges = {
  due: ctx =>
    ctx.db
      .selectFrom('recharges')
      .select('id')
      .where('paymentId', 'is', null)
      .where('createdAt', '<', after(ctx.now(), -UNPAID_KEPT_FOR))
      .orderBy('createdAt')
      .limit(JOB_BATCH)
      .execute(),
  run: (ctx, { id }) =>
    ctx.db
      .deleteFrom('recharges')
      .where('id', '=', id)
      .where('paymentId', 'is', null)
      .execute(),
};
