import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { it } from 'node:test';
import { colors, tones } from '../../src/constants/colors.js';
import words from './text/index.js';

const assets = new URL('assets/', import.meta.url);
const css = readdirSync(assets)
  .filter(name => name.endsWith('.css'))
  .map(name => readFileSync(new URL(name, assets), 'utf8'))
  .join('');

it("uses the app's colours and no others", () => {
  const COLOUR = /#[0-9a-f]{3,8}\b|rgba?\(.+?\)/;
  const named = [...css.matchAll(`--([\\w-]+): (${COLOUR.source});`)];
  assert.equal(named.length, [...css.matchAll(COLOUR.source)].length);
  assert.ok(named.length > 0);
  for (const [, name, value] of named) {
    const [base, tint] = name.split('-');
    const inApp = tint ? tones[base].tint : colors[base];
    assert.equal(value, inApp.toLowerCase(), name);
  }
});

it('has every phrase in both languages', () => {
  const shapeOf = value =>
    typeof value === 'object'
      ? Object.entries(value).map(([key, inner]) => [key, shapeOf(inner)])
      : typeof value;
  assert.deepEqual(shapeOf(words.ko), shapeOf(words.en));
});
