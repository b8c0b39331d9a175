import { resolve } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { REGIONS } from '../core/card/operators.js';
import { buildPack } from '../core/stops/buildPack.js';
import { readStops } from '../core/stops/table.js';
import { naming } from '../server/fileErrors.js';
import { readSheets } from './stopsSheets.js';

const EXAMPLES = 5;

const count = (number, noun) =>
  `${number.toLocaleString('en')} ${noun}${number === 1 ? '' : 's'}`;

/** `['seoul=a.csv', 'seoul=b.csv']` → Map('seoul' → both files). */
function filesByRegion(tables) {
  const files = new Map();
  for (const table of tables) {
    const [, written, file] = /^(\w+)=(.+)$/.exec(table) ?? [];
    const region = written?.toLowerCase();
    if (!REGIONS.includes(region)) {
      throw new Error(
        `${table}: write REGION=FILE, the region being one of ${REGIONS.join(
          ', ',
        )}`,
      );
    }
    files.set(region, [...(files.get(region) ?? []), file]);
  }
  return files;
}

function report(region, { names, conflicts, skipped }) {
  const disputed = [...conflicts]
    .slice(0, EXAMPLES)
    .map(([id, seen]) => `${id} is left unnamed: ${[...seen].join(' or ')}`);
  const totals = [
    `${count(names.size, 'stop')} read`,
    count(conflicts.size, 'conflict'),
    `${count(skipped.length, 'row')} skipped`,
  ];
  return [
    `${region}: ${totals.join(', ')}`,
    ...disputed,
    ...skipped.slice(0, EXAMPLES),
  ].join('\n  ');
}

/** Writes the pack only once every table has been read, so a fault leaves the old one. */
export async function buildStops(tables, { out }) {
  const regions = {};
  for (const [region, files] of filesByRegion(tables)) {
    const sheets = [];
    for (const file of files) {
      if (resolve(file) === resolve(out)) {
        throw new Error(`${file}: the pack would overwrite this table`);
      }
      sheets.push(...(await readSheets(file).catch(naming(file))));
    }
    const stops = readStops(sheets);
    if (stops.names.size === 0) {
      const why = stops.skipped[0] ?? 'no row names a stop';
      throw new Error(`${files.join(', ')}: no stops were read; ${why}`);
    }
    console.log(report(region, stops));
    regions[region] = stops.names;
  }
  const pack = buildPack(regions);
  await writeFileAtomic(out, JSON.stringify(pack)).catch(naming(out));
  console.log(`Wrote ${out}, edition ${pack.edition}`);
}
