import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE } from '../../core/rules/index.js';
import { beginLoad, load, recharge, replace } from '../testing/steps.js';
import { serverForThisFile } from '../testing/testServer.js';

const server = serverForThisFile();

/** Never answers, and lets a minute pass for the time limit that is about to be set. */
function staySilent(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  setImmediate(() => {
    t.mock.timers.tick(MINUTE);
    t.mock.timers.reset();
  });
  return new Promise(() => {});
}

const silence = (t, name, operation) =>
  replace(t, server.ctx.providers[name], operation, () => staySilent(t));

for (const [name, operation] of [
  ['supplier', 'reserve'],
  ['supplier', 'issue'],
  ['sms', 'send'],
]) {
  it(`sends a gift after a ${name} ${operation} that never answers`, async t => {
    const user = await server.signIn({ rewardCash: 3000 });
    const recipientPhone = server.newPhone();
    let answer = async () => assert.fail();
    const standIn = replace(t, server.ctx.providers[name], operation, () =>
      answer(),
    );
    const gift = { productId: 'gimbap', payWith: 'REWARD_CASH' };
    await user.post('/vouchers', { ...gift, recipientPhone });

    answer = () => staySilent(t);
    await server.advance(MINUTE);
    assert.equal(standIn.mock.callCount() > 0, true);

    standIn.mock.restore();
    await server.advance(MINUTE);
    assert.equal((await server.texts(recipientPhone)).length, 1);
  });
}

it('says so when a sign-in code could not be sent in time', async t => {
  silence(t, 'sms', 'send');
  const phone = server.newPhone();
  const { body } = await server.call('POST', '/auth/otp', { phone });
  assert.equal(body.code, 'CODE_DELAYED');
});

it('keeps a recharge PAID, and loads it later, when the issuer is silent', async t => {
  const user = await server.signIn();
  const card = server.newCard();
  const paid = await recharge(user, card);
  const standIn = silence(t, 'issuer', 'authorise');
  assert.equal((await beginLoad(user, card, paid)).code, 'SERVER_ERROR');
  assert.equal((await user.get(`/recharges/${paid.id}`)).status, 'PAID');

  standIn.mock.restore();
  assert.equal((await load(user, card, paid)).status, 'LOADED');
  assert.equal(card.balance, 10000);
});
