import { isWriteCommand } from '../../core/simulator/index.js';
import { byCard } from '../../server/testing/steps.js';
import { described } from '../../server/testing/testServer.js';
import { createTestPhone } from '../../src/flows/testing/testPhone.js';

const buy = ({ phone }, card, payWith) =>
  phone.flows.buyVoucher({
    productId: 'gimbap',
    payWith,
    card: payWith === 'CARD' ? described(card) : undefined,
  });

/** Resolves to the recharge, if the phone was told that it is paid. */
async function paidFor({ phone, toldPaid }, paying) {
  const { id, status, rechargeId } = await paying;
  if (status === 'PAID') {
    toldPaid.push(id);
    return phone.client.getRecharge({ id: rechargeId });
  }
}

const recharging = then => async (me, card) => {
  const paid = await paidFor(me, me.phone.pay(card, { rewardPart: 100 }));
  return paid && then(me.phone, paid, card);
};

const ERRANDS = [
  recharging((phone, paid, card) => phone.load(paid, card)),
  recharging((phone, paid, card) =>
    phone.load(paid, card, { leaveAfter: isWriteCommand }),
  ),
  recharging((phone, { id }) => phone.flows.cancelRecharge({ id })),
  async (me, card) => me.phone.debit(await buy(me, card, 'CARD'), card),
  (me, card) => buy(me, card, 'REWARD_CASH'),
  async (me, card, friend) => {
    const { id } = await me.phone.flows.sendRequest({
      payerPhone: friend.user.phone,
      card: described(card),
      amount: 10000,
    });
    await paidFor(friend, friend.phone.flows.payRequest({ id, ...byCard }));
  },
];

/** A user of the app's real flows. Each errand has a card of its own, so none may be paid for twice. */
export async function createCommuter(fleet, callers) {
  const user = await callers.signIn({ rewardCash: 100000 });
  const server = { app: fleet, ctx: { now: () => new Date() } };
  const phone = createTestPhone(server, user);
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
      await phone.flows.recover();
      const { recharges, orders } = await phone.client.getAccount();
      const waiting = [...recharges, ...orders].map(({ card }) => card?.number);
      for (const card of me.cards) {
        if (waiting.includes(card.number)) {
          await phone.tap(card);
        }
      }
    },
  });
}
