import { lockUsers } from '../users/users.js';
import { JOB_BATCH, statusIn, updateById } from '../db/queries.js';
import { queueText } from '../messages/outbox.js';
import { addBlock, removeBlock } from './blocks.js';
import { factsOf } from '../transitions/requests.js';
import {
  checkOpen,
  hasLapsed,
  isPayer,
  isRequester,
  lockRequest,
} from './lock.js';

const end = (ctx, trx, request, status, reason) =>
  updateById(trx, 'requests', request.id, {
    status,
    reason,
    endedAt: ctx.now(),
  });

async function decline(ctx, trx, { request, requester, caller }) {
  await end(ctx, trx, request, 'DECLINED', 'DECLINED');
  const facts = factsOf(ctx, request, requester);
  await queueText(ctx, trx, requester, 'requestDeclined', facts);
  await queueText(ctx, trx, caller, 'youDeclined', facts);
}

const asParty = (plays, work) => (ctx, caller, id) =>
  ctx.transaction(async trx =>
    work(ctx, trx, await lockRequest(trx, id, caller, plays)),
  );

export const declineRequest = asParty(isPayer, async (ctx, trx, locked) => {
  if (locked.request.status !== 'DECLINED') {
    checkOpen(ctx, locked.request);
    await decline(ctx, trx, locked);
  }
});

export const withdrawRequest = asParty(
  isRequester,
  async (ctx, trx, locked) => {
    if (locked.request.reason !== 'WITHDRAWN') {
      checkOpen(ctx, locked.request);
      await end(ctx, trx, locked.request, 'EXPIRED', 'WITHDRAWN');
    }
  },
);

/** Also declines this request, if it is still open. */
export const blockRequester = asParty(isPayer, async (ctx, trx, locked) => {
  const { request, requester, caller } = locked;
  await addBlock(ctx, trx, caller, requester.phone);
  if (
    request.status === 'SENT' &&
    !request.paying &&
    !hasLapsed(ctx, request)
  ) {
    await decline(ctx, trx, locked);
  }
});

export const unblockRequester = asParty(isPayer, (ctx, trx, locked) =>
  removeBlock(ctx, trx, locked.caller, locked.requester.phone),
);

const lapsed = (ctx, query) =>
  query
    .where(statusIn('SENT'))
    .where('paying', '=', false)
    .where('expiresAt', '<=', ctx.now());

/** The caller holds the requester's lock. */
export const expireLapsed = (ctx, trx, requesterId) =>
  lapsed(ctx, trx.updateTable('requests'))
    .where('requesterId', '=', requesterId)
    .set(eb => ({
      status: 'EXPIRED',
      reason: 'TIMED_OUT',
      endedAt: eb.ref('expiresAt'),
    }))
    .execute();

export const expireRequests = {
  due: ctx =>
    lapsed(ctx, ctx.db.selectFrom('requests'))
      .select('requesterId')
      .orderBy('expiresAt')
      .limit(JOB_BATCH)
      .execute(),
  run: (ctx, { requesterId }) =>
    ctx.transaction(async trx => {
      await lockUsers(trx, requesterId);
      await expireLapsed(ctx, trx, requesterId);
    }),
};
