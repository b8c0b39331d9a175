import { readCard } from '../../core/card/index.js';
import { createSimulatedCard } from '../../core/simulator/index.js';
import { withBalanceAmong, withTapAmong } from './fares';

async function readAfterADay() {
  const card = createSimulatedCard({ balance: 10000 });
  card.ride({
    boardStop: '201-0000047',
    alightStop: '201-0000031',
    extraFare: 200,
  });
  card.ride({ mode: 'BUS', transfer: true });
  card.pay(2300);
  return readCard(card.enterField().transceive);
}

test('a fare names the stop where it was paid, and a purchase names none', async () => {
  const { txns, rides } = await readAfterADay();

  expect(
    txns.map(withTapAmong(rides)).map(({ amount, stop }) => [amount, stop]),
  ).toEqual([
    [2300, undefined],
    [200, '201-0000031'],
    [1550, '201-0000047'],
    [10000, undefined],
  ]);
});

test('a ride shows the balance after its last tap, and never a guess', async () => {
  const { txns, rides } = await readAfterADay();
  const balances = payments =>
    rides.map(withBalanceAmong(payments)).map(ride => ride.balanceAfter);

  expect(balances(txns)).toEqual([null, 8250]);
  expect(balances(txns.filter(txn => txn.amount !== 200))).toEqual([
    null,
    null,
  ]);
});
