import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../core/rules/index.js';
import { recharge, rechargeBody, times } from '../testing/steps.js';
import { serverForThisFile, testDetails } from '../testing/testServer.js';

const server = serverForThisFile();
const pay = (user, choice) => recharge(user, server.newCard(), choice);
const guess = user =>
  pay(user, { details: testDetails('CREDIT_CARD', 'CREDIT_WRONG_PIN') });
const goTo = seoulTime =>
  server.advance(new Date(`${seoulTime}+09:00`) - server.ctx.now());

describe('declines', () => {
  it('stop at 5 an hour and 10 a day, with the time to try again', async () => {
    const user = await server.signIn({ rewardCash: 10000 });
    await times(5, () => guess(user));
    assert.match((await pay(user)).message, /Try again at 11:00/);
    assert.equal((await pay(user, { method: 'REWARD_CASH' })).stage, 'READY');

    await server.advance(HOUR);
    await times(5, () => guess(user));
    await server.advance(HOUR);
    assert.match((await pay(user)).message, /Try again tomorrow at 10:00/);

    await server.advance(22 * HOUR);
    assert.equal((await pay(user)).stage, 'READY');
  });

  it('reach the gateway 5 times however many tries race', async t => {
    const charge = t.mock.method(server.ctx.providers.gateway, 'charge');
    const user = await server.signIn();
    const replies = await times(30, () => guess(user));
    assert.equal(charge.mock.callCount(), 5);
    assert.equal(
      replies.filter(({ code }) => code === 'TOO_MANY_DECLINES').length,
      25,
    );
  });

  it('follow the phone number into a new account', async () => {
    const user = await server.signIn();
    await times(5, () => guess(user));
    await user.send('DELETE', '/account');
    await server.advance(MINUTE);
    const anew = await server.signIn({ phone: user.phone });
    assert.equal((await guess(anew)).code, 'TOO_MANY_DECLINES');
  });

  it('include a payment given up after a wrong code', async () => {
    const user = await server.signIn();
    for (let n = 0; n < 5; n++) {
      const { payment } = await pay(user, { method: 'ACCOUNT_TRANSFER' });
      const right = await server.lastCode(user.phone);
      const code = right === '000000' ? '000001' : '000000';
      await user.post(`/payments/${payment.id}/confirm`, { code });
      await user.post(`/payments/${payment.id}/cancel`);
    }
    assert.equal((await pay(user)).code, 'TOO_MANY_DECLINES');
  });

  it('do not include payments that are paid or cancelled, even when they race', async () => {
    const user = await server.signIn();
    await times(6, async () => {
      const { payment } = await pay(user, { method: 'MOBILE_PAY' });
      await user.post(`/payments/${payment.id}/cancel`);
    });
    const replies = await times(12, () => pay(user));
    assert.ok(replies.every(({ stage }) => stage === 'READY'));
  });
});

describe("phone billing at a month's end", () => {
  const billing = { method: 'PHONE_BILLING' };
  const offer = async user =>
    (await user.get('/payment-methods')).find(
      ({ method }) => method === billing.method,
    );

  it('is refunded before midnight, at a time told before paying', async () => {
    const deadline = new Date('2027-03-31T23:50+09:00').toISOString();
    await goTo('2027-03-30T20:00');
    const user = await server.signIn();
    assert.equal((await offer(user)).refundAt, null);

    await server.advance(DAY);
    const body = rechargeBody(server.newCard(), billing);
    assert.equal((await offer(user)).refundAt, deadline);
    assert.equal((await user.post('/recharges', body)).refundAt, deadline);
    const { id, payment } = await pay(user, billing);
    await user.post(`/payments/${payment.id}/confirm`, {
      code: await server.lastCode(testDetails(billing.method).phone),
    });
    assert.equal((await user.get(`/recharges/${id}`)).refundAt, deadline);

    await goTo('2027-03-31T23:50');
    assert.equal(await server.booked(payment.id), 'REFUNDED 10000');
  });

  it('closes for the last 20 minutes', async () => {
    const seen = [];
    for (const time of ['04-30T23:39', '04-30T23:40', '05-01T00:00']) {
      await goTo(`2027-${time}`);
      seen.push((await offer(await server.signIn())).reason?.code);
    }
    assert.deepEqual(seen, [undefined, 'BILLING_MONTH_END', undefined]);
  });

  it('is refunded when the sandbox clock leaps over midnight', async () => {
    await goTo('2027-05-31T20:00');
    const user = await server.signIn();
    const { payment } = await pay(user, billing);
    await user.post(`/payments/${payment.id}/confirm`, {
      code: await server.lastCode(testDetails(billing.method).phone),
    });
    const { body } = await server.advance(DAY);
    assert.deepEqual(
      [await server.booked(payment.id), body.now],
      ['REFUNDED 10000', new Date('2027-06-01T20:00+09:00').toISOString()],
    );
  });
});
