import { drawUpAccounts } from './accounts.js';
import { indexBy, readBooks, sum } from './books.js';

const REQUEST_FOLLOWS = {
  PAID: 'PAID',
  LOADING: 'PAID',
  LOADED: 'LOADED',
  REFUNDED: 'EXPIRED',
};

function judgeAccount(account, caseIds, { broke, won }) {
  const { kind, subject, amount, taken, given, claim, cause } = account;
  const facts = `${kind} ${subject.id} of ${amount} is ${subject.status}: ${taken} taken, ${given} given`;
  const isPending = claim === 'PENDING';
  const withOperator = isPending && cause && caseIds.has(subject.id);
  const mayHold = withOperator ? amount : given;

  won.moved += given;
  won.withOperator += withOperator ? amount : 0;
  won.doubled += Math.max(0, given - taken);
  won.lost += Math.max(0, taken - Math.max(given, mayHold));

  if (given > taken || given > amount) {
    broke('nothing is given unpaid, refunded or twice', facts);
  } else if (taken > Math.max(given, mayHold)) {
    broke('every won taken is somewhere', facts);
  } else if (!isPending && given !== (claim === 'DONE' ? amount : 0)) {
    broke('a status tells the truth', facts);
  } else if (isPending && !withOperator) {
    broke('only operator cases remain', facts);
  }
  return withOperator ? [{ id: subject.id, ...account }] : [];
}

function judgeStrays({ charges, payments, writes }, { broke, won }) {
  const known = new Set(payments.map(({ id }) => id));
  for (const { orderId, amount, status } of charges) {
    if (status === 'PAID' && !known.has(orderId)) {
      won.lost += amount;
      broke('every won taken is somewhere', `charge ${orderId} is not ours`);
    }
  }
  for (const { subjectId, kind, amount, terminal } of writes) {
    if (!subjectId) {
      won[kind === 'RECHARGE' ? 'doubled' : 'lost'] += amount;
      broke('every write has its attempt', `${kind} at ${terminal}`);
    }
  }
}

function judgeRewardCash({ users, rewards }, { broke }) {
  const ledgerOf = indexBy(rewards, 'userId');
  for (const { id, rewardCash } of users) {
    let balance = 0;
    for (const { delta } of ledgerOf(id).sort((a, b) => a.seq - b.seq)) {
      balance += delta;
      if (balance < 0) {
        broke('reward cash is never negative', `user ${id}: ${balance}`);
      }
    }
    if (balance !== rewardCash) {
      const facts = `user ${id} has ${rewardCash}, the ledger ${balance}`;
      broke('reward cash equals its ledger', facts);
    }
  }
}

function judgeRequests({ requests, recharges, wasPaid }, { broke }) {
  const rechargesOf = indexBy(recharges, 'requestId');
  for (const { id, status } of requests) {
    const paid = rechargesOf(id).filter(wasPaid);
    const isInStep = paid[0]
      ? status === REQUEST_FOLLOWS[paid[0].status]
      : !['PAID', 'LOADED'].includes(status);
    if (paid.length > 1 || !isInStep) {
      const payments = paid.map(recharge => recharge.status);
      broke(
        'a request follows its one payment',
        `${id} ${status} [${payments}]`,
      );
    }
  }
}

/**
 * Judges a sandbox database that nothing is writing to, by the gateway's, the
 * supplier's and the cards' own books.
 *
 * db: a Kysely handle, such as `ctx.db`
 * cards: every card that was written to, each `{number, books()}`
 * cases: the result of `listCases`, once everything has had time to settle
 *
 * Resolves to `{problems: [{rule, detail}], won: {moved, lost, doubled,
 * withOperator}, paid, withOperator: [{id, cause}], accounts, books}`.
 */
export async function judge({ db, cards, cases }) {
  const books = await readBooks(db, cards);
  const accounts = drawUpAccounts(books);
  const problems = [];
  const won = { moved: 0, lost: 0, doubled: 0, withOperator: 0 };
  const court = {
    won,
    broke: (rule, detail) => problems.push({ rule, detail }),
  };
  const caseIds = new Set(cases.map(({ id }) => id));

  const withOperator = accounts.flatMap(account =>
    judgeAccount(account, caseIds, court),
  );
  judgeStrays(books, court);
  judgeRewardCash(books, court);
  judgeRequests(books, court);
  const paid = sum(accounts, ({ subject }) =>
    subject.paidAt || subject.attemptId ? 1 : 0,
  );
  return { problems, won, paid, withOperator, accounts, books };
}
