// Reads every card image in some folders and compares it with its "expected" field.
import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { program } from 'commander';
import { readImageFile } from '../cli/card.js';

/** Leaves out the fields that `expected` does not speak of. */
function shapedLike(expected, actual) {
  if (Array.isArray(expected) && Array.isArray(actual)) {
    return actual.map((row, index) => shapedLike(expected[index], row));
  }
  if (expected && actual && typeof expected === 'object') {
    const keys = Object.keys(expected);
    return Object.fromEntries(
      keys.map(key => [key, shapedLike(expected[key], actual[key])]),
    );
  }
  return actual;
}

async function replay(file) {
  const { image, result } = await readImageFile(file);
  assert.ok(image.expected, 'the image has no "expected" field');
  assert.deepEqual(shapedLike(image.expected, result), image.expected);
}

async function imagesIn(folder) {
  const names = (await readdir(folder)).filter(name => name.endsWith('.json'));
  assert.ok(names.length > 0, `${folder} holds no card image`);
  return names.sort().map(name => join(folder, name));
}

const folders = program.argument('<folders...>').parse().args;
const files = (await Promise.all(folders.map(imagesIn))).flat();
let failed = 0;
for (const file of files) {
  try {
    await replay(file);
    console.log(`ok    ${file}`);
  } catch (error) {
    failed++;
    console.log(`FAIL  ${file}\n${error.message}`);
  }
}
console.log(`${files.length - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
