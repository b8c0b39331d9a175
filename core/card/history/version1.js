import { DAY } from '../../rules/dates.js';
import { timeFormOf } from '../operators.js';
import { isFiller, parseStop } from '../records.js';
import { busanTime, packedDate, wallClock } from '../times.js';
import { balanceBefore, EMPTY_READ, pendingReads } from './reads.js';

// Version 1 kept rows in place of records, and no reads. Its rows become parsed
// records again, and each dated transaction stands for a read: it too says what
// the card held at a known time.

const MOST_RECORDS_IN_A_READ = 40;

// Version 1 took Busan's year, month and day for a count of days from this date.
const MISTAKEN_EPOCH = Date.UTC(2011, 10, 12);
// It took this operator's times for Seoul's, which leaves a boarding's bits whole.
const READ_AS_SEOUL = 877;

function busanBits({ at, end, transportCode }) {
  const clock = wallClock(at);
  const minutes = (clock.getUTCHours() << 6) | clock.getUTCMinutes();
  if (transportCode !== READ_AS_SEOUL) {
    return (Math.floor((clock - MISTAKEN_EPOCH) / DAY) << 11) | minutes;
  }
  return end === 'BOARD' ? (packedDate(clock) << 8) | (minutes >> 3) : 0;
}

/** The taps whose times were misread. Seconds show that an operator writes BCD, which was read right. */
function misdated(taps) {
  const dated = taps.filter(
    tap => tap.at && timeFormOf(tap.transportCode) === 'BUSAN',
  );
  const writesBcd = new Set(
    dated
      .filter(({ at }) => new Date(at).getUTCSeconds() > 0)
      .map(tap => tap.transportCode),
  );
  writesBcd.delete(READ_AS_SEOUL);
  return dated.filter(tap => !writesBcd.has(tap.transportCode));
}

/** A ride's taps, newest first. The payments at their times say how its fare was split. */
function tapsOfRide(ride, paidAt) {
  const { id, fare, ends } = ride;
  const [journey, transfers] = ride.leg.split('.').map(Number);
  function tap(key, end, at, stop, amount) {
    const [code = ride.transportCode, stopId = ''] = stop?.split('-') ?? [];
    const fields = {
      key,
      end,
      journey,
      transfers,
      transportCode: Number(code),
    };
    return {
      ...fields,
      journeyFare: ends === 'BOTH' ? fare : null,
      stop: parseStop(stopId.padEnd(8, '0'), fields),
      at,
      amount: fare === null ? null : amount,
    };
  }
  const paidOnBoarding =
    paidAt.get(ride.boardAt) ?? fare - (paidAt.get(ride.alightAt) ?? 0);
  const boardFare = {
    BOARD: fare,
    ALIGHT: 0,
    BOTH: Math.max(0, Math.min(fare, paidOnBoarding)),
  }[ends];
  const alightId = ends === 'BOTH' ? `${id}-off` : id;
  return [
    tap(alightId, 'ALIGHT', ride.alightAt, ride.alightStop, fare - boardFare),
    tap(id, 'BOARD', ride.boardAt, ride.boardStop, boardFare),
  ].filter(each => [each.end, 'BOTH'].includes(ends));
}

function recordsOf({ txns, rides = [] }, readAt) {
  const paidAt = new Map(
    txns
      .filter(({ kind, at, own }) => kind === 'PAYMENT' && at && !own)
      .map(({ at, amount }) => [at, amount]),
  );
  const taps = rides
    .flatMap(ride => tapsOfRide(ride, paidAt))
    .filter(tap => !isFiller(tap, readAt));
  const repaired = new Map();
  for (const tap of misdated(taps)) {
    repaired.set(tap.at, busanTime(busanBits(tap), readAt));
    tap.at = repaired.get(tap.at);
  }
  const money = txns.map(
    ({ id, kind, amount, balanceAfter = null, at, own }) => ({
      key: id,
      kind,
      amount,
      balanceAfter,
      at: !own && repaired.has(at) ? repaired.get(at) : at,
    }),
  );
  return { money, taps };
}

/** Cuts records, given oldest first, into reads that end at each dated transaction. */
function readsOf(money, taps, last) {
  const reads = [];
  let balance = money.length > 0 ? balanceBefore(money[0]) : last.balance;
  function addReads(records, itsTaps, ending) {
    const count = Math.max(1, records.length, itsTaps.length);
    const pieces = Math.ceil(count / MOST_RECORDS_IN_A_READ);
    const [newestMoney, newestTaps] = [records.reverse(), itsTaps.reverse()];
    for (let piece = pieces - 1; piece >= 0; piece--) {
      const range = [piece, piece + 1].map(n => n * MOST_RECORDS_IN_A_READ);
      const pieceMoney = newestMoney.slice(...range);
      balance = pieceMoney[0]?.balanceAfter ?? balance;
      reads.push({
        ...EMPTY_READ,
        balance,
        money: pieceMoney,
        taps: newestTaps.slice(...range),
        ...(piece === 0 && ending),
      });
    }
  }

  let [nextRecord, nextTap] = [0, 0];
  money.forEach(({ at }, index) => {
    if (at) {
      const firstTap = nextTap;
      while (nextTap < taps.length && !(taps[nextTap].at > at)) {
        nextTap++;
      }
      addReads(
        money.slice(nextRecord, index + 1),
        taps.slice(firstTap, nextTap),
        { at },
      );
      nextRecord = index + 1;
    }
  });
  addReads(money.slice(nextRecord), taps.slice(nextTap), last);
  return reads.reverse();
}

/** The stored form of a version 1 result. */
export function fromVersion1(result, now) {
  const { txns, rides, revision, readAt = null, ...card } = result;
  const { money, taps } = recordsOf(
    { txns, rides },
    readAt ?? new Date(now).toISOString(),
  );
  const own = new Set(money.filter((_, index) => txns[index].own));

  // Our writes since the last read were listed without moving the cursor.
  const firstRead = money.findIndex(
    record => !own.has(record) || record.key === card.cursor.money,
  );
  const pending = money.splice(0, firstRead < 0 ? money.length : firstRead);
  const last = {
    counter: card.cursor?.counter ?? null,
    ...(pending.length > 0
      ? { balance: money[0]?.balanceAfter ?? balanceBefore(pending.at(-1)) }
      : { balance: card.balance ?? null, at: readAt }),
  };
  const reads = readsOf(money.reverse(), taps.reverse(), last).map(read => ({
    ...read,
    own: read.money.filter(record => own.has(record)),
  }));
  return {
    ...card,
    readAt,
    issuer: null,
    config: null,
    fci: null,
    balanceCommand: null,
    reads: [...pendingReads(pending), ...reads],
  };
}
