// The issuer of simulated cards. Its signatures, debit command and log
// question are invented (core/simulator/invented.js) and fit no real card.
import { fromHex, uintHex } from '../../../core/card/bytes.js';
import { capabilityOf } from '../../../core/card/cardTypes.js';
import { INITIALISE } from '../../../core/card/commands.js';
import { parsePurseInfo } from '../../../core/card/selectReplies.js';
import { field, numberAt } from '../../../core/simulator/files.js';
import {
  HANPAY,
  isSandboxNumber,
  QUESTION_HEADER,
  RECORD_TYPES,
  signAnswer,
  signCommand,
  signInitialise,
  signProof,
  WRITE_HEADERS,
} from '../../../core/simulator/invented.js';

const SAM_PREFIX = '99990000';

const upper = hex => String(hex).toUpperCase();

/** The first `length` bytes of a reply, if the rest is their signature. */
function signedBody(reply, length, sign) {
  const body = field(upper(reply), 0, length);
  return upper(reply) === body + sign(body) ? body : null;
}

const questionAbout = ({ operation, terminal, amount }, nonce) =>
  upper(nonce) + RECORD_TYPES[operation] + terminal + uintHex(amount, 4);

async function authorise({ operation, serial, cardNumber, amount, ...tap }) {
  const { replyLength, balanceOffset } = INITIALISE[operation];
  const selectReply = upper(tap.selectReply);
  const body = signedBody(tap.initReply, replyLength - 4, signed =>
    signInitialise({ operation, amount, selectReply, body: signed }),
  );
  const info = body && parsePurseInfo(fromHex(selectReply));
  if (info?.number !== cardNumber || !isSandboxNumber(cardNumber)) {
    return null;
  }
  // A serial too large for the 4-byte SAM counter runs over into the SAM id.
  const terminal = SAM_PREFIX + uintHex(Number(serial), 8);
  const reference = {
    operation,
    cardNumber,
    amount,
    terminal,
    initReply: upper(tap.initReply),
    counter: numberAt(body, balanceOffset + 13, 4),
  };
  return {
    command: WRITE_HEADERS[operation] + terminal + signCommand(reference),
    terminal,
    reference,
    balance: numberAt(body, balanceOffset, 4),
    maxBalance: info.statedMax,
  };
}

async function verifyProof({ reference, proof }) {
  const body = signedBody(proof, 4, signed => signProof(reference, signed));
  return body && { balance: numberAt(body, 0, 4) };
}

async function verifyAnswer({ reference, nonce, answer }) {
  const { cardNumber, operation, counter } = reference;
  const question = questionAbout(reference, nonce);
  const body = signedBody(answer, 13, signed =>
    signAnswer({ cardNumber, question, body: signed }),
  );
  if (!body) {
    return null;
  }
  if (numberAt(body, 0, 1)) {
    return { outcome: 'LANDED', balanceAfter: numberAt(body, 1, 4) };
  }
  // Absence proves nothing unless a log still holds everything since the attempt.
  const inMoneyLog = numberAt(body, 5, 4) <= counter;
  const inLoadLog = operation === 'LOAD' && numberAt(body, 9, 4) <= counter;
  return { outcome: inMoneyLog || inLoadLog ? 'NOT_LANDED' : 'UNKNOWN' };
}

export function createSandboxIssuer() {
  return {
    cardTypes: async () => [{ ...HANPAY }],
    serves: async ({ number, type }) =>
      isSandboxNumber(number) && capabilityOf(type) === 'FULL',
    authorise,
    verifyProof,
    challenge: async ({ reference, nonce }) =>
      QUESTION_HEADER + questionAbout(reference, nonce),
    verifyAnswer,
  };
}
