const DIGIT = '[0-9０-９]';
// What people, address books, URLs and JSON put between the digits of a number.
const GAP =
  '(?:[\\s.,/_()*·\\-\\u200b-\\u2015\\u202a-\\u202e\\u2060-\\u2069\\u2212\\u30fc\\u3161\\uff08-\\uff0f]|%2[0dD]|\\\\[nrt])';

// Eight digits is a mobile number without its 010. A card's replies hold its number.
const PRIVATE = new RegExp(
  `[0-9A-Fa-f]{16,}(?:${GAP}{0,3}${DIGIT})*|${DIGIT}(?:${GAP}{0,3}${DIGIT}){7,}`,
  'g',
);

export const REMOVED = '[removed]';

/** Removes whatever could be a phone number or a card number. */
export const scrub = text => String(text).replace(PRIVATE, REMOVED);

/** A copy with nothing but the scrubbed name, code, message and stack. */
export function scrubError(error) {
  const code = error?.code && error.code !== error.message ? error.code : null;
  const message = [code, error?.message ?? String(error)].filter(Boolean);
  const copy = new Error(scrub(message.join(': ')));
  copy.name = scrub(error?.name ?? 'Error');
  copy.stack = scrub(error?.stack ?? copy.stack);
  return copy;
}
