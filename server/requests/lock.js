import { Refusal } from '../../core/rules/index.js';
import { lockUsers, stillSignedUp } from '../users/users.js';
import { findById } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';

export const isRequester = (request, user) => request.requesterId === user.id;
export const isPayer = (request, user) => request.payerPhone === user.phone;

/** A payment that began in time is allowed to finish. */
export const hasLapsed = (ctx, request) =>
  request.status === 'SENT' &&
  !request.paying &&
  request.expiresAt <= ctx.now();

/** Locks both people and reads the request, if `plays(request, caller)`. */
export async function lockRequest(trx, id, caller, plays) {
  const seen = orNotFound(await findById(trx, 'requests', id));
  orNotFound(plays(seen, caller));
  const [requester, user] = await lockUsers(trx, seen.requesterId, caller.id);
  const request = orNotFound(await findById(trx, 'requests', id));
  return { request, requester, caller: stillSignedUp(user) };
}

export function checkOpen(ctx, request) {
  if (request.paying) {
    throw new Refusal('REQUEST_BEING_PAID');
  }
  if (hasLapsed(ctx, request) || request.reason === 'TIMED_OUT') {
    throw new Refusal('REQUEST_EXPIRED');
  }
  if (['PAID', 'LOADED'].includes(request.status)) {
    throw new Refusal('ALREADY_PAID');
  }
  if (request.status !== 'SENT') {
    throw new Refusal('REQUEST_CLOSED');
  }
}
