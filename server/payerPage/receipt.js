import { formatWon, hasEnded } from '../../core/rules/index.js';

const LOOKS = {
  READY: { tone: 'success', icon: 'done' },
  UNCONFIRMED: { tone: 'pending', icon: 'clock' },
  IN_REVIEW: { tone: 'pending', icon: 'clock' },
  REFUNDING: { tone: 'pending', icon: 'returned' },
  LOADED: { tone: 'success', icon: 'done' },
  REFUNDED: { tone: 'neutral', icon: 'returned' },
};

export const hasReceipt = ({ stage }) => stage in LOOKS;

function whyRefunded(w, { reason, by }) {
  const { reasons, cancelledBy } = w.refund;
  return (reason === 'CANCELLED' && cancelledBy[by]) || reasons[reason];
}

function noteOn(w, { stage, refund, refundAt }) {
  const { note } = w.receipt[stage];
  if (!refund) {
    return stage === 'READY' ? note(w.when(refundAt)) : note;
  }
  return `${whyRefunded(w, refund)} ${w.refund.routes[refund.route ?? stage]}`;
}

/** Where a paid recharge's money is, worded from its stage. */
export function receiptPage({ t, w, lang }, recharge) {
  const { stage, charged, rewardPart, payment, paidAt } = recharge;
  const { certificateRemainder: remainder } = payment;
  const won = amount => formatWon(amount, lang);
  const endedAt = recharge.loadedAt ?? recharge.refund?.doneAt;
  return {
    view: 'receipt',
    ...LOOKS[stage],
    ...w.receipt[stage],
    note: noteOn(w, recharge),
    final: hasEnded(stage),
    at: w.when(endedAt ?? paidAt),
    rows: [
      charged > 0 && [t(`methods.${recharge.method}`), won(charged)],
      rewardPart > 0 && [t('methods.REWARD_CASH'), won(rewardPart)],
      payment.label && [w.rows.paidWith, payment.label],
      remainder !== null && [w.rows.remainder, won(remainder)],
      endedAt && [w.rows.paidAt, w.when(paidAt)],
      recharge.paymentRef && [w.rows.reference, recharge.paymentRef],
    ].filter(Boolean),
  };
}
