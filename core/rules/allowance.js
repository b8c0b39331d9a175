import { parseWon, RECHARGE } from './amounts.js';
import { Refusal } from './refusal.js';

export const ALLOWANCE = {
  min: RECHARGE.min,
  max: 1000000,
  presets: [20000, 30000, 50000, 70000, 100000, 150000],
};

export function parseMonthlyLimit(input) {
  const limit = parseWon(input);
  if (limit < ALLOWANCE.min) {
    throw new Refusal('ALLOWANCE_TOO_SMALL', { min: ALLOWANCE.min });
  }
  if (limit > ALLOWANCE.max) {
    throw new Refusal('ALLOWANCE_TOO_LARGE', { max: ALLOWANCE.max });
  }
  return limit;
}

/** The most of `wanted` that can be recharged from what is `left`. It may be ₩0. */
export const withinAllowance = (wanted, left) =>
  Math.min(wanted, left - (left % RECHARGE.step));

/** Any of the payer's sign-ins may do this much, and without the phone's unlock. */
export const onlyLowers = (current, { monthlyLimit, savedMethodId }) =>
  current?.savedMethodId === savedMethodId &&
  monthlyLimit <= current?.monthlyLimit;
