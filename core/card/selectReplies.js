import { hexAt, isBlank, toHex } from './bytes.js';
import { isSafeBalanceCommand } from './commands.js';
import { hexOf, holds, numberOf, PURSE_INFO } from './layouts.js';
import { bcdDate, daysInMonth } from './times.js';

// Only these hold tags. BF0C looks as if it did, but is the issuer's own data.
const TEMPLATES = ['6F', 'A5', '87'];

/** BER-TLV, flattened to `{ tag: bytes }`. Stops at the first broken entry. */
export function readTags(bytes, tags = {}) {
  let at = 0;
  while (at < bytes.length) {
    const tag = hexAt(bytes, at, (bytes[at] & 0x1f) === 0x1f ? 2 : 1);
    at += tag.length / 2;
    at += bytes[at] === 0x81 ? 1 : 0;
    const length = bytes[at++];
    const value = bytes.slice(at, at + length);
    if (TEMPLATES.includes(tag)) {
      readTags(value, tags);
    } else if (value.length === length) {
      tags[tag] = value;
    }
    at += length;
  }
  return tags;
}

const cardNumber = hex => (/^\d{16}$/.test(hex) && !isBlank(hex) ? hex : null);

function endOfMonth(yymm) {
  const firstDay = bcdDate(`20${toHex(yymm)}01`.slice(0, 8));
  const [year, month] = firstDay?.split('-') ?? [];
  return firstDay && `${year}-${month}-${daysInMonth(+year, +month)}`;
}

const RIDE_FILE_TYPE = 0b111;

/** Each entry is a file type (3 bits), an SFI (5 bits) and a 2-byte length. */
function rideSfi(fileList) {
  const entry = fileList.find(
    (byte, at) => at % 3 === 0 && byte >> 5 === RIDE_FILE_TYPE,
  );
  return entry & 0x1f || null;
}

// The config DF and the purse number the same classes differently.
const HOLDER_CLASSES = { 1: 'ADULT', 2: 'CHILD', 3: 'YOUTH' };
const USER_CODES = { 1: 'ADULT', 2: 'CHILD', 4: 'YOUTH' };

/** The reply to selecting the config DF; null unless it names a purse. */
export function parseConfig(reply) {
  const tags = readTags(reply);
  const bytes = tag => tags[tag] ?? [];
  if (bytes('4F').length < 5 || bytes('4F').length > 16) {
    return null;
  }
  return {
    aid: toHex(bytes('4F')),
    balanceCommand: isSafeBalanceCommand(bytes('11'))
      ? toHex(bytes('11'))
      : null,
    rideSfi: rideSfi(bytes('9F10')),
    info: {
      purse: bytes('50')[0] >> 4 ? 'POSTPAID' : 'PREPAID',
      issuer: toHex(bytes('43')),
      number: cardNumber(toHex(bytes('12'))),
      expiresOn: endOfMonth(bytes('5F24')),
      fareClass: HOLDER_CLASSES[bytes('45')[0]] ?? null,
      statedMax: null,
    },
  };
}

const PURSE_KINDS = { 0x0: 'PREPAID', 0xb: 'PASS' };

export const purseInfoOf = reply => toHex(readTags(reply).B0 ?? []);

/** The reply to selecting a purse; null unless it holds valid purse info. */
export function parsePurseInfo(reply) {
  const info = purseInfoOf(reply);
  const number = cardNumber(hexOf(info, PURSE_INFO.number));
  if (!holds(info, PURSE_INFO.maxBalance) || !number) {
    return null;
  }
  return {
    purse: PURSE_KINDS[numberOf(info, PURSE_INFO.cardType) >> 4] ?? 'POSTPAID',
    issuer: hexOf(info, PURSE_INFO.issuer),
    number,
    expiresOn: bcdDate(hexOf(info, PURSE_INFO.expiresOn)),
    fareClass: USER_CODES[numberOf(info, PURSE_INFO.userCode)] ?? null,
    statedMax: isBlank(hexOf(info, PURSE_INFO.maxBalance))
      ? null
      : numberOf(info, PURSE_INFO.maxBalance),
  };
}
