import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { groupAsTyped, isFullyTyped } from './entry.js';
import { codeAfterTyping, PAYMENT_METHODS } from './index.js';

const fieldOf = path => {
  const [method, name] = path.split('.');
  return PAYMENT_METHODS[method].fields.find(field => field.name === name);
};

/** Presses one key after another, until the focus would move on. */
function type({ layout }, keys) {
  let shown = '';
  for (const key of keys) {
    assert.ok(!isFullyTyped(layout, shown), `moved on at "${shown}"`);
    shown = groupAsTyped(layout, shown, shown + key);
  }
  return shown;
}

describe('typing key by key', () => {
  for (const [path, keys, shown, movesOn] of [
    ['CREDIT_CARD.number', '4242424242424242', '4242 4242 4242 4242', true],
    ['CREDIT_CARD.number', '4242-4242-4242-4242', '4242 4242 4242 4242', true],
    ['CREDIT_CARD.number', '378282246310005', '3782 8224 6310 005', false],
    ['CREDIT_CARD.expiry', '1235', '12/35', true],
    ['CREDIT_CARD.expiry', '12 / 2035', '12/2035', true],
    ['CREDIT_CARD.expiry', '3/35', '3/35', true],
    ['CREDIT_CARD.expiry', '335', '335', false],
    ['CREDIT_CARD.pinPrefix', '07', '07', true],
    ['CREDIT_CARD.birthDate', '19880229', '19880229', false],
    ['CREDIT_CARD.birthDate', '1988.2.29', '1988.2.29', false],
    ['CREDIT_CARD.birthDate', '1208100001', '120-81-00001', false],
    ['PHONE_BILLING.phone', '01098765432', '010-9876-5432', true],
    ['PHONE_BILLING.phone', '+821098765432', '+821098765432', false],
    ['PHONE_BILLING.residentPrefix', '8802291', '880229-1', false],
    ['CULTURELAND.pin', '418100000000000001', '4181 0000 0000 000001', false],
  ]) {
    it(`shows ${keys} as ${shown}, and means the same`, () => {
      const field = fieldOf(path);
      assert.equal(type(field, keys), shown);
      assert.equal(field.parse(shown), field.parse(keys));
      assert.equal(isFullyTyped(field.layout, shown), movesOn);
    });
  }

  it('leaves a number alone that is edited within', () => {
    assert.equal(groupAsTyped('sixteen', '4242 4242', '424 4242'), '424 4242');
  });
});

describe('a code field', () => {
  for (const [before, text, code] of [
    ['75', '754', '754'],
    ['754', '75', '75'],
    ['75', '75754016', '754016'],
    ['75', '75754 016', '754016'],
    ['75', '754016', '754016'],
    ['12', '754016', '754016'],
    [
      '7',
      '7[교통카드 잔액] 5,000원 인증번호 ７５４\ufe0f０１６ (3분)',
      '754016',
    ],
    ['75', '75x', '75'],
  ]) {
    it(`holding "${before}" reads ${JSON.stringify(text)} as ${code}`, () => {
      assert.equal(codeAfterTyping(before, text), code);
    });
  }

  it('refuses too many digits in place of sending some of them', () => {
    assert.throws(() => codeAfterTyping('', '010-9876-5432'), {
      code: 'WRONG_LENGTH',
    });
  });
});
