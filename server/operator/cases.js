import { after, DAY } from '../../core/rules/index.js';
import { findById, insertRow, statusIn, updateById } from '../db/queries.js';
import { askGateway } from '../payments/gateway.js';
import { markFailed, whileStill } from '../payments/progress.js';
import { claimRefund, markRefunded } from '../payments/refunds.js';
import { lockRecharge, moveRecharge } from '../transitions/recharges.js';
import { cancelOrder, lockOrder } from '../transitions/orders.js';
import { closeAttempt } from '../taps/attempts.js';

const aDayAgo = ctx => after(ctx.now(), -DAY);

/** Writes that rolled off the card's log, or whose card has not come back in a day. */
const unsettledWrites = (ctx, table, status) =>
  ctx.db
    .selectFrom(
      ctx.db
        .selectFrom(table)
        .selectAll()
        .where(statusIn(status))
        .as('subject'),
    )
    .innerJoin('cardAttempts as attempt', 'attempt.id', 'subject.attemptId')
    .select(['subject.id', 'amount', 'attempt.createdAt as since'])
    .select(['terminal as evidence', 'attemptId'])
    .where(eb =>
      eb('attempt.status', '=', 'UNKNOWN').or(
        'attempt.createdAt',
        '<',
        aDayAgo(ctx),
      ),
    );

async function decideWrite(ctx, trx, { attemptId }, outcome) {
  const attempt = await findById(trx, 'cardAttempts', attemptId);
  return closeAttempt(ctx, trx, attempt, outcome);
}
const landed = (ctx, trx, found) => decideWrite(ctx, trx, found, 'LANDED');

// Each resolution returns false if the case settled by itself in the meantime.
const KINDS = {
  LOAD: {
    find: ctx => unsettledWrites(ctx, 'recharges', 'LOADING'),
    loaded: landed,
    refunded: async (ctx, trx, found) =>
      (await decideWrite(ctx, trx, found, 'NOT_LANDED')) &&
      claimRefund(ctx, trx, await lockRecharge(trx, found.id), 'OPERATOR'),
  },

  DEBIT: {
    find: ctx => unsettledWrites(ctx, 'orders', 'DEBITING'),
    loaded: landed,
    refunded: async (ctx, trx, found) =>
      (await decideWrite(ctx, trx, found, 'NOT_LANDED')) &&
      cancelOrder(ctx, trx, await lockOrder(trx, found.id), 'ORDER_LAPSED'),
  },

  REFUND: {
    find: ctx =>
      ctx.db
        .selectFrom(
          ctx.db
            .selectFrom('refunds')
            .selectAll()
            .where(statusIn('STUCK'))
            .as('refund'),
        )
        .innerJoin('recharges', 'recharges.id', 'refund.id')
        .select(['refund.id', 'amount', 'refund.createdAt as since'])
        .select('paymentId as evidence'),
    async loaded(ctx, trx, { id }) {
      const locked = await lockRecharge(trx, id);
      if (locked.recharge.status !== 'PAID') {
        return false;
      }
      await trx.deleteFrom('refunds').where('id', '=', id).execute();
      await moveRecharge(ctx, trx, locked, {
        status: 'LOADED',
        loadedAt: ctx.now(),
        refundReason: null,
      });
      return true;
    },
    refunded: (ctx, trx, { id }) => markRefunded(ctx, trx, id),
    // A refund that timed out may have gone through, and must not be paid out twice.
    async check(ctx, { id, evidence: paymentId }) {
      const payment = await findById(ctx.db, 'payments', paymentId);
      const { outcome } = await askGateway(ctx, 'lookup', payment);
      if (outcome === 'REFUNDED') {
        await updateById(ctx.db, 'refunds', id, {
          status: 'PENDING',
          dueAt: ctx.now(),
        });
      }
      return outcome !== 'REFUNDED';
    },
  },

  PAYMENT: {
    find: ctx =>
      ctx.db
        .selectFrom('payments')
        .select(['id', 'charged as amount', 'createdAt as since'])
        .select('id as evidence')
        .where('dueAt', 'is not', null)
        .where('createdAt', '<', aDayAgo(ctx)),
    async refunded(ctx, trx, { id }) {
      const payment = await findById(trx, 'payments', id);
      return whileStill(trx, 'CANCELLING', payment, locked =>
        markFailed(ctx, trx, locked, payment, payment.refusal).then(() => true),
      );
    },
  },

  VOUCHER: {
    find: ctx =>
      ctx.db
        .selectFrom('orders')
        .select(['id', 'amount', 'paidAt as since', 'productId as evidence'])
        .where(statusIn('PAID'))
        .where('paidAt', '<', aDayAgo(ctx)),
    async refunded(ctx, trx, { id }) {
      const locked = await lockOrder(trx, id);
      return (
        locked.order.status === 'PAID' &&
        cancelOrder(ctx, trx, locked, 'SOLD_OUT')
      );
    },
  },
};

/** Money that the server could not settle by itself, oldest first. */
export async function listCases(ctx) {
  const cases = [];
  for (const [kind, { find, check }] of Object.entries(KINDS)) {
    for (const found of await find(ctx).execute()) {
      if (!check || (await check(ctx, found))) {
        cases.push({ kind, ...found });
      }
    }
  }
  return cases.sort((a, b) => a.since - b.since);
}

/** `outcome` is 'loaded' or 'refunded'. Who decided, and why, is recorded with it. */
export async function resolveCase(ctx, { id, outcome, operator, note }) {
  const found = (await listCases(ctx)).find(open => open.id === id);
  if (!found) {
    throw new Error(`No open case has the id ${id}.`);
  }
  const { kind } = found;
  const resolve = KINDS[kind][outcome];
  if (!resolve) {
    throw new Error(`A ${kind} case cannot be resolved as ${outcome}.`);
  }
  return ctx.transaction(async trx => {
    if (!(await resolve(ctx, trx, found))) {
      throw new Error('That case has just settled by itself.');
    }
    const record = { caseId: id, kind, outcome, operator, note };
    return insertRow(trx, 'resolutions', { ...record, at: ctx.now() });
  });
}

export const listResolutions = ctx =>
  ctx.db.selectFrom('resolutions').selectAll().orderBy('id').execute();
