import * as s from '../http/schemas.js';
import { explain } from '../text/index.js';

export const paymentSchema = s.object({
  id: s.id,
  rechargeId: s.id,
  status: s.oneOf(['PENDING', 'PAID', 'FAILED']),
  method: s.method,
  charged: s.integer,
  rewardPart: s.integer,
  waitingFor: s.orNull(s.oneOf(['CODE', 'APPROVAL', 'GATEWAY'])),
  approvalUrl: s.orNull(s.string),
  expiresAt: s.instant,
  refusal: s.orNull(s.refusal),
  certificateRemainder: s.orNull(s.integer),
});

export function presentPayment(t, payment) {
  const cancelling = payment.status === 'CANCELLING';
  const status = cancelling ? 'PENDING' : payment.status;
  return {
    id: payment.id,
    rechargeId: payment.rechargeId,
    status,
    method: payment.method,
    charged: payment.charged,
    rewardPart: payment.rewardPart,
    waitingFor: status === 'PENDING' ? payment.waitingFor ?? 'GATEWAY' : null,
    approvalUrl: payment.approvalUrl,
    expiresAt: new Date(payment.expiresAt),
    refusal:
      payment.refusal && !cancelling
        ? explain(t, { code: payment.refusal })
        : null,
    certificateRemainder: payment.certificateRemainder,
  };
}

export const isBeingPaid = ({ payment }) => payment?.status === 'PENDING';
