import { escape } from 'node:querystring';

const HIDDEN = '[hidden]';
const MAX_READ = 2000;
const MAX_LENGTH = 300;
const MAX_CAUSES = 4;
const PUBLIC_FIELDS = ['type', 'method', 'language', 'operation', 'productId'];

// What a provider may quote that we did not send it, or sent in another form.
const PRIVATE = [
  // Credentials, by the word before them.
  /(?<=(?:key|secret|token|password|pin|name)["']?\s?[=:]\s?["']?)[^\s"'&,]+/gi,
  /(?<=\b(?:Bearer|Basic) )\S+/g,
  // An address's query, and a mail address or an address's password.
  /(?<=\w\?)\S+/g,
  /[^\s/@]{1,200}@\S+/g,
  // Keys and codes: long runs that are not a CONSTANT_NAME, and shorter ones with digits.
  /\b(?=[A-Z_]*[a-z\d])[\w+=-]{24,}/g,
  /\b(?=(?:[a-z_]*\d){2})\w{8,}/gi,
  // Four digits or more, however grouped. An HTTP status has three.
  /\d(?:[ ().*/-]{0,2}\d){3,}/g,
];

const stringsIn = value =>
  typeof value === 'string'
    ? [value]
    : Object.entries(value ?? {}).flatMap(([field, inner]) =>
        PUBLIC_FIELDS.includes(field) ? [] : stringsIn(inner),
      );

const asWholeWord = text =>
  new RegExp(`(?<![a-z\\d])${text.replace(/\W/g, '\\$&')}(?![a-z\\d])`, 'gi');

function describe(error, depth = 1) {
  const message = String(error?.message ?? error);
  const labels = [error?.status ?? error?.statusCode, error?.code].filter(
    label => label && !message.includes(label),
  );
  const own = [...labels, message].join(' ');
  return error?.cause && depth < MAX_CAUSES
    ? `${own}: ${describe(error.cause, depth + 1)}`
    : own;
}

/** Why a provider's call failed, without anything in `sent` or shaped like a number or a key. */
export function causeOf(error, sent) {
  const quoted = stringsIn(sent)
    .filter(text => text && text.length <= MAX_READ)
    .flatMap(text => [
      text,
      JSON.stringify(text).slice(1, -1),
      escape(text.toWellFormed()),
    ])
    .sort((a, b) => b.length - a.length)
    .map(asWholeWord);
  const hide = (text, pattern) => text.replace(pattern, HIDDEN);
  const unquoted = quoted.reduce(hide, describe(error)).slice(0, MAX_READ);
  return PRIVATE.reduce(hide, unquoted)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, MAX_LENGTH);
}
