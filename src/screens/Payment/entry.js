import { formatPhone, tryRule } from '../../../core/rules/index.js';

const LONGEST_CARD_NUMBER = 16;
const TIDY = { expiry: value => value, phone: formatPhone };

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
