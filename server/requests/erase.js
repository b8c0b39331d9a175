import { sql } from 'kysely';
import { cancelTexts } from '../messages/outbox.js';
import { ON_BEHALF_TEXTS } from '../transitions/onBehalf.js';
import { markPayerGone } from '../transitions/requests.js';
import { lockUsers, stillSignedUp } from '../users/users.js';
import { unansweredBy } from './end.js';

/** Everyone who asked this user, was asked by them, or shares a recharge with them. */
async function relatedTo(db, { id, phone }) {
  const { rows } = await sql`
    select requester_id as id from requests where payer_phone = ${phone}
    union select users.id from requests join users on users.phone = payer_phone
      where requester_id = ${id}
    union select user_id from recharges where payer_id = ${id} and payer_id <> user_id
    union select payer_id from recharges where user_id = ${id}`.execute(db);
  return rows.map(row => row.id);
}

async function cancelTextsNaming(trx, { id }) {
  const waiting = table =>
    trx
      .selectFrom('outbox')
      .innerJoin(table, `${table}.id`, 'outbox.about')
      .select('about')
      .distinct()
      .where('outbox.dueAt', 'is not', null);
  const requests = await waiting('requests')
    .where('requesterId', '=', id)
    .execute();
  const recharges = await waiting('recharges')
    .where(eb => eb('userId', '=', id).or('payerId', '=', id))
    .execute();
  for (const { about } of requests) {
    await cancelTexts(trx, about);
  }
  for (const { about } of recharges) {
    await cancelTexts(trx, about, ON_BEHALF_TEXTS);
  }
}

async function leaveReceivedRequests(ctx, trx, user) {
  for (const request of await unansweredBy(ctx, trx, user).execute()) {
    const [requester] = await lockUsers(trx, request.requesterId);
    await markPayerGone(ctx, trx, { request, requester });
  }
  await trx
    .updateTable('requests')
    .set({ payerPhone: null })
    .where('payerPhone', '=', user.phone)
    .execute();
}

// With no kept reply, a repeated call is answered from what is left.
const dropRepliesQuoting = (trx, phone, userIds) =>
  trx
    .updateTable('idempotencyKeys')
    .set({ reply: null })
    .where('userId', 'in', userIds)
    .where('reply', 'like', `%"${phone}"%`)
    .execute();

/**
 * The first step of deleting an account: ends its requests, payees, allowances and
 * blocks. Locks the caller together with everyone whom that touches, so that two of
 * them can delete at once, and resolves to the locked caller.
 */
export async function endPayOnBehalf(ctx, trx, caller) {
  const userIds = [caller.id, ...(await relatedTo(trx, caller))];
  const user = stillSignedUp((await lockUsers(trx, ...userIds))[0]);

  await cancelTextsNaming(trx, user);
  await leaveReceivedRequests(ctx, trx, user);
  await dropRepliesQuoting(trx, user.phone, userIds);
  await trx.deleteFrom('requests').where('requesterId', '=', user.id).execute();
  await trx
    .deleteFrom('requestBlocks')
    .where('payerId', '=', user.id)
    .execute();
  await trx
    .deleteFrom('payees')
    .where(eb => eb('payerId', '=', user.id).or('userId', '=', user.id))
    .execute();
  return user;
}
