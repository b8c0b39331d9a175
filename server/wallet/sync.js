import {
  applyWalletEdits,
  parseWalletItem,
  Refusal,
  WALLET_LIMITS,
} from '../../core/rules/index.js';
import { lockCaller } from '../users/users.js';

// A repeat older than this comes back as a spare copy; nothing is lost.
const EDITS_REMEMBERED = 2 * WALLET_LIMITS.editsPerCall;

const checked = ({ fields, ...edit }) => ({
  ...edit,
  fields: fields && { ...parseWalletItem(fields), sortIndex: fields.sortIndex },
});

const findWallet = async (db, user) =>
  (await db
    .selectFrom('walletItems')
    .selectAll()
    .where('userId', '=', user.id)
    .executeTakeFirst()) ?? { items: [], applied: [] };

function saveWallet(trx, user, items, applied) {
  const wallet = {
    items: JSON.stringify(items),
    applied: JSON.stringify([...applied].slice(-EDITS_REMEMBERED)),
  };
  return trx
    .insertInto('walletItems')
    .values({ userId: user.id, ...wallet })
    .onConflict(conflict => conflict.column('userId').doUpdateSet(wallet))
    .execute();
}

/** Applies, all or none, the edits not seen before. Resolves to every item. */
export async function syncWallet(ctx, user, sent) {
  const edits = sent.map(checked);
  if (edits.length === 0) {
    return (await findWallet(ctx.db, user)).items;
  }
  return ctx.transaction(async trx => {
    await lockCaller(trx, user);
    const wallet = await findWallet(trx, user);
    const applied = new Set(wallet.applied);
    const items = applyWalletEdits(
      wallet.items,
      edits.filter(
        ({ revision }) => !applied.has(revision) && applied.add(revision),
      ),
    );
    if (items.length > WALLET_LIMITS.mergedItems) {
      throw new Refusal('WALLET_FULL', { limit: WALLET_LIMITS.items });
    }
    await saveWallet(trx, user, items, applied);
    return items;
  });
}
