import { fromMetrodroid, isMetrodroidExport } from './metrodroid.js';

export const MAX_IMAGE_LENGTH = 1_000_000;
const MAX_RECORDS = 254;

const badImage = cause =>
  Object.assign(new Error(`Not a card image: ${cause}`), {
    code: 'BAD_CARD_IMAGE',
  });

const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Accepts hex as dump tools print it: either case, spaced, with colons or 0x. */
function hex(value, name, [least, most] = [0, 256]) {
  if (typeof value !== 'string') {
    throw badImage(
      value === undefined
        ? `"${name}" is missing`
        : `"${name}" must be hex digits in quotes`,
    );
  }
  const digits = value
    .normalize('NFKC')
    .replace(/\b0x|[\s:,-]/gi, '')
    .toUpperCase();
  const stray = /[^0-9A-F]/u.exec(digits);
  if (stray) {
    throw badImage(`"${name}" holds "${stray[0]}", which is not a hex digit`);
  }
  if (digits.length % 2) {
    throw badImage(`"${name}" has an odd number of hex digits`);
  }
  const length = digits.length / 2;
  if (length < least || length > most) {
    const wanted = least === most ? least : `${least} to ${most}`;
    throw badImage(`"${name}" must be ${wanted} bytes long, not ${length}`);
  }
  return digits;
}

const optionalHex = (value, ...rest) =>
  value === undefined || value === null ? null : hex(value, ...rest);

function checkRecords(files) {
  if (!isObject(files)) {
    throw badImage('"records" must be an object with a list for each SFI');
  }
  const entries = Object.entries(files).map(([key, records]) => {
    const sfi = Number(key);
    if (!Number.isInteger(sfi) || sfi < 1 || sfi > 30) {
      throw badImage(`"records" has the key "${key}", but an SFI is 1 to 30`);
    }
    if (!Array.isArray(records) || records.length > MAX_RECORDS) {
      throw badImage(
        `"records.${key}" must be a list of at most ${MAX_RECORDS} records`,
      );
    }
    const name = index => `records.${key}[${index}]`;
    return [sfi, records.map((record, i) => hex(record, name(i), [1, 256]))];
  });
  return Object.fromEntries(entries);
}

/** The card's own fields of a parsed image, in plain upper-case hex. */
export function checkImage(json) {
  if (!isObject(json)) {
    throw badImage('it must be a JSON object with "aid" and "fci"');
  }
  const image = {
    config: optionalHex(json.config, 'config'),
    aid: hex(json.aid, 'aid', [5, 16]),
    fci: hex(json.fci, 'fci'),
    balanceCommand: optionalHex(json.balanceCommand, 'balanceCommand', [5, 5]),
    balance: optionalHex(json.balance, 'balance', [4, 4]),
    records: checkRecords(json.records ?? {}),
  };
  if (image.balance && json.balanceCommand === undefined) {
    throw badImage('it has a "balance" but no "balanceCommand"');
  }
  return image;
}

/** The text of an image file or a Metrodroid export → what `cardFromImage` takes. Other fields are kept. */
export function parseCardImage(text) {
  if (text.length > MAX_IMAGE_LENGTH) {
    throw badImage('the file is larger than 1 MB');
  }
  const trimmed = text.trim(); // also drops a byte order mark
  if (!trimmed) {
    throw badImage('the file is empty');
  }
  if (trimmed.includes('\0')) {
    throw badImage('the file is not UTF-8 text; save it again as UTF-8');
  }
  if (trimmed.startsWith('<')) {
    throw badImage('the file is XML; export the card from Metrodroid as JSON');
  }
  let json;
  try {
    json = JSON.parse(trimmed);
  } catch (error) {
    const where = error.message.replace(/\s+/g, ' ');
    throw badImage(`the file is not valid JSON (${where})`);
  }
  if (!isMetrodroidExport(json)) {
    return { ...json, ...checkImage(json) };
  }
  const image = fromMetrodroid(json);
  if (!image) {
    throw badImage('this Metrodroid export holds no Korean transit card');
  }
  return { ...image, ...checkImage(image) };
}
