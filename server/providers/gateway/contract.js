import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { after, MINUTE } from '../../../core/rules/index.js';
import {
  checkGatewayAdapter,
  declarationOf,
  refundedMeansCharged,
} from './declarations.js';

const AMOUNT = 5000;

function stateInMemory() {
  let json = '{}';
  return {
    read: async () => JSON.parse(json),
    async update(change) {
      json = JSON.stringify(change(JSON.parse(json)));
      return JSON.parse(json);
    },
  };
}

/** One order, driven as the server drives it. */
function openOrder(bench, { method, details }) {
  const { gateway } = bench;
  const orderId = randomUUID();
  const known = { orderId, amount: AMOUNT, state: stateInMemory() };
  const { entry, canSave } = declarationOf(gateway, method);
  const inWindow = entry === 'WINDOW';
  const described = {
    ...known,
    method,
    payerPhone: '+821020001000',
    language: 'ko',
    expiresAt: after(bench.now(), 3 * MINUTE),
    returnUrl: 'transitcard://payment-return',
  };
  const outcomeOf = async asking => (await asking).outcome;

  const order = {
    orderId,
    inWindow,
    canSave,
    charge: extra => gateway.charge({ ...described, details, ...extra }),
    confirm: extra => gateway.confirm({ ...known, ...extra }),
    lookup: () => gateway.lookup(known),
    refund: () => outcomeOf(gateway.refund(known)),
    endKey: billingKey => gateway.endBillingKey({ ...known, billingKey }),

    /** Resolves to the fields that the window returns with. */
    async visitWindow(extra) {
      const page = await gateway.launch({
        ...described,
        returnUrl: 'https://merchant.invalid/return',
        webhookUrl: 'https://merchant.invalid/webhook',
        ...extra,
      });
      return bench.finishWindow(page, details);
    },
    pay: async extra =>
      inWindow
        ? order.confirm({ returned: await order.visitWindow(extra) })
        : order.charge(extra),

    async closeUnpaid() {
      assert.equal(await order.refund(), 'REFUNDED');
      if (refundedMeansCharged(gateway)) {
        assert.notEqual(await outcomeOf(order.lookup()), 'REFUNDED');
      }
    },

    /** Checks an answer's outcome, and then the won that the gateway's books hold. */
    expect: async (asking, outcome, taken) =>
      assert.deepEqual(
        [await outcomeOf(asking), await bench.taken(orderId)],
        [outcome, taken],
      ),
  };
  return order;
}

function describeCharges(check) {
  check('charges an order id once', 'approved', async order => {
    await Promise.all([order.pay(), order.pay()]);
    await order.expect(order.lookup(), 'PAID', AMOUNT);
  });

  check('declines with a reason', 'declined', async order => {
    const answer = await order.pay();
    await order.expect(answer, 'DECLINED', 0);
    assert.match(answer.reason, /^[A-Z_]+$/);
  });

  check('calls an order that it has not seen UNKNOWN', 'approved', order =>
    order.expect(order.lookup(), 'UNKNOWN', 0),
  );

  check('refunds once, however often asked', 'approved', async order => {
    await order.pay();
    assert.equal(await order.refund(), 'REFUNDED');
    assert.equal(await order.refund(), 'REFUNDED');
    await order.expect(order.lookup(), 'REFUNDED', 0);
  });

  check('closes an unseen order on refund', 'approved', async order => {
    await order.closeUnpaid();
    await order.expect(order.pay(), 'DECLINED', 0);
  });
}

function describeCodes(check) {
  check('takes nothing until the code is given', async (order, bench) => {
    await order.expect(order.charge(), 'ACTION', 0);
    const code = await bench.textedCode();
    await order.expect(order.confirm({ code }), 'PAID', AMOUNT);
  });

  check('closes a waiting order on refund', async (order, bench) => {
    await order.charge();
    await order.closeUnpaid();
    const code = await bench.textedCode();
    await order.expect(order.confirm({ code }), 'DECLINED', 0);
  });
}

function describeWindow(check) {
  check('is not moved by a forged return', async order => {
    const returned = await order.visitWindow();
    const forged = Object.fromEntries(
      Object.keys(returned).map(name => [name, 'forged']),
    );
    const { outcome } = await order.confirm({ returned: forged });
    assert.notEqual(outcome, 'DECLINED');
    await order.expect({ outcome }, outcome, outcome === 'PAID' ? AMOUNT : 0);
    await order.expect(order.confirm({ returned }), 'PAID', AMOUNT);
  });

  check("is not paid by another order's return", async (order, bench) => {
    const returned = await openOrder(bench, bench.approved).visitWindow();
    assert.notEqual((await order.confirm({ returned })).outcome, 'PAID');
  });

  check('holds nothing after a refund, whatever returns', async order => {
    const returned = await order.visitWindow();
    assert.equal(await order.refund(), 'REFUNDED');
    const { outcome } = await order.confirm({ returned });
    assert.match(outcome, /^(DECLINED|REFUNDED)$/);
    await order.expect(order.lookup(), outcome, 0);
  });

  check('reads a webhook', async (order, { gateway, lastWebhook }) => {
    await order.pay();
    const { orderId } = await gateway.readWebhook(await lastWebhook());
    assert.equal(orderId, order.orderId);
  });
}

function describeSaving(check) {
  function chargeSaved(bench, billingKey, outcome, taken) {
    const next = openOrder(bench, { ...bench.approved, details: {} });
    return next.expect(next.charge({ billingKey }), outcome, taken);
  }

  check('gives a billing key, again on a look-up', async (order, bench) => {
    const { billingKey } = await order.pay({ save: true });
    assert.equal((await order.lookup()).billingKey, billingKey);
    await chargeSaved(bench, billingKey, 'PAID', AMOUNT);
  });

  check('gives no billing key unasked', async order => {
    assert.ok(!(await order.pay()).billingKey);
  });

  check(
    'ends a key by its order, however often asked',
    async (order, bench) => {
      const { billingKey } = await order.pay({ save: true });
      await order.endKey(null);
      await chargeSaved(bench, billingKey, 'DECLINED', 0);
      await order.endKey(billingKey);
    },
  );
}

/**
 * `setUp()` gives { gateway, now(), approved, declined, taken(orderId) }. `approved` and
 * `declined` are `{ method, details }`, and `taken` is the won that the gateway's own
 * books hold for an order. A gateway that texts codes adds `needsCode`, of the same shape,
 * and `textedCode()`. One with a window adds `lastWebhook()`, giving `{ headers, body }`,
 * and `finishWindow(page, details)`, which pays in the window that `launch` gave and
 * resolves to the fields that it returns with. Tests that do not apply are skipped.
 */
export function describeGatewayContract(name, setUp) {
  const check = (title, kind, test, applies = () => true) =>
    it(title, async t => {
      const bench = await setUp();
      checkGatewayAdapter(bench.gateway);
      const order = bench[kind] && openOrder(bench, bench[kind]);
      await (order && applies(order) ? test(order, bench) : t.skip());
    });
  const checkOf = (kind, applies) => (title, test) =>
    check(title, kind, test, applies);

  describe(`${name} keeps the gateway contract`, () => {
    describeCharges(check);
    describeCodes(checkOf('needsCode'));
    describeWindow(checkOf('approved', order => order.inWindow));
    describeSaving(checkOf('approved', order => order.canSave));
  });
}
