import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR, MINUTE, seoulTime } from '../../core/rules/index.js';
import { TEST_DETAILS } from '../providers/gateway/testDetails.js';
import { recharge, times } from '../testing/steps.js';
import { testDetails, serverForThisFile } from '../testing/testServer.js';
import { en } from '../text/payments.js';

const server = serverForThisFile();

async function pay(method, details = testDetails(method), choice = {}) {
  const user = choice.user ?? (await server.signIn());
  const card = server.newCard();
  const reply = await recharge(user, card, { ...choice, method, details });
  const { payment } = reply;
  const code = () => server.lastCode(details.phone ?? user.phone);
  return {
    ...reply,
    code: reply.code ?? payment.refusal?.code,
    textedCode: code,
    confirm: typed =>
      user.post(`/payments/${payment.id}/confirm`, { code: typed }),
    check: () => user.get(`/payments/${payment.id}`),
    cancel: () => user.post(`/payments/${payment.id}/cancel`),
  };
}

describe('the test details', () => {
  for (const { method, outcome, details } of TEST_DETAILS) {
    if (outcome === 'PAID') {
      it(`pay by ${method}`, async () => {
        const paying = await pay(method, details);
        if (paying.payment.waitingFor === 'CODE') {
          await paying.confirm(await paying.textedCode());
        }
        assert.equal((await paying.check()).status, 'PAID');
        assert.equal(await server.booked(paying.payment.id), 'PAID 10000');
      });
    } else if (outcome in en.refusals) {
      it(`refuse ${method} with ${outcome}`, async () => {
        const { status, payment } = await pay(method, details);
        assert.equal(status, 'FAILED');
        assert.deepEqual(payment.refusal, {
          code: outcome,
          message: en.refusals[outcome],
        });
      });
    }
  }
});

describe('details', () => {
  it('are taken as typed', async () => {
    const { status } = await pay('CREDIT_CARD', {
      number: ' 4242-4242 4242-4242\n',
      expiry: '12 / 2035',
      birthDate: '1990.1.1',
      pinPrefix: '１２',
    });
    assert.equal(status, 'PAID');
  });

  it('that are wrong name their field, and reach no gateway', async t => {
    const charge = t.mock.method(server.ctx.providers.gateway, 'charge');
    const { field, message } = await pay('CULTURELAND', { pin: '4180 0000' });
    assert.equal(field, 'pin');
    assert.match(message, /needs 16\/18 digits. You entered 8/);
    assert.equal(charge.mock.callCount(), 0);
  });
});

describe('a certificate', () => {
  it('keeps what is left, until it is used up', async () => {
    const spend = amount =>
      pay('CULTURELAND', { pin: '418000000000000777' }, { amount });
    assert.equal((await spend(50000)).payment.certificateRemainder, 50000);
    assert.equal((await spend(49000)).payment.certificateRemainder, 1000);
    assert.equal((await spend(2000)).code, 'CERTIFICATE_TOO_LOW');
    await spend(1000);
    assert.equal((await spend(1000)).code, 'CERTIFICATE_USED');
  });
});

for (const [method, tries, details] of [
  ['OK_CASHBAG', 3, { number: '2100000000000777' }],
  ['BOOKNLIFE', 5, { pin: '4180000000000777' }],
]) {
  it(`${method} locks after ${tries} wrong passwords`, async () => {
    const wrong = await times(tries, () =>
      pay(method, { ...details, password: '0000' }),
    );
    assert.ok(wrong.every(({ code }) => code === 'PASSWORD_WRONG'));
    const right = await pay(method, { ...testDetails(method), ...details });
    assert.equal(right.code, 'PASSWORD_LOCKED');
  });
}

describe('a texted payment code', () => {
  const wrongFor = code => (code === '000000' ? '000001' : '000000');

  it('can be tried again after a slip', async () => {
    const paying = await pay('ACCOUNT_TRANSFER');
    const code = await paying.textedCode();
    const { waitingFor, refusal } = await paying.confirm(wrongFor(code));
    assert.deepEqual(
      [waitingFor, refusal.code],
      ['CODE', 'PAYMENT_CODE_WRONG'],
    );
    assert.equal((await paying.confirm(code)).status, 'PAID');
  });

  it('is no good late, or after cancelling', async () => {
    const [late, cancelled] = await times(2, () => pay('ACCOUNT_TRANSFER'));
    assert.equal((await cancelled.cancel()).refusal.code, 'PAYMENT_CANCELLED');
    await server.advance(3 * MINUTE);
    for (const paying of [late, cancelled]) {
      const { status } = await paying.confirm(await paying.textedCode());
      assert.equal(status, 'FAILED');
      assert.equal(await server.booked(paying.payment.id), 'DECLINED 10000');
    }
  });
});

it('phone billing stops at ₩300,000 a month', async () => {
  const details = { ...testDetails('PHONE_BILLING'), phone: '+821020007777' };
  await times(6, () => pay('PHONE_BILLING', details, { amount: 50000 }));
  assert.equal((await pay('PHONE_BILLING', details)).code, 'BILLING_LIMIT');
});

describe('a mobile payment', () => {
  const answer = (paying, choice) =>
    server.app.inject({
      method: 'POST',
      url: paying.payment.approvalUrl,
      body: { answer: choice },
    });

  it("is paid on the provider's page, which links back", async () => {
    const paying = await pay('MOBILE_PAY', {});
    const page = await answer(paying, 'approve');
    assert.match(page.body, /href="transitcard:\/\/payment-return"/);
    assert.equal((await paying.check()).status, 'PAID');
  });

  it('is found even if the user never comes back', async () => {
    const user = await server.signIn();
    await answer(await pay('MOBILE_PAY', {}, { user }), 'approve');
    await server.advance(MINUTE);
    assert.equal((await user.get('/account')).recharges[0].status, 'PAID');
  });

  it('is given back if the user cancels just after approving', async () => {
    const paying = await pay('MOBILE_PAY', {});
    await answer(paying, 'approve');
    assert.equal((await paying.cancel()).stage, 'REFUNDED');
    assert.equal(await server.booked(paying.payment.id), 'REFUNDED 10000');
  });

  it('fails when cancelled there, or left', async () => {
    const [cancelled, left] = await times(2, () => pay('MOBILE_PAY', {}));
    await answer(cancelled, 'cancel');
    await server.advance(10 * MINUTE);
    assert.equal((await cancelled.check()).refusal.code, 'PAYMENT_CANCELLED');
    assert.equal((await left.check()).refusal.code, 'PAYMENT_TIMED_OUT');
  });
});

describe('availability', () => {
  const greyedOut = async (user, query = '') =>
    Object.fromEntries(
      (await user.get(`/payment-methods${query}`))
        .filter(({ available }) => !available)
        .map(({ method, reason }) => [method, reason.code]),
    );

  it('gives the reason for each method that is greyed out', async () => {
    const user = await server.signIn({ phone: '+819012345678' });
    assert.deepEqual(await greyedOut(user, '?charge=500'), {
      CREDIT_CARD: 'BELOW_MINIMUM',
      OK_CASHBAG: 'BELOW_MINIMUM',
      PHONE_BILLING: 'KOREAN_PHONE_ONLY',
      HAPPY_MONEY: 'HAPPY_MONEY_SUSPENDED',
      REWARD_CASH: 'NO_REWARD_CASH',
    });
    assert.equal((await pay('HAPPY_MONEY', {})).code, 'HAPPY_MONEY_SUSPENDED');
  });

  it('closes account transfer from 23:30 to 00:35 in Seoul', async () => {
    const user = await server.signIn();
    const [hours, minutes] = seoulTime(server.ctx.now()).split(':');
    await server.advance((23 - hours) * HOUR + (29 - minutes) * MINUTE);
    const seen = [];
    for (const wait of [0, 1, 64, 1]) {
      await server.advance(wait * MINUTE);
      seen.push((await greyedOut(user)).ACCOUNT_TRANSFER);
    }
    assert.deepEqual(seen, [
      undefined,
      'BANK_DOWNTIME',
      'BANK_DOWNTIME',
      undefined,
    ]);
  });
});
