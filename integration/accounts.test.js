import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '../core/rules/index.js';
import { newBrowser } from '../server/payerPage/testing/browser.js';
import { overHttp } from '../server/testing/callers.js';
import {
  ask,
  beginLoad,
  byCard,
  hold,
  load,
  recharge,
  rechargeBody,
  replace,
  times,
} from '../server/testing/steps.js';
import { described } from '../server/testing/testServer.js';
import { eventually, fail, serviceForThisFile } from './testing/service.js';

const service = serviceForThisFile({
  processes: 2,
  env: { TEXTS_ABROAD_PER_DAY: 3 },
});

const remove = async user =>
  assert.equal((await user.send('DELETE', '/account')).statusCode, 200);

/** The tables that hold any of these, a phone number in any of its spellings. */
async function tablesHolding(...values) {
  const spellings = values.map(value =>
    value.replace(/^\+8210(\d{4})/, '10.?$1.?'),
  );
  const traces = new RegExp(spellings.join('|'));
  return Object.entries(JSON.parse(await service.dump()))
    .filter(([, rows]) => rows.some(row => traces.test(row)))
    .map(([table]) => table);
}

describe('sign-in codes', () => {
  const sendFrom = async (process, address, phone) =>
    (
      await overHttp(service.servers[process].url)({
        method: 'POST',
        url: '/auth/otp',
        body: { phone },
        headers: { 'x-forwarded-for': address },
      })
    ).body.code ?? 'SENT';

  it('go abroad only so often a day over all processes, failed ones not counted', async t => {
    const send = n => sendFrom(n % 2, `2001:db8::${n}`, `+880171234510${n}`);
    const outage = replace(t, service.providers.sms, 'send', fail('503'));
    assert.deepEqual(await times(3, send), Array(3).fill('TEXT_NOT_SENT'));
    outage.mock.restore();
    const outcomes = await times(8, send);
    assert.deepEqual(outcomes.sort(), [
      ...Array(3).fill('SENT'),
      ...Array(5).fill('TEXTS_ABROAD'),
    ]);
  });

  it('sign in a browser whose double tap reaches two processes, and nobody else', async () => {
    const phone = service.newPhone();
    const [first, second] = service.servers.map(({ url }) =>
      newBrowser(service, { origin: url }),
    );
    await first.load(`/r/${randomUUID()}`);
    const form = await first.submit('phone', { phone });
    const code = await service.lastCode(phone);
    second.cookies = { ...first.cookies };

    const pages = await Promise.all(
      [first, second].map(tap => tap.submit('code', { code }, form)),
    );
    assert.deepEqual(
      pages.map(page => page.step),
      ['notYours', 'notYours'],
    );
    const { body } = await service.call('POST', '/auth/verify', {
      phone,
      code,
    });
    assert.equal(body.code, 'CODE_EXPIRED');
  });
});

it("lets a child pay once a guardian has agreed, and texts the guardian's confirmation", async () => {
  const child = await service.signIn({ consent: { under14: true } });
  const card = service.newCard();
  assert.equal((await recharge(child, card)).code, 'GUARDIAN_NEEDED');

  const phone = service.newPhone();
  const lastText = async () => (await service.texts(phone))[0];
  await child.post('/account/guardian', { phone });
  await eventually(async () => assert.match(await lastText(), /under 14/));
  const guardian = newBrowser(service, { origin: service.url });
  await guardian.load((await lastText()).match(/\/account\/\S+/)[0]);
  await guardian.submit('agree', { name: 'GUARDIAN-NAME' });
  await eventually(async () =>
    assert.match(await lastText(), /recorded your consent/),
  );
  assert.equal((await recharge(child, card)).status, 'PAID');

  await remove(child);
  assert.deepEqual(
    await tablesHolding(child.phone, phone, 'GUARDIAN-NAME'),
    [],
  );
});

describe('deleting an account', () => {
  it('leaves nothing of someone who used every feature, even with every text still queued', async t => {
    const user = await service.signIn({
      rewardCash: 20000,
      consent: { under14: false },
    });
    const [parent, child, pest] = await times(3, () =>
      service.signIn({ rewardCash: 5000 }),
    );
    const [card, torn, asked, childsCard] = await times(4, () =>
      service.newCard(),
    );
    const friend = service.newPhone();
    replace(t, service.providers.sms, 'send', fail('503'));
    const done = async call => {
      const reply = await call;
      assert.equal(reply.code, undefined, reply.message);
      return reply;
    };

    await user.send('PATCH', '/account', { displayName: 'MY-NAME' });
    const own = await user.post('/recharges', rechargeBody(card));
    const { payment } = await user.post(`/recharges/${own.id}/pay`, {
      ...byCard,
      save: true,
    });
    await done(load(user, card, own));
    await (await beginLoad(user, torn, await recharge(user, torn))).write();

    const sent = await ask(user, parent, card, { message: 'MY-WORDS' });
    await done(parent.post(`/requests/${sent.id}/pay`, byCard));
    await done(ask(user, parent, asked));
    const [asPayee] = (await parent.get('/payees')).items;
    await parent.send('PATCH', `/payees/${asPayee.id}`, {
      name: 'MY-NICKNAME',
    });
    await done(
      parent.post(`/payees/${asPayee.id}/recharges`, {
        ...byCard,
        amount: 1000,
      }),
    );

    const received = await ask(child, user, childsCard);
    await done(user.post(`/requests/${received.id}/pay`, byCard));
    const [payee] = (await user.get('/payees')).items;
    const allowance = {
      monthlyLimit: 50000,
      savedMethodId: payment.savedMethodId,
    };
    await done(
      (
        await user.send('PUT', `/payees/${payee.id}/allowance`, allowance)
      ).body,
    );
    await done(
      user.post(`/requests/${(await ask(pest, user, childsCard)).id}/block`),
    );
    await done(
      pest.post(`/requests/${(await ask(user, pest, torn)).id}/block`),
    );

    const gift = {
      productId: 'gimbap',
      payWith: 'CARD',
      card: described(card),
      recipientPhone: friend,
    };
    await done(
      user.post(`/orders/${(await user.post('/vouchers', gift)).id}/abandon`),
    );
    const fields = {
      kind: 'COUPON',
      name: 'MY-COUPON',
      format: 'QR',
      barcode: 'A',
      expiry: null,
      sortIndex: 0,
    };
    const edit = {
      id: randomUUID(),
      revision: randomUUID(),
      replaces: null,
      fields,
    };
    await done(user.post('/wallet/sync', { edits: [edit] }));

    await remove(user);

    const numbers = [
      user.phone,
      friend,
      card.number,
      torn.number,
      asked.number,
    ];
    assert.deepEqual(await tablesHolding(...numbers, 'MY-'), []);
    assert.deepEqual(await tablesHolding(user.id), [
      'orders',
      'payments',
      'recharges',
      'reward_entries',
      'users',
    ]);
    assert.deepEqual(await tablesHolding(`${user.id}.*•••• 4242`), []);
    assert.ok(
      !numbers.some(number => service.log().includes(number.slice(-8))),
    );
    await eventually(async () => {
      const { body: keys } = await service.call('GET', '/sandbox/billing-keys');
      assert.deepEqual(
        keys.filter(key => key.status === 'ACTIVE'),
        [],
      );
    });
  });

  it('leaves no number behind the calls that race it', async () => {
    for (let headStart = 0; headStart < 60; headStart += 10) {
      const [user, other] = await times(2, () =>
        service.signIn({ rewardCash: 5000 }),
      );
      const cards = await times(5, () => service.newCard());
      const paid = await recharge(user, cards[0]);
      const { tap } = await hold(cards[0]);
      const loading = await recharge(user, cards[1]);
      const proof = await (await beginLoad(user, cards[1], loading)).write();
      const request = await ask(user, other, cards[2]);
      const order = {
        productId: 'gimbap',
        payWith: 'CARD',
        card: described(cards[4]),
      };

      const replies = await Promise.all([
        user.post(`/recharges/${paid.id}/load`, tap),
        user.post(`/recharges/${loading.id}/loaded`, { proof }),
        user.post(`/recharges/${loading.id}/load`, {}),
        other.post(`/requests/${request.id}/pay`, byCard),
        recharge(user, cards[3]),
        ask(user, other, cards[4]),
        user.post('/vouchers', order),
        user.post('/rewards/ad-tickets'),
        sleep(headStart).then(() => remove(user)),
      ]);

      assert.ok(!replies.some(reply => reply?.code === 'SERVER_ERROR'));
      assert.deepEqual(
        await tablesHolding(user.phone, ...cards.map(card => card.number)),
        [],
      );
    }
  });

  it('works for two people who asked each other, at the same moment', async () => {
    for (let round = 0; round < 5; round++) {
      const pair = await times(2, () => service.signIn());
      for (const [requester, payer] of [pair, pair.toReversed()]) {
        const { id } = await ask(requester, payer, service.newCard());
        await payer.post(`/requests/${id}/pay`, byCard);
        await ask(requester, payer, service.newCard());
      }
      await Promise.all(pair.map(remove));
    }
  });

  it('is told to each of its phones, and to no token that merely ended', async () => {
    const signedOut = await service.signIn();
    await signedOut.post('/auth/sign-out');
    const signInAgain = () =>
      service
        .age(MINUTE)
        .then(() => service.signIn({ phone: signedOut.phone }));
    const phones = [await signInAgain(), await signInAgain()];
    await remove(phones[0]);

    const codes = await Promise.all(
      [...phones, signedOut].map(
        async user => (await user.get('/account')).code,
      ),
    );
    assert.deepEqual(codes, [
      'ACCOUNT_DELETED',
      'ACCOUNT_DELETED',
      'SIGNED_OUT',
    ]);
  });
});
