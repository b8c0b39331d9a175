import { withRows } from './history.js';
import { recordCount } from './reads.js';
import { spendingByMonth } from './spending.js';

// In records, counting a read as one too. A ride makes four.
const LEAST_RECENT = 48;
const LEAST_IN_A_PAGE = 48;

/** Runs of reads of at least `size` each. Those at the end that fill no run are left out. */
function runsOf(reads, size) {
  const runs = [];
  let [rest, count] = [[], 0];
  for (const read of reads) {
    rest.push(read);
    count += 1 + recordCount(read);
    if (count >= size) {
      runs.push(rest);
      [rest, count] = [[], 0];
    }
  }
  return runs;
}

/**
 * Sets the older reads of a long history aside as `pages`, oldest first, which
 * never change again. What is left, `recent`, is all that the next read needs,
 * and still gives the whole history's spending.
 */
export function splitHistory(history) {
  const [kept = history.reads] = runsOf(history.reads, LEAST_RECENT);
  const pages = runsOf(
    history.reads.slice(kept.length).reverse(),
    LEAST_IN_A_PAGE,
  );
  if (pages.length === 0) {
    return { recent: history, pages };
  }
  const older = withRows({ ...history, reads: pages.flat().reverse() });
  const recent = withRows({
    ...history,
    reads: history.reads.slice(0, -older.reads.length),
    opening: { ...older.closing, spending: spendingByMonth(older) },
  });
  return { recent, pages };
}

/** The part of a history that its pages hold, ready for `joinParts`. */
export const olderPart = (recent, pages) =>
  withRows({ ...recent, reads: pages.flat().reverse(), opening: null });
