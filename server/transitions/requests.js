import { formatPhone } from '../../core/rules/index.js';
import { findById, updateById } from '../db/queries.js';
import { queueText } from '../messages/outbox.js';

export const linkTo = (ctx, id) => `${ctx.settings.PUBLIC_URL}/r/${id}`;

/** What a text may say of a request: never the requester's name or message. */
export const factsOf = (ctx, request, requester) => ({
  amount: request.amount,
  requester: formatPhone(requester.phone),
  link: linkTo(ctx, request.id),
});

/** Keeps a request in step with the recharge that pays for it. */
export async function followRecharge(ctx, trx, { recharge, owner, payer }) {
  const request = await findById(trx, 'requests', recharge.requestId);
  const change = changes => updateById(trx, 'requests', request.id, changes);
  const facts = factsOf(ctx, request, owner);
  const endedAt = ctx.now();

  if (recharge.status === 'CREATED') {
    await change({ paying: true, rechargeId: recharge.id });
  } else if (recharge.status === 'FAILED') {
    await change({ paying: false });
  } else if (recharge.status === 'PAID' && request.status === 'SENT') {
    await change({ paying: false, status: 'PAID', paidAt: recharge.paidAt });
    await queueText(ctx, trx, owner, 'requestPaid', facts);
    await queueText(ctx, trx, payer, 'youPaid', facts);
  } else if (recharge.status === 'LOADED') {
    await change({ status: 'LOADED', endedAt });
  } else if (recharge.status === 'REFUNDED') {
    await change({ status: 'EXPIRED', reason: 'REFUNDED', endedAt });
    await queueText(ctx, trx, owner, 'requestRefunded', facts);
  }
}
