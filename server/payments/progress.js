import pTimeout from 'p-timeout';
import {
  after,
  parseOneTimeCode,
  REFUND_AFTER,
  SECOND,
} from '../../core/rules/index.js';
import { claimDue, findById, updateById } from '../db/queries.js';
import { claimRefund } from './refunds.js';
import { lockRecharge, moveRecharge } from '../transitions/recharges.js';
import { returnReward } from '../rewards/ledger.js';
import { askGateway } from './gateway.js';

export const SWEEP_EVERY = 15 * SECOND;

const APP_RETURN_URL = 'transitcard://payment-return';
const ENDED = { waitingFor: null, approvalUrl: null, dueAt: null };

export async function markPaid(ctx, trx, locked, payment, answer = {}) {
  await updateById(trx, 'payments', payment.id, {
    ...ENDED,
    status: 'PAID',
    refusal: null,
    reference: answer.reference ?? null,
    certificateRemainder: answer.remainder ?? null,
  });
  const paidAt = ctx.now();
  const orphaned = locked.owner.deletedAt || locked.payer.deletedAt;
  await moveRecharge(ctx, trx, locked, {
    status: 'PAID',
    paidAt,
    refundAt: orphaned ? paidAt : after(paidAt, REFUND_AFTER),
  });
}

export async function markFailed(ctx, trx, locked, payment, refusal) {
  const { id, payerId, rewardPart } = payment;
  await updateById(trx, 'payments', id, {
    ...ENDED,
    status: 'FAILED',
    refusal,
  });
  await returnReward(ctx, trx, payerId, rewardPart, id);
  await moveRecharge(ctx, trx, locked, { status: 'FAILED' });
}

/** Runs `change` under the recharge's lock, if the payment still has this status. */
export async function whileStill(trx, status, payment, change) {
  const locked = await lockRecharge(trx, payment.rechargeId);
  const current = await findById(trx, 'payments', payment.id);
  return current.status === status ? change(locked) : undefined;
}

async function record(ctx, payment, answer) {
  if (answer.outcome === 'UNKNOWN') {
    return;
  }
  await ctx.transaction(trx =>
    whileStill(trx, 'PENDING', payment, locked => {
      if (answer.outcome === 'PAID') {
        return markPaid(ctx, trx, locked, payment, answer);
      }
      if (answer.outcome === 'ACTION') {
        return updateById(trx, 'payments', payment.id, {
          waitingFor: answer.action,
          approvalUrl: answer.url ?? null,
          refusal: answer.reason ?? null,
        });
      }
      const reason = answer.reason ?? 'PAYMENT_DECLINED';
      return markFailed(ctx, trx, locked, payment, reason);
    }),
  );
}

const askAndRecord = async (ctx, operation, payment, extra) =>
  record(ctx, payment, await askGateway(ctx, operation, payment, extra));

/** The caller gets an answer in time; a slow gateway's is recorded when it comes. */
export const awaitWithTimeout = (ctx, work) =>
  pTimeout(ctx.inBackground(work), {
    milliseconds: ctx.settings.GATEWAY_WAIT_MS,
    message: false,
  });

export async function charge(ctx, opened, returnUrl = APP_RETURN_URL) {
  const { payment, details, payer } = opened;
  if (payment.charged > 0) {
    const order = {
      method: payment.method,
      details,
      payerPhone: payer.phone,
      language: payer.language,
      expiresAt: payment.expiresAt,
      returnUrl,
    };
    await awaitWithTimeout(ctx, askAndRecord(ctx, 'charge', payment, order));
  }
}

export async function confirmPayment(ctx, payment, typedCode, commit) {
  const code = parseOneTimeCode(typedCode);
  const stillOpen = await commit(payment.id, trx =>
    whileStill(trx, 'PENDING', payment, () =>
      updateById(trx, 'payments', payment.id, {
        waitingFor: null,
        refusal: null,
      }),
    ),
  );
  if (stillOpen) {
    await awaitWithTimeout(
      ctx,
      askAndRecord(ctx, 'confirm', payment, { code }),
    );
  }
}

/** Catches up with the gateway, for someone who is waiting on this payment. */
export async function refreshPayment(ctx, payment) {
  if (payment.status === 'PENDING') {
    await awaitWithTimeout(ctx, askAndRecord(ctx, 'lookup', payment));
  }
}

// From CANCELLING there is no way back to a load: the gateway may be refunding it.
async function finishCancelling(ctx, payment) {
  const { outcome } = await askGateway(ctx, 'refund', payment);
  if (outcome === 'UNKNOWN') {
    return;
  }
  await ctx.transaction(trx =>
    whileStill(trx, 'CANCELLING', payment, async locked => {
      if (outcome === 'REFUNDED') {
        return markFailed(ctx, trx, locked, payment, payment.refusal);
      }
      // It was paid after all and the money is not back yet: follow it as a refund.
      await markPaid(ctx, trx, locked, payment);
      return claimRefund(ctx, trx, locked, 'CANCELLED');
    }),
  );
}

export async function cancelPayment(ctx, payment, refusal) {
  const cancelling = await ctx.transaction(trx =>
    whileStill(trx, 'PENDING', payment, () =>
      updateById(trx, 'payments', payment.id, {
        status: 'CANCELLING',
        waitingFor: null,
        refusal,
      }),
    ),
  );
  if (cancelling) {
    await awaitWithTimeout(ctx, finishCancelling(ctx, cancelling));
  }
}

/** Settles payments whose answer never came, as after a crash or an abandoned second step. */
export const sweepPayments = {
  due: ctx => claimDue(ctx, 'payments', SWEEP_EVERY),
  async run(ctx, payment) {
    if (payment.status === 'CANCELLING') {
      return finishCancelling(ctx, payment);
    }
    await askAndRecord(ctx, 'lookup', payment);
    if (payment.expiresAt <= ctx.now()) {
      await cancelPayment(ctx, payment, 'PAYMENT_TIMED_OUT');
    }
  },
};
