import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { JOB_BATCH } from './db/queries.js';
import { sendTexts } from './messages/outbox.js';
import { sweepPayments } from './payments/progress.js';
import { dropUnpaidRecharges } from './recharges/create.js';
import { payRefunds, refundUnloaded } from './payments/refunds.js';
import { expireRequests } from './requests/end.js';
import { advanceOrders, dropExpiredVouchers } from './shop/fulfil.js';

const PAUSE_MS = 1000;
const EXPIRING_TABLES = [
  'sessions',
  'signInCodes',
  'quotas',
  'idempotencyKeys',
  'adTickets',
  'outbox',
];

const dropExpired = table => ({
  due: ctx =>
    sql`delete from ${sql.table(table)} where ctid = any(array(
          select ctid from ${sql.table(table)} where expires_at < ${ctx.now()}
          order by expires_at limit ${JOB_BATCH} for update skip locked
        )) returning 1`
      .execute(ctx.db)
      .then(({ rows }) => rows),
  run: async () => {},
});

// A job is `due(ctx)`, a batch of rows, and `run(ctx, row)`. Each is safe to
// run twice or on several processes at once.
export const JOBS = {
  sweepPayments,
  refundUnloaded,
  payRefunds,
  expireRequests,
  advanceOrders,
  sendTexts,
  dropUnpaidRecharges,
  dropExpiredVouchers,
  ...Object.fromEntries(
    EXPIRING_TABLES.map(table => [`drop ${table}`, dropExpired(table)]),
  ),
};

/** Runs one job until nothing is due, or a row fails and must wait its turn. */
export async function runJob(ctx, name, signal) {
  const { due, run } = JOBS[name];
  let more = true;
  while (more && !signal?.aborted) {
    const rows = await due(ctx);
    more = rows.length === JOB_BATCH;
    for (const row of rows) {
      try {
        await run(ctx, row);
      } catch (err) {
        ctx.log.error({ err, job: name }, 'job failed');
        more = false;
      }
    }
  }
}

export async function runDueJobs(ctx) {
  for (const name of Object.keys(JOBS)) {
    await runJob(ctx, name);
  }
}

/** Each job keeps its own pace, so a slow gateway holds up no text. Returns `stop`. */
export function scheduleJobs(ctx) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const repeat = async round => {
    while (!signal.aborted) {
      await ctx.inBackground(ctx.sandbox?.betweenClockMoves(round) ?? round());
      await sleep(PAUSE_MS, null, { signal }).catch(() => {});
    }
  };
  setMaxListeners(0, signal);
  const rounds = Object.keys(JOBS).map(name => () => runJob(ctx, name, signal));
  if (ctx.sandbox) {
    rounds.push(ctx.sandbox.syncClock);
  }
  const loops = rounds.map(repeat);
  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
}
