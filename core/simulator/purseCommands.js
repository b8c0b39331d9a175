import { uintHex } from '../card/bytes.js';
import { counterOf } from '../card/keys.js';
import {
  field,
  hasLoadLog,
  LOAD_LOG,
  MONEY_LOG,
  moveMoney,
  obstacleTo,
  recordsOf,
} from './files.js';
import {
  cardRandom,
  REFUSALS,
  signAnswer,
  signCommand,
  signInitialise,
  signProof,
} from './invented.js';

const ALGORITHM = '10';
const KEY_VERSION = '01';

/** The replies have the public layouts; only their MACs are invented. */
export function initialise(state, session, operation, amount) {
  const counter = state.counter + 1;
  const purse =
    uintHex(state.balance, 4) +
    state.issuer +
    state.number +
    uintHex(counter, 4);
  let body;
  if (operation === 'LOAD') {
    const random = cardRandom(state.number, state.seed, state.randoms++);
    body = ALGORITHM + purse + random;
  } else {
    // This reply has no random, so using up the counter is what makes it unique.
    state.counter = counter;
    body = ALGORITHM + KEY_VERSION + purse;
  }
  const initReply =
    body + signInitialise({ operation, amount, selectReply: state.fci, body });
  session.pending = { operation, amount, counter, initReply };
  return `${initReply}9000`;
}

export function write(state, session, operation, data) {
  const { pending } = session;
  session.pending = null;
  if (pending?.operation !== operation) {
    return REFUSALS.NOT_INITIALISED;
  }
  const movement = { ...pending, terminal: field(data, 0, 12) };
  if (field(data, 12, 4) !== signCommand(movement)) {
    return REFUSALS.BAD_MAC;
  }
  const obstacle = obstacleTo(state, operation, movement.amount);
  if (obstacle) {
    return REFUSALS[obstacle];
  }
  moveMoney(state, movement);
  const balance = uintHex(state.balance, 4);
  return `${balance}${signProof(movement, balance)}9000`;
}

const NO_LOG = 0xffffffff;

/** No record with this counter or a later one has rolled off the log. */
function completeFrom(state, log) {
  const records = recordsOf(state, log);
  return records.length < log.capacity
    ? 0
    : counterOf(records[records.length - 1]);
}

/**
 * Invented: says whether a log holds the record asked about. The answer is
 * found (1), its balance (4), how far back the money log (4) and the load log
 * (4) reach, and a MAC (16).
 */
export function answerQuestion(state, session, question) {
  // Otherwise "not here" could be signed first and the write be let in after.
  session.pending = null;
  const wanted = question.slice(16 * 2);
  const logs = hasLoadLog(state) ? [MONEY_LOG, LOAD_LOG] : [MONEY_LOG];
  const logged = logs
    .flatMap(log => recordsOf(state, log))
    .find(
      record =>
        field(record, 0, 1) + field(record, 14, 12) + field(record, 10, 4) ===
        wanted,
    );
  const body =
    (logged ? `01${field(logged, 2, 4)}` : '0000000000') +
    uintHex(completeFrom(state, MONEY_LOG), 4) +
    uintHex(hasLoadLog(state) ? completeFrom(state, LOAD_LOG) : NO_LOG, 4);
  return `${body}${signAnswer({
    cardNumber: state.number,
    question,
    body,
  })}9000`;
}
