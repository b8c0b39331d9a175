import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, HOUR } from '../../core/rules/index.js';
import { beginLoad, hold, recharge, replace } from '../testing/steps.js';
import {
  described,
  testDetails,
  serverForThisFile,
} from '../testing/testServer.js';
import { listCases, pageOfResolutions } from './cases.js';
import { resolveCase } from './resolve.js';

const server = serverForThisFile();
const kindOf = async id =>
  (await listCases(server.ctx)).find(c => c.id === id)?.kind;
const resolve = (id, outcome, route) =>
  resolveCase(server.ctx, {
    id,
    outcome,
    route,
    operator: 'on-call',
    note: "Issuer's file",
  });

const waitOutRetries = () => server.advance(5 * HOUR);

describe('a load whose card never came back', () => {
  for (const [outcome, status, booked] of [
    ['loaded', 'LOADED', 'PAID 10000'],
    ['refunded', 'REFUNDED', 'REFUNDED 10000'],
  ]) {
    it(`is listed after a day and resolved as ${outcome}, once, on the record`, async () => {
      const user = await server.signIn();
      const card = server.newCard();
      const made = await recharge(user, card);
      await beginLoad(user, card, made);
      assert.equal(await kindOf(made.id), undefined);
      await server.advance(DAY + HOUR);

      await resolve(made.id, outcome);
      await server.advance(HOUR);
      assert.equal((await user.get(`/recharges/${made.id}`)).status, status);
      assert.equal(await server.booked(made.payment.id), booked);
      const [record] = (await pageOfResolutions(server.ctx, { page: 1 })).items;
      assert.deepEqual(
        [record.caseId, record.outcome, record.operator],
        [made.id, outcome, 'on-call'],
      );
      await assert.rejects(resolve(made.id, outcome), /No open case/);
    });
  }
});

describe('a refund that the gateway will not make', () => {
  it('goes to the operator when phone billing has turned the month', async () => {
    const user = await server.signIn();
    const { id, payment } = await recharge(user, server.newCard(), {
      method: 'PHONE_BILLING',
    });
    const code = await server.lastCode(testDetails('PHONE_BILLING').phone);
    await user.post(`/payments/${payment.id}/confirm`, { code });
    await server.advance(31 * DAY);
    await waitOutRetries();

    const { status, withOperator } = await user.get(`/recharges/${id}`);
    assert.deepEqual(
      [status, withOperator, await kindOf(id)],
      ['PAID', true, 'REFUND'],
    );
    await assert.rejects(resolve(id, 'refunded'), /refuses.*repay ₩10,000/);
    await resolve(id, 'refunded', 'outside');
    assert.equal((await user.get(`/recharges/${id}`)).refund.route, 'OUTSIDE');
  });

  it('is not paid again in reward cash if it went through unseen', async t => {
    const user = await server.signIn();
    const { id } = await recharge(user, server.newCard());
    const lost = replace(
      t,
      server.ctx.providers.gateway,
      'refund',
      (real, order) => real(order).then(() => assert.fail()),
    );
    await user.post(`/recharges/${id}/cancel`);
    await waitOutRetries();
    lost.mock.restore();

    await assert.rejects(
      resolve(id, 'refunded', 'reward-cash'),
      /settled by itself/,
    );
    assert.equal((await user.get(`/recharges/${id}`)).refund.route, 'METHOD');
    assert.equal(await user.rewardCash(), 0);
  });
});

it('issues the voucher for a debit that the operator finds was made', async () => {
  const user = await server.signIn();
  const card = server.newCard({ balance: 9000 });
  const { id } = await user.post('/vouchers', {
    productId: 'americano',
    payWith: 'CARD',
    card: described(card),
  });
  await user.post(`/orders/${id}/debit`, (await hold(card, 3000, 'DEBIT')).tap);
  await server.advance(DAY + HOUR);

  await resolve(id, 'loaded');
  await server.advance(HOUR);
  assert.equal((await user.get(`/orders/${id}`)).status, 'ISSUED');
});

it('returns reward cash held up by a gateway or a supplier that stays down', async t => {
  const user = await server.signIn({ rewardCash: 6000 });
  const { gateway, supplier } = server.ctx.providers;
  for (const [provider, name] of [
    [gateway, 'charge'],
    [gateway, 'refund'],
    [supplier, 'issue'],
  ]) {
    replace(t, provider, name, async () => assert.fail());
  }
  const { payment } = await recharge(user, server.newCard(), {
    rewardPart: 3000,
  });
  const order = await user.post('/vouchers', {
    productId: 'americano',
    payWith: 'REWARD_CASH',
  });
  await server.advance(DAY + HOUR);
  assert.deepEqual(
    [await kindOf(payment.id), await kindOf(order.id)],
    ['PAYMENT', 'VOUCHER'],
  );

  await assert.rejects(
    resolve(payment.id, 'loaded'),
    /cannot be resolved as loaded/,
  );
  await assert.rejects(resolve(payment.id, 'refunded'), /does not answer/);
  await assert.rejects(
    resolve(payment.id, 'refunded', 'reward-cash'),
    /--route/,
  );
  await resolve(payment.id, 'not-charged');
  await resolve(order.id, 'refunded');
  assert.equal(await user.rewardCash(), 6000);
});
