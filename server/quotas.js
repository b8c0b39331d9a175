import {
  after,
  DAY,
  isKoreanPhone,
  Refusal,
  seoulDay,
} from '../core/rules/index.js';

// Counted by a hash of the phone number or address, so a new account starts no new count.
const keyOf = (ctx, name, subject) =>
  ctx.keyedHash('quota', name, subject, seoulDay(ctx.now()));

/**
 * Counts one use in today's Seoul day, or refuses with `name` as the code.
 * Resolves to the key that `returnQuota` takes.
 */
export async function spendQuota(ctx, db, { name, limit }, subject) {
  const counted =
    limit > 0 &&
    (await db
      .insertInto('quotas')
      .values({
        key: keyOf(ctx, name, subject),
        used: 1,
        expiresAt: after(ctx.now(), DAY),
      })
      .onConflict(conflict =>
        conflict
          .column('key')
          .doUpdateSet(eb => ({ used: eb('quotas.used', '+', 1) }))
          .where('quotas.used', '<', limit),
      )
      .returning('key')
      .executeTakeFirst());
  if (!counted) {
    throw new Refusal(name, { limit });
  }
  return counted.key;
}

export const returnQuota = (db, key) =>
  db
    .updateTable('quotas')
    .set(eb => ({ used: eb('used', '-', 1) }))
    .where('key', '=', key)
    .execute();

export async function quotaLeft(ctx, { name, limit }, subject) {
  const row = await ctx.db
    .selectFrom('quotas')
    .select('used')
    .where('key', '=', keyOf(ctx, name, subject))
    .executeTakeFirst();
  return limit - (row?.used ?? 0);
}

/** Texts abroad cost many times more, and fraudsters get a share, so the whole service has a cap. */
export async function spendTextAbroad(ctx, db, phone) {
  const limit = ctx.settings.TEXTS_ABROAD_PER_DAY;
  return isKoreanPhone(phone)
    ? null
    : spendQuota(ctx, db, { name: 'TEXTS_ABROAD', limit }, 'everyone');
}
