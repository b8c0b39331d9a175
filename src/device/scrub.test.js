import fc from 'fast-check';
import { scrub, scrubError } from './scrub';

test.each([
  '01012345678',
  '010-1234-5678',
  '010 1234 5678',
  '010.1234.5678',
  '010 - 1234 - 5678',
  '(010) 1234–5678',
  '+82 (0)10-1234-5678',
  '%2B82%2010%201234%205678',
  '０１０－１２３４－５６７８',
  '\u202d010\u20111234\u20115678\u202c',
  '010ㅡ1234ㅡ5678',
  '010\\n1234\\n5678',
  '1234-5678',
  '02-123-4567',
  '9999010000001234',
  '9999 0100 0000 1234',
  '99 99 01 00 00 00 12 34',
  '[153,153,1,0,0,0,18,52]',
  '6F31B02F001001089999010000001234',
])('%j is removed', spelling => {
  const scrubbed = scrub(`no match for ${spelling} here`);
  expect(scrubbed).toMatch(/^no match for .*\[removed\].* here$/);
  expect(scrubbed).not.toMatch(/[0-9０-９]{2}/);
});

test('no number survives whatever separates its digits', () => {
  const gap = fc.constantFrom('', ' ', '-', '.', ') ', ' – ', '\u00a0', '/');
  const digit = fc.tuple(fc.nat(9), gap).map(pair => pair.join(''));
  const number = fc.array(digit, { minLength: 8, maxLength: 19 });
  fc.assert(
    fc.property(number, digits => !/\d/.test(scrub(`x${digits.join('')}x`))),
    { seed: 1 },
  );
});

test.each([
  'charged 500,000 of 50000, status 6A82',
  'at readCard (address at index.android.bundle:1:2345678)',
])('%j is kept', text => {
  expect(scrub(text)).toBe(text);
});

test('a scrubbed error carries nothing else along', () => {
  const error = Object.assign(new TypeError('No user 010-1234-5678'), {
    code: 'NOT_FOUND',
    config: { data: '{"pinPrefix":"12"}' },
  });
  const copy = scrubError(error);

  expect(`${copy}`).toBe('TypeError: NOT_FOUND: No user [removed]');
  expect(copy.stack).toContain('scrub.test.js');
  expect(copy.stack).not.toContain('5678');
  expect(copy.config).toBeUndefined();
});

test.each([null, undefined, 'text', 7])('%p can be thrown', thrown => {
  expect(scrubError(thrown).message).toBe(String(thrown));
});
