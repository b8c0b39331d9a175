import { sql } from 'kysely';
import { SECOND, seoulMonth } from '../../../core/rules/index.js';
import { VERDICTS } from './verdicts.js';

const TABLE = 'sandbox.charges';
const SLOW_ANSWER = 20 * SECOND;

/** An order in one of these has been accepted, and no money has moved yet. */
export const WAITING = ['CODE', 'APPROVAL'];

export const declined = reason => ({ status: 'DECLINED', reason });
export const referenceOf = orderId =>
  `TEST-${orderId.slice(0, 8).toUpperCase()}`;

/** The books that both sandbox gateways keep. They hold no details, only a label and a keyed hash. */
export function createBooks(ctx) {
  const select = db => db.selectFrom(TABLE).selectAll();
  const find = orderId =>
    select(ctx.db).where('orderId', '=', orderId).executeTakeFirst();
  const summaries = () =>
    ctx.db
      .selectFrom(TABLE)
      .select(['orderId', 'amount', 'status'])
      .orderBy('seq');

  /** Resolves to the order, or to nothing if its status was not one of `statuses`. */
  const change = (orderId, statuses, changes) =>
    ctx.db
      .updateTable(TABLE)
      .set(changes)
      .where('orderId', '=', orderId)
      .where('status', 'in', statuses)
      .returningAll()
      .executeTakeFirst();

  /** Resolves to the new order, or to nothing if its id is taken. */
  const enter = (values, db = ctx.db) =>
    db
      .insertInto(TABLE)
      .values({ createdAt: ctx.now(), ...values })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();

  return {
    change,
    enter,

    async current(orderId) {
      const row = await find(orderId);
      if (WAITING.includes(row?.status) && row.expiresAt <= ctx.now()) {
        await change(orderId, WAITING, declined('PAYMENT_TIMED_OUT'));
        return find(orderId);
      }
      return row;
    },

    isStillSlow: ({ status, quirk, createdAt }) =>
      status === 'PAID' &&
      quirk === 'SLOW' &&
      ctx.now() - createdAt < SLOW_ANSWER,

    /** Judges an order by its details, and enters it with `columnsFor(verdict)` on top. */
    judgeAndEnter(order, columnsFor) {
      const { orderId, method, amount, details, expiresAt } = order;
      const { account: field, judge, label } = VERDICTS[method];
      const now = ctx.now();
      function entry(past) {
        const verdict = judge({ ...order, now, settings: ctx.settings }, past);
        return {
          ...{ orderId, method, amount, expiresAt, label: label?.(order) },
          ...verdict,
          ...columnsFor(verdict),
        };
      }
      if (!field) {
        return enter(entry([]));
      }
      const account = ctx.keyedHash('gateway', method, details[field]);
      return ctx.transaction(async trx => {
        await sql`select pg_advisory_xact_lock(hashtext(${account}))`.execute(
          trx,
        );
        const past = await select(trx).where('account', '=', account).execute();
        return enter({ ...entry(past), account }, trx);
      });
    },

    /** Returns an order's money if it holds any. Resolves to false if that is refused. */
    async refund({ orderId, method, status, quirk, createdAt }) {
      const monthTurned =
        method === 'PHONE_BILLING' &&
        seoulMonth(createdAt) !== seoulMonth(ctx.now());
      if (status === 'PAID' && (monthTurned || quirk === 'NO_REFUND')) {
        return false;
      }
      await change(orderId, ['PAID'], { status: 'REFUNDED' });
      return true;
    },

    list: () => summaries().where('status', 'not in', WAITING).execute(),

    transactions: ({ from, until }) =>
      summaries()
        .where('status', 'in', ['PAID', 'REFUNDED'])
        .where('createdAt', '>=', from)
        .where('createdAt', '<', until)
        .execute(),
  };
}
