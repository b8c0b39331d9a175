import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { PRODUCT_CATEGORIES } from '../../../core/rules/index.js';

/** `setUp()` gives { supplier, inStock, soldOut, redeem(code) }, the middle two being product ids. */
export function describeSupplierContract(name, setUp) {
  async function reserved() {
    const bench = await setUp();
    const order = { orderId: randomUUID(), productId: bench.inStock };
    assert.equal(await bench.supplier.reserve(order), true);
    return { ...bench, order };
  }

  describe(`${name} keeps the supplier contract`, () => {
    it('prices and names every product in both languages', async () => {
      const products = await (await setUp()).supplier.catalogue();
      assert.ok(products.length > 0);
      for (const { category, price, validityDays, names, brands } of products) {
        assert.ok(PRODUCT_CATEGORIES.includes(category));
        assert.ok(
          [price, validityDays].every(n => Number.isInteger(n) && n > 0),
        );
        assert.ok(names.ko && names.en && brands.ko && brands.en);
      }
    });

    it('reserves nothing that is sold out', async () => {
      const { supplier, soldOut } = await setUp();
      const order = { orderId: randomUUID(), productId: soldOut };
      assert.equal(await supplier.reserve(order), false);
    });

    it('gives an order one code of its own, however often asked', async () => {
      const [{ supplier, order }, other] = [await reserved(), await reserved()];
      const { code } = await supplier.issue(order);
      await supplier.reserve(order);
      assert.equal((await supplier.issue(order)).code, code);
      assert.notEqual((await supplier.issue(other.order)).code, code);
    });

    it('issues nothing for a released order', async () => {
      const { supplier, order } = await reserved();
      await supplier.release(order);
      await supplier.release(order);
      await assert.rejects(supplier.issue(order));
    });

    it('tells which vouchers were used', async () => {
      const [{ supplier, order, redeem }, other] = [
        await reserved(),
        await reserved(),
      ];
      await redeem((await supplier.issue(order)).code);
      const asked = [order.orderId, other.order.orderId];
      assert.deepEqual(await supplier.findUsed(asked), [order.orderId]);
    });
  });
}
