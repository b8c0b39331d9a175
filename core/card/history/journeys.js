import { openHistory } from './history.js';
import { fareOf, isSameJourney, startOf } from './rides.js';

const isTransferFrom = (ride, next) =>
  next.transfers > 0 &&
  next.transfers >= ride.transfers &&
  isSameJourney(ride, next);

function journeyOf(rides) {
  const first = rides.at(-1);
  return {
    id: first.id,
    kind: 'JOURNEY',
    at: rides.map(startOf).findLast(Boolean) ?? null,
    fare: fareOf(rides),
    whole: first.transfers === 0 && first.ends !== 'ALIGHT',
    rides,
  };
}

/**
 * Rides joined by transfers. Journeys and their rides are newest first. One that
 * is not `whole` began before the card's oldest tap, and may have cost more.
 */
export function journeysOf(result) {
  const journeys = [];
  for (const ride of openHistory(result).rides) {
    const legs = journeys.at(-1);
    if (legs && isTransferFrom(ride, legs.at(-1))) {
      legs.push(ride);
    } else {
      journeys.push([ride]);
    }
  }
  return journeys.map(journeyOf);
}

const RECENT_JOURNEYS = 5;

/** The middle fare of the last few journeys by bus or subway; null if there are none. */
export function usualFareOf(history) {
  const fares = journeysOf(history)
    .filter(
      ({ whole, fare, rides }) =>
        whole && fare > 0 && rides[0].mode !== 'OTHER',
    )
    .slice(0, RECENT_JOURNEYS)
    .map(journey => journey.fare)
    .sort((a, b) => a - b);
  return fares[Math.floor(fares.length / 2)] ?? null;
}
