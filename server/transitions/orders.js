import { MINUTE } from '../../core/rules/index.js';
import { lockUsers } from '../users/users.js';
import { findById, updateById } from '../db/queries.js';
import { returnReward } from '../rewards/ledger.js';

export const TIME_TO_TAP = 15 * MINUTE;

export async function lockOrder(trx, id) {
  const { userId } = await findById(trx, 'orders', id);
  const [buyer] = await lockUsers(trx, userId);
  return { order: await findById(trx, 'orders', id), buyer };
}

export const moveOrder = (trx, { order }, changes) =>
  updateById(trx, 'orders', order.id, changes);

/** The job then gives the stock back to the supplier. */
export async function cancelOrder(ctx, trx, locked, refusal) {
  const { id, userId, amount, payWith } = locked.order;
  if (payWith === 'REWARD_CASH') {
    await returnReward(ctx, trx, userId, amount, id);
  }
  const changes = { status: 'CANCELLED', refusal, dueAt: ctx.now() };
  return moveOrder(trx, locked, changes);
}
