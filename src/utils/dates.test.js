import i18n from '../i18n';
import {
  formatAsOf,
  formatDate,
  formatDateTime,
  formatDayHeading,
} from './dates';

// Half past midnight on 6 January in Seoul, and still the 5th in UTC.
const NOW = new Date('2027-01-05T15:30:00Z');

test.each([
  ['2027-01-05T15:00:00Z', 'Today, 00:00', '오늘 00:00'],
  ['2027-01-05T14:59:00Z', 'Yesterday, 23:59', '어제 23:59'],
  ['2026-12-31T15:00:00Z', 'Jan 1, 00:00', '1월 1일 00:00'],
  ['2026-12-31T14:59:00Z', 'Dec 31, 2026, 23:59', '2026년 12월 31일 23:59'],
])('%s is shown in Seoul time', async (instant, english, korean) => {
  await i18n.changeLanguage('ko');
  expect(formatDateTime(instant, NOW)).toBe(korean);
  await i18n.changeLanguage('en');
  expect(formatDateTime(instant, NOW)).toBe(english);
});

test('"as of" reads as a phrase, and a plain date keeps its day', async () => {
  await i18n.changeLanguage('en');
  expect(formatAsOf(NOW, NOW)).toBe('As of today, 00:30');
  expect(formatDate('2030-03-01')).toBe('Mar 1, 2030');
});

test('a day’s heading names Seoul’s weekday', async () => {
  await i18n.changeLanguage('ko');
  expect(formatDayHeading(NOW, NOW)).toBe('오늘 · 1월 6일 수요일');
  await i18n.changeLanguage('en');
  expect(formatDayHeading('2026-12-27T15:00:00Z', NOW)).toBe(
    'Mon, Dec 28, 2026',
  );
});
