import { involves } from '../db/involves.js';
import { statusIn } from '../db/queries.js';
import { integer, object } from '../http/schemas.js';
import { countWaiting } from '../requests/view.js';

export const stakesSchema = object({
  rewardCash: integer,
  requestsSent: integer,
  requestsWaiting: integer,
  ownVouchers: integer,
  toRefund: integer,
  unconfirmed: integer,
  issuing: integer,
});

async function aggregate(query, expression) {
  const { value } = await query
    .select(({ fn }) => expression(fn).as('value'))
    .executeTakeFirst();
  return Number(value);
}
const count = query => aggregate(query, fn => fn.countAll());
const total = query => aggregate(query, fn => fn.sum('amount'));

/** What deleting the account would cost. `toRefund`, `unconfirmed` and `issuing` are won. */
export async function countStakes(ctx, user) {
  const { db } = ctx;
  const recharges = db.selectFrom('recharges');
  const orders = db.selectFrom('orders').where('userId', '=', user.id);
  const loading = recharges
    .where('userId', '=', user.id)
    .where(statusIn('LOADING'));
  return {
    rewardCash: user.rewardCash,
    requestsSent: await count(
      db.selectFrom('requests').where('requesterId', '=', user.id),
    ),
    requestsWaiting: await countWaiting(ctx, user),
    ownVouchers: await count(
      orders
        .innerJoin('vouchers', 'vouchers.id', 'orders.id')
        .where('recipientPhone', 'is', null)
        .where('used', '=', false)
        .where('vouchers.expiresAt', '>', ctx.now()),
    ),
    toRefund: await total(
      recharges.where(involves(user.id)).where(statusIn('PAID')),
    ),
    unconfirmed:
      (await total(loading)) +
      (await total(orders.where(statusIn('DEBITING')))),
    issuing: await total(orders.where(statusIn('PAID'))),
  };
}
