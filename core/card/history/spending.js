import { seoulMonth } from '../../rules/dates.js';
import { openHistory } from './history.js';

/**
 * @typedef {object} Spending
 * @property {{month: string, total: number, fares: number, complete: boolean}[]} months
 *   Oldest first, leaving out those in which nothing is known to have been spent.
 * @property {number} undated Known to be spent, in no provable month.
 * @property {{from: ?string, to: ?string}[]} doubts Runs of months to which more may belong.
 * @property {?string} since The month in which the history begins.
 * @property {?string} readAt Nothing later is known.
 */

export const NO_SPENDING = {
  months: [],
  undated: 0,
  doubts: [],
  since: null,
  readAt: null,
};

/** The first and last Seoul month in which a sum may lie; null where there is no telling. */
export function monthsOf({ from, to }) {
  const last = to && seoulMonth(to);
  const first = from === to ? last : from && seoulMonth(from);
  // Two clocks that differ a little can put the ends the wrong way round.
  return first > last ? { from: last, to: first } : { from: first, to: last };
}

export const mayLieIn = (month, { from, to }) => !(from > month || to < month);

const isComplete = (month, doubts) => !doubts.some(run => mayLieIn(month, run));

/** @returns {Spending} Up to the last read, older parts of the history included. */
export function spendingByMonth(result) {
  const { sums, reads, opening } = openHistory(result);
  const older = opening?.spending ?? NO_SPENDING;
  const totals = new Map(older.months.map(row => [row.month, { ...row }]));
  let { undated } = older;

  const runs = new Map();
  // What has no known end still ended before anything that came after it.
  let laterMonth = null;
  function addDoubt({ from, to }) {
    runs.set(`${from} ${to ?? laterMonth}`, { from, to: to ?? laterMonth });
  }

  for (const sum of sums) {
    const { kind, amount, exact } = sum;
    if (kind === 'RECHARGE' || (exact && !amount)) {
      continue;
    }
    const run = monthsOf(sum);
    const month = run.from === run.to ? run.from : null;
    if (!month) {
      undated += amount;
    } else if (amount > 0) {
      const row = totals.get(month) ?? { month, total: 0, fares: 0 };
      row.total += amount;
      row.fares += kind === 'FARE' ? amount : 0;
      totals.set(month, row);
    }
    if (!month || !exact) {
      addDoubt(run);
    }
    laterMonth = run.to ?? laterMonth;
  }
  older.doubts.forEach(addDoubt);

  const doubts = [...runs.values()];
  const months = [...totals.keys()].sort().map(month => ({
    ...totals.get(month),
    complete: isComplete(month, doubts),
  }));
  const firstReadAt = reads.findLast(read => read.at)?.at;
  const starts = [
    older.since,
    months[0]?.month,
    firstReadAt && seoulMonth(firstReadAt),
  ];
  return {
    months,
    undated,
    doubts,
    since: starts.filter(Boolean).sort()[0] ?? null,
    readAt: reads.find(read => read.at)?.at ?? older.readAt,
  };
}

/**
 * Any one month as it stands at `now`. Its `total` is null when nothing is known
 * of it. The month of the last read stops being complete once it is over.
 */
export function spendingIn(
  { months, doubts, since, readAt },
  month,
  now = new Date(),
) {
  const lastMonth = readAt && seoulMonth(readAt);
  const isCovered =
    month >= since &&
    (month < lastMonth || (month === lastMonth && month >= seoulMonth(now)));
  const complete = isCovered && isComplete(month, doubts);
  const nothing = complete ? 0 : null;
  const row = months.find(each => each.month === month);
  return { month, total: nothing, fares: nothing, ...row, complete };
}
