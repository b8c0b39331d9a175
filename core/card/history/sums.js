import { widen } from './gaps.js';
import { total } from './reads.js';

/**
 * Money that moved between two times. A history's sums count each won once,
 * whichever of the logs or the balances showed it.
 *
 * @typedef {object} Sum
 * @property {string} id Of its tap, transaction or hole.
 * @property {'FARE' | 'OTHER' | 'UNSEEN' | 'RECHARGE'} kind
 * @property {?number} amount Null for a tap whose fare is not known, or is counted in another sum.
 * @property {?string} from
 * @property {?string} to
 * @property {boolean} exact False when more may have moved.
 */

const sumOf = (id, kind, amount, { from, to }, exact = true) => ({
  id,
  kind,
  amount,
  from,
  to,
  exact,
});

const isGap = entry => entry.kind === 'GAP';
const amountIn = entries => total(entries.map(entry => entry.amount ?? 0));

const KINDS = { PAYMENT: 'OTHER', RECHARGE: 'RECHARGE', GAP: 'UNSEEN' };

export const sumOfEntry = entry =>
  sumOf(entry.key, KINDS[entry.kind], entry.amount, entry, entry.exact);

export const unknownBefore = to =>
  sumOf('unchecked', 'UNSEEN', 0, { from: null, to }, false);

/** Takes `fares` out of the entries that hold them, and gives what is left as one sum. */
function remainderOf(pool, fares) {
  const gaps = pool.filter(isGap);
  const inexact = gaps.findLast(gap => !gap.exact);
  if (inexact) {
    widen(inexact, Math.max(0, fares - amountIn(pool)));
  }
  let faresInGaps = Math.max(0, fares - (amountIn(pool) - amountIn(gaps)));
  for (const gap of gaps) {
    gap.fares = Math.min(gap.amount, faresInGaps);
    faresInGaps -= gap.fares;
  }
  return sumOf(
    `rest-${pool[0].key}`,
    gaps.length > 0 ? 'UNSEEN' : 'OTHER',
    Math.max(0, amountIn(pool) - fares),
    { from: pool.at(-1).from, to: pool[0].to },
    !inexact,
  );
}

/**
 * The entries and taps between two linked payments. Such a tap was paid by one
 * of the doubtful payments or in a gap; which one does not matter to a total.
 */
function sumsOfStretch(entries, taps, doubtful, span) {
  const mayHoldFares = entries.filter(
    each => isGap(each) || doubtful.has(each),
  );
  const fares = amountIn(taps.filter(tap => tap.at));
  // The balances are surer than the ride log, whose layout varies by region.
  const isCredible =
    fares <= amountIn(mayHoldFares) ||
    entries.some(entry => isGap(entry) && !entry.exact);
  const pool = fares > 0 && isCredible ? mayHoldFares : [];
  const remainders = pool.length > 0 ? [remainderOf(pool, fares)] : [];

  function sumOfTap({ key, at, amount, paidBy = at }) {
    const isCounted = amount === 0 || (at && isCredible);
    const when = at ? { from: at, to: paidBy } : span;
    return sumOf(key, 'FARE', isCounted ? amount : null, when);
  }
  const unseenRecharges = entries
    .filter(entry => entry.recharged > 0)
    .map(gap =>
      sumOf(`load-${gap.key}`, 'RECHARGE', gap.recharged, gap, false),
    );
  // A sum with no known end goes first, as it may be later than any of the others.
  return [
    ...entries.filter(entry => !pool.includes(entry)).map(sumOfEntry),
    ...taps.map(sumOfTap),
    ...remainders,
    ...unseenRecharges,
  ].sort((a, b) => Boolean(a.to) - Boolean(b.to));
}

/** One read's sums, newest first. It also tells each gap what the ride log shows of it. */
export function sumsOf(entries, taps, { tapOf, doubtful }, span) {
  const sums = [];
  let stretch = [];
  let nextTap = 0;
  function closeStretch(end) {
    if (stretch.length > 0 || end > nextTap) {
      const unlinked = taps.slice(nextTap, end);
      sums.push(...sumsOfStretch(stretch, unlinked, doubtful, span));
    }
    stretch = [];
    nextTap = end + 1;
  }
  for (const entry of entries) {
    const tap = tapOf.get(entry);
    if (tap) {
      closeStretch(taps.indexOf(tap));
      sums.push(sumOf(tap.key, 'FARE', entry.amount, entry));
    } else {
      stretch.push(entry);
    }
  }
  closeStretch(taps.length);
  return sums.filter(
    sum => sum.kind === 'FARE' || sum.amount > 0 || !sum.exact,
  );
}
