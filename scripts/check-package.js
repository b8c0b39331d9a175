// npm run test:package. Installs the project outside its checkout, both ways, and uses it.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { it } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { request } from 'undici';
import { createSimulatedCard, imageOf } from '../core/simulator/index.js';
import { createCallers, overHttp } from '../server/testing/callers.js';
import { runCommand, spawnServer } from '../server/testing/serverProcess.js';
import { ask, beginLoad, load, recharge } from '../server/testing/steps.js';

const CHECKOUT = path.resolve(import.meta.dirname, '..');

const run = async (cwd, file, ...args) =>
  (await promisify(execFile)(file, args, { cwd })).stdout;

const SOURCES = {
  async 'a tarball'(dir) {
    const output = await run(dir, 'npm', 'pack', CHECKOUT);
    return `./${output.trim().split('\n').at(-1)}`;
  },
  git: async () => `git+${pathToFileURL(CHECKOUT)}`,
};

async function fetchText(url) {
  const { statusCode, body } = await request(url);
  assert.equal(statusCode, 200, url);
  return body.text();
}

async function fetchPageAndScript(url) {
  const [, script] = (await fetchText(url)).match(/src="([^"]+\.js[^"]*)"/);
  await fetchText(new URL(script, url));
}

/** Recharges, asks, and leaves a load torn for a day. Gives that load's id. */
async function leaveTornLoad(url) {
  const callers = createCallers(overHttp(url));
  const [user, card] = [await callers.signIn(), callers.newCard()];
  await load(user, card, await recharge(user, card));
  assert.equal(card.balance, 10000);
  const { id } = await ask(user, { phone: callers.newPhone() }, card);
  await fetchPageAndScript(`${url}/r/${id}`);

  const torn = await recharge(user, card);
  await beginLoad(user, card, torn);
  await callers.call('POST', '/sandbox/clock', { advanceSeconds: 25 * 3600 });
  return torn.id;
}

async function checkContents(dir) {
  assert.ok(!existsSync(path.join(dir, 'node_modules/react-native')));
  const installed = path.join(dir, 'node_modules/transit-card-balance');
  const files = await readdir(installed, { recursive: true });
  const isForOurTests = file =>
    /^(?!node_modules).*(\btesting\/|\.test\.js$)/.test(file);
  assert.deepEqual(files.filter(isForOurTests), []);
  for (const provider of ['sms', 'gateway', 'issuer', 'supplier']) {
    await run(
      installed,
      process.execPath,
      `server/providers/${provider}/contract.js`,
    );
  }
}

async function runEveryCommand(dir) {
  const inDir = name => path.join(dir, name);
  const command = inDir('node_modules/.bin/transit-card');
  const env = { DATA_DIR: inDir('data'), STOPS_FILE: inDir('pack.json') };
  const ran = new Set();

  async function prints(pattern, args, code = 0) {
    args.forEach(word => ran.add(word));
    const result = await runCommand(env, args, command);
    assert.equal(result.code, code, result.stderr);
    assert.match(result.stdout, pattern);
    return result.stdout;
  }
  async function whileRunning(args, visit) {
    ran.add(args[0]);
    const server = await spawnServer(env, args, command);
    return visit(server.url).finally(server.stop);
  }

  const image = imageOf(createSimulatedCard({ balance: 12300 }));
  await writeFile(inDir('card.json'), JSON.stringify(image));
  await writeFile(
    inDir('stops.csv'),
    '버스정류장ID,버스정류장명\n0072001,가람시장\n',
  );
  await prints(/1 stop read/, [
    'stops',
    '--out',
    env.STOPS_FILE,
    `seoul=${inDir('stops.csv')}`,
  ]);
  await prints(/₩12,300/, [
    'card',
    inDir('card.json'),
    '--stops',
    env.STOPS_FILE,
  ]);
  await prints(/,.*,/, ['card', inDir('card.json'), '--csv']);

  const operator = (...args) => ['operator', '--sandbox', ...args];
  const id = await whileRunning(['serve', '--sandbox'], leaveTornLoad);
  await prints(/LOADED.*IN_REVIEW/s, operator('find', id));
  await whileRunning(['demo'], async url => {
    await fetchPageAndScript(url);
    await fetchPageAndScript(`${url}/app.html`);
    await prints(/Stuck money: ₩10,000/, operator('status'), 1);
    await prints(new RegExp(id), operator('cases'));
    await prints(
      /Returned: ₩10,000/,
      operator(
        'resolve',
        id,
        'refunded',
        '--by',
        'on-call',
        '--note',
        'Checked',
      ),
    );
    await prints(/on-call/, operator('record'));
    await prints(/CREDIT_CARD.*Differences: 0/s, operator('report', '--day'));
  });

  for (const group of [[], ['operator']]) {
    const help = await prints(/Commands:/, [...group, '--help']);
    const listed = help.match(/(?<=^ {2})(?!help)[a-z]+/gm);
    assert.deepEqual(
      listed.filter(name => !ran.has(name)),
      [],
    );
  }
}

for (const [name, prepareSource] of Object.entries(SOURCES)) {
  it(`installs from ${name} without React Native, and runs every command`, async t => {
    const dir = await mkdtemp(path.join(tmpdir(), 'transit-package-'));
    t.after(() => rm(dir, { recursive: true }));
    await writeFile(path.join(dir, 'package.json'), '{}');
    await run(dir, 'npm', 'install', '--no-audit', await prepareSource(dir));
    await checkContents(dir);
    await runEveryCommand(dir);
  });
}
