import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, HOUR, MINUTE, seoulMonth } from '../../core/rules/index.js';
import { recharge, replace } from '../testing/steps.js';
import { serverForThisFile, testDetails } from '../testing/testServer.js';

function describeSavedMethods(server) {
  const list = async user => (await user.get('/saved-methods')).items;
  const payBy = (user, savedMethodId) =>
    recharge(user, server.newCard(), { savedMethodId, details: {} });

  async function keyStatus(orderId) {
    await server.advance(3 * MINUTE);
    const { body } = await server.call('GET', '/sandbox/billing-keys');
    return body.find(key => key.orderId === orderId)?.status;
  }

  /** Pays with `save`, through whichever second step the gateway has. */
  async function payAndSave(user, options = {}) {
    const { method = 'CREDIT_CARD', save = true, meanwhile } = options;
    const details = { ...testDetails(method), ...options.details };
    const choice = { method, details, save };
    const { payment } = await recharge(user, server.newCard(), choice);
    await meanwhile?.();
    if (payment.waitingFor === 'APPROVAL') {
      await server.app.inject(await server.window.finish(payment, { details }));
    } else if (payment.waitingFor === 'CODE') {
      const code = await server.lastCode(user.phone);
      await user.post(`/payments/${payment.id}/confirm`, { code });
    }
    return { ...payment, ...(await user.get(`/payments/${payment.id}`)) };
  }

  async function withSaved(options) {
    const user = await server.signIn();
    const { id: orderId, savedMethodId: id } = await payAndSave(user, options);
    return { user, id, orderId };
  }

  for (const [method, label] of [
    ['CREDIT_CARD', 'Shinhan •••• 4242'],
    ['ACCOUNT_TRANSFER', 'KB Kookmin Bank •••• 4055'],
  ]) {
    it(`pay again by ${method} with nothing typed`, async () => {
      const { user, id } = await withSaved({ method });
      assert.deepEqual(await list(user), [
        { id, method, label, usable: true, expired: false },
      ]);
      const { stage, payment } = await payBy(user, id);
      assert.deepEqual(
        [stage, payment.method, payment.label, await server.booked(payment.id)],
        ['READY', method, label, 'PAID 10000'],
      );
    });
  }

  it('are not made unasked, or of a method that cannot be saved', async () => {
    const user = await server.signIn();
    await payAndSave(user, { save: false });
    const { status } = await payAndSave(user, { method: 'OK_CASHBAG' });
    assert.deepEqual([status, await list(user)], ['PAID', []]);
  });

  it('pay only from the sign-in that saved them, though another can remove them', async () => {
    const { user, id, orderId } = await withSaved();
    await server.advance(MINUTE);
    const sameNumber = await server.signIn({ phone: user.phone });
    const stranger = await server.signIn();
    const remove = async who =>
      (await who.send('DELETE', `/saved-methods/${id}`)).statusCode;

    assert.equal((await list(sameNumber))[0].usable, false);
    assert.equal((await payBy(sameNumber, id)).code, 'SAVED_ELSEWHERE');
    assert.equal((await payBy(stranger, id)).code, 'SAVED_METHOD_GONE');
    assert.equal(await remove(stranger), 404);
    assert.equal(await keyStatus(orderId), 'ACTIVE');

    assert.deepEqual(
      [await remove(sameNumber), await remove(user)],
      [200, 200],
    );
    assert.equal((await payBy(user, id)).code, 'SAVED_METHOD_GONE');
    assert.equal(await keyStatus(orderId), 'ENDED');
  });

  it('are renewed, not doubled, when the same card is saved again', async () => {
    const { user, id, orderId } = await withSaved();
    const again = await payAndSave(user);
    assert.deepEqual(
      [
        again.savedMethodId,
        await keyStatus(orderId),
        await keyStatus(again.id),
      ],
      [id, 'ENDED', 'ACTIVE'],
    );
    assert.equal((await payBy(user, id)).stage, 'READY');
  });

  it('leave no key behind a decline, or a sign-out during the payment', async () => {
    const user = await server.signIn();
    const payments = [
      await payAndSave(user, { details: { pinPrefix: '99' } }),
      await payAndSave(user, {
        details: testDetails('CREDIT_CARD', 'SLOW'),
        meanwhile: () => user.post('/auth/sign-out'),
      }),
    ];
    await server.advance(MINUTE);
    assert.equal(await server.booked(payments[1].id), 'PAID 10000');
    for (const { id } of payments) {
      assert.notEqual(await keyStatus(id), 'ACTIVE');
    }
  });

  it('stay after a decline, and go once the gateway has dropped the key', async () => {
    const { user, id, orderId } = await withSaved();
    const overLimit = { quirk: 'DECLINES_ONCE_SAVED' };
    for (const [change, code, left] of [
      [overLimit, 'CREDIT_LIMIT', 1],
      [{ status: 'ENDED' }, 'SAVED_METHOD_GONE', 0],
    ]) {
      await server.ctx.db
        .updateTable('sandbox.billingKeys')
        .set(change)
        .where('id', '=', orderId)
        .execute();
      const { payment } = await payBy(user, id);
      assert.deepEqual(
        [payment.refusal.code, (await list(user)).length],
        [code, left],
      );
    }
  });

  it('include a test card that pays once and then declines', async () => {
    const details = testDetails('CREDIT_CARD', 'DECLINES_ONCE_SAVED');
    const { user, id } = await withSaved({ details });
    assert.equal((await payBy(user, id)).payment.refusal.code, 'CREDIT_LIMIT');
  });

  it('keep the billing key out of replies, the database and the log', async t => {
    const { user, id } = await withSaved();
    let key;
    replace(t, server.ctx.providers.gateway, 'charge', async (real, order) => {
      key = order.billingKey.slice(-43);
      await real(order);
      throw new Error(`Could not charge ${order.billingKey}`);
    });
    const replies = [await payBy(user, id), await list(user)];
    replies.push(await user.get(`/recharges/${replies[0].id}`));
    const seen = JSON.stringify([replies, server.logged, await server.dump()]);
    assert.match(seen, /Could not charge/);
    assert.equal(seen.includes(key), false);
  });

  it('are ended at the gateway after an outage there', async t => {
    const { user, orderId } = await withSaved();
    const { gateway } = server.ctx.providers;
    const down = replace(t, gateway, 'endBillingKey', () => assert.fail());
    await user.post('/auth/sign-out');
    await server.advance(5 * DAY);
    assert.equal(await keyStatus(orderId), 'ACTIVE');
    down.mock.restore();
    await server.advance(HOUR);
    assert.equal(await keyStatus(orderId), 'ENDED');
  });

  it('end with the account, and with a sign-in left unused', async () => {
    const [deleted, idle] = [await withSaved(), await withSaved()];
    await deleted.user.send('DELETE', '/account');
    assert.equal(await keyStatus(deleted.orderId), 'ENDED');
    await server.advance(91 * DAY);
    assert.equal(await keyStatus(idle.orderId), 'ENDED');
  });

  it('say that a card has expired, without asking the gateway', async t => {
    const [year, month] = seoulMonth(server.ctx.now()).split('-');
    const { user, id } = await withSaved({
      details: { expiry: `${month}/${year}` },
    });
    await server.advance(31 * DAY);
    const charge = t.mock.method(server.ctx.providers.gateway, 'charge');
    assert.equal((await list(user))[0].expired, true);
    assert.match((await payBy(user, id)).message, /saved card has expired/);
    assert.equal(charge.mock.callCount(), 0);
  });
}

describe('saved methods at a gateway that takes typed details', () =>
  describeSavedMethods(serverForThisFile()));

describe('saved methods at a gateway with a window', () =>
  describeSavedMethods(serverForThisFile({}, { inWindow: true })));
