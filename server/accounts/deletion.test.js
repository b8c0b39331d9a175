import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, MINUTE } from '../../core/rules/index.js';
import { findById } from '../db/queries.js';
import { ask, beginLoad, byCard, recharge, times } from '../testing/steps.js';
import { testDetails, serverForThisFile } from '../testing/testServer.js';

const server = serverForThisFile();

async function remove(user) {
  assert.equal((await user.send('DELETE', '/account')).statusCode, 200);
  await server.advance(MINUTE);
}

describe('deleting an account', () => {
  it('refunds what is PAID, and leaves nothing that names the person', async () => {
    const [user, parent] = await times(2, () => server.signIn());
    const card = server.newCard();
    await user.send('PATCH', '/account', { displayName: 'MY-NAME' });
    const own = await recharge(user, card);
    const { id } = await ask(user, parent, card, { message: 'MY-WORDS' });
    const { payment } = await parent.post(`/requests/${id}/pay`, byCard);
    await remove(user);

    assert.equal((await user.send('GET', '/account')).statusCode, 401);
    assert.equal(await server.booked(own.payment.id), 'REFUNDED 10000');
    assert.equal(await server.booked(payment.id), 'REFUNDED 10000');
    assert.equal((await parent.get(`/requests/${id}`)).code, 'NOT_FOUND');
    const traces = new RegExp(`${user.phone.slice(3)}|${card.number}|MY-`);
    assert.equal((await server.dump()).match(traces)?.[0], undefined);
  });

  it('refunds a payment that the gateway confirms only afterwards', async () => {
    const user = await server.signIn();
    const details = testDetails('CREDIT_CARD', 'SLOW');
    const { payment } = await recharge(user, server.newCard(), { details });
    await remove(user);
    assert.equal(await server.booked(payment.id), 'REFUNDED 10000');
  });

  it('keeps a LOADING recharge until the card answers, for anyone', async () => {
    const [user, next] = await times(2, () => server.signIn());
    const card = server.newCard();
    const made = await recharge(user, card);
    await beginLoad(user, card, made);
    await remove(user);
    assert.equal(await server.booked(made.payment.id), 'PAID 10000');

    const theirs = await recharge(next, card);
    const { send, command } = await beginLoad(next, card, theirs);
    await next.post(`/recharges/${theirs.id}/load`, {
      answer: await send(command),
    });
    await server.advance(MINUTE);
    assert.equal(await server.booked(made.payment.id), 'REFUNDED 10000');
  });

  it("closes the requests that it received, and frees their senders' cards", async () => {
    const [teen, parent] = await times(2, () => server.signIn());
    const open = await ask(teen, parent, server.newCard());
    const paid = await ask(teen, parent, server.newCard());
    await parent.post(`/requests/${paid.id}/pay`, byCard);
    await remove(parent);

    assert.equal(
      (await teen.get(`/requests/${open.id}`)).reason,
      'ACCOUNT_DELETED',
    );
    assert.equal((await teen.get(`/requests/${paid.id}`)).reason, 'REFUNDED');
  });

  it('still delivers a gift, and keeps its code but not its recipient until it expires', async () => {
    const user = await server.signIn({ rewardCash: 1500 });
    const recipientPhone = server.newPhone();
    const {
      id,
      voucher: { code },
    } = await user.post('/vouchers', {
      productId: 'gimbap',
      payWith: 'REWARD_CASH',
      recipientPhone,
    });
    await remove(user);
    assert.ok((await server.texts(recipientPhone))[0].includes(code));
    assert.ok(!(await server.dump()).includes(recipientPhone));
    assert.ok(await findById(server.ctx.db, 'vouchers', id));

    await server.advance(31 * DAY);
    assert.equal(await findById(server.ctx.db, 'vouchers', id), undefined);
  });
});
