import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { restoreCard } from '../../simulator/index.js';
import { journeysOf, spendingByMonth } from '../index.js';
import {
  asVersion1,
  booked,
  commute,
  movements,
  newCard,
  NOW,
  read,
  readOn,
  repeat,
  scan,
  seoul,
} from '../testing/cards.js';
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

const monthsIn = result =>
  spendingByMonth(result).months.map(({ total, complete }) => [
    total,
    complete,
  ]);

test('a purchase before a hole takes no time from a ride in the hole', async () => {
  const card = newCard({ type: 'CASHBEE' });
  card.ride({ mode: 'BUS', at: seoul('01-30 08:00') });
  card.pay(1500);
  const january = await readOn('01-30 20:00', card);
  card.ride({ mode: 'BUS', at: seoul('02-03 08:00') });
  card.topUp(1500);
  repeat(9, () => card.ride({ mode: 'BUS', fare: 1450 }));
  const old = asVersion1(await readOn('02-20 20:00', card, january));

  const result = await readOn('02-20 21:00', card, old);

  assert.deepEqual(txnFields(result), txnFields(old));
  assert.deepEqual(monthsIn(result)[0], [1500, false]);
});

test('an undated last purchase is in a month once the next read encloses it there', async () => {
  const card = newCard({ type: 'CASHBEE' });
  card.ride({ at: seoul('01-04 08:00') });
  card.pay(2300);
  const old = asVersion1(await readOn('01-05 20:00', card));
  assert.deepEqual(monthsIn(await readOn('01-09 10:00', card, old)), [
    [3850, true],
  ]);
  assert.deepEqual(monthsIn(await readOn('02-09 10:00', card, old)), [
    [1550, false],
  ]);
});

test('no month is complete that an undated last payment may belong to', async () => {
  const card = newCard({ type: 'CASHBEE' });
  const ride = time =>
    card.ride({ mode: 'BUS', alightStop: null, at: seoul(time) });
  ride('01-30 08:00');
  card.pay(1500, seoul('02-01 08:00'));
  ride('02-02 08:00');
  const old = asVersion1(await readOn('02-05 20:00', card));
  assert.deepEqual(monthsIn(old), [
    [1500, false],
    [1500, false],
  ]);
});

test("a fare that may have been paid on either side of a month's end is in neither", async () => {
  const card = newCard({ type: 'CASHBEE' });
  card.ride({ at: seoul('01-31 23:55'), extraFare: 100 });
  const old = asVersion1(await readOn('02-05 20:00', card));
  const txns = old.txns.map(txn => ({ ...txn, at: null }));
  const { months, undated } = spendingByMonth({ ...old, txns });
  assert.deepEqual([months, undated], [[], 1650]);
  assert.deepEqual(monthsIn(old), [
    [1550, true],
    [100, true],
  ]);
});

test('a payment in Seoul is not moved by a Busan tap misread as the same time', () => {
  const { old } = released('busan');
  const [txn, ride] = [old.txns[0], old.rides[0]];
  const inSeoul = {
    ...ride,
    id: 'C'.repeat(16),
    transportCode: 201,
    boardStop: '201-0000095',
  };
  const opened = openHistory(
    { ...old, txns: [{ ...txn, at: ride.boardAt }], rides: [ride, inSeoul] },
    NOW,
  );
  assert.equal(opened.txns[0].at, null);
});

test("a Cashbee's hole is marked although a recharge in it equals its fares", async () => {
  const card = newCard({ type: 'CASHBEE' });
  card.ride({ mode: 'BUS', at: seoul('01-04 08:00') });
  const before = await readOn('01-04 09:00', card);
  card.topUp(30_000);
  repeat(30, () => card.ride({ mode: 'BUS' }));
  const old = asVersion1(await readOn('01-20 20:00', card, before));
  assert.equal(openHistory(old).holes.length, 1);
  assert.deepEqual(monthsIn(old), [[16_500, false]]);
});

test('a load that was listed after several of our later debits goes before them all', async () => {
  const card = newCard();
  card.topUp(30_000);
  const debits = ['01-04', '01-05'].map(day => {
    commute(card, day);
    card.pay(2000, seoul(`${day} 22:00`));
    return { ...card.books().pop(), id: day.padEnd(16, '0'), own: true };
  });
  repeat(3, day => commute(card, `01-1${day}`));
  const old = asVersion1(await readOn('01-20 20:00', card));
  old.txns.splice(-1, 0, ...debits.reverse());
  const { months, undated } = spendingByMonth(old);
  assert.equal(months[0].total + undated, 21_500);
});
