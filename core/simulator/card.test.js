import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSandboxIssuer } from '../../server/providers/issuer/sandbox.js';
import { initialise, relay, selectPurse } from '../card/index.js';
import { counterOf } from '../card/keys.js';
import { newCard, read, repeat } from '../card/testing/cards.js';
import {
  cardFromImage,
  imageOf,
  isWriteCommand,
  restoreCard,
} from './index.js';

async function write(card, operation, amount, field) {
  const { transceive } = card.enterField(field);
  const { command, terminal } = await createSandboxIssuer().authorise({
    operation,
    amount,
    serial: card.books().length,
    cardNumber: card.number,
    ...(await selectPurse(transceive, card.aid)),
    ...(await initialise(transceive, operation, amount)),
  });
  await relay(transceive, command);
  return terminal;
}

test('the logs keep 20, 20 and 5 records, and the books keep everything', () => {
  const card = newCard();
  repeat(15, () => {
    card.topUp();
    card.ride();
  });
  const { records } = imageOf(card);
  assert.deepEqual(
    [3, 4, 5].map(sfi => [records[sfi].length, records[sfi][0].length / 2]),
    [
      [20, 52],
      [20, 46],
      [5, 46],
    ],
  );
  assert.equal(card.books().length, 31);
  assert.equal(card.balance, 100_000 + 15 * (10_000 - 1550));
});

test('a load raises the counter of the record before it', () => {
  const card = newCard();
  card.pay();
  card.topUp();
  card.pay();
  assert.deepEqual(imageOf(card).records[4].map(counterOf), [4, 3, 3, 1]);
});

test('terminals turn away what the card cannot afford or hold', () => {
  const card = newCard({ balance: 1000, maxBalance: 5000 });
  const taken = [card.ride(), card.pay(1001), card.topUp(4001), card.pay(1000)];
  assert.deepEqual(taken, [false, false, false, true]);
  assert.equal(card.balance, 0);
});

test('a signed write is refused past the balance or the maximum', async () => {
  const card = newCard({ balance: 1000, maxBalance: 5000 });
  await assert.rejects(write(card, 'DEBIT', 2000), { statusWord: '9401' });
  await assert.rejects(write(card, 'LOAD', 5000), { statusWord: '9402' });
  assert.equal(card.balance, 1000);
});

test('leaving before the write loses it, and leaving after loses only the reply', async () => {
  const card = newCard({ balance: 0 });
  for (const [field, balance] of [
    [{ leaveBefore: isWriteCommand }, 0],
    [{ leaveAfter: isWriteCommand }, 1000],
  ]) {
    await assert.rejects(write(card, 'LOAD', 1000, field), {
      code: 'CARD_MOVED',
    });
    assert.equal(card.balance, balance);
  }
});

test('a card is in one field at a time', async () => {
  const card = newCard();
  for (const takeAway of [
    tap => tap.leave(),
    card.enterField,
    () => card.pay(),
  ]) {
    const tap = card.enterField();
    takeAway(tap);
    await assert.rejects(selectPurse(tap.transceive, card.aid), {
      code: 'CARD_MOVED',
    });
  }
});

test('only a sandbox card of a FULL type takes a write', async () => {
  const physical = newCard({ number: '1010000000000001' });
  for (const card of [physical, newCard({ type: 'RAILPLUS' })]) {
    await assert.rejects(write(card, 'LOAD', 1000), { statusWord: '6D00' });
  }
  const card = cardFromImage(imageOf(newCard()));
  const terminal = await write(card, 'LOAD', 1000);
  assert.deepEqual(
    [card.balance, card.books()[0].terminal],
    [101_000, terminal],
  );
});

test('a restored card goes on exactly as the original does', async () => {
  const card = newCard({ seed: 7 });
  card.board();
  const twin = restoreCard(JSON.parse(JSON.stringify(card)));
  for (const each of [card, twin]) {
    each.alight();
    await write(each, 'LOAD', 1000);
  }
  assert.deepEqual(await read(twin), await read(card));
  assert.deepEqual(twin.toJSON(), card.toJSON());
});
