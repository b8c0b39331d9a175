// Checks that need to know what the people meant and saw, which no book records.
import { seoulDay } from '../../core/rules/index.js';
import { indexBy } from './books.js';

const AD_REWARD = 20;

export function checkShownWrite(world, shown) {
  const card = world.cards.find(({ number }) => number === shown.number);
  const facts = ['kind', 'amount', 'terminal', 'balanceAfter'];
  if (!card.books().some(row => facts.every(key => row[key] === shown[key]))) {
    world.broke('the app shows only what the card did', JSON.stringify(shown));
  }
}

/** Returns the won that were taken beyond the once that each wish allows. */
export function checkIntents(world, { accounts, books }) {
  const charged = new Map([
    ...books.recharges
      .filter(books.wasPaid)
      .map(({ paymentId, amount }) => [paymentId, amount]),
    ...accounts
      .filter(({ kind, taken }) => kind === 'order' && taken > 0)
      .map(({ subject, taken }) => [subject.id, taken]),
  ]);
  const claims = world.server.query('select * from simulation.claims').rows;
  const firstOf = new Map();
  let doubled = 0;
  for (const { key, subject_id: id } of claims) {
    const intent = world.intentOfKey.get(key);
    if (intent && charged.has(id) && firstOf.has(intent)) {
      doubled += charged.get(id);
      world.broke('one wish is charged once', `${firstOf.get(intent)}, ${id}`);
    } else if (charged.has(id)) {
      firstOf.set(intent, id);
    }
    // A code's key names the same payment again.
    charged.delete(id);
  }
  return doubled;
}

export function checkEarnings(world, { books }) {
  const earned = indexBy(books.rewards, 'reason');
  const days = earned('CHECKIN').map(
    ({ userId, at }) => `${world.phoneOfUser.get(userId)} ${seoulDay(at)}`,
  );
  if (new Set(days).size < days.length) {
    world.broke('one check-in for a number and a day', days.join(', '));
  }
  const ads = earned('AD').filter(({ delta }) => delta === AD_REWARD).length;
  if (ads > world.adTickets.size) {
    world.broke('one reward for an ad', `${ads} for ${world.adTickets.size}`);
  }
}

/** `seen` is what each living account was last shown as waiting. */
export function checkCasesAreShown(world, { withOperator, books }, seen) {
  const userOf = indexBy(books.users, 'id');
  for (const { id, subject } of withOperator) {
    const isShown = seen.some(
      row => row.id === id && row.stage === 'IN_REVIEW',
    );
    if (
      !isShown &&
      !userOf(subject.refundReason ? subject.payerId : subject.userId)[0]
        .deletedAt
    ) {
      world.broke('an operator case is shown to its owner', id);
    }
  }
}
