import { Refusal, seoulMonth } from '../../core/rules/index.js';
import { decrypt, encrypt } from '../encryption.js';
import { lockCaller } from '../users/users.js';

const hasExpired = (ctx, { validThrough }) =>
  validThrough !== null && validThrough < seoulMonth(ctx.now());

// A lapsed sign-in's row may not have been dropped yet.
const selectLive = (ctx, db) =>
  db
    .selectFrom('savedMethods')
    .innerJoin('sessions', 'sessions.tokenHash', 'savedMethods.sessionId')
    .selectAll('savedMethods')
    .where('sessions.expiresAt', '>', ctx.now());

const findLive = (ctx, db, id) =>
  selectLive(ctx, db).where('id', '=', id).executeTakeFirst();

function usable(ctx, saved) {
  if (!saved) {
    throw new Refusal('SAVED_METHOD_GONE');
  }
  if (hasExpired(ctx, saved)) {
    throw new Refusal('CREDIT_EXPIRED', { context: 'saved' });
  }
  return saved;
}

/** A method that can still pay, whoever asks. Only an allowance may skip the sign-in's check. */
export const requireSavedMethod = async (ctx, db, id) =>
  usable(ctx, await findLive(ctx, db, id));

/** A phone number can be swapped or reissued, so a method pays only from the sign-in that saved it. */
export async function requireOwnSavedMethod(ctx, db, caller, id) {
  const row = await findLive(ctx, db, id);
  const saved = row?.userId === caller.id ? row : undefined;
  if (saved && saved.sessionId !== caller.sessionId) {
    throw new Refusal('SAVED_ELSEWHERE');
  }
  return usable(ctx, saved);
}

export const billingKeyOf = (ctx, { orderId, encryptedKey }) =>
  decrypt(ctx, orderId, encryptedKey);

/**
 * Keeps the billing key that a payment brought, and resolves to the method's id,
 * or to null if its sign-in has ended meanwhile. Saving a card again renews it.
 */
export async function saveMethod(ctx, trx, payment, { billingKey, expiry }) {
  const session = await trx
    .selectFrom('sessions')
    .select('tokenHash')
    .where('tokenHash', '=', payment.savingSessionId)
    .forKeyShare()
    .executeTakeFirst();
  if (!session) {
    return null;
  }
  const key = {
    orderId: payment.id,
    encryptedKey: encrypt(ctx, payment.id, billingKey),
    validThrough: expiry && `20${expiry.slice(3)}-${expiry.slice(0, 2)}`,
  };
  const { id } = await trx
    .insertInto('savedMethods')
    .values({
      id: ctx.random.uuid(),
      userId: payment.payerId,
      sessionId: session.tokenHash,
      method: payment.method,
      label: payment.label,
      ...key,
    })
    .onConflict(conflict =>
      conflict.columns(['sessionId', 'method', 'label']).doUpdateSet(key),
    )
    .returning('id')
    .executeTakeFirst();
  return id;
}

/** The database then queues its key to be ended at the gateway. The user is locked. */
export const deleteSavedMethod = (trx, userId, id) =>
  trx
    .deleteFrom('savedMethods')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .execute();

/** Removing it again succeeds, but someone else's id is not found. */
export const removeSavedMethod = (ctx, caller, id) =>
  ctx.transaction(async trx => {
    await lockCaller(trx, caller);
    await deleteSavedMethod(trx, caller.id, id);
    if (await findLive(ctx, trx, id)) {
      throw new Refusal('NOT_FOUND');
    }
  });

export async function listSavedMethods(ctx, caller) {
  const rows = await selectLive(ctx, ctx.db)
    .where('savedMethods.userId', '=', caller.id)
    .orderBy('seq', 'desc')
    .execute();
  const items = rows.map(row => ({
    id: row.id,
    method: row.method,
    label: row.label,
    usable: row.sessionId === caller.sessionId,
    expired: hasExpired(ctx, row),
  }));
  return { items };
}
