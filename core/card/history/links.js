import { MINUTE } from '../../rules/dates.js';
import { modeOf } from '../operators.js';
import { CLOCK_SKEW, total } from './reads.js';

// A fare is logged twice, as a payment and as a tap, with nothing to tie the two.
// The logs are aligned like two texts, and a payment is linked to a tap only
// when every best alignment gives it that tap.

const COST = {
  sameTimeAndAmount: -1000,
  sameMinuteAndAmount: -100, // Busan's taps have no seconds
  sameTime: -10,
  sameAmount: 0,
  purchase: 1,
  unpricedTapWasFree: 1,
  unpricedTapWithoutPayment: 1,
  tapWithoutPayment: 2, // never seen on a real card
};
const LEAST_FARE = 500;
const ROUND_PRICE = 50;

const timeOf = record => Date.parse(record.at);

/** A tap counts in tens of won. */
const asTapped = ({ amount }) => amount - (amount % 10);

/** A payment was made between its dated neighbours. */
function timeLimits(times) {
  let newer = Infinity;
  let older = -Infinity;
  return {
    latest: times.map(time => (newer = time || newer)),
    earliest: [...times]
      .reverse()
      .map(time => (older = time || older))
      .reverse(),
  };
}

function matchCosts(payments, taps) {
  const [paidAt, tappedAt] = [payments.map(timeOf), taps.map(timeOf)];
  const { earliest, latest } = timeLimits(paidAt);
  return (p, t) => {
    const apart = Math.abs(paidAt[p] - tappedAt[t]);
    const { amount } = payments[p];
    // A tap that gives no amount fits any.
    if (![null, asTapped(payments[p])].includes(taps[t].amount)) {
      return apart === 0 ? COST.sameTime : Infinity;
    }
    if (apart < MINUTE) {
      return apart === 0 ? COST.sameTimeAndAmount : COST.sameMinuteAndAmount;
    }
    const isOutOfTime =
      tappedAt[t] > latest[p] + CLOCK_SKEW ||
      tappedAt[t] < earliest[p] - CLOCK_SKEW;
    if (isOutOfTime) {
      return Infinity;
    }
    return amount === 0 && taps[t].amount === null
      ? COST.unpricedTapWasFree
      : COST.sameAmount;
  };
}

/**
 * In a log that has turned over, a purchase of exactly one fare leaves the same
 * records as one more ride. Only an older fare of another amount rules that out.
 * So for the oldest fare's amount, and for fares that repeat or are round prices,
 * a purchase counts as just as likely.
 */
function purchaseCosts(payments, taps) {
  const amounts = taps.map(tap => tap.amount);
  const fares = amounts.filter(won => won >= LEAST_FARE);
  const faresRepeat = new Set(fares).size <= fares.length / 2;
  const paid = payments.map(asTapped);
  const oldest = paid.findLast(won => amounts.includes(won));
  return (p, t) => {
    const { amount } = payments[p];
    const couldBePrice =
      (amount > 0 && paid[p] === oldest) ||
      (amount >= LEAST_FARE && (faresRepeat || amount % ROUND_PRICE === 0));
    // If the oldest of its amount were a purchase, it would have been made on the bus.
    const isOnBus =
      paid.lastIndexOf(amounts[t]) === p &&
      taps[t].end === 'BOARD' &&
      taps[t - 1]?.end === 'ALIGHT' &&
      modeOf(taps[t].transportCode) === 'BUS';
    return couldBePrice && !isOnBus ? 0 : COST.purchase;
  };
}

function skipCosts(payments, taps, mostLost) {
  const logsFreeTaps = payments.some(({ amount }) => amount === 0);
  const faresFrom = t => total(taps.slice(t).map(tap => tap.amount ?? 0));
  return (p, t) => {
    const { amount } = taps[t];
    const hasRolledOff =
      mostLost !== null && p === payments.length && faresFrom(t) <= mostLost;
    if (hasRolledOff || (amount === 0 && !logsFreeTaps)) {
      return 0;
    }
    return amount === null
      ? COST.unpricedTapWithoutPayment
      : COST.tapWithoutPayment;
  };
}

/** A tap with no amount keeps the logs in step, but its place alone proves nothing. */
const vouchesFor = (payment, tap) =>
  tap.amount !== null || Math.abs(timeOf(payment) - timeOf(tap)) < MINUTE;

/**
 * Both lists are newest first. `mostLost` is the most that the payments which rolled
 * off the log unread can add up to, and null if none did. Gives:
 * - `tapOf`: payment → its tap, where that is beyond doubt
 * - `doubtful`: the other payments that may be fares
 * - `olderTaps`: the taps from before the oldest payment
 */
export function linkTaps(payments, taps, mostLost) {
  const moves = [
    { p: 1, t: 1, cost: matchCosts(payments, taps) },
    { p: 1, t: 0, cost: purchaseCosts(payments, taps) },
    { p: 0, t: 1, cost: skipCosts(payments, taps, mostLost) },
  ];
  const cell = (p, t) => p * (taps.length + 1) + t;
  const last = cell(payments.length, taps.length);

  // The least that it costs to align everything from each cell on.
  const rest = new Array(last + 1).fill(0);
  const costBy = (move, p, t) =>
    p + move.p > payments.length || t + move.t > taps.length
      ? Infinity
      : move.cost(p, t) + rest[cell(p + move.p, t + move.t)];
  for (let p = payments.length; p >= 0; p--) {
    for (let t = taps.length; t >= 0; t--) {
      if (cell(p, t) !== last) {
        rest[cell(p, t)] = moves.reduce(
          (least, move) => Math.min(least, costBy(move, p, t)),
          Infinity,
        );
      }
    }
  }

  const partners = payments.map(() => new Set());
  let firstOlderTap = 0;
  // A Set's loop also visits what is added during it.
  const onBestPaths = new Set([0]);
  for (const index of onBestPaths) {
    const t = index % (taps.length + 1);
    const p = (index - t) / (taps.length + 1);
    for (const move of moves.filter(m => costBy(m, p, t) === rest[index])) {
      onBestPaths.add(cell(p + move.p, t + move.t));
      if (move.p) {
        partners[p].add(
          move.t && vouchesFor(payments[p], taps[t]) ? taps[t] : null,
        );
        firstOlderTap = Math.max(firstOlderTap, t + move.t);
      }
    }
  }

  const tapOf = new Map();
  const doubtful = new Set();
  payments.forEach((payment, p) => {
    const [tap] = partners[p];
    if (partners[p].size > 1) {
      doubtful.add(payment);
    } else if (tap) {
      tapOf.set(payment, tap);
    }
  });
  return { tapOf, doubtful, olderTaps: taps.slice(firstOlderTap) };
}

/**
 * The same for rows of version 1. It kept neither free payments nor the ends of
 * its reads, so a payment that it could not date cannot be placed now either.
 */
export function linkCarriedTaps(payments, taps) {
  const dated = payments.filter(({ at }) => at);
  const { tapOf, doubtful } = linkTaps(dated, taps, Infinity);
  const mayBeFare = ({ at, amount }) =>
    !at && taps.some(tap => tap.amount >= asTapped({ amount }));
  payments.filter(mayBeFare).forEach(payment => doubtful.add(payment));
  return { tapOf, doubtful, olderTaps: [] };
}
