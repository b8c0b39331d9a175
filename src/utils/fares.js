// A card logs a fare twice, as a payment and as a tap, and only their shared
// time ties the two. Each function indexes once and returns a look-up.

/** txn → the same txn with the `mode` and `stop` of its tap, where it has one. */
export function withTapAmong(rides) {
  const ridesByTime = new Map();
  for (const ride of rides) {
    ridesByTime.set(ride.boardAt, ride).set(ride.alightAt, ride);
  }
  return txn => {
    const isFare = txn.at && txn.kind === 'PAYMENT' && !txn.own;
    const ride = isFare && ridesByTime.get(txn.at);
    if (!ride) {
      return txn;
    }
    const stop = ride.boardAt === txn.at ? ride.boardStop : ride.alightStop;
    return { ...txn, mode: ride.mode, stop };
  };
}

/** ride → the same ride with its `balanceAfter`: null unless payments add up to its fare. */
export function withBalanceAmong(txns) {
  const paymentsByTime = new Map(
    txns
      .filter(txn => txn.at && txn.kind === 'PAYMENT')
      .map(txn => [txn.at, txn]),
  );
  return ride => {
    const payments = [ride.alightAt, ride.boardAt]
      .map(at => paymentsByTime.get(at))
      .filter(Boolean);
    const paid = payments.reduce((sum, { amount }) => sum + amount, 0);
    const isWhole = paid > 0 && paid === ride.fare;
    return { ...ride, balanceAfter: isWhole ? payments[0].balanceAfter : null };
  };
}
