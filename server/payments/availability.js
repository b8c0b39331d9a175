import {
  isKoreanPhone,
  PAYMENT_METHODS,
  Refusal,
  seoulTime,
  tryRule,
} from '../../core/rules/index.js';
import { declarationOf } from '../providers/gateway/declarations.js';
import { earlyRefundAt, isTooLateForPhoneBilling } from './refundTime.js';

const MINIMUM_CHARGES = { CREDIT_CARD: 1000, OK_CASHBAG: 1000 };
const BANK_DOWNTIME = { from: '23:30', until: '00:35' };

function closedBecause(ctx, payer, method) {
  const now = ctx.now();
  const time = seoulTime(now);
  const { isOffered } = declarationOf(ctx.providers.gateway, method);
  if (method === 'HAPPY_MONEY') {
    return 'HAPPY_MONEY_SUSPENDED';
  }
  if (!isOffered || ctx.settings.DISABLED_METHODS.includes(method)) {
    return 'METHOD_DISABLED';
  }
  return {
    REWARD_CASH: payer.rewardCash === 0 && 'NO_REWARD_CASH',
    PHONE_BILLING: isKoreanPhone(payer.phone)
      ? isTooLateForPhoneBilling(now) && 'BILLING_MONTH_END'
      : 'KOREAN_PHONE_ONLY',
    ACCOUNT_TRANSFER:
      (time >= BANK_DOWNTIME.from || time < BANK_DOWNTIME.until) &&
      'BANK_DOWNTIME',
  }[method];
}

/** Refuses a method that this payer cannot use now for this charge. */
export function checkMethod(ctx, payer, method, charge) {
  const closed = closedBecause(ctx, payer, method);
  if (closed) {
    throw new Refusal(closed, BANK_DOWNTIME);
  }
  const min = MINIMUM_CHARGES[method];
  if (charge < min) {
    throw new Refusal('BELOW_MINIMUM', { min: min });
  }
  if (method === 'REWARD_CASH' && charge > payer.rewardCash) {
    throw new Refusal('REWARD_TOO_LOW', {
      rewardCash: payer.rewardCash,
    });
  }
}

/**
 * Every method, with the `refusal` that greys it out, and its `refundAt` if paid
 * now when that is sooner than usual. `charge` may be unknown.
 */
export const listMethods = (ctx, payer, charge) =>
  Object.keys(PAYMENT_METHODS).map(method => {
    const { entry, canSave } = declarationOf(ctx.providers.gateway, method);
    const { refusal } = tryRule(checkMethod, ctx, payer, method, charge);
    return {
      method,
      entry,
      canSave,
      minimum: MINIMUM_CHARGES[method] ?? 0,
      refundAt: refusal ? null : earlyRefundAt(method, ctx.now()),
      refusal,
    };
  });
