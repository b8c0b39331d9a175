import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE } from '../../core/rules/index.js';
import {
  byCard,
  recharge,
  rechargeBody,
  replace,
  times,
} from '../testing/steps.js';
import { testDetails, serverForThisFile } from '../testing/testServer.js';

const server = serverForThisFile({ GATEWAY_WAIT_MS: 2000 });
const onCharge = (t, standIn) =>
  replace(t, server.ctx.providers.gateway, 'charge', standIn);

async function payWithReward() {
  const user = await server.signIn({ rewardCash: 3000 });
  const { id, payment } = await recharge(user, server.newCard(), {
    rewardPart: 3000,
  });
  const state = async () => [
    (await user.get(`/recharges/${id}`)).status,
    await server.booked(payment.id),
    await user.rewardCash(),
  ];
  return { user, id, payment, state };
}

describe('a charge whose answer is lost', () => {
  it('is completed by the sweeper if it was paid, and blocks another try', async t => {
    onCharge(t, (real, order) => real(order).then(() => assert.fail('died')));
    const { user, id, payment, state } = await payWithReward();
    assert.equal(payment.waitingFor, 'GATEWAY');
    const again = await user.post(`/recharges/${id}/pay`, byCard);
    assert.equal(again.code, 'PAYMENT_IN_PROGRESS');

    await server.advance(MINUTE);
    assert.deepEqual(await state(), ['PAID', 'PAID 7000', 0]);
  });

  it('fails only after the gateway has closed it, so it cannot be paid late', async t => {
    let late;
    onCharge(t, async (real, order) => {
      late = () => real(order);
      assert.fail('died');
    });
    const { state } = await payWithReward();
    await server.advance(MINUTE);
    assert.deepEqual(await state(), ['CREATED', undefined, 0]);

    await server.advance(MINUTE);
    await late();
    assert.deepEqual(await state(), ['FAILED', 'DECLINED 7000', 3000]);
  });

  it('answers 202 in time, and is recorded when the gateway answers', async t => {
    let answer;
    onCharge(
      t,
      (real, order) =>
        new Promise(resolve => (answer = () => resolve(real(order)))),
    );
    const user = await server.signIn();
    const { id } = await user.post(
      '/recharges',
      rechargeBody(server.newCard()),
    );
    const reply = await user.send('POST', `/recharges/${id}/pay`, byCard);
    assert.equal(reply.statusCode, 202);

    answer();
    await server.advance(MINUTE);
    assert.equal((await user.get(`/recharges/${id}`)).status, 'PAID');
  });
});

describe('reward cash', () => {
  it('pays the whole amount without the gateway', async t => {
    const charge = onCharge(t, () => assert.fail());
    const user = await server.signIn({ rewardCash: 12000 });
    const paid = await recharge(user, server.newCard(), {
      method: 'REWARD_CASH',
    });
    assert.deepEqual(
      [paid.status, paid.charged, await user.rewardCash()],
      ['PAID', 0, 2000],
    );
    assert.equal(charge.mock.callCount(), 0);
  });

  it('is spent once when payments race for it', async () => {
    const user = await server.signIn({ rewardCash: 3000 });
    const created = await times(6, () =>
      user.post(
        '/recharges',
        rechargeBody(server.newCard(), { rewardPart: 3000 }),
      ),
    );
    const replies = await Promise.all(
      created.map(({ id }) => user.post(`/recharges/${id}/pay`, byCard)),
    );
    assert.deepEqual(replies.map(reply => reply.status ?? reply.code).sort(), [
      'PAID',
      ...Array(5).fill('REWARD_TOO_LOW'),
    ]);
    assert.equal(await user.rewardCash(), 0);
  });

  it('comes back once when the charge is declined', async () => {
    const user = await server.signIn({ rewardCash: 3000 });
    const details = testDetails('CREDIT_CARD', 'CREDIT_LOST');
    await recharge(user, server.newCard(), { rewardPart: 3000, details });
    await server.advance(5 * MINUTE);
    const { items, rewardCash } = await user.get('/rewards');
    assert.deepEqual(
      items.map(({ delta }) => delta),
      [3000, -3000, 3000],
    );
    assert.equal(rewardCash, 3000);
  });
});

it('charges one recharge once when different keys race', async t => {
  const charge = onCharge(t, (real, order) => real(order));
  const user = await server.signIn();
  const { id } = await user.post('/recharges', rechargeBody(server.newCard()));
  await times(6, () => user.post(`/recharges/${id}/pay`, byCard));
  assert.equal(charge.mock.callCount(), 1);
});
