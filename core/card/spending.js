import { seoulMonth } from '../rules/dates.js';

/** Payments by Seoul month, oldest first. Months with none are left out. */
export function spendingByMonth({ txns }) {
  const totals = new Map();
  let undated = 0;
  for (const { at, amount } of txns.filter(txn => txn.kind === 'PAYMENT')) {
    if (at) {
      const month = seoulMonth(new Date(at));
      totals.set(month, (totals.get(month) ?? 0) + amount);
    } else {
      undated += amount;
    }
  }
  const months = [...totals.keys()]
    .sort()
    .map(month => ({ month, total: totals.get(month) }));
  return { months, undated };
}
