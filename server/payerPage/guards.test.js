import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { HOUR, MINUTE } from '../../core/rules/index.js';
import { buildApp } from '../app.js';
import { otherThan, SAMPLE_SERVICE_SETTINGS } from '../testing/callers.js';
import { ask, replace } from '../testing/steps.js';
import { serverForThisFile, testDetails } from '../testing/testServer.js';
import { newBrowser, openedRequest } from './testing/browser.js';

const server = serverForThisFile();
const goodCard = testDetails('CREDIT_CARD');

const appWith = settings =>
  buildApp({
    ...server.ctx,
    settings: { ...server.ctx.settings, ...settings },
  });

describe('the link alone', () => {
  it('looks the same for a real, an expired and an unknown request, to all but the payer', async () => {
    const expired = await openedRequest(server);
    await server.advance(73 * HOUR);
    const real = await openedRequest(server);
    const browser = newBrowser(server);

    async function sameForAll(step) {
      const seen = [];
      for (const id of [real.id, expired.id, randomUUID()]) {
        const page = await browser.load(`/r/${id}?method=CREDIT_CARD`);
        assert.equal(page.step, step);
        const html = page.html
          .replaceAll(id, 'ID')
          .replace(/name="_csrf" value=".*?"/g, '');
        seen.push([page.statusCode, html]);
      }
      assert.deepEqual(seen.slice(1), [seen[0], seen[0]]);
    }

    const stranger = server.newPhone();
    await sameForAll('phone');
    await browser.submit('phone', { phone: stranger });
    await sameForAll('code');
    await browser.submit('code', { code: await server.lastCode(stranger) });
    await sameForAll('notYours');
  });

  it('lets a wrong number do nothing but switch to the right one', async () => {
    const { path, phone, asRequesterSees, charges } = await openedRequest(
      server,
    );
    const browser = newBrowser(server);
    await browser.load(path);
    const { hidden } = (await browser.signIn(server.newPhone())).forms.leave;
    const payment = { key: randomUUID(), method: 'CREDIT_CARD', reward: 0 };
    for (const name of ['pay', 'decline', 'block']) {
      const fields = { ...hidden, ...payment, ...goodCard };
      const page = await browser.load(`${path}/${name}`, fields);
      assert.equal(page.step, 'notYours');
    }
    assert.equal((await asRequesterSees()).status, 'SENT');
    assert.deepEqual(await charges(), []);

    await server.advance(MINUTE);
    await browser.submit('leave');
    assert.match((await browser.signIn(phone)).text, /₩10,000/);
  });

  it('offers the requester no way to pay their own request', async () => {
    const { path, requester } = await openedRequest(server);
    await server.advance(MINUTE);
    const browser = newBrowser(server);
    await browser.load(path);
    const page = await browser.signIn(requester.phone);
    assert.match(page.text, /This is your own request/);
    assert.deepEqual(Object.keys(page.forms), ['leave']);
  });
});

describe('signing in', () => {
  it('explains a wrong number and a wrong code beside the field', async () => {
    const browser = newBrowser(server);
    await browser.load(`/r/${randomUUID()}`);
    const short = await browser.submit('phone', { phone: '010-2345' });
    assert.match(short.text, /too short/);
    assert.match(short.input('phone'), /value="010-2345".*aria-invalid/s);

    await browser.submit('phone', { phone: '０１０ ２３４５ ６７８９' });
    assert.match(browser.page.text, /010-2345-6789/);
    const code = await server.lastCode('01023456789');
    const refused = await browser.submit('code', { code: otherThan(code) });
    assert.match(refused.text, /Tries left: 4/);
    assert.equal((await browser.submit('code', { code })).step, 'notYours');
  });

  it('sends one code for a double tap, and another after a minute', async () => {
    const phone = server.newPhone();
    const browser = newBrowser(server);
    const first = await browser.load(`/r/${randomUUID()}`);
    await browser.submit('phone', { phone });
    assert.equal(
      (await browser.submit('phone', { phone }, first)).step,
      'code',
    );
    assert.match((await browser.submit('resend')).text, /another in 60 s/);
    assert.equal((await server.texts(phone)).length, 1);

    await server.advance(MINUTE);
    assert.match((await browser.submit('resend')).text, /We sent a new code/);
    assert.equal((await server.texts(phone)).length, 2);
  });

  it('takes a double tap on the code in two processes, but not that code from another browser', async () => {
    const phone = server.newPhone();
    const [browser, other] = [newBrowser(server), newBrowser(server)];
    for (const one of [browser, other]) {
      await one.load(`/r/${randomUUID()}`);
      await one.submit('phone', { phone });
    }
    const code = await server.lastCode(phone);
    const { page: form } = browser;
    const cookiesAtTheTap = { ...browser.cookies };

    await browser.submit('code', { code });
    browser.cookies = cookiesAtTheTap;
    browser.app = await appWith({});

    assert.equal(
      (await browser.submit('code', { code }, form)).step,
      'notYours',
    );
    assert.equal((await other.submit('code', { code })).step, 'code');
  });

  it('counts a double tap on a wrong code once', async () => {
    const phone = server.newPhone();
    const browser = newBrowser(server);
    await browser.load(`/r/${randomUUID()}`);
    await browser.submit('phone', { phone });
    const code = otherThan(await server.lastCode(phone));
    await browser.submit('code', { code });
    assert.match(
      (await browser.submit('code', { code })).text,
      /Tries left: 4/,
    );
  });

  it('claims no text when it failed, or when the last code is used up', async t => {
    const { phone } = await server.signIn();
    const browser = newBrowser(server);
    await browser.load(`/r/${randomUUID()}`);
    const usedUp = await browser.submit('phone', { phone });
    assert.equal(usedUp.step, 'phone');
    assert.match(usedUp.text, /can no longer be used.*in 60 s/);

    await server.advance(MINUTE);
    replace(t, server.ctx.providers.sms, 'send', async () => assert.fail());
    for (let tries = 0; tries < 2; tries++) {
      const failed = await browser.submit('phone', { phone });
      assert.equal(failed.step, 'phone');
      assert.match(failed.text, /could not send the text/);
    }
  });

  it('names the operator and says that it makes an account, then records the consent', async () => {
    const browser = newBrowser(server);
    browser.app = await appWith(SAMPLE_SERVICE_SETTINGS);
    const { text, html } = await browser.load(`/r/${randomUUID()}`);
    assert.match(
      text,
      /Transit Card Balance recharges.*02-0000-0002.*Your mobile number.*makes an account.*123-45-67890/,
    );
    assert.match(html, /href="https:\/\/example.com\/terms"/);

    const phone = server.newPhone();
    await browser.signIn(phone);
    const recorded = await server.ctx.db
      .selectFrom('consents')
      .innerJoin('users', 'users.id', 'userId')
      .select(['channel', 'policyVersion'])
      .where('phone', '=', phone)
      .execute();
    assert.deepEqual(recorded, [
      { channel: 'WEB', policyVersion: '2027-01-01' },
    ]);
  });

  it('ends after 30 minutes, in the database too, however much it is used', async () => {
    const { browser, phone, reload, choose, charges } = await openedRequest(
      server,
    );
    const stored = () =>
      server.ctx.db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'userId')
        .where('phone', '=', phone)
        .select('tokenHash')
        .execute();
    await server.advance(29 * MINUTE);
    const form = await choose('CREDIT_CARD');
    assert.equal((await stored()).length, 1);

    await server.advance(2 * MINUTE);
    assert.match(
      (await browser.submit('pay', goodCard, form)).text,
      /out of date/,
    );
    assert.equal((await reload()).step, 'phone');
    assert.deepEqual([await stored(), await charges()], [[], []]);
  });

  it('makes the cookie worthless on sign-out, and never takes it as an API token', async () => {
    const { browser, reload } = await openedRequest(server);
    const { visit } = browser.cookies;
    const viaApi = await server.call('GET', '/account', undefined, {
      token: visit,
    });
    assert.equal(viaApi.statusCode, 401);
    await browser.submit('leave');
    browser.cookies.visit = visit;
    assert.equal((await reload()).step, 'phone');
  });
});

describe('forms', () => {
  it("refuses a missing token, another visitor's, and one from before sign-in", async () => {
    const { browser, path, choose, charges, asRequesterSees } =
      await openedRequest(server);
    const other = await openedRequest(server);
    const sameCookie = newBrowser(server);
    sameCookie.cookies.form = browser.cookies.form;
    const tokens = [
      '',
      other.browser.page.forms.leave.hidden._csrf,
      (await sameCookie.load(path)).forms.phone.hidden._csrf,
    ];
    const { hidden } = (await choose('CREDIT_CARD')).forms.pay;
    const names =
      'phone resend code leave pay confirm cancel decline block unblock';
    for (const name of names.split(' ')) {
      for (const _csrf of tokens) {
        const fields = { ...hidden, ...goodCard, _csrf };
        const page = await browser.load(`${path}/${name}`, fields);
        assert.deepEqual([page.statusCode, page.step], [403, 'problem'], name);
      }
    }
    assert.equal((await asRequesterSees()).status, 'SENT');
    assert.deepEqual(await charges(), []);
  });

  it('accepts a form that another server process drew', async () => {
    const { browser, choose } = await openedRequest(server);
    await choose('CREDIT_CARD');
    browser.app = await appWith({});
    assert.equal((await browser.submit('pay', goodCard)).step, 'receipt');
  });

  it("keeps users' text as text", async () => {
    const markup = '"><img src=x onerror=alert(1)>';
    const { browser, reload, choose } = await openedRequest(server, {
      message: markup,
      displayName: markup,
      rewardCash: 100,
    });
    const pages = [
      await reload(),
      await choose('CREDIT_CARD', markup),
      await choose('CREDIT_CARD'),
      await browser.submit('pay', { ...goodCard, number: markup }),
      await browser.submit('pay', goodCard),
      await browser
        .submit('leave')
        .then(() => browser.submit('phone', { phone: markup })),
    ];
    for (const { html } of pages) {
      assert.doesNotMatch(html, /<img/);
      assert.match(html, /&quot;&gt;&lt;img src=x/);
    }
  });
});

describe('every page', () => {
  it('is private and runs nothing inline, errors included', async () => {
    const { browser, path } = await openedRequest(server);
    const pages = [
      [200, await browser.load(path)],
      [200, await browser.load(`${path}/pay`)],
      [404, await browser.load(path.slice(0, -3))],
      [404, await browser.load('/r')],
      [404, await browser.load(`${path}%E0%A4%A`)],
      [404, await browser.load(`${path}/nothing`, {})],
      [400, await browser.load(`${path}?method=BARTER`)],
      [413, await browser.load(`${path}/phone`, { phone: '0'.repeat(20000) })],
    ];
    browser.app = await appWith({ CALLS_PER_MINUTE: 0 });
    pages.push([429, await browser.load(path)]);

    for (const [expected, { statusCode, headers, html }] of pages) {
      const policy = headers['content-security-policy'];
      assert.equal(statusCode, expected);
      assert.match(headers['content-type'], /^text\/html/);
      assert.match(
        policy,
        /^default-src 'none';.*form-action 'self'; frame-ancestors 'none'$/,
      );
      assert.doesNotMatch(policy, /unsafe|https?:|\*/);
      assert.equal(headers['cache-control'], 'no-store');
      assert.equal(headers['referrer-policy'], 'no-referrer');
      assert.match(headers['x-robots-tag'], /noindex/);
      assert.doesNotMatch(html, /<script>|<style| style=/);
    }
  });

  it('shows our own fault as a page that quotes nothing', async t => {
    const { browser, choose } = await openedRequest(server);
    await choose('CREDIT_CARD');
    t.mock.method(server.ctx, 'transaction', () => assert.fail('the secret'));
    const page = await browser.submit('pay', goodCard);
    assert.equal(page.statusCode, 500);
    assert.match(page.text, /went wrong on our side.*Back to the request/);
    assert.doesNotMatch(page.html, /the secret/);
  });

  it("follows the browser's language until it is switched", async () => {
    const path = `/r/${randomUUID()}`;
    const browser = newBrowser(server, { language: 'ko-KR,ko;q=0.9,en;q=0.8' });
    assert.match((await browser.load(path)).html, /<html lang="ko">/);
    await browser.load(`${path}?lang=en`);
    const phone = server.newPhone();
    assert.match(
      (await browser.submit('phone', { phone })).text,
      /Enter the code/,
    );
    assert.match((await server.texts(phone))[0], /Your sign-in code/);
  });

  it('keeps numbers and details out of addresses, cookies, the log and the database', async () => {
    const phone = server.newPhone();
    const { id } = await ask(
      await server.signIn(),
      { phone },
      server.newCard(),
    );
    const browser = newBrowser(server);
    browser.app = await appWith({ PUBLIC_URL: 'https://cards.example' });
    await browser.load(`/r/${id}?lang=en`);
    await browser.signIn(phone);
    await browser.load(`/r/${id}?method=CREDIT_CARD`);
    await browser.submit('pay', { ...goodCard, pinPrefix: '99' });
    assert.equal((await browser.submit('pay', goodCard)).step, 'receipt');

    const decoded = browser.given
      .flatMap(({ value }) => value.split('.'))
      .map(part => `${part} ${Buffer.from(part, 'base64url')}`);
    const inTheOpen = [
      ...browser.addresses,
      ...decoded,
      ...server.logged,
    ].join();
    assert.ok(!inTheOpen.includes(phone.slice(3)));
    assert.ok(!`${inTheOpen}${await server.dump()}`.includes(goodCard.number));
    for (const { path, httpOnly, secure, sameSite } of browser.given) {
      assert.deepEqual(
        [path, httpOnly, secure, sameSite],
        ['/r', true, true, 'Lax'],
      );
    }
  });
});
