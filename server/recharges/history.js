import { sql } from 'kysely';
import { seoulMonth } from '../../core/rules/index.js';
import { involves } from '../db/involves.js';
import { newestFirst, toPage } from '../db/queries.js';
import * as s from '../http/schemas.js';
import { findRecharges, presentRecharge } from './view.js';

export const monthSchema = s.object({
  month: s.string,
  paid: s.integer,
  received: s.integer,
});

const MONTH = sql`to_char(created_at at time zone interval '9 hours', 'YYYY-MM')`;

/** What the user paid, and what others paid for them, in whole Seoul months. Refunds are left out. */
async function totalsOf(db, { id }, months) {
  const rows = await db
    .selectFrom('recharges')
    .select([
      MONTH.as('month'),
      sql`sum(amount) filter (where payer_id = ${id})`.as('paid'),
      sql`sum(amount) filter (where payer_id <> ${id})`.as('received'),
    ])
    .where(involves(id))
    .where('paidAt', 'is not', null)
    .where('refundReason', 'is', null)
    .where(MONTH, 'in', months)
    .groupBy('month')
    .execute();
  return months.map(month => {
    const totals = rows.find(row => row.month === month);
    return { month, paid: totals?.paid ?? 0, received: totals?.received ?? 0 };
  });
}

/** A page of history, newest first, with the totals of each month that it touches. */
export async function listRecharges(ctx, viewer, before) {
  const rows = await findRecharges(ctx.db, viewer.user, query =>
    newestFirst(query, 'recharges', before),
  );
  const page = toPage(
    rows.sort((a, b) => b.seq - a.seq),
    row => presentRecharge(ctx, viewer, row),
  );
  const months = [
    ...new Set(page.items.map(({ createdAt }) => seoulMonth(createdAt))),
  ];
  return {
    ...page,
    months: months.length ? await totalsOf(ctx.db, viewer.user, months) : [],
  };
}
