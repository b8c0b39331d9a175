import { checkMove, formatPhone, MOVES } from '../../core/rules/index.js';
import { updateById } from '../db/queries.js';
import { cancelTexts, queueText } from '../messages/outbox.js';

/** The texts that bring a request to its payer, apart from the reminder. */
export const FIRST_TEXTS = ['request', 'allowanceFailed'];
export const ASKING_TEXTS = [...FIRST_TEXTS, 'reminder'];

export const linkTo = (ctx, id) => `${ctx.settings.PUBLIC_URL}/r/${id}`;

/** What a text may say of a request: never the requester's name or message. */
const factsOf = (ctx, request, requester) => ({
  amount: request.amount,
  requester: formatPhone(requester.phone),
  link: linkTo(ctx, request.id),
});

export const textAbout = (ctx, trx, { request, requester }, to, name) =>
  queueText(ctx, trx, to, name, factsOf(ctx, request, requester), {
    about: request.id,
    until: ASKING_TEXTS.includes(name) ? request.expiresAt : undefined,
  });

/**
 * Every change of a request's status goes through here. Once it is answered, a text
 * that still waits to ask for it is no longer true.
 */
export async function moveRequest(trx, request, changes) {
  checkMove(MOVES.request, request.status, changes.status);
  if (request.status === 'SENT') {
    await cancelTexts(trx, request.id, ASKING_TEXTS);
  }
  return updateById(trx, 'requests', request.id, changes);
}

/** `parties` is the locked `{ request, requester, payer }`. */
export async function markDeclined(ctx, trx, parties) {
  const { request, requester, payer } = parties;
  await moveRequest(trx, request, {
    status: 'DECLINED',
    reason: 'DECLINED',
    endedAt: ctx.now(),
  });
  await textAbout(ctx, trx, parties, requester, 'requestDeclined');
  await textAbout(ctx, trx, parties, payer, 'youDeclined');
}

export async function markPayerGone(ctx, trx, parties) {
  await moveRequest(trx, parties.request, {
    status: 'DECLINED',
    reason: 'ACCOUNT_DELETED',
    endedAt: ctx.now(),
  });
  await textAbout(ctx, trx, parties, parties.requester, 'requestClosed');
}
