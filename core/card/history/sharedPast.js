import { hashedKey } from '../keys.js';
import { withRows } from './history.js';
import {
  balanceBefore,
  EMPTY_READ,
  isCarriedOver,
  isSameMovement,
  moneyIn,
  tapName,
  tapsOf,
  timesOf,
} from './reads.js';
import { unite } from './unite.js';
import { inOrder, readsOfRows, withHiddenHoles } from './version1.js';

// Version 1 did not keep where one read ended and the next began, so no other
// read can be put among its own. Up to its last read, histories merge row by row.

/** The card's counter at a history's last version 1 read; -1 if it has no rows of version 1. */
const endOfVersion1 = ({ reads }) =>
  reads.some(isCarriedOver)
    ? reads.findLast(read => read.counter !== null).counter
    : -1;

const named = txn => ({ ...txn, name: hashedKey(txn.id) });

/** Our debits in a hole are listed after its recharges, whichever came first. Only their times place them. */
function looseDebitsIn(txns) {
  const loose = new Set();
  txns.forEach((txn, index) => {
    const newer = txns[index - 1];
    const isInHole =
      loose.has(newer) ||
      (newer?.kind === 'RECHARGE' && balanceBefore(newer) !== txn.balanceAfter);
    if (txn.own && txn.kind === 'PAYMENT' && isInHole) {
      loose.add(txn);
    }
  });
  return loose;
}

function rowsOf(history, reads) {
  const { txns, rides } = withRows({ ...history, reads });
  const lone = new Set(
    rides.filter(ride => ride.ends !== 'BOTH').map(ride => ride.id),
  );
  const loose = looseDebitsIn(txns);
  return {
    reads,
    money: txns.filter(txn => !loose.has(txn)).map(named),
    loose: [...loose],
    taps: reads.flatMap(tapsOf).map(tap => ({
      tap,
      name: tapName(tap),
      at: tap.at,
      isLone: lone.has(tap.key),
    })),
  };
}

/** Version 1 could give a fare another ride's time, so two that differ cancel out. */
function reconcileMoney(one, other) {
  if (one.own || other.own) {
    return one.own ? one : other;
  }
  const differ = one.at && other.at && one.at !== other.at;
  return { ...one, at: differ ? null : one.at ?? other.at };
}

/** Version 1 kept one fare for a ride's two taps, so both must come from one history. */
const reconcileTaps = (one, other) => (one.isLone ? other : one);

/** Our writes whose records no later read holds, and whose times lie among the pasts' rows. */
function earlyWrites(laterReads, pasts) {
  const rows = pasts.flatMap(({ money, taps }) => [...money, ...taps]);
  const end = timesOf(rows).at(-1);
  const isLogged = write =>
    laterReads.some(({ money }) =>
      moneyIn(money).some(record => isSameMovement(record, write)),
    );
  return laterReads
    .flatMap(read => read.own)
    .filter(write => write.at <= end && !isLogged(write));
}

function readsOfAll(pasts, writes) {
  const united = (field, reconcile) =>
    pasts.reduce((rows, past) => unite(rows, past[field], reconcile), []);
  const loose = [
    ...pasts.flatMap(past => past.loose),
    ...writes.map(write => ({ ...write, id: write.key, own: true })),
  ];
  const money = loose.reduce(
    (rows, txn) => unite(rows, [named(txn)], reconcileMoney),
    united('money', reconcileMoney),
  );
  const taps = united('taps', reconcileTaps).map(({ tap }) => tap);
  const ownCount = money.filter(txn => txn.own).length;
  const whole = pasts.find(
    past =>
      past.money.length + past.loose.length === money.length &&
      past.reads.flatMap(read => read.own).length === ownCount &&
      past.taps.length === taps.length,
  );
  const [{ at, notAfter, balance, counter }] = pasts[0].reads;
  const last = {
    at,
    notAfter,
    balance,
    counter,
    endsUncheckedPast: balance === null,
  };
  return whole?.reads ?? readsOfRows(inOrder(money), taps, last);
}

/**
 * Parts the histories of one card at the last read that version 1 made. Gives the
 * one `past` that they add up to, and each history's `later` reads.
 */
export function splitAtVersion1(histories) {
  const end = Math.max(...histories.map(endOfVersion1));
  const isPast = read => !read.isPending && (read.counter ?? 0) <= end;
  const pasts = histories
    .filter(({ reads }) => reads.some(isPast))
    .map(history => rowsOf(history, history.reads.filter(isPast)))
    .sort((a, b) => b.reads[0].counter - a.reads[0].counter);

  const early = earlyWrites(
    histories.flatMap(({ reads }) => reads.filter(read => !isPast(read))),
    pasts,
  );

  // Of a read that found the card as version 1 left it, only the time is news.
  function laterPart(read) {
    const { at, balance, counter } = read;
    if (!isPast(read)) {
      return [
        { ...read, own: read.own.filter(write => !early.includes(write)) },
      ];
    }
    return at && counter === end
      ? [{ ...EMPTY_READ, at, balance, counter }]
      : [];
  }
  const later = histories.map(({ reads }) => reads.flatMap(laterPart));
  if (pasts.length === 0) {
    return { past: [], later };
  }
  const [last, ...older] = withHiddenHoles(
    readsOfAll(pasts, early),
    histories[0],
  );
  const [nextAt] = timesOf(later.flat().filter(read => !read.isPending));
  return {
    past: [{ ...last, notAfter: last.notAfter ?? nextAt }, ...older],
    later,
  };
}
