import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cardFromImage, parseCardImage } from '../simulator/index.js';
import { cardImageOf } from './cardImage.js';
import { editedCard, newCard, patch, read, repeat } from './testing/cards.js';

const STAND_IN = '0000000012345678';

for (const type of ['TMONEY', 'CASHBEE', 'YUPAY', 'CLIMATE_PASS']) {
  test(`the image of a ${type} reads as the card does, under another number`, async () => {
    const card = newCard({ type });
    let history = await read(
      card,
      await read(newCard({ type, seed: 'other' })),
    );
    for (let round = 0; round < 3; round++) {
      repeat(5, () => card.ride());
      card.topUp();
      history = await read(card, history);
    }
    const text = JSON.stringify(cardImageOf(history, STAND_IN));
    const [shared, real] = [
      await read(cardFromImage(parseCardImage(text))),
      await read(card),
    ];

    assert.ok(!text.includes(card.number));
    assert.deepEqual(
      [shared.number, shared.type, shared.balance, shared.txns, shared.rides],
      [STAND_IN, real.type, real.balance, real.txns, real.rides],
    );
  });
}

test("an image leaves out the issuer's other ids for the card", async () => {
  const card = editedCard(({ config, fci }) => ({
    config: config.replace(/1208\d{16}$/, '13085555666677778888'),
    fci: patch(fci, 16, '0319835994'),
  }));
  const text = JSON.stringify(cardImageOf(await read(card), STAND_IN));
  assert.doesNotMatch(text, /0319835994|5555666677778888/);
});
