import * as en from './en';
import * as ko from './ko';

const flatten = (words, path = []) =>
  typeof words === 'string'
    ? [[path.join('.'), words]]
    : Object.entries(words).flatMap(([key, value]) =>
        flatten(value, [...path, key]),
      );

const blanksByKey = language =>
  Object.fromEntries(
    flatten(language).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}/g))].sort(),
    ]),
  );

test('Korean and English have the same keys, with the same blanks to fill', () => {
  expect(blanksByKey(ko)).toEqual(blanksByKey(en));
});

test('no key has a plural suffix, which Hermes could not resolve', () => {
  const plural = /_(zero|one|two|few|many|other)$/;

  expect(flatten(en).filter(([key]) => plural.test(key))).toEqual([]);
});
