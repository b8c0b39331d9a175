import { formatWon } from '../../core/rules/index.js';
import { showRecharge } from '../recharges/view.js';

const LOOKS = {
  paid: { tone: 'success', icon: 'done' },
  loading: { tone: 'pending', icon: 'clock' },
  checking: { tone: 'pending', icon: 'clock' },
  refunding: { tone: 'pending', icon: 'returned' },
  loaded: { tone: 'success', icon: 'done', final: true },
  refunded: { tone: 'neutral', icon: 'returned', final: true },
};

function stateOf({ status, refund, withOperator }) {
  if (status === 'LOADED' || status === 'REFUNDED') {
    return status.toLowerCase();
  }
  if (withOperator) {
    return 'checking';
  }
  return refund ? 'refunding' : status.toLowerCase();
}

/** Follows the money, which says more than the request's status does. */
export async function receiptPage(ctx, visit, request) {
  const { t, w } = visit;
  const recharge = await showRecharge(ctx, visit, request.rechargeId);
  const { charged, rewardPart, payment, paidAt, refundAt } = recharge;
  const { certificateRemainder: remainder } = payment;
  const state = stateOf(recharge);
  const { title, note, status } = w.receipt[state];
  return {
    view: 'receipt',
    ...LOOKS[state],
    title,
    status,
    note: state === 'paid' ? note(w.when(refundAt)) : note,
    at: w.when(request.endedAt ?? paidAt),
    rows: [
      charged > 0 && [t(`methods.${recharge.method}`), formatWon(charged)],
      rewardPart > 0 && [t('methods.REWARD_CASH'), formatWon(rewardPart)],
      remainder !== null && [w.rows.remainder, formatWon(remainder)],
      request.endedAt && [w.rows.paidAt, w.when(paidAt)],
      recharge.paymentRef && [w.rows.reference, recharge.paymentRef],
    ].filter(Boolean),
  };
}
