import { relayWrite } from '../../flows/relayWrite.js';
import { isUnsettled } from './calls.js';
import { selectCardWork, selectItem } from './selectors.js';
import {
  fetchAccount,
  fetchItem,
  forget,
  hasLanded,
  showOnCard,
  update,
  updateByTap,
} from './updates.js';

const LOAD = {
  operation: 'LOAD',
  kind: 'RECHARGE',
  sign: 1,
  relay: (client, tap) => client.relayLoad(tap),
  prove: (client, proof) => client.proveLoad(proof),
};
const DEBIT = {
  operation: 'DEBIT',
  kind: 'ORDER',
  sign: -1,
  relay: (client, tap) => client.relayDebit(tap),
  prove: (client, proof) => client.proveDebit(proof),
};

/** Gives the server a card's proof from the journal. Rejects if it is still to be sent. */
export const sendProof =
  ({ operation, id, key, attemptId, proof, readAt }) =>
  async (dispatch, _getState, { follower }) => {
    const { journal, sending } = await follower.user();
    const write = operation === 'LOAD' ? LOAD : DEBIT;
    // A proof does no harm twice, and a new key gets today's reply instead of a kept one.
    const fields = { id, key: follower.newKey(), attemptId, proof };
    sending.add(key);
    try {
      const item = await dispatch(
        update(write.kind, client => write.prove(client, fields)),
      );
      if (hasLanded(item)) {
        const reading = { balance: item.balanceAfter, readAt };
        await showOnCard(follower, item, reading);
      }
      await forget(journal, key);
    } catch (error) {
      if (!['CARD_REPLY_INVALID', 'NOT_FOUND'].includes(error.code)) {
        throw error;
      }
      await forget(journal, key);
    } finally {
      sending.delete(key);
    }
  };

/** All of one write that needs the card. Resolves to its proof's entry, if it has one. */
const writeHeld =
  (transceive, write, item, { aid, settleOnly }) =>
  async (dispatch, getState, { follower }) => {
    const { newKey, now } = follower;
    const { journal } = await follower.user();
    const { id, amount, card } = item;
    const { number } = card;
    const { operation } = write;
    const challenge = selectCardWork(getState(), number).unsettled?.attempt
      .challenge;
    const job = { operation, amount, number, aid, challenge, settleOnly };
    const askServer = tap =>
      dispatch(
        updateByTap(write.kind, client =>
          write.relay(client, { ...tap, id, key: newKey() }),
        ),
      );

    const { subject, balance, proof } = await relayWrite(
      transceive,
      job,
      askServer,
    ).catch(error => {
      // The server refuses a write only after it has settled the one before.
      const wasInDoubt = item.stage === 'UNCONFIRMED' && !error.fromServer;
      const mayHaveWritten = Boolean(error.commandSent) || wasInDoubt;
      throw Object.assign(error, { mayHaveWritten, itemId: id });
    });

    const readAt = now().toISOString();
    const heard = { ...subject, kind: write.kind };
    if (!proof) {
      if (hasLanded(heard) && balance !== undefined) {
        await showOnCard(follower, heard, { balance, readAt });
      }
      return undefined;
    }
    const balanceAfter = balance + write.sign * amount;
    const entry = {
      kind: 'PROOF',
      key: newKey(),
      operation,
      id,
      attemptId: subject.attempt.id,
      proof,
      readAt,
      balanceAfter,
    };
    // If the proof is lost too, the card's own log settles it at the next tap.
    await journal.remember(entry);
    const reading = { balance: balanceAfter, readAt };
    await showOnCard(follower, { ...heard, balanceAfter }, reading);
    return entry;
  };

// A proof that does not get through stays in the journal, for the next poll.
const trySendingProof = entry => dispatch =>
  entry && dispatch(sendProof(entry)).catch(() => {});

/**
 * Settles a held card's shop payments, and loads all that waits for it. Resolves to
 * a function that does what no longer needs the card, and resolves to { recharges,
 * orders, refusal, error }: the Items that it dealt with, the server's reason for one
 * that it could not load, and whatever cut the hold short.
 */
export const finishHeldCard =
  (transceive, { number, aid }, onRefused) =>
  async (dispatch, getState) => {
    const { debits, loads } = selectCardWork(getState(), number);
    const done = { recharges: [], orders: [], refusal: null, error: null };
    let unsent;
    try {
      for (const order of debits) {
        const tap = { aid, settleOnly: true };
        await dispatch(writeHeld(transceive, DEBIT, order, tap));
        done.orders.push(order);
      }
      for (const recharge of loads) {
        // A card has one open attempt at a time, so the last one is closed first.
        await dispatch(trySendingProof(unsent));
        unsent = undefined;
        try {
          unsent = await dispatch(
            writeHeld(transceive, LOAD, recharge, { aid }),
          );
          done.recharges.push(recharge);
        } catch (error) {
          // One that no longer fits, or was refunded, does not hold up the next.
          if (!error.fromServer) {
            throw error;
          }
          done.refusal = error;
        }
      }
      if (done.refusal) {
        await onRefused?.();
      }
    } catch (error) {
      done.error = error;
    }

    return async function afterRelease() {
      await dispatch(trySendingProof(unsent));
      if (done.refusal) {
        const { itemId } = done.refusal;
        await dispatch(fetchItem('RECHARGE', itemId)).catch(() => {});
      }
      const current = item => selectItem(getState(), item.id) ?? item;
      return {
        ...done,
        recharges: done.recharges.map(current),
        orders: done.orders.map(current),
      };
    };
  };

// A refusal usually means that the card's balance is not the one that was saved.
const readAgain = ({ readHeldCard }, transceive) =>
  readHeldCard?.(transceive).catch(() => {});

// Done before the card is asked for, so that it is held for one round trip only.
const prepareForTap =
  () =>
  async (dispatch, getState, { follower }) => {
    const user = await follower.user();
    for (const entry of getState().money.journal) {
      if (entry.kind === 'PROOF' && isUnsettled(getState(), user, entry)) {
        await dispatch(trySendingProof(entry));
      }
    }
    await dispatch(fetchAccount());
  };

/**
 * Waits for the card, and loads all that waits for it. `session` is withCard's
 * options. Resolves as `finishHeldCard` does, or rejects if the hold was cut short.
 */
export const loadCard =
  ({ number, aid, ...session }) =>
  async (dispatch, _getState, { follower }) => {
    await dispatch(prepareForTap());
    const afterRelease = await follower.withCard(
      transceive =>
        dispatch(
          finishHeldCard(transceive, { number, aid }, () =>
            readAgain(follower, transceive),
          ),
        ),
      session,
    );
    const done = await afterRelease();
    if (done.error) {
      throw done.error;
    }
    return done;
  };

/** Waits for the order's card, and takes the price from it. Resolves to the Item. */
export const debitCard =
  (id, { aid, ...session }) =>
  async (dispatch, getState, { follower }) => {
    const placed = selectItem(getState(), id);
    const order = () => selectItem(getState(), id) ?? placed;
    await dispatch(prepareForTap());
    const { unsettled } = selectCardWork(getState(), placed.card.number);
    try {
      const entry = await follower.withCard(
        transceive =>
          dispatch(writeHeld(transceive, DEBIT, order(), { aid })).catch(
            async error => {
              if (error.fromServer) {
                await readAgain(follower, transceive);
              }
              throw error;
            },
          ),
        session,
      );
      await dispatch(trySendingProof(entry));
      return order();
    } finally {
      // The hold begins by settling the card's open attempt, whatever that was for.
      if (unsettled && unsettled.id !== placed.id) {
        await dispatch(fetchItem(unsettled.kind, unsettled.id)).catch(() => {});
      }
    }
  };
