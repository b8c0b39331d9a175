import { balanceBefore } from './reads.js';

// Two lists of one card's transactions, or of its taps, newest first. Either may
// have holes that the other fills.

/** What was spent between two rows, unless a recharge was missed too. NaN for taps. */
const fallBetween = (older, newer) =>
  (older.balanceAfter ?? NaN) - balanceBefore(newer);

const BEFORE_ALL = new Date(0).toISOString();

/**
 * A time to order each row by: its own, or that of a row whose balance it chains
 * to. A recharge that chains to none came from the load log with the rows after
 * it, and any read between the two would have found it too.
 */
function roughTimes(rows) {
  const times = rows.map(row => row.at);
  const chains = index => fallBetween(rows[index], rows[index - 1]) === 0;
  if (rows.length > 0 && balanceBefore(rows.at(-1)) === 0) {
    times[rows.length - 1] ??= BEFORE_ALL;
  }
  for (let index = rows.length - 1; index > 0; index--) {
    times[index - 1] ??= chains(index) ? times[index] : null;
  }
  for (let index = 1; index < rows.length; index++) {
    const cameWithNewer = chains(index) || rows[index].kind === 'RECHARGE';
    times[index] ??= cameWithNewer ? times[index - 1] : null;
  }
  return times;
}

/** Oldest first, so that the newest can be popped, each with the times that enclose it. */
function stackOf(rows) {
  const times = roughTimes(rows);
  let from, to;
  return rows
    .map((row, index) => ({ row, to: (to = times[index] ?? to) }))
    .reverse()
    .map(each => ({ ...each, from: (from = times.pop() ?? from) }));
}

/** For rows that only one list has. Where times do not tell, the nearer balance does. */
function isNewer(one, other, last) {
  if (one.from > other.to || other.from > one.to) {
    return one.from > other.to;
  }
  const [fall, otherFall] = [one, other].map(({ row }) =>
    last ? fallBetween(row, last) : NaN,
  );
  return fall < 0 === otherFall < 0 ? fall < otherFall : fall >= 0;
}

/** One list of both. Rows with the same `name` are one row, which `reconcile` gives. */
export function unite(ourRows, theirRows, reconcile) {
  const [ours, theirs] = [stackOf(ourRows), stackOf(theirRows)];
  const ourNames = new Set(ourRows.map(row => row.name));
  const shared = new Set(
    theirRows.map(row => row.name).filter(name => ourNames.has(name)),
  );
  const rows = [];
  while (ours.length > 0 && theirs.length > 0) {
    const [our, their] = [ours.at(-1), theirs.at(-1)];
    if (our.row.name === their.row.name) {
      rows.push(reconcile(ours.pop().row, theirs.pop().row));
    } else {
      const isTheirTurn =
        !shared.has(their.row.name) &&
        (shared.has(our.row.name) || isNewer(their, our, rows.at(-1)));
      rows.push((isTheirTurn ? theirs : ours).pop().row);
    }
  }
  const rest = [...ours, ...theirs.filter(({ row }) => !shared.has(row.name))];
  return rows.concat(rest.reverse().map(({ row }) => row));
}
