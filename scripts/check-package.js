// npm run test:package. Installs the project outside its checkout, both ways, and uses it.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { it } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { request } from 'undici';
import { createSimulatedCard, imageOf } from '../core/simulator/index.js';
import { createCallers, overHttp } from '../server/testing/callers.js';
import { spawnServer } from '../server/testing/serverProcess.js';
import { ask, load, recharge } from '../server/testing/steps.js';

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

async function rechargeAndAsk(url) {
  const callers = createCallers(overHttp(url));
  const [user, card] = [await callers.signIn(), callers.newCard()];
  await load(user, card, await recharge(user, card));
  assert.equal(card.balance, 10000);
  const { id } = await ask(user, { phone: callers.newPhone() }, card);
  await fetchPageAndScript(`${url}/r/${id}`);
}

for (const [name, prepareSource] of Object.entries(SOURCES)) {
  it(`installs from ${name} without React Native, and runs`, async t => {
    const dir = await mkdtemp(path.join(tmpdir(), 'transit-package-'));
    t.after(() => rm(dir, { recursive: true }));
    await writeFile(path.join(dir, 'package.json'), '{}');
    await run(dir, 'npm', 'install', '--no-audit', await prepareSource(dir));
    assert.ok(!existsSync(path.join(dir, 'node_modules/react-native')));
    const command = path.join(dir, 'node_modules/.bin/transit-card');

    const image = imageOf(createSimulatedCard({ balance: 12300 }));
    await writeFile(path.join(dir, 'card.json'), JSON.stringify(image));
    assert.match(await run(dir, command, 'card', 'card.json'), /₩12,300/);

    async function whileRunning(args, visit) {
      const env = { DATA_DIR: path.join(dir, 'data') };
      const server = await spawnServer(env, args, command);
      await visit(server.url).finally(server.stop);
    }
    await whileRunning(['serve', '--sandbox'], rechargeAndAsk);
    await whileRunning(['demo'], async url => {
      await fetchPageAndScript(url);
      await fetchPageAndScript(`${url}/app.html`);
    });
  });
}
