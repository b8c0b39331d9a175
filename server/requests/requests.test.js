import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../core/rules/index.js';
import { ask, byCard, load, replace, times } from '../testing/steps.js';
import { testDetails, serverForThisFile } from '../testing/testServer.js';
import { askedOn, both } from './testing/asked.js';

const server = serverForThisFile();

const asked = extra => askedOn(server, extra);
const latestText = async user => (await server.texts(user.phone))[0];

describe('a request', () => {
  it('is paid, loaded at the next tap, and seen to arrive', async () => {
    const { teen, parent, card, pay, seenByBoth } = await asked();
    assert.equal((await parent.get('/account')).requestsWaiting, 1);
    assert.equal((await pay({ rewardPart: 3000 })).payment.charged, 7000);
    assert.match(await latestText(teen), /KRW 10,000 request was paid/);
    assert.match(await latestText(parent), /You paid KRW 10,000/);

    const [waiting] = (await teen.get('/account')).recharges;
    assert.equal(waiting.payment, null);
    await load(teen, card, waiting);
    assert.deepEqual(await seenByBoth(), both('LOADED null'));
    assert.match(await latestText(parent), /was loaded on the card ending/);
    assert.deepEqual([card.balance, await parent.rewardCash()], [10100, 0]);
  });

  it("is texted as a link, with none of the requester's words", async () => {
    const teen = await server.signIn();
    await teen.send('PATCH', '/account', { displayName: 'MY-NAME' });
    const newcomer = { phone: server.newPhone() };
    const { link } = await ask(teen, newcomer, server.newCard(), {
      message: 'MY-WORDS',
    });
    const text = await latestText(newcomer);
    assert.ok(text.endsWith(link));
    assert.doesNotMatch(text, /MY-/);

    const payer = await server.signIn(newcomer);
    const [waiting] = (await payer.get('/requests?box=received')).items;
    assert.deepEqual(
      [waiting.message, waiting.requester.displayName],
      ['MY-WORDS', 'MY-NAME'],
    );
  });

  it('keeps the name that it was sent under', async () => {
    const { teen, parent, url } = await asked({ displayName: '우리 딸' });
    const friend = await server.signIn();
    const second = await ask(teen, friend, server.newCard(), {
      displayName: 'Jiwoo',
    });
    assert.equal((await teen.get('/account')).profile.displayName, null);

    await teen.send('PATCH', '/account', { displayName: 'Later' });
    const seen = [
      await parent.get(url),
      await friend.get(`/requests/${second.id}`),
    ];
    assert.deepEqual(
      seen.map(({ requester }) => requester.displayName),
      ['우리 딸', 'Jiwoo'],
    );
  });

  it('comes first in Received while it waits, and is listed as open for both', async () => {
    const { teen, parent, request } = await asked();
    const later = await ask(teen, parent, server.newCard());
    await parent.post(`/requests/${later.id}/decline`);

    const idsOf = items => items.map(({ id }) => id);
    const { items } = await parent.get('/requests?box=received');
    assert.deepEqual(idsOf(items), [request.id, later.id]);
    for (const user of [teen, parent]) {
      assert.deepEqual(idsOf((await user.get('/account')).requests), [
        request.id,
      ]);
    }
  });

  it('shows the payer neither the card number nor its balance', async () => {
    const { teen, parent, card, url, pay } = await asked();
    await pay();
    await load(teen, card, (await teen.get('/account')).recharges[0]);
    const seen = JSON.stringify([
      await parent.get(url),
      await parent.get('/recharges'),
    ]);
    assert.doesNotMatch(seen, new RegExp(`${card.number}|:10100`));
    assert.match(seen, new RegExp(`•••• ${card.number.slice(-4)}`));
  });

  it('grants nothing to whoever the link is forwarded to', async () => {
    const { teen, url, seenByBoth } = await asked();
    const stranger = await server.signIn();
    assert.equal((await server.call('GET', url)).statusCode, 401);
    assert.equal((await stranger.get(url)).code, 'NOT_FOUND');
    for (const action of ['pay', 'decline', 'block', 'withdraw', 'remind']) {
      assert.equal(
        (await stranger.post(`${url}/${action}`, byCard)).code,
        'NOT_FOUND',
      );
    }
    assert.equal((await teen.post(`${url}/pay`, byCard)).code, 'NOT_FOUND');
    assert.deepEqual(await seenByBoth(), both('SENT null'));
  });

  it('stays open after a declined payment, which the requester never sees', async () => {
    const { teen, pay } = await asked();
    const failed = await pay({
      details: testDetails('CREDIT_CARD', 'CREDIT_LIMIT'),
    });
    assert.deepEqual(
      [failed.status, failed.payment.status],
      ['SENT', 'FAILED'],
    );
    assert.deepEqual((await teen.get('/recharges')).items, []);
    assert.equal((await pay()).status, 'PAID');
  });

  it('expires at 72 hours, and frees the card', async () => {
    const { teen, parent, card, pay, seenByBoth } = await asked();
    await server.advance(71 * HOUR);
    assert.equal((await ask(teen, parent, card)).code, 'REQUEST_ALREADY_OPEN');

    await server.advance(HOUR);
    assert.deepEqual(await seenByBoth(), both('EXPIRED TIMED_OUT'));
    assert.match(await latestText(teen), /has expired/);
    assert.equal((await pay()).code, 'REQUEST_EXPIRED');
    assert.equal((await ask(teen, parent, card)).status, 'SENT');
  });

  it('is refunded to the payer, the way they paid, if the card is never tapped', async () => {
    const { teen, parent, card, pay, seenByBoth } = await asked();
    const { payment } = await pay({ rewardPart: 3000 });
    await server.advance(DAY);

    assert.deepEqual(await seenByBoth(), both('EXPIRED REFUNDED'));
    assert.equal(await server.booked(payment.id), 'REFUNDED 7000');
    assert.deepEqual(
      [await parent.rewardCash(), await teen.rewardCash()],
      [3000, 0],
    );
    assert.match(await latestText(parent), /refunded/);
    assert.match(await latestText(teen), /refunded/);
    assert.equal((await ask(teen, parent, card)).status, 'SENT');
  });

  it('tells both sides when it is declined or withdrawn', async () => {
    const [declined, withdrawn] = await times(2, () => asked());
    await server.advance(MINUTE);
    await declined.parent.post(`${declined.url}/decline`);
    await withdrawn.teen.post(`${withdrawn.url}/withdraw`);

    assert.deepEqual(await declined.seenByBoth(), both('DECLINED DECLINED'));
    assert.match(await latestText(declined.teen), /was declined/);
    assert.match(await latestText(declined.parent), /You declined/);
    assert.deepEqual(await withdrawn.seenByBoth(), both('EXPIRED WITHDRAWN'));
    assert.match(await latestText(withdrawn.parent), /has withdrawn/);
    assert.equal((await withdrawn.pay()).code, 'REQUEST_CLOSED');
  });

  it('can be followed by one reminder', async () => {
    const { teen, parent, url } = await asked();
    await teen.post(`${url}/remind`);
    assert.match(await latestText(parent), /still waiting/);
    assert.equal((await teen.post(`${url}/remind`)).code, 'ALREADY_REMINDED');
  });
});

describe('sending', () => {
  it('is refused to yourself, for a read-only card, and past the limit', async () => {
    const { teen, parent } = await asked();
    const refusal = async (payer, card) =>
      (await ask(teen, payer, server.newCard(card))).code;
    assert.equal(await refusal(teen), 'ASKING_YOURSELF');
    assert.equal(await refusal(parent, { type: 'RAILPLUS' }), 'CARD_READ_ONLY');
    assert.equal(await refusal(parent, { balance: 495000 }), 'BALANCE_LIMIT');
  });

  it('is capped per requester, per pair and per payer', async () => {
    const newcomer = () => ({ phone: server.newPhone() });
    const sent = async (count, from, to) => {
      const replies = await times(count, async () =>
        ask(await from(), to(), server.newCard()),
      );
      return replies.filter(({ id }) => id).length;
    };
    const [one, two] = await times(2, () => server.signIn());
    const [parent, popular] = [newcomer(), newcomer()];
    assert.equal(await sent(12, () => one, newcomer), 10);
    assert.equal(
      await sent(
        7,
        () => two,
        () => parent,
      ),
      5,
    );
    assert.equal(await sent(22, server.signIn, () => popular), 20);
  });
});

describe('paying', () => {
  it('has one winner against decline, withdrawal and a second device', async () => {
    for (let round = 0; round < 8; round++) {
      const { teen, parent, url, pay } = await asked();
      const rivals = [
        pay,
        pay,
        () => parent.post(`${url}/decline`),
        () => teen.post(`${url}/withdraw`),
      ];
      const replies = await times(4, n => rivals[(n + round) % 4]());
      assert.equal(replies.filter(({ id }) => id).length, 1);

      const { status } = await teen.get(url);
      const charges = (await parent.get('/recharges')).items;
      assert.equal(charges.length, status === 'PAID' ? 1 : 0);
    }
  });

  it('claims the request before charging, even against expiry', async t => {
    const { teen, url, pay } = await asked();
    await server.advance(72 * HOUR - MINUTE / 2);
    let withdrawal;
    replace(t, server.ctx.providers.gateway, 'charge', async (real, order) => {
      await server.advance(MINUTE);
      withdrawal = await teen.post(`${url}/withdraw`);
      return real(order);
    });
    assert.equal((await pay()).status, 'PAID');
    assert.equal(withdrawal.code, 'REQUEST_BEING_PAID');
  });

  it('does not deadlock when two people pay for each other at once', async () => {
    const { teen, parent, pay } = await asked();
    const { id } = await ask(parent, teen, server.newCard());
    const replies = await Promise.all([
      pay(),
      teen.post(`/requests/${id}/pay`, byCard),
    ]);
    assert.deepEqual(
      replies.map(({ status }) => status),
      both('PAID'),
    );
  });
});
