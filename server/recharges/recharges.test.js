import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, MINUTE, seoulMonth } from '../../core/rules/index.js';
import { runDueJobs } from '../jobs.js';
import {
  ask,
  beginLoad,
  byCard,
  load,
  recharge,
  rechargeBody,
  replace,
  times,
} from '../testing/steps.js';
import { described, serverForThisFile } from '../testing/testServer.js';

const server = serverForThisFile();

async function paid(choice) {
  const user = await server.signIn({ rewardCash: choice?.rewardPart });
  const card = server.newCard({ balance: 5000 });
  const made = await recharge(user, card, choice);
  const url = `/recharges/${made.id}`;
  return {
    user,
    card,
    made,
    url,
    status: async () => (await user.get(url)).status,
  };
}

describe('before any payment', () => {
  for (const [code, cardOptions, choice] of [
    ['BALANCE_LIMIT', { balance: 495000 }],
    ['AMOUNT_STEP', {}, { amount: 10500 }],
    ['AMOUNT_NOT_WHOLE', {}, { amount: 1000.5 }],
    ['REWARD_TOO_LOW', {}, { rewardPart: 1000 }],
    ['CARD_READ_ONLY', { type: 'RAILPLUS' }],
    ['CARD_NOT_SIMULATED', { number: '1010000000000001' }],
  ]) {
    it(`a recharge is refused with ${code}`, async () => {
      const user = await server.signIn();
      const body = rechargeBody(server.newCard(cardOptions), choice);
      const reply = await user.send('POST', '/recharges', body);
      assert.deepEqual([reply.statusCode, reply.body.code], [422, code]);
    });
  }

  it("waiting loads count against the card's own maximum, even when raced", async () => {
    const user = await server.signIn();
    const card = {
      ...described(server.newCard({ balance: 65000 })),
      maxBalance: 90000,
    };
    const created = await times(5, () =>
      user.post('/recharges', rechargeBody(card, { card })),
    );
    const replies = await Promise.all(
      created.map(({ id }) => user.post(`/recharges/${id}/pay`, byCard)),
    );
    assert.deepEqual(replies.map(reply => reply.status ?? reply.code).sort(), [
      ...Array(3).fill('BALANCE_LIMIT_WAITING'),
      'PAID',
      'PAID',
    ]);
  });
});

describe('a lying client', () => {
  it('cannot claim a load without the proof', async () => {
    const { user, card, made, url, status } = await paid();
    await beginLoad(user, card, made);
    const { code } = await user.post(`${url}/loaded`, {
      proof: '00003A9800000000',
    });
    assert.deepEqual([code, await status()], ['CARD_REPLY_INVALID', 'LOADING']);
  });

  it('cannot replay an old "not loaded" after a write that landed', async () => {
    const { user, card, made, url, status } = await paid();
    const first = await beginLoad(user, card, made);
    const answer = await first.send(first.subject.attempt.challenge);
    await user.post(`${url}/load`, { answer });
    await (await beginLoad(user, card, made)).write();

    for (const claim of [{ answer }, { answer: '00'.repeat(17) }, first.tap]) {
      assert.equal((await user.post(`${url}/load`, claim)).step, 'SETTLE');
    }
    assert.equal(await status(), 'LOADING');
  });

  it('cannot keep the write command for after saying "not loaded"', async () => {
    const { user, card, made, url } = await paid();
    const { send, subject, write } = await beginLoad(user, card, made);
    await user.post(`${url}/load`, {
      answer: await send(subject.attempt.challenge),
    });
    assert.equal((await user.post(`${url}/cancel`)).status, 'REFUNDED');

    await assert.rejects(write(), { code: 'CARD_REFUSED' });
    assert.equal(card.balance, 5000);
  });

  it('cannot use a write command twice, or load more than was paid', async () => {
    const { user, card, made } = await paid();
    const greedy = await beginLoad(user, card, { ...made, amount: 50000 });
    assert.equal(greedy.code, 'CARD_REPLY_INVALID');

    const { write } = await beginLoad(user, card, made);
    await write();
    await assert.rejects(write(), { code: 'CARD_REFUSED' });
    assert.equal(card.balance, 15000);
  });

  it('gets one write command for a card, however many accounts race', async () => {
    const { user, card, made } = await paid();
    const other = await server.signIn();
    const theirs = await recharge(other, card);
    const { tap } = await beginLoad(user, card, { ...made, id: user.id });
    const replies = await times(6, n =>
      n % 2
        ? user.post(`/recharges/${made.id}/load`, tap)
        : other.post(`/recharges/${theirs.id}/load`, tap),
    );
    assert.equal(replies.filter(({ step }) => step === 'WRITE').length, 1);
  });
});

describe('a torn load', () => {
  async function torn() {
    const { user, card, made, url } = await paid();
    const { write, send, subject } = await beginLoad(user, card, made);
    const proof = await write();
    const answer = await send(subject.attempt.challenge);
    return {
      stage: async () => (await user.get(url)).stage,
      verifyProof: () => user.post(`${url}/loaded`, { proof }),
      verifyAnswer: () => user.post(`${url}/load`, { answer }),
    };
  }

  it('is in review after a day, and a tap still settles it', async () => {
    const { stage, verifyAnswer } = await torn();
    await server.advance(DAY + MINUTE);
    assert.equal(await stage(), 'IN_REVIEW');
    await verifyAnswer();
    assert.equal(await stage(), 'LOADED');
  });

  for (const [name, answer] of [
    ['verifyProof', {}],
    ['verifyProof', undefined],
    ['verifyAnswer', {}],
    ['verifyAnswer', { outcome: 'FAILED' }],
  ]) {
    it(`stays unconfirmed when ${name} gives ${JSON.stringify(
      answer,
    )}`, async t => {
      const { stage, [name]: settle } = await torn();
      const odd = replace(t, server.ctx.providers.issuer, name, () => answer);
      const { code } = await settle();
      assert.deepEqual([code, await stage()], ['SERVER_ERROR', 'UNCONFIRMED']);
      odd.mock.restore();
      await settle();
      assert.equal(await stage(), 'LOADED');
    });
  }
});

it("hands out no write for an issuer's grant that is outside the contract", async t => {
  const { user, card, made, status } = await paid();
  replace(t, server.ctx.providers.issuer, 'authorise', () => ({}));
  const { code } = await beginLoad(user, card, made);
  assert.deepEqual([code, await status()], ['SERVER_ERROR', 'PAID']);
});

it('a stranger who claims a card number sees nothing and blocks nothing', async () => {
  const { user, card, made, url } = await paid();
  const stranger = await server.signIn();
  await ask(stranger, await server.signIn(), card);
  const claims = await times(9, () =>
    recharge(stranger, card, { amount: 50000 }),
  );
  const begun = await beginLoad(user, card, made);

  const peek = await stranger.post(`/recharges/${claims[0].id}/load`, {});
  assert.deepEqual([peek.step, peek.command], ['DONE', null]);
  assert.equal((await stranger.get(url)).code, 'NOT_FOUND');
  assert.equal((await stranger.post(`${url}/cancel`)).code, 'NOT_FOUND');
  await user.post(`${url}/loaded`, { proof: await begun.write() });
  assert.equal((await recharge(user, card, { amount: 50000 })).status, 'PAID');
  assert.equal((await ask(user, stranger, card)).status, 'SENT');
});

describe('a refund', () => {
  const onRefund = (t, standIn) =>
    replace(t, server.ctx.providers.gateway, 'refund', standIn);

  it('and a tap that meet at 24 hours never both win', async () => {
    const runs = await times(10, () => paid());
    const [, , ...taps] = await Promise.all([
      server.advance(DAY),
      runDueJobs(server.ctx),
      ...runs.map(async ({ user, card, made }, n) => {
        await new Promise(resolve => setTimeout(resolve, n * 10));
        return beginLoad(user, card, made);
      }),
    ]);
    await server.advance(5 * MINUTE);
    for (const [n, { made, status }] of runs.entries()) {
      assert.deepEqual(
        [await status(), await server.booked(made.payment.id)],
        taps[n].step === 'WRITE'
          ? ['LOADING', 'PAID 10000']
          : ['REFUNDED', 'REFUNDED 10000'],
      );
    }
  });

  it('is claimed before the gateway is called', async t => {
    const { user, card, made, url } = await paid();
    let tap;
    onRefund(t, async (real, order) => {
      tap = await beginLoad(user, card, made);
      return real(order);
    });
    await user.post(`${url}/cancel`);
    assert.equal(tap.code, 'BEING_REFUNDED');
  });

  it('is REFUNDED only once confirmed, and returns reward cash once', async t => {
    const { user, url, status } = await paid({ rewardPart: 3000 });
    const lost = onRefund(t, (real, order) =>
      real(order).then(() => assert.fail()),
    );
    const { statusCode } = await user.send('POST', `${url}/cancel`);
    assert.deepEqual(
      [statusCode, await status(), await user.rewardCash()],
      [202, 'PAID', 0],
    );

    lost.mock.restore();
    await Promise.all([
      server.advance(MINUTE),
      user.post(`${url}/cancel`),
      runDueJobs(server.ctx),
    ]);
    await server.advance(5 * MINUTE);
    assert.deepEqual(
      [await status(), await user.rewardCash()],
      ['REFUNDED', 3000],
    );
  });

  it('is refused once the card is loaded', async () => {
    const { user, card, made, url } = await paid();
    await load(user, card, made);
    assert.equal((await user.post(`${url}/cancel`)).code, 'NOT_PAID');
  });
});

it('lists recharges newest first, fifty to a page', async () => {
  const user = await server.signIn();
  const ids = [];
  for (let n = 0; n < 52; n++) {
    ids.unshift((await recharge(user, server.newCard())).id);
  }
  const first = await user.get('/recharges');
  const rest = await user.get(`/recharges?before=${first.next}`);
  assert.equal(first.months[0].paid, 520000);
  assert.deepEqual([first.items.length, rest.next], [50, null]);
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ id }) => id),
    ids,
  );
});

it('totals each Seoul month without refunds, and shows a payer what is open', async () => {
  const midnight = new Date('2027-05-01T00:00+09:00');
  await server.advance(midnight - MINUTE - server.ctx.now());
  const { user, card, made } = await paid();
  await load(user, card, made);

  await server.advance(MINUTE);
  const payer = await server.signIn();
  const { id } = await ask(user, payer, card, { amount: 3000 });
  await payer.post(`/requests/${id}/pay`, byCard);
  await user.post(`/recharges/${(await recharge(user, card)).id}/cancel`);

  const month = seoulMonth(midnight);
  assert.deepEqual((await user.get('/recharges')).months, [
    { month, paid: 0, received: 3000 },
    { month: '2027-04', paid: 10000, received: 0 },
  ]);
  assert.deepEqual((await payer.get('/recharges')).months, [
    { month, paid: 3000, received: 0 },
  ]);
  const [open] = (await payer.get('/account')).recharges;
  assert.deepEqual([open.role, open.stage], ['PAYER', 'READY']);
});
