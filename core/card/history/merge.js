import { hashedKey, moneyKeys } from '../keys.js';
import { openHistory, withRows } from './history.js';
import { interleave } from './interleave.js';
import { placeOwnWrites } from './ownWrites.js';
import { recordCount, tapsOf } from './reads.js';

const isRaw = record => typeof record === 'string';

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

  // Version 1 kept no key for an alighting, so a tap goes by what it says.
  function describeTap(record, read) {
    const [tap] = tapsOf({ at: read.at, taps: [record] });
    const name =
      tap && [tap.end, tap.journey, tap.transfers, tap.stop, tap.at].join();
    return { name: name ?? record, isUnique: !tap || tap.at };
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

/** Oldest first, each with a time to order it by: its own, its last tap's, or that of the read before. */
function timeline(reads) {
  let time = '';
  return reads
    .filter(read => !read.isPending)
    .reverse()
    .map(read => ({
      read,
      time: (time = read.at ?? read.taps[0]?.at ?? time),
    }));
}

/** The card's counter is surer than two phones' clocks. */
function isEarlier(one, other) {
  const counters = [one.read.counter, other.read.counter];
  return counters.includes(null) || counters[0] === counters[1]
    ? one.time < other.time
    : counters[0] < counters[1];
}

const signatureOf = read =>
  [read.at, read.counter, read.balance, recordCount(read)].join();

function mergeReads(ours, theirs) {
  const signatures = new Set(ours.map(signatureOf));
  const isNew = read => !signatures.has(signatureOf(read));
  if (!theirs.some(isNew)) {
    return ours;
  }
  const all = interleave(
    timeline(ours),
    timeline(theirs).filter(({ read }) => isNew(read)),
    isEarlier,
  ).map(({ read }) => read);
  const sift = createSieve(all);
  const merged = [];
  for (const read of all) {
    const sifted = sift(read);
    const last = merged.at(-1);
    const isRepeat =
      !read.endsUncheckedPast &&
      recordCount(sifted) === sifted.own.length &&
      read.balance === last?.balance &&
      [null, last.at].includes(read.at);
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
  const reads = others.reduce(
    (merged, other) => mergeReads(merged, other.reads),
    latest?.reads,
  );
  return reads === latest?.reads ? latest : withRows({ ...latest, reads });
}
