import { DAY } from '../rules/dates.js';
import { modeOf } from './operators.js';

// Journey numbers start again after 99, so a match further apart is chance.
const LONGEST_RIDE = 2 * DAY;

/** A ride with one end. `ends` says which taps a ride has: BOARD, ALIGHT or BOTH. */
export function halfRide(tap, id, fare) {
  const at = end => (tap.end === end ? tap.at : null);
  const stop = end => (tap.end === end ? tap.stop : null);
  return {
    id,
    mode: modeOf(tap.transportCode),
    transportCode: tap.transportCode,
    boardAt: at('BOARD'),
    boardStop: stop('BOARD'),
    alightAt: at('ALIGHT'),
    alightStop: stop('ALIGHT'),
    fare,
    leg: tap.leg,
    ends: tap.end,
  };
}

function belongTogether(boarding, alighting) {
  if (boarding.ends !== 'BOARD' || alighting?.ends !== 'ALIGHT') {
    return false;
  }
  const apart = Date.parse(alighting.alightAt) - Date.parse(boarding.boardAt);
  // The operator may differ: a subway rider changes lines without a gate.
  return (
    boarding.leg === alighting.leg &&
    boarding.mode === alighting.mode &&
    !(Math.abs(apart) > LONGEST_RIDE)
  );
}

/** Joins each boarding to the alighting next to it, whichever scans they came from. */
export function joinHalves(newestFirst) {
  const rides = [];
  for (const ride of newestFirst) {
    const newer = rides[rides.length - 1];
    if (belongTogether(ride, newer)) {
      const fares = [ride.fare, newer.fare];
      rides[rides.length - 1] = {
        ...ride,
        alightAt: newer.alightAt,
        alightStop: newer.alightStop,
        fare: fares.includes(null) ? null : fares[0] + fares[1],
        ends: 'BOTH',
      };
    } else {
      rides.push(ride);
    }
  }
  return rides;
}

const alightingOf = ride => `${ride.leg} ${ride.alightAt} ${ride.alightStop}`;

/** Drops a lone alighting that another scan saw together with its boarding. */
export function withoutStrayAlightings(rides) {
  const complete = new Set(
    rides.filter(ride => ride.ends === 'BOTH').map(alightingOf),
  );
  return rides.filter(
    ride => ride.ends !== 'ALIGHT' || !complete.has(alightingOf(ride)),
  );
}
