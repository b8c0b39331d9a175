import { newestFirst, toPage } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import * as s from '../http/schemas.js';
import { cardViewSchema, presentCard } from '../recharges/cards.js';
import { presentRecharge, selectRecharges } from '../recharges/view.js';
import {
  allowanceUsed,
  leftOf,
  payeeKeyOf,
  rechargesOfPayee,
  sumThisMonth,
} from '../transitions/payees.js';

const limits = { monthlyLimit: s.integer, used: s.integer, left: s.integer };
const personAndCard = { id: s.id, phone: s.string, ...cardViewSchema };

export const payeeSchema = s.object({
  ...personAndCard,
  name: s.orNull(s.string),
  revision: s.integer,
  monthTotal: s.integer,
  lastAmount: s.integer,
  allowance: s.orNull(
    s.object({ ...limits, savedMethodId: s.id, label: s.string }),
  ),
});

/** The same row as the card's owner sees it: no name, and nothing of the method. */
export const payerSchema = s.object({
  ...personAndCard,
  lastAmount: s.integer,
  allowance: s.orNull(s.object(limits)),
});

const paidFor = eb => rechargesOfPayee(eb).where('paidAt', 'is not', null);

/** The viewer's rows in which they are the `own` column, with the `other` person's number. */
const selectPayees = (ctx, { user }, own, other) =>
  ctx.db
    .selectFrom('payees')
    .innerJoin('users', 'users.id', other)
    .leftJoin('allowances', 'allowances.id', 'payees.id')
    .leftJoin('savedMethods', 'savedMethods.id', 'allowances.savedMethodId')
    .selectAll('payees')
    .select(eb => [
      'users.phone',
      'monthlyLimit',
      'savedMethodId',
      'label',
      allowanceUsed(ctx, eb),
      sumThisMonth(ctx, paidFor(eb), 'paidAt')
        .where('refundReason', 'is', null)
        .as('monthTotal'),
      paidFor(eb)
        .select('amount')
        .orderBy('seq', 'desc')
        .limit(1)
        .as('lastAmount'),
    ])
    .where(own, '=', user.id)
    .where('endedAt', 'is', null)
    .orderBy('payees.seq');

const payeesOf = (ctx, viewer) =>
  selectPayees(ctx, viewer, 'payees.payerId', 'payees.userId');

function present(ctx, { user }, row) {
  const { id, phone, name, revision, monthTotal, lastAmount } = row;
  const { monthlyLimit, used, savedMethodId, label } = row;
  const isPayer = row.payerId === user.id;
  return {
    id,
    phone,
    ...presentCard(ctx, row, row.userId, user.id),
    ...(isPayer && { name, revision, monthTotal }),
    lastAmount,
    allowance: monthlyLimit && {
      monthlyLimit,
      used,
      left: leftOf(row),
      ...(isPayer && { savedMethodId, label }),
    },
  };
}

const list = async (ctx, viewer, query) => ({
  items: (await query.execute()).map(row => present(ctx, viewer, row)),
});

export const listPayees = (ctx, viewer) =>
  list(ctx, viewer, payeesOf(ctx, viewer));

export const listPayers = (ctx, viewer) =>
  list(
    ctx,
    viewer,
    selectPayees(ctx, viewer, 'payees.userId', 'payees.payerId'),
  );

const ownPayee = async (ctx, viewer, id) =>
  orNotFound(
    await payeesOf(ctx, viewer).where('payees.id', '=', id).executeTakeFirst(),
  );

export const showPayee = async (ctx, viewer, id) =>
  present(ctx, viewer, await ownPayee(ctx, viewer, id));

export async function listPayeeRecharges(ctx, viewer, id, before) {
  const payee = await ownPayee(ctx, viewer, id);
  const query = selectRecharges(ctx.db)
    .where(eb => eb.and(payeeKeyOf(payee)))
    .where('status', '<>', 'FAILED');
  const rows = await newestFirst(query, 'recharges', before).execute();
  return toPage(rows, row => presentRecharge(ctx, viewer, row));
}
