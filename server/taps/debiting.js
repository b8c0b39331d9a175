import { after, checkCardCanPay, Refusal } from '../../core/rules/index.js';
import { lockOrder, moveOrder, TIME_TO_TAP } from '../transitions/orders.js';

/** What a tap does to a shop order. See taps/relay.js. */
export const debiting = {
  table: 'orders',
  lock: lockOrder,
  subjectOf: locked => locked.order,

  needsWrite(order) {
    if (order.status === 'CANCELLED') {
      throw new Refusal(order.refusal);
    }
    return order.status === 'RESERVED';
  },

  started(ctx, trx, locked, attemptId, { balance }) {
    checkCardCanPay({ balance, price: locked.order.amount });
    return moveOrder(trx, locked, {
      status: 'DEBITING',
      attemptId,
      dueAt: null,
    });
  },

  landed: (ctx, trx, locked, balanceAfter) =>
    moveOrder(trx, locked, {
      status: 'PAID',
      paidAt: ctx.now(),
      dueAt: ctx.now(),
      balanceAfter,
    }),

  missed: (ctx, trx, locked) =>
    moveOrder(trx, locked, {
      status: 'RESERVED',
      attemptId: null,
      dueAt: after(ctx.now(), TIME_TO_TAP),
    }),
};
