import { after, DAY, Refusal, seoulDay } from '../core/rules/index.js';

// Counted by a hash of the phone number or address, so a new account starts no new count.
const keyOf = (ctx, name, subject) =>
  ctx.keyedHash('quota', name, subject, seoulDay(ctx.now()));

/** Counts one use in today's Seoul day, or refuses with `name` as the code. */
export async function spendQuota(ctx, db, { name, limit }, subject) {
  const counted = await db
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
    .returning('used')
    .executeTakeFirst();
  if (!counted) {
    throw new Refusal(name, { limit });
  }
}

export async function quotaLeft(ctx, { name, limit }, subject) {
  const row = await ctx.db
    .selectFrom('quotas')
    .select('used')
    .where('key', '=', keyOf(ctx, name, subject))
    .executeTakeFirst();
  return limit - (row?.used ?? 0);
}
