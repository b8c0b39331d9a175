import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newCard, repeat } from '../card/testing/cards.js';
import { cardFromImage, imageOf, parseCardImage } from './index.js';

const image = imageOf(newCard());
const changed = fields => JSON.stringify({ ...image, ...fields });
const respelled = spell =>
  JSON.stringify(image, (_, value) =>
    typeof value === 'string' ? spell(value.match(/../g)) : value,
  );

test('an image opens however it was saved', () => {
  for (const text of [
    `\uFEFF${JSON.stringify(image, null, '\t').replace(/\n/g, '\r\n')}\r\n`,
    respelled(pairs => pairs.join('').toLowerCase()),
    respelled(pairs => ` ${pairs.join(' ')}\n`),
    respelled(pairs => pairs.join(':')),
    respelled(pairs => pairs.map(pair => `0x${pair}`).join(', ')),
  ]) {
    assert.deepEqual(parseCardImage(text), image);
  }
});

test('a bad image is refused with its cause', () => {
  for (const [text, message] of [
    [' \n', /is empty/],
    ['{"aid": ', /not valid JSON/],
    ['{\0"\0', /save it again as UTF-8/],
    ['[]', /must be a JSON object/],
    [' '.repeat(1_000_001), /larger than 1 MB/],
    [changed({ fci: undefined }), /"fci" is missing/],
    [changed({ balance: 17650 }), /"balance" must be hex digits in quotes/],
    [changed({ balance: '44F2' }), /"balance" must be 4 bytes long, not 2/],
    [changed({ balanceCommand: undefined }), /no "balanceCommand"/],
    [changed({ aid: 'D410000003000' }), /"aid" has an odd number/],
    [changed({ records: { 4: ['01', '0G'] } }), /"records.4\[1\]" holds "G"/],
    [changed({ records: { rides: [] } }), /an SFI is 1 to 30/],
    [changed({ records: { 4: '01' } }), /"records.4" must be a list/],
  ]) {
    assert.throws(() => parseCardImage(text), {
      code: 'BAD_CARD_IMAGE',
      message,
    });
  }
});

const exportOf = (...applications) =>
  JSON.stringify({ tagId: '0a0b0c0d', iso7816: { applications } });

test("Metrodroid's export opens as the card that it dumped", () => {
  const card = newCard();
  repeat(6, () => card.ride());
  const { config, aid, fci, balance, records } = imageOf(card);
  const filesBy = nameOf =>
    Object.fromEntries(
      Object.entries(records).map(([sfi, list]) => [
        nameOf(sfi),
        {
          records: Object.fromEntries(
            list.map((hex, i) => [i + 1, hex.toLowerCase()]),
          ),
        },
      ]),
    );
  const purse = { appName: aid, appFci: fci };
  const files = {
    ...filesBy(sfi => `#d4100000030001:${sfi}`),
    ':df00': { fci: '00' },
  };

  for (const application of [
    ['ksx6924', { generic: { ...purse, sfiFiles: filesBy(String) }, balance }],
    ['tmoney', { generic: { ...purse, files }, balance: card.balance }],
  ]) {
    const text = exportOf(
      ['kr_ocap', { generic: { appName: 'a0000004520001', appFci: config } }],
      application,
    );
    assert.deepEqual(
      imageOf(cardFromImage(parseCardImage(text))),
      imageOf(card),
    );
  }
});

test("Metrodroid's export of another card, or in XML, is refused by name", () => {
  for (const [text, message] of [
    [exportOf(['calypso', { generic: {} }], null, 7), /no Korean transit card/],
    ['{"tagId": "0a", "mifareClassic": {}}', /no Korean transit card/],
    ['<?xml version="1.0"?><card/>', /export the card from Metrodroid as JSON/],
  ]) {
    assert.throws(() => parseCardImage(text), { message });
  }
});
