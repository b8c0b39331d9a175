import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { commute, newCard, NOW, readOn, seoul } from '../testing/cards.js';
import { statementCsv, statementOf } from './index.js';

async function historyReadOn(day) {
  const card = newCard();
  card.ride({ at: seoul('12-31 23:50'), extraFare: 100 });
  const before = await readOn(day, day.startsWith('12') ? newCard() : card);
  ['01-02', '01-03', '01-04'].forEach(each => commute(card, each));
  card.topUp(5000);
  card.pay(2300);
  return readOn('01-05 09:00', card, before);
}

const rowsOf = csv =>
  Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

test('a month has its fares, other spending, unseen spending and recharges', async () => {
  const history = await historyReadOn('01-01 09:00');
  const { lines, unplaced, ...totals } = statementOf(history, '2027-01', NOW);
  assert.deepEqual(totals, {
    month: '2027-01',
    total: 12_900,
    fares: 8850,
    other: 2300,
    unseen: 1750,
    recharged: 5000,
    complete: true,
  });
  assert.deepEqual(
    lines.slice(0, 4).map(({ kind, amount }) => [kind, amount]),
    [
      ['OTHER', 2300],
      ['RECHARGE', 5000],
      ['FARE', 250],
      ['FARE', 1500],
    ],
  );
  assert.deepEqual(unplaced, []);
  assert.equal(statementOf(history, '2026-12', NOW).total, 1550);
});

test('its CSV states the hole, and its Spent column adds up to its total', async () => {
  const csv = statementCsv(await historyReadOn('01-01 09:00'), {
    month: '2027-01',
    now: NOW,
  });
  const rows = rowsOf(csv);
  const rowOf = kind => rows.find(row => row.Kind === kind);

  assert.match(csv, /^\ufeffMonth,[^\n]*\r\n/);
  assert.equal(
    rows.reduce((sum, row) => sum + Number(row['Spent (won)']), 0),
    12_900,
  );
  assert.equal(rowOf('Total spent')['Month total (won)'], '12900');
  assert.equal(rowOf('Not seen')['Spent (won)'], '1750');
  assert.match(
    rowOf('Not seen').Note,
    /Between 2027-01-01 09:00 and 2027-01-02/,
  );
});

test('a hole across two months is stated in both, and counted in neither', async () => {
  const history = await historyReadOn('12-30 09:00');
  for (const month of ['2026-12', '2027-01']) {
    const hole = rowsOf(statementCsv(history, { month })).find(
      row => row.Kind === 'Not seen',
    );
    assert.deepEqual([hole.Month, hole['Spent (won)']], ['', '3400']);
  }
  assert.match(
    statementCsv(history, { language: 'ko', now: NOW }),
    /사용 합계,+11050,최소 금액/,
  );
});

test("a nickname and the card's number stay text in a spreadsheet", async () => {
  const history = await historyReadOn('01-01 09:00');
  const cardCell = nickname =>
    rowsOf(statementCsv(history, { nickname }))[0].Card;
  const number = '9999 0100 0000 0048';

  assert.equal(cardCell(null), number);
  assert.equal(cardCell('출근, "1-2"'), `출근, "1-2" (${number})`);
  for (const formula of ['=1+1', '+82', '-A1', '@SUM(A1)']) {
    assert.equal(cardCell(formula), `'${formula} (${number})`);
  }
});
