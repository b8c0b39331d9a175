import { total } from '../history/reads.js';
import {
  mayLieIn,
  monthsOf,
  spendingByMonth,
  spendingIn,
} from '../history/spending.js';

/**
 * @typedef {import('../history/sums.js').Sum} Line Also has the fields below.
 * @property {?string} at
 * @property {?string} month Null when it could lie in more than one.
 * @property {?number} balanceAfter
 * @property {?import('../history/rides.js').Ride} ride
 */

/** A line for each sum, newest first, but one for both taps of a ride within a month. */
export function linesOf({ sums, txns, rides }) {
  const txnOf = new Map(txns.map(txn => [txn.tapId ?? txn.id, txn]));
  const rideOf = new Map(
    rides.flatMap(ride => [ride.id, ride.alightId].map(id => [id, ride])),
  );
  const lines = new Map();
  let later = '9999';
  for (const sum of sums) {
    const { from, to } = monthsOf(sum);
    const month = from === to ? from : null;
    const ride = rideOf.get(sum.id) ?? null;
    const id = ride ? `${ride.id}-${month}` : sum.id;
    const alighting = lines.get(id);
    const amounts = [sum, alighting ?? { amount: 0 }].map(each => each.amount);
    later = sum.to ?? later;
    lines.set(id, {
      ...sum,
      id,
      amount: amounts.includes(null) ? total(amounts) || null : total(amounts),
      at: sum.from === sum.to ? sum.from : null,
      month,
      balanceAfter:
        (alighting ?? txnOf.get(sum.id) ?? ride)?.balanceAfter ?? null,
      ride,
      order: `${later} ${sum.from ?? ''}`,
    });
  }
  return [...lines.values()].sort(
    (a, b) => (a.order < b.order) - (a.order > b.order),
  );
}

export const mayBelongTo = (month, line) =>
  line.month ? line.month === month : mayLieIn(month, monthsOf(line));

/**
 * One month of a whole history. Its `lines` add up to its totals; the `unplaced`
 * ones may belong to it or to another month, and count in neither.
 */
export function statementOf(history, month, now) {
  const near = linesOf(history).filter(line => mayBelongTo(month, line));
  const lines = near.filter(line => line.month);
  const sumOf = kind =>
    total(lines.filter(line => line.kind === kind).map(line => line.amount));
  return {
    ...spendingIn(spendingByMonth(history), month, now),
    other: sumOf('OTHER'),
    unseen: sumOf('UNSEEN'),
    recharged: sumOf('RECHARGE'),
    lines,
    unplaced: near.filter(line => !line.month),
  };
}
