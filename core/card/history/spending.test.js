import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  journeyRows,
  spendingByMonth,
  spendingIn,
  transactionRows,
} from '../index.js';
import {
  commute,
  editedCard,
  newCard,
  readOn,
  repeat,
  seoul,
} from '../testing/cards.js';

const WEEK = ['01-04', '01-05', '01-06', '01-07', '01-08'];

const totalsOf = result => {
  const { months, undated } = spendingByMonth(result);
  return { months, undated };
};
const onlyJanuary = (total, fares, complete) => ({
  months: [{ month: '2027-01', total, fares, complete }],
  undated: 0,
});

test('five commuting days are all accounted for, with the hole marked in both lists', async () => {
  const card = newCard();
  const before = await readOn('01-03 20:00', card);
  WEEK.forEach(day => commute(card, day));
  const result = await readOn('01-09 10:00', card, before);

  assert.deepEqual(totalsOf(result), onlyJanuary(17_500, 8750, true));
  for (const hole of [
    transactionRows(result).at(-2),
    journeyRows(result).at(-1),
  ]) {
    assert.deepEqual(
      [hole.kind, hole.spent, hole.exact, hole.from, hole.to],
      ['HOLE', 8750, true, seoul('01-03 20:00'), seoul('01-06 18:00')],
    );
  }
});

test('on a first read, the load log gives the size of the hole but not its month', async () => {
  const card = newCard();
  WEEK.forEach(day => commute(card, day));
  assert.deepEqual(totalsOf(await readOn('01-09 10:00', card)), {
    ...onlyJanuary(8750, 8750, false),
    undated: 8750,
  });
});

test('a fare that only the ride log still holds is counted, once', async () => {
  const card = newCard();
  card.ride({ at: seoul('01-04 08:00') });
  repeat(4, () => card.ride());
  card.topUp();
  repeat(5, () => card.ride());
  const result = await readOn('01-09 10:00', card);
  assert.deepEqual(totalsOf(result), onlyJanuary(15_500, 15_500, true));
  assert.ok(journeyRows(result).every(row => row.kind === 'JOURNEY'));
});

test("Cashbee's fares are counted although a purchase equals one", async () => {
  for (const alightStop of [undefined, null]) {
    for (let ridesAfter = 0; ridesAfter < 6; ridesAfter++) {
      const card = newCard({ type: 'CASHBEE' });
      const ride = at => card.ride({ mode: 'BUS', alightStop, at });
      ride(seoul('01-04 08:00'));
      repeat(5 - ridesAfter, () => ride());
      card.pay(1500);
      repeat(ridesAfter, () => ride());
      const { months, undated } = totalsOf(await readOn('01-09 10:00', card));
      assert.deepEqual(
        [months[0].fares, months[0].total + undated],
        [9000, 10_500],
      );
    }
  }
});

test('a recharge in a hole is known on T-money, and makes Cashbee\'s month "at least"', async () => {
  for (const [type, expected] of [
    ['TMONEY', onlyJanuary(17_500, 8750, true)],
    ['CASHBEE', onlyJanuary(12_500, 8750, false)],
  ]) {
    const card = newCard({ type });
    const before = await readOn('01-03 20:00', card);
    card.topUp(5000, seoul('01-04 07:00'));
    WEEK.forEach(day => commute(card, day));
    assert.deepEqual(
      totalsOf(await readOn('01-09 10:00', card, before)),
      expected,
    );
  }
});

test('an undated purchase belongs to a month only if two reads enclose it there', async () => {
  const card = newCard({ type: 'CASHBEE' });
  const december = await readOn('12-31 23:00', card);
  const january = await readOn('01-01 00:30', card, december);
  card.pay(2300);
  assert.deepEqual(
    totalsOf(await readOn('01-09 10:00', card, january)),
    onlyJanuary(2300, 0, true),
  );
  assert.deepEqual(totalsOf(await readOn('01-09 10:00', card, december)), {
    months: [],
    undated: 2300,
  });
});

test("a phone's clock that the card contradicts places nothing", async () => {
  const card = newCard({ type: 'CASHBEE' });
  card.ride({ at: seoul('01-04 08:00') });
  const ahead = await readOn('06-01 09:00', card);
  card.pay(2300);
  card.ride();
  assert.deepEqual(
    totalsOf(await readOn('01-09 10:00', card, ahead)),
    onlyJanuary(5400, 3100, true),
  );
});

test('a card with no logs shows at least what its balance fell by', async () => {
  const card = newCard({ type: 'HIPASS' });
  const withoutLogs = () => editedCard(() => ({ records: {} }), card);
  const before = await readOn('01-03 20:00', withoutLogs());
  card.pay(7200);
  assert.deepEqual(
    totalsOf(await readOn('01-09 10:00', withoutLogs(), before)),
    onlyJanuary(7200, 0, false),
  );
});

test('only a month that the history covers can be zero or exact', async () => {
  const card = newCard();
  card.ride({ at: seoul('01-04 08:00') });
  card.ride({ at: seoul('03-04 08:00') });
  const spending = spendingByMonth(await readOn('03-09 10:00', card));
  const shown = (month, today) => {
    const { total, complete } = spendingIn(
      spending,
      month,
      new Date(seoul(`${today} 12:00`)),
    );
    return [total, complete];
  };
  assert.deepEqual(shown('2026-12', '03-20'), [null, false]);
  assert.deepEqual(shown('2027-02', '03-20'), [0, true]);
  assert.deepEqual(shown('2027-03', '03-20'), [1550, true]);
  assert.deepEqual(shown('2027-03', '04-20'), [1550, false]);
  assert.deepEqual(shown('2027-04', '04-20'), [null, false]);
});
