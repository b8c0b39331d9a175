// Work for the jobs, and how they cope with it: shared by their tests and their benchmark.
import assert from 'node:assert/strict';
import { mock } from 'node:test';
import { sql } from 'kysely';
import { MINUTE, SECOND } from '../../core/rules/index.js';
import { queueText } from '../../server/messages/outbox.js';
import { replace, times } from '../../server/testing/steps.js';
import { eventually, hang, slow } from './service.js';

/** Paid recharges, each of its own user, whose time to be loaded has run out. Gives their ids, which their payments share. */
export async function addUnloadedRecharges({ db, outside }, count) {
  const ids = Array.from({ length: count }, () => outside.ctx.random.uuid());
  const each = sql`unnest(${ids}::uuid[]) id`;
  await sql`
    insert into sandbox.charges (order_id, method, amount, status, created_at)
    select id, 'CREDIT_CARD', 10000, 'PAID', now() from ${each}`.execute(
    outside.ctx.db,
  );
  await sql`
    with people as (
      insert into users (id, language, created_at) select id, 'ko', now() from ${each}
    ), unloaded as (
      insert into recharges (id, user_id, payer_id, payment_id, card_type, card_balance, amount,
                             reward_part, method, status, created_at, paid_at, refund_at)
      select id, id, id, id, 'TMONEY', 0, 10000, 0, 'CREDIT_CARD', 'PAID', now(), now(), now()
      from ${each}
    )
    insert into payments (id, recharge_id, payer_id, method, charged, reward_part, status, created_at, expires_at)
    select id, id, id, 'CREDIT_CARD', 10000, 0, 'PAID', now(), now() from ${each}`.execute(
    db,
  );
  return ids;
}

const untilNone = query =>
  eventually(
    async () =>
      assert.deepEqual(await query.select('id').limit(1).execute(), []),
    10 * MINUTE,
  );

export const untilRefunded = ({ db }, id) =>
  untilNone(
    db
      .selectFrom('recharges')
      .where('status', '=', 'PAID')
      .$if(Boolean(id), all => all.where('id', '=', id)),
  );

async function whileReplaced(provider, name, standIn, work) {
  const replaced = replace({ mock }, provider, name, standIn);
  return work(replaced.mock).finally(() => replaced.mock.restore());
}

export function refundBacklog(service, count) {
  let waiting = 0;
  let mostAtOnce = 0;
  const counted = (real, order) => {
    mostAtOnce = Math.max(mostAtOnce, ++waiting);
    return slow(300)(real, order).finally(() => waiting--);
  };
  return whileReplaced(
    service.providers.gateway,
    'refund',
    counted,
    async refund => {
      await addUnloadedRecharges(service, count);
      const start = performance.now();
      await untilRefunded(service);
      const seconds = (performance.now() - start) / SECOND;
      return {
        perSecond: count / seconds,
        calls: refund.callCount(),
        mostAtOnce,
      };
    },
  );
}

export const textBacklog = (service, count) =>
  whileReplaced(service.providers.sms, 'send', slow(2 * SECOND), async send => {
    const { db, outside } = service;
    await db.transaction().execute(trx =>
      times(count, code => {
        const to = { phone: service.newPhone(), language: 'ko' };
        return queueText(outside.ctx, trx, to, 'signInCode', { code });
      }),
    );
    await untilNone(db.selectFrom('outbox').where('dueAt', 'is not', null));
    const reached = new Set(send.calls.map(call => call.arguments[0].to)).size;
    return { reached, sentTwice: send.callCount() - reached };
  });

/** The seconds that one healthy refund takes behind `count` whose calls hang. */
export function healthyBehindHanging(service, count) {
  let hanging;
  const some = async (real, order) =>
    (await hanging).includes(order.orderId) ? hang() : real(order);
  return whileReplaced(service.providers.gateway, 'refund', some, async () => {
    hanging = addUnloadedRecharges(service, count);
    await hanging;
    const [healthy] = await addUnloadedRecharges(service, 1);
    const start = performance.now();
    await untilRefunded(service, healthy);
    return (performance.now() - start) / SECOND;
  });
}
