import {
  after,
  MINUTE,
  REFUND_AFTER,
  seoulDay,
  seoulInstant,
  seoulMonth,
} from '../../core/rules/index.js';

// A carrier cancels a charge only within its Seoul month. The refund falls due
// in time for several tries, and the method closes in time for a tap before that.
const TIME_TO_REFUND = 10 * MINUTE;
const TIME_TO_LOAD = 10 * MINUTE;

function endOfMonth(instant) {
  const [year, month] = seoulMonth(instant).split('-');
  return seoulInstant(seoulDay(Date.UTC(year, month)));
}

export const isTooLateForPhoneBilling = now =>
  endOfMonth(now) - now <= TIME_TO_REFUND + TIME_TO_LOAD;

/** The refund time of a payment begun at `begunAt`, if a month's end cuts its 24 hours short. */
export function earlyRefundAt(method, begunAt, paidAt = begunAt) {
  const monthEnd = endOfMonth(begunAt);
  const deadline = after(monthEnd, -TIME_TO_REFUND);
  const isCutShort =
    method === 'PHONE_BILLING' &&
    paidAt < monthEnd &&
    deadline < after(paidAt, REFUND_AFTER);
  return isCutShort ? deadline : null;
}

export const refundTimeOf = ({ method, createdAt }, paidAt) =>
  earlyRefundAt(method, createdAt, paidAt) ?? after(paidAt, REFUND_AFTER);
