// Seoul's subway fares, for a card that has shown no fare of its own yet.
const BASE_FARES = { ADULT: 1550, YOUTH: 900, CHILD: 550 };
const THERE_AND_BACK = 2;

/** About how many of its usual journeys the card can still pay for, or null. */
export const journeysLeft = ({ lastBalance, usualFare }) =>
  lastBalance === null || !usualFare
    ? null
    : Math.floor(lastBalance / usualFare);

export function isLow({ lastBalance, usualFare, fareClass }) {
  const fare = usualFare ?? BASE_FARES[fareClass ?? 'ADULT'];
  return lastBalance !== null && lastBalance < THERE_AND_BACK * fare;
}
