import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, MINUTE } from '../../core/rules/index.js';
import { TEST_DETAILS } from '../providers/gateway/testDetails.js';
import { load, recharge, times } from '../testing/steps.js';
import { serverForThisFile, testDetails } from '../testing/testServer.js';
import { openWindowGateway } from '../testing/windowGateway.js';
import { en } from '../text/payments.js';

const server = serverForThisFile({}, { inWindow: true });
const visit = url => server.app.inject(url);

async function begin({
  method = 'CREDIT_CARD',
  details = testDetails(method),
  save,
} = {}) {
  const user = await server.signIn();
  const card = server.newCard();
  const made = await recharge(user, card, { method, details: {}, save });
  const { payment } = made;
  return {
    ...{ user, card, made, payment },
    finish: options => server.window.finish(payment, { details, ...options }),
    cancel: () => user.post(`/payments/${payment.id}/cancel`),
    // Read from the list, since reading one recharge would itself ask the gateway.
    async state() {
      const [{ stage }] = (await user.get('/recharges')).items;
      return [stage, await server.booked(payment.id)];
    },
  };
}

/** Passes the adapter's calls to `path` through `around` until the test ends. */
async function aroundCall(t, path, around) {
  const { providers } = server.ctx;
  const { adapter } = await openWindowGateway(server.ctx, {
    around: (send, { url }) => (url.endsWith(path) ? around(send) : send()),
  });
  providers.gateway = adapter;
  t.after(() => (providers.gateway = server.window.adapter));
}

describe('the window', () => {
  const rows = [...TEST_DETAILS, { method: 'MOBILE_PAY', outcome: 'PAID' }];
  for (const { method, outcome, details } of rows) {
    if (outcome === 'PAID' || outcome in en.refusals) {
      it(`gives ${outcome} for ${method}`, async () => {
        const { user, payment, finish } = await begin({ method, details });
        await visit(await finish());
        const { status, refusal } = await user.get(`/payments/${payment.id}`);
        assert.equal(refusal?.code ?? status, outcome);
      });
    }
  }

  it('takes nothing until we confirm, then links back to the app', async () => {
    const { user, card, made, finish, state } = await begin();
    const back = await finish();
    assert.deepEqual(await state(), ['NEEDS_USER', undefined]);

    const { body } = await visit(back);
    assert.match(body, /Your payment went through/);
    assert.match(body, /href="transitcard:\/\/payment-return"/);
    assert.deepEqual(await state(), ['READY', 'PAID 10000']);
    const loaded = await load(user, card, made);
    assert.equal(loaded.payment.label, 'Shinhan •••• 4242');
  });

  it('is declared for each method', async () => {
    const methods = await (await server.signIn()).get('/payment-methods');
    assert.deepEqual(
      methods.filter(row => row.canSave).map(row => [row.method, row.entry]),
      [
        ['CREDIT_CARD', 'WINDOW'],
        ['ACCOUNT_TRANSFER', 'WINDOW'],
      ],
    );
  });

  it('is refunded by its payment key after 24 hours', async () => {
    const { finish, state } = await begin();
    await visit(await finish());
    await server.advance(DAY);
    assert.deepEqual(await state(), ['REFUNDED', 'REFUNDED 10000']);
  });

  it('fails the payment when cancelled', async () => {
    const { finish, state } = await begin();
    const { body } = await visit(await finish({ answer: 'cancel' }));
    assert.match(body, /Nothing was charged/);
    assert.deepEqual(await state(), ['FAILED', 'DECLINED 10000']);
  });

  it('can be opened again after it is closed', async () => {
    const { payment, finish, state } = await begin();
    await visit(payment.approvalUrl);
    await server.advance(5 * MINUTE);
    assert.deepEqual(await state(), ['NEEDS_USER', undefined]);
    await visit(await finish());
    assert.deepEqual(await state(), ['READY', 'PAID 10000']);
  });

  it('takes nothing when it is finished after our time is up', async () => {
    const { payment, state } = await begin();
    const launchPage = (await visit(payment.approvalUrl)).body;
    await server.advance(10 * MINUTE);
    const details = testDetails('CREDIT_CARD');
    await visit(await server.window.finishWindow(launchPage, { details }));
    assert.deepEqual(await state(), ['FAILED', undefined]);
  });

  it("opens for nobody who lacks its address's token", async () => {
    const { payment } = await begin();
    const guessed = payment.approvalUrl.replace(/[^/]+$/, 'x'.repeat(43));
    for (const url of [guessed, `${guessed}/return`, `${guessed}y`]) {
      assert.equal((await visit(url)).statusCode, 404);
    }
  });
});

describe('a return', () => {
  it('that is lost is made up for by the webhook', async () => {
    const { payment, finish, state } = await begin();
    await finish();
    await server.window.deliver(server.window.webhooksOf(payment.id)[0]);
    assert.deepEqual(await state(), ['READY', 'PAID 10000']);
  });

  it('that is lost with its webhook is made up for by the sweeper', async () => {
    const { finish, state } = await begin();
    await finish();
    await server.advance(MINUTE);
    assert.deepEqual(await state(), ['READY', 'PAID 10000']);
  });

  it('charges once when it is repeated and races its webhooks', async () => {
    const { payment, finish, state } = await begin();
    const back = await finish();
    const [webhook] = server.window.webhooksOf(payment.id);
    await times(6, n => (n % 2 ? visit(back) : server.window.deliver(webhook)));
    assert.deepEqual(await state(), ['READY', 'PAID 10000']);
  });

  it('that is forged or early changes nothing', async () => {
    const { payment, finish, state } = await begin();
    const { search } = new URL(await (await begin()).finish());
    for (const query of [search, '?code=PAY_PROCESS_CANCELED', '']) {
      await visit(`${payment.approvalUrl}/return${query}`);
      assert.deepEqual(await state(), ['NEEDS_USER', undefined]);
    }
    await visit((await finish()).replace('amount=10000', 'amount=1'));
    assert.deepEqual(await state(), ['READY', 'PAID 10000']);
  });

  it('is never confirmed for an amount changed in the browser', async () => {
    const { finish, state } = await begin();
    await visit(await finish({ tamper: { amount: 1000 } }));
    assert.deepEqual(await state(), ['FAILED', undefined]);
  });

  it('takes nothing after the payer has cancelled in the app', async () => {
    const { finish, cancel, state } = await begin();
    const back = await finish();
    assert.equal((await cancel()).refusal.code, 'PAYMENT_CANCELLED');
    await visit(back);
    assert.deepEqual(await state(), ['FAILED', undefined]);
  });
});

describe('a lost return from a window that saves the card', () => {
  async function saveAndGetLost() {
    const { user, payment, finish, state } = await begin({ save: true });
    async function stateWithKey() {
      const { items } = await user.get('/saved-methods');
      const { body: keys } = await server.call('GET', '/sandbox/billing-keys');
      const key = keys.find(({ orderId }) => orderId === payment.id);
      return [...(await state()), items.length, key?.status];
    }
    return { back: await finish(), finish, state: stateWithKey };
  }
  const PAID_AND_SAVED = ['READY', 'PAID 10000', 1, 'ACTIVE'];

  it('pays and saves once when the window is opened again', async () => {
    const { back, finish, state } = await saveAndGetLost();
    await server.advance(MINUTE);
    assert.deepEqual(await state(), ['NEEDS_USER', undefined, 0, undefined]);
    await Promise.all([visit(await finish()), visit(back)]);
    assert.deepEqual(await state(), PAID_AND_SAVED);
  });

  it('times out with no charge and no key, even if it turns up later', async () => {
    const { back, state } = await saveAndGetLost();
    await server.advance(10 * MINUTE);
    await visit(back);
    assert.deepEqual(await state(), ['FAILED', undefined, 0, undefined]);
  });

  it("is finished by the sweeper if only the key's reply was lost", async t => {
    await aroundCall(t, '/issue', send =>
      send().then(() => assert.fail('hung up')),
    );
    const { back, state } = await saveAndGetLost();
    await visit(back);
    assert.deepEqual(await state(), ['CHECKING', undefined, 0, 'ACTIVE']);
    await server.advance(MINUTE);
    assert.deepEqual(await state(), PAID_AND_SAVED);
  });
});

it('refuses a webhook whose body was changed', async () => {
  const [signed, other] = await times(2, () => begin());
  await Promise.all([signed.finish(), other.finish()]);
  const [{ headers, body }] = server.window.webhooksOf(signed.payment.id);
  const { statusCode } = await server.window.deliver({
    headers,
    body: body.replace(signed.payment.id, other.payment.id),
  });
  assert.equal(statusCode, 400);
  assert.deepEqual(await other.state(), ['NEEDS_USER', undefined]);
});

describe('a cancel', () => {
  it("after the confirm's reply is lost is a refund", async t => {
    await aroundCall(t, '/confirm', send =>
      send().then(() => assert.fail('hung up')),
    );
    const { finish, cancel, state } = await begin();
    assert.match((await visit(await finish())).body, /checking your payment/);
    await cancel();
    assert.deepEqual(await state(), ['REFUNDED', 'REFUNDED 10000']);
  });

  it('waits for a confirm that may still be on its way', async t => {
    let arrive;
    await aroundCall(t, '/confirm', async send => {
      arrive = send;
      assert.fail('timed out');
    });
    const { finish, cancel, state } = await begin();
    await visit(await finish());
    assert.equal((await cancel()).stage, 'CHECKING');

    await arrive();
    await server.advance(MINUTE);
    assert.deepEqual(await state(), ['REFUNDED', 'REFUNDED 10000']);
  });
});
