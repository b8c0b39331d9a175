import { SECOND } from '../../core/rules/index.js';
import { described } from '../../server/testing/testServer.js';
import * as money from '../../src/store/money/index.js';
import { buyVoucher, payRecharge } from './paying.js';
import { someoneElse } from './requests.js';
import { tapUntilDone } from './tapping.js';

const PRODUCTS = ['gimbap', 'gimbap', 'americano', 'salt-bread', 'melon-soda'];

const anyPurchase = (world, person) => ({
  productId: world.random.pick(PRODUCTS),
  recipientPhone: world.random.pick([null, someoneElse(world, person).number]),
});

export async function buyByCard(world, person, card) {
  const order = await buyVoucher(world, person.phone, {
    ...anyPurchase(world, person),
    payWith: 'CARD',
    card: described(card),
  });
  if (order) {
    await tapUntilDone(world, person.phone, order, card);
  }
}

export const buyWithRewardCash = (world, person) =>
  buyVoucher(world, person.phone, {
    ...anyPurchase(world, person),
    payWith: 'REWARD_CASH',
  });

export async function spendRewardCashTwice(world, person, card) {
  const { value } = await person.otherPhone.act(({ client }) =>
    client.getAccount(),
  );
  const rewardCash = value?.profile.rewardCash;
  if (rewardCash >= 1500) {
    world.count('reward cash spent twice at once');
    const amount = Math.min(50000, Math.ceil(rewardCash / 1000) * 1000);
    const allOfIt = {
      method: 'MOBILE_PAY',
      rewardPart: Math.min(amount, rewardCash),
    };
    await Promise.all([
      payRecharge(world, person.otherPhone, card, amount, allOfIt),
      buyWithRewardCash(world, person),
    ]);
  }
}

export const checkIn = phone => phone.run(money.checkIn());

export async function earn(world, person) {
  const { value } = await person.phone.act(({ client }) =>
    client.getAdTicket(),
  );
  await world.wait(4 * SECOND, 9 * SECOND);
  world.count('rewards replayed or raced');
  const claim = async phone => {
    if (value) {
      const { ticket } = value;
      world.adTickets.add(ticket);
      await phone.run(money.claimAdReward(ticket));
    }
    await checkIn(phone);
  };
  await Promise.all(person.phones.map(claim));
}
