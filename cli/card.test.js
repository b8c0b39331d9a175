import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { statementCsv } from '../core/card/statement/index.js';
import { createSimulatedCard, imageOf } from '../core/simulator/index.js';
import { printCard, readImageFile } from './card.js';

function commuterImage(type) {
  const card = createSimulatedCard({ type, balance: 20_000 });
  card.ride({ at: '2026-03-02T08:10:00+09:00', extraFare: 100 });
  return imageOf(card);
}

async function folderWith(t, files) {
  const folder = await mkdtemp(join(tmpdir(), 'cards-'));
  t.after(() => rm(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    await writeFile(join(folder, name), JSON.stringify(content));
  }
  return folder;
}

async function printed(t, image, options) {
  const folder = await folderWith(t, { 'card.json': image });
  const log = t.mock.method(console, 'log', () => {});
  await printCard(join(folder, 'card.json'), options);
  return log.mock.calls[0].arguments[0];
}

test('prints a table in Seoul time, with station names', async t => {
  const table = await printed(t, commuterImage());
  assert.match(table, /^Balance +₩18,350$/m);
  assert.match(table, /^No date on card +RECHARGE +₩20,000 +₩20,000$/m);
  assert.match(
    table,
    /^2026-03-02 08:10 +Seoul Metro +Seoul Station \(Line 4\) +Gangnam \(Line 2\) +₩1,650 +₩1,650$/m,
  );
  assert.match(table, /^2026-03 +₩1,650 +₩1,650$/m);
});

test('prints no balance for a pass', async t => {
  const table = await printed(t, commuterImage('CLIMATE_PASS'));
  assert.match(table, /^Balance +None \(period pass\)$/m);
});

test('prints JSON', async t => {
  const result = JSON.parse(await printed(t, commuterImage(), { json: true }));
  assert.deepEqual([result.balance, result.rides[0].fare], [18_350, 1650]);
});

test("prints the app's statement", async t => {
  const file = join(
    await folderWith(t, { 'card.json': commuterImage() }),
    'card.json',
  );
  const cli = fileURLToPath(new URL('index.js', import.meta.url));
  const options = ['--csv', '--month', '2026.3', '--language', 'ko'];
  const { stdout } = spawnSync(process.execPath, [
    cli,
    'card',
    file,
    ...options,
  ]);
  const { result } = await readImageFile(file);
  assert.equal(
    String(stdout),
    statementCsv(result, { month: '2026-03', language: 'ko' }),
  );
  assert.match(
    String(stdout),
    /2026-03-02,08:10,교통 요금,서울교통공사,서울역,강남,1650/,
  );
  await assert.rejects(
    printCard(file, { csv: true, month: '03/2026' }),
    /like 2027-01/,
  );
});

test('names the file and what is wrong with it', async t => {
  const folder = await folderWith(t, {
    'list.json': [],
    'bank.json': { aid: 'A0000000031010', fci: '6F00' },
  });
  for (const [name, message] of [
    ['absent.json', /absent.json: there is no such file/],
    ['.', /this is a folder/],
    ['list.json', /list.json: Not a card image: it must be a JSON object/],
    ['bank.json', /bank.json: Card type not supported/],
  ]) {
    await assert.rejects(printCard(join(folder, name)), { message });
  }
});

test('the replay fails an image that does not give what it expects', async t => {
  const expecting = expected => ({ ...commuterImage(), expected });
  const folder = await folderWith(t, {
    'right.json': expecting({ balance: 18_350, rides: [{ fare: 1650 }] }),
    'wrong-fare.json': expecting({ rides: [{ fare: 1550 }] }),
    'wrong-count.json': expecting({ rides: [] }),
  });
  const script = new URL('../scripts/replay-cards.js', import.meta.url);
  const run = spawnSync(process.execPath, [fileURLToPath(script), folder]);
  assert.match(String(run.stdout), /\n1 passed, 2 failed\n$/);
  assert.equal(run.status, 1);
});
