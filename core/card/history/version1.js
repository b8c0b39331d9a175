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

/** A ride's taps, newest first, each with the whole fare. */
function tapsOfRide(ride) {
  const { id, fare, ends } = ride;
  const [journey, transfers] = ride.leg.split('.').map(Number);
  function tap(key, end, at, stop) {
    const [code = ride.transportCode, stopId = ''] = stop?.split('-') ?? [];
    const transportCode = Number(code);
    return {
      key,
      end,
      journey,
      transfers,
      transportCode,
      journeyFare: ends === 'BOTH' ? fare : null,
      stop: parseStop(stopId.padEnd(8, '0'), { transportCode, end }),
      at,
      amount: fare,
    };
  }
  const alightId = ends === 'BOTH' ? `${id}-off` : id;
  return [
    tap(alightId, 'ALIGHT', ride.alightAt, ride.alightStop),
    tap(id, 'BOARD', ride.boardAt, ride.boardStop),
  ].filter(({ end }) => ends === end || ends === 'BOTH');
}

/** Shares each fare between its two taps, as the payments at their times show. */
function splitFares(tapsByRide, money) {
  const payments = money.filter(({ kind, at }) => kind === 'PAYMENT' && at);
  const paidAt = new Map([
    // Busan's taps have no seconds.
    ...payments.map(({ at, amount }) => [`${at.slice(0, 16)}:00.000Z`, amount]),
    ...payments.map(({ at, amount }) => [at, amount]),
  ]);
  for (const [alighting, boarding] of tapsByRide) {
    const fare = boarding?.amount;
    if (fare > 0) {
      const paid =
        paidAt.get(boarding.at) ?? fare - (paidAt.get(alighting.at) ?? 0);
      boarding.amount = Math.max(0, Math.min(fare, paid));
      alighting.amount = fare - boarding.amount;
    }
  }
}

function recordsOf({ txns, rides = [] }, readAt) {
  const tapsByRide = rides.map(tapsOfRide);
  const taps = tapsByRide.flat().filter(tap => !isFiller(tap, readAt));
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
  splitFares(tapsByRide, money);
  return { money, taps };
}

/**
 * Version 1 listed a load from the load log after a debit of ours, even if it came
 * before. Where the balances rule that order out, the two change places.
 */
function inOrder(txns) {
  const rows = [...txns];
  for (let i = 1; i < rows.length; i++) {
    const [load, debit, older] = rows.slice(i - 1, i + 2);
    const fall = debit.balanceAfter - balanceBefore(load);
    const isImpossible =
      fall < 0 || (fall > 0 && balanceBefore(debit) > older?.balanceAfter);
    const isOurDebit = debit.own && debit.kind === 'PAYMENT';
    if (isOurDebit && load.kind === 'RECHARGE' && !load.own && isImpossible) {
      rows.splice(i - 1, 2, debit, load);
      i = Math.max(0, i - 2); // the debit may have to pass another load
    }
  }
  return rows;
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
  const { txns: listed, rides, revision, readAt = null, ...card } = result;
  const txns = inOrder(listed);
  const { money, taps } = recordsOf(
    { txns, rides },
    readAt ?? new Date(now).toISOString(),
  );
  const own = new Set(money.filter((_, index) => txns[index].own));

  // Our writes since the last read were listed without moving the cursor.
  const firstRead = money.findIndex(
    record =>
      !own.has(record) ||
      record.key === card.cursor.money ||
      record.at < taps[0]?.at,
  );
  const pending = money.splice(0, firstRead < 0 ? money.length : firstRead);
  const last = {
    counter: card.cursor?.counter ?? null,
    ...(card.purse !== 'PREPAID' && { endsUncheckedPast: true }),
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
