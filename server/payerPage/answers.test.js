import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  HOUR,
  MINUTE,
  PAYMENT_METHODS,
  SECOND,
} from '../../core/rules/index.js';
import { ask, beginLoad, replace, times } from '../testing/steps.js';
import { serverForThisFile, testDetails } from '../testing/testServer.js';
import { openedRequest } from './testing/browser.js';

const server = serverForThisFile();
const goodCard = testDetails('CREDIT_CARD');

/** A request whose payer has sent a method's form. */
async function tried(method, outcome) {
  const opened = await openedRequest(server);
  await opened.choose(method);
  const page = await opened.browser.submit('pay', testDetails(method, outcome));
  return { ...opened, page };
}

it("puts a stranger's number first, and warns about the name that they chose", async () => {
  const { browser } = await openedRequest(server, { displayName: '우리 딸' });
  assert.match(
    browser.page.text,
    /From 010-[\d-]+ Gave their name as “ 우리 딸 ” Anyone can choose a name/,
  );
});

it('does not close with "nothing was charged" when the gateway cannot tell', async t => {
  const { reload, requester, id } = await tried('ACCOUNT_TRANSFER');
  const { gateway } = server.ctx.providers;
  replace(t, gateway, 'lookup', async () => ({ outcome: 'UNKNOWN' }));
  await server.advance(5 * MINUTE);
  await requester.post(`/requests/${id}/withdraw`);
  assert.match((await reload()).text, /If anything was charged/);
});

describe('paying', () => {
  for (const [method, { fields, secondStep }] of Object.entries(
    PAYMENT_METHODS,
  )) {
    if (fields.length > 0) {
      it(`takes ${method}`, async () => {
        const { browser, phone, charges, asRequesterSees } = await tried(
          method,
        );
        if (secondStep) {
          const code = await server.lastCode(
            testDetails(method).phone ?? phone,
          );
          await browser.submit('confirm', { code });
        }
        assert.match(browser.page.text, /Paid .*₩10,000.*Reference TEST-/);
        assert.deepEqual(await charges(), ['PAID 10000']);
        assert.equal((await asRequesterSees()).status, 'PAID');
      });
    }
  }

  it('takes mobile payment, and has the provider send the payer back here', async () => {
    const { page, path, reload, charges } = await tried('MOBILE_PAY');
    const [approval, orderId] = /\/sandbox\/approvals\/([\w-]+)/.exec(
      page.html,
    );
    await server.ctx.sandbox.gateway.answer(orderId, true);
    assert.match((await server.app.inject(approval)).body, RegExp(`${path}"`));
    assert.equal((await reload()).step, 'receipt');
    assert.deepEqual(await charges(), ['PAID 10000']);
  });

  it('says what a certificate has left', async () => {
    const { browser, choose } = await openedRequest(server);
    await choose('CULTURELAND');
    const page = await browser.submit('pay', { pin: '4180-7777-0000-0001' });
    assert.match(page.text, /Left on the certificate ₩90,000/);
  });

  it('greys out a method with its reason, and will not open its form', async () => {
    const { browser, choose } = await openedRequest(server);
    assert.match(browser.page.html, /value="HAPPY_MONEY" disabled/);
    assert.match(browser.page.text, /Reward cash You have no reward cash yet/);
    const page = await choose('HAPPY_MONEY');
    assert.equal(page.step, 'request');
    assert.match(
      page.text,
      /Happy Money: These certificates have been unusable/,
    );
  });

  it('marks every wrong field, and keeps what was typed except secrets', async () => {
    const { browser, choose, charges } = await openedRequest(server);
    await choose('CREDIT_CARD');
    const typed = {
      ...goodCard,
      number: '4242 4242 4242 4241',
      expiry: '13/35',
    };
    const { input, text } = await browser.submit('pay', typed);
    assert.match(text, /A digit is wrong.*The month comes first/);
    assert.match(
      input('number'),
      /value="4242 4242 4242 4241".*aria-invalid.*autofocus/s,
    );
    assert.match(input('expiry'), /autocomplete="cc-exp".*aria-invalid/s);
    assert.doesNotMatch(input('birthDate'), /aria-invalid/);
    assert.match(
      input('pinPrefix'),
      /type="password" inputmode="numeric"\s+value=""/,
    );
    assert.deepEqual(await charges(), []);
  });

  it('explains a refusal, and takes another method after it', async () => {
    const { page, browser, reload, choose, charges } = await tried(
      'CREDIT_CARD',
      'CREDIT_LIMIT',
    );
    assert.match(page.text, /over its limit/);
    assert.match(page.input('number'), /value="4000000000009995"/);
    assert.match(
      (await reload()).text,
      /Credit card: This card is over its limit/,
    );
    await choose('OK_CASHBAG');
    await browser.submit('pay', testDetails('OK_CASHBAG'));
    assert.deepEqual(await charges(), ['DECLINED 10000', 'PAID 10000']);
  });

  it('says when to try again after too many declines', async () => {
    const { browser, charges } = await tried('CREDIT_CARD', 'CREDIT_WRONG_PIN');
    for (let round = 0; round < 5; round++) {
      await browser.submit('pay', { ...goodCard, pinPrefix: '99' });
    }
    assert.match(browser.page.text, /Try again/);
    assert.equal((await charges()).length, 5);
  });

  it('asks again after a short or a wrong payment code', async () => {
    const { browser, phone } = await tried('ACCOUNT_TRANSFER');
    const code = await server.lastCode(phone);
    const confirm = async typed =>
      (await browser.submit('confirm', { code: typed })).text;
    assert.match(await confirm('123'), /all 6 digits/);
    assert.match(
      await confirm(code === '000000' ? '000001' : '000000'),
      /not right/,
    );
    assert.match(await confirm(code), /Reference TEST-/);
  });

  it('waits for a slow gateway, with no way to pay twice meanwhile', async () => {
    const { page, browser, choose, reload, charges } = await tried(
      'CREDIT_CARD',
      'SLOW',
    );
    assert.equal(page.step, 'CHECKING');
    assert.equal((await choose('OK_CASHBAG')).step, 'CHECKING');
    assert.equal(browser.page.forms.pay, undefined);
    await server.advance(21 * SECOND);
    assert.equal((await reload()).step, 'receipt');
    assert.deepEqual(await charges(), ['PAID 10000']);
  });

  it('cancels a second step, and an old tab cannot cancel the next one', async () => {
    const { page: oldTab, browser, choose } = await tried('MOBILE_PAY');
    assert.match(
      (await browser.submit('cancel')).text,
      /cancelled. Nothing was charged/,
    );
    await choose('MOBILE_PAY');
    await browser.submit('pay');
    assert.equal((await browser.submit('cancel', {}, oldTab)).step, 'APPROVAL');
  });
});

describe('reward cash', () => {
  it('pays a part, and is still there after a refusal', async () => {
    const { browser, choose, charges } = await openedRequest(server, {
      rewardCash: 3000,
    });
    assert.match((await choose('CREDIT_CARD', '3,000원')).text, /Pay ₩7,000/);
    await browser.submit('pay', { ...goodCard, pinPrefix: '99' });
    const { text } = await browser.submit('pay', goodCard);
    assert.match(text, /Credit card ₩7,000 Reward cash ₩3,000/);
    assert.deepEqual(await charges(), ['DECLINED 7000', 'PAID 7000']);
  });

  it('pays it all, without the gateway', async () => {
    const { browser, path, charges } = await openedRequest(server, {
      rewardCash: 12000,
    });
    await browser.load(`${path}?reward=&useAll=yes`);
    assert.match(
      (await browser.submit('pay')).text,
      /Paid .*Reward cash ₩10,000/,
    );
    assert.deepEqual(await charges(), []);
  });

  it('refuses more than there is, and a charge too small for the method', async () => {
    const { choose } = await openedRequest(server, { rewardCash: 9500 });
    const tooMuch = await choose('CREDIT_CARD', '9600');
    assert.match(tooMuch.input('reward'), /value="9600".*aria-invalid/s);
    const tooSmall = await choose('CREDIT_CARD', '9500');
    assert.match(tooSmall.text, /Credit card: For charges of ₩1,000 or more/);
    assert.match(tooSmall.html, /value="REWARD_CASH" disabled/);
  });

  it("offers the amount that leaves a method's minimum", async () => {
    const { browser, path, charges } = await openedRequest(server, {
      rewardCash: 9500,
    });
    const { text, html } = await browser.load(`${path}?useAll=yes`);
    assert.match(
      text,
      /Credit card For charges of ₩1,000 or more\.? Use ₩9,000 of reward cash/,
    );
    const [offer] = /\?method=CREDIT_CARD[^"]+/.exec(html);
    await browser.load(path + offer.replace('&amp;', '&'));
    await browser.submit('pay', goodCard);
    assert.deepEqual(await charges(), ['PAID 1000']);
  });
});

describe('a form sent more than once', () => {
  it('charges once, at the same moment, later, or from a second tab', async () => {
    const { browser, choose, charges } = await openedRequest(server);
    const secondTab = await choose('CREDIT_CARD');
    const form = await choose('CREDIT_CARD');
    await times(4, () => browser.submit('pay', goodCard, form));
    for (const page of [form, secondTab]) {
      assert.equal(
        (await browser.submit('pay', goodCard, page)).step,
        'receipt',
      );
    }
    assert.deepEqual(await charges(), ['PAID 10000']);
  });

  it('does not try a refused card again, nor other details, without a new form', async () => {
    const { browser, choose, charges } = await openedRequest(server);
    const form = await choose('CREDIT_CARD');
    const send = details => browser.submit('pay', details, form);
    await send({ ...goodCard, pinPrefix: '99' });
    assert.match(
      (await send({ ...goodCard, pinPrefix: '99' })).text,
      /PIN or date of birth/,
    );
    assert.match((await send(goodCard)).text, /already sent once/);
    assert.deepEqual(await charges(), ['DECLINED 10000']);
    assert.equal((await browser.submit('pay', goodCard)).step, 'receipt');
  });
});

describe('a closed request', () => {
  it('is declined after a question', async () => {
    const { browser, path, asRequesterSees } = await openedRequest(server);
    await browser.load(`${path}?ask=decline`);
    assert.equal((await asRequesterSees()).status, 'SENT');
    assert.match((await browser.submit('decline')).text, /You declined/);
    assert.equal((await asRequesterSees()).status, 'DECLINED');
  });

  it('blocks the requester until they are unblocked', async () => {
    const { browser, path, requester, phone, card } = await openedRequest(
      server,
    );
    await browser.load(`${path}?ask=decline`);
    assert.match(
      (await browser.submit('block')).text,
      /You declined.*is blocked/,
    );
    assert.equal(
      (await ask(requester, { phone }, card)).code,
      'PAYER_UNAVAILABLE',
    );
    await browser.submit('unblock');
    assert.equal((await ask(requester, { phone }, card)).status, 'SENT');
  });

  it('charges nothing if it was withdrawn while the form was open', async () => {
    const { browser, id, requester, choose, charges } = await openedRequest(
      server,
    );
    await choose('CREDIT_CARD');
    await requester.post(`/requests/${id}/withdraw`);
    assert.match(
      (await browser.submit('pay', goodCard)).text,
      /₩10,000 Withdrawn The requester withdrew this request/,
    );
    assert.deepEqual(await charges(), []);
  });

  it('shows as expired after 72 hours, with Pay disabled', async () => {
    const { browser, phone, reload } = await openedRequest(server);
    await server.advance(73 * HOUR);
    await reload();
    const { text, html } = await browser.signIn(phone);
    assert.match(text, /Expired It was not paid within 72 hours/);
    assert.match(html, /disabled>Pay ₩10,000/);
  });
});

describe('the receipt', () => {
  it('follows the money onto the card, and never shows its whole number', async () => {
    const { requester, card, reload, asRequesterSees } = await tried(
      'CREDIT_CARD',
    );
    const { rechargeId: id, amount } = await asRequesterSees();
    const loading = await beginLoad(requester, card, { id, amount });
    assert.match((await reload()).text, /Not confirmed yet/);
    await requester.post(`/recharges/${id}/loaded`, {
      proof: await loading.write(),
    });
    const { text } = await reload();
    assert.match(
      text,
      RegExp(`It arrived.*T-money •••• ${card.number.slice(-4)}`),
    );
    assert.ok(!text.includes(card.number));
  });

  it('does not offer to block the person just paid for', async () => {
    const { page } = await tried('CREDIT_CARD');
    assert.deepEqual(Object.keys(page.forms), ['leave']);
  });

  it('says who cancelled', async () => {
    const { requester, reload, asRequesterSees } = await tried('CREDIT_CARD');
    const { rechargeId } = await asRequesterSees();
    await requester.post(`/recharges/${rechargeId}/cancel`);
    assert.match((await reload()).text, /Refunded They cancelled the recharge/);
  });

  it('shows the refund after the requester has deleted their account', async () => {
    const { requester, reload, charges } = await tried('CREDIT_CARD');
    await requester.send('DELETE', '/account');
    await server.advance(SECOND);
    const { text } = await reload();
    assert.match(text, /₩10,000 Refunded They deleted their account/);
    assert.doesNotMatch(text, /From/);
    assert.deepEqual(await charges(), ['REFUNDED 10000']);
  });

  it('says that staff have it, once the gateway has refused every refund', async () => {
    const { browser, phone, reload } = await tried('CREDIT_CARD', 'NO_REFUND');
    for (let round = 0; round < 15; round++) {
      await server.advance(5 * HOUR);
    }
    await reload();
    const { text } = await browser.signIn(phone);
    assert.match(text, /looking into it.*₩10,000 In review.*Check again/);
  });

  for (const [outcome, expected] of [
    ['PAID', /Refunded It was not loaded in time. The money went back/],
    ['NO_REFUND', /Refund on its way/],
  ]) {
    it(`calls it refunded only once the gateway has (${outcome})`, async () => {
      const { browser, phone, reload } = await tried('CREDIT_CARD', outcome);
      await server.advance(25 * HOUR);
      await reload();
      assert.match((await browser.signIn(phone)).text, expected);
    });
  }
});
