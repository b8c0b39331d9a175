import { keyOfWrite } from './records.js';
import { joinHalves, withoutStrayAlightings } from './rides.js';

/** Per card; the oldest rows go first. A ride makes one or two txns. */
export const HISTORY_LIMIT = { rides: 2000, txns: 4500 };

/** The layout of a stored result. Raise it only together with a migration. */
export const RESULT_VERSION = 1;

/**
 * Merges two newest-first lists in one pass. Rows in both keep the lists in
 * step; between them, the newer list's rows come first.
 */
function interleave(newer, older, reconcile) {
  const positions = new Map(older.map((row, index) => [row.id, index]));
  const inNewer = new Set(newer.map(row => row.id));
  const rows = [];
  let next = 0;
  function takeOlderUpTo(end) {
    for (; next < end; next++) {
      if (!inNewer.has(older[next].id)) {
        rows.push(older[next]);
      }
    }
  }
  for (const row of newer) {
    const position = positions.get(row.id);
    takeOlderUpTo(position ?? 0);
    rows.push(position === undefined ? row : reconcile(row, older[position]));
  }
  takeOlderUpTo(older.length);
  return rows;
}

const betterTxn = (newer, older) =>
  newer.own || (newer.at && !older.at) ? newer : older;

const betterRide = (newer, older) => (older.ends === 'BOTH' ? older : newer);

/** `seq` counts up from the oldest row. The card's own counter repeats and skips. */
function numbered(txns) {
  const newestSeq = (txns[txns.length - 1]?.seq ?? 1) + txns.length - 1;
  return txns
    .slice(0, HISTORY_LIMIT.txns)
    .map((txn, index) =>
      txn.seq === newestSeq - index ? txn : { ...txn, seq: newestSeq - index },
    );
}

export function continueHistory(newer, older) {
  const rides = interleave(newer.rides, older.rides, betterRide);
  return {
    txns: numbered(interleave(newer.txns, older.txns, betterTxn)),
    rides: withoutStrayAlightings(joinHalves(rides)).slice(
      0,
      HISTORY_LIMIT.rides,
    ),
  };
}

const byAge = (a, b) =>
  a.cursor.counter - b.cursor.counter || a.revision - b.revision;

/** Everything that `results`, in any order, say about one card; undefined if nothing. */
export function earlierResult(results, number) {
  const [oldest, ...later] = results
    .filter(result => result?.number === number && result.cursor)
    .sort(byAge);
  return later.reduce(
    (older, newer) => ({ ...newer, ...continueHistory(newer, older) }),
    oldest,
  );
}

/**
 * Lists our own load or debit at once, with the date that the card will not
 * keep. The cursor stays put, so the next read still fetches what came before.
 */
export function noteOwnWrite(result, write) {
  const { kind, amount, balanceAfter } = write;
  const id = keyOfWrite(write);
  const at = new Date(write.at).toISOString();
  const dated = txn => (txn.id === id ? { ...txn, at, own: true } : txn);
  const txns = result.txns.some(txn => txn.id === id)
    ? result.txns
    : [{ id, kind, amount, balanceAfter }, ...result.txns];
  return {
    ...result,
    txns: numbered(txns.map(dated)),
    revision: result.revision + 1,
  };
}
