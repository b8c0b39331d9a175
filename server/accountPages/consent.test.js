import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, MINUTE } from '../../core/rules/index.js';
import { familyOn } from '../payees/testing/family.js';
import { newBrowser } from '../payerPage/testing/browser.js';
import { SAMPLE_SERVICE_SETTINGS } from '../testing/callers.js';
import { ask, load, recharge } from '../testing/steps.js';
import { serverForThisFile } from '../testing/testServer.js';

const server = serverForThisFile(SAMPLE_SERVICE_SETTINGS);
const ADULT = { under14: false };
const CHILD = { under14: true };

const rowsOf = (table, user) =>
  server.ctx.db
    .selectFrom(table)
    .selectAll()
    .where('userId', '=', user.id)
    .execute();
const consentOf = async user => (await user.get('/account')).profile.consent;

async function signInAgain({ phone }, consent) {
  await server.advance(MINUTE);
  return server.signIn({ phone, consent });
}

/** Resolves to the guardian's browser, on the page that their text links to. */
async function askGuardian(child, phone = server.newPhone()) {
  await child.post('/account/guardian', { phone });
  const [text] = await server.texts(phone);
  const { pathname: path } = new URL(text.match(/http\S+/)[0]);
  const browser = newBrowser(server);
  await browser.load(path);
  return Object.assign(browser, { phone, reload: () => browser.load(path) });
}

describe('consent', () => {
  it('is to the policies that a guest is shown, and is recorded with its time', async () => {
    const { body: service } = await server.call('GET', '/service');
    assert.equal(service.business.name, 'Example & Co.');
    const user = await server.signIn({ consent: ADULT });
    const recorded = {
      userId: user.id,
      policyVersion: '2027-01-01',
      termsUrl: service.policies.terms,
      privacyUrl: 'https://example.com/privacy',
      isChild: false,
      channel: 'APP',
      agreedAt: server.ctx.now(),
    };
    assert.equal((await signInAgain(user, ADULT)).consent, 'GIVEN');
    assert.deepEqual(await rowsOf('consents', user), [recorded]);
  });

  it('is not assumed of a program that sends only phone and code, which can still pay', async () => {
    const user = await server.signIn();
    assert.equal(user.consent, 'NOT_GIVEN');
    assert.deepEqual(await rowsOf('consents', user), []);
    assert.equal((await recharge(user, server.newCard())).status, 'PAID');
    assert.equal((await user.post('/account/consent', ADULT)).consent, 'GIVEN');
  });

  it('lets an adult undo a slip, but no child skip the guardian', async () => {
    const adult = await server.signIn({ consent: ADULT });
    assert.equal((await signInAgain(adult, CHILD)).consent, 'GUARDIAN_NEEDED');
    assert.equal((await signInAgain(adult, ADULT)).consent, 'GIVEN');

    const child = await server.signIn({ consent: CHILD });
    assert.equal((await signInAgain(child, ADULT)).consent, 'GUARDIAN_NEEDED');
    assert.equal((await signInAgain(child)).consent, 'GUARDIAN_NEEDED');
  });
});

describe('a child', () => {
  it('cannot pay, ask or earn before a guardian agrees, in the app or on the web', async () => {
    const child = await server.signIn({ consent: CHILD });
    const friend = await server.signIn();
    const card = server.newCard();
    for (const refused of [
      await recharge(child, card),
      await ask(child, friend, card),
      await child.post('/rewards/checkin'),
    ]) {
      assert.equal(refused.code, 'GUARDIAN_NEEDED');
    }

    await server.advance(MINUTE);
    const browser = newBrowser(server);
    await browser.load(`/r/${(await ask(friend, child, card)).id}`);
    const page = await browser.signIn(child.phone);
    assert.equal(page.step, 'phone');
    assert.match(page.text, /guardian must agree first/);
  });

  it('can block a stranger who asks them for money', async () => {
    const child = await server.signIn({ consent: CHILD });
    const { id } = await ask(await server.signIn(), child, server.newCard());
    assert.equal((await child.post(`/requests/${id}/block`)).blocked, true);
  });

  it('cannot be their own guardian, or text strangers without end', async () => {
    const child = await server.signIn({ consent: CHILD });
    const name = async phone =>
      (await child.post('/account/guardian', { phone })).code;
    assert.equal(await name(child.phone), 'GUARDIAN_IS_SELF');
    for (let asked = 0; asked < 5; asked++) {
      assert.equal(await name(server.newPhone()), undefined);
    }
    assert.equal(await name(server.newPhone()), 'GUARDIAN_ASKS');
  });
});

describe('a guardian', () => {
  it('agrees on the web with no account, and is texted one confirmation', async () => {
    const child = await server.signIn({ consent: CHILD });
    const guardian = await askGuardian(child);
    const form = guardian.page;
    assert.equal(
      (await child.get('/account/guardian')).guardianPhone,
      guardian.phone,
    );
    assert.match(
      (await guardian.submit('agree', { name: ' ' })).text,
      /Enter your name/,
    );
    assert.equal(await consentOf(child), 'GUARDIAN_NEEDED');

    await guardian.submit('agree', { name: '<b>보호자</b>' });
    const { html } = await guardian.submit('agree', { name: 'Again' }, form);
    assert.match(html, /You have agreed.*&lt;b&gt;보호자/s);
    const texts = await server.texts(guardian.phone);
    assert.equal(texts.length, 2);
    assert.match(texts[0], /We recorded your consent/);

    const [{ agreedAt }] = await rowsOf('guardianConsents', child);
    assert.deepEqual(agreedAt, server.ctx.now());
    assert.ok(!(await server.dump()).includes(guardian.phone.slice(3)));
    assert.equal((await signInAgain(child, CHILD)).consent, 'GIVEN');
    assert.equal((await recharge(child, server.newCard())).status, 'PAID');
  });

  it('withdraws by the same link, and what was paid still loads', async () => {
    const child = await server.signIn({ consent: CHILD });
    const guardian = await askGuardian(child);
    await guardian.submit('agree', { name: '보호자' });
    const card = server.newCard();
    const paid = await recharge(child, card);

    assert.match(
      (await guardian.submit('refuse')).text,
      /not have your consent/,
    );
    assert.equal((await recharge(child, card)).code, 'GUARDIAN_NEEDED');
    assert.equal((await load(child, card, paid)).status, 'LOADED');
  });

  it('stops the allowances that the child pays, by withdrawing', async () => {
    const child = await server.signIn({ consent: CHILD });
    const guardian = await askGuardian(child);
    await guardian.submit('agree', { name: '보호자' });
    const { allow, request } = await familyOn(server, { parent: child });
    await allow(30000);

    await guardian.submit('refuse');
    assert.equal((await request(1000)).stage, 'UNPAID');
  });

  it('has a link that ends with a newer one, a refusal, five days or a deletion, and their number with it', async () => {
    const child = await server.signIn({ consent: CHILD });
    for (const end of [
      () => askGuardian(child),
      guardian => guardian.submit('refuse'),
      () => server.advance(5 * DAY + MINUTE),
      () => child.send('DELETE', '/account'),
    ]) {
      const guardian = await askGuardian(child);
      const form = guardian.page;
      await end(guardian);
      const page = await guardian.submit('agree', { name: '보호자' }, form);
      assert.match(page.text, /no longer works/);
      assert.ok(!(await server.dump()).includes(guardian.phone.slice(3)));
    }
    assert.deepEqual(await rowsOf('guardianConsents', child), []);
  });
});
