// EVERYTHING IN THIS FILE IS INVENTED. Real keys, what a real MAC covers, the
// debit command and the error words are not public, and no real card has a
// signed log answer. The key is no secret: it guards only simulated cards.
import { hmac } from '@noble/hashes/hmac';
import { sha256 } from '@noble/hashes/sha2';
import { toHex } from '../card/bytes.js';

export const isSandboxNumber = number => /^9999\d{12}$/.test(number);

export const HANPAY = { type: 'HANPAY', aid: 'D4109999000001', issuer: '99' };

/** Each is followed by SAM id (8), SAM counter (4) and MAC 2 (4). Only the load's header is public. */
export const WRITE_HEADERS = { LOAD: '9042000010', DEBIT: '9004000010' };

/** Followed by nonce (16), record type (1), SAM id and counter (12), amount (4). */
export const QUESTION_HEADER = '907A000021';

export const RECORD_TYPES = { DEBIT: '01', LOAD: '02' };

export const REFUSALS = {
  NOT_INITIALISED: '6985',
  BAD_MAC: '6988',
  LOW_BALANCE: '9401',
  OVER_MAXIMUM: '9402',
};

const keyed = hmac.create(sha256, 'transit card sandbox');

const mac = (length, ...parts) =>
  toHex(keyed.clone().update(parts.join('|')).digest().subarray(0, length));

export const cardRandom = (number, seed, count) =>
  mac(8, 'random', number, seed, count);

/** MAC 1. It covers the purse info too, which vouches for the card's maximum. */
export const signInitialise = ({ operation, amount, selectReply, body }) =>
  mac(4, 'initialise', operation, amount, selectReply, body);

/** MAC 2. No two initialise replies are alike, so it fits one tap only. */
export const signCommand = ({ operation, amount, initReply, terminal }) =>
  mac(4, 'command', operation, amount, initReply, terminal);

/** MAC 3. */
export const signProof = ({ operation, amount, initReply, terminal }, body) =>
  mac(4, 'proof', operation, amount, initReply, terminal, body);

export const signAnswer = ({ cardNumber, question, body }) =>
  mac(16, 'answer', cardNumber, question, body);
