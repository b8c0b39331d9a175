import { SAMPLE_CATALOGUE, SOLD_OUT_PRODUCT } from './sampleCatalogue.js';

const TABLE = 'sandbox.stock';

/** A voucher supplier with books of its own. Its codes are good nowhere. */
export function createSandboxSupplier(ctx) {
  const newCode = () => [4, 4, 4].map(ctx.random.digits).join('-');
  const enter = (values, ifPresent) =>
    ctx.db
      .insertInto(TABLE)
      .values(values)
      .onConflict(conflict => conflict.column('orderId').doUpdateSet(ifPresent))
      .returning('status')
      .executeTakeFirst();

  return {
    catalogue: async () => SAMPLE_CATALOGUE,

    async reserve({ orderId, productId }) {
      if (productId === SOLD_OUT_PRODUCT) {
        return false;
      }
      const entry = { orderId, productId, code: newCode(), status: 'HELD' };
      return (await enter(entry, { orderId })).status !== 'RELEASED';
    },

    issue: ({ orderId }) =>
      ctx.db
        .selectFrom(TABLE)
        .select('code')
        .where('orderId', '=', orderId)
        .where('status', '<>', 'RELEASED')
        .executeTakeFirstOrThrow(),

    async release({ orderId }) {
      await enter({ orderId, status: 'RELEASED' }, { status: 'RELEASED' });
    },

    async findUsed(orderIds) {
      const used = await ctx.db
        .selectFrom(TABLE)
        .select('orderId')
        .where(eb => eb('orderId', '=', eb.fn.any(eb.val(orderIds))))
        .where('status', '=', 'USED')
        .execute();
      return used.map(row => row.orderId);
    },

    // The sandbox's own, and no part of the interface.
    redeem: code =>
      ctx.db
        .updateTable(TABLE)
        .set({ status: 'USED' })
        .where('code', '=', code)
        .where('status', '=', 'HELD')
        .returning('orderId')
        .executeTakeFirst(),
  };
}
