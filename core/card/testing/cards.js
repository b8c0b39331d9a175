import {
  cardFromImage,
  createSimulatedCard,
  imageOf,
} from '../../simulator/index.js';
import { toHex, uintHex } from '../bytes.js';
import { readCard } from '../index.js';
import { hashedKey } from '../keys.js';

/** Later than anything that a simulated card does by its own clock. */
export const NOW = new Date('2027-01-07T03:00:00Z');

/** One tap. The result has been through JSON, as a stored one has. */
export async function scan(card, { field, ...options } = {}) {
  const { transceive, commands } = card.enterField(field);
  const seen = {};
  const onBalance = shown => {
    seen.shown = shown;
    seen.commandsToBalance = commands.length;
  };
  const result = await readCard(transceive, {
    onBalance,
    now: NOW,
    ...options,
  });
  return {
    ...seen,
    result: JSON.parse(JSON.stringify(result)),
    commands: commands.map(toHex),
  };
}

export const read = async (card, ...known) =>
  (await scan(card, { known })).result;

export const newCard = options =>
  createSimulatedCard({ balance: 100_000, ...options });

export function repeat(times, action) {
  for (let i = 0; i < times; i++) {
    action(i);
  }
}

/** A simulated card with some fields of its image changed by `edit(image)`. */
export function editedCard(edit, card = newCard()) {
  const image = imageOf(card);
  return cardFromImage({ ...image, ...edit(image) });
}

/** Overwrites bytes of a hex string, from a byte offset. */
export const patch = (hex, offset, bytes) =>
  hex.slice(0, offset * 2) + bytes + hex.slice(offset * 2 + bytes.length);

/** Replaces the reply to each command that begins with `prefix`. */
export const answering = (prefix, reply) => ({
  script: command => (toHex(command).startsWith(prefix) ? reply : undefined),
});

function tapRecord({
  end = '00',
  transfers = 0,
  journey = 1,
  stop = '00000950',
  code = 201,
  time = '20260105080000',
  amount = 1550,
}) {
  const head = ['0132', end, uintHex(transfers, 1), uintHex(journey, 1), stop];
  return (
    `${head.join('')}${uintHex(code, 2)}${time}`.padEnd(34 * 2, '0') +
    uintHex(amount / 10, 2)
  ).padEnd(52 * 2, '0');
}

/** The rides of a card that holds just these taps, newest first. */
export async function ridesOf(...taps) {
  const records = { 3: taps.map(tapRecord) };
  return (await read(editedCard(() => ({ records })))).rides;
}

export const movements = rows =>
  rows.map(({ kind, amount, balanceAfter }) => [kind, amount, balanceAfter]);

/** What a complete history of the card lists, newest first. */
export const booked = card => movements(card.books().reverse());

/** What a result shows, however many reads it took. */
export const shownOf = ({ type, number, balance, rawHash, txns, rides }) => ({
  type,
  number,
  balance,
  rawHash,
  txns,
  rides,
});

/** '01-05 08:00' in Seoul: December is in 2026, and other months in 2027. */
export const seoul = text =>
  new Date(
    `${text.startsWith('12') ? 2026 : 2027}-${text.replace(' ', 'T')}+09:00`,
  ).toISOString();

/** A read at a `seoul` time. */
export const readOn = async (time, card, ...known) =>
  (await scan(card, { known, now: new Date(seoul(time)) })).result;

/** A bus and a subway ride each way: eight taps and ₩3,500. */
export function commute(card, day) {
  for (const time of ['08:00', '18:00']) {
    card.ride({ mode: 'BUS', at: seoul(`${day} ${time}`) });
    card.ride({ transfer: true, fare: 50, extraFare: 200 });
  }
}

/** A result cut down to what version 1 kept: rows with hashed ids, and no reads. */
export function asVersion1(result) {
  const { type, capability, number, balance, aid, purse, cursor } = result;
  const hashed = key => key && hashedKey(key);
  return {
    version: 1,
    type,
    capability,
    number,
    balance,
    aid,
    purse,
    txns: result.txns.map(({ id, kind, amount, balanceAfter, at, seq }) => ({
      id: hashed(id),
      kind,
      amount,
      balanceAfter,
      at,
      seq,
    })),
    rides: result.rides.map(
      ({ journey, transfers, boardFare, alightFare, ...ride }) => ({
        ...ride,
        id: hashed(ride.id),
        leg: `${journey}.${transfers}`,
      }),
    ),
    cursor: {
      moneySfi: cursor.moneySfi,
      money: hashed(cursor.money),
      tap: hashed(cursor.tap),
      load: hashed(cursor.load),
      counter: cursor.counter,
    },
  };
}
