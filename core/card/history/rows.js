import { ceilingOf } from '../cardTypes.js';
import { modeOf } from '../operators.js';
import { withGaps } from './gaps.js';
import { linkCarriedTaps, linkTaps } from './links.js';
import {
  isCarriedOver,
  isSameMovement,
  isWellBefore,
  moneyIn,
  tapsOf,
  timesOf,
} from './reads.js';
import { halfRide } from './rides.js';
import { sumOfEntry, sumsOf, unknownBefore } from './sums.js';

/** A read's records, parsed. `unlogged` are movements that its money log no longer held. */
function recordsOf(read, card) {
  const ceiling = ceilingOf(card);
  const ownWriteOf = record =>
    read.own.find(own => isSameMovement(own, record));
  function toEntry(record) {
    const own = ownWriteOf(record);
    return {
      key: record.key,
      kind: record.kind,
      amount: record.amount,
      balanceAfter: card.purse === 'PREPAID' ? record.balanceAfter : null,
      at: own?.at ?? record.at,
      own: Boolean(own),
    };
  }
  const entriesOf = records =>
    records
      .map(toEntry)
      .filter(
        ({ amount, balanceAfter }) =>
          amount <= ceiling && balanceAfter <= ceiling,
      );

  const [money, loads] = [moneyIn(read.money), moneyIn(read.loads)];
  const logged = new Set([...money, ...loads].map(ownWriteOf));
  return {
    read,
    money: entriesOf(read.isPending ? read.own : money),
    unlogged: read.isPending
      ? []
      : entriesOf([...loads, ...read.own.filter(own => !logged.has(own))]),
    // With no time in it, a tap can repeat byte for byte once journey numbers wrap.
    taps: tapsOf(read).map(tap =>
      tap.at ? tap : { ...tap, key: `${tap.key}-${read.counter}` },
    ),
  };
}

/** When a read's records were written. A phone's clock that the card contradicts is left out. */
function spanOf(read, cardTimes, opening) {
  const from =
    [opening?.at, opening?.cardTime].find(
      time => time && !isWellBefore(cardTimes[0], time),
    ) ?? null;
  const to = read.at ?? read.notAfter ?? null;
  return { from, to: isWellBefore(to, cardTimes.at(-1) ?? from) ? null : to };
}

/** Gives each entry its time if it has one, and the times that enclose it. */
function enclose(entries, { tapOf, olderTaps }, { from, to }) {
  for (const entry of entries) {
    entry.at ??= tapOf.get(entry)?.at ?? null;
    entry.to = to = entry.at ?? to;
  }
  [...entries].reverse().forEach((entry, index) => {
    entry.from = from = entry.at ?? from;
    if (index === 0 && entry.kind === 'GAP') {
      from = timesOf(olderTaps).at(-1) ?? from;
    }
  });
}

/** Paying on the way out is a surcharge, unless nothing was paid on the way in. */
function chargeAt(tap) {
  const isWholeFare =
    modeOf(tap.transportCode) === 'OTHER' ||
    (tap.transfers === 0 && tap.journeyFare === tap.amount);
  return tap.end === 'ALIGHT' && !isWholeFare ? 'SURCHARGE' : 'FARE';
}

const txnOf = (entry, tap, seq) => ({
  id: entry.key,
  kind: entry.kind,
  amount: entry.amount,
  balanceAfter: entry.balanceAfter,
  at: entry.at,
  seq,
  own: entry.own,
  tapId: tap?.key ?? null,
  charge: tap ? chargeAt(tap) : null,
  mode: tap ? modeOf(tap.transportCode) : null,
  transportCode: tap?.transportCode ?? null,
  stop: tap?.stop ?? null,
});

const holeOf = (gap, seq) => ({
  id: gap.key,
  kind: 'HOLE',
  spent: gap.amount,
  fares: gap.fares,
  recharged: gap.recharged,
  exact: gap.exact,
  from: gap.from,
  to: gap.to,
  seq,
});

const isWorthARow = gap =>
  gap.amount > 0 || gap.recharged > 0 || !(gap.exact || gap.isBeforeHistory);

/**
 * One read's rows, newest first, each tap as half a ride. `opening` is the
 * `closing` of the read before, and null for the first.
 */
export function rowsOfRead(read, card, opening) {
  const records = recordsOf(read, card);
  const { money, taps, unlogged } = records;
  const entries = withGaps(records, card, opening);
  const reads = (opening?.reads ?? 0) + 1;
  entries.forEach((entry, index) => (entry.key ??= `hole-${reads}-${index}`));

  // Our own debits are known to have no tap, whatever their amount.
  const payments = money.filter(({ kind, own }) => kind === 'PAYMENT' && !own);
  const oldest = entries.at(-1);
  const hasLostPayments = opening ? oldest?.kind === 'GAP' : !read.hasAllMoney;
  const mostLost = oldest?.exact ? oldest.amount : Infinity;
  const links = isCarriedOver(read)
    ? linkCarriedTaps(payments, taps)
    : linkTaps(payments, taps, hasLostPayments ? mostLost : null);
  const cardTimes = timesOf([...payments, ...taps]);
  const span = spanOf(read, cardTimes, opening);
  enclose(entries, links, span);
  for (const entry of unlogged) {
    entry.from = entry.at ?? oldest.from;
    entry.to = entry.at ?? oldest.to;
  }
  const sums = [
    ...sumsOf(entries, taps, links, span),
    ...unlogged.map(sumOfEntry),
    ...(read.endsUncheckedPast ? [unknownBefore(span.to)] : []),
  ];

  const [txns, holes] = [[], []];
  let seq = opening?.seq ?? 0;
  for (const entry of [...entries, ...unlogged].reverse()) {
    if (entry.kind !== 'GAP' && entry.amount > 0) {
      txns.unshift(txnOf(entry, links.tapOf.get(entry), ++seq));
    } else if (entry.kind === 'GAP' && isWorthARow(entry)) {
      holes.unshift(holeOf(entry, seq));
    }
  }

  const paymentOf = new Map([...links.tapOf].map(pair => pair.reverse()));
  const rides = taps
    .filter(tap => tap.end)
    .map(tap => halfRide(tap, paymentOf.get(tap)));

  const cardTime = cardTimes.at(-1) ?? opening?.cardTime ?? null;
  const balance =
    read.balance ?? money[0]?.balanceAfter ?? opening?.balance ?? null;
  const closing = { at: read.at && span.to, cardTime, balance, seq, reads };
  return { txns, rides, holes, sums, closing };
}
