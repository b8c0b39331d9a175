import { createHash } from 'node:crypto';
import { after, DAY, Refusal } from '../../core/rules/index.js';
import { updateById } from '../db/queries.js';
import { redeemCode } from './codes.js';

const IDLE_LIFETIME = 90 * DAY;

const hashOf = token => createHash('sha256').update(token).digest('base64url');

/** Trades a one-time code for a token, making the account if there is none. */
export async function signIn(ctx, typed, lifetime = IDLE_LIFETIME) {
  const { language } = typed;
  const phone = await redeemCode(ctx, typed);
  const token = ctx.random.hex(32);
  const user = await ctx.transaction(async trx => {
    const account = await trx
      .insertInto('users')
      .values({ id: ctx.random.uuid(), phone, language, createdAt: ctx.now() })
      .onConflict(conflict =>
        conflict.column('phone').doUpdateSet({ language }),
      )
      .returningAll()
      .executeTakeFirst();
    await trx
      .insertInto('sessions')
      .values({
        tokenHash: hashOf(token),
        userId: account.id,
        expiresAt: after(ctx.now(), lifetime),
      })
      .execute();
    return account;
  });
  return { token, user };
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
    throw new Refusal('SIGNED_OUT');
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

export const endSession = (db, sessionId) =>
  db.deleteFrom('sessions').where('tokenHash', '=', sessionId).execute();
