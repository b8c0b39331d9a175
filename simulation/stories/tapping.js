import { readCard } from '../../core/card/index.js';
import { HOUR, SECOND } from '../../core/rules/index.js';
import {
  debitCard,
  fetchAccount,
  finishHeldCard,
  loadCard,
  selectItem,
} from '../../src/store/money/index.js';

const MAX_TAPS = 3;
const UNSETTLED = ['LOADING', 'DEBITING'];

const lastReads = new WeakMap();

/** An ordinary scan, which also finishes whatever is waiting for the card. */
export const scan = (phone, card) =>
  phone.act(async ({ run, withCard }) => {
    await run(fetchAccount());
    async function readAndFinish(transceive) {
      const read = await readCard(transceive, { known: lastReads.get(card) });
      lastReads.set(card, [read]);
      return run(finishHeldCard(transceive, read));
    }
    const afterRelease = await withCard(readAndFinish, { card });
    return afterRelease();
  });

/** Holds the card on the screen of a recharge or an order. */
export const tapOnce = (phone, { id, kind }, card) =>
  phone.act(({ run, select }) => {
    const { number, aid } = card;
    return kind === 'ORDER' && select(selectItem, id)
      ? run(debitCard(id, { aid, card }))
      : run(loadCard({ number, aid, card }));
  });

export function ride(world, card, count) {
  for (let n = 0; n < count; n++) {
    card.ride({ mode: world.random.pick(['BUS', 'SUBWAY']) });
  }
}

/** What may befall a card between a write that nobody confirmed and its next tap. */
const MISHAPS = {
  'unsettled write left for a day': world => world.wait(24 * HOUR, 30 * HOUR),
  'rides after an unsettled write'(world, card, { amount }) {
    ride(world, card, 1);
    card.pay(Math.min(card.balance, amount));
  },
  'shop top-up after an unsettled write': (world, card, { amount }) =>
    card.topUp(amount),
  'logs rolled over'(world, card) {
    for (let n = world.random.int(4, 7); n > 0; n--) {
      card.topUp(3000);
      ride(world, card, 2);
    }
  },
};

function isUnsettled({ server }, { id, kind }) {
  const table = kind === 'ORDER' ? 'orders' : 'recharges';
  const { rows } = server.query(`select status from ${table} where id = $1`, [
    id,
  ]);
  return UNSETTLED.includes(rows[0].status);
}

/** Taps for a load or a debit, and again after a failure, unless the person gives up. */
export async function tapUntilDone(world, phone, subject, card) {
  const { random } = world;
  for (let taps = 0; taps < MAX_TAPS; taps++) {
    const { error } = await (taps > 0 && random.chance(0.3)
      ? scan(random.pick(phone.person.phones), card)
      : tapOnce(phone, subject, card));
    if (isUnsettled(world, subject)) {
      if (subject.kind === 'ORDER') {
        world.count('debit left unsettled');
      }
      if (random.chance(0.7)) {
        const mishap = random.pick(Object.keys(MISHAPS));
        world.count(mishap);
        await MISHAPS[mishap](world, card, subject);
      }
    } else if (!error || error.fromServer) {
      return;
    }
    if (random.chance(0.15)) {
      return;
    }
    await world.wait(SECOND, 20 * SECOND);
  }
}
