import { judgeSaved, savedAs } from './verdicts.js';

const TABLE = 'sandbox.billingKeys';

/**
 * The cards and accounts that both sandbox gateways have on file, each under an id
 * that the merchant chose. A billing key is worked out from that id, and never stored.
 */
export function createVault(ctx, books) {
  const keyOf = id => `bk_${id}_${ctx.keyedHash('billing key', id)}`;
  const find = id =>
    ctx.db
      .selectFrom(TABLE)
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();

  function findByKey(billingKey) {
    const [, id] = billingKey.split('_');
    return billingKey === keyOf(id) ? find(id) : undefined;
  }

  return {
    keyOf,
    find,
    findByKey,

    /** `status` is ACTIVE, or AUTHORISED while the merchant has yet to fetch the key. */
    add: (id, order, status) =>
      ctx.db
        .insertInto(TABLE)
        .values({ id, status, ...savedAs(order) })
        .onConflict(conflict => conflict.doNothing())
        .execute(),

    activate: id =>
      ctx.db
        .updateTable(TABLE)
        .set({ status: 'ACTIVE' })
        .where('id', '=', id)
        .where('status', '<>', 'ENDED')
        .returningAll()
        .executeTakeFirst(),

    end: id =>
      ctx.db
        .insertInto(TABLE)
        .values({ id, status: 'ENDED' })
        .onConflict(conflict =>
          conflict.column('id').doUpdateSet({ status: 'ENDED', label: null }),
        )
        .execute(),

    /** Enters an order paid by a billing key. Resolves to nothing if its id is taken. */
    async charge({ orderId, amount, billingKey }) {
      const saved = await findByKey(billingKey);
      const { method, label } = saved ?? {};
      const verdict = judgeSaved(saved, orderId, ctx.now());
      return books.enter({ orderId, amount, method, label, ...verdict });
    },

    list: () =>
      ctx.db
        .selectFrom(TABLE)
        .select(['id as orderId', 'status'])
        .where('status', '<>', 'AUTHORISED')
        .orderBy('id')
        .execute(),
  };
}
