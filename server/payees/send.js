import { sql } from 'kysely';
import { after, DAY, parseRechargeAmount } from '../../core/rules/index.js';
import { readChoice } from '../payments/choice.js';
import { startPayment } from '../payments/open.js';
import { isPayer, lockPayee } from './lock.js';
import { openPaymentFor } from './payFor.js';

/**
 * The card is not at hand, so its room is judged by the last balance that we heard.
 * One more than a day old says nothing, and the tap checks again in any case.
 */
async function recentBalance(ctx, db, { userId, cardNumber }) {
  const heardAt = sql`coalesce(loaded_at, created_at)`;
  const latest = await db
    .selectFrom('recharges')
    .select(sql`coalesce(balance_after, card_balance)`.as('balance'))
    .where(eb => eb.and({ userId, cardNumber }))
    .where(heardAt, '>', after(ctx.now(), -DAY))
    .orderBy(heardAt, 'desc')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.balance ?? 0;
}

/** Pays for a recharge of a payee's card, unasked. */
export function sendRecharge(ctx, caller, id, body, commit) {
  const amount = parseRechargeAmount(body.amount);
  return startPayment(ctx, commit, async (trx, paymentId) => {
    const { payee, owner, payer } = await lockPayee(trx, id, caller, isPayer);
    const choice = await readChoice(ctx, trx, caller, body);
    const card = {
      ...payee,
      cardBalance: await recentBalance(ctx, trx, payee),
    };
    const order = { owner, payer, card, amount };
    return openPaymentFor(ctx, trx, order, { ...choice, paymentId });
  });
}
