import { SECOND } from '../../core/rules/index.js';
import { anyAmount, payRecharge, payRequest } from './paying.js';
import { oncePaid, recharge } from './recharges.js';
import { onceAsked } from './requests.js';
import { buyByCard, buyWithRewardCash, checkIn } from './shop.js';
import { scan, tapOnce } from './tapping.js';

export const loseThePhone = oncePaid(async (world, { phone }, card, paid) => {
  await tapOnce(phone, paid, card);
  await phone.inHand(async act => {
    if (world.random.chance(0.5)) {
      world.count('signed out');
      await act(({ client }) => client.signOut());
    } else {
      world.count('reinstalled');
      phone.disk.clear();
    }
    phone.session = null;
  });
  await scan(phone, card);
});

async function deleteDuring(world, { otherPhone: phone }, work) {
  // Signed in beforehand, so that the deletion is not held up.
  await checkIn(phone);
  async function leave() {
    await world.wait(0, world.random.pick([SECOND, 4 * SECOND]));
    const { error } = await phone.inHand(act =>
      act(async ({ client }) => {
        await client.deleteAccount();
        phone.session = null;
      }),
    );
    if (!error) {
      world.count('account deleted with money in flight');
      world.count('account made anew');
      await checkIn(phone);
    }
  }
  await Promise.all([work(), leave()]);
}

export const deleteWhilePaying = (world, person, card) =>
  deleteDuring(world, person, () =>
    payRecharge(world, person.phone, card, anyAmount(world)),
  );

export const deleteWhileLoading = oncePaid(
  async (world, person, card, paid) => {
    await deleteDuring(world, person, () => tapOnce(person.phone, paid, card));
    await recharge(world, person, card);
  },
);

export const deleteWhileAsked = onceAsked((world, { person, payer, request }) =>
  deleteDuring(world, world.random.pick([person, payer]), () =>
    payRequest(world, payer.phone, request),
  ),
);

export const deleteWhileBuying = (world, person, card) =>
  deleteDuring(world, person, () =>
    world.random.pick([buyByCard, buyWithRewardCash])(world, person, card),
  );
