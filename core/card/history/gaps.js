import { balanceBefore, total } from './reads.js';

// Each record says what the card held before and after it, so wherever records
// are missing, the balances on both sides give the size of the gap.

/** `loads`, newest first, are known to lie between the two balances. Either may be null. */
function gapBetween(start, end, loads = []) {
  const starts = [...loads.map(load => load.balanceAfter), start];
  const ends = [end, ...loads.map(balanceBefore)];
  const falls = starts.map((from, i) =>
    from === null || ends[i] === null ? 0 : from - ends[i],
  );
  return {
    kind: 'GAP',
    amount: total(falls.filter(fall => fall > 0)),
    recharged: total(falls.filter(fall => fall < 0).map(fall => -fall)),
    hasBothEnds: start !== null && end !== null,
    exact: false,
    fares: 0,
  };
}

/** More was spent in a gap than its balances show, so an unseen recharge paid for it. */
export function widen(gap, amount) {
  gap.amount += gap.isBeforeHistory ? 0 : amount;
  gap.recharged += gap.hasBothEnds ? amount : 0;
}

const isEmpty = gap => gap.amount === 0 && gap.recharged === 0;

/** What lies between the read before and this read's oldest record, if anything. */
function oldestGap({ read, money, taps, unlogged }, card, opening) {
  const end = money.length > 0 ? balanceBefore(money.at(-1)) : read.balance;
  const loads = unlogged.filter(({ kind }) => kind === 'RECHARGE');
  const debits = unlogged.filter(({ kind }) => kind === 'PAYMENT');

  const firstBalance = loads.length > 0 ? balanceBefore(loads.at(-1)) : end;
  const keepsLogs =
    money.length > 0 || (card.capability === 'FULL' && taps.length === 0);
  const reachesFirstUse = read.hasAllMoney
    ? keepsLogs && !firstBalance
    : read.hasAllLoads && firstBalance === 0;
  const isBeforeHistory = !opening && !reachesFirstUse;
  const start = opening ? opening.balance : firstBalance;

  const gap = gapBetween(isBeforeHistory ? null : start, end, loads);
  gap.isBeforeHistory = isBeforeHistory;
  const debited = total(debits.map(debit => debit.amount));
  widen(gap, Math.max(0, debited - gap.amount));
  gap.amount = Math.max(0, gap.amount - debited);
  gap.exact =
    (read.hasAllLoads && gap.hasBothEnds && gap.recharged === 0) ||
    (read.hasAllMoney && !isBeforeHistory && isEmpty(gap));
  const isNothing =
    gap.exact && isEmpty(gap) && read.hasAllMoney && unlogged.length === 0;
  return isNothing ? null : gap;
}

/** A read's money records, newest first, with a gap wherever the balances do not chain. */
export function withGaps(records, card, opening) {
  const entries = [];
  let balance = records.read.balance;
  for (const record of records.money) {
    if (record.balanceAfter !== balance && balance !== null) {
      entries.push(gapBetween(record.balanceAfter, balance));
    }
    entries.push(record);
    balance = balanceBefore(record);
  }
  const gap = oldestGap(records, card, opening);
  return gap ? [...entries, gap] : entries;
}
