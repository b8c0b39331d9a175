import { cardHashOf } from './taps/attempts.js';

const CHANGED_SECRET =
  'SECRET is not the one that this database was started with. Restore it: it finds unsettled card writes and opens saved methods.';

/** Before a secret is recorded, an unsettled write shows which one was in use. */
async function wouldStrandAWrite(ctx) {
  const write = await ctx.db
    .selectFrom('cardAttempts as attempt')
    .leftJoin('recharges', 'recharges.id', 'attempt.subjectId')
    .leftJoin('orders', 'orders.id', 'attempt.subjectId')
    .select(({ fn }) => [
      'attempt.cardHash',
      fn.coalesce('recharges.cardNumber', 'orders.cardNumber').as('number'),
    ])
    .where('attempt.status', '=', 'OPEN')
    .orderBy('number')
    .limit(1)
    .executeTakeFirst();
  return write?.number && cardHashOf(ctx, write.number) !== write.cardHash;
}

async function record(ctx, installation) {
  if (await wouldStrandAWrite(ctx)) {
    throw new Error(CHANGED_SECRET);
  }
  return ctx.db
    .insertInto('installation')
    .values(installation)
    .onConflict(conflict =>
      conflict.column('onlyRow').doUpdateSet({ onlyRow: true }),
    )
    .returningAll()
    .executeTakeFirst();
}

const findInstallation = db =>
  db.selectFrom('installation').selectAll().executeTakeFirst();

/** The sandbox's gateway would call real refunds done, and its money would load real cards. */
export async function checkSameMode({ db, settings }) {
  const recorded = await findInstallation(db);
  if (recorded && recorded.sandbox !== settings.sandbox) {
    throw new Error(
      recorded.sandbox
        ? "DATABASE_URL names a sandbox's database. Pass --sandbox, or use a new database for real money."
        : 'DATABASE_URL names a database of real money, which --sandbox must not open.',
    );
  }
}

/** The first start records a hash of the secret, and later ones must match it. */
export async function checkSameSecret(ctx) {
  const secretHash = ctx.keyedHash('installation');
  const recorded =
    (await findInstallation(ctx.db)) ??
    (await record(ctx, { secretHash, sandbox: ctx.settings.sandbox }));
  if (recorded.secretHash !== secretHash) {
    throw new Error(CHANGED_SECRET);
  }
}
