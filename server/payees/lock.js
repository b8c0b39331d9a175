import { findById } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import { lockUsers, stillSignedUp } from '../users/users.js';

export const isPayer = (payee, user) => payee.payerId === user.id;
export const isEither = (payee, user) =>
  isPayer(payee, user) || payee.userId === user.id;

/** Locks both people and reads the payee, if `plays(payee, caller)` and it has not ended. */
export async function lockPayee(trx, id, caller, plays) {
  const seen = orNotFound(await findById(trx, 'payees', id));
  orNotFound(plays(seen, caller));
  const [payer, owner] = await lockUsers(trx, seen.payerId, seen.userId);
  stillSignedUp(isPayer(seen, caller) ? payer : owner);
  const payee = await findById(trx, 'payees', id);
  orNotFound(payee && !payee.endedAt);
  return { payee, payer, owner };
}
