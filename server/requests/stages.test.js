import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR, MINUTE } from '../../core/rules/index.js';
import { ask, beginLoad, byCard, load, replace } from '../testing/steps.js';
import { serverForThisFile, testDetails } from '../testing/testServer.js';
import { moveRequest } from '../transitions/requests.js';
import { askedOn, both } from './testing/asked.js';

const server = serverForThisFile();
const asked = extra => askedOn(server, extra);
const rechargeOf = ({ rechargeId, amount }) => ({ id: rechargeId, amount });

describe("a request's stage", () => {
  it('follows its money, and says that a torn load is not confirmed', async () => {
    const { teen, parent, card, pay, seenByBoth } = await asked();
    assert.deepEqual(await seenByBoth('stage'), both('UNPAID null'));
    const paid = await pay();
    assert.deepEqual(await seenByBoth('stage'), both('READY null'));
    assert.equal((await pay()).code, 'ALREADY_PAID');

    await beginLoad(teen, card, rechargeOf(paid));
    assert.deepEqual(await seenByBoth('stage'), both('UNCONFIRMED null'));
    assert.equal((await ask(teen, parent, card)).code, 'REQUEST_ALREADY_OPEN');

    await server.advance(25 * HOUR);
    assert.deepEqual(await seenByBoth('stage'), both('IN_REVIEW null'));
    assert.equal((await ask(teen, parent, card)).stage, 'UNPAID');
  });

  it('is REFUNDING while a refund stalls, and the card takes a new request', async () => {
    const { teen, parent, card, pay, seenByBoth } = await asked();
    await pay({ details: testDetails('CREDIT_CARD', 'NO_REFUND') });
    await server.advance(25 * HOUR);

    assert.deepEqual(await seenByBoth('stage'), both('REFUNDING null'));
    assert.equal((await ask(teen, parent, card)).stage, 'UNPAID');
  });

  it('says that its payer cancelled it', async () => {
    const { teen, parent, url, pay } = await asked();
    await parent.post(`/recharges/${(await pay()).rechargeId}/cancel`);

    const { stage, refund } = await teen.get(url);
    assert.deepEqual(
      [stage, refund.reason, refund.by],
      ['REFUNDED', 'CANCELLED', 'PAYER'],
    );
    assert.match((await server.texts(teen.phone))[0], /The payer cancelled/);
  });

  it('is UNPAID again after a cancelled payment turns out to have been charged', async t => {
    const { teen, parent, pay, seenByBoth } = await asked();
    const { gateway } = server.ctx.providers;
    const outages = ['charge', 'refund'].map(name =>
      replace(t, gateway, name, async (real, order) => {
        await (name === 'charge' && real(order));
        throw new Error('timed out');
      }),
    );
    const { payment } = await pay();
    await parent.post(`/payments/${payment.id}/cancel`);
    outages.forEach(outage => outage.mock.restore());
    await server.advance(HOUR);

    assert.equal(await server.booked(payment.id), 'REFUNDED 10000');
    assert.deepEqual(await seenByBoth('stage'), both('UNPAID null'));
    assert.doesNotMatch((await server.texts(teen.phone)).join(), /paid|refund/);
    assert.equal((await pay()).stage, 'READY');
  });

  it('changes only by a legal move', async () => {
    const { request, seenByBoth } = await asked();
    await assert.rejects(
      moveRequest(server.ctx.db, request, { status: 'LOADED' }),
      /Illegal move from SENT to LOADED/,
    );
    assert.deepEqual(await seenByBoth(), both('SENT null'));
  });
});

describe('after an SMS outage', () => {
  /** Runs `during(request)` with texts failing, and resolves to those that go out afterwards. */
  async function textsAfter(t, during) {
    const [teen, parent] = [await server.signIn(), await server.signIn()];
    const card = server.newCard();
    const outage = replace(t, server.ctx.providers.sms, 'send', () =>
      Promise.reject(new Error('down')),
    );
    const url = `/requests/${(await ask(teen, parent, card)).id}`;
    await server.advance(MINUTE);
    assert.equal((await teen.get(url)).text, 'FAILING');
    await during({ teen, parent, card, url });
    outage.mock.restore();
    await server.advance(2 * HOUR);

    const news = async user => (await server.texts(user.phone)).slice(0, -1);
    const { text } = await teen.get(url);
    return { teen: await news(teen), parent: await news(parent), text };
  }

  it('an open request is texted, and only then said to be', async t => {
    const { parent, text } = await textsAfter(t, () => {});
    assert.deepEqual([parent.length, text], [1, 'SENT']);
  });

  it('a withdrawn request is not texted, nor said to be', async t => {
    assert.deepEqual(
      await textsAfter(t, ({ teen, url }) => teen.post(`${url}/withdraw`)),
      { teen: [], parent: [], text: 'NOT_SENT' },
    );
  });

  it('nobody is asked to pay or load what is on the card', async t => {
    const texts = await textsAfter(t, async ({ teen, parent, card, url }) =>
      load(teen, card, rechargeOf(await parent.post(`${url}/pay`, byCard))),
    );
    assert.deepEqual([texts.teen.length, texts.parent.length], [0, 1]);
    assert.match(texts.parent[0], /was loaded/);
  });
});
