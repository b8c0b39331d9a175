import { sql } from 'kysely';
import {
  CODE_LENGTH,
  formatWon,
  SECOND,
  seoulMonth,
} from '../../../core/rules/index.js';
import { VERDICTS } from './verdicts.js';

const TABLE = 'sandbox.charges';
const WAITING = ['CODE', 'APPROVAL'];
const MAX_CODE_TRIES = 5;
const SLOW_ANSWER = 20 * SECOND;
const CODE_TEXTS = {
  ko: (amount, code) =>
    `[테스트 결제] ${amount} 결제 인증번호는 ${code}입니다.`,
  en: (amount, code) => `[Test payment] The code to pay ${amount} is ${code}.`,
};

const declined = reason => ({ status: 'DECLINED', reason });

/** A payment gateway with books of its own. It keeps no details, only a keyed hash. */
export function createSandboxGateway(ctx, sms) {
  const find = orderId =>
    ctx.db
      .selectFrom(TABLE)
      .selectAll()
      .where('orderId', '=', orderId)
      .executeTakeFirst();
  const change = (orderId, statuses, changes) =>
    ctx.db
      .updateTable(TABLE)
      .set(changes)
      .where('orderId', '=', orderId)
      .where('status', 'in', statuses)
      .returningAll();
  const enter = (db, values) =>
    db
      .insertInto(TABLE)
      .values({ createdAt: ctx.now(), ...values })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
  const codeHashOf = (orderId, code) => ctx.keyedHash('gateway', orderId, code);

  async function current(orderId) {
    const row = await find(orderId);
    if (WAITING.includes(row?.status) && row.expiresAt <= ctx.now()) {
      await change(orderId, WAITING, declined('PAYMENT_TIMED_OUT')).execute();
      return find(orderId);
    }
    return row;
  }

  function outcomeOf(row) {
    const isSlow =
      row?.quirk === 'SLOW' && ctx.now() - row.createdAt < SLOW_ANSWER;
    if (!row || (row.status === 'PAID' && isSlow)) {
      return { outcome: 'UNKNOWN' };
    }
    const { status, reason, remainder, orderId } = row;
    if (!WAITING.includes(status)) {
      const reference = `TEST-${orderId.slice(0, 8).toUpperCase()}`;
      return { outcome: status, reason, remainder, reference };
    }
    const page = `${ctx.settings.PUBLIC_URL}/sandbox/approvals/${orderId}`;
    const url = status === 'APPROVAL' ? page : null;
    return { outcome: 'ACTION', action: status, url, reason };
  }

  function judgeAndEnter(order, codeHash) {
    const { orderId, method, amount, details, expiresAt, returnUrl } = order;
    const { account: field, judge } = VERDICTS[method];
    const now = ctx.now();
    const entry = past => ({
      ...{ orderId, method, amount, expiresAt, returnUrl, codeHash },
      ...judge({ ...order, now, settings: ctx.settings }, past),
    });
    if (!field) {
      return enter(ctx.db, entry([]));
    }
    const account = ctx.keyedHash('gateway', method, details[field]);
    return ctx.transaction(async trx => {
      await sql`select pg_advisory_xact_lock(hashtext(${account}))`.execute(
        trx,
      );
      const past = await trx
        .selectFrom(TABLE)
        .selectAll()
        .where('account', '=', account)
        .execute();
      return enter(trx, { ...entry(past), account });
    });
  }

  const lookup = async ({ orderId }) => outcomeOf(await current(orderId));

  return {
    lookup,

    async charge(order) {
      const code = ctx.random.digits(CODE_LENGTH);
      const row = await judgeAndEnter(order, codeHashOf(order.orderId, code));
      if (row?.status === 'CODE') {
        await sms.send({
          to: order.details.phone ?? order.payerPhone,
          text: CODE_TEXTS[order.language](formatWon(order.amount), code),
        });
      }
      return row ? outcomeOf(row) : lookup(order);
    },

    async confirm({ orderId, code }) {
      const row = await current(orderId);
      if (row?.status === 'CODE') {
        const wrong =
          row.tries + 1 < MAX_CODE_TRIES
            ? { tries: row.tries + 1, reason: 'PAYMENT_CODE_WRONG' }
            : declined('PAYMENT_CODE_LOCKED');
        const right = { status: 'PAID', reason: null };
        const isRight = row.codeHash === codeHashOf(orderId, code);
        await change(orderId, ['CODE'], isRight ? right : wrong).execute();
      }
      return lookup({ orderId });
    },

    async refund({ orderId, amount }) {
      const cancelled = declined('PAYMENT_CANCELLED');
      await enter(ctx.db, { orderId, amount, ...cancelled });
      await change(orderId, WAITING, cancelled).execute();
      const row = await find(orderId);
      const monthTurned =
        row.method === 'PHONE_BILLING' &&
        seoulMonth(row.createdAt) !== seoulMonth(ctx.now());
      if (row.status === 'PAID' && (monthTurned || row.quirk === 'NO_REFUND')) {
        return { outcome: 'REFUSED' };
      }
      await change(orderId, ['PAID'], { status: 'REFUNDED' }).execute();
      return { outcome: 'REFUNDED' };
    },

    // What follows is the sandbox's own, and no part of the interface.

    approval: orderId =>
      current(orderId).then(row => row?.method === 'MOBILE_PAY' && row),

    async answer(orderId, approved) {
      await current(orderId);
      const verdict = approved
        ? { status: 'PAID' }
        : declined('PAYMENT_CANCELLED');
      await change(orderId, ['APPROVAL'], verdict).execute();
    },

    books: () =>
      ctx.db
        .selectFrom(TABLE)
        .select(['orderId', 'amount', 'status'])
        .where('status', 'not in', WAITING)
        .orderBy('seq')
        .execute(),
  };
}
