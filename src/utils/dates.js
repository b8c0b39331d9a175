import { after, DAY, seoulDay, seoulTime } from '../../core/rules/index.js';
import i18n from '../i18n';

// Everything is shown in Seoul time, as the cards and the fare gates keep it.
const say = (key, values) => i18n.t(`common.dates.${key}`, values);

function partsOf(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, day, month: say('months').split(' ')[month - 1] };
}

/** 'YYYY-MM' → "Jan" */
export const formatMonth = month => partsOf(month).month;

/** 'YYYY-MM' or 'YYYY-MM-DD' → "Jan 2027" */
export const formatMonthOfYear = date => say('monthOfYear', partsOf(date));

/** An instant or 'YYYY-MM-DD' → "Jan 6, 2027" */
export const formatDate = date => say('dayOfYear', partsOf(seoulDay(date)));

/** "Today", "Yesterday", "Jan 4", and with its year before this one. */
export function formatDay(instant, now = new Date()) {
  const day = seoulDay(instant);
  const today = seoulDay(now);
  if (day === today) {
    return say('today');
  }
  if (day === seoulDay(after(now, -DAY))) {
    return say('yesterday');
  }
  const thisYear = day.slice(0, 4) === today.slice(0, 4);
  return say(thisYear ? 'day' : 'dayOfYear', partsOf(day));
}

export const formatDateTime = (instant, now) =>
  say('dayAndTime', { day: formatDay(instant, now), time: seoulTime(instant) });

export const formatAsOf = (instant, now) =>
  say('asOf', {
    when: formatDateTime(instant, now).replace(/^Today|^Yesterday/, word =>
      word.toLowerCase(),
    ),
  });
