import { BUS_STOPS } from '../../core/simulator/busStops.js';
import { buildPack } from '../../core/stops/buildPack.js';

/** The invented Seoul stops that simulated cards ride between. */
export const samplePack = buildPack({
  seoul: new Map(BUS_STOPS.map(({ stop, name }) => [stop.split('-')[1], name])),
});
