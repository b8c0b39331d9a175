import { STATIONS } from './stations.js';

/** A name only on an exact match; otherwise null. */
export const stopName = (stop, language) =>
  STATIONS.get(stop)?.[language === 'ko' ? 'ko' : 'en'] ?? null;

export function describeStop(stop, language) {
  const line = STATIONS.get(stop)?.line;
  const lineName = language === 'ko' ? `${line}호선` : `Line ${line}`;
  return {
    name: stopName(stop, language),
    line: line ? lineName : null,
    number: stop?.split('-')[1] ?? null,
  };
}
