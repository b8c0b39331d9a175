import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { SECOND } from '../../core/rules/index.js';
import { isWriteCommand } from '../../core/simulator/index.js';
import {
  described,
  testDetails,
  serverForThisFile,
} from '../../server/testing/testServer.js';
import { createTestPhone } from './testing/testPhone.js';

const server = serverForThisFile();
const byTransfer = {
  method: 'ACCOUNT_TRANSFER',
  details: testDetails('ACCOUNT_TRANSFER'),
};

async function commuter(rewardCash) {
  const user = await server.signIn({ rewardCash });
  return {
    user,
    phone: createTestPhone(server, user),
    card: server.newCard({ balance: 5000 }),
    statuses: async () =>
      (await user.get('/recharges')).items.map(({ status }) => status),
    voucherCount: async () => (await user.get('/vouchers')).items.length,
  };
}

describe('a payment with no reply', () => {
  it('is looked up by its key, not sent again', async () => {
    const { phone, card, statuses } = await commuter();
    phone.loseReplies(/pay$/);

    assert.equal((await phone.pay(card)).status, 'PAID');
    assert.equal(
      phone.calls.filter(({ route }) => /pay$/.test(route)).length,
      1,
    );
    assert.deepEqual(await statuses(), ['PAID']);
  });

  it('is sent again with the same key while the first is still on its way', async () => {
    const { phone, card, statuses } = await commuter();
    let late;
    phone.interfere = (route, deliver) => {
      if (/pay$/.test(route) && !late) {
        late = deliver;
        throw new Error('Timed out');
      }
      return deliver();
    };

    const payment = await phone.pay(card);
    await late();
    const sent = phone.calls.filter(({ route }) => /pay$/.test(route));
    assert.deepEqual(
      sent.map(({ key }) => key),
      [payment.key, payment.key],
    );
    assert.deepEqual(await statuses(), ['PAID']);
  });

  it('stops another method until it is settled', async () => {
    const { phone, card, statuses } = await commuter();
    phone.loseReplies(/pay$|keys/);
    assert.equal((await phone.pay(card)).waitingFor, 'REPLY');
    await assert.rejects(phone.pay(card, byTransfer), { unanswered: true });

    phone.interfere = null;
    await assert.rejects(phone.pay(card, byTransfer), {
      code: 'EARLIER_PAYMENT_MADE',
    });
    assert.deepEqual(await statuses(), ['PAID']);
  });

  it('can no longer arrive once the user has been told it was not sent', async () => {
    const { phone, card, statuses } = await commuter();
    const late = [];
    phone.interfere = (route, deliver) => {
      if (!/pay$/.test(route)) {
        return deliver();
      }
      late.push(deliver);
      throw new Error('Timed out');
    };

    const pending = await phone.pay(card);
    await assert.rejects(phone.flows.check(pending), { code: 'NOT_SENT' });
    await assert.rejects(late[0](), ({ response }) => response.status === 410);
    assert.deepEqual(await statuses(), []);
  });

  it('is found after the app was killed, from a key with no details beside it', async () => {
    const { phone, card } = await commuter();
    await phone.killAfter(/pay$/, () => phone.pay(card));
    assert.doesNotMatch([...phone.disk.values()].join(), /42424242|900101/);

    const [found] = await phone.flows.recover();
    assert.equal(found.status, 'PAID');
    assert.equal(phone.disk.size, 0);
  });
});

describe('paying', () => {
  it('charges once on a double tap', async () => {
    const { phone, card, statuses } = await commuter();
    const [first, second] = await Promise.allSettled([
      phone.pay(card),
      phone.pay(card),
    ]);
    assert.equal(first.value.status, 'PAID');
    assert.equal(second.reason.code, 'ALREADY_PAYING');
    assert.deepEqual(await statuses(), ['PAID']);
  });

  it('sends nothing if the key cannot be saved', async () => {
    const { phone, card, statuses } = await commuter();
    phone.disk.set = () => assert.fail('The disk is full');
    await assert.rejects(phone.pay(card), { code: 'STORAGE_FAILED' });
    assert.deepEqual(await statuses(), []);
  });

  it('waits out a slow gateway before anything else is paid', async () => {
    const { phone, card } = await commuter();
    const details = testDetails('CREDIT_CARD', 'SLOW');
    const pending = await phone.pay(card, { details });
    assert.equal(pending.waitingFor, 'GATEWAY');
    await assert.rejects(phone.pay(card), { code: 'EARLIER_PAYMENT_OPEN' });

    await server.advance(20 * SECOND);
    assert.equal((await phone.flows.check(pending)).status, 'PAID');
  });

  it('takes another method on the same recharge after a refusal', async () => {
    const { user, phone, card, statuses } = await commuter();
    const details = testDetails('CREDIT_CARD', 'CREDIT_LIMIT');
    const { rechargeId, refusal } = await phone.pay(card, { details });
    assert.match(refusal.message, /over its limit/);

    const pending = await phone.pay(card, { rechargeId, ...byTransfer });
    const code = await server.lastCode(user.phone);
    assert.equal(
      (await phone.flows.confirmPayment(pending, code)).status,
      'PAID',
    );
    assert.deepEqual(await statuses(), ['PAID']);
  });

  it('cancels a second step that was walked away from, freeing its reward cash', async () => {
    const { phone, card, statuses } = await commuter(3000);
    await phone.pay(card, { ...byTransfer, rewardPart: 3000 });
    phone.restart();

    assert.equal((await phone.pay(card, { rewardPart: 3000 })).charged, 7000);
    assert.deepEqual(await statuses(), ['PAID', 'FAILED']);
  });
});

describe('buying a voucher', () => {
  const americano = { productId: 'americano' };
  const orderBy = (phone, card) =>
    phone.flows.buyVoucher({
      ...americano,
      payWith: 'CARD',
      card: described(card),
    });

  it('spends reward cash once when the app is killed and the user buys again', async () => {
    const { user, phone, voucherCount } = await commuter(9000);
    const buy = () =>
      phone.flows.buyVoucher({ ...americano, payWith: 'REWARD_CASH' });
    await phone.killAfter(/vouchers$/, buy);

    await assert.rejects(buy(), { code: 'EARLIER_PAYMENT_MADE' });
    assert.deepEqual(
      [await user.rewardCash(), await voucherCount()],
      [6000, 1],
    );
  });

  it('shows the code only after the debit is verified', async () => {
    const { phone, card } = await commuter();
    const order = await orderBy(phone, card);
    assert.deepEqual([order.status, order.voucher], ['RESERVED', null]);

    const { voucher } = await phone.debit(order, card);
    assert.match(voucher.code, /^\d{4}-\d{4}-\d{4}$/);
    assert.equal(card.balance, 2000);
  });

  it('yields one voucher at a later tap when the debit landed unseen', async () => {
    const { phone, card, voucherCount } = await commuter();
    const order = await orderBy(phone, card);
    await assert.rejects(
      phone.debit(order, card, { leaveAfter: isWriteCommand }),
    );
    assert.equal(await voucherCount(), 0);

    await phone.tap(card);
    assert.equal((await phone.debit(order, card)).status, 'ISSUED');
    assert.deepEqual([card.balance, await voucherCount()], [2000, 1]);
  });

  it('is not debited by a later ordinary tap when the debit missed', async () => {
    const { phone, card, voucherCount } = await commuter();
    const order = await orderBy(phone, card);
    await assert.rejects(
      phone.debit(order, card, { leaveBefore: isWriteCommand }),
    );

    await phone.tap(card);
    assert.deepEqual([card.balance, await voucherCount()], [5000, 0]);
  });
});
