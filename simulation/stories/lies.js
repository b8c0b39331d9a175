import { initialise, relay, selectPurse } from '../../core/card/index.js';
import { addCard } from '../world/people.js';
import { described, payRecharge } from './paying.js';
import { oncePaid } from './recharges.js';
import { ask, onceAsked, someoneElse } from './requests.js';

/** A changed app, which makes any call that it likes and goes on after a refusal. */
const asLiar = (world, phone, work) =>
  phone.act(({ client }) =>
    work((call, fields) =>
      client[call]({ key: world.random.uuid(), ...fields }).catch(() => null),
    ),
  );

async function hold(card, operation, amount) {
  const { transceive } = card.enterField();
  const { selectReply } = await selectPurse(transceive, card.aid);
  const { initReply } = await initialise(transceive, operation, amount);
  return {
    tap: { selectReply, initReply },
    send: command => command && relay(transceive, command).catch(() => null),
  };
}

/** Takes the load, then tries to have it again or to have the money back. */
export const denyALoad = oncePaid((world, person, card, { id, amount }) =>
  asLiar(world, person.phone, async call => {
    const first = await hold(card, 'LOAD', amount);
    const opened = await call('relayLoad', { id, ...first.tap });
    const notLoaded = await first.send(opened?.subject.attempt?.challenge);
    if (!notLoaded) {
      return;
    }
    world.count('client denies a load');
    await first.send(opened.command);

    const second = await hold(card, 'LOAD', amount);
    const tap = { id, answer: notLoaded, ...second.tap };
    const granted = await call('relayLoad', tap);
    await second.send(granted?.command);
    await second.send(granted?.command);
    const loaded = await second.send(granted?.subject.attempt?.challenge);

    const third = await hold(card, 'LOAD', amount);
    const forged = `00${(loaded ?? notLoaded).slice(2)}`;
    const answer = world.random.pick([notLoaded, forged]);
    const again = await call('relayLoad', { id, answer, ...third.tap });
    await third.send(again?.command);
    await call('cancelRecharge', { id });
  }),
);

export const cheatTheShop = (world, person, card) =>
  asLiar(world, person.phone, async call => {
    const order = await call('buyVoucher', {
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
    const cheap = await hold(card, 'DEBIT', 100);
    await cheap.send((await call('relayDebit', { id, ...cheap.tap }))?.command);

    world.count('client claims a debit');
    const { tap, send } = await hold(card, 'DEBIT', amount);
    const opened = await call('relayDebit', { id, ...tap });
    await call('proveDebit', { id, proof: world.random.hex(8) });
    const answer = await send(opened?.subject.attempt?.challenge);
    if (answer) {
      await call('relayDebit', { id, answer: `01${answer.slice(2)}` });
    }
  });

function pry(world, id, calls) {
  return asLiar(world, world.stranger.phone, async call => {
    for (const name of calls) {
      if (await call(name, { id, method: 'MOBILE_PAY' })) {
        world.broke('a stranger gets nothing', `${name} ${id}`);
      }
    }
  });
}

export const forwardALink = onceAsked((world, { request }) => {
  world.count('link forwarded');
  return pry(world, request.id, ['getRequest', 'payRequest', 'declineRequest']);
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
    await pry(world, paid.recharge.id, ['getRecharge', 'cancelRecharge']);
  }
}
