import {
  after,
  chargeAfterReward,
  MINUTE,
  parsePaymentDetails,
  PAYMENT_METHODS,
} from '../../core/rules/index.js';
import { insertRow } from '../db/queries.js';
import { declarationOf } from '../providers/gateway/declarations.js';
import { spendReward } from '../rewards/ledger.js';
import { billingKeyOf } from '../savedMethods/savedMethods.js';
import { moveRecharge } from '../transitions/recharges.js';
import { stillSignedUp } from '../users/users.js';
import { checkMethod } from './availability.js';
import { countTry } from './declines.js';
import { CALL_LIFETIME } from './gateway.js';
import { labelOf } from './labels.js';
import { charge, SWEEP_EVERY } from './progress.js';
import { markPaid } from './settle.js';
import { launchUrlOf } from './windowLinks.js';

const TIME_TO_FINISH = { CODE: 3 * MINUTE, APPROVAL: 10 * MINUTE };
// A try waits 3 s for room under the decline limit. The app gives up on a call
// after 15 s, and the gateway needs the rest.
const QUEUE = { retries: 12, pauseMs: 250 };

/** Splits the amount between reward cash and the method, or refuses. */
export function priceOf(ctx, payer, amount, choice) {
  const asked = choice.rewardPart ?? 0;
  const rewardPart =
    choice.method === 'REWARD_CASH' ? Math.max(asked, amount) : asked;
  const { rewardCash } = payer;
  const charged = chargeAfterReward({ amount, rewardPart, rewardCash });
  const method = charged === 0 ? 'REWARD_CASH' : choice.method;
  checkMethod(ctx, payer, method, charged);
  return { method, rewardPart, charged };
}

/**
 * By a saved method, in the gateway's window or by typed details: the payment's
 * own `columns`, and the `source` for the gateway, which is only ever in memory.
 */
function wayToPay(ctx, payer, method, choice) {
  const { savedMethod, paymentId } = choice;
  if (savedMethod?.method === method) {
    return {
      columns: { savedMethodId: savedMethod.id, label: savedMethod.label },
      source: { details: {}, billingKey: billingKeyOf(ctx, savedMethod) },
    };
  }
  const { entry, canSave } = declarationOf(ctx.providers.gateway, method);
  const savingSessionId = canSave ? choice.savingSessionId : null;
  if (entry === 'WINDOW') {
    return {
      secondStep: 'APPROVAL',
      columns: {
        savingSessionId,
        inWindow: true,
        waitingFor: 'APPROVAL',
        approvalUrl: launchUrlOf(ctx, paymentId),
      },
    };
  }
  const details = parsePaymentDetails(method, choice.details);
  const label = labelOf(method, details, payer.language);
  return {
    secondStep: PAYMENT_METHODS[method].secondStep,
    columns: { savingSessionId, label },
    source: { details, save: Boolean(savingSessionId) },
  };
}

/** Records the intent to charge and sets the reward cash aside. Once committed, `charge` the result. */
export async function openPayment(ctx, trx, locked, choice) {
  const { recharge } = locked;
  const payer = stillSignedUp(locked.payer);
  const price = priceOf(ctx, payer, recharge.amount, choice);
  const way = wayToPay(ctx, payer, price.method, choice);
  // An allowance's declines are not counted, or a payee could lock the payer out.
  if (price.charged > 0 && !choice.byAllowance) {
    await countTry(ctx, trx, payer, choice.paymentId);
  }
  const now = ctx.now();
  const payment = await insertRow(trx, 'payments', {
    ...price,
    ...way.columns,
    id: choice.paymentId,
    rechargeId: recharge.id,
    payerId: payer.id,
    status: 'PENDING',
    createdAt: now,
    expiresAt: after(now, TIME_TO_FINISH[way.secondStep] ?? CALL_LIFETIME),
    dueAt: after(now, SWEEP_EVERY),
  });
  await spendReward(ctx, trx, payer.id, price.rewardPart, payment.id);
  await moveRecharge(ctx, trx, locked, {
    status: 'CREATED',
    paymentId: payment.id,
    method: price.method,
    rewardPart: price.rewardPart,
  });
  if (price.charged === 0) {
    await markPaid(ctx, trx, locked, payment);
  }
  return { payment, source: way.source, payer };
}

/**
 * Commits `open(trx, paymentId)`, which ends in `openPayment`, then charges. A try
 * with no room under the decline limit waits briefly for those ahead of it to end.
 */
export async function startPayment(ctx, commit, open, returnUrl) {
  const paymentId = ctx.random.uuid();
  const openOrWait = retries =>
    commit(paymentId, trx => open(trx, paymentId)).catch(async error => {
      if (error.code !== 'TOO_MANY_PAYMENTS' || retries === 0) {
        throw error;
      }
      await new Promise(wake => setTimeout(wake, QUEUE.pauseMs));
      return openOrWait(retries - 1);
    });
  await charge(ctx, await openOrWait(QUEUE.retries), returnUrl);
}
