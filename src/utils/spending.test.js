import { spendingByMonth } from '../../core/card/index.js';
import { newCard, readOn, seoul } from '../../core/card/testing/cards.js';
import { lastMonths } from './spending';

test('the last months run across New Year in Seoul, and those before the history are not zero', async () => {
  const card = newCard();
  card.ride({ at: seoul('12-30 08:00') });
  const spending = spendingByMonth(await readOn('01-01 00:30', card));

  expect(lastMonths(spending, 3, new Date(seoul('01-01 00:40')))).toMatchObject(
    [
      { month: '2026-11', total: null, complete: false },
      { month: '2026-12', total: 1550, complete: true },
      { month: '2027-01', total: 0, complete: true },
    ],
  );
});
