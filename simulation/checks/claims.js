// Judges each stage that a phone shows by the gateway's, the supplier's and the cards' own books.
import { OUR_TERMINAL } from './books.js';

const RECHARGE = `select p.id as "paymentId", p.charged, c.status as charge, f.route,
    (select array_agg(terminal) from card_attempts where subject_id = r.id) as terminals
  from recharges r
  left join payments p on p.id = coalesce($2, r.payment_id)
  left join sandbox.charges c on c.order_id = p.id::text
  left join refunds f on f.id = r.id
  where r.id = $1`;
const ORDER = `select
    (select array_agg(terminal) from card_attempts where subject_id = $1) as terminals,
    (select array_agg(reason) from reward_entries where source_id = $1) as rewards,
    (select code from sandbox.stock where order_id = $1::text and status <> 'RELEASED') as code,
    (select refusal from orders where id = $1) as refusal`;

/** What has in fact become of the money, whatever our own statuses say. */
export function createFacts(world) {
  const row = (text, ...values) => world.server.query(text, values).rows[0];
  const isWritten = terminals =>
    world.cards.some(card =>
      card
        .books()
        .some(
          ({ terminal }) =>
            OUR_TERMINAL.test(terminal) && terminals?.includes(terminal),
        ),
    );

  return {
    ofRecharge(id, paymentId = null) {
      const { charged, charge, route, terminals } = row(
        RECHARGE,
        id,
        paymentId,
      );
      return {
        wasPaid: charged === 0 || ['PAID', 'REFUNDED'].includes(charge),
        isWritten: isWritten(terminals),
        isBack: charge !== 'PAID' || ['REWARD_CASH', 'OUTSIDE'].includes(route),
      };
    },
    ofOrder(id) {
      const { terminals, rewards, code, refusal } = row(ORDER, id);
      return {
        wasPaid: isWritten(terminals) || Boolean(rewards?.includes('SPEND')),
        isWritten: isWritten(terminals),
        isBack: rewards?.includes('REFUND') || refusal === 'ORDER_REPAID',
        code,
      };
    },
    keyDidSomething: key =>
      Boolean(row('select from simulation.claims where key = $1', key)),
  };
}

const paid = facts => facts.wasPaid;
const neverLoaded = facts => !facts.isWritten;

// `now` must hold when the stage is first shown, and `always` still at the end of the run.
const RECHARGE_CLAIMS = {
  FAILED: {
    // That refusal says only that any charge was returned.
    always: (facts, { refusal }) =>
      refusal?.code === 'PAYMENT_REVERSED' ? facts.isBack : !facts.wasPaid,
  },
  READY: { now: paid },
  UNCONFIRMED: { now: paid },
  LOADED: { now: facts => facts.isWritten },
  REFUNDING: { now: paid, always: neverLoaded },
  REFUNDED: {
    now: facts => facts.wasPaid && facts.isBack,
    always: neverLoaded,
  },
};
const ORDER_CLAIMS = {
  FAILED: { always: facts => !facts.wasPaid },
  ISSUING: { now: paid },
  ISSUED: {
    now: (facts, { voucher }) => facts.wasPaid && facts.code === voucher.code,
  },
  REFUNDED: { now: facts => facts.wasPaid && facts.isBack },
};
const ON_THE_CARD = { now: facts => facts.isWritten };
const NEVER_ARRIVED = { always: facts => !facts.keyDidSomething };

export function createClaims(world) {
  const seen = new Set();
  const lasting = [];

  function claimOf({
    id,
    key,
    kind,
    stage,
    payment,
    rechargeId,
    proofPending,
  }) {
    const { facts } = world;
    if (id === key) {
      const factsOf = () => ({ keyDidSomething: facts.keyDidSomething(key) });
      return { factsOf, ...(stage === 'FAILED' && NEVER_ARRIVED) };
    }
    if (kind === 'REQUEST') {
      const factsOf = () => facts.ofRecharge(rechargeId);
      return { factsOf, ...(rechargeId && RECHARGE_CLAIMS[stage]) };
    }
    const [claims, factsOf] =
      kind === 'ORDER'
        ? [ORDER_CLAIMS, () => facts.ofOrder(id)]
        : [RECHARGE_CLAIMS, () => facts.ofRecharge(id, payment?.id)];
    return { factsOf, ...(proofPending ? ON_THE_CARD : claims[stage]) };
  }

  return {
    /** `shown` says which phone shows this Item, and as what. */
    add(item, shown) {
      const name = `${shown} ${item.payment?.id} ${item.proofPending}`;
      if (seen.has(name)) {
        return;
      }
      seen.add(name);
      world.statements++;
      const { factsOf, now, always } = claimOf(item);
      const check = holds => () => {
        if (holds && !holds(factsOf(), item)) {
          const facts = JSON.stringify(factsOf());
          world.saidFalsely(
            'a stage agrees with the books',
            `${shown}: ${facts}`,
          );
        }
      };
      check(now)();
      lasting.push(check(always));
    },
    checkLasting: () => lasting.forEach(check => check()),
  };
}
