import { sql } from 'kysely';
import { seoulInstant, seoulMonth } from '../../core/rules/index.js';
import * as s from '../http/schemas.js';

// A payee is a payer, a person and a card. A recharge has the same three columns.
export const payeeKeyOf = ({ payerId, userId, cardNumber }) => ({
  payerId,
  userId,
  cardNumber,
});

export const findPayeeOf = (db, recharge) =>
  db
    .selectFrom('payees')
    .selectAll()
    .where(eb => eb.and(payeeKeyOf(recharge)))
    .executeTakeFirst();

/** One that was ended starts again, under the name that it had. */
export const rememberPayee = (ctx, trx, recharge) =>
  trx
    .insertInto('payees')
    .values({
      ...payeeKeyOf(recharge),
      id: ctx.random.uuid(),
      cardType: recharge.cardType,
      cardMaxBalance: recharge.cardMaxBalance,
    })
    .onConflict(conflict =>
      conflict
        .columns(['payerId', 'userId', 'cardNumber'])
        .doUpdateSet({ endedAt: null }),
    )
    .execute();

/** In a query on payees, the recharges paid by that payer for that person and card. */
export const rechargesOfPayee = eb =>
  eb
    .selectFrom('recharges')
    .whereRef('recharges.payerId', '=', 'payees.payerId')
    .whereRef('recharges.userId', '=', 'payees.userId')
    .whereRef('recharges.cardNumber', '=', 'payees.cardNumber');

/** Adds up those of `recharges` whose time in `column` is in this Seoul month. */
export const sumThisMonth = (ctx, recharges, column) =>
  recharges
    .select(sql`coalesce(sum(amount), 0)`.as('sum'))
    .where(column, '>=', seoulInstant(`${seoulMonth(ctx.now())}-01`));

/** A pending payment counts against an allowance, and a finished refund gives it back. */
export const allowanceUsed = (ctx, eb) =>
  sumThisMonth(ctx, rechargesOfPayee(eb), 'recharges.createdAt')
    .where('byAllowance', '=', true)
    .where('recharges.status', 'not in', ['FAILED', 'REFUNDED'])
    .as('used');

export const leftOf = ({ monthlyLimit, used }) =>
  Math.max(0, monthlyLimit - used);

/** The payee's allowance, if any, with what is `left` of it this month. */
export async function findAllowance(ctx, db, payee) {
  const allowance = await db
    .selectFrom('payees')
    .innerJoin('allowances', 'allowances.id', 'payees.id')
    .selectAll('allowances')
    .select(eb => allowanceUsed(ctx, eb))
    .where('payees.id', '=', payee.id)
    .executeTakeFirst();
  return allowance && { ...allowance, left: leftOf(allowance) };
}

/** Selects who the two people are, for a recharge that one paid for the other. */
export const otherPartyOf = sql`
  case when recharges.payer_id <> recharges.user_id then jsonb_build_object(
    'owner', (select phone from users where id = recharges.user_id),
    'payer', (select phone from users where id = recharges.payer_id),
    'name', (select name from payees p
             where (p.payer_id, p.user_id, p.card_number)
                 = (recharges.payer_id, recharges.user_id, recharges.card_number))
  ) end`.as('parties');

export const otherPartySchema = s.orNull(
  s.object({ phone: s.orNull(s.string), name: s.orNull(s.string) }),
);

/** The payer's name for a payee is shown to the payer alone. */
export function presentOtherParty({ parties, payerId }, viewer) {
  if (!parties) {
    return null;
  }
  return payerId === viewer.id
    ? { phone: parties.owner, name: parties.name }
    : { phone: parties.payer, name: null };
}
