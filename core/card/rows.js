import { datesFromTaps } from './dating.js';
import { halfRide } from './rides.js';

/** Turns newly read records into history rows, newest first. */
export function rowsFromLogs(logs, purse, earlierTxns) {
  const isSound = ({ kind, amount, balanceAfter }) =>
    kind &&
    amount <= purse.ceiling &&
    (purse.purse !== 'PREPAID' || balanceAfter <= purse.ceiling);
  const money = logs.money.filter(isSound);

  // Our own debits are known to have no tap, whatever their amount.
  const own = new Set(earlierTxns.filter(txn => txn.own).map(txn => txn.id));
  const payments = money.filter(
    ({ kind, key }) => kind === 'PAYMENT' && !own.has(key),
  );
  const dates = datesFromTaps(payments, logs.taps, logs.hasTurnedOver);

  const txns = [...money, ...logs.olderLoads.filter(isSound)]
    .filter(record => record.amount > 0)
    .map(({ key, kind, amount, balanceAfter, at }) => ({
      id: key,
      kind,
      amount,
      balanceAfter: purse.purse === 'PREPAID' ? balanceAfter : null,
      at: at ?? dates.get(key) ?? null,
    }));

  const paidAt = time =>
    payments.find(({ at }) => at && at === time)?.amount ?? null;
  // With no time in it, a tap can repeat byte for byte once journey numbers wrap.
  const idOf = tap =>
    tap.isTimeBlank ? `${tap.key}-${logs.cursor.counter}` : tap.key;
  const rides = logs.taps
    .filter(tap => tap.end)
    .map(tap => halfRide(tap, idOf(tap), tap.amount ?? paidAt(tap.at)));

  return { txns, rides };
}
