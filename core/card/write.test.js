import assert from 'node:assert/strict';
import { test } from 'node:test';
import { initialise, relay, selectPurse } from './index.js';
import { answering, newCard } from './testing/cards.js';

async function tap(card, field) {
  const session = card.enterField(field);
  return { ...session, ...(await selectPurse(session.transceive, card.aid)) };
}

test('selecting and initialising take one command each and move nothing', async () => {
  const card = newCard();
  const { transceive, number, commands } = await tap(card);
  const load = await initialise(transceive, 'LOAD', 5000);
  const debit = await initialise(transceive, 'DEBIT', 5000);
  assert.deepEqual([number, commands.length], [card.number, 3]);
  assert.deepEqual([load.balance, load.initReply.length / 2], [100_000, 30]);
  assert.deepEqual([debit.balance, debit.initReply.length / 2], [100_000, 23]);
  assert.equal(card.balance, 100_000);
});

test('a card without that purse has no number', async () => {
  const { transceive } = newCard({ type: 'CASHBEE' }).enterField();
  assert.deepEqual(await selectPurse(transceive, newCard().aid), {
    number: null,
  });
});

test('a refusal carries its status word', async () => {
  const { transceive } = await tap(newCard());
  await assert.rejects(relay(transceive, '9042000010'.padEnd(42, '0')), {
    code: 'CARD_REFUSED',
    statusWord: '6985',
  });
});

test('a lost or cut reply is a moved card', async () => {
  for (const field of [{ leaveAfter: 2 }, answering('9040', '10009000')]) {
    const { transceive } = await tap(newCard(), field);
    await assert.rejects(initialise(transceive, 'LOAD', 1000), {
      code: 'CARD_MOVED',
    });
  }
});

test('an impossible amount never reaches the card', async () => {
  const { transceive, commands } = await tap(newCard());
  for (const amount of [0, -1000, 0.5, NaN, 2 ** 32]) {
    await assert.rejects(initialise(transceive, 'LOAD', amount), RangeError);
  }
  assert.equal(commands.length, 1);
});
