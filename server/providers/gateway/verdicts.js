import {
  DAY,
  maskCardNumber,
  seoulDay,
  seoulMonth,
} from '../../../core/rules/index.js';
import { translator } from '../../text/index.js';
import { TEST_DETAILS } from './testDetails.js';

const CARD_COMPANY = { ko: '신한카드', en: 'Shinhan' };
const CERTIFICATE_VALUES = { 4180: 100000, 4181: 500, 4182: 0, 4183: 100000 };

const testRows = method => TEST_DETAILS.filter(row => row.method === method);
const usual = method => testRows(method)[0].details;
const listedOutcome = (method, field, details) =>
  testRows(method).find(row => row.details[field] === details[field])?.outcome;

const refuse = reason => ({ status: 'DECLINED', reason });
const paid = extra => ({ status: 'PAID', ...extra });
const spent = past =>
  past
    .filter(order => ['PAID', 'CODE', 'APPROVAL'].includes(order.status))
    .reduce((sum, order) => sum + order.amount, 0);

function passwordFault({ method, details, now }, past, maxTries) {
  const wrong = past.filter(
    order => order.reason === 'PASSWORD_WRONG' && now - order.createdAt < DAY,
  );
  if (wrong.length >= maxTries) {
    return refuse('PASSWORD_LOCKED');
  }
  return (
    details.password !== usual(method).password && refuse('PASSWORD_WRONG')
  );
}

function certificate(number, amount, past) {
  const value = CERTIFICATE_VALUES[number.slice(0, 4)];
  const left = value - spent(past);
  if (value === undefined) {
    return refuse('CERTIFICATE_INVALID');
  }
  if (number.startsWith('4183')) {
    return refuse('CERTIFICATE_DAILY_CAP');
  }
  if (left < amount) {
    return refuse(left === 0 ? 'CERTIFICATE_USED' : 'CERTIFICATE_TOO_LOW');
  }
  return paid({ remainder: left - amount });
}

function isMinor(residentPrefix, now) {
  const century = '3478'.includes(residentPrefix[6]) ? '20' : '19';
  const born = Number(century + residentPrefix.slice(0, 6));
  return Number(seoulDay(now).replace(/-/g, '')) - born < 190000;
}

function hasExpired(expiry, now) {
  const [month, year] = expiry.split('/');
  return `20${year}-${month}` < seoulMonth(now);
}

/** What the sandbox keeps of a card or an account, to judge it by later. */
export function savedAs(order) {
  const { method, details } = order;
  const isCard = method === 'CREDIT_CARD';
  return {
    method,
    label: VERDICTS[method].label(order),
    expiry: isCard ? details.expiry : null,
    quirk: isCard ? listedOutcome(method, 'number', details) : null,
  };
}

export function judgeSaved(saved, orderId, now) {
  const fault =
    (saved?.status !== 'ACTIVE' && 'SAVED_METHOD_GONE') ||
    (saved.expiry && hasExpired(saved.expiry, now) && 'CREDIT_EXPIRED') ||
    (saved.quirk === 'DECLINES_ONCE_SAVED' &&
      saved.id !== orderId &&
      'CREDIT_LIMIT');
  return fault ? refuse(fault) : paid({ quirk: saved.quirk });
}

/**
 * How the sandbox judges each method. `account` names the field whose earlier
 * orders matter; `judge(order, past)` gives the new order's status.
 */
export const VERDICTS = {
  CREDIT_CARD: {
    label: ({ details, language }) =>
      `${CARD_COMPANY[language]} ${maskCardNumber(details.number)}`,
    judge({ method, details, amount, now }) {
      const listed = listedOutcome(method, 'number', details);
      // A company's card gives its business number, and any will do.
      const isHolder =
        details.birthDate.length === 10 ||
        details.birthDate === usual(method).birthDate;
      const fault =
        (amount < 1000 && 'CREDIT_MINIMUM') ||
        (!listed && 'NOT_TEST_DETAILS') ||
        (hasExpired(details.expiry, now) && 'CREDIT_EXPIRED') ||
        (details.pinPrefix !== usual(method).pinPrefix && 'CREDIT_WRONG_PIN') ||
        (!isHolder && 'CREDIT_WRONG_PIN') ||
        (listed.startsWith('CREDIT_') && listed);
      return fault ? refuse(fault) : paid({ quirk: listed });
    },
  },

  PHONE_BILLING: {
    account: 'phone',
    judge({ method, details, amount, now, settings }, past) {
      const thisMonth = past.filter(
        order => seoulMonth(order.createdAt) === seoulMonth(now),
      );
      const listed = listedOutcome(method, 'phone', details);
      const fault =
        (isMinor(details.residentPrefix, now) && 'BILLING_MINOR') ||
        (listed === 'BILLING_BLOCKED' && listed) ||
        (spent(thisMonth) + amount > settings.PHONE_BILLING_LIMIT &&
          'BILLING_LIMIT');
      return fault ? refuse(fault) : { status: 'CODE' };
    },
  },

  OK_CASHBAG: {
    account: 'number',
    judge(order, past) {
      const { method, details } = order;
      if (!details.number.startsWith('2100')) {
        return refuse('POINTS_UNREGISTERED');
      }
      const listed = listedOutcome(method, 'number', details);
      return (
        passwordFault(order, past, 3) ||
        (listed === 'POINTS_TOO_FEW' ? refuse(listed) : paid())
      );
    },
  },

  ACCOUNT_TRANSFER: {
    label: ({ details: { bank, account }, language }) =>
      `${translator(language)(`choices.${bank}`)} ${maskCardNumber(account)}`,
    judge({ method, details }) {
      const listed = listedOutcome(method, 'account', details) ?? 'PAID';
      return listed === 'PAID' ? { status: 'CODE' } : refuse(listed);
    },
  },

  CULTURELAND: {
    account: 'pin',
    judge: ({ details, amount }, past) =>
      certificate(details.pin, amount, past),
  },

  BOOKNLIFE: {
    account: 'pin',
    judge: (order, past) =>
      passwordFault(order, past, 5) ||
      certificate(order.details.pin, order.amount, past),
  },

  SMART_MUNSANG: {
    account: 'code',
    judge: ({ details, amount }, past) =>
      certificate(details.code, amount, past),
  },

  MOBILE_PAY: { judge: () => ({ status: 'APPROVAL' }) },
};
