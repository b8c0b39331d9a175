import { parseBirthDate, parseCardExpiry } from './dates.js';
import { formatPhone, isKoreanPhone, parsePhone } from './phone.js';
import { Refusal, tryRule } from './refusal.js';
import { parseDigits, plain, withoutSeparators } from './typed.js';

const CARRIERS = ['SKT', 'KT', 'LGU', 'SKT_MVNO', 'KT_MVNO', 'LGU_MVNO'];
// Every bank in PortOne's `Bank` list that keeps people's accounts, commonest first.
const BANKS = [
  ...['KB', 'SHINHAN', 'WOORI', 'HANA', 'NH', 'LOCAL_NH', 'IBK'],
  ...['KAKAO', 'TOSS', 'KBANK', 'SC', 'CITI', 'KDB', 'SUHYUP'],
  ...['IM', 'BUSAN', 'KYONGNAM', 'KWANGJU', 'JEONBUK', 'JEJU'],
  ...['POST', 'MG', 'SHINHYUP', 'SAVINGS', 'NFCF'],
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

/** A company's card goes by its business number in place of a date of birth. */
function parseCardHolder(input) {
  const number = withoutSeparators(input);
  return /^\d{10}$/.test(number) ? number : parseBirthDate(input);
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

const sixteen = { layout: 'sixteen', placeholder: '0000 0000 0000 0000' };

/**
 * What each method asks for. The app's forms, the payer's page and the server all
 * read this table. Labels are under `fields.<method>.<name>` in core/text, a `layout`
 * is one of entry.js, and `short` fields share a line.
 */
export const PAYMENT_METHODS = {
  CREDIT_CARD: {
    fields: [
      field('number', parsePaymentCard, {
        ...sixteen,
        autoComplete: 'cc-number',
      }),
      field('expiry', parseCardExpiry, {
        layout: 'expiry',
        placeholder: 'MM/YY',
        autoComplete: 'cc-exp',
        short: true,
      }),
      digits('pinPrefix', [2], {
        layout: 'twoDigits',
        placeholder: '00',
        secret: true,
        short: true,
      }),
      // Last, since six digits may be the whole of it or the start of ten.
      field('birthDate', parseCardHolder, {
        layout: 'business',
        placeholder: 'YYMMDD / 000-00-00000',
      }),
    ],
  },
  PHONE_BILLING: {
    fields: [
      field('phone', parseBillingPhone, {
        layout: 'mobile',
        placeholder: '010-0000-0000',
        keypad: 'tel',
        autoComplete: 'tel',
      }),
      choice('carrier', CARRIERS),
      field('residentPrefix', parseResidentPrefix, {
        layout: 'resident',
        placeholder: 'YYMMDD-0',
      }),
    ],
    secondStep: 'CODE',
  },
  OK_CASHBAG: {
    fields: [
      digits('number', [16], sixteen),
      field('password', plain, { secret: true, keypad: 'text' }),
    ],
  },
  ACCOUNT_TRANSFER: {
    fields: [
      choice('bank', BANKS),
      digits('account', [10, 11, 12, 13, 14], { placeholder: '000000000000' }),
    ],
    secondStep: 'CODE',
  },
  CULTURELAND: {
    fields: [digits('pin', [16, 18], { ...sixteen, layout: 'certificate' })],
  },
  BOOKNLIFE: {
    fields: [
      digits('pin', [16], sixteen),
      digits('password', [4], { placeholder: '0000', secret: true }),
    ],
  },
  SMART_MUNSANG: {
    fields: [field('code', parseCertificateCode, { keypad: 'text' })],
  },
  HAPPY_MONEY: { fields: [] },
  MOBILE_PAY: { fields: [], secondStep: 'APPROVAL' },
  REWARD_CASH: { fields: [] },
};

/** The methods as they are offered: those with least to type come first. */
export const METHOD_GROUPS = {
  usual: ['MOBILE_PAY', 'CREDIT_CARD', 'ACCOUNT_TRANSFER', 'PHONE_BILLING'],
  points: ['REWARD_CASH', 'OK_CASHBAG'],
  certificates: ['CULTURELAND', 'BOOKNLIFE', 'SMART_MUNSANG', 'HAPPY_MONEY'],
};

/** The `fields` and the `nextStep` of a method as the server offers it. */
export function formOf({ method, entry }) {
  const { fields, secondStep } = PAYMENT_METHODS[method];
  return entry === 'WINDOW'
    ? { fields: [], nextStep: 'WINDOW' }
    : { fields, nextStep: secondStep };
}

/** What a form starts with: phone billing is most often on the payer's own line. */
export const knownDetails = ({ phone }) =>
  isKoreanPhone(phone) ? { phone: formatPhone(phone) } : {};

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
