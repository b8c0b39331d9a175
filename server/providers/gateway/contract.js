import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { after, MINUTE } from '../../../core/rules/index.js';

/**
 * `setUp()` gives { gateway, now(), approved, declined, needsCode, textedCode(),
 * taken(orderId) }. The three in the middle are `{ method, details }`, and `taken`
 * is the won that the gateway's own books hold for an order.
 */
export function describeGatewayContract(name, setUp) {
  const check = (title, kind, test) =>
    it(title, async () => {
      const bench = await setUp();
      const order = {
        orderId: randomUUID(),
        amount: 5000,
        payerPhone: '+821020001000',
        language: 'ko',
        expiresAt: after(bench.now(), 3 * MINUTE),
        returnUrl: 'transitcard://payment-return',
        ...bench[kind],
      };
      const { orderId, amount } = order;
      const ask = async (operation, extra) =>
        (await bench.gateway[operation]({ orderId, amount, ...extra })).outcome;
      const taken = () => bench.taken(orderId);
      await test({ ...bench, order, ask, taken });
    });

  describe(`${name} keeps the gateway contract`, () => {
    check(
      'charges an order id once',
      'approved',
      async ({ order, ask, taken }) => {
        await Promise.all([ask('charge', order), ask('charge', order)]);
        assert.deepEqual([await ask('lookup'), await taken()], ['PAID', 5000]);
      },
    );

    check(
      'declines with a reason',
      'declined',
      async ({ gateway, order, taken }) => {
        const { outcome, reason } = await gateway.charge(order);
        assert.deepEqual([outcome, await taken()], ['DECLINED', 0]);
        assert.match(reason, /^[A-Z_]+$/);
      },
    );

    check(
      'calls an order that it has not seen UNKNOWN',
      'approved',
      async ({ ask }) => {
        assert.equal(await ask('lookup'), 'UNKNOWN');
      },
    );

    check('takes nothing until the code is given', 'needsCode', async bench => {
      const { order, ask, taken, textedCode } = bench;
      assert.deepEqual(
        [await ask('charge', order), await taken()],
        ['ACTION', 0],
      );
      const outcome = await ask('confirm', { code: await textedCode() });
      assert.deepEqual([outcome, await taken()], ['PAID', 5000]);
    });

    check(
      'refunds once, however often asked',
      'approved',
      async ({ order, ask, taken }) => {
        await ask('charge', order);
        const outcomes = [
          await ask('refund'),
          await ask('refund'),
          await ask('lookup'),
        ];
        assert.deepEqual(
          [outcomes, await taken()],
          [Array(3).fill('REFUNDED'), 0],
        );
      },
    );

    check(
      'closes an unseen order on refund',
      'approved',
      async ({ order, ask, taken }) => {
        assert.equal(await ask('refund'), 'REFUNDED');
        assert.deepEqual(
          [await ask('charge', order), await taken()],
          ['DECLINED', 0],
        );
      },
    );

    check('closes a waiting order on refund', 'needsCode', async bench => {
      const { order, ask, taken, textedCode } = bench;
      await ask('charge', order);
      assert.equal(await ask('refund'), 'REFUNDED');
      const outcome = await ask('confirm', { code: await textedCode() });
      assert.deepEqual([outcome, await taken()], ['DECLINED', 0]);
    });
  });
}
