import { sql } from 'kysely';
import { after, REVIEW_AFTER } from '../../core/rules/index.js';
import { PAGE_SIZE } from '../db/queries.js';

/**
 * Everything whose stage is IN_REVIEW. `byGateway`, `byRewardCash` and `byCard`
 * are the won that the customer paid by each route, and is owed if it is refunded.
 */
function openCases(ctx) {
  const overdue = after(ctx.now(), -REVIEW_AFTER);
  const isUnsettled = sql`(a.status = 'UNKNOWN' or a.created_at < ${overdue})`;
  const cases = sql`(
    select 'LOAD' as kind, r.id, r.payer_id, r.method, r.amount,
           r.amount - r.reward_part as by_gateway, r.reward_part as by_reward_cash, 0 as by_card,
           a.created_at as since, a.terminal as evidence, r.card_number
    from recharges r join card_attempts a on a.id = r.attempt_id
    where r.status = 'LOADING' and ${isUnsettled}
    union all
    select 'REFUND', r.id, r.payer_id, r.method, r.amount,
           r.amount - r.reward_part, r.reward_part, 0,
           f.created_at, r.payment_id::text, null
    from refunds f join recharges r on r.id = f.id
    where f.status = 'STUCK'
    union all
    select 'PAYMENT', id, payer_id, method, charged + reward_part,
           charged, reward_part, 0,
           created_at, id::text, null
    from payments
    where due_at is not null and status in ('PENDING', 'CANCELLING') and created_at < ${overdue}
    union all
    select 'DEBIT', o.id, o.user_id, o.pay_with, o.amount,
           0, 0, o.amount,
           a.created_at, a.terminal, o.card_number
    from orders o join card_attempts a on a.id = o.attempt_id
    where o.status = 'DEBITING' and ${isUnsettled}
    union all
    select 'VOUCHER', id, user_id, pay_with, amount,
           0, amount * (pay_with = 'REWARD_CASH')::int, amount * (pay_with = 'CARD')::int,
           paid_at, product_id, null
    from orders
    where status = 'PAID' and paid_at < ${overdue})`;
  return ctx.db.selectFrom(cases.as('cases'));
}

const withCustomer = query =>
  query
    .innerJoin('users', 'users.id', 'cases.payerId')
    .selectAll('cases')
    .select('users.phone');

const onPage = (query, page) =>
  page ? query.limit(PAGE_SIZE).offset((page - 1) * PAGE_SIZE) : query;

/** Money that the server could not settle by itself, oldest first: all of it, or one `page`. */
export const listCases = (ctx, page) =>
  onPage(withCustomer(openCases(ctx)), page)
    .orderBy('since')
    .orderBy('cases.id')
    .execute();

export const findCase = (ctx, id) =>
  withCustomer(openCases(ctx)).where('cases.id', '=', id).executeTakeFirst();

export const countCases = ctx =>
  openCases(ctx)
    .select(({ fn }) => [
      fn.countAll().as('total'),
      fn.sum('amount').as('amount'),
    ])
    .executeTakeFirst();

export async function pageOfCases(ctx, { page }) {
  const { total } = await countCases(ctx);
  return { page, total, items: await listCases(ctx, page) };
}

/** Newest first. */
export async function pageOfResolutions(ctx, { page }) {
  const all = ctx.db.selectFrom('resolutions');
  const { total } = await all
    .select(({ fn }) => fn.countAll().as('total'))
    .executeTakeFirst();
  const items = await onPage(all, page)
    .selectAll()
    .orderBy('id', 'desc')
    .execute();
  return { page, total, items };
}
