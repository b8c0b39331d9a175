import { failure } from '../errors.js';
import { balanceBefore, moneyIn, recordCount } from './reads.js';
import { joinHalves } from './rides.js';
import { rowsOfRead } from './rows.js';
import { fromVersion1 } from './version1.js';

/**
 * What `readCard` gives: the card's own fields (see docs/cards.md), its reads,
 * and the rows derived from them. Every list is newest first.
 *
 * @typedef {object} History
 * @property {import('./reads.js').Read[]} reads
 * @property {?object} opening Where older reads, which are kept elsewhere, left off. Null in a whole history.
 * @property {?object} closing Where these reads leave off.
 * @property {object[]} txns
 * @property {import('./rides.js').Ride[]} rides
 * @property {object[]} holes
 * @property {import('./sums.js').Sum[]} sums
 */

/** Raise it with any change to how rows are derived: older results are then derived again. */
export const HISTORY_VERSION = 2;

/** A history as it is stored: without what can be derived. */
export const withoutRows = ({ txns, rides, holes, sums, closing, ...stored }) =>
  stored;

export function withRows(stored) {
  const { opening = null } = stored;
  let closing = opening;
  const rows = [...stored.reads]
    .reverse()
    .map(read => {
      const ofRead = rowsOfRead(read, stored, closing);
      closing = ofRead.closing;
      return ofRead;
    })
    .reverse();
  return {
    ...stored,
    version: HISTORY_VERSION,
    txns: rows.flatMap(({ txns }) => txns),
    rides: joinHalves(rows.flatMap(({ rides }) => rides)),
    holes: rows.flatMap(({ holes }) => holes),
    sums: rows.flatMap(({ sums }) => sums),
    opening,
    closing,
  };
}

/**
 * A result or a stored history of any version, with today's rows. Version 1 did
 * not keep the time of its last read; give it as `readAt` if it is known.
 */
export function openHistory(history, now = new Date()) {
  if (history.version > HISTORY_VERSION) {
    throw failure('NEWER_FORMAT', 'Saved by a later release');
  }
  if (history.version === HISTORY_VERSION && history.sums) {
    return history;
  }
  return withRows(history.version > 1 ? history : fromVersion1(history, now));
}

/** One history of two parts, where `newer` opens as `older` closes. No row is derived again. */
export const joinParts = (newer, older) => ({
  ...newer,
  opening: older.opening,
  reads: newer.reads.concat(older.reads),
  txns: newer.txns.concat(older.txns),
  rides: joinHalves(newer.rides.concat(older.rides.slice(0, 1))).concat(
    older.rides.slice(1),
  ),
  holes: newer.holes.concat(older.holes),
  sums: newer.sums.concat(older.sums),
});

/**
 * How many of the newest reads `read` takes the place of: own writes that waited
 * for it, and reads that gave a balance but not the records that led to it.
 */
function countOvertaken(read, { reads, opening }) {
  const firstLogged = reads.findIndex(({ money }) => money.length > 0);
  const unlogged = firstLogged < 0 ? reads : reads.slice(0, firstLogged);
  const loggedBalance = (reads[firstLogged] ?? opening)?.balance ?? 0;
  const records = unlogged.length > 0 ? moneyIn(read.money) : [];
  const isAmongRecords = balance =>
    balance !== loggedBalance &&
    records.some(record => record.balanceAfter === balance) &&
    balance !== balanceBefore(records.at(-1));
  return (
    unlogged.findLastIndex(
      each => each.isPending || isAmongRecords(each.balance),
    ) + 1
  );
}

const showsNoChange = (read, before) =>
  recordCount(read) === 0 && read.balance === before?.balance;

/** Continues `earlier`, if there is one, with `read`, if it has anything to add. */
export function addRead(card, read, earlier) {
  if (!earlier) {
    return withRows({ ...card, reads: [read] });
  }
  if (!read) {
    return { ...earlier, ...card, cursor: earlier.cursor };
  }
  const { reads, opening, closing } = earlier;
  const last = reads.find(each => !each.isPending);
  if (last && !last.at && !last.notAfter) {
    const bounded = reads.map(each =>
      each === last ? { ...last, notAfter: read.at } : each,
    );
    return addRead(card, read, withRows({ ...earlier, reads: bounded }));
  }
  const overtaken = reads.slice(0, countOvertaken(read, earlier));
  if (overtaken.length > 0) {
    const taps = [read, ...overtaken].flatMap(each => each.taps);
    const own = overtaken.flatMap(each => each.own);
    const older = reads.slice(overtaken.length);
    return withRows({
      ...card,
      opening,
      reads: [{ ...read, taps, own }, ...older],
    });
  }
  // Of several reads that show no change, the last says all that the others do.
  if (showsNoChange(read, reads[0]) && showsNoChange(reads[0], reads[1])) {
    const before = { ...closing, reads: closing.reads - 1 };
    return addRead(card, read, {
      ...earlier,
      reads: reads.slice(1),
      closing: before,
    });
  }
  return joinParts(
    withRows({ ...card, reads: [read], opening: closing }),
    earlier,
  );
}
