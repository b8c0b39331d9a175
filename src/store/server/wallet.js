import { Mutex } from 'async-mutex';
import { shallowEqual } from 'react-redux';
import { selectOnline } from '../device';
import { selectUnsentEdits } from '../wallet';
import { exchangeEdits, syncFailed } from '../walletCopies';
import { plainError } from './api';
import { selectProfile } from './session';

const mutex = new Mutex();

/** Sends this phone's edits and takes the others'. Never rejects. */
export const syncWallet = () => (dispatch, getState) =>
  mutex.runExclusive(async () => {
    const userId = selectProfile(getState())?.id;
    if (userId) {
      await dispatch(exchangeEdits(userId)).catch(error =>
        dispatch(syncFailed(plainError(error))),
      );
    }
  });

/**
 * Syncs at the start, on signing in, on reconnecting, on each return to the
 * front, and while there are edits to send. Returns the function that stops.
 */
export const watchWallet = subscribe => (dispatch, getState) => {
  let last = {};
  function look() {
    const state = getState();
    const edits = selectUnsentEdits(state);
    const occasion = {
      userId: selectProfile(state)?.id,
      // A child's wallet stays on the phone until a guardian agrees.
      consent: selectProfile(state)?.consent,
      online: selectOnline(state),
      frontSince: state.device.frontSince,
    };
    const isDue =
      !shallowEqual(occasion, last.occasion) ||
      (edits.length > 0 && edits !== last.edits);
    last = { occasion, edits };
    if (isDue && occasion.online) {
      dispatch(syncWallet());
    }
  }
  look();
  return subscribe(look);
};
