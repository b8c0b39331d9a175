import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR } from '../../../core/rules/index.js';
import { isWriteCommand } from '../../../core/simulator/index.js';
import { serverForThisFile } from '../../../server/testing/testServer.js';
import { acknowledge, cancelRecharge } from './index.js';
import { openTestPhone } from './testing/testPhone.js';

const server = serverForThisFile();
const WRITE_LANDS = { leaveAfter: isWriteCommand };
const WRITE_MISSES = { leaveBefore: isWriteCommand };

async function paid({ balance = 5000, ...choice } = {}) {
  const user = await server.signIn({ rewardCash: choice.rewardPart });
  const phone = await openTestPhone(server, user);
  const card = server.newCard({ balance });
  const recharge = await phone.pay(card, choice);
  const fetch = () => user.get(`/recharges/${recharge.id}`);
  return {
    user,
    phone,
    card,
    recharge,
    fetch,
    status: async () => (await fetch()).status,
    booked: () => server.booked(recharge.payment.id),
    tear: pull =>
      assert.rejects(phone.load(card, pull), { code: 'CARD_MOVED' }),
  };
}

describe('a load', () => {
  it('takes three card commands and one round trip', async () => {
    const { phone, card, recharge } = await paid();
    const [loaded] = (await phone.load(card)).recharges;

    assert.deepEqual([loaded.status, loaded.balanceAfter], ['LOADED', 15000]);
    assert.equal(card.balance, 15000);
    assert.deepEqual(
      [phone.field.commands.length, phone.callsWhileHeld],
      [3, 1],
    );
    assert.equal(phone.written[0].terminal, card.books().at(-1).terminal);
    await phone.run(acknowledge(recharge.id));
    assert.equal(phone.disk.size, 0);
  });

  const pulls = count =>
    Array.from({ length: count }, (_, n) => [
      { leaveBefore: n + 1 },
      { leaveAfter: n + 1 },
    ]).flat();

  for (const pull of pulls(3)) {
    it(`happens once when the card is pulled: ${JSON.stringify(
      pull,
    )}`, async () => {
      const { phone, card, recharge, tear } = await paid();
      await tear(pull);
      phone.callsWhileHeld = 0;

      await phone.load(card);
      assert.equal(phone.item(recharge.id).stage, 'LOADED');
      assert.equal(card.balance, 15000);
      assert.ok(phone.field.commands.length <= 4);
      assert.equal(phone.callsWhileHeld, 1);
    });
  }

  for (const pull of pulls(4)) {
    it(`happens once when the retry is torn too: ${JSON.stringify(
      pull,
    )}`, async () => {
      const { phone, card, recharge, tear } = await paid();
      await tear(WRITE_MISSES);
      await tear(pull);

      await phone.load(card);
      assert.equal(phone.item(recharge.id).stage, 'LOADED');
      assert.equal(card.balance, 15000);
    });
  }

  it('happens once when the reply with the write command is lost', async () => {
    const { phone, card, status } = await paid();
    phone.loseReplies(/load$/);
    await assert.rejects(phone.load(card), { unanswered: true });
    assert.equal(await status(), 'LOADING');

    await phone.restart();
    await phone.load(card);
    assert.deepEqual([await status(), card.balance], ['LOADED', 15000]);
  });

  it('sends nothing but a select to the wrong card, and names the right one', async () => {
    const { phone, card, status } = await paid();
    for (const type of ['TMONEY', 'NOT_TRANSIT']) {
      const other = server.newCard({ type });
      await assert.rejects(phone.load(other, {}, card), {
        code: 'WRONG_CARD',
        wanted: card.number,
      });
      assert.equal(phone.field.commands.length, 1);
    }
    assert.equal(await status(), 'PAID');
  });

  it('is checked against the limit again at the tap, and the next one still loads', async () => {
    const { phone, card, status } = await paid({ balance: 480000 });
    await phone.pay(card, { amount: 2000 });
    card.topUp(15000);

    const { refusal } = await phone.load(card);
    assert.equal(refusal.code, 'BALANCE_LIMIT');
    assert.deepEqual([await status(), card.balance], ['PAID', 497000]);
  });
});

describe('a write with no proof', () => {
  it('is never refunded by the timer', async () => {
    const { phone, card, tear, status, booked } = await paid();
    await tear(WRITE_LANDS);
    await server.advance(25 * HOUR);
    assert.deepEqual(
      [await status(), await booked()],
      ['LOADING', 'PAID 10000'],
    );

    await phone.load(card);
    assert.deepEqual([await status(), card.balance], ['LOADED', 15000]);
  });

  it('cannot be cancelled until the card has answered', async () => {
    const { phone, recharge, tear } = await paid();
    await tear(WRITE_LANDS);
    await assert.rejects(phone.run(cancelRecharge(recharge.id)), {
      code: 'TAP_TO_SETTLE',
    });
  });

  it('counts as loaded though rides took the balance below the old one', async () => {
    const { phone, card, tear, status } = await paid();
    await tear(WRITE_LANDS);
    card.pay(12000);

    await phone.load(card);
    assert.deepEqual([await status(), card.balance], ['LOADED', 3000]);
  });

  it("does not take a shop's load of the same amount for its own", async () => {
    const { phone, card, tear, status } = await paid();
    await tear(WRITE_MISSES);
    card.topUp(10000);

    await phone.load(card);
    assert.deepEqual([await status(), card.balance], ['LOADED', 25000]);
  });

  it('settles only its own recharge when an equal one waits', async () => {
    const { user, phone, card, tear } = await paid();
    await phone.pay(card);
    await tear(WRITE_LANDS);

    const { recharges } = await phone.load(card);
    assert.deepEqual(
      recharges.map(({ status }) => status),
      ['LOADED', 'LOADED'],
    );
    assert.equal(card.balance, 25000);
    assert.deepEqual((await user.get('/account')).recharges, []);
  });

  it("is settled from a wiped or second phone, by the server's list", async () => {
    const { user, card, tear, status } = await paid();
    await tear(WRITE_LANDS);

    await (await openTestPhone(server, user)).load(card);
    assert.deepEqual([await status(), card.balance], ['LOADED', 15000]);
  });

  for (const [pull, outcome, balance] of [
    [WRITE_LANDS, 'LOADED', 18000],
    [WRITE_MISSES, 'PAID', 8000],
  ]) {
    it(`becomes ${outcome} when another account loads the same card`, async () => {
      const { card, tear, status } = await paid();
      await tear(pull);
      const other = await openTestPhone(server, await server.signIn());

      await other.pay(card, { amount: 3000 });
      await other.load(card);
      assert.deepEqual([await status(), card.balance], [outcome, balance]);
      assert.ok(other.field.commands.length <= 5);
    });
  }

  it('waits for the operator once it has rolled off the log, and frees the card', async () => {
    const { phone, card, tear, fetch } = await paid();
    await tear(WRITE_LANDS);
    for (let n = 0; n < 21; n++) {
      card.topUp(1000);
    }

    await phone.load(card);
    const { status, withOperator } = await fetch();
    assert.deepEqual([status, withOperator], ['LOADING', true]);
    await phone.pay(card);
    await phone.load(card);
    assert.equal(card.balance, 46000);
  });
});

describe('a paid recharge that is not loaded', () => {
  it('is refunded at 24 hours, with its reward cash, and can then not be loaded', async () => {
    const { user, phone, card, recharge, status, booked } = await paid({
      rewardPart: 3000,
    });
    await server.advance(23 * HOUR);
    assert.equal(await status(), 'PAID');

    await server.advance(HOUR);
    assert.deepEqual(
      [await status(), await booked(), await user.rewardCash()],
      ['REFUNDED', 'REFUNDED 7000', 3000],
    );
    assert.equal((await user.get('/rewards')).items[0].reason, 'REFUND');
    assert.deepEqual((await phone.load(card)).recharges, []);
    assert.equal(phone.item(recharge.id).outdated, true);
    assert.equal(card.balance, 5000);
  });

  it('is refunded at once on cancelling, even if the reply is lost', async () => {
    const { phone, recharge, booked } = await paid();
    phone.loseReplies(/cancel$/);
    const cancelled = await phone.run(cancelRecharge(recharge.id));
    assert.deepEqual(
      [cancelled.status, await booked()],
      ['REFUNDED', 'REFUNDED 10000'],
    );
  });
});
