import busan from './busan.js';
import capitalArea from './capitalArea.js';
import daegu from './daegu.js';
import seoul from './seoul.js';

// A card numbers stations in line order: a run lists those from number `first` on,
// under each of its transport `codes`. No official table is published, so the runs
// are inferred from real journeys; see docs/stops.md.
export const RUNS = [...seoul, ...capitalArea, ...busan, ...daegu].map(run => ({
  ...run,
  stations: run.stations.split(';'),
}));

/** `{ko, en, line}`, or null for a number in no run. */
export function findStation(code, number) {
  const run = RUNS.find(
    ({ codes, first, stations }) =>
      codes.includes(code) && stations[number - first],
  );
  if (!run) {
    return null;
  }
  const [ko, ...english] = run.stations[number - run.first].trim().split(' ');
  return { ko, en: english.join(' '), line: run.line };
}
