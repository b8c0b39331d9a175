import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { PACK_FORMAT, PACK_VERSION, STOPS_PER_BLOCK } from './pack.js';

function blocksOf(region, names) {
  const ids = [...names.keys()].sort();
  const blocks = [];
  for (let start = 0; start < ids.length; start += STOPS_PER_BLOCK) {
    const lines = ids
      .slice(start, start + STOPS_PER_BLOCK)
      .map(id => `\n${id}${names.get(id)}`);
    blocks.push({ region, first: ids[start], names: lines.join('') });
  }
  return blocks;
}

/** Takes `{region: Map(id → name)}`. The same names always give the same pack. */
export function buildPack(regions) {
  const blocks = Object.keys(regions)
    .sort()
    .flatMap(region => blocksOf(region, regions[region]));
  const edition = bytesToHex(sha256(JSON.stringify(blocks))).slice(0, 16);
  return { format: PACK_FORMAT, version: PACK_VERSION, edition, blocks };
}
