import { uintHex } from '../card/bytes.js';
import { CONFIG_AID } from '../card/cardTypes.js';
import { INITIALISE } from '../card/commands.js';
import { field, MONEY_LOG, numberAt } from './files.js';
import { QUESTION_HEADER, WRITE_HEADERS } from './invented.js';
import { answerQuestion, initialise, write } from './purseCommands.js';

const WRONG_LENGTH = '6700';
const NOTHING_SELECTED = '6986';
const NO_SUCH_FILE = '6A82';
const NO_SUCH_RECORD = '6A83';
const UNKNOWN_INSTRUCTION = '6D00';

function select(state, session, aid) {
  session.pending = null;
  if (aid === CONFIG_AID && state.config) {
    session.inPurse = false;
    return `${state.config}9000`;
  }
  if (aid === state.aid) {
    session.inPurse = true;
    return `${state.fci}9000`;
  }
  return NO_SUCH_FILE;
}

function readRecord({ records, quirks }, command) {
  const number = numberAt(command, 2, 1);
  const sfi = numberAt(command, 3, 1) >> 3;
  const le = numberAt(command, 4, 1);
  if (!records[sfi]) {
    return NO_SUCH_FILE;
  }
  const hasSlot = quirks.padWith && number <= MONEY_LOG.capacity;
  const record =
    records[sfi][number - 1] ?? (hasSlot && quirks.padWith.repeat(46));
  if (!record) {
    return NO_SUCH_RECORD;
  }
  if (quirks.exactLe && le !== record.length / 2) {
    return `6C${uintHex(record.length / 2, 1)}`;
  }
  const cutTo = sfi === MONEY_LOG.sfi && quirks.cutMoneyRecordsTo;
  return `${field(record, 0, cutTo || le || 256)}9000`;
}

const SIGNED_COMMANDS = { [QUESTION_HEADER]: answerQuestion };
for (const operation of ['LOAD', 'DEBIT']) {
  SIGNED_COMMANDS[INITIALISE[operation].header] = (state, session, data) =>
    initialise(state, session, operation, parseInt(data, 16));
  SIGNED_COMMANDS[WRITE_HEADERS[operation]] = (state, session, data) =>
    write(state, session, operation, data);
}

function execute(state, session, command) {
  const length = numberAt(command, 4, 1);
  const data = field(command, 5, length);
  if (command.startsWith('00A40400')) {
    return select(state, session, data);
  }
  if (command.startsWith('00B2')) {
    return session.inPurse ? readRecord(state, command) : NOTHING_SELECTED;
  }
  if (!session.inPurse) {
    return UNKNOWN_INSTRUCTION;
  }
  if (command === state.balanceCommand && state.balance !== null) {
    return `${uintHex(state.balance, 4)}9000`;
  }
  const run = state.takesWrites && SIGNED_COMMANDS[field(command, 0, 5)];
  if (!run) {
    return UNKNOWN_INSTRUCTION;
  }
  return data.length === length * 2 ? run(state, session, data) : WRONG_LENGTH;
}

/** One command in, one reply with its status word out, both in hex. */
export function respond(state, session, command) {
  const { waiting } = session;
  session.waiting = null;
  if (waiting && command.startsWith('00C00000')) {
    return waiting;
  }
  const reply = execute(state, session, command);
  if (state.quirks.getResponse && reply.length > 4) {
    session.waiting = reply;
    return `61${uintHex(reply.length / 2 - 2, 1)}`;
  }
  return reply;
}
