import {
  after,
  DAY,
  HOUR,
  MINUTE,
  Refusal,
  seoulDay,
  seoulTime,
} from '../../core/rules/index.js';
import { insertRow, updateById } from '../db/queries.js';

const LIMITS = [
  { declines: 5, span: HOUR },
  { declines: 10, span: DAY },
];
const GIVEN_UP = ['PAYMENT_CANCELLED', 'PAYMENT_TIMED_OUT'];

/** When these tries, newest first, stop filling a limit. */
const blockedUntil = tries =>
  Math.max(
    ...LIMITS.map(({ declines, span }) =>
      tries.length < declines ? 0 : +tries[declines - 1].createdAt + span,
    ),
  );

function tooManyDeclines(until, now) {
  const minute = Math.ceil(until / MINUTE) * MINUTE;
  return new Refusal('TOO_MANY_DECLINES', {
    time: seoulTime(minute),
    context: seoulDay(minute) === seoulDay(now) ? undefined : 'tomorrow',
  });
}

/**
 * Counts a payment against its payer's phone number, or refuses. An unfinished
 * one counts too, so that racing tries cannot pass a limit. The payer is locked.
 */
export async function countTry(ctx, trx, payer, paymentId) {
  const now = ctx.now();
  const phoneHash = ctx.keyedHash('payment tries', payer.phone);
  const tries = await trx
    .selectFrom('paymentTries')
    .select(['declined', 'createdAt'])
    .where('phoneHash', '=', phoneHash)
    .orderBy('createdAt', 'desc')
    .execute();
  const until = blockedUntil(tries.filter(({ declined }) => declined));
  if (until > now) {
    throw tooManyDeclines(until, now);
  }
  if (blockedUntil(tries) > now) {
    throw new Refusal('TOO_MANY_PAYMENTS');
  }
  await insertRow(trx, 'paymentTries', {
    id: paymentId,
    phoneHash,
    createdAt: now,
    expiresAt: after(now, DAY),
  });
}

/** A wrong code is a decline too, unless the right one follows. */
export async function noteDecline(trx, paymentId, reason) {
  if (reason && !GIVEN_UP.includes(reason)) {
    await updateById(trx, 'paymentTries', paymentId, { declined: true });
  }
}

export const releaseTry = (trx, paymentId, { isPaid }) =>
  trx
    .deleteFrom('paymentTries')
    .where('id', '=', paymentId)
    .$if(!isPaid, query => query.where('declined', '=', false))
    .execute();
