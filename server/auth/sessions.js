import { createHash } from 'node:crypto';
import { after, DAY, Refusal } from '../../core/rules/index.js';
import { updateById } from '../db/queries.js';
import { lockUsers } from '../users/users.js';
import { redeemCode } from './codes.js';
import { recordConsent } from './consent.js';

const IDLE_LIFETIME = 90 * DAY;

const hashOf = token => createHash('sha256').update(token).digest('base64url');

const findOrCreateUser = (ctx, trx, phone, language) =>
  trx
    .insertInto('users')
    .values({ id: ctx.random.uuid(), phone, language, createdAt: ctx.now() })
    .onConflict(conflict => conflict.column('phone').doUpdateSet({ language }))
    .returningAll()
    .executeTakeFirst();

const lockExistingUser = (trx, phone) =>
  trx
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('NO_ACCOUNT'));

/**
 * Trades `proof`, a one-time code, for a token. Makes the account if there is
 * none, unless `existingOnly`, and records `consent` if it is given.
 */
export async function signIn(ctx, proof, options = {}) {
  const { lifetime = IDLE_LIFETIME, existingOnly, consent } = options;
  const phone = await redeemCode(ctx, proof);
  const token = ctx.random.hex(32);
  const user = await ctx.transaction(async trx => {
    const account = existingOnly
      ? await lockExistingUser(trx, phone)
      : await findOrCreateUser(ctx, trx, phone, proof.language);
    await trx
      .insertInto('sessions')
      .values({
        tokenHash: hashOf(token),
        userId: account.id,
        expiresAt: after(ctx.now(), lifetime),
      })
      .execute();
    return consent ? recordConsent(ctx, trx, account, consent) : account;
  });
  return { token, user };
}

async function refuseToken(ctx, tokenHash) {
  const deleted = await ctx.db
    .selectFrom('deletedSessions')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return new Refusal(deleted ? 'ACCOUNT_DELETED' : 'SIGNED_OUT');
}

/**
 * The token's user, with a `sessionId` that tells this sign-in from their others.
 * Their `language` is noted for the texts that we send later.
 * Each use renews the session, unless it is meant to be short.
 */
export async function requireSession(ctx, token, language, { short } = {}) {
  const tokenHash = hashOf(token ?? '');
  const user = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select([
      'tokenHash as sessionId',
      'sessions.expiresAt as sessionExpiresAt',
    ])
    .where('tokenHash', '=', tokenHash)
    .where('sessions.expiresAt', '>', ctx.now())
    .executeTakeFirst();
  if (!user) {
    throw await refuseToken(ctx, tokenHash);
  }
  const expiresAt = after(ctx.now(), IDLE_LIFETIME);
  if (!short && expiresAt - user.sessionExpiresAt > DAY) {
    await ctx.db
      .updateTable('sessions')
      .set({ expiresAt })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  if (user.language !== language) {
    await updateById(ctx.db, 'users', user.id, { language });
  }
  return { ...user, language };
}

/** Saved methods end with their sign-in, so this locks the user as a payment does. */
export const signOut = (ctx, sessionId) =>
  ctx.transaction(async trx => {
    const byId = eb => eb('tokenHash', '=', sessionId);
    const session = await trx
      .selectFrom('sessions')
      .select('userId')
      .where(byId)
      .executeTakeFirst();
    if (session) {
      await lockUsers(trx, session.userId);
      await trx.deleteFrom('sessions').where(byId).execute();
    }
  });

/** Ends a deleted account's sessions so that each of its phones learns why. */
export async function endSessionsOfDeleted(trx, userId) {
  await trx
    .insertInto('deletedSessions')
    .expression(eb =>
      eb
        .selectFrom('sessions')
        .select('tokenHash')
        .where('userId', '=', userId),
    )
    .execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
}
