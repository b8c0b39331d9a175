import { blockIndexOf, findBusStop } from '../stops/pack.js';
import { romanise } from '../stops/romanise.js';
import { regionOf } from './operators.js';
import { findStation } from './rail/index.js';
import { LINES } from './rail/lines.js';

const UNNAMED = { name: null, sign: null, line: null, lineId: null };

function split(stop) {
  const [code, id = null] = stop?.split('-') ?? [];
  return { code: Number(code), id };
}

function describeStation(code, id, language) {
  const station = /^\d{7}$/.test(id) && findStation(code, Number(id));
  return (
    station && {
      name: station[language],
      line: LINES[station.line][language],
      lineId: station.line,
    }
  );
}

function describeBusStop(code, id, language, pack) {
  const name = id && pack && findBusStop(pack, regionOf(code), id);
  return (
    name &&
    (language === 'ko' ? { name } : { name: romanise(name), sign: name })
  );
}

/**
 * `{name, sign, line, lineId, number}`, each null when not known. A bus stop has
 * no English name, so `name` is then romanised and `sign` is its Korean.
 */
export function describeStop(stop, language, pack) {
  const { code, id } = split(stop);
  const known = language === 'ko' ? 'ko' : 'en';
  return {
    ...UNNAMED,
    ...(describeStation(code, id, known) ||
      describeBusStop(code, id, known, pack)),
    number: id,
  };
}

/** A name only on an exact match; otherwise null. Bus stops need a StopPack. */
export function stopName(stop, language, pack) {
  const { name, sign } = describeStop(stop, language, pack);
  return sign ? `${name} (${sign})` : name;
}

/** The position of the block of `pack` that could name this stop, or -1. */
export function blockOfStop(pack, stop) {
  const { code, id } = split(stop);
  return blockIndexOf(pack, regionOf(code), id);
}
