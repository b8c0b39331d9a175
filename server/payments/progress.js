import pTimeout from 'p-timeout';
import { MINUTE, parseOneTimeCode, SECOND } from '../../core/rules/index.js';
import { backoff, leasedJob } from '../db/leases.js';
import { updateById } from '../db/queries.js';
import { refundedMeansCharged } from '../providers/gateway/declarations.js';
import { noteDecline } from './declines.js';
import {
  chargeOrder,
  confirmOrder,
  lookUpOrder,
  refundOrder,
} from './gateway.js';
import { markRefunded } from './refunds.js';
import {
  markFailed,
  markPaid,
  markPaidInVain,
  movePayment,
  whileStill,
} from './settle.js';
import { APP_RETURN_URL, launchUrlOf } from './windowLinks.js';

export const SWEEP_EVERY = 15 * SECOND;

function waitFor(ctx, trx, payment, { action, url = null, reason }) {
  const isWindow = action === 'WINDOW';
  return movePayment(trx, payment, {
    waitingFor: isWindow ? 'APPROVAL' : action,
    approvalUrl: isWindow ? launchUrlOf(ctx, payment.id) : url,
    refusal: reason,
  });
}

async function record(ctx, pending, answer) {
  if (answer.outcome === 'UNKNOWN') {
    return;
  }
  await ctx.transaction(trx =>
    whileStill(trx, 'PENDING', pending, async (locked, payment) => {
      if (answer.outcome === 'PAID') {
        return markPaid(ctx, trx, locked, payment, answer);
      }
      if (answer.outcome === 'REFUNDED') {
        await markPaidInVain(ctx, trx, locked, payment);
        return markRefunded(ctx, trx, locked);
      }
      if (answer.outcome === 'ACTION') {
        await noteDecline(trx, payment.id, answer.reason);
        return waitFor(ctx, trx, payment, answer);
      }
      const reason = answer.reason ?? 'PAYMENT_DECLINED';
      await noteDecline(trx, payment.id, reason);
      return markFailed(ctx, trx, locked, payment, reason);
    }),
  );
}

/** The caller gets an answer in time; a slow gateway's is recorded when it comes. */
export const awaitWithTimeout = (ctx, work) =>
  pTimeout(ctx.inBackground(work), {
    milliseconds: ctx.settings.GATEWAY_WAIT_MS,
    message: false,
  });

const recordInTime = (ctx, payment, asking) =>
  awaitWithTimeout(
    ctx,
    asking.then(answer => record(ctx, payment, answer)),
  );

/** `returnUrl` is where the payer goes after an approval or the gateway's window. */
export async function charge(ctx, { payment, source, payer }, returnUrl) {
  if (payment.inWindow) {
    if (returnUrl) {
      await updateById(ctx.db, 'payments', payment.id, { returnUrl });
    }
  } else if (payment.charged > 0) {
    const asking = chargeOrder(ctx, payment, {
      ...source,
      method: payment.method,
      payerPhone: payer.phone,
      language: payer.language,
      expiresAt: payment.expiresAt,
      returnUrl: returnUrl ?? APP_RETURN_URL,
    });
    await recordInTime(ctx, payment, asking);
  }
}

/** The payer has done their part, so from here the money may move at any moment. */
const stopWaiting = (trx, pending) =>
  whileStill(trx, 'PENDING', pending, (locked, payment) =>
    movePayment(trx, payment, { waitingFor: null, refusal: null }),
  );

export async function confirmPayment(ctx, payment, typedCode, commit) {
  const code = parseOneTimeCode(typedCode);
  const isOpen = await commit(
    payment.id,
    trx => payment.waitingFor === 'CODE' && stopWaiting(trx, payment),
  );
  if (isOpen) {
    await recordInTime(ctx, payment, confirmOrder(ctx, payment, { code }));
  }
}

/** `returned` came through the payer's browser. It proves nothing, and only prompts the confirm. */
export async function confirmReturn(ctx, payment, returned) {
  if (await ctx.transaction(trx => stopWaiting(trx, payment))) {
    await recordInTime(ctx, payment, confirmOrder(ctx, payment, { returned }));
  }
}

/** Catches up with the gateway, for someone who is waiting on this payment. */
export async function refreshPayment(ctx, payment) {
  if (payment.status === 'PENDING') {
    await recordInTime(ctx, payment, lookUpOrder(ctx, payment));
  }
}

async function endCancelled(ctx, trx, locked, payment, { outcome, reason }) {
  if (outcome === 'DECLINED') {
    await noteDecline(trx, payment.id, reason);
    return markFailed(ctx, trx, locked, payment, payment.refusal);
  }
  if (outcome === 'UNKNOWN' || outcome === 'ACTION') {
    // The gateway holds nothing now, and does not say whether it ever did.
    return markFailed(ctx, trx, locked, payment, 'PAYMENT_REVERSED');
  }
  await markPaidInVain(ctx, trx, locked, payment);
  return outcome !== 'REFUNDING' && markRefunded(ctx, trx, locked);
}

/**
 * Resolves to what became of a closed order's money, as a look-up's answer or
 * REFUNDING. A refund also closes an unpaid order, so it does not show a charge.
 */
async function closeOrder(ctx, payment) {
  // Looked up first only if a look-up after closing cannot tell whether it was
  // charged. With a window adapter, looking up an open order may charge it.
  const before =
    !refundedMeansCharged(ctx.providers.gateway) &&
    (await lookUpOrder(ctx, payment));
  const { outcome } = await refundOrder(ctx, payment);
  if (outcome === 'REFUSED' || before.outcome === 'PAID') {
    return { outcome: outcome === 'REFUNDED' ? outcome : 'REFUNDING' };
  }
  if (outcome === 'UNKNOWN') {
    return { outcome, unanswered: true };
  }
  if (before.outcome === 'DECLINED') {
    return before;
  }
  const answer = await lookUpOrder(ctx, payment);
  return before && answer.outcome === 'REFUNDED'
    ? { outcome: 'UNKNOWN' }
    : answer;
}

/**
 * Closes a CANCELLING payment's order, and resolves to whether that ended it.
 * There is no way back to a load from here: the gateway may be refunding it.
 */
export async function finishCancelling(ctx, cancelling, alsoCommit) {
  const answer = await closeOrder(ctx, cancelling);
  if (answer.unanswered) {
    return false;
  }
  const ended = await ctx.transaction(trx =>
    whileStill(trx, 'CANCELLING', cancelling, async (locked, payment) => {
      await endCancelled(ctx, trx, locked, payment, answer);
      await alsoCommit?.(trx);
      return true;
    }),
  );
  return Boolean(ended);
}

export const beginCancelling = (ctx, pending, refusal) =>
  ctx.transaction(trx =>
    whileStill(trx, 'PENDING', pending, (locked, payment) =>
      movePayment(trx, payment, {
        status: 'CANCELLING',
        waitingFor: null,
        approvalUrl: null,
        refusal,
      }),
    ),
  );

export async function cancelPayment(ctx, payment) {
  const cancelling = await beginCancelling(ctx, payment, 'PAYMENT_CANCELLED');
  if (cancelling) {
    await awaitWithTimeout(ctx, finishCancelling(ctx, cancelling));
  }
}

/** Settles payments whose answer never came, as after a crash or an abandoned second step. */
export const sweepPayments = leasedJob({
  table: 'payments',
  retryAfter: ({ expiresAt }, now) =>
    backoff(expiresAt, now, { min: SWEEP_EVERY, max: 15 * MINUTE }),
  async run(ctx, payment) {
    if (payment.status === 'CANCELLING') {
      return finishCancelling(ctx, payment);
    }
    await record(ctx, payment, await lookUpOrder(ctx, payment));
    const lapsed =
      payment.expiresAt <= ctx.now() &&
      (await beginCancelling(ctx, payment, 'PAYMENT_TIMED_OUT'));
    return lapsed && finishCancelling(ctx, lapsed);
  },
});
