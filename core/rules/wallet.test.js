import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  applyWalletEdits,
  hasExpired,
  parseBarcode,
  parseWalletExpiry,
  parseWalletName,
  tryRule,
} from './index.js';

function outcome(rule, ...input) {
  const { value, refusal } = tryRule(rule, ...input);
  return refusal ? refusal.code : value;
}

describe('a barcode', () => {
  for (const [format, typed, expected] of [
    ['EAN13', '4 006381 333931', '4006381333931'],
    ['EAN13', '００３６０００２９１４５２', '0036000291452'],
    ['EAN13', '4006381333932', 'BARCODE_CHECK_DIGIT'],
    ['EAN13', '0 36000 29145 2', '0036000291452'],
    ['EAN13', '400638133393', 'BARCODE_CHECK_DIGIT'],
    ['EAN13', '40063813339', 'WRONG_LENGTH'],
    ['EAN13', '400638133393A', 'DIGITS_ONLY'],
    ['CODE128', ' 0012-ab CD\u00a0\n', '0012-ab CD'],
    ['QR', ' A1 ', ' A1 '],
    ['CODE128', '7'.repeat(33), 'TEXT_TOO_LONG'],
    ['CODE128', '１２３', 'BARCODE_CHARACTER'],
    ['CODE128', '  ', 'REQUIRED'],
    ['QR', '~'.repeat(500), '~'.repeat(500)],
    ['QR', '~'.repeat(501), 'TEXT_TOO_LONG'],
    ['QR', 'café', 'BARCODE_CHARACTER'],
    ['QR', 'A1\n', 'BARCODE_HIDDEN_CHARACTER'],
  ]) {
    it(`${format} ${JSON.stringify(typed.slice(0, 16))} (${
      typed.length
    })`, () => assert.equal(outcome(parseBarcode, typed, format), expected));
  }

  it('is refused with the character at fault, or its place', () => {
    const cause = typed => tryRule(parseBarcode, typed, 'QR').refusal.values;
    assert.deepEqual(cause('AB🎁쿠폰'), { character: '🎁' });
    assert.deepEqual(cause('AB\u200bC'), { place: 3 });
  });
});

describe('a wallet item', () => {
  it('needs a name, and may have no expiry', () => {
    assert.equal(outcome(parseWalletName, ' 동네  빵집\n'), '동네 빵집');
    assert.equal(outcome(parseWalletName, ' '), 'REQUIRED');
    assert.equal(outcome(parseWalletName, 'x'.repeat(41)), 'TEXT_TOO_LONG');
    assert.equal(outcome(parseWalletExpiry, ' '), null);
    assert.equal(outcome(parseWalletExpiry, '2031. 7. 9.'), '2031-07-09');
  });

  it('expires when its last day ends in Seoul', () => {
    const item = { expiry: '2031-07-09' };
    assert.equal(hasExpired(item, '2031-07-09T14:59:59Z'), false);
    assert.equal(hasExpired(item, '2031-07-09T15:00:00Z'), true);
    assert.equal(hasExpired({ expiry: null }, new Date()), false);
  });
});

describe('edits from two phones', () => {
  const edit = (revision, replaces, name) => ({
    id: 'x',
    revision,
    replaces,
    fields: name ? { name } : null,
  });
  const after = (...edits) =>
    applyWalletEdits([], [edit('0', null, 'old'), ...edits]).map(
      ({ id, name }) => `${id} ${name}`,
    );

  it('keep both versions, and each goes on from its own', () => {
    const clash = [edit('a', '0', 'A'), edit('b', '0', 'B')];
    assert.deepEqual(after(...clash), ['x A', 'b B']);
    assert.deepEqual(after(...clash, edit('c', 'b', 'C')), ['x A', 'b C']);
    assert.deepEqual(after(...clash, edit('c', 'b')), ['x A']);
  });

  it('let an edit beat a delete, whichever comes first', () => {
    const [change, removal] = [edit('a', '0', 'A'), edit('b', '0')];
    assert.deepEqual(after(change, removal), ['x A']);
    assert.deepEqual(after(removal, change), ['x A']);
  });
});
