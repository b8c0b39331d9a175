import { HOUR, SECOND } from '../../core/rules/index.js';
import { scanCard } from '../../src/flows/scan.js';

const MAX_TAPS = 3;
const UNSETTLED = ['LOADING', 'DEBITING'];

/** An ordinary scan, which also finishes whatever is waiting for the card. */
export const scan = (phone, card) =>
  phone.act(async ({ client, flows, storage, withCard }) => {
    const account = await client.getAccount();
    const place = number => `card:${number}`;
    return scanCard(
      {
        withCard: work => withCard(work, { card }),
        loadKnown: number =>
          storage.getItem(place(number)).then(JSON.parse, () => null),
        save: read =>
          storage
            .setItem(place(read.number), JSON.stringify(read))
            .catch(() => {}),
      },
      {
        whileHeld: (transceive, read) =>
          flows.finishWaiting(transceive, read, account),
      },
    );
  });

export const tapOnce = (phone, flow, subject, card) =>
  phone.act(({ flows }) => flows[flow](subject, { aid: card.aid, card }));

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

function isUnsettled({ server }, flow, { id }) {
  const table = flow === 'load' ? 'recharges' : 'orders';
  const { rows } = server.query(`select status from ${table} where id = $1`, [
    id,
  ]);
  return UNSETTLED.includes(rows[0].status);
}

/** Taps for a load or a debit, and again after a failure, unless the person gives up. */
export async function tapUntilDone(world, phone, flow, subject, card) {
  const { random } = world;
  for (let taps = 0; taps < MAX_TAPS; taps++) {
    const { error } = await (taps > 0 && random.chance(0.3)
      ? scan(random.pick(phone.person.phones), card)
      : tapOnce(phone, flow, subject, card));
    if (isUnsettled(world, flow, subject)) {
      if (flow === 'debit') {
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
