import { sha256 } from '@noble/hashes/sha2';
import { MAX_CARD_BALANCE } from '../rules/amounts.js';
import { fromHex, hexAt, isBlank, toHex, uintAt, uintHex } from './bytes.js';
import { isCapitalArea, timeFormOf } from './operators.js';
import { bcdTime, busanTime, packedTime } from './times.js';

export const digest = bytes => toHex(sha256(Uint8Array.from(bytes)));

const keyOf = bytes => digest(bytes).slice(0, 16);

const KINDS = { 1: 'PAYMENT', 2: 'RECHARGE' };

// The card's counter is left out, because a later load changes it.
const moneyKey = (type, terminal, amount, balanceAfter) =>
  keyOf([
    type,
    ...fromHex(terminal + uintHex(amount, 4) + uintHex(balanceAfter, 4)),
  ]);

/** The key that the card's record of this movement will have. */
export const keyOfWrite = ({ kind, terminal, amount, balanceAfter }) =>
  moneyKey(kind === 'RECHARGE' ? 2 : 1, terminal, amount, balanceAfter);

function parseMoney(bytes) {
  if (bytes.length < MONEY_LAYOUT.length) {
    return null;
  }
  const balanceAfter = uintAt(bytes, 2, 4);
  const amount = uintAt(bytes, 10, 4);
  return {
    key: moneyKey(bytes[0], hexAt(bytes, 14, 12), amount, balanceAfter),
    kind: KINDS[bytes[0]] ?? null,
    amount,
    balanceAfter,
    counter: uintAt(bytes, 6, 4),
    at: bcdTime(bytes, 26),
  };
}

const ENDS = { 0: 'BOARD', 1: 'ALIGHT' };
const TAP_HEAD_LENGTH = 18;

function tapTime(bytes, transportCode, end) {
  const form = timeFormOf(transportCode);
  const bcd = bcdTime(bytes, 11);
  if (bcd || form === 'UNKNOWN') {
    return bcd;
  }
  return form === 'BUSAN'
    ? busanTime(bytes, end === 'ALIGHT' ? 14 : 11)
    : packedTime(bytes, 11);
}

function tapStop(bytes, transportCode) {
  const id = bytes.slice(5, 9);
  return isBlank(id) ? null : `${transportCode}-${toHex(id).replace(/0$/, '')}`;
}

function tapAmount(bytes, transportCode, end) {
  const amount = uintAt(bytes, 34, 2) * 10;
  // No first boarding is free, so this region keeps its fare somewhere else.
  const isElsewhere =
    amount === 0 &&
    end === 'BOARD' &&
    bytes[3] === 0 &&
    !isCapitalArea(transportCode);
  const isCut = bytes.length < TAP_LAYOUT.length;
  return isCut || isElsewhere || amount > MAX_CARD_BALANCE ? null : amount;
}

function parseTap(bytes) {
  if (bytes.length < TAP_HEAD_LENGTH || bytes[0] !== 0x01) {
    return null;
  }
  const end = ENDS[bytes[2]] ?? null;
  const transportCode = uintAt(bytes, 9, 2);
  return {
    key: keyOf(bytes.slice(0, TAP_HEAD_LENGTH)),
    end,
    leg: `${bytes[4]}.${bytes[3]}`, // journey number and transfers so far
    transportCode,
    stop: tapStop(bytes, transportCode),
    at: tapTime(bytes, transportCode, end),
    isTimeBlank: isBlank(bytes.slice(11, TAP_HEAD_LENGTH)),
    amount: tapAmount(bytes, transportCode, end),
  };
}

// `length` is how much of a record holds the fields that we cannot do without.
export const MONEY_LAYOUT = { length: 26, parse: parseMoney };
export const TAP_LAYOUT = { length: 36, parse: parseTap };
