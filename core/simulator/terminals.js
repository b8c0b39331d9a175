import { uintHex } from '../card/bytes.js';
import {
  BUSAN_METRO,
  DAEGU_METRO,
  isCapitalArea,
  timeFormOf,
} from '../card/operators.js';
import { packedDate, wallClock } from '../card/times.js';
import { MINUTE } from '../rules/dates.js';
import { append, moveMoney, obstacleTo, RIDE_LOG } from './files.js';

const STREET_SAM = '0720090020009999';

const USUAL_TRIPS = {
  SUBWAY: { code: 201, from: '0000095', to: '0000031', fare: 1550 },
  BUS: { code: 115, from: '0071234', to: '0075678', fare: 1500 },
  OTHER: { code: 300, from: '0000000', to: '0000000', fare: 4800 },
};

/** Moves the card's clock to `at`, or on by some minutes, and gives that instant. */
function advance(state, at, minutes) {
  const ms = new Date(at ?? state.clock + minutes * MINUTE).getTime();
  state.clock = ms - (ms % 1000);
  return new Date(state.clock).toISOString();
}

const bcd = at => wallClock(at).toISOString().replace(/\D/g, '').slice(0, 14);

function tapTime(at, code, isAlighting) {
  const clock = wallClock(at);
  const minutes = (clock.getUTCHours() << 6) | clock.getUTCMinutes();
  const form = timeFormOf(code);
  if (form === 'BUSAN') {
    const date = packedDate(clock) & 0x1fff; // only four bits of the year
    return (isAlighting ? '000000' : '') + uintHex((date << 11) | minutes, 3);
  }
  if (form === 'UNKNOWN' || !isCapitalArea(code) || code >= 810) {
    return bcd(at);
  }
  const seconds = (minutes << 6) | clock.getUTCSeconds();
  return uintHex(packedDate(clock), 2) + uintHex(seconds << 7, 3);
}

function stopBytes(stop, boardStop = stop, isAlighting) {
  const [code, id] = stop.split('-');
  if (Number(code) === BUSAN_METRO) {
    return `0013${uintHex(id % 256, 1)}00`;
  }
  if (Number(code) === DAEGU_METRO) {
    return `${boardStop.slice(-3)}0${isAlighting ? id.slice(-3) : '000'}0`;
  }
  return id.padEnd(8, '0');
}

function transact(state, operation, amount, { at, isDated, isFare }) {
  if (!Number.isInteger(amount) || amount < 0) {
    throw new RangeError(`A card cannot move ${amount} won`);
  }
  if (!state.aid || obstacleTo(state, operation, amount)) {
    return false;
  }
  // The SAM counter only has to be new to this card, also to one from an image.
  const terminal = STREET_SAM + uintHex(state.counter + 1, 4);
  const time = isDated ? bcd(at) : undefined;
  moveMoney(state, { operation, amount, terminal, at, time, isFare });
  return true;
}

/** Every tap writes a ride record and a money record, even a free one. */
function tap(state, leg, { isAlighting, stop, at, fare }) {
  const amount = state.purse === 'PASS' ? 0 : fare;
  const isDated = leg.mode === 'SUBWAY';
  if (!transact(state, 'DEBIT', amount, { at, isDated, isFare: true })) {
    return false;
  }
  const [code] = stop.split('-');
  const journeyFare = leg.journeyFare + amount;
  const fields = [
    '0132',
    uintHex(Number(isAlighting), 1),
    uintHex(leg.transfers, 1),
    uintHex(leg.journey, 1),
    stopBytes(stop, leg.boardStop, isAlighting),
    uintHex(Number(code), 2),
    tapTime(at, Number(code), isAlighting).padEnd(14, '0'),
    '000000', // distance
    uintHex(journeyFare, 3),
    '00000001', // vehicle or gate
    '0101', // one adult
    '00000000',
    uintHex(Math.floor(amount / 10), 2),
  ];
  append(state, RIDE_LOG, fields.join('').padEnd(52 * 2, '0'));
  state.leg = { ...leg, journeyFare, isOpen: !isAlighting };
  return true;
}

export function board(state, options = {}) {
  const { mode = 'SUBWAY', transfer = false } = options;
  const usual = USUAL_TRIPS[mode];
  const { transportCode = usual.code } = options;
  const { boardStop = `${transportCode}-${usual.from}` } = options;
  const { journey, transfers, journeyFare } = state.leg;
  const leg = transfer
    ? { journey, transfers: transfers + 1, journeyFare }
    : { journey: (journey % 99) + 1, transfers: 0, journeyFare: 0 };
  const usualStop = `${boardStop.split('-')[0]}-${usual.to}`;
  return tap(
    state,
    { ...leg, mode, boardStop, usualStop },
    {
      isAlighting: false,
      stop: boardStop,
      at: advance(state, options.at, 60),
      fare: options.fare ?? (transfer ? 0 : usual.fare),
    },
  );
}

export function alight(state, { alightAt, alightStop, extraFare = 0 } = {}) {
  return (
    state.leg.isOpen &&
    tap(state, state.leg, {
      isAlighting: true,
      stop: alightStop ?? state.leg.usualStop,
      at: advance(state, alightAt, 25),
      fare: extraFare,
    })
  );
}

export const pay = (state, amount = 2300, at) =>
  transact(state, 'DEBIT', amount, {
    at: advance(state, at, 60),
    isDated: true,
  });

export const topUp = (state, amount = 10_000, at) =>
  transact(state, 'LOAD', amount, { at: advance(state, at, 60) });
