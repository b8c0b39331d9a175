import { sql } from 'kysely';
import {
  after,
  DAY,
  parseDate,
  seoulDay,
  seoulInstant,
  tryRule,
} from '../../core/rules/index.js';
import { compareWithGateway } from './reconcile.js';

/** Recharge payments by the day they were made, and refunds by the day they were done. */
async function totalsByMethod(ctx, { from, until }) {
  const { rows } = await sql`
    select method, sum(payments) as payments, sum(charged) as charged, sum(reward_part) as reward_part,
           sum(refunds) as refunds, sum(refunded) as refunded, sum(repaid) as repaid
    from (
      select method, 1 as payments, charged, reward_part, 0 as refunds, 0 as refunded, 0 as repaid
      from payments
      where status = 'PAID' and created_at >= ${from} and created_at < ${until}
      union all
      select p.method, 0, 0, 0, 1, p.charged * (f.route = 'METHOD')::int, p.charged * (f.route <> 'METHOD')::int
      from refunds f join recharges r on r.id = f.id join payments p on p.id = r.payment_id
      where f.done_at >= ${from} and f.done_at < ${until}
    ) entries
    group by method order by method`.execute(ctx.db);
  return rows;
}

const shopTotals = (ctx, { from, until }) =>
  ctx.db
    .selectFrom('orders')
    .select(({ fn }) => [
      'payWith',
      fn.countAll().as('orders'),
      fn.sum('amount').as('paid'),
      sql`sum(amount * (status = 'CANCELLED')::int)`.as('refunded'),
    ])
    .where('paidAt', '>=', from)
    .where('paidAt', '<', until)
    .groupBy('payWith')
    .orderBy('payWith')
    .execute();

/** One Seoul day's money, today's if no `day` is given. */
export async function reportDay(ctx, { day: typed = seoulDay(ctx.now()) }) {
  const day = tryRule(parseDate, typed).value;
  if (!day) {
    throw new Error(`--day takes a date such as 2027-03-02, not "${typed}".`);
  }
  const from = seoulInstant(day);
  const span = { from, until: after(from, DAY) };
  return {
    day,
    methods: await totalsByMethod(ctx, span),
    shop: await shopTotals(ctx, span),
    ...(await compareWithGateway(ctx, span)),
  };
}
