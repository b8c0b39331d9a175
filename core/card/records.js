import { MAX_CARD_BALANCE } from '../rules/amounts.js';
import { isBlank } from './bytes.js';
import { moneyKey, tapKey } from './keys.js';
import { hexOf, holds, MONEY_RECORD, numberOf, TAP_RECORD } from './layouts.js';
import {
  BUSAN_METRO,
  DAEGU_METRO,
  isCapitalArea,
  timeFormOf,
} from './operators.js';
import { bcdTime, busanTime, packedTime } from './times.js';

const KINDS = { 1: 'PAYMENT', 2: 'RECHARGE' };

export const isMoneyRecord = hex =>
  numberOf(hex, MONEY_RECORD.type) in KINDS && holds(hex, MONEY_RECORD.amount);

export const isTapRecord = hex =>
  numberOf(hex, TAP_RECORD.type) === 1 && holds(hex, TAP_RECORD.time);

/** Null unless the record is a payment or a load. */
export function parseMoney(hex) {
  if (!isMoneyRecord(hex)) {
    return null;
  }
  return {
    key: moneyKey(hex),
    kind: KINDS[numberOf(hex, MONEY_RECORD.type)],
    amount: numberOf(hex, MONEY_RECORD.amount),
    balanceAfter: numberOf(hex, MONEY_RECORD.balanceAfter),
    at: bcdTime(hexOf(hex, MONEY_RECORD.time)),
  };
}

function tapTime(hex, { transportCode, end }, readAt) {
  const time = hexOf(hex, TAP_RECORD.time);
  const form = timeFormOf(transportCode);
  const bcd = bcdTime(time);
  if (bcd || form === 'UNKNOWN') {
    return bcd;
  }
  const { busanBoardTime, busanAlightTime } = TAP_RECORD;
  const field = end === 'ALIGHT' ? busanAlightTime : busanBoardTime;
  return form === 'BUSAN'
    ? busanTime(numberOf(hex, field), readAt)
    : packedTime(time);
}

// These write the number on the station's sign. Each gives NaN for other bytes.
const SIGN_NUMBERS = {
  [BUSAN_METRO]: hex => parseInt(/^0[01]13(..)00$/.exec(hex)?.[1], 16),
  [DAEGU_METRO]: (hex, end) =>
    Number(/^(\d{3})0(\d{3})0$/.exec(hex)?.[end === 'ALIGHT' ? 2 : 1]),
};

/** A tap's four stop bytes as `<transport code>-<stop id>`, or null. */
export function parseStop(hex, { transportCode, end }) {
  const sign = SIGN_NUMBERS[transportCode]?.(hex, end);
  if (isBlank(hex) || sign === 0) {
    return null;
  }
  if (sign === undefined) {
    return `${transportCode}-${hex.replace(/0$/, '')}`;
  }
  return `${transportCode}-${sign ? String(sign).padStart(7, '0') : hex}`;
}

function tapAmount(hex, { transportCode, end, transfers }) {
  const tens = numberOf(hex, TAP_RECORD.tensOfWon);
  // No first boarding is free, so this region keeps its fare somewhere else.
  const isElsewhere =
    tens === 0 &&
    end === 'BOARD' &&
    transfers === 0 &&
    !isCapitalArea(transportCode);
  return tens === null || isElsewhere || tens * 10 > MAX_CARD_BALANCE
    ? null
    : tens * 10;
}

const ENDS = { 0: 'BOARD', 1: 'ALIGHT' };

/** Null unless the record is a tap. Busan's times take their year from `readAt`. */
export function parseTap(hex, readAt) {
  if (!isTapRecord(hex)) {
    return null;
  }
  const tap = {
    key: tapKey(hex),
    end: ENDS[numberOf(hex, TAP_RECORD.end)] ?? null,
    journey: numberOf(hex, TAP_RECORD.journey),
    transfers: numberOf(hex, TAP_RECORD.transfers),
    transportCode: numberOf(hex, TAP_RECORD.transportCode),
    journeyFare: numberOf(hex, TAP_RECORD.journeyFare),
  };
  tap.stop = parseStop(hexOf(hex, TAP_RECORD.stop), tap);
  tap.at = tapTime(hex, tap, readAt);
  tap.amount = tapAmount(hex, tap);
  return isFiller(tap, readAt) ? null : tap;
}

// No card of this kind is older.
const FIRST_YEAR = '2004';

/** What an unused card has in its ride log. Its stray bytes can pass for a time. */
export const isFiller = ({ transportCode, at }, readAt) =>
  transportCode === 0 && !(at > FIRST_YEAR && at <= readAt);
