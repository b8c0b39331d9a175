import { isWriteCommand } from '../../core/simulator/index.js';
import { byCard } from '../../server/testing/steps.js';
import { described } from '../../server/testing/testServer.js';
import * as money from '../../src/store/money/index.js';
import { openTestPhone } from '../../src/store/money/testing/testPhone.js';

const buy = ({ phone }, card, payWith) =>
  phone.run(
    money.buyVoucher({
      productId: 'gimbap',
      payWith,
      card: payWith === 'CARD' ? described(card) : undefined,
    }),
  );

/** Resolves to the recharge, if the phone was told that it is paid. */
async function paidFor({ toldPaid }, paying) {
  const recharge = await paying;
  if (money.tookMoney(recharge)) {
    toldPaid.push(recharge.payment.id);
    return recharge;
  }
}

const recharging = then => async (me, card) => {
  const paid = await paidFor(me, me.phone.pay(card, { rewardPart: 100 }));
  return paid && then(me.phone, card, paid);
};

const ERRANDS = [
  recharging((phone, card) => phone.load(card)),
  recharging((phone, card) => phone.load(card, { leaveAfter: isWriteCommand })),
  recharging((phone, card, { id }) => phone.run(money.cancelRecharge(id))),
  async (me, card) => {
    const order = await buy(me, card, 'CARD');
    return money.awaitsCard(order) && me.phone.debit(order, card);
  },
  (me, card) => buy(me, card, 'REWARD_CASH'),
  async (me, card, friend) => {
    const request = await me.phone.run(
      money.sendRequest({
        payerPhone: friend.user.phone,
        card: described(card),
        amount: 10000,
      }),
    );
    await paidFor(
      friend,
      friend.phone.run(money.payRequest({ request, ...byCard })),
    );
  },
];

/** A user of the app's real follower. Each errand has a card of its own, so none may be paid for twice. */
export async function createCommuter(fleet, callers) {
  const user = await callers.signIn({ rewardCash: 100000 });
  const server = { app: fleet, ctx: { now: () => new Date() } };
  const phone = await openTestPhone(server, user);
  const me = { user, phone, cards: [], toldPaid: [] };

  return Object.assign(me, {
    async runErrand(number, friend) {
      const card = callers.newCard({ balance: 20000 });
      me.cards.push(card);
      await ERRANDS[number % ERRANDS.length](me, card, friend).catch(error => {
        // An error with a code is one that the app shows.
        if (!error.code) {
          throw error;
        }
      });
    },

    async tapWaitingCards() {
      await phone.poll();
      for (const card of me.cards) {
        const { loads, debits } = phone.select(
          money.selectCardWork,
          card.number,
        );
        if (loads.length + debits.length > 0) {
          await phone.load(card);
        }
      }
    },
  });
}
