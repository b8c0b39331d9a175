import Papa from 'papaparse';
import { formatWon } from '../../rules/amounts.js';
import { seoulDay, seoulMonth, seoulTime } from '../../rules/dates.js';
import { spendingByMonth, spendingIn } from '../history/spending.js';
import { operatorName } from '../operators.js';
import { stopName } from '../stops.js';
import { linesOf, mayBelongTo } from './statement.js';
import { WORDS } from './words.js';

// Without it, Korean Excel reads the file as CP949.
const BYTE_ORDER_MARK = '\ufeff';

const dayAndTime = at => `${seoulDay(at)} ${seoulTime(at)}`;

function spanText({ from, to }, words) {
  if (from && to) {
    return words.between(dayAndTime(from), dayAndTime(to));
  }
  return (
    (to && words.before(dayAndTime(to))) ||
    (from && words.after(dayAndTime(from)))
  );
}

function notesOn(line, words, language) {
  const { kind, amount, at, ride } = line;
  const hasSurcharge =
    ride?.alightFare > 0 &&
    (ride.boardFare > 0 || ride.transfers > 0) &&
    [ride.fare, ride.alightFare].includes(amount);
  return [
    !line.exact && amount > 0 && words.atLeast,
    kind === 'UNSEEN' ? words.unseen : !at && words.noDate,
    !at && spanText(line, words),
    !line.month && amount > 0 && kind !== 'RECHARGE' && words.inNoMonth,
    ride?.transfers > 0 && words.transfer,
    hasSurcharge && words.surcharge(formatWon(ride.alightFare, language)),
    amount === null && words.noFare,
  ];
}

function rowOfLine(line, words, { language, pack }) {
  const { kind, at, ride } = line;
  const place = stop =>
    stop && (stopName(stop, language, pack) ?? words.stop(stop.split('-')[1]));
  const isUnknown = kind === 'UNSEEN' && line.amount === 0;
  return {
    month: line.month,
    date: at && seoulDay(at),
    time: at && seoulTime(at),
    kind: words.kinds[kind],
    transport: ride && operatorName(ride.transportCode, language),
    from: place(ride?.boardStop),
    to: place(ride?.alightStop),
    [kind === 'RECHARGE' ? 'recharged' : 'spent']: isUnknown
      ? null
      : line.amount,
    balance: line.balanceAfter,
    notes: notesOn(line, words, language),
  };
}

// Totals have a column of their own, so that adding up Spent counts nothing twice.
function totalRows(spending, month, words, now) {
  const spent = spendingIn(spending, month, now);
  const { readAt } = spending;
  const notes = [
    !spent.complete && spent.total !== null && words.atLeast,
    readAt && seoulMonth(readAt) <= month && words.upTo(dayAndTime(readAt)),
  ];
  return Object.entries(words.totals).map(([field, kind]) => ({
    month,
    kind,
    total: spent[field],
    notes,
  }));
}

/** A whole history's statement, oldest line first: of one `month`, or of all. */
export function statementCsv(history, options = {}) {
  const { month, language = 'en', nickname, pack, now } = options;
  const words = WORDS[language];
  const spending = spendingByMonth(history);
  const months = month ? [month] : spending.months.map(each => each.month);
  const rows = [
    ...linesOf(history)
      .filter(line => !month || mayBelongTo(month, line))
      .reverse()
      .map(line => rowOfLine(line, words, { language, pack })),
    ...months.flatMap(each => totalRows(spending, each, words, now)),
  ];

  // Spaced and joined to the nickname, so that Excel reads neither as a number or a date.
  const number = history.number.match(/.{4}/g).join(' ');
  const card = nickname ? `${nickname} (${number})` : number;
  const cells = ({ notes, ...fields }) => {
    const row = { ...fields, card, note: notes.filter(Boolean).join('. ') };
    return Object.keys(words.columns).map(column => row[column]);
  };
  const table = [Object.values(words.columns), ...rows.map(cells)];
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, {
    escapeFormulae: true,
  })}\r\n`;
}

export const statementFileName = ({ number }, month) =>
  `transit-card-${number.slice(-4)}-${month}.csv`;
