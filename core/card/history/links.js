import { MINUTE } from '../../rules/dates.js';
import { CLOCK_SKEW } from './reads.js';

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
const ROUND_PRICE = 500;

const timeOf = record => Date.parse(record.at);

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
    // A tap counts in tens of won, and one that gives no amount fits any.
    if (![null, amount - (amount % 10)].includes(taps[t].amount)) {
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
 * records as one more ride. Fares that vary rule that out; fares that repeat, or
 * are round prices, do not, and there a purchase counts as just as likely.
 */
function purchaseCosts(payments, taps) {
  const fares = taps.map(tap => tap.amount).filter(won => won >= ROUND_PRICE);
  const faresRepeat = new Set(fares).size <= fares.length / 2;
  return (p, t) => {
    const { amount } = payments[p];
    const couldBePrice =
      amount >= ROUND_PRICE && (faresRepeat || amount % ROUND_PRICE === 0);
    // The oldest payment, just before a tap-off, is that ride's boarding.
    const wouldSplitRide =
      p === payments.length - 1 &&
      taps[t]?.end === 'BOARD' &&
      taps[t - 1]?.end === 'ALIGHT' &&
      taps[t - 1].amount < ROUND_PRICE;
    return couldBePrice && !wouldSplitRide ? 0 : COST.purchase;
  };
}

function skipCosts(payments, taps, hasLostPayments) {
  const logsFreeTaps = payments.some(({ amount }) => amount === 0);
  return (p, t) => {
    const { amount } = taps[t];
    const hasRolledOff = hasLostPayments && p === payments.length;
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
 * Both lists are newest first. Gives:
 * - `tapOf`: payment → its tap, where that is beyond doubt
 * - `doubtful`: the other payments that may be fares
 * - `olderTaps`: the taps from before the oldest payment
 */
export function linkTaps(payments, taps, hasLostPayments) {
  const moves = [
    { p: 1, t: 1, cost: matchCosts(payments, taps) },
    { p: 1, t: 0, cost: purchaseCosts(payments, taps) },
    { p: 0, t: 1, cost: skipCosts(payments, taps, hasLostPayments) },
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
