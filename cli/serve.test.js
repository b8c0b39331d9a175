import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { it } from 'node:test';
import { createCallers, overHttp } from '../server/testing/callers.js';
import { runCommand, spawnServer } from '../server/testing/serverProcess.js';
import { beginLoad, recharge } from '../server/testing/steps.js';

async function scratch(t) {
  const dir = await mkdtemp(path.join(tmpdir(), 'transit-serve-'));
  t.after(() => rm(dir, { recursive: true }));
  return dir;
}

it('starts only with adapters and PostgreSQL, or as a sandbox', async () => {
  await assert.rejects(
    spawnServer({}, ['serve']),
    /Set SMS_ADAPTER.*DATABASE_URL.*--sandbox/,
  );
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
    const operator = async (...args) =>
      (await runCommand(env, ['operator', '--sandbox', ...args])).stdout;
    const whileRunning = await operator('find', user.phone);
    assert.match(whileRunning, new RegExp(`RECHARGE.*IN_REVIEW +${torn.id}`));
    await server.stop();

    assert.equal(await operator('find', user.phone), whileRunning);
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
