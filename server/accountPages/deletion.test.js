import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE } from '../../core/rules/index.js';
import { newBrowser } from '../payerPage/testing/browser.js';
import { beginLoad, recharge, replace } from '../testing/steps.js';
import { serverForThisFile } from '../testing/testServer.js';

const server = serverForThisFile();

async function openAs(phone) {
  await server.advance(MINUTE);
  const browser = newBrowser(server);
  await browser.load('/account/delete');
  await browser.signIn(phone);
  return browser;
}

describe('the deletion page', () => {
  it('says what is at stake, deletes once for a double tap, and tells the phone', async () => {
    const user = await server.signIn({ rewardCash: 700 });
    const card = server.newCard();
    await recharge(user, server.newCard(), { amount: 3000 });
    await beginLoad(user, card, await recharge(user, card));
    const browser = await openAs(user.phone);
    const form = browser.page;
    assert.match(
      form.text,
      /whether ₩10,000 went through.*₩700.*₩3,000 is paid and not loaded/,
    );
    assert.equal((await user.send('GET', '/account')).statusCode, 200);

    for (let taps = 0; taps < 2; taps++) {
      assert.match(
        (await browser.submit('confirm', {}, form)).text,
        /Your account is deleted/,
      );
    }
    assert.equal((await user.get('/account')).code, 'ACCOUNT_DELETED');
  });

  it('warns of a paid voucher with no code yet, which is texted when it comes', async t => {
    const user = await server.signIn({ rewardCash: 1500 });
    const down = replace(t, server.ctx.providers.supplier, 'issue', () =>
      assert.fail(),
    );
    await user.post('/vouchers', {
      productId: 'gimbap',
      payWith: 'REWARD_CASH',
    });
    assert.equal((await user.get('/account/stakes')).issuing, 1500);
    const browser = await openAs(user.phone);
    assert.match(browser.page.text, /paid ₩1,500 for vouchers .* no code yet/);

    await browser.submit('confirm');
    down.mock.restore();
    await server.advance(MINUTE);
    assert.match((await server.texts(user.phone))[0], /you bought: .* Code \d/);
    assert.ok(!(await server.dump()).includes(user.phone.slice(3)));
  });

  it('makes no account for a number that has none', async () => {
    const phone = server.newPhone();
    assert.match((await openAs(phone)).page.text, /has no account/);
    assert.ok(!(await server.dump()).includes(phone.slice(3)));
  });

  it('is open to a child who waits for a guardian, and not to a forged form', async () => {
    const child = await server.signIn({ consent: { under14: true } });
    const browser = await openAs(child.phone);
    const form = browser.page;
    const forged = await browser.load('/account/delete/confirm', { _csrf: '' });
    assert.equal(forged.statusCode, 403);
    assert.equal((await child.send('GET', '/account')).statusCode, 200);
    await browser.submit('confirm', {}, form);
    assert.equal((await child.get('/account')).code, 'ACCOUNT_DELETED');
  });
});
