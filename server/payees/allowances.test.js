import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { sql } from 'kysely';
import { DAY, MINUTE, seoulMonth } from '../../core/rules/index.js';
import { POSTGRES_URL } from '../testing/database.js';
import { ask, byCard, replace, times } from '../testing/steps.js';
import { serverForThisFile } from '../testing/testServer.js';
import { familyOn } from './testing/family.js';

const server = serverForThisFile();
const latestText = async user => (await server.texts(user.phone))[0];

async function allowed(limit, options) {
  const family = await familyOn(server, options);
  assert.equal((await family.allow(limit)).allowance.left, limit);
  return family;
}

async function untilBlocked(count, isOver = () => false) {
  const blocked = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  let rows;
  do {
    ({ rows } = await blocked.execute(server.ctx.db));
  } while (rows.length < count && !isOver());
}

/**
 * Runs `rival` while a request has read its allowance and has yet to open its payment.
 * A locked table holds the request there, until the rival ends or has to wait for it.
 */
async function raceAtTheWorstMoment(request, rival) {
  const calls = await server.ctx.transaction(async trx => {
    await sql`lock table payments in exclusive mode`.execute(trx);
    const first = request();
    await untilBlocked(1);
    let isOver = false;
    const second = rival().finally(() => (isOver = true));
    await untilBlocked(2, () => isOver);
    return [first, second];
  });
  return Promise.all(calls);
}

describe('an allowance', () => {
  it('pays a request at once, and texts the payer what is left', async () => {
    const { parent, card, request, loadPaid, left } = await allowed(30000);
    const paid = await request(20000);
    assert.deepEqual(
      [paid.status, paid.stage, paid.byAllowance, paid.payment],
      ['PAID', 'READY', true, null],
    );
    assert.match(
      await latestText(parent),
      /paid KRW 20,000 .* left KRW 10,000 for March/,
    );
    assert.equal(await left(), 10000);

    await loadPaid(paid);
    assert.equal(card.balance, 30000);
  });

  it('leaves an ordinary request past its limit, and for another card or account', async () => {
    const { parent, child, card, request, left } = await allowed(9000);
    const requests = [
      await request(10000),
      await ask(child, parent, server.newCard(), { amount: 1000 }),
      await ask(await server.signIn(), parent, card, { amount: 1000 }),
    ];
    assert.deepEqual(
      requests.map(({ stage }) => stage),
      ['UNPAID', 'UNPAID', 'UNPAID'],
    );

    await parent.post(`/requests/${requests[0].id}/pay`, byCard);
    assert.equal(await left(), 9000);
  });

  it('leaves an ordinary request, and texts its link, when the method is declined', async () => {
    const details = { ...byCard.details, number: '4000000000000341' };
    const { parent, request, left } = await allowed(30000, { details });
    const { id, stage, link } = await request(10000);
    assert.deepEqual([stage, await left()], ['UNPAID', 30000]);
    assert.ok((await latestText(parent)).endsWith(link));
    assert.equal(
      (await parent.post(`/requests/${id}/pay`, byCard)).stage,
      'READY',
    );
  });

  it('leaves an ordinary request when the method cannot be tried', async t => {
    const { parent, request } = await allowed(30000);
    server.ctx.settings.DISABLED_METHODS.push('CREDIT_CARD');
    t.after(() => server.ctx.settings.DISABLED_METHODS.pop());
    assert.equal((await request(10000)).stage, 'UNPAID');
    assert.match(await latestText(parent), /asks you to pay/);
  });

  it('counts a pending payment, and gets a refund back', async t => {
    const { child, request, left } = await allowed(30000);
    const loseReply = async (real, order) => {
      await real(order);
      throw new Error('timed out');
    };
    replace(t, server.ctx.providers.gateway, 'charge', loseReply);
    const { id, stage } = await request(20000);
    assert.deepEqual([stage, await left()], ['CHECKING', 10000]);

    await server.advance(MINUTE);
    assert.equal((await child.get(`/requests/${id}`)).stage, 'READY');
    assert.match(await latestText(child), /request was paid/);
    await server.advance(DAY);
    assert.equal(await left(), 30000);
  });

  it('refuses a limit that is no amount', async () => {
    const { allow } = await familyOn(server);
    const codes = [];
    for (const limit of [0, -1000, 1500.5, 2000000]) {
      codes.push((await allow(limit)).code);
    }
    assert.deepEqual(codes, [
      'ALLOWANCE_TOO_SMALL',
      'AMOUNT_NOT_WHOLE',
      'AMOUNT_NOT_WHOLE',
      'ALLOWANCE_TOO_LARGE',
    ]);
  });

  it('can be lowered or stopped by another sign-in, but not raised or set', async () => {
    const { parent, url, savedMethodId, request, allow, left } = await allowed(
      30000,
    );
    await request(20000);
    await server.advance(MINUTE);
    const other = await server.signIn({ phone: parent.phone });

    assert.equal((await allow(31000, other)).code, 'SAVED_ELSEWHERE');
    const sent = await other.post(`${url}/recharges`, {
      amount: 1000,
      savedMethodId,
    });
    assert.equal(sent.code, 'SAVED_ELSEWHERE');
    assert.equal((await allow(10000, other)).allowance.left, 0);
    await other.send('DELETE', `${url}/allowance`);
    assert.equal((await allow(10000, other)).code, 'SAVED_ELSEWHERE');

    await allow(30000);
    assert.equal(await left(), 10000, 'stopping does not reset the month');
  });

  it('is not brought back by a call that arrives after its stop', async () => {
    const { parent, url, savedMethodId, left } = await familyOn(server);
    const { revision } = await parent.get(url);
    const body = { monthlyLimit: 30000, savedMethodId, revision };
    const set = () => parent.send('PUT', `${url}/allowance`, body);
    await set();
    assert.equal((await set()).statusCode, 200);

    await parent.send('DELETE', `${url}/allowance`);
    assert.equal((await set()).body.code, 'ALLOWANCE_CHANGED');
    assert.equal(await left(), undefined);
  });

  it('cannot be set for a blocked number', async () => {
    const { parent, first, allow, request } = await allowed(30000);
    await parent.post(`/requests/${first.id}/block`);
    assert.equal((await allow(30000)).code, 'PAYEE_BLOCKED');
    assert.equal((await request(1000)).code, 'PAYER_UNAVAILABLE');
  });

  it('is stopped by a client that names JSON on a call with no body', async () => {
    const { parent, url, left } = await allowed(30000);
    await server.app.inject({
      method: 'DELETE',
      url: `${url}/allowance`,
      headers: {
        authorization: `Bearer ${parent.token}`,
        'content-type': 'application/json',
      },
    });
    assert.equal(await left(), undefined);
  });

  const ENDINGS = {
    'a stop': ({ parent, url }) => parent.send('DELETE', `${url}/allowance`),
    'its method': ({ parent, savedMethodId }) =>
      parent.send('DELETE', `/saved-methods/${savedMethodId}`),
    'a sign-out': ({ parent }) => parent.post('/auth/sign-out'),
    "the payer's account": ({ parent }) => parent.send('DELETE', '/account'),
    async 'a block'({ parent, first }) {
      await parent.post(`/requests/${first.id}/block`);
      await parent.post(`/requests/${first.id}/unblock`);
    },
  };
  const paymentsOf = async ({ id }) =>
    (
      await server.ctx.db
        .selectFrom('payments')
        .select('id')
        .where('payerId', '=', id)
        .execute()
    ).length;

  for (const [ending, end] of Object.entries(ENDINGS)) {
    it(`ends with ${ending}`, async () => {
      const family = await allowed(30000);
      await end(family);
      assert.equal(await family.left(), undefined);
      assert.equal((await family.request(1000)).stage, 'UNPAID');
    });

    it(
      `begins no charge after it ends with ${ending}`,
      { skip: !POSTGRES_URL && 'needs several connections' },
      async () => {
        const family = await allowed(30000);
        const [reply, countAtTheEnd] = await raceAtTheWorstMoment(
          () => family.request(1000),
          () => end(family).then(() => paymentsOf(family.parent)),
        );
        assert.equal(reply.code, undefined);
        assert.equal(await paymentsOf(family.parent), countAtTheEnd);
      },
    );
  }

  it('is not passed by requests that race each other and their loads', async () => {
    const { card, request, loadPaid, left } = await allowed(25000);
    await times(4, async () => {
      for (let round = 0; round < 6; round++) {
        const reply = await request(10000);
        if (reply.stage === 'READY') {
          await loadPaid(reply);
        }
      }
    });
    assert.deepEqual([card.balance, await left()], [10000 + 20000, 5000]);
  });

  // Last, since it moves the clock into another month.
  it('starts again at midnight on the first, in Seoul', async () => {
    const { request, loadPaid, left } = await allowed(10000);
    await loadPaid(await request(10000));
    assert.equal(seoulMonth(server.ctx.now()), '2027-03');
    await server.advance(new Date('2027-03-31T23:59+09:00') - server.ctx.now());
    assert.equal(await left(), 0);

    await server.advance(MINUTE);
    assert.equal((await request(10000)).stage, 'READY');
  });
});
