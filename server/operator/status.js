import { after, HOUR, MINUTE } from '../../core/rules/index.js';
import { statusIn } from '../db/queries.js';
import { JOBS } from '../jobs.js';
import { countCases } from './cases.js';

const LATE_AFTER = MINUTE;

/** Calls whose last try failed. On a quiet service, one stray failure is soon forgotten. */
const failingCalls = ctx =>
  ctx.db
    .selectFrom('providerFailures')
    .selectAll()
    .where(eb =>
      eb('lastAt', '>', after(ctx.now(), -5 * MINUTE)).or(
        eb('lastAt', '>', after(ctx.now(), -2 * HOUR)).and('failures', '>=', 3),
      ),
    )
    .orderBy('call')
    .execute();

const countLate = (ctx, rows, dueColumn) =>
  rows
    .select(({ fn }) => [
      fn.countAll().as('rows'),
      fn.min(dueColumn).as('since'),
    ])
    .where(dueColumn, '<', after(ctx.now(), -LATE_AFTER))
    .executeTakeFirst();

async function backlogs(ctx) {
  const unloaded = ctx.db
    .selectFrom('recharges')
    .where(statusIn('PAID'))
    .where('refundReason', 'is', null);
  const all = [
    { job: 'refundUnloaded', ...(await countLate(ctx, unloaded, 'refundAt')) },
  ];
  for (const [job, { table }] of Object.entries(JOBS)) {
    if (table) {
      all.push({
        job,
        ...(await countLate(ctx, ctx.db.selectFrom(table), 'dueAt')),
      });
    }
  }
  return all.filter(backlog => backlog.rows > 0);
}

export async function readStatus(ctx) {
  const cases = await countCases(ctx);
  const failing = await failingCalls(ctx);
  const late = await backlogs(ctx);
  const ok = cases.total + failing.length + late.length === 0;
  return { ok, cases, failing, backlogs: late };
}
