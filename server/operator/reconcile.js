import pLimit from 'p-limit';
import * as v from 'valibot';
import { anyOf } from '../db/queries.js';
import { lookUpOrder } from '../payments/gateway.js';
import { providerCall } from '../providers/ask.js';
import { idIn } from './ids.js';

const LOOKUPS_AT_ONCE = 10;

const gatewayTransactions = providerCall('gateway', 'transactions', {
  parse: v.parser(
    v.array(
      v.object({ orderId: v.string(), amount: v.number(), status: v.string() }),
    ),
  ),
});

const selectPayments = ctx =>
  ctx.db
    .selectFrom('payments')
    .leftJoin('refunds', 'refunds.id', 'payments.rechargeId')
    .selectAll('payments')
    .select('refunds.route')
    .where('charged', '>', 0);

/** Those made or refunded in the span, and any others that the gateway lists. */
async function ourPayments(ctx, { from, until }, listedIds) {
  const during = column =>
    selectPayments(ctx).where(column, '>=', from).where(column, '<', until);
  const ourIds = listedIds.filter(id => idIn(id) === id);
  return during('payments.createdAt')
    .union(during('refunds.doneAt'))
    .union(selectPayments(ctx).where(anyOf('payments.id', ourIds)))
    .orderBy('createdAt')
    .execute();
}

const ourEntry = ({ status, route, charged }) => ({
  status: status === 'PAID' && route === 'METHOD' ? 'REFUNDED' : status,
  amount: charged,
});

const wonHeld = entry => (entry?.status === 'PAID' ? entry.amount : 0);

/**
 * Lists each order for which the gateway holds other money than our books say.
 * An adapter with `transactions` is asked once, which also shows orders that we
 * lack. Otherwise each of our payments is looked up.
 */
export async function compareWithGateway(ctx, span) {
  const hasList = Boolean(ctx.providers.gateway.transactions);
  const listed =
    hasList && (await gatewayTransactions(ctx, span).catch(() => null));
  const unmatched = new Map(
    (listed || []).map(entry => [entry.orderId, entry]),
  );
  const payments = await ourPayments(ctx, span, [...unmatched.keys()]);
  let unchecked = 0;

  async function differenceOf(payment) {
    const orderId = payment.id;
    const ours = ourEntry(payment);
    let theirs = unmatched.get(orderId);
    unmatched.delete(orderId);
    // The gateway may have booked it on another day.
    if (!theirs && (!listed || payment.status !== 'FAILED')) {
      // A gateway that is down is not waited for once per payment.
      const answer =
        unchecked < LOOKUPS_AT_ONCE && (await lookUpOrder(ctx, payment));
      if (!answer || answer.unanswered) {
        unchecked++;
        return [];
      }
      theirs = { status: answer.outcome, amount: payment.charged };
    }
    return wonHeld(ours) === wonHeld(theirs) ? [] : [{ orderId, ours, theirs }];
  }

  const limit = pLimit(LOOKUPS_AT_ONCE);
  const differing = await Promise.all(
    payments.map(payment => limit(differenceOf, payment)),
  );
  const strangers = [...unmatched.values()]
    .filter(wonHeld)
    .map(({ orderId, status, amount }) => ({
      orderId,
      ours: null,
      theirs: { status, amount },
    }));
  return {
    differences: [...differing.flat(), ...strangers],
    checked: payments.length - unchecked,
    unchecked,
    sawWholeBooks: Boolean(listed),
  };
}
