import { sha256 } from '@noble/hashes/sha2';
import { fromHex, toHex, uintHex } from './bytes.js';
import {
  endOf,
  hexOf,
  holds,
  MONEY_RECORD,
  numberOf,
  TAP_RECORD,
} from './layouts.js';

// A record's key is those of its bytes that stay the same at every read.

export const RECORD_TYPES = { PAYMENT: '01', RECHARGE: '02' };

export const isLoad = hex =>
  hexOf(hex, MONEY_RECORD.type) === RECORD_TYPES.RECHARGE;

export const counterOf = hex => numberOf(hex, MONEY_RECORD.counter) ?? 0;

/** A later load changes the card's counter, so only a record with no terminal goes by it. */
export const moneyKey = (hex, counter = counterOf(hex)) =>
  hexOf(hex, MONEY_RECORD.type) +
  (holds(hex, MONEY_RECORD.terminal)
    ? hexOf(hex, MONEY_RECORD.terminal)
    : uintHex(counter, 4)) +
  hexOf(hex, MONEY_RECORD.amount) +
  hexOf(hex, MONEY_RECORD.balanceAfter);

/** A record's key, then the key it had before the `newer` record raised its counter. */
export function moneyKeys(hex, newer = '') {
  const counter = counterOf(hex);
  return isLoad(newer) && counter > 0 && counterOf(newer) === counter
    ? [moneyKey(hex), moneyKey(hex, counter - 1)]
    : [moneyKey(hex)];
}

/** The key that the card's record of this movement will have. */
export const keyOfWrite = ({ kind, terminal, amount, balanceAfter }) =>
  RECORD_TYPES[kind] +
  terminal.toUpperCase() +
  uintHex(amount, 4) +
  uintHex(balanceAfter, 4);

export const tapKey = hex => hex.slice(0, endOf(TAP_RECORD.time) * 2);

export const digest = hex => toHex(sha256(Uint8Array.from(fromHex(hex))));

const HASHED_LENGTH = 16;

/** Version 1 of a history kept only this much of each key. */
export const hashedKey = key =>
  key.length === HASHED_LENGTH ? key : digest(key).slice(0, HASHED_LENGTH);

export const isSameKey = (one, other) =>
  one === other ||
  ((one.length === HASHED_LENGTH || other.length === HASHED_LENGTH) &&
    hashedKey(one) === hashedKey(other));
