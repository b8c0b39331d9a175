import { initialise, relay, selectPurse } from '../../core/card/index.js';
import { awaitsTap } from '../../core/rules/index.js';
import { flowError } from './errors.js';

const OPERATIONS = {
  LOAD: {
    kind: 'RECHARGE',
    relay: 'relayLoad',
    prove: 'proveLoad',
    landed: recharge => recharge.status === 'LOADED',
  },
  DEBIT: {
    kind: 'PAYMENT',
    relay: 'relayDebit',
    prove: 'proveDebit',
    landed: order => ['PAID', 'ISSUED'].includes(order.status),
  },
};

// One to settle an attempt that we had not heard of, and one to write.
const MAX_ROUND_TRIPS = 2;

const isFor = number => subject => subject.card?.number === number;
const challengeOf = subject => subject.attempt?.challenge;

/** The loads in `account` that the next tap of this card would finish, in order. */
export const waitingLoads = (account, number) =>
  account.recharges
    .filter(isFor(number))
    .filter(awaitsTap)
    .sort((a, b) => Boolean(challengeOf(b)) - Boolean(challengeOf(a)));

/** Shop payments that this card may or may not have made. */
export const unsettledDebits = (account, number) =>
  account.orders.filter(isFor(number)).filter(challengeOf);

/** Loads and debits. The phone only relays bytes between the card and the issuer. */
export function createWrites(parts) {
  const { client, journal, newKey, now, withCard, onWritten } = parts;

  async function report(operation, subject, seen) {
    const { kind, landed } = OPERATIONS[operation];
    const { card, amount, balanceAfter, attempt } = subject;
    if (landed(subject) && card?.number && balanceAfter !== null) {
      const { terminal, startedAt: at } = attempt;
      const record = { kind, amount, balanceAfter, terminal, at };
      await onWritten({
        number: card.number,
        ...record,
        ...seen(balanceAfter),
      });
    }
    return subject;
  }

  async function prove({ operation, id, key, attemptId, proof, readAt }) {
    const forget = () => journal.remove(entry => entry.key === key);
    const call = client[OPERATIONS[operation].prove];
    const subject = await call({ id, key, attemptId, proof }).catch(
      async error => {
        if (['CARD_REPLY_INVALID', 'NOT_FOUND'].includes(error.code)) {
          await forget();
        }
        throw error;
      },
    );
    await forget();
    return report(operation, subject, balance => ({ balance, readAt }));
  }

  /** All that needs the card. Resolves to a function that does the rest. */
  async function relayHeld(transceive, job) {
    const { operation, subject, aid, settleOnly } = job;
    const { id, amount, card } = subject;
    const { number, selectReply } = await selectPurse(transceive, aid);
    if (number !== card.number) {
      throw flowError('WRONG_CARD', { wanted: card.number });
    }

    let { challenge } = job;
    for (let trip = 0; trip < MAX_ROUND_TRIPS; trip++) {
      const answer = challenge ? await relay(transceive, challenge) : undefined;
      const { initReply, balance } = settleOnly
        ? {}
        : await initialise(transceive, operation, amount);
      const tap = { id, key: newKey(), answer, selectReply, initReply };
      const next = await client[OPERATIONS[operation].relay](tap);
      const readAt = now().toISOString();
      if (next.step === 'DONE') {
        return () =>
          report(operation, next.subject, () => ({ balance, readAt }));
      }
      if (next.step === 'WRITE') {
        const proof = await relay(transceive, next.command);
        const attemptId = next.subject.attempt.id;
        const entry = {
          operation,
          id,
          key: newKey(),
          attemptId,
          proof,
          readAt,
        };
        // If the proof is lost too, the card's own log settles it at the next tap.
        await journal.add({ kind: 'PROOF', ...entry }).catch(() => {});
        return () => prove(entry).catch(() => next.subject);
      }
      challenge = next.command;
    }
    throw flowError('CARD_BUSY');
  }

  async function sendProofs() {
    for (const entry of await journal.entries().catch(() => [])) {
      if (entry.kind === 'PROOF') {
        await prove(entry).catch(error => {
          if (error.unanswered) {
            throw error;
          }
        });
      }
    }
  }

  /**
   * Waits for the card and writes to it. Resolves to the recharge or order as the
   * server has it: still LOADING or DEBITING if the proof has yet to reach it.
   */
  async function write(operation, subject, { aid, ...session }) {
    await sendProofs();
    // Fetched first, so that the card is held for one round trip only.
    const { recharges, orders } = await client.getAccount();
    const challenge = [...recharges, ...orders]
      .filter(isFor(subject.card.number))
      .map(challengeOf)
      .find(Boolean);
    const job = { operation, subject, aid, challenge };
    const finish = await withCard(held => relayHeld(held, job), session);
    return finish();
  }

  /** Within any tap: settles this card's shop payments and finishes its loads. */
  async function finishWaiting(transceive, { number, aid }, account) {
    async function run(operation, subject, settleOnly) {
      const challenge = challengeOf(subject);
      const job = { operation, subject, aid, challenge, settleOnly };
      return (await relayHeld(transceive, job))();
    }
    const done = { orders: [], recharges: [], refusal: null };
    for (const order of unsettledDebits(account, number)) {
      done.orders.push(await run('DEBIT', order, true));
    }
    for (const recharge of waitingLoads(account, number)) {
      try {
        done.recharges.push(await run('LOAD', recharge));
      } catch (error) {
        // One that no longer fits, or was refunded, does not hold up the next.
        if (!error.fromServer) {
          throw error;
        }
        done.refusal = error;
      }
    }
    return done;
  }

  return { write, finishWaiting, sendProofs };
}
