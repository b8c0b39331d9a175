import { parseBirthDate, parseCardExpiry } from './dates.js';
import { isKoreanPhone, parsePhone } from './phone.js';
import { Refusal, tryRule } from './refusal.js';
import { parseDigits, plain, withoutSeparators } from './typed.js';

const CARRIERS = ['SKT', 'KT', 'LGU', 'SKT_MVNO', 'KT_MVNO', 'LGU_MVNO'];
const BANKS = [
  'KB',
  'SHINHAN',
  'WOORI',
  'HANA',
  'NH',
  'IBK',
  'KAKAO',
  'TOSS',
  'KBANK',
  'SC',
  'BUSAN',
  'IM',
  'POST',
  'MG',
];

function parsePaymentCard(input) {
  const number = parseDigits(input, [14, 15, 16]);
  const luhn = [...number]
    .reverse()
    .map((digit, place) => digit * (place % 2 ? 2 : 1))
    .reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0);
  if (luhn % 10 !== 0) {
    throw new Refusal('CARD_NUMBER_MISTYPED');
  }
  return number;
}

function parseBillingPhone(input) {
  const phone = parsePhone(input);
  if (!isKoreanPhone(phone)) {
    throw new Refusal('KOREAN_PHONE_ONLY');
  }
  return phone;
}

function parseResidentPrefix(input) {
  const digits = parseDigits(input, [7]);
  parseBirthDate(digits.slice(0, 6));
  return digits;
}

function parseCertificateCode(input) {
  const code = withoutSeparators(input).toUpperCase();
  if (!/^[0-9A-Z]{12,24}$/.test(code)) {
    throw new Refusal('CERTIFICATE_FORMAT');
  }
  return code;
}

const field = (name, parse, traits) => ({
  name,
  parse,
  keypad: 'numeric',
  ...traits,
});
const digits = (name, lengths, traits) =>
  field(name, input => parseDigits(input, lengths), traits);

function choice(name, choices) {
  const parse = input => {
    const chosen = plain(input);
    if (!choices.includes(chosen)) {
      throw new Refusal('REQUIRED');
    }
    return chosen;
  };
  return { name, parse, choices };
}

const secret = { secret: true };

/**
 * What each method asks for. The app's forms, the payer's page and the server
 * all read this table; labels are under `fields.<method>.<name>` in core/text.
 */
export const PAYMENT_METHODS = {
  CREDIT_CARD: {
    fields: [
      field('number', parsePaymentCard, { autoComplete: 'cc-number' }),
      field('expiry', parseCardExpiry, { autoComplete: 'cc-exp' }),
      field('birthDate', parseBirthDate),
      digits('pinPrefix', [2], secret),
    ],
  },
  PHONE_BILLING: {
    fields: [
      choice('carrier', CARRIERS),
      field('phone', parseBillingPhone, { keypad: 'tel', autoComplete: 'tel' }),
      field('residentPrefix', parseResidentPrefix),
    ],
    secondStep: 'CODE',
  },
  OK_CASHBAG: {
    fields: [
      digits('number', [16]),
      field('password', plain, { ...secret, keypad: 'text' }),
    ],
  },
  ACCOUNT_TRANSFER: {
    fields: [choice('bank', BANKS), digits('account', [10, 11, 12, 13, 14])],
    secondStep: 'CODE',
  },
  CULTURELAND: { fields: [digits('pin', [16, 18])] },
  BOOKNLIFE: { fields: [digits('pin', [16]), digits('password', [4], secret)] },
  SMART_MUNSANG: {
    fields: [field('code', parseCertificateCode, { keypad: 'text' })],
  },
  HAPPY_MONEY: { fields: [] },
  MOBILE_PAY: { fields: [], secondStep: 'APPROVAL' },
  REWARD_CASH: { fields: [] },
};

/** The method's details in clean form. A refusal names its `field` and `method`. */
export function parsePaymentDetails(method, typed = {}) {
  const entries = PAYMENT_METHODS[method].fields.map(({ name, parse }) => {
    const { value, refusal } = tryRule(parse, typed[name]);
    if (refusal) {
      throw Object.assign(refusal, { field: name, method });
    }
    return [name, value];
  });
  return Object.fromEntries(entries);
}
