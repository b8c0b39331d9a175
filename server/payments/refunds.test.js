import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../core/rules/index.js';
import { ask, byCard, recharge, replace, times } from '../testing/steps.js';
import { serverForThisFile, testDetails } from '../testing/testServer.js';

const server = serverForThisFile();
const onRefund = (t, standIn) =>
  replace(t, server.ctx.providers.gateway, 'refund', standIn);

/** ₩7,000 by card and ₩3,000 of reward cash, cancelled. */
async function cancelled(outcome = 'PAID') {
  const user = await server.signIn({ rewardCash: 3000 });
  const { id, payment } = await recharge(user, server.newCard(), {
    rewardPart: 3000,
    details: testDetails('CREDIT_CARD', outcome),
  });
  const url = `/recharges/${id}`;
  await user.post(`${url}/cancel`);
  return {
    user,
    read: () => user.get(url),
    takeAsReward: () => user.post(`${url}/refund-as-reward`),
    state: async () => [
      (await user.get(url)).stage,
      await server.booked(payment.id),
      await user.rewardCash(),
    ],
  };
}

describe('a refund says why, and who caused it', () => {
  const cancelBy = who => (people, url) => people[who].post(`${url}/cancel`);
  for (const [reason, by, cause] of [
    ['CANCELLED', 'PAYER', cancelBy('payer')],
    ['CANCELLED', 'OWNER', cancelBy('owner')],
    [
      'ACCOUNT_DELETED',
      'PAYER',
      ({ payer }) => payer.send('DELETE', '/account'),
    ],
    ['NOT_LOADED', null, () => server.advance(DAY)],
  ]) {
    it(`${reason} by ${by ?? 'nobody'}`, async () => {
      const [owner, payer] = await times(2, () => server.signIn());
      const { id } = await ask(owner, payer, server.newCard());
      const { rechargeId } = await payer.post(`/requests/${id}/pay`, byCard);
      const url = `/recharges/${rechargeId}`;
      await cause({ owner, payer }, url);
      await server.advance(MINUTE);
      const { stage, refund } = await owner.get(url);
      assert.deepEqual(
        [stage, refund.reason, refund.by, refund.route],
        ['REFUNDED', reason, by, 'METHOD'],
      );
    });
  }
});

it('resumes a refund by itself after a month of outage', async t => {
  const down = onRefund(t, () => assert.fail('down'));
  const { state, takeAsReward } = await cancelled();
  assert.deepEqual(await state(), ['REFUNDING', 'PAID 7000', 0]);
  for (let n = 0; n < 15; n++) {
    await server.advance(2 * DAY);
  }
  assert.equal((await takeAsReward()).code, 'REFUND_UNDER_WAY');
  assert.deepEqual(await state(), ['IN_REVIEW', 'PAID 7000', 0]);

  down.mock.restore();
  await server.advance(15 * MINUTE);
  assert.deepEqual(await state(), ['REFUNDED', 'REFUNDED 7000', 3000]);
});

describe('a refund that the gateway refuses', () => {
  it('can be taken as reward cash, once, and is not asked for again', async t => {
    const { user, read, state, takeAsReward } = await cancelled('NO_REFUND');
    assert.equal((await read()).refund.canTakeAsReward, true);
    const replies = await times(4, takeAsReward);
    assert.ok(replies.every(({ refund }) => refund.route === 'REWARD_CASH'));

    const asked = t.mock.method(server.ctx.providers.gateway, 'refund');
    await server.advance(DAY);
    assert.equal(asked.mock.callCount(), 0);
    assert.deepEqual(await state(), ['REFUNDED', 'PAID 7000', 10000]);
    assert.match((await server.texts(user.phone))[0], /as reward cash\.$/);
  });

  it('goes to review after four hours, with one text that offers the choice', async () => {
    const { user, read } = await cancelled('NO_REFUND');
    await server.advance(4 * HOUR);
    await server.advance(4 * HOUR);
    const { stage, refund } = await read();
    assert.deepEqual([stage, refund.canTakeAsReward], ['IN_REVIEW', true]);
    const texts = await server.texts(user.phone);
    assert.equal(
      texts.filter(text => /Take it as reward/.test(text)).length,
      1,
    );
  });

  it('cannot be taken while an earlier call may still go through', async t => {
    let arrive;
    const standIn = onRefund(t, async (real, order) => {
      if (arrive) {
        return { outcome: 'REFUSED' };
      }
      arrive = () => real(order);
      assert.fail('timed out');
    });
    const { state, takeAsReward } = await cancelled();
    await server.advance(MINUTE);
    assert.equal(standIn.mock.callCount(), 2);
    assert.equal((await takeAsReward()).code, 'REFUND_UNDER_WAY');

    await arrive();
    assert.equal((await takeAsReward()).refund.route, 'METHOD');
    assert.deepEqual(await state(), ['REFUNDED', 'REFUNDED 7000', 3000]);
  });

  it('cannot be taken during the next try', async t => {
    const refusing = onRefund(t, async () => ({ outcome: 'REFUSED' }));
    const { state, takeAsReward } = await cancelled();
    refusing.mock.restore();
    let meanwhile;
    onRefund(t, async (real, order) => {
      meanwhile = await takeAsReward();
      return real(order);
    });
    await server.advance(MINUTE);
    assert.equal(meanwhile.code, 'REFUND_UNDER_WAY');
    assert.deepEqual(await state(), ['REFUNDED', 'REFUNDED 7000', 3000]);
  });

  it("is the payer's to take, not the requester's", async () => {
    const [owner, payer] = await times(2, () => server.signIn());
    const { id } = await ask(owner, payer, server.newCard());
    const { rechargeId } = await payer.post(`/requests/${id}/pay`, {
      ...byCard,
      details: testDetails('CREDIT_CARD', 'NO_REFUND'),
    });
    const url = `/recharges/${rechargeId}`;
    const { refund } = await owner.post(`${url}/cancel`);
    const { code } = await owner.post(`${url}/refund-as-reward`);
    assert.deepEqual([refund.canTakeAsReward, code], [false, 'NOT_FOUND']);
    await payer.post(`${url}/refund-as-reward`);
    assert.equal(await payer.rewardCash(), 10000);
  });
});
