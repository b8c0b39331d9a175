import { PAYMENT_METHODS, tryRule } from '../../../core/rules/index.js';
import { afterTyping, isPastMending, whileTyping } from './entry';

const [number, expiry] = PAYMENT_METHODS.CREDIT_CARD.fields;

test('a card number is spaced as it grows, and left alone when edited within', () => {
  expect(whileTyping(number, '4242', '42424')).toBe('4242 4');
  expect(whileTyping(number, '', '4242-4242-4242-4242')).toBe(
    '4242 4242 4242 4242',
  );
  expect(whileTyping(number, '4242 4242', '424 4242')).toBe('424 4242');
  expect(whileTyping(number, '4242', '4242x')).toBe('4242x');
});

test('an expiry is shown as it was understood, or as typed if it was not', () => {
  expect(afterTyping(expiry, '3 / 2035')).toBe('03/35');
  expect(afterTyping(expiry, '13/35')).toBe('13/35');
});

test.each([
  ['4242 42', false],
  ['4242 4242 4242 425', false],
  ['4242 4242 4242 4241', true],
  ['4242 4242 4242 4242 4', true],
  ['42x', true],
])('mid-entry, "%s" is pointed out: %s', (text, expected) => {
  expect(isPastMending(tryRule(number.parse, text).refusal, text)).toBe(
    expected,
  );
});
