import { hashedKey, moneyKeys } from '../keys.js';
import { openHistory, withRows } from './history.js';
import { interleave } from './interleave.js';
import { placeOwnWrites } from './ownWrites.js';
import { isRaw, recordCount, tapName, tapsOf } from './reads.js';
import { splitAtVersion1 } from './sharedPast.js';

const upTo = (records, index) =>
  index < 0 ? records : records.slice(0, index);

/** Takes reads oldest first, and gives each back without the records of those before it. */
function createSieve(reads) {
  const comparable = reads.every(({ money }) => money.every(isRaw))
    ? key => key
    : hashedKey;
  const keysAt = (records, index) =>
    isRaw(records[index])
      ? moneyKeys(records[index], records[index - 1]).map(comparable)
      : [records[index].key];

  function describeTap(record, read) {
    const [tap] = tapsOf({ at: read.at, taps: [record] });
    return { name: tap ? tapName(tap) : record, isUnique: !tap || tap.at };
  }

  const seen = new Set();
  let newestTap;
  let counter;
  function sift(records) {
    const keys = records.map((_, index) => keysAt(records, index));
    const known = keys.findIndex(each => each.some(key => seen.has(key)));
    keys.forEach(([key]) => seen.add(key));
    return upTo(records, known);
  }

  return read => {
    const [money, loads] = [sift(read.money), sift(read.loads)];
    const taps = read.taps.map(record => describeTap(record, read));
    const knownTap = taps.findIndex(({ name, isUnique }) =>
      isUnique ? seen.has(name) : name === newestTap,
    );
    taps.forEach(({ name }) => seen.add(name));
    newestTap = upTo(taps, knownTap)[0]?.name ?? newestTap;
    const overlaps = money.length < read.money.length;
    // A log that has turned over exactly once has lost nothing.
    const adjoins = read.counter - counter === money.length;
    counter = read.isPending ? counter : read.counter ?? NaN;
    return {
      ...read,
      money,
      taps: upTo(read.taps, knownTap),
      loads: overlaps ? [] : loads,
      hasAllMoney: read.hasAllMoney || overlaps || adjoins,
      hasAllLoads: read.hasAllLoads || loads.length < read.loads.length,
    };
  };
}

/** A read whose records were all known shows a state that the history has already passed. */
const isStale = (sifted, read, balance) =>
  read.money.length > 0 &&
  sifted.money.length === 0 &&
  read.balance !== balance;

// Every other read holds a record, so this many hold all that a card can.
const READS_THAT_FILL_A_CARD = 80;

/** For a read that did not meet the last one's newest records. Null if it is stale. */
export function withoutKnownRecords(read, { reads, cursor, closing }) {
  const recent =
    read.counter < cursor.counter
      ? reads
      : reads.slice(0, READS_THAT_FILL_A_CARD);
  const sift = createSieve(recent);
  [...recent].reverse().forEach(sift);
  const sifted = sift(read);
  return isStale(sifted, read, closing.balance) ? null : sifted;
}

const oldestFirst = reads => reads.filter(read => !read.isPending).reverse();

/**
 * The card's counter is surer than two phones' clocks. It is 0 where no record
 * was read, and null among the rows of version 1, which come before all others.
 */
function isEarlier(one, other) {
  const byCounter = one.counter && other.counter && one.counter - other.counter;
  return byCounter === 0 ? one.at < other.at : byCounter < 0;
}

const signatureOf = read =>
  [read.at, read.counter, read.balance, recordCount(read)].join();

function isNewTo(reads) {
  const signatures = new Set(reads.map(signatureOf));
  return read => !signatures.has(signatureOf(read));
}

function mergeReads(ours, theirs) {
  const isNew = isNewTo(ours);
  if (!theirs.some(isNew)) {
    return ours;
  }
  const all = interleave(
    oldestFirst(ours),
    oldestFirst(theirs).filter(isNew),
    isEarlier,
  );
  const sift = createSieve(all);
  const merged = [];
  for (const read of all) {
    const sifted = sift(read);
    const last = merged.at(-1);
    const isRepeat =
      recordCount(sifted) === sifted.own.length &&
      read.balance === last?.balance &&
      read.counter === last.counter &&
      read.at === last.at;
    if (!isRepeat && !isStale(sifted, read, last?.balance)) {
      merged.push(sifted);
    }
  }
  const writes = [...ours, ...theirs].flatMap(read => read.own);
  return placeOwnWrites(merged.reverse(), writes);
}

const latestFirst = (a, b) =>
  b.cursor.counter - a.cursor.counter ||
  new Date(b.readAt) - new Date(a.readAt);

/** Everything that whole histories of one card say, in any order; undefined for none. */
export function mergeHistories(histories, now) {
  const [latest, ...others] = histories
    .map(history => openHistory(history, now))
    .sort(latestFirst);
  const isNew = isNewTo(others.length > 0 ? latest.reads : []);
  const differing = others.filter(({ reads }) => reads.some(isNew));
  if (differing.length === 0) {
    return latest;
  }
  const { past, later } = splitAtVersion1([latest, ...differing]);
  // A version 1 balance with no time and no record has no place among other reads.
  const timed = later.map(reads => reads.filter(read => read.at));
  const reads = timed.reduce(mergeReads, past);
  return reads.length > 0 ? withRows({ ...latest, reads }) : latest;
}
