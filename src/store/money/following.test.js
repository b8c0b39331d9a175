import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '../../../core/rules/index.js';
import { isWriteCommand } from '../../../core/simulator/index.js';
import { byCard } from '../../../server/testing/steps.js';
import {
  described,
  serverForThisFile,
} from '../../../server/testing/testServer.js';
import {
  acknowledge,
  awaitsCard,
  cancelPayment,
  cancelRecharge,
  confirmPayment,
  eraseMoney,
  fetchAccount,
  followingChanged,
  payRequest,
  refreshItem,
  selectIncoming,
  selectJournalDamaged,
  selectMoneyWaiting,
  selectNotices,
  sendRecharge,
  sendRequest,
  takeRefundAsReward,
  watchStarted,
  watchStopped,
} from './index.js';
import { newCommuter, openTestPhone, payingBy } from './testing/testPhone.js';

const server = serverForThisFile();
const commuter = () => newCommuter(server);
const PAY_AND_LOOK_UP = /pay$|keys/;
const WRITE_LANDS = { leaveAfter: isWriteCommand };

async function paidUnanswered(choice) {
  const person = await commuter();
  person.phone.loseReplies(PAY_AND_LOOK_UP);
  const { id } = await person.phone.pay(person.card, choice);
  return { ...person, id };
}

describe('a payment whose reply was lost', () => {
  it('is being checked after a restart with no network, by amount, method and time', async () => {
    const { phone } = await paidUnanswered();
    await phone.restart();

    const [{ stage, amount, method, createdAt }] = phone.select(selectNotices);
    assert.deepEqual(
      [stage, amount, method, createdAt],
      ['CHECKING', 10000, 'CREDIT_CARD', server.ctx.now().toISOString()],
    );
    assert.equal(phone.select(selectMoneyWaiting).total, 10000);
  });

  it('is counted once when the account lists it before its key is looked up', async () => {
    const { phone } = await paidUnanswered();
    await phone.run(fetchAccount());
    assert.deepEqual(phone.notices(), ['READY 10000']);
  });

  it('is refunded, and nothing else, once it is cancelled', async () => {
    const { phone, id } = await paidUnanswered();
    await phone.reconnect();
    await phone.run(cancelRecharge(id));
    assert.deepEqual(phone.notices(), ['REFUNDED 10000']);
  });

  it('is news of a refund after 24 hours, until the user has seen it', async () => {
    const { phone, id } = await paidUnanswered();
    await phone.reconnect();
    await phone.run(acknowledge(id));
    await server.advance(DAY);
    await phone.poll();
    await phone.restart();
    assert.deepEqual(phone.notices(), ['REFUNDED 10000']);

    await phone.run(acknowledge(id));
    assert.deepEqual([phone.notices(), phone.disk.size], [[], 0]);
  });

  it('is not called unsent just because the server has forgotten its key', async () => {
    const { phone } = await paidUnanswered();
    await server.advance(10 * DAY);
    await phone.reconnect();
    assert.deepEqual(phone.notices(), []);
  });

  it('leaves nothing on the phone once it is erased', async () => {
    const { phone, user } = await paidUnanswered();
    await phone.reconnect();
    await phone.run(eraseMoney(user.id));
    assert.deepEqual([phone.notices(), phone.disk.size], [[], 0]);
  });
});

describe('a payment with a second step', () => {
  async function atCode() {
    const person = await commuter();
    const { phone, card, user } = person;
    const { id } = await phone.pay(card, payingBy('ACCOUNT_TRANSFER'));
    return { ...person, id, code: await server.lastCode(user.phone) };
  }

  it('can be finished on another phone', async () => {
    const { user, id, code } = await atCode();
    const other = await openTestPhone(server, user);
    await other.poll();
    assert.deepEqual(other.notices(), ['NEEDS_USER 10000']);
    assert.equal((await other.run(confirmPayment(id, code))).stage, 'READY');
  });

  it('is too late to cancel once a code whose reply was lost has paid it', async () => {
    const { phone, id, code } = await atCode();
    phone.loseReplies(/confirm$|keys/);
    assert.equal((await phone.run(confirmPayment(id, code))).stage, 'CHECKING');
    await phone.restart();
    assert.deepEqual(phone.notices(), ['CHECKING 10000']);

    await assert.rejects(phone.run(cancelPayment(id)), {
      code: 'TOO_LATE_TO_CANCEL',
    });
    assert.deepEqual(phone.notices(), ['READY 10000']);
    assert.equal(awaitsCard(phone.item(id)), true);
  });

  it('asks for the code again if it never arrived', async () => {
    const { phone, id, code } = await atCode();
    phone.loseCalls();
    await phone.run(confirmPayment(id, code));
    await phone.reconnect();
    assert.deepEqual(phone.notices(), ['NEEDS_USER 10000']);
  });

  it('leaves no notice when it is abandoned for another method', async () => {
    const { phone, card } = await commuter();
    await phone.pay(card, payingBy('MOBILE_PAY'));
    await phone.restart();
    const { id } = await phone.pay(card);
    await phone.load(card);
    await phone.run(acknowledge(id));

    await phone.poll();
    assert.deepEqual(phone.notices(), []);
  });
});

describe('a slow payment that settles with nobody looking', () => {
  async function settledUnseen() {
    const person = await commuter();
    const { phone, card } = person;
    const { id } = await phone.pay(card, payingBy('CREDIT_CARD', 'SLOW'));
    await server.advance(20 * SECOND);
    await phone.poll();
    return { ...person, id };
  }

  it('stops the next payment, to say that it went through', async () => {
    const { phone, card, id, statuses } = await settledUnseen();
    await phone.restart();
    await assert.rejects(phone.pay(card), {
      code: 'EARLIER_PAYMENT_MADE',
      earlierId: id,
    });
    assert.deepEqual(await statuses(), ['PAID']);
  });

  it('stops nothing once a screen has shown it', async () => {
    const { phone, card, id } = await settledUnseen();
    await phone.run(acknowledge(id));
    assert.equal((await phone.pay(card)).stage, 'READY');
  });
});

describe('a load', () => {
  it('is on the card, being confirmed, until its proof gets through', async () => {
    const { phone, card } = await commuter();
    const { id } = await phone.pay(card);
    phone.loseCalls(/loaded$/);
    await phone.load(card);
    assert.equal(phone.written[0].balance, 15000);

    await phone.restart();
    const item = phone.item(id);
    assert.deepEqual(
      [item.proofPending, item.balanceAfter, awaitsCard(item)],
      [true, 15000, false],
    );
    assert.deepEqual(phone.select(selectIncoming, card.number), {
      ready: 0,
      unsure: 0,
    });

    await phone.poll();
    assert.deepEqual(phone.notices(), ['LOADED 10000']);
  });

  it('is in review a day after it tore, and a hold still settles it', async () => {
    const { phone, card } = await commuter();
    await phone.pay(card);
    await assert.rejects(phone.load(card, WRITE_LANDS));
    await phone.restart();
    assert.deepEqual(phone.notices(), ['UNCONFIRMED 10000']);

    await server.advance(25 * HOUR);
    await phone.poll();
    assert.deepEqual(phone.notices(), ['IN_REVIEW 10000']);

    await phone.load(card);
    assert.deepEqual(
      [phone.notices(), card.balance],
      [['LOADED 10000'], 15000],
    );
  });

  it('takes all that waits in one hold, and ends at the promised balance', async () => {
    const { phone, card } = await commuter();
    await phone.pay(card, { amount: 3000 });
    const { ready } = phone.select(selectIncoming, card.number);
    const promised = card.balance + ready + 4000;
    const { id } = await phone.pay(card, { amount: 4000 });

    await phone.load(card);
    assert.deepEqual(
      [promised, phone.item(id).balanceAfter, card.balance],
      [12000, 12000, 12000],
    );
  });
});

describe('a reply that arrives late', () => {
  const lateAccount = phone =>
    phone.delayReply(/account/, () => phone.run(fetchAccount()));

  it('does not reopen a load, nor call a torn one ready', async () => {
    for (const [pull, stage] of [
      [undefined, 'LOADED'],
      [WRITE_LANDS, 'UNCONFIRMED'],
    ]) {
      const { phone, card } = await commuter();
      const { id } = await phone.pay(card);
      const arrive = await lateAccount(phone);
      await phone.load(card, pull).catch(() => {});

      await arrive();
      assert.equal(phone.item(id).stage, stage);
    }
  });

  it('does not cast doubt on a payment that it is too early to list', async () => {
    const { phone, card } = await commuter();
    const arrive = await lateAccount(phone);
    const { id } = await phone.pay(card);

    await arrive();
    assert.equal(awaitsCard(phone.item(id)), true);
  });

  it('does not fail a second try with the refusal of the first', async () => {
    const { phone, card } = await commuter();
    const retryOf = await phone.pay(
      card,
      payingBy('CREDIT_CARD', 'CREDIT_LIMIT'),
    );
    const arrive = await phone.delayReply(/recharges/, () =>
      phone.run(refreshItem('RECHARGE', retryOf.id)),
    );
    await phone.pay(card, { retryOf, ...payingBy('ACCOUNT_TRANSFER') });

    await arrive();
    assert.deepEqual(phone.notices(), ['NEEDS_USER 10000']);
  });
});

describe('a request', () => {
  async function twoPeople() {
    const [child, parent] = [await commuter(), await commuter()];
    const { card } = child;
    const fields = { payerPhone: parent.user.phone, card: described(card) };
    const ask = () =>
      child.phone.run(sendRequest({ ...fields, amount: 10000 }));
    return { child, parent, card, ask };
  }

  async function asked() {
    const people = await twoPeople();
    const { child, parent, ask } = people;
    const { id } = await ask();
    await parent.phone.poll();
    return {
      ...people,
      id,
      pay: (choice = byCard) =>
        parent.phone.run(
          payRequest({ request: parent.phone.item(id), ...choice }),
        ),
      async stages() {
        await Promise.all([child.phone.poll(), parent.phone.poll()]);
        return [child, parent].map(({ phone }) => phone.item(id).stage);
      },
    };
  }

  it('does not wait for an approval that a later payment has replaced', async () => {
    const { parent, id, pay } = await asked();
    const { payment } = await pay({ method: 'MOBILE_PAY' });
    await parent.user.post(`/payments/${payment.id}/cancel`);
    const declined = {
      ...byCard,
      details: { ...byCard.details, pinPrefix: '99' },
    };
    await parent.user.post(`/requests/${id}/pay`, declined);

    await parent.phone.run(refreshItem('REQUEST', id));
    assert.equal(parent.phone.item(id).stage, 'UNPAID');
  });

  it('shows an unanswered payment beside the refund of an earlier one', async t => {
    const { parent, pay } = await asked();
    const first = await pay({ method: 'MOBILE_PAY' });
    await server.ctx.sandbox.gateway.answer(first.payment.id, true);
    t.mock.method(server.ctx.providers.gateway, 'refund', () => ({
      outcome: 'REFUSED',
    }));
    await parent.phone.run(cancelPayment(first.id));

    parent.phone.loseReplies(/pay$|keys/);
    await pay();
    assert.deepEqual(parent.phone.notices().sort(), [
      'CHECKING 10000',
      'REFUNDING 10000',
    ]);
  });

  it('is the same one when it is sent again after a lost reply', async () => {
    for (const pollsFirst of [false, true]) {
      const { child, ask } = await twoPeople();
      child.phone.loseReplies(/requests$|keys/);
      await assert.rejects(ask(), { unanswered: true });
      await child.phone.restart();
      await (pollsFirst && child.phone.poll());

      const { id } = await ask();
      const { items } = await child.user.get('/requests');
      assert.deepEqual(
        items.map(one => one.id),
        [id],
      );
    }
  });

  it('is being checked, with no second Pay, while its payment is unanswered', async () => {
    const { parent, id, pay } = await asked();
    parent.phone.loseReplies(PAY_AND_LOOK_UP);
    await pay();
    await parent.phone.restart();
    assert.equal(parent.phone.item(id).stage, 'CHECKING');

    await parent.phone.poll();
    assert.equal(parent.phone.item(id).stage, 'READY');
    assert.deepEqual(parent.phone.notices(), ['READY 10000']);
  });

  it('can be paid again after a decline', async () => {
    const { pay, stages } = await asked();
    const declined = await pay(payingBy('CREDIT_CARD', 'CREDIT_LIMIT'));
    assert.deepEqual(
      [declined.stage, declined.refusal.code],
      ['FAILED', 'CREDIT_LIMIT'],
    );
    assert.deepEqual(await stages(), ['UNPAID', 'UNPAID']);
    assert.equal((await pay()).stage, 'READY');
  });

  it('is already paid when the payer has paid it elsewhere', async () => {
    const { parent, id, pay } = await asked();
    const { rechargeId } = await parent.user.post(
      `/requests/${id}/pay`,
      byCard,
    );

    await assert.rejects(pay(), {
      code: 'ALREADY_PAID',
      earlierId: rechargeId,
    });
    assert.deepEqual(parent.phone.notices(), ['READY 10000']);
  });

  it('is not confirmed yet after a torn load, and its payer hears that it arrived', async () => {
    const { child, parent, card, pay, stages } = await asked();
    await pay();
    await assert.rejects(child.phone.load(card, WRITE_LANDS));
    assert.deepEqual(await stages(), ['UNCONFIRMED', 'UNCONFIRMED']);

    await child.phone.load(card);
    assert.deepEqual(await stages(), ['LOADED', 'LOADED']);
    assert.deepEqual(parent.phone.notices(), ['LOADED 10000']);
  });

  it('says that its payer cancelled it', async () => {
    const { child, parent, pay, stages } = await asked();
    const paid = await pay();
    await child.phone.poll();
    await parent.phone.run(cancelRecharge(paid.id));

    assert.deepEqual(await stages(), ['REFUNDED', 'REFUNDED']);
    assert.equal(child.phone.select(selectNotices)[0].refund.by, 'PAYER');
  });

  it('is refunding while its refund stalls, which the payer may take as reward cash', async () => {
    const { parent, pay, stages } = await asked();
    const paid = await pay(payingBy('CREDIT_CARD', 'NO_REFUND'));
    await server.advance(25 * HOUR);
    assert.deepEqual(await stages(), ['REFUNDING', 'REFUNDING']);

    const { stage } = await parent.phone.run(takeRefundAsReward(paid.id));
    assert.deepEqual(
      [stage, await parent.user.rewardCash()],
      ['REFUNDED', 10000],
    );
  });

  async function withPayee() {
    const people = await asked();
    const { child, parent, card, pay } = people;
    const { payment } = await pay({ ...byCard, save: true });
    await child.phone.load(card);
    const [payee] = (await parent.user.get('/payees')).items;
    return { ...people, payee, savedMethodId: payment.savedMethodId };
  }

  it('is followed by a recharge sent unasked, once, whose reply is lost', async () => {
    const { child, parent, card, payee } = await withPayee();
    const send = () =>
      parent.phone.run(sendRecharge({ payee, amount: 3000, ...byCard }));
    parent.phone.loseReplies(/recharges$|keys/);
    assert.equal((await send()).stage, 'CHECKING');
    await parent.phone.restart();
    await assert.rejects(send(), { code: 'EARLIER_PAYMENT_MADE' });

    await child.phone.load(card);
    assert.equal(card.balance, 18000);
  });

  it('comes back ready to load within an allowance', async () => {
    const { child, parent, ask, payee, savedMethodId } = await withPayee();
    const allowance = { id: payee.id, monthlyLimit: 30000, savedMethodId };
    await parent.phone.client.setAllowance(allowance);

    const { stage, rechargeId } = await ask();
    assert.deepEqual(
      [stage, awaitsCard(child.phone.item(rechargeId))],
      ['READY', true],
    );
  });

  it('is polled only while a screen shows it', async () => {
    const { child, id } = await asked();
    const { phone } = child;
    phone.run(followingChanged(true));
    phone.run(watchStarted({ kind: 'REQUEST', id }));
    assert.deepEqual(await phone.fireTimers(4 * SECOND), ['GET /requests/:id']);

    phone.run(watchStopped({ kind: 'REQUEST', id }));
    assert.deepEqual(await phone.fireTimers(4 * SECOND), []);
  });
});

describe('polling', () => {
  it('asks only about the open payment, and stops when the money is at rest', async () => {
    const { phone, card } = await commuter();
    phone.run(followingChanged(true));
    assert.equal(phone.timers.size, 0);

    await phone.pay(card, payingBy('CREDIT_CARD', 'SLOW'));
    await server.advance(20 * SECOND);
    assert.deepEqual(await phone.fireTimers(2 * SECOND), [
      'GET /recharges/:id',
    ]);
    assert.deepEqual(phone.notices(), ['READY 10000']);
    assert.deepEqual(await phone.fireTimers(MINUTE), ['GET /account']);

    const { recharges } = await phone.load(card);
    await phone.run(acknowledge(recharges[0].id));
    assert.equal(phone.timers.size, 0);
  });

  it('stops while the app is away or offline', async () => {
    const { phone } = await paidUnanswered();
    phone.run(followingChanged(true));
    assert.equal(phone.timers.size, 2);
    phone.run(followingChanged(false));
    assert.equal(phone.timers.size, 0);
  });
});

describe('a journal that cannot be read', () => {
  async function withJournal(change) {
    const person = await paidUnanswered();
    const { phone, user } = person;
    const key = `journal:${user.id}`;
    phone.disk.set(key, change(phone.disk.get(key)));
    await phone.restart();
    return person;
  }

  for (const [damage, change] of Object.entries({
    'cut short': text => text.slice(0, 40),
    emptied: () => '',
    'of another shape': () => '{"version":1,"entries":[null]}',
  })) {
    it(`is reported when ${damage}, pays nothing twice, and then works again`, async () => {
      const { phone, card, statuses } = await withJournal(change);
      assert.equal(phone.select(selectJournalDamaged), true);
      await assert.rejects(phone.pay(card), { code: 'EARLIER_PAYMENT_MADE' });
      assert.deepEqual(await statuses(), ['PAID']);

      assert.equal((await phone.pay(card)).stage, 'READY');
      assert.equal(phone.select(selectJournalDamaged), false);
    });
  }

  it('is left alone if a later release wrote it', async () => {
    const later = '{"version":2,"calls":[]}';
    const { phone, card } = await withJournal(() => later);
    await assert.rejects(phone.pay(card), { code: 'NEWER_FORMAT' });
    assert.deepEqual([...phone.disk.values()], [later]);
  });
});
