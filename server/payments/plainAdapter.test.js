import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { DAY, MINUTE } from '../../core/rules/index.js';
import { describeGatewayContract } from '../providers/gateway/contract.js';
import { byCard, recharge, replace } from '../testing/steps.js';
import { serverForThisFile, testDetails } from '../testing/testServer.js';
import { retryCancel } from './review.js';

const CODE = '123456';
const overLimit = testDetails('CREDIT_CARD', 'CREDIT_LIMIT');
const byTransfer = {
  method: 'ACCOUNT_TRANSFER',
  details: testDetails('ACCOUNT_TRANSFER'),
};

/** The least that the contract asks: four functions, no extras, and one state for all closed orders. */
function createPlainAdapter() {
  const orders = new Map();
  const lookup = async ({ orderId }) =>
    orders.get(orderId) ?? { outcome: 'UNKNOWN' };
  const answerFor = orderId =>
    orders.get(orderId).outcome === 'REFUNDED'
      ? { outcome: 'DECLINED', reason: 'PAYMENT_CANCELLED' }
      : orders.get(orderId);

  function judge({ method, details }) {
    if (details.number === overLimit.number) {
      return { outcome: 'DECLINED', reason: 'CREDIT_LIMIT' };
    }
    return method === byTransfer.method
      ? { outcome: 'ACTION', action: 'CODE' }
      : { outcome: 'PAID' };
  }

  return {
    lookup,
    async charge({ orderId, ...order }) {
      orders.set(orderId, orders.get(orderId) ?? judge(order));
      return answerFor(orderId);
    },
    async confirm({ orderId, code }) {
      if (orders.get(orderId).outcome === 'ACTION' && code === CODE) {
        orders.set(orderId, { outcome: 'PAID' });
      }
      return answerFor(orderId);
    },
    async refund({ orderId }) {
      orders.set(orderId, { outcome: 'REFUNDED' });
      return { outcome: 'REFUNDED' };
    },
  };
}

describeGatewayContract('An adapter with no `methods`', () => {
  const gateway = createPlainAdapter();
  return {
    gateway,
    now: () => new Date(),
    approved: byCard,
    declined: { ...byCard, details: overLimit },
    needsCode: byTransfer,
    textedCode: () => CODE,
    taken: async orderId =>
      (await gateway.lookup({ orderId })).outcome === 'PAID' ? 5000 : 0,
  };
});

describe('the server, on an adapter with no `methods`', () => {
  const server = serverForThisFile();
  const gateway = createPlainAdapter();
  beforeEach(() => (server.ctx.providers.gateway = gateway));
  const loseReply = (t, name) =>
    replace(t, gateway, name, (real, order) => real(order).then(assert.fail));

  async function begin(choice) {
    const user = await server.signIn({ rewardCash: 3000 });
    const options = { rewardPart: 3000, ...choice };
    const { id, payment } = await recharge(user, server.newCard(), options);
    const url = `/payments/${payment.id}`;
    return {
      user,
      payment,
      giveCode: () => user.post(`${url}/confirm`, { code: CODE }),
      cancel: () => user.post(`${url}/cancel`),
      lastText: async () => (await server.texts(user.phone))[0],
      state: async () => [
        (await user.get(`/recharges/${id}`)).stage,
        await user.rewardCash(),
      ],
    };
  }

  it('takes typed details, saves nothing, and refunds after a day', async () => {
    const { user, payment, state } = await begin({ save: true });
    assert.deepEqual([payment.stage, payment.savedMethodId], ['READY', null]);
    const methods = await user.get('/payment-methods');
    assert.ok(methods.every(row => row.entry === 'TYPED' && !row.canSave));
    await server.advance(DAY);
    assert.deepEqual(await state(), ['REFUNDED', 3000]);
  });

  it('reports no refund of a payment that was cancelled or timed out unpaid', async () => {
    const [cancelled, left] = [
      await begin(byTransfer),
      await begin(byTransfer),
    ];
    await cancelled.cancel();
    await server.advance(3 * MINUTE);
    for (const { state, lastText } of [cancelled, left]) {
      assert.deepEqual(await state(), ['FAILED', 3000]);
      assert.doesNotMatch(await lastText(), /refunded/);
    }
  });

  it('reports the refund of one that was charged unseen', async t => {
    loseReply(t, 'confirm');
    const { giveCode, cancel, state } = await begin(byTransfer);
    await giveCode();
    await cancel();
    assert.deepEqual(await state(), ['REFUNDED', 3000]);
  });

  it("remembers that charge when the refund's reply is lost too", async t => {
    loseReply(t, 'confirm');
    const lost = loseReply(t, 'refund');
    const { giveCode, cancel, state } = await begin(byTransfer);
    await giveCode();
    await cancel();
    assert.deepEqual(await state(), ['REFUNDING', 0]);
    lost.mock.restore();
    await server.advance(MINUTE);
    assert.deepEqual(await state(), ['REFUNDED', 3000]);
  });

  it('does not text "nothing was charged" when it cannot tell', async () => {
    const { payment, lastText } = await begin(byTransfer);
    await retryCancel(server.ctx, payment.id);
    assert.match(await lastText(), /If anything was charged/);
  });
});
