import { MINUTE } from '../rules/dates.js';

// Most money records carry no date, but the tap that wrote one does. The two
// logs are aligned like two texts, and a record is dated only when every best
// alignment gives it the same tap.

const COST = {
  sameTime: -1000,
  sameAmount: 0,
  recordWithoutTap: 1, // a shop
  tapWithoutRecord: 2, // never seen on a real card
};
const CLOCK_SKEW = 10 * MINUTE;
const NO_TAP = null;

const timeOf = item => (item.at ? Date.parse(item.at) : null);

/** A record was written between its dated neighbours. */
function withBounds(payments) {
  const times = payments.map(timeOf);
  return payments.map((payment, i) => ({
    ...payment,
    latest:
      times
        .slice(0, i + 1)
        .reverse()
        .find(Boolean) ?? Infinity,
    earliest: times.slice(i).find(Boolean) ?? -Infinity,
  }));
}

function matchCost(payment, tap) {
  if (payment.at && payment.at === tap.at) {
    return COST.sameTime;
  }
  const isInTime =
    tap.time === null ||
    (tap.time <= payment.latest + CLOCK_SKEW &&
      tap.time >= payment.earliest - CLOCK_SKEW);
  return payment.amount === tap.amount && isInTime ? COST.sameAmount : Infinity;
}

/** Payment key → the taps (or NO_TAP) that it has in some best alignment. */
function align(payments, taps, hasTurnedOver) {
  function movesFrom(p, t) {
    const [payment, tap] = [payments[p], taps[t]];
    // Taps older than a full money log have lost their records, at no fault.
    const skipTap = !payment && hasTurnedOver ? 0 : COST.tapWithoutRecord;
    return [
      payment && tap && { p: p + 1, t: t + 1, cost: matchCost(payment, tap) },
      payment && { p: p + 1, t, cost: COST.recordWithoutTap },
      tap && { p, t: t + 1, cost: skipTap },
    ].filter(Boolean);
  }

  const rest = Array.from({ length: payments.length + 1 }, () => []);
  const total = move => move.cost + rest[move.p][move.t];
  for (let p = payments.length; p >= 0; p--) {
    for (let t = taps.length; t >= 0; t--) {
      const moves = movesFrom(p, t);
      rest[p][t] = moves.length ? Math.min(...moves.map(total)) : 0;
    }
  }

  const partners = new Map(payments.map(({ key }) => [key, new Set()]));
  const visited = new Set();
  function follow(p, t) {
    if (visited.has(`${p} ${t}`)) {
      return;
    }
    visited.add(`${p} ${t}`);
    for (const move of movesFrom(p, t).filter(m => total(m) === rest[p][t])) {
      if (move.p > p) {
        partners.get(payments[p].key).add(move.t > t ? taps[t] : NO_TAP);
      }
      follow(move.p, move.t);
    }
  }
  follow(0, 0);
  return partners;
}

/** Payment key → time, for the undated payments whose tap is beyond doubt. Both lists are newest first. */
export function datesFromTaps(paymentRecords, tapRecords, hasTurnedOver) {
  const undated = paymentRecords.filter(({ at, amount }) => !at && amount > 0);
  if (undated.length === 0) {
    return new Map();
  }
  const payments = withBounds(paymentRecords);
  const taps = tapRecords.map(tap => ({ ...tap, time: timeOf(tap) }));
  const telling = (items, others) =>
    items.filter(
      ({ at, amount }) =>
        amount !== 0 || (at && others.some(other => other.at === at)),
    );
  const paid = align(
    telling(payments, taps),
    telling(taps, payments),
    hasTurnedOver,
  );
  // Free taps all look alike, so they date nothing. They can still expose a
  // shop payment of exactly one fare, which would shift every older date.
  const withFreeTaps = payments.some(({ amount }) => amount === 0)
    ? align(payments, taps, hasTurnedOver)
    : paid;

  const dates = new Map();
  for (const { key } of undated) {
    const [tap, ...rivals] = new Set([
      ...paid.get(key),
      ...withFreeTaps.get(key),
    ]);
    if (tap && rivals.length === 0) {
      dates.set(key, tap.at);
    }
  }
  return dates;
}
