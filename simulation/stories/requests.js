import { MINUTE, SECOND } from '../../core/rules/index.js';
import { described } from '../../server/testing/testServer.js';
import { sendRequest, updateRequest } from '../../src/store/money/index.js';
import { anyAmount, payRequest } from './paying.js';
import { scan } from './tapping.js';

export const ask = (world, phone, payer, card, amount = anyAmount(world)) =>
  phone.run(
    sendRequest({
      payerPhone: payer.number,
      card: described(card),
      amount,
    }),
  );

export const someoneElse = (world, person) =>
  world.random.pick(world.people.filter(other => other !== person));

/** A story that begins with a request that was sent. */
export const onceAsked = goOn => async (world, person, card) => {
  const payer = someoneElse(world, person);
  const { value: request } = await ask(world, person.phone, payer, card);
  if (request) {
    await world.wait(SECOND, 2 * MINUTE);
    await goOn(world, { person, payer, card, request });
  }
};

export const askAndBePaid = onceAsked(async (world, story) => {
  const { person, payer, card, request } = story;
  const { value: paid } = await payRequest(world, payer.phone, request);
  if (paid && world.random.chance(0.3)) {
    world.count('request paid and never tapped');
  } else if (paid) {
    await scan(person.phone, card);
  }
});

export const raceForARequest = onceAsked(async (world, story) => {
  const { person, payer, card, request } = story;
  const { id } = request;
  const call = (phone, send) => () => phone.run(updateRequest(send));
  const rivals = {
    decline: call(payer.otherPhone, client => client.declineRequest({ id })),
    withdraw: call(person.phone, client => client.withdrawRequest({ id })),
    expire: () => {
      // Not awaited: the server may die under it.
      world.server.jobs.run('expireRequests');
    },
    pay: () => payRequest(world, payer.otherPhone, request),
  };
  const rival = world.random.pick(Object.keys(rivals));
  if (rival === 'expire') {
    await world.waitUntil(new Date(request.expiresAt) - 1500);
  }
  world.count(
    rival === 'pay'
      ? 'pay races a second phone'
      : 'pay races the end of a request',
  );
  await Promise.all([
    payRequest(world, payer.phone, request),
    world.wait(0, 2 * SECOND).then(rivals[rival]),
  ]);
  await scan(person.phone, card);
});
