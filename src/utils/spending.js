import { spendingIn } from '../../core/card/index.js';
import { seoulMonth } from '../../core/rules/index.js';

/** The `count` months that end with this one, oldest first. One of which nothing is known has a null `total`. */
export function lastMonths(spending, count, now = new Date()) {
  const [year, thisMonth] = seoulMonth(now).split('-').map(Number);
  return Array.from({ length: count }, (_, index) =>
    spendingIn(
      spending,
      seoulMonth(Date.UTC(year, thisMonth - count + index)),
      now,
    ),
  );
}
