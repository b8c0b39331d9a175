import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newCard } from '../card/testing/cards.js';
import { imageOf, parseCardImage } from './index.js';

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
