import { after, DAY, seoulDay, seoulTime } from '../../core/rules/index.js';
import i18n from '../i18n';

// Everything is shown in Seoul time, as the cards and the fare gates keep it.
const say = (key, values) => i18n.t(`common.dates.${key}`, values);

function partsOf(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, day, month: say('months').split(' ')[month - 1] };
}

/** 'YYYY-MM' or 'YYYY-MM-DD' → "Jan 2027" */
export const formatMonthOfYear = date => say('monthOfYear', partsOf(date));

/** An instant or 'YYYY-MM-DD' → "Jan 6, 2027" */
export const formatDate = date => say('dayOfYear', partsOf(seoulDay(date)));

/** "Jan 4", with its year before this one. */
export function formatShortDate(instant, now = new Date()) {
  const day = seoulDay(instant);
  const thisYear = day.slice(0, 4) === seoulDay(now).slice(0, 4);
  return say(thisYear ? 'day' : 'dayOfYear', partsOf(day));
}

function nearDayName(instant, now) {
  const day = seoulDay(instant);
  if (day === seoulDay(now)) {
    return say('today');
  }
  return day === seoulDay(after(now, -DAY)) ? say('yesterday') : null;
}

/** "Today", "Yesterday", or else the short date. */
export const formatDay = (instant, now = new Date()) =>
  nearDayName(instant, now) ?? formatShortDate(instant, now);

/** "Today · Thu, Jan 7" or "Mon, Jan 4". */
export function formatDayHeading(instant, now = new Date()) {
  const weekday =
    say('weekdays').split(' ')[new Date(seoulDay(instant)).getUTCDay()];
  const date = say('withWeekday', {
    weekday,
    date: formatShortDate(instant, now),
  });
  return [nearDayName(instant, now), date].filter(Boolean).join(' · ');
}

export const formatDateTime = (instant, now) =>
  say('dayAndTime', { day: formatDay(instant, now), time: seoulTime(instant) });

export const formatAsOf = (instant, now) =>
  say('asOf', {
    when: formatDateTime(instant, now).replace(/^Today|^Yesterday/, word =>
      word.toLowerCase(),
    ),
  });
