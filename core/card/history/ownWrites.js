import { keyOfWrite } from '../keys.js';
import { openHistory, withRows } from './history.js';
import {
  isSameMovement,
  isWellBefore,
  moneyIn,
  pendingReads,
  tapsOf,
  timesOf,
} from './reads.js';

const newestFirst = (a, b) => Date.parse(b.at) - Date.parse(a.at);

/** For a write whose record no read holds: whether it was made before this read. */
function cameBefore({ at }, { read, times }) {
  const mayHaveRolledOff = !read.hasAllMoney && !(times[0] < at);
  return (
    isWellBefore(at, times.at(-1)) ||
    (mayHaveRolledOff && isWellBefore(at, read.at))
  );
}

/** Gives each of our writes, `more` included, to the first read that came after it. */
export function placeOwnWrites(reads, more) {
  const places = reads
    .filter(read => !read.isPending)
    .map(read => {
      const records = moneyIn([...read.money, ...read.loads]);
      const times = timesOf([...records, ...tapsOf(read)]);
      return { read, records, times, own: [] };
    });
  const pending = { own: [] };

  const writes = [...more, ...reads.flatMap(read => read.own)];
  for (const write of writes.sort(newestFirst)) {
    const isIt = record => isSameMovement(record, write);
    const next = places.findLast(each => cameBefore(write, each));
    const place =
      places.find(({ records }) => records.some(isIt)) ??
      // Only a read that missed records has room for one that it does not hold.
      (next?.read.hasAllMoney === false ? next : null) ??
      places.find(({ read }) => read.own.some(isIt)) ??
      (next ? null : pending);
    if (place && !place.own.some(isIt)) {
      place.own.push(write);
    }
  }

  const placed = places.map(({ read, own }) => ({ ...read, own }));
  return [...pendingReads(pending.own), ...placed];
}

/**
 * Lists our own load or debit at once, with the date that the card will not
 * keep. It may be noted at any time after the write, and more than once.
 */
export function noteOwnWrite(result, write) {
  const history = openHistory(result);
  const { kind, amount, balanceAfter } = write;
  const at = new Date(write.at).toISOString();
  const own = { key: keyOfWrite(write), kind, amount, balanceAfter, at };
  return withRows({ ...history, reads: placeOwnWrites(history.reads, [own]) });
}
