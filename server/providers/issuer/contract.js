import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, it } from 'node:test';
import { initialise, relay, selectPurse } from '../../../core/card/index.js';

const AMOUNT = 5000;
const OPENING_BALANCE = 100_000;
const CHANGES = { LOAD: AMOUNT, DEBIT: -AMOUNT };

const newNonce = () => randomBytes(16).toString('hex');
const corrupt = hex => (hex[0] === '0' ? '1' : '0') + hex.slice(1);

/** Drives one issuer and its cards as the app and the server do. */
async function openBench(setUp, operation) {
  const { issuer, newCard } = await setUp();
  let serial = 0;

  async function tap(card) {
    const { transceive } = card.enterField();
    return { transceive, ...(await selectPurse(transceive, card.aid)) };
  }
  async function begin(card) {
    const { transceive, number, selectReply } = await tap(card);
    const { initReply } = await initialise(transceive, operation, AMOUNT);
    const request = {
      operation,
      serial: ++serial,
      cardNumber: number,
      amount: AMOUNT,
      selectReply,
      initReply,
    };
    // The reference has to survive the database.
    const grant = JSON.parse(JSON.stringify(await issuer.authorise(request)));
    const write = () => relay(transceive, grant.command);
    return { ...grant, request, transceive, write };
  }
  async function ask(transceive, reference) {
    const nonce = newNonce();
    const command = await issuer.challenge({ reference, nonce });
    return { reference, nonce, answer: await relay(transceive, command) };
  }
  const settle = async (card, { reference }) =>
    issuer.verifyAnswer(await ask((await tap(card)).transceive, reference));

  const another = () => newCard({ balance: OPENING_BALANCE });
  return { issuer, card: await another(), another, tap, begin, ask, settle };
}

function describeOperation(setUp, operation) {
  const balanceAfter = OPENING_BALANCE + CHANGES[operation];
  const refused = { code: 'CARD_REFUSED' };
  const check = (title, test) =>
    it(title, async () => test(await openBench(setUp, operation)));

  check('moves the amount once, with proof', async bench => {
    const { reference, write, balance } = await bench.begin(bench.card);
    const proof = await write();
    assert.equal(balance, OPENING_BALANCE);
    assert.deepEqual(await bench.issuer.verifyProof({ reference, proof }), {
      balance: balanceAfter,
    });
    await assert.rejects(write(), refused);
    assert.equal(bench.card.balance, balanceAfter);
  });

  check('authorises only that card and that amount', async bench => {
    const { request } = await bench.begin(bench.card);
    const other = (await bench.begin(await bench.another())).request;
    for (const change of [
      { amount: AMOUNT + 1000 },
      { cardNumber: other.cardNumber },
      { selectReply: other.selectReply },
      { initReply: other.initReply },
      { initReply: corrupt(request.initReply) },
      { initReply: '' },
    ]) {
      const changed = { ...request, ...change };
      assert.equal(await bench.issuer.authorise(changed), null);
    }
  });

  check('gives a command that is useless in a later tap', async bench => {
    const first = await bench.begin(bench.card);
    const second = await bench.begin(bench.card);
    await assert.rejects(relay(second.transceive, first.command), refused);
    assert.equal(bench.card.balance, OPENING_BALANCE);
  });

  check("takes no altered proof, and no other attempt's", async bench => {
    const verifyProof = claim => bench.issuer.verifyProof(claim);
    const first = await bench.begin(bench.card);
    const proof = await first.write();
    const { reference } = await bench.begin(bench.card);
    assert.equal(await verifyProof({ reference, proof }), null);
    const altered = { reference: first.reference, proof: corrupt(proof) };
    assert.equal(await verifyProof(altered), null);
  });

  check('finds a write whatever the balance did since', async bench => {
    const attempt = await bench.begin(bench.card);
    await attempt.write();
    await bench.card.pay(AMOUNT * 2);
    assert.deepEqual(await bench.settle(bench.card, attempt), {
      outcome: 'LANDED',
      balanceAfter,
    });
  });

  check('mistakes no equal amount for the attempt', async bench => {
    const lost = await bench.begin(bench.card);
    await (await bench.begin(bench.card)).write();
    await bench.card.topUp(AMOUNT);
    await bench.card.pay(AMOUNT);
    assert.equal((await bench.settle(bench.card, lost)).outcome, 'NOT_LANDED');
  });

  check('ends a half-done write by asking about it', async bench => {
    const { transceive, reference, write } = await bench.begin(bench.card);
    const asked = await bench.ask(transceive, reference);
    const { outcome } = await bench.issuer.verifyAnswer(asked);
    assert.equal(outcome, 'NOT_LANDED');
    await assert.rejects(write(), refused);
  });

  check('binds an answer to its card, nonce and attempt', async bench => {
    const earlier = await bench.begin(bench.card);
    const { transceive, reference } = await bench.begin(bench.card);
    const asked = await bench.ask(transceive, reference);
    const stranger = await bench.tap(await bench.another());
    for (const wrong of [
      { ...asked, nonce: newNonce() },
      { ...asked, reference: earlier.reference },
      { ...asked, answer: corrupt(asked.answer) },
      await bench.ask(stranger.transceive, reference),
    ]) {
      assert.equal(await bench.issuer.verifyAnswer(wrong), null);
    }
  });

  check('never denies a write that has rolled off the logs', async bench => {
    const attempt = await bench.begin(bench.card);
    await attempt.write();
    const outcomes = new Set();
    for (let step = 0; step < 40; step++) {
      await (step % 5 === 4 ? bench.card.topUp(1000) : bench.card.pay(100));
      outcomes.add((await bench.settle(bench.card, attempt)).outcome);
    }
    assert.ok(outcomes.has('LANDED'));
    assert.ok(!outcomes.has('NOT_LANDED'));
  });
}

/**
 * The tests that every issuer adapter must pass. `setUp()` gives `{issuer,
 * newCard}`, and `newCard({balance})` a fresh test card that the issuer serves:
 * `{number, type, aid, balance, enterField(), pay(amount), topUp(amount)}`.
 */
export function describeIssuerContract(name, setUp) {
  describe(`${name} keeps the issuer contract`, () => {
    it('serves its own cards, and no read-only type', async () => {
      const { issuer, newCard } = await setUp();
      const { number, type } = await newCard({ balance: 0 });
      assert.equal(await issuer.serves({ number, type }), true);
      assert.equal(await issuer.serves({ number, type: 'RAILPLUS' }), false);
    });

    it('declares card types in hex', async () => {
      const { issuer } = await setUp();
      for (const { aid, issuer: issuerByte } of await issuer.cardTypes()) {
        assert.match(`${aid} ${issuerByte}`, /^([\dA-F]{2}){5,16} [\dA-F]{2}$/);
      }
    });

    describe('a load', () => describeOperation(setUp, 'LOAD'));
    describe('a debit', () => describeOperation(setUp, 'DEBIT'));
  });
}
