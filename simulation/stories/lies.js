import { hold } from '../../server/testing/steps.js';
import { described } from '../../server/testing/testServer.js';
import { addCard } from '../world/people.js';
import { payRecharge } from './paying.js';
import { oncePaid } from './recharges.js';
import { ask, onceAsked, someoneElse } from './requests.js';

/** A changed app, which makes any call that it likes and goes on after a refusal. */
const asLiar = (world, phone, work) =>
  phone.act(({ client }) =>
    work(
      (call, fields) =>
        call({ key: world.random.uuid(), ...fields }).catch(() => null),
      client,
    ),
  );

/** As `hold`, but a command that is missing or refused is no error. */
async function holdAsLiar(card, amount, operation) {
  const { tap, send } = await hold(card, amount, operation);
  return { tap, send: command => command && send(command).catch(() => null) };
}

/** Takes the load, then tries to have it again or to have the money back. */
export const denyALoad = oncePaid((world, person, card, { id, amount }) =>
  asLiar(world, person.phone, async (call, client) => {
    const first = await holdAsLiar(card, amount, 'LOAD');
    const opened = await call(client.relayLoad, { id, ...first.tap });
    const notLoaded = await first.send(opened?.subject.attempt?.challenge);
    if (!notLoaded) {
      return;
    }
    world.count('client denies a load');
    await first.send(opened.command);

    const second = await holdAsLiar(card, amount, 'LOAD');
    const tap = { id, answer: notLoaded, ...second.tap };
    const granted = await call(client.relayLoad, tap);
    await second.send(granted?.command);
    await second.send(granted?.command);
    const loaded = await second.send(granted?.subject.attempt?.challenge);

    const third = await holdAsLiar(card, amount, 'LOAD');
    const forged = `00${(loaded ?? notLoaded).slice(2)}`;
    const answer = world.random.pick([notLoaded, forged]);
    const again = await call(client.relayLoad, { id, answer, ...third.tap });
    await third.send(again?.command);
    await call(client.cancelRecharge, { id });
  }),
);

export const cheatTheShop = (world, person, card) =>
  asLiar(world, person.phone, async (call, client) => {
    const order = await call(client.buyVoucher, {
      productId: 'americano',
      payWith: 'CARD',
      card: { ...described(card), balance: 100000 },
      price: 100,
      amount: 100,
    });
    if (!order) {
      return;
    }
    const { id, amount } = order;
    world.count('client names its price');
    const cheap = await holdAsLiar(card, 100, 'DEBIT');
    await cheap.send(
      (
        await call(client.relayDebit, { id, ...cheap.tap })
      )?.command,
    );

    world.count('client claims a debit');
    const { tap, send } = await holdAsLiar(card, amount, 'DEBIT');
    const opened = await call(client.relayDebit, { id, ...tap });
    await call(client.proveDebit, { id, proof: world.random.hex(8) });
    const answer = await send(opened?.subject.attempt?.challenge);
    if (answer) {
      await call(client.relayDebit, { id, answer: `01${answer.slice(2)}` });
    }
  });

function pry(world, id, callsOf) {
  return asLiar(world, world.stranger.phone, async (call, client) => {
    for (const attempt of callsOf(client)) {
      if (await call(attempt, { id, method: 'MOBILE_PAY' })) {
        world.broke('a stranger gets nothing', id);
      }
    }
  });
}

export const forwardALink = onceAsked((world, { request }) => {
  world.count('link forwarded');
  return pry(world, request.id, client => [
    client.getRequest,
    client.getRequestRecharge,
    client.payRequest,
    client.declineRequest,
  ]);
});

/** The stranger claims all the room on a card, and its one open request. */
export async function claimACard(world, person) {
  const { stranger } = world;
  const card = addCard(world, { balance: 450000 });
  const payer = someoneElse(world, person);
  world.count('stranger claims a card');
  await ask(world, stranger.phone, payer, card, 50000);
  await payRecharge(world, stranger.phone, card, 50000);

  const asked = await ask(world, person.phone, payer, card, 1000);
  const paid = await payRecharge(world, person.phone, card, 10000);
  for (const { error } of [asked, paid]) {
    if (/^BALANCE_LIMIT|ALREADY_OPEN/.test(error?.code)) {
      world.broke('a stranger blocks nothing', error.code);
    }
  }
  if (paid.recharge) {
    await pry(world, paid.recharge.id, client => [
      client.getRecharge,
      client.cancelRecharge,
    ]);
  }
}
