import assert from 'node:assert/strict';
import { it } from 'node:test';
import { after, MINUTE, SECOND } from '../../core/rules/index.js';
import { queueText } from '../messages/outbox.js';
import { sendSms } from '../providers/sms/calls.js';
import { serverForThisFile } from '../testing/testServer.js';
import { LEASE, leasedJob } from './leases.js';
import { findById, updateById } from './queries.js';

const server = serverForThisFile();

async function claimedRow(job) {
  const { ctx } = server;
  await ctx.db.deleteFrom('outbox').execute();
  const to = { phone: server.newPhone(), language: 'en' };
  await queueText(ctx, ctx.db, to, 'signInCode');
  return (await job.due(ctx, 1))[0];
}
const later = span => ({
  ...server.ctx,
  now: () => after(server.ctx.now(), span),
});

it('keeps a row from other processes until its lease ends, and then from the first', async () => {
  const job = leasedJob({ table: 'outbox', run: async () => {} });
  const row = await claimedRow(job);
  assert.deepEqual(await job.due(later(LEASE - 1), 1), []);
  const [taken] = await job.due(later(LEASE), 1);

  await job.run(later(LEASE), row);
  assert.deepEqual(await findById(server.ctx.db, 'outbox', row.id), taken);
});

it('leaves a row alone once its run has said when it is due', async () => {
  const run = (ctx, { id }) =>
    updateById(ctx.db, 'outbox', id, { dueAt: null });
  const job = leasedJob({ table: 'outbox', run });
  await job.run(server.ctx, await claimedRow(job));
  assert.deepEqual(await job.due(later(2 * LEASE), 1), []);
});

it('cuts off provider calls before the lease ends, however many a row makes', async t => {
  let elapsed = 0;
  let calls = 0;
  const sms = { send: () => new Promise(() => calls++) };
  const ctx = {
    ...server.ctx,
    now: () => after(server.ctx.now(), elapsed),
    providers: { sms },
  };
  const job = leasedJob({
    table: 'outbox',
    async run(leased) {
      t.mock.timers.enable({ apis: ['setTimeout'] });
      for (const wait of [MINUTE, 5 * SECOND, 0]) {
        const sending = sendSms(leased, { to: '+821020001000', text: 'Hello' });
        elapsed += wait;
        t.mock.timers.tick(wait);
        await assert.rejects(sending, { name: 'TimeoutError' });
      }
      t.mock.timers.reset();
    },
  });
  await job.run(ctx, await claimedRow(job));
  assert.equal(calls, 2);
  assert.ok(elapsed < LEASE);
});
