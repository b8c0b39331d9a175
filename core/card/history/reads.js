import { MINUTE } from '../../rules/dates.js';
import { isSameKey } from '../keys.js';
import { parseMoney, parseTap } from '../records.js';

/**
 * What a card said at one read and had not said before. A history stores only
 * these, and derives its rows from them. Records are newest first and in hex;
 * those carried over from version 1, whose bytes were not kept, are already parsed.
 *
 * @typedef {object} Read
 * @property {?string} at
 * @property {?number} balance
 * @property {?number} counter The card's own counter, which orders reads from different phones.
 * @property {Array} money
 * @property {Array} taps
 * @property {string[]} loads From the load log: those that the money log no longer held.
 * @property {boolean} hasAllMoney No money record was lost since the read before.
 * @property {boolean} hasAllLoads The load log reached back to the read before.
 * @property {object[]} own Our own loads and debits since the read before, with their times.
 * @property {string} [notAfter] For version 1's last read, whose time was not kept: that of the next.
 * @property {boolean} [endsUncheckedPast] Version 1 ends here, on a card with no balances to show what it missed.
 * @property {boolean} [isPending] No read, but own writes that wait for the next one.
 */

export const EMPTY_READ = {
  at: null,
  balance: null,
  counter: null,
  money: [],
  taps: [],
  loads: [],
  hasAllMoney: true,
  hasAllLoads: false,
  own: [],
};

/** Own writes, newest first, as a list of the one read that holds them until the next. */
export const pendingReads = own =>
  own.slice(0, 1).map(({ at, balanceAfter }) => ({
    ...EMPTY_READ,
    at,
    balance: balanceAfter,
    own,
    isPending: true,
  }));

/** How far the clocks of a phone, a gate and a bus may differ. */
export const CLOCK_SKEW = 10 * MINUTE;

/** False when either time is unknown. */
export const isWellBefore = (one, other) =>
  Date.parse(other) - Date.parse(one) > CLOCK_SKEW;

export const total = amounts => amounts.reduce((sum, each) => sum + each, 0);

export const isRaw = record => typeof record === 'string';

export const isCarriedOver = ({ money, taps }) =>
  !(money.every(isRaw) && taps.every(isRaw));

const parsed = (records, parse) =>
  records
    .map(record => (isRaw(record) ? parse(record) : record))
    .filter(Boolean);

export const moneyIn = records => parsed(records, parseMoney);

export const tapsOf = read => parsed(read.taps, hex => parseTap(hex, read.at));

/** Version 1 kept no key for an alighting, so between histories a tap goes by what it says. */
export const tapName = ({ end, journey, transfers, stop, at }) =>
  [end, journey, transfers, stop, at].join();

/** The times that these records hold, oldest first. */
export const timesOf = records =>
  records
    .map(record => record.at)
    .filter(Boolean)
    .sort();

export const isSameMovement = (one, other) =>
  one.balanceAfter === other.balanceAfter && isSameKey(one.key, other.key);

export function balanceBefore({ kind, amount, balanceAfter }) {
  const change = kind === 'RECHARGE' ? amount : -amount;
  return balanceAfter === null ? null : balanceAfter - change;
}

export const recordCount = ({ money, taps, loads, own }) =>
  money.length + taps.length + loads.length + own.length;
