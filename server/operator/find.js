import {
  orderStage,
  parseDigits,
  parsePhone,
  plain,
  rechargeStage,
  tryRule,
} from '../../core/rules/index.js';
import { involves } from '../db/involves.js';
import { anyOf } from '../db/queries.js';
import { idIn } from './ids.js';

/** Queries whose every value is the id of an account that `text` points to. */
function* searchesFor(db, text) {
  const recharges = db.selectFrom('recharges').select(['payerId', 'userId']);
  const payments = db.selectFrom('payments').select('payerId');
  const orders = db.selectFrom('orders').select('userId');
  const users = db.selectFrom('users').select('id');

  const phone = tryRule(parsePhone, text).value;
  if (phone) {
    yield users.where('phone', '=', phone);
  }
  const cardNumber = tryRule(parseDigits, text, [16]).value;
  if (cardNumber) {
    yield recharges.where('cardNumber', '=', cardNumber);
    yield orders.where('cardNumber', '=', cardNumber);
  }
  const id = idIn(text);
  if (id) {
    const requests = db.selectFrom('requests').select('requesterId');
    for (const table of [users, recharges, payments, orders, requests]) {
      yield table.where('id', '=', id);
    }
    yield recharges.where('requestId', '=', id);
  }
  yield payments.where(
    ({ fn }) => fn('upper', ['reference']),
    '=',
    text.toUpperCase(),
  );
}

async function readMoney(db, userId) {
  const all = table => db.selectFrom(table).selectAll();
  const recharges = await all('recharges')
    .where(involves(userId))
    .orderBy('seq')
    .execute();
  const orders = await all('orders')
    .where('userId', '=', userId)
    .orderBy('seq')
    .execute();
  const ids = [...recharges, ...orders].map(({ id }) => id);

  const grouped = async (table, column) => {
    const groups = Object.fromEntries(ids.map(id => [id, []]));
    for (const row of await all(table).where(anyOf(column, ids)).execute()) {
      groups[row[column]].push(row);
    }
    return groups;
  };
  return {
    recharges,
    orders,
    payments: await grouped('payments', 'rechargeId'),
    attempts: await grouped('cardAttempts', 'subjectId'),
    refunds: await grouped('refunds', 'id'),
    resolutions: await grouped('resolutions', 'caseId'),
  };
}

const writesAndDecisions = ({ id, amount }, money) => [
  ...money.attempts[id].map(({ operation, createdAt, status, terminal }) => ({
    event: operation,
    at: createdAt,
    amount,
    state: status,
    terminal,
  })),
  ...money.resolutions[id].map(({ at, outcome, operator, note }) => ({
    event: 'RESOLVED',
    at,
    amount,
    state: outcome,
    operator,
    note,
  })),
];

const withId = (rows, id) => rows.find(row => row.id === id);

function rechargeEvents(ctx, userId, recharge, money) {
  const { id, amount, payerId } = recharge;
  const latest = {
    payment: withId(money.payments[id], recharge.paymentId),
    attempt: withId(money.attempts[id], recharge.attemptId),
    refund: money.refunds[id][0],
  };
  return [
    {
      event: 'RECHARGE',
      at: recharge.createdAt,
      amount,
      state: rechargeStage({ ...recharge, ...latest }, ctx.now()),
      card: recharge.cardNumber,
      paidBy: payerId === userId ? null : payerId,
      paidFor: recharge.userId === userId ? null : recharge.userId,
    },
    ...money.payments[id].map(payment => ({
      event: 'PAYMENT',
      at: payment.createdAt,
      amount,
      state: payment.status,
      method: payment.method,
      byGateway: payment.charged,
      byRewardCash: payment.rewardPart,
      reason: payment.refusal,
      reference: payment.reference,
      paymentId: payment.id,
    })),
    ...writesAndDecisions(recharge, money),
    ...money.refunds[id].map(refund => ({
      event: 'REFUND',
      at: refund.doneAt ?? refund.createdAt,
      amount,
      state: refund.status,
      reason: recharge.refundReason,
      route: refund.route,
    })),
  ].map(event => ({ ...event, id }));
}

function orderEvents(ctx, order, money) {
  const { id, amount } = order;
  const attempt = withId(money.attempts[id], order.attemptId);
  return [
    {
      event: 'ORDER',
      at: order.createdAt,
      amount,
      state: orderStage({ ...order, attempt }, ctx.now()),
      [order.payWith === 'CARD' ? 'byCard' : 'byRewardCash']: amount,
      card: order.cardNumber,
      product: order.productId,
      reason: order.refusal,
    },
    ...writesAndDecisions(order, money),
  ].map(event => ({ ...event, id }));
}

async function eventsOf(ctx, userId) {
  const money = await readMoney(ctx.db, userId);
  return [
    ...money.recharges.flatMap(row => rechargeEvents(ctx, userId, row, money)),
    ...money.orders.flatMap(row => orderEvents(ctx, row, money)),
  ].sort((a, b) => a.at - b.at);
}

/**
 * The customers that a phone number, card number, reference or id points to,
 * each with what happened to their money, oldest first.
 */
export async function findCustomers(ctx, { text }) {
  const userIds = [];
  for (const search of searchesFor(ctx.db, tryRule(plain, text).value ?? '')) {
    userIds.push(...(await search.distinct().execute()).flatMap(Object.values));
  }
  const customers = await ctx.db
    .selectFrom('users')
    .select(['id', 'phone', 'rewardCash'])
    .where(anyOf('id', userIds))
    .orderBy('createdAt')
    .execute();
  for (const customer of customers) {
    customer.events = await eventsOf(ctx, customer.id);
  }
  return customers;
}
