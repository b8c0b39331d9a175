// The payer's page loads this file in the browser, so it imports nothing.

const IN_FOURS = '#### #### #### ####';

/**
 * How a field's digits are printed. `pattern` applies only `when` the digits match,
 * and text that matches `full` cannot go on, so the focus may.
 */
const LAYOUTS = {
  sixteen: { pattern: IN_FOURS, full: /^(\d{4} ){3}\d{4}$/ },
  // The last group has four digits on a phone and six on paper.
  certificate: { pattern: IN_FOURS },
  // "20" is the start of a four-digit year.
  expiry: {
    pattern: '##/##',
    when: /^(0|1[0-2])/,
    full: /^\d\d?\/(?!20$)(20)?\d\d$/,
  },
  twoDigits: { pattern: '##', full: /^\d\d$/ },
  // Up to eight digits may be a date of birth.
  business: { pattern: '###-##-#####', when: /^\d{9}/ },
  mobile: { pattern: '###-####-####', when: /^010/, full: /^010(-\d{4}){2}$/ },
  resident: { pattern: '######-#' },
};

const digitsOf = text => text.replace(/\D/g, '');

/** How many digits stand before each separator. */
const breaksIn = text =>
  [...text.matchAll(/[^\d#]+/g)].map(
    ({ index }) => text.slice(0, index).replace(/[^\d#]/g, '').length,
  );

/**
 * Groups the digits of a text that has just grown from `before`. It is left alone
 * when edited within, which would move the caret, and when the user's own separators
 * may mean something, as in 3/35.
 */
export function groupAsTyped(layout, before, text) {
  const { pattern, when = /^/ } = LAYOUTS[layout] ?? {};
  const digits = digitsOf(text);
  const canGroup =
    pattern &&
    text.startsWith(before) &&
    /^\d([\d\s/-]*\d)?$/.test(text) &&
    when.test(digits) &&
    breaksIn(text).every(place => breaksIn(pattern).includes(place));
  if (!canGroup) {
    return text;
  }
  const separators = pattern.split('#');
  return [...digits]
    .map((digit, place) => (separators[place] ?? '') + digit)
    .join('');
}

export const isFullyTyped = (layout, text) =>
  Boolean(LAYOUTS[layout]?.full?.test(text));
