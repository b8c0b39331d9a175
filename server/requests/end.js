import { addBlock, removeBlockOf } from '../blocks/blocks.js';
import { JOB_BATCH, statusIn } from '../db/queries.js';
import { textStatus } from '../messages/outbox.js';
import { clearAllowances } from '../payees/allowances.js';
import {
  ASKING_TEXTS,
  markDeclined,
  moveRequest,
  textAbout,
} from '../transitions/requests.js';
import { findUserByPhone, lockUsers } from '../users/users.js';
import { checkOpen, isPayer, isRequester, lockRequest } from './lock.js';

/** The payer's account or, if they have none, enough to text them. */
export const payerOf = async (db, { payerPhone }, requester) =>
  (await findUserByPhone(db, payerPhone)) ?? {
    phone: payerPhone,
    language: requester.language,
  };

const unpaidRequests = db =>
  db.selectFrom('requests').where(statusIn('SENT')).where('paying', '=', false);

/** The requests that this payer can still pay or decline. */
export const unansweredBy = (ctx, db, payer) =>
  unpaidRequests(db)
    .selectAll()
    .where('payerPhone', '=', payer.phone)
    .where('expiresAt', '>', ctx.now())
    .orderBy('seq');

const asParty = (plays, work) => (ctx, caller, id) =>
  ctx.transaction(async trx =>
    work(ctx, trx, await lockRequest(trx, id, caller, plays)),
  );

export const declineRequest = asParty(isPayer, async (ctx, trx, locked) => {
  const { request, requester, caller: payer } = locked;
  if (request.status !== 'DECLINED') {
    checkOpen(ctx, request);
    await markDeclined(ctx, trx, { request, requester, payer });
  }
});

export const withdrawRequest = asParty(
  isRequester,
  async (ctx, trx, locked) => {
    const { request, requester } = locked;
    if (request.reason === 'WITHDRAWN') {
      return;
    }
    checkOpen(ctx, request);
    await moveRequest(trx, request, {
      status: 'EXPIRED',
      reason: 'WITHDRAWN',
      endedAt: ctx.now(),
    });
    const { text } = await trx
      .selectFrom('requests')
      .select(textStatus('requests.id', ASKING_TEXTS).as('text'))
      .where('id', '=', request.id)
      .executeTakeFirst();
    // A payer who never got the request is not told of its end.
    if (text !== 'NOT_SENT') {
      const payer = await payerOf(trx, request, requester);
      await textAbout(ctx, trx, locked, payer, 'requestWithdrawn');
    }
  },
);

/**
 * Also stops their allowances and declines their open requests. One that is being
 * paid is declined if that payment fails.
 */
export const blockRequester = asParty(isPayer, async (ctx, trx, locked) => {
  const { requester, caller: payer } = locked;
  await addBlock(ctx, trx, payer, requester.phone);
  await clearAllowances(trx, { payerId: payer.id, userId: requester.id });
  const open = await unansweredBy(ctx, trx, payer)
    .where('requesterId', '=', requester.id)
    .execute();
  for (const request of open) {
    await markDeclined(ctx, trx, { request, requester, payer });
  }
});

export const unblockRequester = asParty(isPayer, (ctx, trx, locked) =>
  removeBlockOf(ctx, trx, locked.caller, locked.requester.phone),
);

const lapsedRequests = (ctx, db) =>
  unpaidRequests(db).where('expiresAt', '<=', ctx.now()).orderBy('expiresAt');

/** The caller holds the requester's lock. */
export async function expireLapsed(ctx, trx, requester) {
  const lapsed = await lapsedRequests(ctx, trx)
    .selectAll()
    .where('requesterId', '=', requester.id)
    .execute();
  for (const request of lapsed) {
    await moveRequest(trx, request, {
      status: 'EXPIRED',
      reason: 'TIMED_OUT',
      endedAt: request.expiresAt,
    });
    const parties = { request, requester };
    await textAbout(ctx, trx, parties, requester, 'requestExpired');
  }
}

export const expireRequests = {
  due: ctx =>
    lapsedRequests(ctx, ctx.db)
      .select('requesterId')
      .limit(JOB_BATCH)
      .execute(),
  run: (ctx, { requesterId }) =>
    ctx.transaction(async trx => {
      const [requester] = await lockUsers(trx, requesterId);
      await expireLapsed(ctx, trx, requester);
    }),
};
