/**
 * @typedef {object} StopPack Bus stop names; docs/stops.md has the format.
 * @property {string} edition Changes whenever a name does.
 * @property {{region: string, first: string, names?: string}[]} blocks In order of id.
 *   `names` has a line for each stop: its id, then its name. The phone reads a
 *   block's names from its disk only when a ride needs them.
 */

export const PACK_FORMAT = 'transit-card-stops';
export const PACK_VERSION = 1;
export const ID_LENGTH = 7;
export const STOPS_PER_BLOCK = 2000;
// The whole country has about 230,000.
export const MOST_STOPS = 1000000;

const isBlock = block =>
  typeof block?.region === 'string' &&
  typeof block.names === 'string' &&
  block.names.startsWith(`\n${block.first}`);

/** Returns `pack`, or throws if it is not a whole pack that this release can read. */
export function checkPack(pack) {
  if (pack?.format !== PACK_FORMAT) {
    throw new Error('this is not a pack of stop names');
  }
  if (pack.version !== PACK_VERSION) {
    throw new Error('this pack was built by another release');
  }
  const { edition, blocks } = pack;
  if (!edition || !Array.isArray(blocks) || !blocks.every(isBlock)) {
    throw new Error('this pack is damaged');
  }
  return pack;
}

/** The position of the one block that could hold this stop, or -1. */
export const blockIndexOf = (pack, region, id) =>
  pack.blocks.findLastIndex(
    block => block.region === region && block.first <= id,
  );

export function findBusStop(pack, region, id) {
  const names = pack.blocks[blockIndexOf(pack, region, id)]?.names ?? '';
  const line = names.indexOf(`\n${id}`);
  if (line < 0 || id.length !== ID_LENGTH) {
    return null;
  }
  const end = names.indexOf('\n', line + 1);
  return names.slice(line + 1 + ID_LENGTH, end < 0 ? undefined : end);
}
