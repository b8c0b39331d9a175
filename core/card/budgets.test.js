import assert from 'node:assert/strict';
import { test } from 'node:test';
import { imageOf, SIMULATED_TYPES } from '../simulator/index.js';
import { editedCard, newCard, repeat, scan } from './testing/cards.js';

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
  assert.ok(again.commands.length <= 4);
  assert.deepEqual(again.result, { ...first.result, revision: 2 });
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
