import { insertRow, updateById } from '../db/queries.js';

/**
 * The only way that reward cash changes, so it always equals its ledger.
 * The database refuses a negative balance, and a second entry for one source and reason.
 */
export async function recordReward(ctx, trx, entry) {
  if (entry.delta === 0) {
    return;
  }
  await insertRow(trx, 'rewardEntries', {
    id: ctx.random.uuid(),
    at: ctx.now(),
    ...entry,
  });
  await updateById(trx, 'users', entry.userId, eb => ({
    rewardCash: eb('rewardCash', '+', entry.delta),
  }));
}

export const spendReward = (ctx, trx, userId, amount, sourceId) =>
  recordReward(ctx, trx, { userId, delta: -amount, reason: 'SPEND', sourceId });

export const returnReward = (ctx, trx, userId, amount, sourceId) =>
  recordReward(ctx, trx, { userId, delta: amount, reason: 'REFUND', sourceId });
