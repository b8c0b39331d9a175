import { HOUR, SECOND, seoulMonth } from '../../core/rules/index.js';
import { cancelRecharge, selectItem } from '../../src/store/money/index.js';
import { addCard } from '../world/people.js';
import { MONTH_END } from '../world/world.js';
import { anyAmount, anyChoice, payRecharge } from './paying.js';
import { ride, scan, tapOnce, tapUntilDone } from './tapping.js';

/** A story that begins with a paid recharge. */
export const oncePaid = goOn => async (world, person, card) => {
  const amount = anyAmount(world);
  const { recharge } = await payRecharge(world, person.phone, card, amount);
  if (recharge) {
    await goOn(world, person, card, recharge);
  }
};

const load = (world, person, card, paid, phone = person.phone) =>
  paid && tapUntilDone(world, phone, paid, card);

export const recharge = oncePaid(load);

export async function commute(world, person, card) {
  card.topUp(anyAmount(world));
  ride(world, card, world.random.int(1, 3));
  await scan(person.phone, card);
}

export const neverTap = oncePaid(world => world.count('paid and never tapped'));

export const cancelWhileTapping = oncePaid((world, person, card, paid) => {
  world.count('cancel meets the tap');
  const cancel = () =>
    person.otherPhone.act(async ({ run, select }) => {
      // A phone that last saw an earlier try fail offers no button to cancel.
      const isOffered = select(selectItem, paid.id)?.stage !== 'FAILED';
      return isOffered && run(cancelRecharge(paid.id));
    });
  return Promise.all([
    world.wait(0, 3 * SECOND).then(cancel),
    load(world, person, card, paid),
  ]);
});

export const tapAtTheDeadline = oncePaid(async (world, person, card, paid) => {
  await world.waitUntil(new Date(paid.refundAt) - SECOND);
  world.count('tap meets the refund');
  world
    .wait(SECOND, 2 * SECOND)
    .then(() => world.server.jobs.run('refundUnloaded'));
  await load(world, person, card, paid);
});

export const loadFromTwoPhones = oncePaid(async (world, person, card, paid) => {
  const other = world.random.pick(world.people);
  const { otherPhone } = other;
  const theirs =
    other === person
      ? paid
      : (await payRecharge(world, otherPhone, card, paid.amount)).recharge;
  if (theirs) {
    world.count('two phones on one card');
    await Promise.all([
      load(world, person, card, paid),
      load(world, other, card, theirs, otherPhone),
    ]);
  }
});

export const twoEqualRecharges = oncePaid(async (world, person, card, paid) => {
  const second = await payRecharge(world, person.phone, card, paid.amount);
  if (second.recharge) {
    world.count('two equal recharges');
    await tapOnce(person.phone, second.recharge, card);
    await scan(person.phone, card);
  }
});

export async function fillACard(world, person) {
  const { random } = world;
  const maxBalance = random.pick([500000, 200000]);
  const card = addCard(world, { maxBalance, balance: maxBalance - 25000 });
  world.count('card nearly full');
  const payments = await Promise.all(
    person.phones.map(phone =>
      payRecharge(world, phone, card, random.pick([10000, 20000])),
    ),
  );
  card.topUp(random.pick([1000, 10000, 20000]));
  for (const payment of payments) {
    await load(world, person, card, payment.recharge);
  }
}

/** Phone billing cannot be refunded in the next month, so this one must fall due before it. */
export async function billAtAMonthsEnd(world, person, card) {
  await world.waitUntil(
    MONTH_END - world.random.int(SECOND, world.random.pick([HOUR, 23 * HOUR])),
  );
  const { value: methods } = await person.phone.act(({ client }) =>
    client.listPaymentMethods({ charge: 5000 }),
  );
  const told = methods?.find(({ method }) => method === 'PHONE_BILLING');
  const choice = anyChoice(world, person, 'PHONE_BILLING');
  const { recharge: paid } = await payRecharge(
    world,
    person.phone,
    card,
    5000,
    choice,
  );
  if (
    told &&
    paid?.method === 'PHONE_BILLING' &&
    paid.refundAt &&
    new Date(paid.paidAt) < MONTH_END
  ) {
    world.count('phone billing at a month’s end');
    if (
      paid.refundAt !== told.refundAt ||
      seoulMonth(paid.refundAt) !== seoulMonth(paid.paidAt)
    ) {
      world.broke(
        'phone billing falls due in its month, as told',
        `${paid.id} at ${paid.refundAt}, told ${told.refundAt}`,
      );
    }
  }
}
