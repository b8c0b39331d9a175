import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import { JOB_BATCH } from './db/queries.js';
import { sendTexts } from './messages/outbox.js';
import { endBillingKeys } from './payments/billingKeys.js';
import { sweepPayments } from './payments/progress.js';
import { dropUnpaidRecharges } from './recharges/create.js';
import { payRefunds, refundUnloaded } from './payments/refunds.js';
import { expireRequests } from './requests/end.js';
import { advanceOrders, dropExpiredVouchers } from './shop/fulfil.js';

const PAUSE_MS = 1000;
const BATCH_WAIT_MS = 500;
/** How many rows of one job a process may have waiting on a provider. */
export const MAX_IN_FLIGHT = 200;
const EXPIRING_TABLES = [
  'sessions',
  'signInCodes',
  'quotas',
  'idempotencyKeys',
  'adTickets',
  'outbox',
  'paymentTries',
  'guardianRequests',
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

// A job is `due(ctx, limit)`, a batch of rows, and `run(ctx, row)`. Each is safe
// to run on several processes at once. One that calls a provider is a `leasedJob`.
export const JOBS = {
  sweepPayments,
  refundUnloaded,
  payRefunds,
  endBillingKeys,
  expireRequests,
  advanceOrders,
  sendTexts,
  dropUnpaidRecharges,
  dropExpiredVouchers,
  ...Object.fromEntries(
    EXPIRING_TABLES.map(table => [`drop ${table}`, dropExpired(table)]),
  ),
};

const isLeased = job => Boolean(job.table);

/** Resolves to whether the row ran without an error. */
async function runRow(ctx, job, row) {
  try {
    await job.run(ctx, row);
    return true;
  } catch (err) {
    const name = Object.keys(JOBS).find(key => JOBS[key] === job);
    ctx.log.error({ err, job: name }, 'job failed');
    return false;
  }
}

/** Runs a job's due rows one at a time, in a fixed order, until none is left. */
export async function runJob(ctx, job, signal) {
  // A lease starts at the claim, so a leased row is claimed only when its turn comes.
  const limit = isLeased(job) ? 1 : JOB_BATCH;
  let more = true;
  while (more && !signal?.aborted) {
    const rows = await job.due(ctx, limit);
    more = rows.length === limit;
    for (const row of rows) {
      // With no lease, a row that failed would be due again at once.
      if (!(await runRow(ctx, job, row)) && !isLeased(job)) {
        more = false;
      }
    }
  }
}

export async function runDueJobs(ctx) {
  for (const job of Object.values(JOBS)) {
    await runJob(ctx, job);
  }
}

/** Shutting down waits for `work`, and so does a move of the sandbox's clock. */
const track = (ctx, work) =>
  ctx.inBackground(ctx.sandbox?.betweenClockMoves(work) ?? work());

/**
 * Returns a round of a leased job. A batch's rows all start together. The next
 * batch waits for them only briefly, so rows that hang hold up no others.
 */
function concurrentRound(ctx, job, signal) {
  let inFlight = 0;
  const runBatch = rows =>
    Promise.all(
      rows.map(row => runRow(ctx, job, row).finally(() => inFlight--)),
    );

  return async () => {
    let more = true;
    while (more && inFlight < MAX_IN_FLIGHT && !signal.aborted) {
      const limit = Math.min(JOB_BATCH, MAX_IN_FLIGHT - inFlight);
      more = false;
      inFlight += limit;
      const batch = track(ctx, async () => {
        const rows = await job
          .due(ctx, limit)
          .finally(() => (inFlight -= limit));
        inFlight += rows.length;
        more = rows.length === limit;
        await runBatch(rows);
      });
      await pTimeout(batch, { milliseconds: BATCH_WAIT_MS, message: false });
    }
  };
}

/** Each job keeps its own pace, so a slow gateway holds up no text. Returns `stop`. */
export function scheduleJobs(ctx) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const repeat = async round => {
    while (!signal.aborted) {
      await round();
      await sleep(PAUSE_MS, null, { signal }).catch(() => {});
    }
  };
  setMaxListeners(0, signal);
  const rounds = Object.values(JOBS).map(job =>
    isLeased(job)
      ? concurrentRound(ctx, job, signal)
      : () => track(ctx, () => runJob(ctx, job, signal)),
  );
  rounds.push(() => track(ctx, () => ctx.providerHealth.save(ctx)));
  if (ctx.sandbox) {
    rounds.push(() => track(ctx, ctx.sandbox.syncClock));
  }
  const loops = rounds.map(repeat);
  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
}
