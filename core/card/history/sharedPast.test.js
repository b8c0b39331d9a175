import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noteOwnWrite, spendingByMonth } from '../index.js';
import {
  asVersion1,
  booked,
  commute,
  editedCard,
  movements,
  newCard,
  readOn,
  repeat,
  seoul,
} from '../testing/cards.js';

const ordersOf = items =>
  items.length < 2
    ? [items]
    : items.flatMap(item =>
        ordersOf(items.filter(other => other !== item)).map(rest => [
          item,
          ...rest,
        ]),
      );

const spentBy = result => {
  const { months, undated } = spendingByMonth(result);
  return months.reduce((won, { total }) => won + total, undated);
};

for (const type of ['TMONEY', 'CASHBEE']) {
  for (const versions of [
    [1, 1, 1],
    [1, 2, 1],
    [2, 1, 2],
  ]) {
    test(`a ${type}'s histories of versions ${versions} fill each other's holes, in any order`, async () => {
      const card = newCard({ type });
      const phones = [];
      for (let turn = 0; turn < 6; turn++) {
        const [phone, day] = [turn % 3, 10 + 2 * turn];
        commute(card, `01-${day}`);
        card.topUp(1000 * (turn + 1));
        commute(card, `01-${day + 1}`);
        card.pay(2300);
        const result = await readOn(`01-${day + 1} 23:59`, card, phones[phone]);
        phones[phone] = versions[phone] === 1 ? asVersion1(result) : result;
      }

      for (const known of ordersOf(phones)) {
        const merged = await readOn('01-22 09:00', card, ...known);
        const again = await readOn('01-22 10:00', card, merged, known[0]);
        for (const result of [merged, again]) {
          assert.deepEqual(movements(result.txns), booked(card));
          assert.deepEqual([result.rides.length, result.holes], [48, []]);
          assert.deepEqual(spendingByMonth(result).months, [
            { month: '2027-01', total: 55_800, fares: 42_000, complete: true },
          ]);
        }
      }
    });
  }
}

test("a recharge from the load log stays after another history's older rows", async () => {
  const card = newCard();
  commute(card, '01-04');
  const early = asVersion1(await readOn('01-04 23:00', card));
  commute(card, '01-05');
  card.topUp(5000);
  repeat(4, day => commute(card, `01-1${day}`));
  const late = asVersion1(await readOn('01-14 09:00', card));
  const result = await readOn('01-14 10:00', card, early, late);
  assert.equal(spentBy(result), 21_000);
});

test('a ride that one history saw whole and another in part is counted once', async () => {
  const card = newCard({ type: 'CASHBEE' });
  card.board({ at: seoul('01-04 08:00') });
  const boarded = asVersion1(await readOn('01-04 08:01', card));
  card.alight({ extraFare: 100 });
  const alighted = asVersion1(await readOn('01-04 12:00', card));
  repeat(20, () => card.pay(2300));
  const withoutPayments = asVersion1(await readOn('01-20 09:00', card));
  for (const known of [boarded, alighted]) {
    const result = await readOn('01-20 10:00', card, known, withoutPayments);
    assert.deepEqual(
      result.rides.map(ride => ride.fare),
      [1650],
    );
    assert.equal(spendingByMonth(result).months[0].fares, 1650);
    assert.equal(spentBy(result), 47_650);
  }
});

test('a version 1 balance with no record and no time makes no false hole', async () => {
  const card = newCard({ type: 'HIPASS' });
  const withoutLogs = () => editedCard(() => ({ records: {} }), card);
  const first = await readOn('01-03 20:00', withoutLogs());
  card.topUp(30_000);
  const untimed = asVersion1(await readOn('01-04 20:00', withoutLogs()));
  const result = await readOn('01-05 20:00', withoutLogs(), untimed, first);
  assert.equal(spentBy(result), 0);
});

test("our debit in a hole of another phone's version 1 history keeps its place", async () => {
  const card = newCard();
  const first = await readOn('01-03 20:00', card);
  card.pay(4000, seoul('01-04 07:00'));
  const ours = noteOwnWrite(first, card.books().pop());
  repeat(3, day => commute(card, `01-1${day}`));
  const theirs = asVersion1(await readOn('01-13 09:00', card));
  repeat(3, day => commute(card, `01-2${day}`));

  for (const known of [ours, await readOn('01-23 09:00', card, ours)]) {
    const result = await readOn('01-23 10:00', card, known, theirs);
    assert.equal(result.txns.at(-2).at, seoul('01-04 07:00'));
    assert.equal(spentBy(result), 25_000);
  }
});
