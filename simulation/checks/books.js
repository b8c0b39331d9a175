// Simulated cards record the sandbox issuer's writes under SAM ids that begin so.
export const OUR_TERMINAL = /^9999/;

const TABLES = {
  users: 'users',
  rewards: 'rewardEntries',
  requests: 'requests',
  recharges: 'recharges',
  payments: 'payments',
  refunds: 'refunds',
  orders: 'orders',
  vouchers: 'vouchers',
  attempts: 'cardAttempts',
  outbox: 'outbox',
  charges: 'sandbox.charges',
  stock: 'sandbox.stock',
};

export const sum = (rows, amountOf = row => row.amount) =>
  rows.reduce((total, row) => total + amountOf(row), 0);

/** Returns the function that gives the rows with a key. */
export function indexBy(rows, key) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[key])) {
      groups.set(row[key], []);
    }
    groups.get(row[key]).push(row);
  }
  return value => groups.get(value) ?? [];
}

/** Our tables, the providers' books, and `writes`: what our issuer did to the cards. */
export async function readBooks(db, cards) {
  const books = {};
  for (const [name, table] of Object.entries(TABLES)) {
    books[name] = await db.selectFrom(table).selectAll().execute();
  }
  const attemptsAt = indexBy(books.attempts, 'terminal');
  books.writes = cards.flatMap(card =>
    card
      .books()
      .filter(({ terminal }) => OUR_TERMINAL.test(terminal))
      .map(write => ({
        ...write,
        cardNumber: card.number,
        subjectId: attemptsAt(write.terminal)[0]?.subjectId,
      })),
  );
  // Not if it was given up and then found charged: that refund is claimed in the same step.
  const refundsOf = indexBy(books.refunds, 'id');
  books.wasPaid = ({ id, paidAt }) =>
    Boolean(paidAt) && Number(refundsOf(id)[0]?.createdAt) !== Number(paidAt);
  return books;
}
