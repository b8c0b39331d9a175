import { DAY } from '../../rules/dates.js';
import { modeOf } from '../operators.js';
import { total } from './reads.js';

/**
 * One leg of a journey: a boarding and its alighting. Either tap may be missing,
 * and what the card does not say is null.
 *
 * @typedef {object} Ride
 * @property {string} id Of its first tap.
 * @property {?string} alightId Of its alighting tap. A transaction's `tapId` is one of the two.
 * @property {'BOARD' | 'ALIGHT' | 'BOTH'} ends Which taps were seen.
 * @property {'BUS' | 'SUBWAY' | 'OTHER'} mode
 * @property {number} transportCode The operator, or the kind of bus.
 * @property {?string} boardAt
 * @property {?string} boardStop `<transport code>-<stop id>`
 * @property {?string} alightAt
 * @property {?string} alightStop
 * @property {?number} fare All that its taps took, in won.
 * @property {?number} boardFare
 * @property {?number} alightFare
 * @property {?number} balanceAfter After its last tap.
 * @property {number} journey The card's journey number, which starts again after 99.
 * @property {number} transfers How many transfers came before it in its journey.
 */

// Journey numbers repeat, so a match further apart is chance.
const LONGEST_JOURNEY = 2 * DAY;

export const startOf = ride => ride.boardAt ?? ride.alightAt;

export const isSameJourney = (one, other) =>
  one.journey === other.journey &&
  !(
    Math.abs(Date.parse(startOf(one)) - Date.parse(startOf(other))) >
    LONGEST_JOURNEY
  );

/** Null if any of the fares is not known. */
export function fareOf(rides) {
  const fares = rides.map(ride => ride.fare);
  return fares.includes(null) ? null : total(fares);
}

/** A ride with one end. */
export function halfRide(tap, payment) {
  const fare = tap.amount ?? payment?.amount ?? null;
  const at = (end, value) => (tap.end === end ? value : null);
  return {
    id: tap.key,
    alightId: at('ALIGHT', tap.key),
    ends: tap.end,
    mode: modeOf(tap.transportCode),
    transportCode: tap.transportCode,
    boardAt: at('BOARD', tap.at),
    boardStop: at('BOARD', tap.stop),
    alightAt: at('ALIGHT', tap.at),
    alightStop: at('ALIGHT', tap.stop),
    fare,
    boardFare: at('BOARD', fare),
    alightFare: at('ALIGHT', fare),
    balanceAfter: payment?.balanceAfter ?? null,
    journey: tap.journey,
    transfers: tap.transfers,
  };
}

// The operator may differ: a subway rider changes lines without a gate.
const belongTogether = (boarding, alighting) =>
  boarding.ends === 'BOARD' &&
  alighting?.ends === 'ALIGHT' &&
  boarding.transfers === alighting.transfers &&
  boarding.mode === alighting.mode &&
  isSameJourney(boarding, alighting);

/** Joins each boarding to the alighting next to it, whichever reads they came from. */
export function joinHalves(newestFirst) {
  const rides = [];
  for (const ride of newestFirst) {
    const newer = rides.at(-1);
    if (belongTogether(ride, newer)) {
      rides[rides.length - 1] = {
        ...ride,
        ends: 'BOTH',
        alightId: newer.alightId,
        alightAt: newer.alightAt,
        alightStop: newer.alightStop,
        alightFare: newer.alightFare,
        balanceAfter: newer.balanceAfter,
        fare: fareOf([ride, newer]),
      };
    } else {
      rides.push(ride);
    }
  }
  return rides;
}
