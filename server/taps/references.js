// The issuer's reference to a write may hold the card's number, so it is stored encrypted.
import { updateById } from '../db/queries.js';
import { decrypt, encrypt, isEncrypted } from '../encryption.js';

export const encryptReference = (ctx, attemptId, reference) =>
  encrypt(ctx, attemptId, JSON.stringify(reference));

// Version 0.1 stored it as plain JSON, and a migration does not have the secret.
export const referenceOf = (ctx, { id, reference }) =>
  JSON.parse(isEncrypted(reference) ? decrypt(ctx, id, reference) : reference);

/** Encrypts any plain reference of a user's unsettled writes, which outlive their account. */
export async function encryptAttemptsOf(ctx, trx, userId) {
  const attemptIdsIn = table =>
    trx.selectFrom(table).select('attemptId').where('userId', '=', userId);
  const attempts = await trx
    .selectFrom('cardAttempts')
    .select(['id', 'reference'])
    .where('id', 'in', attemptIdsIn('recharges').union(attemptIdsIn('orders')))
    .where('reference', 'is not', null)
    .execute();
  for (const { id, reference } of attempts) {
    if (!isEncrypted(reference)) {
      await updateById(trx, 'cardAttempts', id, {
        reference: encrypt(ctx, id, reference),
      });
    }
  }
}
