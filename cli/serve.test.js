import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { it } from 'node:test';
import { promisify } from 'node:util';
import { buildApp } from '../server/app.js';
import { createContext } from '../server/context.js';
import { readSettings } from '../server/settings.js';
import { createCallers, overHttp } from '../server/testing/callers.js';
import { openTestDatabase } from '../server/testing/database.js';
import { CLI, spawnServer } from '../server/testing/serverProcess.js';
import { beginLoad, recharge } from '../server/testing/steps.js';

async function scratch(t) {
  const dir = await mkdtemp(path.join(tmpdir(), 'transit-serve-'));
  t.after(() => rm(dir, { recursive: true }));
  return dir;
}

const realMoney = adapter => ({
  SMS_ADAPTER: adapter,
  GATEWAY_ADAPTER: adapter,
  ISSUER_ADAPTER: adapter,
  SUPPLIER_ADAPTER: adapter,
  DATABASE_URL: 'postgres://localhost/unused',
  PUBLIC_URL: 'https://localhost',
  SECRET: 's'.repeat(32),
  LOG_LEVEL: 'silent',
});

it('starts only with adapters and PostgreSQL, or as a sandbox on loopback', async () => {
  await assert.rejects(
    spawnServer({}, ['serve']),
    /Set SMS_ADAPTER.*--sandbox/,
  );
  assert.throws(
    () => readSettings({ ...realMoney('a.js'), DATABASE_URL: '' }),
    /Set DATABASE_URL/,
  );
  assert.equal(readSettings({}, { sandbox: true }).HOST, '127.0.0.1');
});

it('uses the named adapters, and then has no sandbox routes', async t => {
  const adapter = path.join(await scratch(t), 'adapter.mjs');
  await writeFile(
    adapter,
    'export default () => ({ cardTypes: async () => [] });',
  );
  const { pool, drop } = await openTestDatabase();
  const ctx = await createContext(readSettings(realMoney(adapter)), { pool });
  t.after(() => ctx.close().then(drop));
  const app = await buildApp(ctx);

  assert.deepEqual((await app.inject('/service')).json(), {
    sandbox: false,
    cardTypes: [],
  });
  assert.doesNotMatch(app.printRoutes({ commonPrefix: false }), /sandbox/);
});

it('locks the embedded database, reopens it whole after SIGKILL, and serves the operator', async t => {
  const env = { DATA_DIR: await scratch(t) };
  let server = await spawnServer(env);
  try {
    const callers = createCallers(request => overHttp(server.url)(request));
    const user = await callers.signIn();
    await assert.rejects(spawnServer(env), /Another process is using/);

    const card = callers.newCard();
    const torn = await recharge(user, card);
    await beginLoad(user, card, torn);
    const confirmed = [];
    const pay = async () => {
      while (
        confirmed.push((await recharge(user, callers.newCard())).id) !== 20
      ) {}
      await server.stop('SIGKILL');
    };
    await Promise.allSettled([pay(), pay(), pay()]);

    server = await spawnServer(env);
    for (const id of confirmed) {
      assert.equal((await user.get(`/recharges/${id}`)).status, 'PAID');
    }
    await callers.call('POST', '/sandbox/clock', { advanceSeconds: 25 * 3600 });
    await server.stop();

    const operator = async (...args) =>
      (
        await promisify(execFile)(
          process.execPath,
          [CLI, 'operator', '--sandbox', ...args],
          { env },
        )
      ).stdout;
    assert.match(
      await operator('cases'),
      new RegExp(`${torn.id}.*LOAD.*₩10,000`),
    );
    await operator(
      'resolve',
      torn.id,
      'refunded',
      '--by',
      'on-call',
      '--note',
      'Not in the file',
    );
    assert.match(
      await operator('record'),
      /refunded.*on-call.*Not in the file/,
    );
  } finally {
    await server.stop();
  }
});
