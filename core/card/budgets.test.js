import assert from 'node:assert/strict';
import { test } from 'node:test';
import { imageOf, SIMULATED_TYPES } from '../simulator/index.js';
import {
  editedCard,
  newCard,
  read,
  repeat,
  scan,
  shownOf,
} from './testing/cards.js';

const recordCount = card => Object.values(imageOf(card).records).flat().length;

const CARDS = {
  ...Object.fromEntries(
    SIMULATED_TYPES.filter(type => type !== 'NOT_TRANSIT').map(type => [
      type,
      { type },
    ]),
  ),
  'T-money with no config DF': { quirks: { noConfig: true } },
};

async function assertBudgets(card) {
  const first = await scan(card);
  const again = await scan(card, { known: [first.result] });
  assert.ok(first.commandsToBalance <= 3);
  assert.ok(first.commands.length <= recordCount(card) + 6);
  assert.ok(again.commandsToBalance <= 2);
  assert.ok(again.commands.length <= 3);
  assert.deepEqual(shownOf(again.result), shownOf(first.result));
}

for (const [name, options] of Object.entries(CARDS)) {
  test(`${name} stays within the command budgets, new and full`, async () => {
    const card = newCard({ ...options, balance: 0 });
    await assertBudgets(card);
    repeat(12, () => {
      card.topUp(2000);
      card.ride();
    });
    await assertBudgets(card);
  });
}

test('a card with only a ride log is watched by that log', async () => {
  const card = newCard();
  const ridesOnly = () =>
    editedCard(({ records }) => ({ records: { 3: records[3] } }), card);
  card.board();
  await assertBudgets(ridesOnly());
  const known = [(await scan(ridesOnly())).result];
  card.alight();
  const { result } = await scan(ridesOnly(), { known });
  assert.equal(result.rides[0].alightStop, '201-0000031');
});

function fullCard(options) {
  const card = newCard(options);
  repeat(12, () => {
    card.topUp(2000);
    card.ride();
  });
  return card;
}

for (const type of ['TMONEY', 'CASHBEE', 'RAILPLUS', 'HANPAY']) {
  test(`the first read of a ${type} keeps its budget after other cards`, async () => {
    const young = newCard({ type });
    young.ride();
    for (const others of [
      ['TMONEY'],
      ['CASHBEE'],
      ['RAILPLUS'],
      ['TMONEY', 'YUPAY', 'HIPASS'],
    ]) {
      const known = await Promise.all(
        others.map(other => read(newCard({ type: other, seed: 'other' }))),
      );
      for (const card of [young, fullCard({ type })]) {
        const { result, commands } = await scan(card, { known });
        assert.ok(commands.length <= recordCount(card) + 6);
        assert.deepEqual(shownOf(result), shownOf(await read(card)));
      }
    }
  });
}

test('the card before the last costs one command more', async () => {
  const [tmoney, cashbee] = [fullCard(), fullCard({ type: 'CASHBEE' })];
  const now = new Date('2027-01-01T00:00:00Z');
  const known = [await read(tmoney), (await scan(cashbee, { now })).result];
  assert.equal((await scan(tmoney, { known })).commands.length, 3);
  assert.equal((await scan(cashbee, { known })).commands.length, 4);
});

for (const [what, edit] of Object.entries({
  'its ride log': ({ config, records }) => ({
    config: config.replace('E30034', 'EA0034'),
    records: { 4: records[4], 5: records[5], 10: records[3] },
  }),
  'its balance command': ({ config }) => ({
    config: config.replace('904C000004', '906C000004'),
    balanceCommand: '906C000004',
  }),
  'its number': () => ({ fci: '6F00' }),
})) {
  test(`a card whose config DF alone gives ${what} reads whole after another card`, async () => {
    const card = editedCard(edit, fullCard());
    const first = await read(card, await read(newCard({ seed: 'other' })));
    assert.deepEqual(shownOf(first), shownOf(await read(card)));
    assert.equal(first.rides.length, 10);
    assert.ok((await scan(card, { known: [first] })).commands.length <= 4);
  });
}
