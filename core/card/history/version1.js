import { DAY, seoulMonth } from '../../rules/dates.js';
import { hashedKey } from '../keys.js';
import { timeFormOf } from '../operators.js';
import { isFiller, parseStop } from '../records.js';
import { busanTime, packedDate, wallClock } from '../times.js';
import { balanceBefore, EMPTY_READ, pendingReads, timesOf } from './reads.js';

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

/** A ride's taps, newest first. Its first has the whole fare. */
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
      amount: key === id ? fare : fare && 0,
      ...(key === id && ends === 'BOTH' && { hasWholeFare: true }),
    };
  }
  const alightId = ends === 'BOTH' ? `${id}-off` : id;
  return [
    tap(alightId, 'ALIGHT', ride.alightAt, ride.alightStop),
    tap(id, 'BOARD', ride.boardAt, ride.boardStop),
  ].filter(({ end }) => ends === end || ends === 'BOTH');
}

const monthOf = ({ at }) => at && seoulMonth(at);

/** Shares each fare between its two taps, as the payments at their times show. */
function splitFares(wholeTaps, txns) {
  const payments = txns.filter(({ kind, at }) => kind === 'PAYMENT' && at);
  const paidAt = new Map([
    // Busan's taps have no seconds.
    ...payments.map(({ at, amount }) => [`${at.slice(0, 16)}:00.000Z`, amount]),
    ...payments.map(({ at, amount }) => [at, amount]),
  ]);
  const taps = [...wholeTaps];
  wholeTaps.forEach(({ hasWholeFare, paidBy, ...boarding }, index) => {
    const [alighting, fare] = [taps[index - 1], boarding.amount];
    if (!hasWholeFare || !fare || !alighting) {
      return;
    }
    const paid = paidAt.get(boarding.at) ?? fare - paidAt.get(alighting.at);
    if (paid >= 0 && paid <= fare) {
      taps[index] = { ...boarding, amount: paid };
      taps[index - 1] = { ...alighting, amount: fare - paid };
    } else if (monthOf(boarding) < monthOf(alighting)) {
      taps[index] = { ...taps[index], paidBy: alighting.at };
    }
  });
  return taps;
}

function repairedRows({ txns, rides = [] }, readAt) {
  const taps = rides.flatMap(tapsOfRide).filter(tap => !isFiller(tap, readAt));
  const wrong = new Set(misdated(taps));
  const rightTimes = new Set(timesOf(taps.filter(tap => !wrong.has(tap))));
  const repaired = new Map();
  for (const tap of wrong) {
    const at = busanTime(busanBits(tap), readAt);
    // A payment at a time that is wrong for one tap and right for another could be either's.
    repaired.set(tap.at, rightTimes.has(tap.at) && at !== tap.at ? null : at);
    tap.at = at;
  }
  const money = txns.map(txn =>
    !txn.own && repaired.has(txn.at)
      ? { ...txn, at: repaired.get(txn.at) }
      : txn,
  );
  return { money, taps };
}

const isOurDebit = txn => txn.own && txn.kind === 'PAYMENT';

function cameAfter(debit, load, older) {
  return load.at
    ? debit.at > load.at
    : debit.balanceAfter < balanceBefore(load) ||
        (debit.balanceAfter > balanceBefore(load) &&
          balanceBefore(debit) > older?.balanceAfter);
}

/**
 * Version 1 listed a load from the load log after the debits of ours in the same
 * hole. It goes before those that their times or balances show to be later.
 */
export function inOrder(txns) {
  const rows = [];
  [...txns].reverse().forEach((txn, index, oldestFirst) => {
    const newer = oldestFirst[index + 1];
    const leadsToPayment =
      newer?.kind === 'PAYMENT' && balanceBefore(newer) === txn.balanceAfter;
    let place = rows.length;
    if (txn.kind === 'RECHARGE' && !leadsToPayment) {
      place = rows.findLastIndex(row => !isOurDebit(row)) + 1;
      while (rows[place] && !cameAfter(rows[place], txn, rows[place - 1])) {
        place++;
      }
    }
    rows.splice(place, 0, txn);
  });
  return rows.reverse();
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

const recordOf = ({ id, kind, amount, balanceAfter = null, at }) => ({
  key: hashedKey(id),
  kind,
  amount,
  balanceAfter,
  at,
});

/** Reads that hold these transactions and taps. The newest also has the fields of `last`. */
export function readsOfRows(txns, taps, last) {
  const money = txns.map(recordOf);
  const own = new Set(money.filter((_, index) => txns[index].own));
  return readsOf(money.reverse(), splitFares(taps, txns).reverse(), last).map(
    read => ({
      ...read,
      own: read.money.filter(record => own.has(record)),
    }),
  );
}

const JOURNEY_NUMBERS = 99;

const skipsJourneys = taps =>
  taps
    .slice(1)
    .some(
      (older, index) =>
        (taps[index].journey - older.journey + JOURNEY_NUMBERS) %
          JOURNEY_NUMBERS >
        1,
    );

/**
 * Cashbee has no load log, so a hole in which as much was recharged as spent
 * leaves its balances chained. Only the journey numbers show it.
 */
export function withHiddenHoles(reads, { type }) {
  if (type !== 'CASHBEE') {
    return reads;
  }
  let [balance, taps] = [null, []];
  function marked(read) {
    const ends = [
      ...read.money.slice(1).map(each => each.balanceAfter),
      balance,
    ];
    const chains = read.money.every(
      (each, i) => balanceBefore(each) === ends[i],
    );
    [balance, taps] = [read.balance, [...read.taps, ...taps.slice(0, 1)]];
    return chains && skipsJourneys(taps)
      ? { ...read, hasAllMoney: false }
      : read;
  }
  return [...reads].reverse().map(marked).reverse();
}

/** The stored form of a version 1 result. */
export function fromVersion1(result, now) {
  const { txns, rides, revision, readAt = null, ...card } = result;
  const { money, taps } = repairedRows(
    { txns: inOrder(txns), rides },
    readAt ?? new Date(now).toISOString(),
  );

  // Our writes since the last read were listed without moving the cursor.
  const firstRead = money.findIndex(
    txn => !txn.own || txn.id === card.cursor.money || txn.at < taps[0]?.at,
  );
  const pending = money.splice(0, firstRead < 0 ? money.length : firstRead);
  const last = {
    counter: card.cursor?.counter ?? null,
    ...(card.purse !== 'PREPAID' && { endsUncheckedPast: true }),
    ...(pending.length > 0
      ? { balance: money[0]?.balanceAfter ?? balanceBefore(pending.at(-1)) }
      : { balance: card.balance ?? null, at: readAt }),
  };
  return {
    ...card,
    readAt,
    issuer: null,
    config: null,
    fci: null,
    balanceCommand: null,
    reads: [
      ...pendingReads(pending.map(recordOf)),
      ...withHiddenHoles(readsOfRows(money, taps, last), card),
    ],
  };
}
