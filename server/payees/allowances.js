import { sql } from 'kysely';
import {
  onlyLowers,
  parseMonthlyLimit,
  Refusal,
} from '../../core/rules/index.js';
import { hasBlocked } from '../blocks/blocks.js';
import { findById } from '../db/queries.js';
import { allowanceChoice } from '../payments/choice.js';
import { spendQuota } from '../quotas.js';
import { requireOwnSavedMethod } from '../savedMethods/savedMethods.js';
import { findAllowance, findPayeeOf } from '../transitions/payees.js';
import { isPayer, lockPayee } from './lock.js';
import { openPaymentFor } from './payFor.js';

// A day's cap. Each use costs a text and a gateway call, and the monthly limit
// does not bound those, since a refund restores it.
const USES = { name: 'ALLOWANCE_USES', limit: 20 };

// A call that arrives late names an older revision, and so cannot undo a stop.
const raiseRevisions = (trx, columns) =>
  trx
    .updateTable('payees')
    .set(eb => ({ revision: eb('revision', '+', 1) }))
    .where(eb => eb.and(columns))
    .returning('id')
    .execute();

/** Ends the allowances of the payees that have these columns. The payer is locked. */
export async function clearAllowances(trx, columns) {
  for (const { id } of await raiseRevisions(trx, columns)) {
    await trx.deleteFrom('allowances').where('id', '=', id).execute();
  }
}

/** Setting or raising one needs the sign-in that saved its method. */
export const setAllowance = (ctx, caller, id, body) =>
  ctx.transaction(async trx => {
    const monthlyLimit = parseMonthlyLimit(body.monthlyLimit);
    const { payee, payer, owner } = await lockPayee(trx, id, caller, isPayer);
    if (await hasBlocked(ctx, trx, payer, owner.phone)) {
      throw new Refusal('PAYEE_BLOCKED');
    }
    const { savedMethodId, revision = payee.revision } = body;
    const wanted = { id, monthlyLimit, savedMethodId };
    if (!onlyLowers(await findById(trx, 'allowances', id), wanted)) {
      await requireOwnSavedMethod(ctx, trx, caller, savedMethodId);
      if (revision !== payee.revision) {
        throw new Refusal('ALLOWANCE_CHANGED');
      }
    }
    await raiseRevisions(trx, { id });
    await trx
      .insertInto('allowances')
      .values(wanted)
      .onConflict(conflict => conflict.column('id').doUpdateSet(wanted))
      .execute();
  });

export const stopAllowance = (ctx, caller, id) =>
  ctx.transaction(async trx => {
    await lockPayee(trx, id, caller, isPayer);
    await clearAllowances(trx, { id });
  });

/** Runs `work`, or undoes its writes and resolves to nothing if it is refused. */
async function unlessRefused(trx, work) {
  await sql`savepoint allowance`.execute(trx);
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    await sql`rollback to savepoint allowance`.execute(trx);
    return undefined;
  }
}

/**
 * Opens the payment of a request that an allowance covers: pass the result, if any,
 * to `charge` after the commit. Both people are locked, as they are for each change
 * to an allowance, and the new recharge counts against it from this transaction on.
 */
export async function openAllowancePayment(
  ctx,
  trx,
  request,
  { owner, payer },
) {
  const { id: requestId, cardNumber, amount } = request;
  const key = { payerId: payer.id, userId: owner.id, cardNumber };
  const payee = await findPayeeOf(trx, key);
  const allowance = payee && (await findAllowance(ctx, trx, payee));
  if (!allowance || amount > allowance.left) {
    return undefined;
  }
  return unlessRefused(trx, async () => {
    await spendQuota(ctx, trx, USES, payee.id);
    const choice = await allowanceChoice(ctx, trx, allowance.savedMethodId);
    return openPaymentFor(
      ctx,
      trx,
      { owner, payer, card: request, requestId, amount, byAllowance: true },
      { ...choice, paymentId: ctx.random.uuid() },
    );
  });
}
