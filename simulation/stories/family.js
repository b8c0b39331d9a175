import { HOUR, SECOND } from '../../core/rules/index.js';
import { updateRequest } from '../../src/store/money/index.js';
import { addCard } from '../world/people.js';
import { anyChoice, payRecharge, payRequest, sendRecharge } from './paying.js';
import { ask, someoneElse } from './requests.js';
import { scan } from './tapping.js';

const LIMITS = [5000, 10000, 15000, 30000];

/** A story that begins with a parent who has paid for a child's new card, and saved the method. */
const onceAPayee = goOn => async (world, child) => {
  const parent = someoneElse(world, child);
  const card = addCard(world, { balance: 0 });
  const { value: request } = await ask(world, child.phone, parent, card, 3000);
  const saving = () => ({
    ...anyChoice(world, parent, 'CREDIT_CARD'),
    rewardPart: 0,
    save: true,
  });
  if (!request) {
    return;
  }
  await payRequest(world, parent.phone, request, saving(), saving(), saving());
  await scan(child.phone, card);
  const { value: [payees, saved] = [] } = await parent.phone.act(({ client }) =>
    Promise.all([client.listPayees(), client.listSavedMethods()]),
  );
  const payee = payees?.items.find(({ cardId }) => cardId === request.cardId);
  const method = saved?.items.find(({ usable }) => usable);
  if (payee && method) {
    const bySavedMethod = { method: method.method, savedMethodId: method.id };
    await goOn(world, { parent, child, card, request, payee, bySavedMethod });
  }
};

/** Notes what the parent means, for checks/allowances.js, around the call that says it. */
const changeLimit = (world, phone, { payee }, limit, call) =>
  phone.act(async ({ client }) => {
    const change = { payeeId: payee.id, limit, sentAt: world.clock.now() };
    world.allowanceChanges.push(change);
    const reply = await call(client);
    change.confirmedAt = world.clock.now();
    return reply;
  });

function allow(world, family, monthlyLimit, phone = family.parent.phone) {
  const { id } = family.payee;
  const { savedMethodId } = family.bySavedMethod;
  return changeLimit(world, phone, family, monthlyLimit, async client => {
    const { revision } = await client.getPayee({ id });
    return client.setAllowance({ id, monthlyLimit, savedMethodId, revision });
  });
}

function stop(world, family) {
  const { parent, payee, request, bySavedMethod } = family;
  const call = world.random.pick([
    client => client.stopAllowance({ id: payee.id }),
    client => client.stopAllowance({ id: payee.id }),
    client => client.removeSavedMethod({ id: bySavedMethod.savedMethodId }),
    client => client.endPayee({ id: payee.id }),
    async client => {
      await client.blockRequester({ id: request.id });
      client.unblockRequester({ id: request.id }).catch(() => {});
    },
  ]);
  return changeLimit(world, world.random.pick(parent.phones), family, 0, call);
}

/** The child asks, and loads the card or withdraws a request that was not paid at once. */
async function draw(world, { parent, child, card }, phone = child.phone) {
  const amount = world.random.pick([3000, 5000, 5000, 10000]);
  const { value } = await ask(world, phone, parent, card, amount);
  await (value?.stage === 'UNPAID'
    ? phone.run(
        updateRequest(client => client.withdrawRequest({ id: value.id })),
      )
    : scan(phone, card));
}

export const sendUnasked = onceAPayee(async (world, family) => {
  const { parent, child, card, payee, bySavedMethod } = family;
  const { value: sent } = await sendRecharge(
    world,
    parent.phone,
    payee,
    bySavedMethod,
  );
  if (sent) {
    world.count('recharge sent unasked');
    await (world.random.chance(0.7) && scan(child.phone, card));
  }
});

export const useUpAnAllowance = onceAPayee(async (world, family) => {
  await allow(world, family, world.random.pick(LIMITS));
  await draw(world, family);
  await world.wait(0, world.random.pick([SECOND, 30 * HOUR]));
  world.count('requests race for an allowance');
  await Promise.all(
    family.child.phones.map(phone => draw(world, family, phone)),
  );
  await draw(world, family);
});

export const stopAnAllowance = onceAPayee(async (world, family) => {
  const { random } = world;
  await allow(world, family, 30000);
  const isLowered = random.chance(0.3);
  world.count(
    isLowered ? 'request races a lower limit' : 'request races a stop',
  );
  await Promise.all([
    draw(world, family),
    world
      .wait(0, SECOND)
      .then(() =>
        isLowered ? allow(world, family, 5000) : stop(world, family),
      ),
  ]);
  // Long enough for a delayed copy of the first call to arrive.
  await world.wait(0, 200 * SECOND);
  await draw(world, family);
});

/** Whoever has the parent's number can sign in, and must not be able to use the saved method. */
export const takeOverANumber = onceAPayee(async (world, family) => {
  const { parent, payee, bySavedMethod } = family;
  world.count('saved method tried by another sign-in');
  const sending = await parent.otherPhone.act(({ client }) =>
    client.sendRecharge({
      id: payee.id,
      key: world.random.uuid(),
      amount: 1000,
      ...bySavedMethod,
    }),
  );
  const allowing = await allow(world, family, 30000, parent.otherPhone);
  if (sending.value || allowing.value) {
    world.broke('a saved method pays only from its sign-in', payee.id);
  }
  await payRecharge(world, parent.phone, parent.cards[0], 1000, bySavedMethod);
});
