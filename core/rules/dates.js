import { Refusal } from './refusal.js';
import { plain, withoutSeparators } from './typed.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const after = (instant, span) => new Date(+instant + span);

// Korea keeps no summer time, so a fixed offset is exact.
const seoulClock = instant => after(new Date(instant), 9 * HOUR).toISOString();

export const seoulMonth = instant => seoulClock(instant).slice(0, 7);
export const seoulDay = instant => seoulClock(instant).slice(0, 10);
export const seoulTime = instant => seoulClock(instant).slice(11, 16);
export const seoulInstant = (day, time = '00:00:00') =>
  new Date(`${day}T${time}+09:00`);

function calendarDate(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  if (
    date.getUTCFullYear() !== +year ||
    date.getUTCMonth() !== month - 1 ||
    date.getUTCDate() !== +day
  ) {
    throw new Refusal('NO_SUCH_DATE');
  }
  return date.toISOString().slice(0, 10);
}

const YEAR_FIRST = /^(\d{4})[\s./년-]+(\d{1,2})[\s./월-]+(\d{1,2})\s*[.일]?$/;

/** Year first only: 03/01/2030 is two different days to different people. */
export function parseDate(input) {
  const text = plain(input);
  const match = YEAR_FIRST.exec(text) ?? /^(20\d\d)(\d\d)(\d\d)$/.exec(text);
  if (!match) {
    throw new Refusal('DATE_YEAR_FIRST');
  }
  return calendarDate(match[1], match[2], match[3]);
}

/** YYMMDD, as Korean card companies ask for it. */
export function parseBirthDate(input) {
  const text = plain(input);
  const digits = withoutSeparators(text);
  const match =
    YEAR_FIRST.exec(text) ?? /^((?:19|20)?\d\d)(\d\d)(\d\d)$/.exec(digits);
  if (!match) {
    throw new Refusal('BIRTH_DATE_FORMAT');
  }
  const date = calendarDate(match[1].padStart(4, '20'), match[2], match[3]);
  return date.slice(2).replace(/-/g, '');
}

export function parseCardExpiry(input) {
  const text = plain(input);
  const match =
    /^(\d{1,2})[\s./-]+(?:20)?(\d\d)$/.exec(text) ??
    /^(\d\d?)(\d\d)$/.exec(text) ??
    /^(\d\d)20(\d\d)$/.exec(text);
  if (!match) {
    throw new Refusal('EXPIRY_FORMAT');
  }
  if (+match[1] < 1 || +match[1] > 12) {
    throw new Refusal('EXPIRY_MONTH');
  }
  return `${match[1].padStart(2, '0')}/${match[2]}`;
}
