import { checkMove, MINUTE, MOVES } from '../../core/rules/index.js';
import { findById, updateById } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import { returnReward } from '../rewards/ledger.js';
import { lockUsers } from '../users/users.js';

export const TIME_TO_TAP = 15 * MINUTE;

export async function lockOrder(trx, id) {
  const { userId } = orNotFound(await findById(trx, 'orders', id));
  const [buyer] = await lockUsers(trx, userId);
  return { order: await findById(trx, 'orders', id), buyer };
}

export function moveOrder(trx, { order }, changes) {
  checkMove(MOVES.order, order.status, changes.status);
  return updateById(trx, 'orders', order.id, changes);
}

/** The job then gives the stock back to the supplier. */
export const cancelOrder = (ctx, trx, locked, refusal) =>
  moveOrder(trx, locked, {
    status: 'CANCELLED',
    refusal,
    recipientPhone: null,
    deliverTo: null,
    dueAt: ctx.now(),
  });

/** Cancels, and returns whatever was paid as reward cash: a debit cannot be undone. */
export async function refundOrder(ctx, trx, locked, refusal) {
  const { id, userId, amount, paidAt } = locked.order;
  if (paidAt) {
    await returnReward(ctx, trx, userId, amount, id);
  }
  return cancelOrder(ctx, trx, locked, refusal);
}
