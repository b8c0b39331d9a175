import { sql } from 'kysely';
import { after, MINUTE, Refusal } from '../../core/rules/index.js';
import { cached } from '../providers/cached.js';
import { supplierCatalogue } from '../providers/supplier/calls.js';

// A supplier need not mark what is sold out, so a refused order counts for this long.
const SOLD_OUT_FOR = 15 * MINUTE;

const catalogue = cached(supplierCatalogue);

export async function listProducts(ctx) {
  const products = await catalogue.get(ctx).catch(() => {
    throw new Refusal('SHOP_UNAVAILABLE');
  });
  const refused = await ctx.db
    .selectFrom('orders')
    .select('productId')
    .distinct()
    .where('refusal', '=', sql.lit('SOLD_OUT'))
    .where('createdAt', '>', after(ctx.now(), -SOLD_OUT_FOR))
    .execute();
  const soldOut = new Set(refused.map(order => order.productId));
  return products.map(product => ({
    ...product,
    soldOut: product.soldOut === true || soldOut.has(product.id),
  }));
}

/** The product as the supplier has it now. The list that guests see follows. */
export async function currentProduct(ctx, productId) {
  const products = await catalogue.renew(ctx);
  const product = products.find(({ id }) => id === productId);
  if (!product) {
    throw new Refusal('PRODUCT_GONE');
  }
  return product;
}
