import { formatWon } from '../../core/rules/index.js';
import { findById, insertRow } from '../db/queries.js';
import {
  closePayment,
  keepAsLoaded,
  repayRefund,
  retryCancel,
  retryRefund,
} from '../payments/review.js';
import { decideDebit, repayOrder } from '../shop/review.js';
import { decideLoad } from '../taps/review.js';
import { findCase } from './cases.js';
import { idIn } from './ids.js';

const ROUTES = { 'reward-cash': 'REWARD_CASH', outside: 'OUTSIDE' };

// For each kind of case, its outcomes. Each resolves to whether it ended the case.
const OUTCOMES = {
  LOAD: {
    loaded: (ctx, { id }, record) =>
      decideLoad(ctx, id, { landed: true }, record),
    refunded: (ctx, { id }, record) =>
      decideLoad(ctx, id, { landed: false }, record),
  },

  DEBIT: {
    loaded: (ctx, { id }, record) =>
      decideDebit(ctx, id, { landed: true }, record),
    refunded: (ctx, { id }, record) =>
      decideDebit(ctx, id, { landed: false }, record),
  },

  REFUND: {
    loaded: (ctx, { id }, record) => keepAsLoaded(ctx, id, record),
    refunded: (ctx, { id, route }, record) =>
      route
        ? repayRefund(ctx, id, route, record)
        : retryRefund(ctx, id, record),
  },

  PAYMENT: {
    refunded: (ctx, { id, route }, record) =>
      route
        ? closePayment(ctx, id, { wasCharged: true }, record)
        : retryCancel(ctx, id, record),
    'not-charged': (ctx, { id }, record) =>
      closePayment(ctx, id, { wasCharged: false }, record),
  },

  VOUCHER: {
    refunded: (ctx, { id, route }, record) =>
      repayOrder(ctx, id, route, record),
  },
};

const ROUTES_BY_KIND = {
  REFUND: ['reward-cash', 'outside'],
  VOUCHER: ['reward-cash', 'outside'],
  PAYMENT: ['outside'],
};

function routeFor({ kind, phone }, { outcome, route }) {
  if (
    route &&
    !(outcome === 'refunded' && ROUTES_BY_KIND[kind]?.includes(route))
  ) {
    throw new Error(
      `A ${kind} case cannot be ${outcome} with --route ${route}.`,
    );
  }
  const chosen = ROUTES[route] ?? (kind === 'VOUCHER' ? 'REWARD_CASH' : null);
  if (chosen === 'REWARD_CASH' && !phone) {
    throw new Error(
      'This account is deleted, so it cannot take reward cash. Repay the customer yourself and add --route outside.',
    );
  }
  return chosen;
}

async function whyStillOpen(ctx, { id, kind, byGateway }, route) {
  if ((await findCase(ctx, id))?.kind !== kind) {
    return 'That case has just settled by itself. See how with `find`.';
  }
  if (kind === 'PAYMENT') {
    return `The gateway does not answer. Look up order ${id} in its own records. Resolve this as not-charged, or return the charge there and add --route outside.`;
  }
  const refund = await findById(ctx.db, 'refunds', id);
  const owed = formatWon(byGateway);
  return refund?.refused && !route
    ? `The gateway refuses this refund. Add --route reward-cash if the customer agrees, or repay ${owed} yourself and add --route outside.`
    : 'The gateway has given no firm answer, so this refund may still go through. Do not repay it another way yet.';
}

/**
 * Settles a case, moves its money and tells the customer. Who decided, and why,
 * is recorded in the same transaction. Resolves to the case, with how its refund stands.
 */
export async function resolveCase(ctx, decision) {
  const { outcome, operator, note } = decision;
  const id = idIn(decision.id);
  const openCase = id && (await findCase(ctx, id));
  if (!openCase) {
    throw new Error(`No open case has the id ${decision.id}.`);
  }
  const { kind } = openCase;
  const outcomes = Object.keys(OUTCOMES[kind]);
  if (!outcomes.includes(outcome)) {
    throw new Error(
      `A ${kind} case cannot be resolved as ${outcome}, only as ${outcomes.join(
        ' or ',
      )}.`,
    );
  }
  const route = routeFor(openCase, decision);
  const record = trx =>
    insertRow(trx, 'resolutions', {
      caseId: id,
      kind,
      outcome,
      route,
      operator,
      note,
      at: ctx.now(),
    });
  const settle = OUTCOMES[kind][outcome];
  if (!(await settle(ctx, { ...openCase, route }, record))) {
    throw new Error(await whyStillOpen(ctx, openCase, route));
  }
  const payment = await findById(ctx.db, 'payments', id);
  const refund = await findById(ctx.db, 'refunds', payment?.rechargeId ?? id);
  return {
    ...openCase,
    outcome: payment?.status === 'FAILED' ? 'not-charged' : outcome,
    route,
    isRefunding: Boolean(refund && refund.status !== 'DONE'),
  };
}
