import pTimeout from 'p-timeout';
import { scan } from '../cards';
import { selectOnline } from '../device';
import { selectCardWork } from '../money/selectors.js';
import { fetchAccount } from '../money/updates.js';
import { finishHeldCard } from '../money/writes.js';
import { selectProfile } from './session';

// The longest that a read card is kept waiting for news of a load.
const ACCOUNT_WAIT = { milliseconds: 1200, message: false };

/**
 * Reads a card and, in the same hold, finishes whatever waits for it. Resolves to
 * { number, waiting, offline, done }: once the card is read, nothing rejects.
 * `onWaiting({ loads, debits })` is told before the writes begin, and `done` is
 * `finishHeldCard`'s outcome.
 */
export const scanAndFinish =
  ({ onWaiting, onBalance, ...options }) =>
  async (dispatch, getState) => {
    let fetching;
    const fetchOnce = () =>
      (fetching ??= dispatch(fetchAccount()).catch(() => {}));
    // A card that is on the phone already is asked for its balance before anything else.
    if (!options.presented) {
      fetchOnce();
    }
    const outcome = {};
    let afterRelease;

    async function whileHeld(transceive, card) {
      if (!selectProfile(getState()) || card.capability !== 'FULL') {
        return;
      }
      if (selectOnline(getState())) {
        await pTimeout(fetchOnce(), ACCOUNT_WAIT);
      }
      const { loads, debits } = selectCardWork(getState(), card.number);
      if (loads.length + debits.length === 0) {
        return;
      }
      outcome.waiting = { loads, debits };
      outcome.offline = !selectOnline(getState());
      if (!outcome.offline) {
        onWaiting?.(outcome.waiting);
        afterRelease = await dispatch(finishHeldCard(transceive, card));
      }
    }

    const { number } = await dispatch(
      scan({
        ...options,
        whileHeld,
        onBalance(card) {
          onBalance?.(card);
          fetchOnce();
        },
      }),
    );
    return { number, ...outcome, done: await afterRelease?.() };
  };
