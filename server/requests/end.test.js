import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE } from '../../core/rules/index.js';
import { ask, byCard, times } from '../testing/steps.js';
import { serverForThisFile } from '../testing/testServer.js';
import { askedOn, both } from './testing/asked.js';

const server = serverForThisFile();
const asked = extra => askedOn(server, extra);
const remove = user => user.send('DELETE', '/account');
const unfinished = { method: 'MOBILE_PAY', details: {} };

describe('a block', () => {
  it('stops requests, also from a new account', async () => {
    const { teen, parent, card, url } = await asked();
    const { status, blocked } = await parent.post(`${url}/block`);
    assert.deepEqual([status, blocked], ['DECLINED', true]);
    await parent.post(`${url}/unblock`);
    assert.equal((await ask(teen, parent, card)).status, 'SENT');

    await parent.post(`${url}/block`);
    await teen.send('DELETE', '/account');
    await server.advance(MINUTE);
    const again = await server.signIn({ phone: teen.phone });
    assert.equal((await ask(again, parent, card)).code, 'PAYER_UNAVAILABLE');
  });

  it('declines a request whose unfinished payment is then cancelled', async () => {
    const { teen, parent, url, pay, seenByBoth } = await asked();
    const other = await ask(teen, parent, server.newCard());
    const { payment } = await pay(unfinished);
    await parent.post(`${url}/block`);
    assert.equal((await teen.get(`/requests/${other.id}`)).status, 'DECLINED');
    assert.deepEqual(await seenByBoth('stage'), both('NEEDS_USER null'));

    await parent.post(`/payments/${payment.id}/cancel`);
    assert.deepEqual(await seenByBoth(), both('DECLINED DECLINED'));
  });

  it('is listed, and can be lifted once its requests are deleted', async () => {
    const { teen, parent, card, url } = await asked();
    await parent.post(`${url}/block`);
    assert.equal((await parent.get('/blocks')).items[0].phone, teen.phone);

    await remove(teen);
    await server.advance(MINUTE);
    const [{ id, phone, lastDigits }] = (await parent.get('/blocks')).items;
    assert.deepEqual([phone, lastDigits], [null, teen.phone.slice(-4)]);

    const again = await server.signIn({ phone: teen.phone });
    await again.send('DELETE', `/blocks/${id}`);
    assert.equal((await ask(again, parent, card)).code, 'PAYER_UNAVAILABLE');
    await parent.send('DELETE', `/blocks/${id}`);
    assert.equal((await ask(again, parent, card)).status, 'SENT');
  });
});

describe('a deleted account', () => {
  it("leaves the payer's link with the refund", async () => {
    const { teen, parent, url, pay } = await asked();
    await pay();
    await remove(teen);
    await server.advance(MINUTE);

    const { stage, card, other } = await parent.get(`${url}/recharge`);
    assert.deepEqual(
      [stage, card.masked, other.phone],
      ['REFUNDED', null, null],
    );
    const stranger = await server.signIn();
    assert.equal((await stranger.get(`${url}/recharge`)).code, 'NOT_FOUND');
  });

  it('closes a request that its payer left half paid', async () => {
    const { teen, parent, url, pay } = await asked();
    await pay(unfinished);
    await remove(parent);
    await server.advance(11 * MINUTE);

    assert.equal((await teen.get(url)).reason, 'ACCOUNT_DELETED');
    assert.match((await server.texts(teen.phone))[0], /deleted their account/);
  });

  it("leaves no payer's number with the person they paid for", async () => {
    const { parent, pay } = await asked();
    await pay();
    await remove(parent);
    await server.advance(MINUTE);
    assert.ok(!(await server.dump()).includes(parent.phone));
  });

  it('does not deadlock with the deletion of someone it asked and was asked by', async () => {
    await times(6, async () => {
      const { teen, parent, pay } = await asked();
      await pay();
      const { id } = await ask(parent, teen, server.newCard());
      await teen.post(`/requests/${id}/pay`, byCard);
      await ask(teen, parent, server.newCard());
      await ask(parent, teen, server.newCard());

      const replies = await Promise.all([teen, parent].map(remove));
      assert.deepEqual(
        replies.map(reply => reply.statusCode),
        [200, 200],
      );
    });
  });
});
