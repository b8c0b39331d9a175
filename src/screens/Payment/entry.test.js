import { PAYMENT_METHODS, tryRule } from '../../../core/rules/index.js';
import { afterTyping, isPastMending } from './entry';

const [number, expiry] = PAYMENT_METHODS.CREDIT_CARD.fields;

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
