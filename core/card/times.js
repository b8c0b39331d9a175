import { HOUR } from '../rules/dates.js';

export const SEOUL_OFFSET_MS = 9 * HOUR;

/** A date whose UTC fields show the time in Seoul. */
export const wallClock = at => new Date(Date.parse(at) + SEOUL_OFFSET_MS);

export const daysInMonth = (year, month) =>
  new Date(Date.UTC(year, month, 0)).getUTCDate();

const isDate = (year, month, day) =>
  year >= 2000 &&
  year <= 2099 &&
  month >= 1 &&
  month <= 12 &&
  day >= 1 &&
  day <= daysInMonth(year, month);

/** Cards keep Korean wall-clock time with no zone. */
function instant(year, month, day, hour, minute, second) {
  if (!isDate(year, month, day) || hour > 23 || minute > 59 || second > 59) {
    return null;
  }
  const shown = Date.UTC(year, month - 1, day, hour, minute, second);
  return new Date(shown - SEOUL_OFFSET_MS).toISOString();
}

/** BCD YYYYMMDD as 'YYYY-MM-DD'. */
export function bcdDate(hex) {
  const fields = /^(\d{4})(\d\d)(\d\d)$/.exec(hex)?.slice(1);
  return fields && isDate(...fields.map(Number)) ? fields.join('-') : null;
}

/** BCD YYYYMMDDhhmmss. */
export function bcdTime(hex) {
  const match = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/.exec(hex);
  return match && instant(...match.slice(1).map(Number));
}

/** 33 bits: year since 2000 (7), month (4), day (5), hour (5), minute (6), second (6). */
export function packedTime(hex) {
  const date = parseInt(hex.slice(0, 4), 16);
  const time = parseInt(hex.slice(4, 10), 16) >> 7;
  return instant(
    2000 + (date >> 9),
    (date >> 5) & 0x0f,
    date & 0x1f,
    time >> 12,
    (time >> 6) & 0x3f,
    time & 0x3f,
  );
}

/** A `wallClock`'s date in 16 bits: year from 2000 (7), month (4), day (5). */
export const packedDate = clock =>
  ((clock.getUTCFullYear() - 2000) << 9) |
  ((clock.getUTCMonth() + 1) << 5) |
  clock.getUTCDate();

// What the empty date 2000-00-00 becomes: 30 November 1999.
const BUSAN_NO_TIME = 0xfbf000;

/**
 * 24 bits: year modulo 16 (4), month (4), day (5), hour (5), minute (6). The
 * year is the latest that is not after the year of the read.
 */
export function busanTime(bits, readAt) {
  if (bits === BUSAN_NO_TIME) {
    return null;
  }
  const readYear = wallClock(readAt).getUTCFullYear();
  return instant(
    readYear - ((readYear - (bits >> 20)) % 16),
    (bits >> 16) & 0x0f,
    (bits >> 11) & 0x1f,
    (bits >> 6) & 0x1f,
    bits & 0x3f,
    0,
  );
}
