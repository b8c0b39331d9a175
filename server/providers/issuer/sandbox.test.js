import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { initialise, relay, selectPurse } from '../../../core/card/index.js';
import { createSimulatedCard } from '../../../core/simulator/index.js';
import { describeIssuerContract } from './contract.js';
import { createSandboxIssuer } from './sandbox.js';

const issuer = createSandboxIssuer();

for (const type of ['TMONEY', 'CASHBEE', 'HANPAY', 'YUPAY']) {
  let seed = 0;
  describeIssuerContract(`The sandbox issuer of ${type}`, () => ({
    issuer,
    newCard: options => createSimulatedCard({ ...options, type, seed: ++seed }),
  }));
}

/** Makes an attempt, and returns a function that settles it in a new tap. */
async function attempt(card, operation, lands) {
  const { transceive } = card.enterField();
  const { command, reference } = await issuer.authorise({
    operation,
    serial: 2 ** 40,
    cardNumber: card.number,
    amount: 1000,
    ...(await selectPurse(transceive, card.aid)),
    ...(await initialise(transceive, operation, 1000)),
  });
  if (lands) {
    await relay(transceive, command);
  }
  return async () => {
    const later = card.enterField().transceive;
    const asked = { reference, nonce: 'AB'.repeat(16) };
    await selectPurse(later, card.aid);
    const answer = await relay(later, await issuer.challenge(asked));
    return (await issuer.verifyAnswer({ ...asked, answer })).outcome;
  };
}

test('a physical card is not served', async () => {
  const card = { number: '1010000000000001', type: 'TMONEY' };
  assert.equal(await issuer.serves(card), false);
});

test('the load log settles a load that the money log has forgotten', async () => {
  for (const [type, lands, outcome] of [
    ['TMONEY', true, 'LANDED'],
    ['TMONEY', false, 'NOT_LANDED'],
    ['CASHBEE', true, 'UNKNOWN'],
    ['CASHBEE', false, 'UNKNOWN'],
  ]) {
    const card = createSimulatedCard({ type, balance: 50_000 });
    const settle = await attempt(card, 'LOAD', lands);
    Array.from({ length: 15 }, () => card.ride());
    assert.equal(await settle(), outcome);
  }
});

test('an answer is never wrong, and is certain while the log reaches back', async () => {
  const uses = fc.array(fc.constantFrom('pay', 'pay', 'topUp'), {
    maxLength: 30,
    size: 'max',
  });
  const scenario = fc.record({
    type: fc.constantFrom('TMONEY', 'CASHBEE'),
    operation: fc.constantFrom('LOAD', 'DEBIT'),
    lands: fc.boolean(),
    before: uses,
    after: uses,
  });
  await fc.assert(
    fc.asyncProperty(scenario, async ({ operation, lands, ...life }) => {
      const card = createSimulatedCard({ type: life.type, balance: 100_000 });
      life.before.forEach(use => card[use](1000));
      const settle = await attempt(card, operation, lands);
      life.after.forEach(use => card[use](1000));
      const truth = lands ? 'LANDED' : 'NOT_LANDED';
      const allowed = life.after.length < 19 ? [truth] : [truth, 'UNKNOWN'];
      assert.ok(allowed.includes(await settle()));
    }),
    { seed: 1, numRuns: 500 },
  );
});
