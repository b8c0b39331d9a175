import { seoulMonth } from '../../core/rules/index.js';

/** The `count` months that end with this one, oldest first, quiet ones included. */
export function lastMonths(spending, count, now = new Date()) {
  const [year, thisMonth] = seoulMonth(now).split('-').map(Number);
  return Array.from({ length: count }, (_, index) => {
    const month = seoulMonth(Date.UTC(year, thisMonth - count + index));
    const total = spending.months.find(row => row.month === month)?.total ?? 0;
    return { month, total };
  });
}
