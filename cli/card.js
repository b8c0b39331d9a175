import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { describeStop, operatorName, readCard } from '../core/card/index.js';
import { formatWon, seoulDay, seoulTime } from '../core/rules/index.js';
import {
  cardFromImage,
  MAX_IMAGE_LENGTH,
  parseCardImage,
} from '../core/simulator/index.js';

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
    return { image, result: await readCard(transceive) };
  } catch (cause) {
    const why = FILE_FAULTS[cause.code] ?? cause.message;
    throw new Error(`${file}: ${why}`, { cause });
  }
}

const won = amount => (amount === null ? 'Unknown' : formatWon(amount));

function when(at) {
  const instant = new Date(at);
  return at ? `${seoulDay(instant)} ${seoulTime(instant)}` : 'No date on card';
}

function where(stop) {
  const { name, line, number } = describeStop(stop, 'en');
  if (name) {
    return `${name} (${line})`;
  }
  return number ? `Stop ${number}` : '-';
}

/** Pads columns to one width; the last `numberColumns` are aligned right. */
function table(rows, numberColumns = 0) {
  const widths = rows[0].map((_, i) =>
    Math.max(...rows.map(row => row[i].length)),
  );
  const pad = (cell, i) =>
    i < widths.length - numberColumns
      ? cell.padEnd(widths[i])
      : cell.padStart(widths[i]);
  return rows.map(row => row.map(pad).join('  ').trimEnd()).join('\n');
}

const section = (title, header, rows, numberColumns) =>
  `${title}\n${rows.length ? table([header, ...rows], numberColumns) : 'None'}`;

const NO_BALANCE = { PASS: 'None (period pass)', POSTPAID: 'None (post-pay)' };

function formatResult(result) {
  const summary = [
    ['Type', `${result.type} (${result.capability})`],
    ['Number', result.number.match(/.{4}/g).join(' ')],
    ['Balance', NO_BALANCE[result.purse] ?? won(result.balance)],
    ['Maximum', result.maxBalance && won(result.maxBalance)],
    ['Fare class', result.fareClass],
    ['Expires', result.expiresOn],
  ];
  const txns = result.txns.map(txn => [
    when(txn.at),
    txn.kind,
    won(txn.amount),
    won(txn.balanceAfter),
  ]);
  const rides = result.rides.map(ride => [
    when(ride.boardAt ?? ride.alightAt),
    operatorName(ride.transportCode, 'en'),
    where(ride.boardStop),
    where(ride.alightStop),
    won(ride.fare),
  ]);
  return [
    table(summary.filter(([, value]) => value)),
    section(
      'Transactions',
      ['Seoul time', 'Kind', 'Amount', 'Balance'],
      txns,
      2,
    ),
    section('Rides', ['Seoul time', 'By', 'From', 'To', 'Fare'], rides, 1),
  ].join('\n\n');
}

export async function printCard(file, { json = false } = {}) {
  const { result } = await readImageFile(file);
  console.log(json ? JSON.stringify(result, null, 2) : formatResult(result));
}
