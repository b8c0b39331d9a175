import { statusIn, updateById } from '../db/queries.js';
import { lockCaller } from '../users/users.js';

const OWN_TABLES = {
  sessions: 'userId',
  idempotencyKeys: 'userId',
  adTickets: 'userId',
  requests: 'requesterId',
  requestBlocks: 'payerId',
  walletItems: 'userId',
};

// PAID ones fall due for the usual refund now; LOADING ones if they turn out not to be loaded.
const bringRefundsForward = (ctx, trx, user) =>
  trx
    .updateTable('recharges')
    .set({ refundAt: ctx.now() })
    .where(statusIn('PAID', 'LOADING'))
    .where(eb =>
      eb('userId', '=', user.id).or(
        eb('payerId', '=', user.id).and('payerId', '<>', eb.ref('userId')),
      ),
    )
    .execute();

async function leaveReceivedRequests(ctx, trx, user) {
  const received = trx
    .updateTable('requests')
    .where('payerPhone', '=', user.phone);
  await received
    .set({ status: 'DECLINED', reason: 'ACCOUNT_DELETED', endedAt: ctx.now() })
    .where('status', '=', 'SENT')
    .where('paying', '=', false)
    .where('expiresAt', '>', ctx.now())
    .execute();
  await received.set({ payerPhone: null }).execute();
}

// A payer's kept reply quotes the request. Without it, a repeat finds the request gone.
const dropPayersReplies = (trx, user) =>
  trx
    .updateTable('idempotencyKeys')
    .from('recharges')
    .set({ reply: null })
    .where('recharges.userId', '=', user.id)
    .whereRef('idempotencyKeys.userId', '=', 'recharges.payerId')
    .whereRef('idempotencyKeys.subjectId', '=', 'recharges.paymentId')
    .execute();

const expireVouchersAway = (trx, user) =>
  trx
    .updateTable('vouchers')
    .from('orders')
    .set(eb => ({ dueAt: eb.ref('vouchers.expiresAt') }))
    .whereRef('orders.id', '=', 'vouchers.id')
    .where('orders.userId', '=', user.id)
    .execute();

/** Money rows stay so that they can settle, with nothing in them that names the person. */
export const deleteAccount = (ctx, caller) =>
  ctx.transaction(async trx => {
    const user = await lockCaller(trx, caller);
    await bringRefundsForward(ctx, trx, user);
    await leaveReceivedRequests(ctx, trx, user);
    await dropPayersReplies(trx, user);
    await expireVouchersAway(trx, user);
    for (const table of ['recharges', 'orders']) {
      await trx
        .updateTable(table)
        .set({ cardNumber: null })
        .where('userId', '=', user.id)
        .execute();
    }
    for (const [table, owner] of Object.entries(OWN_TABLES)) {
      await trx.deleteFrom(table).where(owner, '=', user.id).execute();
    }
    await updateById(trx, 'users', user.id, {
      phone: null,
      displayName: null,
      deletedAt: ctx.now(),
    });
  });
