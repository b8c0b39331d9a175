import { uintHex } from '../card/bytes.js';
import { AIDS } from '../card/cardTypes.js';
import { RECORD_TYPES } from './invented.js';

export const RIDE_LOG = { sfi: 3, capacity: 20 };
export const MONEY_LOG = { sfi: 4, capacity: 20 };
export const LOAD_LOG = { sfi: 5, capacity: 5 };

/** A field of a record or a reply that is kept in hex; offsets are in bytes. */
export const field = (hex, offset, length) =>
  hex.slice(offset * 2, (offset + length) * 2);
export const numberAt = (hex, offset, length) =>
  parseInt(field(hex, offset, length), 16);

export const recordsOf = (state, log) => state.records[log.sfi] ?? [];

/** Cashbee's money records stop before the time, and it keeps no load log. */
export const hasLoadLog = state => state.aid !== AIDS.CASHBEE;

export function append(state, log, record) {
  state.records[log.sfi] = [record, ...recordsOf(state, log)].slice(
    0,
    log.capacity,
  );
}

/** On real cards a load raises the counter of the record before it to its own. */
function raiseNewestCounter(state, counter) {
  const [newest] = recordsOf(state, MONEY_LOG);
  if (newest) {
    state.records[MONEY_LOG.sfi][0] =
      field(newest, 0, 6) + uintHex(counter, 4) + newest.slice(20);
  }
}

/** Why the card would refuse this movement, or null. */
export function obstacleTo(state, operation, amount) {
  if (state.purse !== 'PREPAID') {
    return operation === 'LOAD' ? 'OVER_MAXIMUM' : null;
  }
  if (operation === 'DEBIT') {
    return amount > state.balance ? 'LOW_BALANCE' : null;
  }
  return state.balance + amount > state.maxBalance ? 'OVER_MAXIMUM' : null;
}

/** Changes the balance and writes the logs in one step, as a card does. */
export function moveMoney(state, movement) {
  const { operation, amount, terminal, at = null, time } = movement;
  const { counter = state.counter + 1, isFare = false } = movement;
  const isLoad = operation === 'LOAD';
  if (state.purse === 'PREPAID') {
    state.balance += isLoad ? amount : -amount;
  }
  state.counter = counter;

  const body =
    [state.balance ?? 0, counter, amount].map(n => uintHex(n, 4)).join('') +
    terminal +
    (hasLoadLog(state) ? time?.padEnd(40, '0') ?? 'F'.repeat(40) : '');
  const record = RECORD_TYPES[operation] + uintHex(body.length / 2, 1) + body;
  if (isLoad) {
    raiseNewestCounter(state, counter);
  }
  append(state, MONEY_LOG, record);
  if (isLoad && hasLoadLog(state)) {
    append(state, LOAD_LOG, record);
  }
  if (amount > 0) {
    const kind = isLoad ? 'RECHARGE' : 'PAYMENT';
    const balanceAfter = state.balance;
    state.books.push({ kind, amount, terminal, balanceAfter, at, isFare });
  }
}
