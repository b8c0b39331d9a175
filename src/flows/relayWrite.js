import { initialise, relay, selectPurse } from '../../core/card/index.js';
import { flowError } from './errors.js';

// One to settle an attempt that we had not heard of, and one to write.
const MAX_ROUND_TRIPS = 2;

/**
 * One load or debit of a held card. The phone only relays bytes between the card
 * and the issuer: `askServer(tap)` resolves to { step, command, subject }.
 *
 * `challenge` settles the card's open attempt first, and `settleOnly` stops there.
 * Resolves to { subject, balance } and, if the card took a write, its `proof`;
 * `balance` is from before that write. An error's `commandSent` tells whether the
 * write may have reached the card.
 */
export async function relayWrite(transceive, job, askServer) {
  const { operation, amount, number: wanted, aid, settleOnly } = job;
  const { number, selectReply } = await selectPurse(transceive, aid);
  if (number !== wanted) {
    throw flowError('WRONG_CARD', { wanted });
  }

  let { challenge } = job;
  for (let trip = 0; trip < MAX_ROUND_TRIPS; trip++) {
    const answer = challenge ? await relay(transceive, challenge) : undefined;
    const { initReply, balance } = settleOnly
      ? {}
      : await initialise(transceive, operation, amount);
    const tap = { answer, selectReply, initReply };
    const { step, command, subject } = await askServer(tap);
    if (step === 'DONE') {
      return { subject, balance };
    }
    if (step === 'WRITE') {
      const proof = await relay(transceive, command).catch(error => {
        throw Object.assign(error, { commandSent: true });
      });
      return { subject, balance, proof };
    }
    challenge = command;
  }
  throw flowError('CARD_BUSY');
}
