import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, MINUTE, seoulMonth } from '../../rules/dates.js';
import { noteOwnWrite, spendingByMonth, spendingIn } from '../index.js';
import { statementOf } from '../statement/index.js';
import { movements, newCard, scan } from '../testing/cards.js';
import { mergeHistories } from './merge.js';

const step = fc.record({
  action: fc.constantFrom(
    'ride',
    'ride',
    'ride',
    'ride',
    'ride',
    'ride',
    'pay',
    'topUp',
  ),
  isOwn: fc.boolean(),
  hoursLater: fc.constantFrom(1, 9, 70),
  transportCode: fc.constantFrom(201, 115, 500, 870),
  amount: fc.constantFrom(1500, 1500, 1550, 1450),
  extraFare: fc.constantFrom(0, 0, 100),
  transfer: fc.constantFrom(false, false, true),
  tapsOff: fc.boolean(),
});
const interval = fc.record({
  steps: fc.oneof(
    ...[4, 14, 60].map(maxLength => fc.array(step, { maxLength, size: 'max' })),
  ),
  phone: fc.nat(1),
});
const lives = fc.record({
  type: fc.constantFrom('TMONEY', 'CASHBEE'),
  isReadWhenNew: fc.boolean(),
  intervals: fc.array(interval, { minLength: 1, maxLength: 7, size: 'max' }),
});

/** Uses a card and reads it after each interval. Each of two `phones` makes some of those reads. */
async function live({ type, isReadWhenNew, intervals }) {
  const card = newCard({ type, balance: 300_000 });
  let clock = Date.parse('2026-01-20T00:00:00Z');
  let result;
  const phones = [];
  const first = isReadWhenNew ? [{ steps: [], phone: 0 }] : [];
  for (const { steps, phone } of [...first, ...intervals]) {
    for (const {
      action,
      amount,
      hoursLater,
      isOwn,
      tapsOff,
      ...trip
    } of steps) {
      const at = (clock += hoursLater * HOUR);
      if (action === 'ride') {
        card.ride({
          ...trip,
          at,
          mode: [201, 870].includes(trip.transportCode) ? 'SUBWAY' : 'BUS',
          fare: trip.transfer && trip.transportCode !== 870 ? 0 : amount,
          alightStop: tapsOff ? undefined : null,
        });
      } else if (card[action](amount, at) && isOwn && phones[phone]) {
        const write = card.books().pop();
        result = noteOwnWrite(result, write);
        phones[phone] = noteOwnWrite(phones[phone], write);
      }
    }
    const now = new Date((clock += 37 * MINUTE));
    result = (await scan(card, { known: [result], now })).result;
    phones[phone] = (await scan(card, { known: [phones[phone]], now })).result;
  }
  return { card, result, phones: phones.filter(Boolean) };
}

const sum = rows =>
  rows.reduce((won, row) => won + (row.amount ?? row.total ?? 0), 0);

const forAnyLife = (seed, numRuns, check) =>
  fc.assert(
    fc.asyncProperty(lives, async life => check(await live(life), life)),
    { seed, numRuns },
  );

test("at any interval between reads, nothing shown contradicts the card's books", async () => {
  const seen = { exact: 0, atLeast: 0, holes: 0 };
  await forAnyLife(10, 150, ({ card, result }, { type, isReadWhenNew }) => {
    const payments = card.books().filter(({ kind }) => kind === 'PAYMENT');
    const spending = spendingByMonth(result);
    const names = [
      ...payments.map(({ at }) => seoulMonth(at)),
      ...spending.months.map(({ month }) => month),
    ];
    for (const month of new Set(names)) {
      const truth = payments.filter(({ at }) => seoulMonth(at) === month);
      const { total, fares, complete } = spendingIn(
        spending,
        month,
        result.readAt,
      );
      assert.ok(complete ? total === sum(truth) : total <= sum(truth));
      assert.ok(fares <= sum(truth.filter(({ isFare }) => isFare)));
      const { lines } = statementOf(result, month);
      assert.equal(
        sum(lines.filter(({ kind }) => kind !== 'RECHARGE')),
        total ?? 0,
      );
      seen[complete ? 'exact' : 'atLeast']++;
    }

    const counted = sum(spending.months) + spending.undated;
    const sawEveryLoad = result.reads.every(
      read => read.hasAllMoney || read.hasAllLoads,
    );
    assert.ok(counted <= sum(payments));
    if (sawEveryLoad && (isReadWhenNew || type === 'TMONEY')) {
      assert.equal(counted, sum(payments));
      assert.ok(result.holes.every(hole => hole.exact));
      seen.holes += result.holes.length;
    }

    for (const txn of result.txns) {
      const truth = card
        .books()
        .find(({ terminal }) => txn.id.includes(terminal));
      assert.ok([null, truth.at].includes(txn.at));
      assert.ok(truth.isFare || txn.charge === null);
    }
    const listedFares = sum(result.rides.map(ride => ({ amount: ride.fare })));
    assert.equal(
      sum(spending.months.map(({ fares }) => ({ amount: fares }))),
      listedFares,
    );
  });
  assert.ok(Object.values(seen).every(count => count > 20));
});

test('two phones that shared the reads merge into what one phone would have', () =>
  forAnyLife(11, 80, ({ result, phones }) => {
    const merged = mergeHistories(phones);
    assert.deepEqual(movements(merged.txns), movements(result.txns));
    assert.deepEqual(merged.rides, result.rides);
    assert.deepEqual(spendingByMonth(merged), spendingByMonth(result));
    assert.deepEqual(mergeHistories([...phones, merged]).sums, merged.sums);
  }));
