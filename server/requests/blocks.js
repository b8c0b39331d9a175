// By the requester's phone number, so a new account does not get round a block.
const blockOf = (ctx, payer, requesterPhone) => ({
  payerId: payer.id,
  requesterHash: ctx.keyedHash('phone', requesterPhone),
});

export const addBlock = (ctx, db, payer, requesterPhone) =>
  db
    .insertInto('requestBlocks')
    .values(blockOf(ctx, payer, requesterPhone))
    .onConflict(conflict => conflict.doNothing())
    .execute();

export const removeBlock = (ctx, db, payer, requesterPhone) =>
  db
    .deleteFrom('requestBlocks')
    .where(eb => eb.and(blockOf(ctx, payer, requesterPhone)))
    .execute();

/** Returns a test of whether this payer has blocked a phone number. */
export async function blocksOf(ctx, db, payer) {
  const rows = await db
    .selectFrom('requestBlocks')
    .select('requesterHash')
    .where('payerId', '=', payer.id)
    .execute();
  const hashes = new Set(rows.map(row => row.requesterHash));
  return phone => hashes.has(blockOf(ctx, payer, phone).requesterHash);
}
