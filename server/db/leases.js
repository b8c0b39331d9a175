import { after, HOUR, SECOND } from '../../core/rules/index.js';

/** How long other processes leave a claimed row alone. */
export const LEASE = 80 * SECOND;
// Provider calls stop this long before the lease ends, so that their answer can be recorded.
const TIME_TO_RECORD = 15 * SECOND;

/** A quarter of the time since `since`, so waits grow steadily with no count of tries to store. */
export const backoff = (since, now, { min = 15 * SECOND, max = HOUR } = {}) =>
  Math.min(max, Math.max(min, Math.round((now - since) / 4)));

const claim = (ctx, table, limit) =>
  ctx.db
    .with(
      cte => cte('due').materialized(),
      db =>
        db
          .selectFrom(table)
          .select('id')
          .where('dueAt', '<=', ctx.now())
          .orderBy('dueAt')
          .orderBy('id')
          .limit(limit)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable(table)
    .set({ dueAt: after(ctx.now(), LEASE) })
    .where('id', 'in', eb => eb.selectFrom('due').select('id'))
    .returningAll()
    .execute();

/**
 * A job over the rows of `table` whose `dueAt` has come. Claiming a row moves
 * its `dueAt` to the end of its lease, so it comes round again if the process dies.
 *
 * `run(ctx, row)` finishes a row by clearing `dueAt`, or sets the next one itself.
 * If it throws or does neither, the row waits for `retryAfter(row, now)`.
 */
export const leasedJob = ({
  table,
  run,
  retryAfter = (row, now) => backoff(row.createdAt, now),
}) => ({
  table,
  due: (ctx, limit) => claim(ctx, table, limit),
  async run(ctx, row) {
    try {
      await run({ ...ctx, deadline: after(row.dueAt, -TIME_TO_RECORD) }, row);
    } finally {
      const now = ctx.now();
      await ctx.db
        .updateTable(table)
        .set({ dueAt: after(now, retryAfter(row, now)) })
        .where('id', '=', row.id)
        .where('dueAt', '=', row.dueAt)
        .execute();
    }
  },
});
