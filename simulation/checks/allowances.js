import { seoulMonth } from '../../core/rules/index.js';
import { indexBy, sum } from './books.js';

const USES = `select u.payee_id as "payeeId", r.id, r.amount, r.created_at as "begunAt", f.done_at as "refundedAt"
  from simulation.allowance_uses u
  join recharges r on r.id = u.recharge_id
  left join refunds f on f.id = r.id`;

/**
 * The most that a payer could have meant to allow at some time. A change counts
 * from when it is sent, and outdates all earlier ones once it is confirmed.
 */
function limitAt(changes, at) {
  const sent = changes.filter(({ sentAt }) => sentAt <= at);
  const since = sent.findLastIndex(({ confirmedAt }) => confirmedAt < at);
  return Math.max(
    0,
    ...sent.slice(Math.max(since, 0)).map(({ limit }) => limit),
  );
}

/** Returns how many payments allowances began. */
export function checkAllowances(world) {
  const uses = world.server.query(USES).rows;
  const usesOf = indexBy(uses, 'payeeId');
  const changesOf = indexBy(world.allowanceChanges, 'payeeId');
  for (const { id, payeeId, amount, begunAt } of uses) {
    const limit = limitAt(changesOf(payeeId), begunAt);
    const earlier = usesOf(payeeId).filter(
      use =>
        use.begunAt < begunAt &&
        seoulMonth(use.begunAt) === seoulMonth(begunAt) &&
        !(use.refundedAt && use.refundedAt <= begunAt) &&
        world.facts.ofRecharge(use.id).wasPaid,
    );
    if (limit === 0) {
      world.broke('no charge begins after a stop', id);
    } else if (sum(earlier) + amount > limit) {
      world.broke(
        'no allowance is passed',
        `${id}: ${sum(earlier)} + ${amount} of ${limit}`,
      );
    }
  }
  return uses.length;
}

export function checkBillingKeys(world) {
  const { rows } = world.server.query(
    `select id from sandbox.billing_keys
     where status = 'ACTIVE' and id not in (select order_id::text from saved_methods)`,
  );
  for (const { id } of rows) {
    world.broke('a billing key ends with its saved method', id);
  }
}
