import { after, HOUR, MINUTE, Refusal } from '../../core/rules/index.js';
import { backoff, LEASE, leasedJob } from '../db/leases.js';
import {
  findById,
  insertRow,
  JOB_BATCH,
  statusIn,
  updateById,
} from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import { cancelTexts, queueText } from '../messages/outbox.js';
import { returnReward } from '../rewards/ledger.js';
import { lockRecharge, moveRecharge } from '../transitions/recharges.js';
import { CALL_LIFETIME, lookUpOrder, refundOrder } from './gateway.js';

const STUCK_AFTER = 4 * HOUR;
const RETRY = { min: MINUTE, max: 15 * MINUTE };

export const insertRefund = (ctx, trx, id, columns) =>
  insertRow(trx, 'refunds', {
    id,
    status: 'PENDING',
    createdAt: ctx.now(),
    dueAt: ctx.now(),
    ...columns,
  });

/**
 * Claims a PAID recharge for a refund, before the gateway is called. From here
 * no tap can load it. Returns the refund, or nothing if it cannot be claimed.
 */
export async function claimRefund(ctx, trx, locked, refundReason, refundBy) {
  const { id, status } = locked.recharge;
  if (status !== 'PAID' || locked.recharge.refundReason) {
    return undefined;
  }
  await moveRecharge(ctx, trx, locked, { refundReason, refundBy });
  return insertRefund(ctx, trx, id);
}

/**
 * Ends a claimed refund, and resolves to false if it had already ended. `route` is
 * how the charged part went back: by the METHOD, as REWARD_CASH, or OUTSIDE the server.
 */
export async function markRefunded(ctx, trx, locked, route = 'METHOD') {
  const { id, status, amount, rewardPart } = locked.recharge;
  const { payer } = locked;
  if (status !== 'PAID') {
    return false;
  }
  await updateById(trx, 'refunds', id, {
    status: 'DONE',
    route,
    refused: false,
    doneAt: ctx.now(),
    dueAt: null,
  });
  const asReward = route === 'REWARD_CASH' ? amount : rewardPart;
  await returnReward(ctx, trx, payer.id, asReward, id);
  await cancelTexts(trx, id, ['refundRefused']);
  await moveRecharge(ctx, trx, locked, { status: 'REFUNDED' });
  await queueText(ctx, trx, payer, 'refunded', { amount, context: route });
  return true;
}

export const paymentOfRecharge = (db, id) =>
  db
    .selectFrom('recharges')
    .innerJoin('payments', 'payments.id', 'recharges.paymentId')
    .selectAll('payments')
    .where('recharges.id', '=', id)
    .executeTakeFirst();

/** Changes an unfinished refund, unless another try has begun since it was read. */
const changeRefund = (db, { id, tries }, changes) =>
  db
    .updateTable('refunds')
    .set(changes)
    .where('id', '=', id)
    .where('tries', '=', tries)
    .where('status', '<>', 'DONE')
    .returningAll()
    .executeTakeFirst();

/** A silent gateway is asked until it answers. One that keeps refusing is left to the payer and the operator. */
async function putOff(ctx, trx, refund, refused) {
  const { payer, recharge } = await lockRecharge(trx, refund.id);
  const now = ctx.now();
  const isStuck = now - refund.createdAt >= STUCK_AFTER;
  const isLastTry = isStuck && refused;
  const changed = await changeRefund(trx, refund, {
    refused,
    status: isStuck ? 'STUCK' : refund.status,
    dueAt: isLastTry ? null : after(now, backoff(refund.createdAt, now, RETRY)),
  });
  if (changed && isLastTry && refund.dueAt) {
    const { id: about, amount } = recharge;
    await queueText(ctx, trx, payer, 'refundRefused', { amount }, { about });
  }
}

/** Asks the gateway for a claimed refund. Resolves to whether this try ended it. */
export async function payRefund(ctx, refund, alsoCommit) {
  const now = ctx.now();
  const tries = refund.tries + 1;
  const begun = await changeRefund(ctx.db, refund, {
    tries,
    refused: false,
    askedAt: now,
    dueAt: after(now, LEASE),
  });
  if (!begun) {
    return false;
  }
  const payment = await paymentOfRecharge(ctx.db, refund.id);
  const outcome =
    payment.charged === 0
      ? 'REFUNDED'
      : (await refundOrder(ctx, payment)).outcome;

  return ctx.transaction(async trx => {
    if (outcome !== 'REFUNDED') {
      // A refusal is firm only if no earlier call can still go through after it.
      const isOnlyCall =
        refund.refused ||
        !refund.askedAt ||
        now - refund.askedAt >= CALL_LIFETIME;
      const refused = outcome === 'REFUSED' && isOnlyCall;
      await putOff(ctx, trx, { ...refund, tries }, refused);
      return false;
    }
    const locked = await lockRecharge(trx, refund.id);
    const ended = await markRefunded(ctx, trx, locked);
    if (ended) {
      await alsoCommit?.(trx);
    }
    return ended;
  });
}

/**
 * Pays a refund in reward cash, if the gateway has firmly refused it and `order`,
 * a fresh look-up, shows that it still holds the money. Otherwise it could be paid twice.
 */
export async function refundAsReward(ctx, trx, locked, order) {
  const refund = await trx
    .selectFrom('refunds')
    .select('refused')
    .where('id', '=', locked.recharge.id)
    .forUpdate()
    .executeTakeFirst();
  const isSafe = refund?.refused && order.outcome === 'PAID';
  return isSafe && !locked.payer.deletedAt
    ? markRefunded(ctx, trx, locked, 'REWARD_CASH')
    : false;
}

export async function takeRefundAsReward(ctx, caller, id, commit) {
  const recharge = await findById(ctx.db, 'recharges', id);
  orNotFound(recharge?.payerId === caller.id);
  if (!recharge.refundReason) {
    throw new Refusal('NO_REFUND_WAITING');
  }
  const payment = await paymentOfRecharge(ctx.db, id);
  const deadline = after(ctx.now(), ctx.settings.GATEWAY_WAIT_MS);
  const order = await lookUpOrder({ ...ctx, deadline }, payment);
  await commit(id, async trx => {
    const locked = await lockRecharge(trx, id);
    await (order.outcome === 'REFUNDED'
      ? markRefunded(ctx, trx, locked)
      : refundAsReward(ctx, trx, locked, order));
    if (locked.recharge.status !== 'REFUNDED') {
      throw new Refusal('REFUND_UNDER_WAY');
    }
  });
}

/** Claims the refund that the owner or the payer asks for. */
export const cancelRecharge = (ctx, caller, id, commit) =>
  commit(id, async trx => {
    const locked = await lockRecharge(trx, id);
    const { userId, payerId, status, refundReason } = locked.recharge;
    orNotFound(caller.id === userId || caller.id === payerId);
    if (status !== 'PAID' && !refundReason) {
      throw new Refusal(status === 'LOADING' ? 'TAP_TO_SETTLE' : 'NOT_PAID');
    }
    const by = caller.id === payerId ? 'PAYER' : 'OWNER';
    return claimRefund(ctx, trx, locked, 'CANCELLED', by);
  });

/** Never LOADING: that money may be on the card. Deleting an account makes its refunds due at once. */
export const refundUnloaded = {
  due: ctx =>
    ctx.db
      .selectFrom('recharges')
      .select('id')
      .where(statusIn('PAID'))
      .where('refundReason', 'is', null)
      .where('refundAt', '<=', ctx.now())
      .orderBy('refundAt')
      .orderBy('seq')
      .limit(JOB_BATCH)
      .execute(),
  run: (ctx, { id }) =>
    ctx.transaction(async trx => {
      const locked = await lockRecharge(trx, id);
      const { payer, owner } = locked;
      const gone = (payer.deletedAt && 'PAYER') || (owner.deletedAt && 'OWNER');
      const reason = gone ? 'ACCOUNT_DELETED' : 'NOT_LOADED';
      return claimRefund(ctx, trx, locked, reason, gone);
    }),
};

export const payRefunds = leasedJob({
  table: 'refunds',
  retryAfter: ({ createdAt }, now) => backoff(createdAt, now, RETRY),
  run: payRefund,
});
