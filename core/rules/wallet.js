import { parseDate, seoulDay } from './dates.js';
import { Refusal } from './refusal.js';
import { parseDigits, parseWords, TEXT_LIMITS } from './typed.js';

export const WALLET_KINDS = ['MEMBERSHIP', 'COUPON'];
export const BARCODE_FORMATS = ['CODE128', 'QR', 'EAN13'];

export const WALLET_LIMITS = {
  items: 500,
  // Two phones may each fill the wallet offline.
  mergedItems: 1000,
  editsPerCall: 1000,
  // Any longer, and a phone's screen draws it too fine to scan.
  CODE128: 32,
  QR: 500,
};

export function parseWalletName(input) {
  const name = parseWords(input, TEXT_LIMITS.name);
  if (!name) {
    throw new Refusal('REQUIRED');
  }
  return name;
}

export const parseWalletExpiry = input =>
  input?.trim() ? parseDate(input) : null;

function parseEan13(input) {
  // A UPC-A is the EAN-13 that begins with 0, and has the same bars.
  const digits = parseDigits(input, [12, 13]).padStart(13, '0');
  const sum = [...digits].reduce(
    (total, digit, place) => total + digit * (place % 2 ? 3 : 1),
    0,
  );
  if (sum % 10 !== 0) {
    throw new Refusal('BARCODE_CHECK_DIGIT');
  }
  return digits;
}

// Beyond printable ASCII, one phone or the other draws nothing or draws "?".
const UNDRAWABLE = /[^ -~]/u;
const UNSEEN = /[\s\p{C}]/u;

/**
 * An EAN-13 loses its separators, and a Code 128 the spaces that pasting puts
 * around it. A QR code keeps every character.
 */
export function parseBarcode(typed, format) {
  if (format === 'EAN13') {
    return parseEan13(typed);
  }
  const input = format === 'CODE128' ? typed?.trim() : typed;
  if (!input?.trim()) {
    throw new Refusal('REQUIRED');
  }
  if (input.length > WALLET_LIMITS[format]) {
    throw new Refusal('TEXT_TOO_LONG', { limit: WALLET_LIMITS[format] });
  }
  const undrawable = UNDRAWABLE.exec(input);
  if (undrawable) {
    const [character] = undrawable;
    throw UNSEEN.test(character)
      ? new Refusal('BARCODE_HIDDEN_CHARACTER', { place: undrawable.index + 1 })
      : new Refusal('BARCODE_CHARACTER', { character });
  }
  return input;
}

/** `kind` and `format` are chosen from their lists; the rest is as typed. */
export const parseWalletItem = ({ kind, name, barcode, format, expiry }) => ({
  kind,
  name: parseWalletName(name),
  barcode: parseBarcode(barcode, format),
  format,
  expiry: parseWalletExpiry(expiry),
});

/** An item is good through its last day in Seoul. */
export const hasExpired = ({ expiry }, now) =>
  expiry !== null && expiry < seoulDay(now);

/**
 * The wallet after `edits`, worked out alike on the phone and the server. An edit
 * is {id, revision, replaces, fields}: it takes the place of the revision that its
 * author saw, and null `fields` delete. If that revision is gone, another phone got
 * there first: a delete then does nothing, and anything else is kept as well.
 */
export function applyWalletEdits(items, edits) {
  const wallet = [...items];
  for (const { id, revision, replaces, fields } of edits) {
    const place = wallet.findIndex(item => item.revision === replaces);
    if (place >= 0 && fields) {
      wallet[place] = { ...fields, id: wallet[place].id, revision };
    } else if (place >= 0) {
      wallet.splice(place, 1);
    } else if (fields) {
      const isTaken = wallet.some(item => item.id === id);
      wallet.push({ ...fields, id: isTaken ? revision : id, revision });
    }
  }
  return wallet;
}
