import { Refusal } from './refusal.js';
import { plain } from './typed.js';

export const RECHARGE = {
  step: 1000,
  min: 1000,
  max: 50000,
  presets: [1000, 5000, 10000, 20000, 30000, 50000],
};
export const MAX_CARD_BALANCE = 500000;

/** ₩30,000 in English and 30,000원 in Korean. Messages ask for it as `{{amount, won}}`. */
export function formatWon(amount, language = 'en') {
  const digits = String(Math.abs(amount)).replace(/\B(?=(\d{3})+$)/g, ',');
  const sign = amount < 0 ? '−' : '';
  return language === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`;
}

export const maskCardNumber = number => `•••• ${number.slice(-4)}`;

// Korean Windows fonts draw the backslash as the won sign.
const CURRENCY = /^(?:₩|\\|krw)\s*|\s*(?:원|won|krw)$/gi;
const GROUPED = /^(?:\d+|\d{1,3}(?:[, ]\d{3})+)$/;
const SPOKEN = /^(?:(\d*)\s*만)?\s*(?:(\d*)\s*천)?$/;

/** Whole won, as digits or as Koreans write it (1만 5천원). */
export function parseWon(input) {
  const text = plain(input).replace(CURRENCY, '');
  if (GROUPED.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  const spoken = text && SPOKEN.exec(text);
  if (!spoken) {
    throw new Refusal('AMOUNT_NOT_WHOLE');
  }
  const count = digits => (digits === undefined ? 0 : Number(digits || 1));
  return count(spoken[1]) * 10000 + count(spoken[2]) * 1000;
}

export function parseRechargeAmount(input) {
  const amount = parseWon(input);
  if (amount < RECHARGE.min) {
    throw new Refusal('AMOUNT_TOO_SMALL', { min: RECHARGE.min });
  }
  if (amount > RECHARGE.max) {
    throw new Refusal('AMOUNT_TOO_LARGE', { max: RECHARGE.max });
  }
  if (amount % RECHARGE.step !== 0) {
    throw new Refusal('AMOUNT_STEP', { step: RECHARGE.step });
  }
  return amount;
}

/** The balance after this load and those already `waiting`, if the card can hold it. */
export function balanceAfterLoad({ balance, maxBalance, waiting = 0, amount }) {
  const limit = Math.min(MAX_CARD_BALANCE, maxBalance || MAX_CARD_BALANCE);
  const room = Math.max(0, limit - balance - waiting);
  if (amount > room) {
    throw new Refusal(waiting ? 'BALANCE_LIMIT_WAITING' : 'BALANCE_LIMIT', {
      limit,
      waiting,
      room: room - (room % RECHARGE.step),
    });
  }
  return balance + waiting + amount;
}

/** What the payment method is charged once reward cash has paid its part. */
export function chargeAfterReward({ amount, rewardPart, rewardCash }) {
  if (rewardPart > amount) {
    throw new Refusal('REWARD_ABOVE_AMOUNT');
  }
  if (rewardPart > rewardCash) {
    throw new Refusal('REWARD_TOO_LOW', { rewardCash });
  }
  return amount - rewardPart;
}

/** How `amount` is shared between the reward cash that was `typed` and the method. */
export function splitByReward({ amount, rewardCash }, typed) {
  const rewardPart = String(typed).trim() ? parseWon(typed) : 0;
  const charged = chargeAfterReward({ amount, rewardPart, rewardCash });
  return { rewardPart, charged };
}

/** The most reward cash that leaves a method its `minimum`; null if `charged` does. */
export const rewardWithinMinimum = (amount, charged, minimum) =>
  charged < minimum && minimum <= amount ? amount - minimum : null;

export function checkCardCanPay({ balance, price }) {
  if (balance < price) {
    throw new Refusal('CARD_BALANCE_TOO_LOW', { balance });
  }
}
