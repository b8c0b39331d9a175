import { unsettledDebits, waitingLoads } from '../../flows/writes.js';
import { scan } from '../cards';
import { selectOnline } from '../device';
import { fetchAccount, money } from './account';
import { rechargeReturned } from './recharges';
import { selectProfile, selectService, selectWaiting } from './session';

// The longest that a read card is kept waiting for news of a load.
const ACCOUNT_WAIT_MS = 1200;

function untilOrFor(promise, ms) {
  let timer;
  const timeUp = new Promise(resolve => (timer = setTimeout(resolve, ms)));
  return Promise.race([promise, timeUp]).finally(() => clearTimeout(timer));
}

/**
 * Reads a card and, in the same tap, finishes whatever waits for it. Resolves to
 * {number, waiting, done, error, offline}: once the card is read, nothing rejects.
 * `onWaiting({loads, debits})` is told before the writes begin.
 */
export const scanAndFinish =
  ({ onWaiting, ...options }) =>
  async (dispatch, getState) => {
    const fetched = dispatch(fetchAccount()).catch(() => {});
    const outcome = {};

    async function whileHeld(transceive, card) {
      if (!selectProfile(getState()) || card.capability !== 'FULL') {
        return;
      }
      if (selectOnline(getState())) {
        await untilOrFor(fetched, ACCOUNT_WAIT_MS);
      }
      const account = selectWaiting(getState());
      const loads = waitingLoads(account, card.number);
      const debits = unsettledDebits(account, card.number);
      if (loads.length + debits.length === 0) {
        return;
      }
      outcome.waiting = { loads, debits };
      outcome.offline = !selectOnline(getState());
      if (!outcome.offline) {
        onWaiting?.(outcome.waiting);
        try {
          outcome.done = await dispatch(
            money('finishWaiting', transceive, card, account),
          );
          outcome.done.recharges.forEach(one =>
            dispatch(rechargeReturned(one)),
          );
        } catch (error) {
          outcome.error = error;
        }
      }
    }

    const { cardTypes } = selectService(getState());
    const { number } = await dispatch(
      scan({ ...options, cardTypes, whileHeld }),
    );
    return { number, ...outcome };
  };
