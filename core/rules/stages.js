import { after, DAY } from './dates.js';

/** Where a recharge's or a request's money is. Everything said about it is worded from this. */
export const STAGES = [
  'UNPAID',
  'NEEDS_USER',
  'CHECKING',
  'FAILED',
  'READY',
  'UNCONFIRMED',
  'LOADED',
  'REFUNDING',
  'REFUNDED',
  'IN_REVIEW',
];

/** A shop order ends in a voucher: ISSUING is paid with no code yet. */
export const ORDER_STAGES = [
  'UNPAID',
  'CHECKING',
  'FAILED',
  'UNCONFIRMED',
  'ISSUING',
  'ISSUED',
  'REFUNDED',
  'IN_REVIEW',
];

/** How long money may stay unsettled before it becomes an operator's case. */
export const REVIEW_AFTER = DAY;

const isOverdue = (since, now) => after(new Date(since), REVIEW_AFTER) < now;

const writeStage = (attempt, now) =>
  attempt.status === 'UNKNOWN' || isOverdue(attempt.createdAt, now)
    ? 'IN_REVIEW'
    : 'UNCONFIRMED';

function paymentStage(payment, now) {
  if (!payment) {
    return 'UNPAID';
  }
  if (isOverdue(payment.createdAt, now)) {
    return 'IN_REVIEW';
  }
  const canBeFinished = payment.waitingFor && new Date(payment.expiresAt) > now;
  return canBeFinished ? 'NEEDS_USER' : 'CHECKING';
}

/** Takes a stored recharge with its latest `payment`, `attempt` and `refund` rows. */
export function rechargeStage({ status, payment, attempt, refund }, now) {
  switch (status) {
    case 'CREATED':
      return paymentStage(payment, now);
    case 'LOADING':
      return writeStage(attempt, now);
    case 'PAID':
      if (!refund) {
        return 'READY';
      }
      return refund.status === 'STUCK' ? 'IN_REVIEW' : 'REFUNDING';
    default:
      return status;
  }
}

/**
 * A request is at its recharge's stage once someone pays. A try that failed or was
 * given back leaves it UNPAID, and one that ended unpaid is FAILED: see its `reason`.
 */
export function requestStage({ status, paidAt, recharge }, now) {
  if (paidAt || recharge?.status === 'CREATED') {
    return rechargeStage(recharge, now);
  }
  return status === 'SENT' ? 'UNPAID' : 'FAILED';
}

/** Takes a stored order with its latest `attempt` row. */
export function orderStage({ status, attempt, paidAt }, now) {
  switch (status) {
    case 'DEBITING':
      return writeStage(attempt, now);
    case 'PAID':
      return isOverdue(paidAt, now) ? 'IN_REVIEW' : 'ISSUING';
    case 'ISSUED':
      return 'ISSUED';
    case 'CANCELLED':
      return paidAt ? 'REFUNDED' : 'FAILED';
    default:
      return 'UNPAID';
  }
}

/** The money has come to rest. Only a FAILED recharge can start again, by a new payment. */
export const hasEnded = stage =>
  ['FAILED', 'LOADED', 'ISSUED', 'REFUNDED'].includes(stage);
