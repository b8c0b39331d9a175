// Runs the backup and restore commands of docs/server.md as they are written there.
import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { it } from 'node:test';
import { promisify } from 'node:util';
import { seoulDay } from '../core/rules/index.js';
import {
  createPostgresDatabase,
  POSTGRES_URL,
} from '../server/testing/database.js';
import { beginLoad, load, recharge } from '../server/testing/steps.js';
import { serviceForThisFile } from './testing/service.js';

const service = serviceForThisFile();

it('carries on from a restored backup, and reports the payment that came after it', async t => {
  const manual = await readFile(
    new URL('../docs/server.md', import.meta.url),
    'utf8',
  );
  const cwd = await mkdtemp(path.join(tmpdir(), 'transit-backup-'));
  t.after(() => rm(cwd, { recursive: true }));
  const follow = command =>
    promisify(exec)(manual.match(command)[0], {
      cwd,
      env: { PATH: process.env.PATH, ...service.settings },
    });

  const user = await service.signIn({ rewardCash: 5000 });
  const card = service.newCard();
  const torn = await recharge(user, card, { rewardPart: 3000 });
  const proof = await (await beginLoad(user, card, torn)).write();
  const waiting = await recharge(user, card);
  const backedUp = await service.operator('find', user.phone);
  await follow(/^pg_dump .*/m);
  const lost = await recharge(user, card);

  await service.stop();
  const empty = await createPostgresDatabase(POSTGRES_URL);
  t.after(empty.drop);
  service.settings.DATABASE_URL = empty.url;
  await follow(/^pg_restore .*/m);

  assert.deepEqual(await service.operator('find', user.phone), backedUp);
  const report = await service.operator(
    'report',
    '--day',
    seoulDay(lost.createdAt),
  );
  assert.match(
    report.stdout,
    new RegExp(
      `Differences: 1\\..*${lost.payment.id} +No such order +PAID`,
      's',
    ),
  );

  await service.restart();
  const settled = await user.post(`/recharges/${torn.id}/loaded`, { proof });
  const loaded = await load(user, card, waiting);
  assert.deepEqual(
    [settled.stage, loaded.stage, card.balance, await user.rewardCash()],
    ['LOADED', 'LOADED', 20000, 2000],
  );
});
