import { findById } from '../db/queries.js';
import { claimRefund, payRefund } from '../payments/refunds.js';
import { tellLoaded } from '../payments/review.js';
import { lockRecharge } from '../transitions/recharges.js';
import { closeAttempt } from './attempts.js';

/**
 * An operator's finding on a load that no tap settled. One that did not land is
 * refunded. Resolves to false if the load has settled by itself meanwhile.
 */
export async function decideLoad(ctx, id, { landed }, record) {
  const { attemptId } = await findById(ctx.db, 'recharges', id);
  const decision = await ctx.transaction(async trx => {
    const attempt = await findById(trx, 'cardAttempts', attemptId);
    const outcome = landed ? 'LANDED' : 'NOT_LANDED';
    if (!attempt || !(await closeAttempt(ctx, trx, attempt, outcome))) {
      return null;
    }
    await record?.(trx);
    const locked = await lockRecharge(trx, id);
    if (landed) {
      await tellLoaded(ctx, trx, locked);
      return {};
    }
    return {
      refund: await claimRefund(ctx, trx, locked, 'OPERATOR', 'OPERATOR'),
    };
  });
  if (decision?.refund) {
    await payRefund(ctx, decision.refund);
  }
  return Boolean(decision);
}
