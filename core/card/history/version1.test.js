import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { restoreCard } from '../../simulator/index.js';
import { journeysOf, spendingByMonth } from '../index.js';
import { booked, movements, NOW, read, scan, seoul } from '../testing/cards.js';
import { openHistory } from './history.js';

const fixture = JSON.parse(
  readFileSync(new URL('../testing/version1.json', import.meta.url)),
);

function released(name) {
  const card = restoreCard(fixture.cards[name]);
  return {
    card,
    old: JSON.parse(fixture.stored[`history:${card.number}`]).history,
  };
}

const txnFields = ({ txns }) =>
  txns.map(({ id, kind, amount, balanceAfter, at, seq }) => [
    id,
    kind,
    amount,
    balanceAfter,
    at,
    seq,
  ]);
const rideFields = ({ rides }) =>
  rides.map(ride => [
    ride.mode,
    ride.boardAt,
    ride.boardStop,
    ride.alightAt,
    ride.alightStop,
    ride.fare,
  ]);

test('every row of a version 1 result opens as it was', () => {
  const { old } = released('commuter');
  assert.deepEqual(txnFields(openHistory(old)), txnFields(old));
  assert.deepEqual(rideFields(openHistory(old)), rideFields(old));
  assert.deepEqual(
    journeysOf(old).map(journey => journey.fare),
    Array(7).fill(1750),
  );
});

test('a read continues it, with its hole marked and its own writes dated', async () => {
  const { card, old } = released('commuter');
  const result = await read(card, old);
  const { months, undated } = spendingByMonth(result);

  assert.deepEqual(
    movements(result.txns).slice(0, 17),
    booked(card).slice(0, 17),
  );
  assert.deepEqual(
    result.txns.filter(txn => txn.own).map(txn => txn.at),
    [seoul('01-06 12:00'), seoul('12-28 21:05')],
  );
  assert.deepEqual(
    result.holes.map(hole => hole.spent),
    [1750],
  );
  assert.equal(
    months[0].total + months[1].total + undated,
    110_000 - card.balance,
  );
});

test("Busan's dates and stations are repaired, and a ride under way is finished", async () => {
  const { card, old } = released('busan');
  assert.match(old.rides[0].boardAt, /-05-19T/);
  assert.equal(
    (await scan(card, { known: [old] })).result.rawHash,
    old.rawHash,
  );
  card.alight({ alightStop: '870-0000119' });

  const [result, fresh] = [await read(card, old), await read(card)];

  assert.equal(result.rides[0].boardAt, seoul('01-04 07:42'));
  assert.deepEqual(rideFields(result), rideFields(fresh));
  assert.deepEqual(
    spendingByMonth(result).months,
    spendingByMonth(fresh).months,
  );
});

test('it merges with a history of the same card from another phone', async () => {
  for (const name of ['commuter', 'busan']) {
    const { card, old } = released(name);
    card.ride();
    const continued = await read(card, old);
    const merged = await read(card, await read(card), old, continued);
    const separate = await read(card, old, await read(card));
    for (const result of [merged, separate]) {
      assert.deepEqual(movements(result.txns), movements(continued.txns));
      assert.deepEqual(rideFields(result), rideFields(continued));
      assert.deepEqual(spendingByMonth(result), spendingByMonth(continued));
    }
  }
});

test('a load that was listed after our later debit makes no false hole', () => {
  const { old } = released('hanpay');
  const txns = [
    {
      id: 'A'.repeat(16),
      kind: 'RECHARGE',
      amount: 5000,
      balanceAfter: 10_000,
      at: null,
    },
    {
      id: 'B'.repeat(16),
      kind: 'PAYMENT',
      amount: 2000,
      balanceAfter: 8000,
      at: seoul('01-05 09:00'),
      own: true,
    },
    ...old.txns,
  ];
  const cursor = { ...old.cursor, money: txns[1].id };
  assert.deepEqual(
    openHistory({ ...old, txns, cursor, balance: 8000 }).holes,
    [],
  );
});

test("a post-pay card's months are not exact, as no balance shows what was missed", () => {
  const { old } = released('busan');
  const txns = old.txns
    .slice(0, -1)
    .map(txn => ({ ...txn, balanceAfter: null }));
  const { months } = spendingByMonth(
    openHistory({ ...old, txns, purse: 'POSTPAID', balance: null }, NOW),
  );
  assert.deepEqual(
    months.map(({ total, complete }) => [total, complete]),
    [
      [1800, false],
      [1600, false],
    ],
  );
});
