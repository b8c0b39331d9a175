import {
  formatPhone,
  formatWon,
  maskCardNumber,
  seoulDay,
  seoulTime,
} from '../core/rules/index.js';
import { PAGE_SIZE } from '../server/db/queries.js';
import { table } from './table.js';

const when = at => `${seoulDay(at)} ${seoulTime(at)}`;
const who = phone => (phone ? formatPhone(phone) : 'A deleted account');
const joined = (separator, items) => items.filter(Boolean).join(separator);

const byRoute = ({ byGateway, byRewardCash, byCard }) =>
  joined(' + ', [
    byGateway && `${formatWon(byGateway)} by gateway`,
    byRewardCash && `${formatWon(byRewardCash)} in reward cash`,
    byCard && `${formatWon(byCard)} from the transit card`,
  ]);

function describePage({ page, total, items }, noun, headings, toRow) {
  const pages = Math.ceil(total / PAGE_SIZE);
  return joined('\n', [
    items.length > 0 && table(headings, items.map(toRow)),
    joined(' ', [
      total === 0
        ? `No ${noun}.`
        : `Page ${page} of ${pages}; ${noun}: ${total}.`,
      page < pages && `For more, add --page ${page + 1}.`,
    ]),
  ]);
}

const EVIDENCE = {
  LOAD: 'terminal',
  DEBIT: 'terminal',
  REFUND: 'gateway order',
  PAYMENT: 'gateway order',
  VOUCHER: 'product',
};

export const describeCases = page =>
  describePage(
    page,
    'open cases',
    [
      'Id',
      'Kind',
      'Since (Seoul)',
      'Customer',
      'Method',
      'Owed if refunded',
      'Evidence',
    ],
    item => [
      item.id,
      item.kind,
      when(item.since),
      who(item.phone),
      item.method,
      byRoute(item),
      joined(', ', [
        `${EVIDENCE[item.kind]} ${item.evidence}`,
        item.cardNumber && `card ${item.cardNumber}`,
      ]),
    ],
  );

export const describeRecord = page =>
  describePage(
    page,
    'resolutions',
    ['Time (Seoul)', 'Case', 'Kind', 'Outcome', 'By', 'Note'],
    ({ at, caseId, kind, outcome, route, operator, note }) => [
      when(at),
      caseId,
      kind,
      joined(' ', [outcome, route]),
      operator,
      note,
    ],
  );

function whatMoved(result) {
  const { kind, outcome, route, amount, byGateway, byRewardCash } = result;
  if (outcome === 'loaded') {
    return kind === 'DEBIT'
      ? 'The voucher is being issued.'
      : 'Nothing is refunded.';
  }
  if (kind === 'DEBIT') {
    return 'The card did not pay, so nothing is owed.';
  }
  if (result.isRefunding) {
    return `Being refunded: ${byRoute(result)}.`;
  }
  if (route === 'REWARD_CASH') {
    return `Returned: ${byRoute({ byRewardCash: amount })}.`;
  }
  if (kind === 'VOUCHER') {
    return `Recorded as repaid by you: ${formatWon(amount)}.`;
  }
  const reward = byRewardCash && `Returned: ${byRoute({ byRewardCash })}.`;
  if (route === 'OUTSIDE') {
    return joined(' ', [
      `Recorded as repaid by you: ${formatWon(byGateway)}.`,
      reward,
    ]);
  }
  if (outcome === 'not-charged') {
    return joined(' ', ['The gateway holds nothing.', reward]);
  }
  return `Returned: ${byRoute(result)}.`;
}

export const describeResolution = result =>
  `${result.kind} case ${result.id} is resolved as ${
    result.outcome
  }. ${whatMoved(result)}`;

const detailsOf = event =>
  joined(', ', [
    event.product,
    event.method,
    byRoute(event),
    event.card && `card ${maskCardNumber(event.card)}`,
    event.paidBy && `paid by account ${event.paidBy}`,
    event.paidFor && `for account ${event.paidFor}`,
    event.reason,
    event.route && `route ${event.route}`,
    event.reference && `reference ${event.reference}`,
    event.paymentId && `gateway order ${event.paymentId}`,
    event.terminal && `terminal ${event.terminal}`,
    event.operator && `${event.operator}: ${event.note}`,
  ]);

const describeCustomer = ({ id, phone, rewardCash, events }) =>
  joined('\n', [
    `${who(phone)}, account ${id}, reward cash ${formatWon(rewardCash)}`,
    events.length === 0
      ? 'No payments.'
      : table(
          [
            'Time (Seoul)',
            'Event',
            'Amount',
            'State',
            'Recharge or order',
            'Details',
          ],
          events.map(event => [
            when(event.at),
            event.event,
            formatWon(event.amount),
            event.state,
            event.id,
            detailsOf(event),
          ]),
        ),
  ]);

export const describeCustomers = customers =>
  customers.map(describeCustomer).join('\n\n') ||
  'No customer has that phone number, card number, reference or id.';

const entry = booked =>
  booked ? `${booked.status} ${formatWon(booked.amount)}` : 'No such order';

function methodTable(methods) {
  const total = { method: 'Total' };
  for (const key of Object.keys(methods[0])) {
    total[key] ??= methods.reduce((sum, row) => sum + row[key], 0);
  }
  return table(
    [
      'Method',
      'Payments',
      'Charged',
      'Reward cash used',
      'Refunds',
      'Refunded by gateway',
      'Repaid another way',
    ],
    [...methods, total].map(row => [
      row.method,
      row.payments,
      ...[row.charged, row.rewardPart].map(won => formatWon(won)),
      row.refunds,
      ...[row.refunded, row.repaid].map(won => formatWon(won)),
    ]),
  );
}

export const describeReport = ({ day, methods, shop, differences, ...books }) =>
  joined('\n\n', [
    `${day} in Seoul`,
    methods.length === 0 ? 'No payments or refunds.' : methodTable(methods),
    shop.length > 0 &&
      table(
        ['Shop, paid with', 'Orders', 'Paid', 'Refunded since'],
        shop.map(({ payWith, orders, paid, refunded }) => [
          payWith,
          orders,
          formatWon(paid),
          formatWon(refunded),
        ]),
      ),
    joined('\n', [
      `Payments compared with the gateway's books: ${books.checked}. Differences: ${differences.length}.`,
      books.unchecked > 0 &&
        `Not compared, since the gateway did not answer: ${books.unchecked}.`,
      !books.sawWholeBooks &&
        'The gateway gave no list of its own, so amounts and orders that we lack were not looked for.',
      differences.length > 0 &&
        table(
          ['Order', 'Our books', "The gateway's"],
          differences.map(({ orderId, ours, theirs }) => [
            orderId,
            entry(ours),
            entry(theirs),
          ]),
        ),
    ]),
  ]);

export const describeStatus = ({ cases, failing, backlogs }) =>
  joined('\n', [
    cases.total > 0 &&
      `Stuck money: ${formatWon(cases.amount)}. Open cases: ${cases.total}.`,
    ...failing.map(
      ({ call, failures, firstAt, cause }) =>
        `Failing provider: ${call}, ${failures} in a row since ${when(
          firstAt,
        )}: ${cause}`,
    ),
    ...backlogs.map(
      ({ job, rows, since }) =>
        `Backlog: ${job} has ${rows} due, the oldest since ${when(since)}.`,
    ),
  ]) || 'OK: no stuck money, failing provider or backlog.';
