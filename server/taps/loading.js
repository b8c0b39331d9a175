import { balanceAfterLoad, Refusal } from '../../core/rules/index.js';
import { lockRecharge, moveRecharge } from '../transitions/recharges.js';

/** What a tap does to a recharge. See taps/relay.js. */
export const loading = {
  table: 'recharges',
  lock: lockRecharge,
  subjectOf: locked => locked.recharge,

  needsWrite(recharge) {
    if (recharge.refundReason) {
      throw new Refusal('BEING_REFUNDED');
    }
    if (!recharge.paidAt) {
      throw new Refusal('NOT_PAID');
    }
    return recharge.status === 'PAID';
  },

  started(ctx, trx, locked, attemptId, { balance, maxBalance }) {
    balanceAfterLoad({ balance, maxBalance, amount: locked.recharge.amount });
    return moveRecharge(ctx, trx, locked, { status: 'LOADING', attemptId });
  },

  landed: (ctx, trx, locked, balanceAfter) =>
    moveRecharge(ctx, trx, locked, {
      status: 'LOADED',
      loadedAt: ctx.now(),
      balanceAfter,
    }),

  missed: (ctx, trx, locked) =>
    moveRecharge(ctx, trx, locked, { status: 'PAID', attemptId: null }),
};
