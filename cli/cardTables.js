import {
  describeStop,
  journeyRows,
  operatorName,
  spendingByMonth,
  stopName,
  transactionRows,
} from '../core/card/index.js';
import { formatWon, seoulDay, seoulTime } from '../core/rules/index.js';
import { table } from './table.js';

const NO_BALANCE = { PASS: 'None (period pass)', POSTPAID: 'None (post-pay)' };

const won = amount => (amount === null ? 'Unknown' : formatWon(amount));
const atLeast = (amount, isExact) =>
  `${isExact ? '' : 'At least '}${won(amount)}`;
const when = at =>
  at ? `${seoulDay(at)} ${seoulTime(at)}` : 'No date on card';

function holeCells({ from, to, spent, recharged, exact }) {
  const amounts = [
    spent > 0 && `${atLeast(spent, exact)} spent`,
    recharged > 0 && `${atLeast(recharged, exact)} recharged`,
  ];
  return {
    span: [from, to].map(at => (at ? seoulDay(at) : '?')).join(' to '),
    amount: amounts.filter(Boolean).join(', ') || won(null),
  };
}

function transactionCells(row) {
  if (row.kind === 'HOLE') {
    const { span, amount } = holeCells(row);
    return [span, 'Not seen', amount, ''];
  }
  return [
    when(row.at),
    row.charge ?? row.kind,
    won(row.amount),
    won(row.balanceAfter),
  ];
}

/** A line for each ride, with the journey's total beside its last. */
function journeyCells(row, pack) {
  if (row.kind === 'HOLE') {
    const { span, amount } = holeCells(row);
    return [[span, 'Not seen', '', '', '', amount]];
  }
  function where(stop) {
    const { line, number } = describeStop(stop, 'en', pack);
    const name =
      stopName(stop, 'en', pack) ?? (number ? `Stop ${number}` : '-');
    return line ? `${name} (${line})` : name;
  }
  return row.rides.map((ride, index) => [
    when(ride.boardAt ?? ride.alightAt),
    operatorName(ride.transportCode, 'en') +
      (ride.transfers > 0 ? ' (transfer)' : ''),
    where(ride.boardStop),
    where(ride.alightStop),
    won(ride.fare),
    index === 0 ? atLeast(row.fare, row.whole || row.fare === null) : '',
  ]);
}

const section = (title, headings, rows) =>
  `${title}\n${rows.length > 0 ? table(headings, rows) : 'None'}`;

/** A read card as text for a terminal. */
export function cardTables(result, pack) {
  const [firstFact, ...facts] = [
    ['Type', `${result.type} (${result.capability})`],
    ['Number', result.number.match(/.{4}/g).join(' ')],
    ['Balance', NO_BALANCE[result.purse] ?? won(result.balance)],
    ['Maximum', result.maxBalance && won(result.maxBalance)],
    ['Fare class', result.fareClass],
    ['Expires', result.expiresOn],
  ].filter(([, value]) => value);
  const { months, undated } = spendingByMonth(result);
  return [
    table(firstFact, facts),
    section(
      'Transactions',
      ['Seoul time', 'Kind', 'Amount', 'Balance'],
      transactionRows(result).map(transactionCells),
    ),
    section(
      'Rides',
      ['Seoul time', 'By', 'From', 'To', 'Fare', 'Journey'],
      journeyRows(result).flatMap(row => journeyCells(row, pack)),
    ),
    section(
      'Months',
      ['Month', 'Spent', 'Of which fares'],
      [
        ...months
          .reverse()
          .map(({ month, total, fares, complete }) => [
            month,
            atLeast(total, complete),
            won(fares),
          ]),
        ...(undated > 0 ? [['Month not known', won(undated), '']] : []),
      ],
    ),
  ].join('\n\n');
}
