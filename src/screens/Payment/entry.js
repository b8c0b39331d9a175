import { formatPhone, tryRule } from '../../../core/rules/index.js';

const PRINTED_IN_FOURS = ['number', 'pin'];
const LONGEST_CARD_NUMBER = 16;
const TIDY = { expiry: value => value, phone: formatPhone };

/** Spaces a long number as it is printed, unless the caret is somewhere within it. */
export function whileTyping({ name }, before, text) {
  const grows = text.startsWith(before) && /^[\d\s-]+$/.test(text);
  return grows && PRINTED_IN_FOURS.includes(name)
    ? text.replace(/\D/g, '').replace(/(\d{4})(?=\d)/g, '$1 ')
    : text;
}

/** How a field that was understood is shown once the user has left it. */
export function afterTyping({ name, parse }, text) {
  const { value } = tryRule(parse, text);
  return value && TIDY[name] ? TIDY[name](value) : text;
}

/** Whether more typing cannot mend this refusal, so that saying it now is no nagging. */
export function isPastMending({ code, values }, text) {
  const longest = () => Number(values.expected.match(/\d+$/)[0]);
  return (
    ['DIGITS_ONLY', 'PHONE_TOO_LONG', 'TEXT_TOO_LONG'].includes(code) ||
    (code === 'WRONG_LENGTH' && values.typed > longest()) ||
    (code === 'CARD_NUMBER_MISTYPED' &&
      text.replace(/\D/g, '').length === LONGEST_CARD_NUMBER)
  );
}
