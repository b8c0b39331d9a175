import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, HOUR } from '../../core/rules/index.js';
import { ask, byCard, times } from '../testing/steps.js';
import { serverForThisFile, testDetails } from '../testing/testServer.js';
import { familyOn } from './testing/family.js';

const server = serverForThisFile();
const family = options => familyOn(server, options);
const latestText = async user => (await server.texts(user.phone))[0];

describe('a payee', () => {
  it('is made by paying, not by being asked or by a declined payment', async () => {
    const [child, parent] = await times(2, () => server.signIn());
    const { id } = await ask(child, parent, server.newCard());
    const details = testDetails('CREDIT_CARD', 'CREDIT_LIMIT');
    await parent.post(`/requests/${id}/pay`, { ...byCard, details });
    assert.deepEqual((await parent.get('/payees')).items, []);

    await parent.post(`/requests/${id}/pay`, byCard);
    assert.deepEqual(
      (await parent.get('/payees')).items.map(payee => payee.phone),
      [child.phone],
    );
  });

  it("has the payer's own name, which the payee never sees", async () => {
    const son = await family();
    const { parent } = son;
    const daughter = await family({ parent });
    await parent.send('PATCH', son.url, { name: ' 민준 ' });
    await parent.send('PATCH', daughter.url, { name: '서연' });
    await son.loadPaid(await son.send(5000));

    const { items } = await parent.get('/payees');
    assert.deepEqual(
      items.map(({ name, monthTotal }) => [name, monthTotal]),
      [
        ['민준', 15000],
        ['서연', 10000],
      ],
    );
    const names = (await parent.get('/recharges')).items.map(
      row => row.other.name,
    );
    assert.deepEqual(names, ['민준', '서연', '민준']);
    const payments = (await parent.get(`${son.url}/recharges`)).items;
    assert.deepEqual(
      payments.map(row => row.amount),
      [5000, 10000],
    );
    assert.match(await latestText(parent), /you paid for 민준/);

    const urls = ['/payers', '/recharges', '/requests'];
    const seen = await Promise.all(urls.map(url => son.child.get(url)));
    assert.doesNotMatch(JSON.stringify(seen), /민준/);
  });

  it('shows the payer neither the card number nor its balance', async () => {
    const { parent, card, url, send, loadPaid } = await family({
      balance: 123,
    });
    await loadPaid(await send(5000));
    const seen = [
      await parent.get('/payees'),
      await parent.get(`${url}/recharges`),
    ];
    assert.doesNotMatch(
      JSON.stringify(seen),
      new RegExp(`${card.number}|:1[05]123`),
    );
  });

  it('grants nothing to anyone else, the payee included', async () => {
    const { child, url, savedMethodId, allow } = await family();
    for (const user of [child, await server.signIn()]) {
      const replies = [
        await user.get(url),
        await user.get(`${url}/recharges`),
        await user.post(`${url}/recharges`, { amount: 1000, savedMethodId }),
        (await user.send('PATCH', url, { name: 'x' })).body,
        await allow(50000, user),
        (await user.send('DELETE', `${url}/allowance`)).body,
      ];
      assert.deepEqual(
        new Set(replies.map(({ code }) => code)),
        new Set(['NOT_FOUND']),
      );
    }
  });

  for (const side of ['parent', 'child']) {
    it(`is ended by the ${side}, until another request is paid`, async () => {
      const { url, send, allow, request, ...people } = await family();
      const { parent, child } = people;
      await allow(50000);
      await people[side].send('DELETE', url);

      assert.deepEqual((await parent.get('/payees')).items, []);
      assert.deepEqual((await child.get('/payers')).items, []);
      assert.equal((await send(1000)).code, 'NOT_FOUND');
      const { id, stage } = await request(1000);
      assert.equal(stage, 'UNPAID');

      await parent.post(`/requests/${id}/pay`, byCard);
      assert.equal((await parent.get(url)).allowance, null);
    });
  }
});

describe('a recharge sent unasked', () => {
  it('is texted, and loads at the next tap', async () => {
    const { parent, child, card, send, loadPaid } = await family();
    const sent = await send(20000, byCard);
    assert.deepEqual(
      [sent.status, sent.stage, sent.role],
      ['PAID', 'READY', 'PAYER'],
    );
    assert.match(await latestText(child), /sent KRW 20,000 for your card/);

    const [waiting] = (await child.get('/account')).recharges;
    assert.equal(waiting.other.phone, parent.phone);
    await loadPaid(waiting);
    assert.equal(card.balance, 30000);
  });

  it('is refunded after 24 hours, and leaves the total', async () => {
    const { parent, child, url, send } = await family();
    const { payment } = await send(20000);
    await server.advance(DAY);

    assert.equal(await server.booked(payment.id), 'REFUNDED 20000');
    assert.equal((await parent.get(url)).monthTotal, 10000);
    assert.match(await latestText(child), /not loaded in time/);
  });

  it('is charged once for one key, and is unseen by the payee if declined', async () => {
    const { parent, child, url, send } = await family();
    const again = () =>
      parent.post(
        `${url}/recharges`,
        { amount: 1000, ...byCard },
        { key: 'one' },
      );
    assert.equal((await again()).id, (await again()).id);

    const details = testDetails('CREDIT_CARD', 'CREDIT_LIMIT');
    assert.equal((await send(2000, { details })).stage, 'FAILED');
    const seen = (await child.get('/recharges')).items;
    assert.deepEqual(
      seen.map(row => row.amount),
      [1000, 10000],
    );
  });

  it('is refused while the card is known to be full, without saying how full', async () => {
    const { send } = await family({ balance: 480000 });
    const { code, message } = await send(20000);
    assert.equal(code, 'CARD_FULL');
    assert.doesNotMatch(message, /\d/);

    await server.advance(25 * HOUR);
    assert.equal((await send(20000)).stage, 'READY');
  });
});
