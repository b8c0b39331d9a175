import * as s from '../http/schemas.js';
import {
  requireOwnSavedMethod,
  requireSavedMethod,
} from '../savedMethods/savedMethods.js';

/** The optional fields of a body that say how to pay. */
export const choiceSchema = {
  details: s.details,
  save: s.boolean,
  savedMethodId: s.id,
};

/** How the caller wants to pay, as `openPayment` takes it. A saved method decides `method`. */
export async function readChoice(ctx, trx, caller, body) {
  const { method, rewardPart, details, save, savedMethodId: id } = body;
  if (id) {
    const savedMethod = await requireOwnSavedMethod(ctx, trx, caller, id);
    return { method: savedMethod.method, rewardPart, savedMethod };
  }
  const savingSessionId = save ? caller.sessionId : null;
  return { method, rewardPart, details, savingSessionId };
}

export async function allowanceChoice(ctx, trx, savedMethodId) {
  const savedMethod = await requireSavedMethod(ctx, trx, savedMethodId);
  return { method: savedMethod.method, savedMethod, byAllowance: true };
}
