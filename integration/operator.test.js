import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import {
  DAY,
  formatPhone,
  HOUR,
  MINUTE,
  seoulDay,
} from '../core/rules/index.js';
import {
  ask,
  beginLoad,
  byCard,
  hold,
  load,
  recharge,
  replace,
} from '../server/testing/steps.js';
import { described, testDetails } from '../server/testing/testServer.js';
import { addUnloadedRecharges } from './testing/backlogs.js';
import { eventually, fail, serviceForThisFile } from './testing/service.js';

const service = serviceForThisFile();
const NO_REFUND = testDetails('CREDIT_CARD', 'NO_REFUND');

async function operator(code, ...args) {
  const result = await service.operator(...args);
  assert.equal(result.code, code, result.stderr + result.stdout);
  return result.stdout || result.stderr;
}
const resolve = (code, ...args) =>
  operator(code, 'resolve', ...args, '--by', 'on-call', '--note', 'Checked');
const isTexted = (user, pattern) =>
  eventually(async () =>
    assert.match((await service.texts(user.phone)).join('\n'), pattern),
  );
const reaches = (user, url, stage) =>
  eventually(async () => assert.equal((await user.get(url)).stage, stage));
const onGateway = (t, name, standIn) =>
  replace(t, service.providers.gateway, name, standIn);

it("reports a day's totals, and each difference from the gateway's books", async t => {
  const user = await service.signIn({ rewardCash: 3000 });
  const pay = choice => recharge(user, service.newCard(), choice);
  const [short, returned] = [await pay({ rewardPart: 3000 }), await pay()];
  const cancelled = await pay({ method: 'CULTURELAND', amount: 5000 });
  await user.post(`/recharges/${cancelled.id}/cancel`);
  await pay({ details: testDetails('CREDIT_CARD', 'CREDIT_LIMIT') });
  await reaches(user, `/recharges/${cancelled.id}`, 'REFUNDED');
  const report = () =>
    operator(0, 'report', '--day', seoulDay(short.createdAt));

  const agreed = await report();
  assert.match(agreed, /CREDIT_CARD +2 +₩17,000 +₩3,000 +0 +₩0 +₩0\n/);
  assert.match(agreed, /CULTURELAND +1 +₩5,000 +₩0 +1 +₩5,000 +₩0\n/);
  assert.match(agreed, /Total +3 +₩22,000.*books: 4\. Differences: 0\.\n$/s);

  const { gateway } = service.providers;
  const orderId = randomUUID();
  await gateway.charge({ orderId, amount: 4000, ...byCard });
  await gateway.refund({ orderId: returned.payment.id, amount: 10000 });
  await service.outside.ctx.db
    .updateTable('sandbox.charges')
    .set({ amount: 6000 })
    .where('orderId', '=', short.payment.id)
    .execute();
  const differing = await report();
  const refundedThere = `${returned.payment.id} +PAID ₩10,000 +REFUNDED`;
  for (const line of [
    'Differences: 3',
    `${short.payment.id} +PAID ₩7,000 +PAID ₩6,000`,
    refundedThere,
    `${orderId} +No such order +PAID ₩4,000`,
  ]) {
    assert.match(differing, new RegExp(line));
  }

  onGateway(t, 'transactions', fail('501 Not implemented'));
  assert.match(await report(), new RegExp(`no list.*${refundedThere}`, 's'));
  onGateway(t, 'lookup', fail('503 Unavailable'));
  assert.match(await report(), /did not answer: 4/);
});

it("finds a customer's money by anything that they can quote", async () => {
  const [user, child] = [
    await service.signIn({ rewardCash: 3000 }),
    await service.signIn(),
  ];
  const card = service.newCard();
  const loaded = await load(
    user,
    card,
    await recharge(user, card, { rewardPart: 3000 }),
  );
  const refunded = await recharge(user, card, { amount: 5000 });
  await user.post(`/recharges/${refunded.id}/cancel`);
  await reaches(user, `/recharges/${refunded.id}`, 'REFUNDED');
  const request = await ask(child, user, service.newCard());
  await user.post(`/requests/${request.id}/pay`, byCard);

  const shown = await operator(0, 'find', formatPhone(user.phone));
  assert.deepEqual(
    [...shown.matchAll(/^[\d-]+ [\d:]+ +(\w+) +(\S+) +(\w+)/gm)].map(row =>
      row.slice(1).join(' '),
    ),
    [
      'RECHARGE ₩10,000 LOADED',
      'PAYMENT ₩10,000 PAID',
      'LOAD ₩10,000 LANDED',
      'RECHARGE ₩5,000 REFUNDED',
      'PAYMENT ₩5,000 PAID',
      'REFUND ₩5,000 DONE',
      'RECHARGE ₩10,000 READY',
      'PAYMENT ₩10,000 PAID',
    ],
  );
  assert.match(
    shown,
    /CREDIT_CARD, ₩7,000 by gateway \+ ₩3,000 in reward cash/,
  );
  for (const words of [
    ['+82', user.phone.slice(3)],
    [card.number.match(/..../g).join('-')],
    [` ${loaded.paymentRef.toLowerCase()}`],
    [refunded.payment.id.toUpperCase()],
  ]) {
    assert.equal(await operator(0, 'find', ...words), shown);
  }
  const both = JSON.parse(await operator(0, 'find', request.link, '--json'));
  assert.deepEqual(
    both.map(({ id }) => id),
    [user.id, child.id],
  );
  assert.match(await operator(1, 'find', "%' or 1=1"), /No customer/);
});

describe('status exits 1', () => {
  it("on a failing provider, whose cause is logged without the customer's number", async t => {
    assert.match(await operator(0, 'status'), /^OK/);
    const phone = service.newPhone();
    const refusing = fail(`401 bad API key, sending to ${formatPhone(phone)}`);
    const outage = replace(t, service.providers.sms, 'send', refusing);
    await service.call('POST', '/auth/otp', { phone });
    await eventually(async () =>
      assert.match(await operator(1, 'status'), /sms\.send.*401 bad API key/),
    );
    assert.match(
      service.log(),
      /"cause":"401 bad API key, sending to \[hidden]"/,
    );

    outage.mock.restore();
    await service.signIn();
    await eventually(() => operator(0, 'status'));
  });

  it('on a backlog', async () => {
    await service.stop();
    await addUnloadedRecharges(service, 3);
    await service.age(2 * MINUTE);
    assert.match(
      await operator(1, 'status'),
      /Backlog: refundUnloaded has 3 due/,
    );
    await service.restart();
    await eventually(() => operator(0, 'status'));
  });
});

describe('resolve', () => {
  async function refusedRefund() {
    const user = await service.signIn({ rewardCash: 3000 });
    const made = await recharge(user, service.newCard(), {
      rewardPart: 3000,
      details: NO_REFUND,
    });
    await user.post(`/recharges/${made.id}/cancel`);
    await eventually(async () => {
      await service.age(5 * HOUR);
      const { stage, refund } = await user.get(`/recharges/${made.id}`);
      assert.ok(stage === 'IN_REVIEW' && refund.canTakeAsReward);
    });
    return { user, ...made };
  }

  it('says what each route is owed, and repays the whole once in reward cash', async () => {
    const { user, id, payment } = await refusedRefund();
    assert.match(
      await operator(0, 'cases'),
      new RegExp(
        `${id} +REFUND .* ${formatPhone(
          user.phone,
        )} +CREDIT_CARD +₩7,000 by gateway \\+ ₩3,000 in reward cash`,
      ),
    );
    assert.match(await operator(1, 'status'), /Stuck money: ₩10,000/);
    assert.match(await resolve(1, id, 'refunded'), /refuses.*repay ₩7,000/);
    assert.equal(await user.rewardCash(), 0);

    const asReward = [id, 'refunded', '--route', 'reward-cash'];
    assert.match(
      await resolve(0, ...asReward),
      /Returned: ₩10,000 in reward cash/,
    );
    assert.match(await resolve(1, ...asReward), /No open case/);
    assert.equal(await user.rewardCash(), 10000);
    assert.equal(await service.booked(payment.id), 'PAID 7000');
    await isTexted(user, /10,000.*reward cash/);
    assert.match(
      await operator(0, 'record'),
      /REFUND +refunded REWARD_CASH +on-call +Checked/,
    );
  });

  it('returns only the reward part of a refund that the operator has repaid', async () => {
    const { user, id } = await refusedRefund();
    assert.match(
      await resolve(0, id, 'refunded', '--route', 'outside'),
      /repaid by you: ₩7,000\. Returned: ₩3,000 in reward cash/,
    );
    assert.equal(await user.rewardCash(), 3000);
  });

  it('refunds a torn load through the gateway', async () => {
    const [user, card] = [await service.signIn(), service.newCard()];
    const torn = await recharge(user, card);
    await beginLoad(user, card, torn);
    await service.age(DAY);
    assert.match(
      await operator(0, 'cases'),
      new RegExp(`LOAD.*card ${card.number}`),
    );
    assert.match(
      await resolve(0, torn.id, 'refunded'),
      /Returned: ₩10,000 by gateway/,
    );
    assert.equal(await service.booked(torn.payment.id), 'REFUNDED 10000');
    await isTexted(user, /refunded/);
  });

  it('returns a charge that was never answered, and says refunded', async t => {
    const user = await service.signIn();
    onGateway(t, 'charge', (real, order) => real(order).then(fail('Hung up')));
    onGateway(t, 'lookup', fail('503 Unavailable'));
    onGateway(t, 'refund', fail('503 Unavailable'));
    const { id, payment } = await recharge(user, service.newCard());
    await service.stop();
    await service.age(DAY);
    assert.match(await resolve(1, payment.id, 'refunded'), /does not answer/);

    t.mock.restoreAll();
    assert.match(
      await resolve(0, payment.id, 'refunded'),
      /Returned: ₩10,000 by gateway/,
    );
    assert.equal(await service.booked(payment.id), 'REFUNDED 10000');
    await service.restart();
    const shown = await user.get(`/recharges/${id}`);
    assert.equal(shown.stage, 'REFUNDED');
    assert.doesNotMatch(JSON.stringify(shown), /Nothing was charged/);
  });

  it('returns the price of a voucher that never came, and does not say sold out', async t => {
    replace(t, service.providers.supplier, 'issue', fail('500 Broken'));
    const [user, card] = [
      await service.signIn(),
      service.newCard({ balance: 9000 }),
    ];
    const { id } = await user.post('/vouchers', {
      productId: 'americano',
      payWith: 'CARD',
      card: described(card),
    });
    const { tap, send } = await hold(card, 3000, 'DEBIT');
    const proof = await send(
      (
        await user.post(`/orders/${id}/debit`, tap)
      ).command,
    );
    await user.post(`/orders/${id}/debited`, { proof });
    await service.age(DAY);

    assert.match(
      await operator(0, 'cases'),
      /VOUCHER.*₩3,000 from the transit card/,
    );
    assert.match(
      await resolve(0, id, 'refunded'),
      /Returned: ₩3,000 in reward cash/,
    );
    assert.equal(await user.rewardCash(), 3000);
    assert.doesNotMatch(
      (await user.get(`/orders/${id}`)).refusal.message,
      /sold out/,
    );
    await isTexted(user, /reward cash/);
  });
});

it('lists 271 cases in pages without a write or a call, and resolves one with one call', async t => {
  await service.stop();
  const ids = await addUnloadedRecharges(service, 271);
  const { db } = service;
  await db
    .updateTable('recharges')
    .set({ refundReason: 'NOT_LOADED' })
    .where('id', 'in', ids)
    .execute();
  await db
    .insertInto('refunds')
    .values(ids.map(id => ({ id, status: 'STUCK', createdAt: new Date() })))
    .execute();
  const watched = ['lookup', 'refund'].map(name =>
    t.mock.method(service.providers.gateway, name),
  );
  const calls = () => watched.map(({ mock }) => mock.callCount());
  const before = await service.dump();
  const listed = text => text.match(/^\S{36}(?= +REFUND)/gm);

  const [first, last] = [
    await operator(0, 'cases'),
    await operator(0, 'cases', '--page', '6'),
  ];
  assert.match(first, /Page 1 of 6; open cases: 271\. For more, add --page 2/);
  assert.equal(new Set([...listed(first), ...listed(last)]).size, 50 + 21);
  await operator(0, 'find', ids[0]);
  await operator(1, 'status');
  assert.deepEqual(calls(), [0, 0]);
  assert.equal(await service.dump(), before);

  await resolve(0, ids[0], 'refunded');
  assert.deepEqual(calls(), [0, 1]);
});
