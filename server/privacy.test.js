import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { it } from 'node:test';
import { TEST_DETAILS } from './providers/gateway/testDetails.js';
import { ask, byCard, load, recharge, replace } from './testing/steps.js';
import { serverForThisFile } from './testing/testServer.js';

const server = serverForThisFile();
const sha256 = text => createHash('sha256').update(text).digest('hex');
const foundIn = (text, secrets) =>
  secrets.filter(secret =>
    new RegExp(`(?<![\\w.])${secret}(?!\\w)`).test(text),
  );

it('keeps details, codes and tokens out of the database, and numbers out of the log too', async t => {
  const user = await server.signIn();
  const payer = await server.signIn();
  const card = server.newCard();
  const codes = [await server.lastCode(user.phone)];

  for (const { method, details } of TEST_DETAILS) {
    // One person would meet the limit on declines.
    const buyer = await server.signIn();
    const { payment } = await recharge(buyer, card, { method, details });
    if (payment.waitingFor === 'CODE') {
      codes.push(await server.lastCode(details.phone ?? buyer.phone));
      await buyer.post(`/payments/${payment.id}/confirm`, {
        code: codes.at(-1),
      });
    }
  }
  await load(user, card, await recharge(user, card));
  await payer.post(
    `/requests/${(await ask(user, payer, card)).id}/pay`,
    byCard,
  );

  // Careless providers and callers quote what they were given.
  const blurt = async (real, given) => assert.fail(JSON.stringify(given));
  replace(t, server.ctx.providers.gateway, 'charge', blurt);
  replace(
    t,
    server.ctx.providers.issuer,
    'serves',
    blurt,
  ).mock.mockImplementationOnce(() => true);
  await recharge(user, card);
  assert.equal((await recharge(user, card)).code, 'SERVER_ERROR');
  await user.get(`/cards/${card.number}?phone=${user.phone}`);

  const details = TEST_DETAILS.flatMap(row => Object.values(row.details))
    .filter(value => value.length >= 6)
    .map(value => value.replace('+', ''));
  const secrets = [...details, ...details.map(sha256), ...codes, user.token];
  const numbers = [user.phone.slice(1), payer.phone.slice(1), card.number];
  const log = server.logged.join('');
  assert.match(log, /call failed/);
  assert.deepEqual(foundIn(await server.dump(), secrets), []);
  assert.deepEqual(foundIn(log, [...secrets, ...numbers]), []);
});
