import { Refusal } from './refusal.js';

export const TEXT_LIMITS = { message: 100, name: 40, field: 200 };
export const CODE_LENGTH = 6;

// All that draws nothing: joiners, variation selectors, fillers, direction marks,
// the blank Braille cell, and every control but white space.
const INVISIBLE =
  /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]|(?!\s)\p{Cc}/gu;
const DASHES = /[\u2010-\u2015\u2212]/g;
// eslint-disable-next-line no-control-regex
const CONTROLS = /[\s\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]+/g;

/** Undoes what keyboards and pasting add: wide forms, odd dashes, invisible marks. */
const undecorated = text =>
  text.normalize('NFKC').replace(INVISIBLE, '').replace(DASHES, '-').trim();

export function plain(input) {
  const text = String(input ?? '');
  if (text.length > TEXT_LIMITS.field) {
    throw new Refusal('TEXT_TOO_LONG', { limit: TEXT_LIMITS.field });
  }
  const cleaned = undecorated(text);
  if (!cleaned) {
    throw new Refusal('REQUIRED');
  }
  return cleaned;
}

export const withoutSeparators = input => plain(input).replace(/[\s.-]/g, '');

export function parseDigits(input, lengths) {
  const digits = withoutSeparators(input);
  if (!/^\d*$/.test(digits)) {
    throw new Refusal('DIGITS_ONLY');
  }
  if (!lengths.includes(digits.length)) {
    throw new Refusal('WRONG_LENGTH', {
      expected:
        lengths.length > 2
          ? `${lengths[0]}–${lengths[lengths.length - 1]}`
          : lengths.join('/'),
      typed: digits.length,
    });
  }
  return digits;
}

export const parseOneTimeCode = input => parseDigits(input, [CODE_LENGTH]);

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/**
 * The digits in a code field whose text has changed from `before`. A pasted code
 * replaces what was typed, and may come in a whole message with other figures.
 */
export function codeAfterTyping(before, text) {
  const added = undecorated(
    text.startsWith(before) ? text.slice(before.length) : text,
  );
  const pasted =
    WHOLE_CODE.exec(added) ?? WHOLE_CODE.exec(added.replace(/\D/g, ''));
  const digits = pasted?.[0] ?? undecorated(text).replace(/\D/g, '');
  return digits.length > CODE_LENGTH ? parseOneTimeCode(digits) : digits;
}

/** A person's own words on one line; null when there are none. */
export function parseWords(input, limit) {
  const text = (input ?? '').normalize('NFC').replace(CONTROLS, ' ').trim();
  if ([...text].length > limit) {
    throw new Refusal('TEXT_TOO_LONG', { limit });
  }
  return undecorated(text) ? text : null;
}
