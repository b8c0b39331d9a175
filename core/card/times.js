import { DAY, HOUR } from '../rules/dates.js';
import { hexAt, uintAt } from './bytes.js';

export const SEOUL_OFFSET_MS = 9 * HOUR;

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
  const wallClock = Date.UTC(year, month - 1, day, hour, minute, second);
  return new Date(wallClock - SEOUL_OFFSET_MS).toISOString();
}

/** BCD YYYYMMDD as 'YYYY-MM-DD'. */
export function bcdDate(bytes, offset) {
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(hexAt(bytes, offset, 4))?.slice(1);
  return parts && isDate(...parts.map(Number)) ? parts.join('-') : null;
}

/** BCD YYYYMMDDhhmmss. */
export function bcdTime(bytes, offset) {
  const parts = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/.exec(
    hexAt(bytes, offset, 7),
  );
  return parts && instant(...parts.slice(1).map(Number));
}

/** 33 bits: year since 2000 (7), month (4), day (5), hour (5), minute (6), second (6). */
export function packedTime(bytes, offset) {
  const date = uintAt(bytes, offset, 2);
  const time = uintAt(bytes, offset + 2, 3) >> 7;
  return instant(
    2000 + (date >> 9),
    (date >> 5) & 0x0f,
    date & 0x1f,
    time >> 12,
    (time >> 6) & 0x3f,
    time & 0x3f,
  );
}

export const BUSAN_EPOCH_MS = Date.UTC(2011, 10, 12);
const BUSAN_NO_TIME = [0, 0xfbf000];

/** 24 bits: days since 12 November 2011 (13), hour (5), minute (6). */
export function busanTime(bytes, offset) {
  const bits = uintAt(bytes, offset, 3);
  if (BUSAN_NO_TIME.includes(bits)) {
    return null;
  }
  const date = new Date(BUSAN_EPOCH_MS + (bits >> 11) * DAY);
  return instant(
    date.getUTCFullYear(),
    date.getUTCMonth() + 1,
    date.getUTCDate(),
    (bits >> 6) & 0x1f,
    bits & 0x3f,
    0,
  );
}
