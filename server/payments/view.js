import { rechargeStage, STAGES } from '../../core/rules/index.js';
import { embed } from '../db/queries.js';
import * as s from '../http/schemas.js';
import { explain } from '../text/index.js';

/**
 * One try at paying for a recharge. Only its payer sees it.
 *
 * @typedef {object} Payment
 * @property {string} id Also its order id at the gateway.
 * @property {string} rechargeId
 * @property {'PENDING'|'PAID'|'FAILED'} status It stays PAID after a refund.
 * @property {string} stage Its recharge's stage, or FAILED if this try failed.
 * @property {string} method A key of PAYMENT_METHODS.
 * @property {?string} label The card or account, as "Shinhan •••• 4242".
 * @property {?string} savedMethodId The saved method that it used or made.
 * @property {number} charged Won taken by the method.
 * @property {number} rewardPart Won taken from reward cash.
 * @property {?('CODE'|'APPROVAL'|'GATEWAY')} waitingFor While it is PENDING.
 * @property {?string} approvalUrl The page that the payer must open.
 * @property {boolean} cancelling Given up, which the gateway has yet to confirm.
 * @property {Date} expiresAt When it is given up, if still PENDING.
 * @property {?{code: string, message: string}} refusal Why it, or its last code, failed.
 * @property {?number} certificateRemainder Won left on the certificate.
 */
export const paymentSchema = s.object({
  id: s.id,
  rechargeId: s.id,
  status: s.oneOf(['PENDING', 'PAID', 'FAILED']),
  stage: s.oneOf(STAGES),
  method: s.method,
  label: s.orNull(s.string),
  savedMethodId: s.orNull(s.id),
  charged: s.integer,
  rewardPart: s.integer,
  waitingFor: s.orNull(s.oneOf(['CODE', 'APPROVAL', 'GATEWAY'])),
  approvalUrl: s.orNull(s.string),
  cancelling: s.boolean,
  expiresAt: s.instant,
  refusal: s.orNull(s.refusal),
  certificateRemainder: s.orNull(s.integer),
});

/** @returns {Payment} */
export function presentPayment(t, payment, stageOfRecharge) {
  const cancelling = payment.status === 'CANCELLING';
  const status = cancelling ? 'PENDING' : payment.status;
  return {
    id: payment.id,
    rechargeId: payment.rechargeId,
    status,
    stage: status === 'FAILED' ? 'FAILED' : stageOfRecharge,
    method: payment.method,
    label: payment.label,
    savedMethodId: payment.savedMethodId,
    charged: payment.charged,
    rewardPart: payment.rewardPart,
    waitingFor: status === 'PENDING' ? payment.waitingFor ?? 'GATEWAY' : null,
    approvalUrl: payment.approvalUrl,
    cancelling,
    expiresAt: new Date(payment.expiresAt),
    refusal:
      payment.refusal && !cancelling
        ? explain(t, {
            code: payment.refusal,
            values: { context: payment.savedMethodId ? 'saved' : undefined },
          })
        : null,
    certificateRemainder: payment.certificateRemainder,
  };
}

export async function showPayment(ctx, t, id) {
  const { rechargeStatus, refund, attempt, ...payment } = await ctx.db
    .selectFrom('payments')
    .innerJoin('recharges', 'recharges.id', 'payments.rechargeId')
    .selectAll('payments')
    .select([
      'recharges.status as rechargeStatus',
      embed('refund', 'refunds', 'recharges.id'),
      embed('attempt', 'cardAttempts', 'recharges.attemptId'),
    ])
    .where('payments.id', '=', id)
    .executeTakeFirst();
  const recharge = { status: rechargeStatus, payment, refund, attempt };
  return presentPayment(t, payment, rechargeStage(recharge, ctx.now()));
}

export const isBeingPaid = ({ payment }) => payment?.status === 'PENDING';

export const refundSchema = s.object({
  reason: s.oneOf([
    'NOT_LOADED',
    'CANCELLED',
    'NOT_CONFIRMED',
    'ACCOUNT_DELETED',
    'OPERATOR',
  ]),
  by: s.orNull(s.oneOf(['PAYER', 'OWNER', 'OPERATOR'])),
  doneAt: s.orNull(s.instant),
  route: s.orNull(s.oneOf(['METHOD', 'REWARD_CASH', 'OUTSIDE'])),
  canTakeAsReward: s.boolean,
});

/** Takes a stored recharge with its `refund` row. */
export const presentRefund = (
  { refund, refundReason, refundBy, payerId },
  viewerId,
) =>
  refund
    ? {
        reason: refundReason,
        by: refundBy,
        doneAt: refund.doneAt && new Date(refund.doneAt),
        route: refund.route,
        canTakeAsReward: refund.refused && payerId === viewerId,
      }
    : null;
