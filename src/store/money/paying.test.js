import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { SECOND } from '../../../core/rules/index.js';
import { isWriteCommand } from '../../../core/simulator/index.js';
import {
  described,
  serverForThisFile,
} from '../../../server/testing/testServer.js';
import { buyVoucher, claimAdReward, confirmPayment } from './index.js';
import { newCommuter, payingBy } from './testing/testPhone.js';

const server = serverForThisFile();
const byTransfer = payingBy('ACCOUNT_TRANSFER');

async function commuter(rewardCash, balance) {
  const person = await newCommuter(server, { rewardCash, balance });
  const voucherCount = async () =>
    (await person.user.get('/vouchers')).items.length;
  return { ...person, voucherCount };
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
    assert.equal((await phone.pay(card)).unanswered, 'PAYMENT');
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
    await phone.poll();
    assert.equal(phone.item(pending.id).refusal.code, 'NOT_SENT');
    await assert.rejects(late[0](), ({ response }) => response.status === 410);
    assert.deepEqual(await statuses(), []);
  });

  it('is found after the app was killed, from a key with no details beside it', async () => {
    const { phone, card } = await commuter();
    await phone.killAfter(/pay$/, () => phone.pay(card));
    assert.doesNotMatch([...phone.disk.values()].join(), /42424242|900101/);

    await phone.poll();
    assert.deepEqual(phone.notices(), ['READY 10000']);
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
    const pending = await phone.pay(card, payingBy('CREDIT_CARD', 'SLOW'));
    assert.equal(pending.stage, 'CHECKING');
    await assert.rejects(phone.pay(card), { code: 'EARLIER_PAYMENT_OPEN' });

    await server.advance(20 * SECOND);
    await phone.poll();
    assert.equal(phone.item(pending.id).stage, 'READY');
  });

  it('takes another method on the same recharge after a refusal', async () => {
    const { user, phone, card, statuses } = await commuter();
    const retryOf = await phone.pay(
      card,
      payingBy('CREDIT_CARD', 'CREDIT_LIMIT'),
    );
    assert.match(retryOf.refusal.message, /over its limit/);

    const pending = await phone.pay(card, { retryOf, ...byTransfer });
    const code = await server.lastCode(user.phone);
    assert.equal(
      (await phone.run(confirmPayment(pending.id, code))).status,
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
    phone.run(
      buyVoucher({ ...americano, payWith: 'CARD', card: described(card) }),
    );

  it('spends reward cash once when the app is killed and the user buys again', async () => {
    const { user, phone, voucherCount } = await commuter(9000);
    const buy = () =>
      phone.run(buyVoucher({ ...americano, payWith: 'REWARD_CASH' }));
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

    await phone.load(card);
    assert.equal((await phone.debit(order, card)).status, 'ISSUED');
    assert.deepEqual([card.balance, await voucherCount()], [2000, 1]);
  });

  it('is not debited by a later ordinary tap when the debit missed', async () => {
    const { phone, card, voucherCount } = await commuter();
    const order = await orderBy(phone, card);
    await assert.rejects(
      phone.debit(order, card, { leaveBefore: isWriteCommand }),
    );

    await phone.load(card);
    assert.deepEqual([card.balance, await voucherCount()], [5000, 0]);
  });

  it('says that the card may have been charged only once the command was sent', async () => {
    const { phone, card } = await commuter();
    const order = await orderBy(phone, card);
    await assert.rejects(phone.debit(order, card, { leaveAfter: 1 }), {
      mayHaveWritten: false,
    });
    await assert.rejects(
      phone.debit(order, card, { leaveAfter: isWriteCommand }),
      {
        mayHaveWritten: true,
      },
    );
    await assert.rejects(phone.debit(order, card, { leaveAfter: 1 }), {
      mayHaveWritten: true,
    });
  });

  it('dates a torn debit on the card when a second purchase settles it', async () => {
    const { phone, card } = await commuter(0, 9000);
    const first = await orderBy(phone, card);
    await assert.rejects(
      phone.debit(first, card, { leaveAfter: isWriteCommand }),
    );

    await phone.debit(await orderBy(phone, card), card);
    const balances = phone.written.map(({ balanceAfter }) => balanceAfter);
    assert.deepEqual([...new Set(balances)].sort(), [3000, 6000]);
  });
});

describe('an ad watched while the network drops', () => {
  it('is paid once, after a restart', async () => {
    const { user, phone } = await commuter();
    const { ticket, seconds } = await phone.client.getAdTicket();
    await server.advance(seconds * SECOND);
    phone.loseCalls();
    await assert.rejects(phone.run(claimAdReward(ticket)), {
      unanswered: true,
    });

    await phone.restart();
    await phone.poll();
    await phone.poll();
    assert.equal(await user.rewardCash(), 20);
    assert.equal(phone.disk.size, 0);
  });
});
