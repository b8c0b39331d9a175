import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { readCard } from '../core/card/index.js';
import { statementCsv } from '../core/card/statement/index.js';
import {
  cardFromImage,
  MAX_IMAGE_LENGTH,
  parseCardImage,
} from '../core/simulator/index.js';
import { readPackFile } from '../server/stops/packFile.js';
import { cardTables } from './cardTables.js';

const FILE_FAULTS = {
  ENOENT: 'there is no such file',
  EISDIR: 'this is a folder, not a file',
  EACCES: 'you may not read this file',
};

/** Reads an image file through the real reader. An error names the file and the cause. */
export async function readImageFile(file) {
  try {
    // Enough to tell that a file is too large, at up to 4 bytes a character.
    const start = createReadStream(file, { end: MAX_IMAGE_LENGTH * 4 + 4 });
    const image = parseCardImage(await text(start));
    const { transceive } = cardFromImage(image).enterField();
    const now = new Date(+new Date(image.readAt) || Date.now());
    return { image, result: await readCard(transceive, { now }) };
  } catch (cause) {
    const why = FILE_FAULTS[cause.code] ?? cause.message;
    throw new Error(`${file}: ${why}`, { cause });
  }
}

function parseMonth(input) {
  const match = /^(\d{4})[-./]?(0?[1-9]|1[0-2])$/.exec(input.trim());
  if (!match) {
    throw new Error(
      `--month takes a year and a month, like 2027-01, not "${input}"`,
    );
  }
  return `${match[1]}-${match[2].padStart(2, '0')}`;
}

export async function printCard(file, options = {}) {
  const { json, csv, language, stops } = options;
  if (!csv && (options.month || language)) {
    throw new Error('--month and --language go with --csv');
  }
  const month = options.month && parseMonth(options.month);
  const pack = stops && (await readPackFile(stops));
  const { result } = await readImageFile(file);
  if (csv) {
    process.stdout.write(statementCsv(result, { month, language, pack }));
  } else {
    console.log(
      json ? JSON.stringify(result, null, 2) : cardTables(result, pack),
    );
  }
}
