// By the requester's phone number, so a new account does not get round a block.
const blockOf = (ctx, payer, requesterPhone) => ({
  payerId: payer.id,
  requesterHash: ctx.keyedHash('phone', requesterPhone),
});

export const addBlock = (ctx, db, payer, requesterPhone) =>
  db
    .insertInto('requestBlocks')
    .values({
      ...blockOf(ctx, payer, requesterPhone),
      id: ctx.random.uuid(),
      lastDigits: requesterPhone.slice(-4),
      createdAt: ctx.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();

const removeWhere = (db, columns) =>
  db
    .deleteFrom('requestBlocks')
    .where(eb => eb.and(columns))
    .execute();

export const removeBlockOf = (ctx, db, payer, requesterPhone) =>
  removeWhere(db, blockOf(ctx, payer, requesterPhone));

export const removeBlock = (db, payer, id) =>
  removeWhere(db, { id, payerId: payer.id });

const selectBlocks = (db, payer) =>
  db.selectFrom('requestBlocks').selectAll().where('payerId', '=', payer.id);

/** Returns a test of whether this payer has blocked a phone number. */
export async function blocksOf(ctx, db, payer) {
  const rows = await selectBlocks(db, payer).execute();
  const hashes = new Set(rows.map(row => row.requesterHash));
  return phone => hashes.has(blockOf(ctx, payer, phone).requesterHash);
}

export const hasBlocked = async (ctx, db, payer, requesterPhone) =>
  (await blocksOf(ctx, db, payer))(requesterPhone);

/**
 * A block outlives the account that it is against, so it keeps no whole number.
 * `phone` is known for as long as that person's requests are.
 */
export async function listBlocks(ctx, payer) {
  const blocks = await selectBlocks(ctx.db, payer)
    .orderBy('createdAt', order => order.desc().nullsLast())
    .execute();
  const requesters = await ctx.db
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requests.requesterId')
    .select('users.phone')
    .distinct()
    .where('payerPhone', '=', payer.phone)
    .execute();
  const phones = new Map(
    requesters.map(({ phone }) => [
      blockOf(ctx, payer, phone).requesterHash,
      phone,
    ]),
  );
  return blocks.map(({ id, requesterHash, lastDigits, createdAt }) => ({
    id,
    phone: phones.get(requesterHash) ?? null,
    lastDigits,
    createdAt,
  }));
}
