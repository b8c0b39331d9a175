import { selectOnline } from '../device';
import { followingChanged, poll } from '../money/index.js';
import { selectOnboarded } from '../settings';
import { LIVE, serverApi } from './api';
import { serviceFetched } from './session';
import { sendSignOuts } from './signOut';

const PROBE_EVERY_MS = 5000;

/** Fetches all that may have changed while the app was away. Never rejects. */
export const catchUp =
  () =>
  async (dispatch, _getState, { server }) => {
    dispatch(serverApi.util.invalidateTags(LIVE));
    await Promise.allSettled([
      server.client.getService().then(reply => dispatch(serviceFetched(reply))),
      dispatch(poll()),
      dispatch(sendSignOuts()),
    ]);
  };

/**
 * Catches up at the start, on each return to the front and on reconnecting, lets
 * the follower poll in between, and keeps asking while the server is out of reach.
 * Returns the function that stops.
 */
export const watchServer = subscribe => (dispatch, getState, dependencies) => {
  const { clearToken, logError, onForegroundChange, server } = dependencies;
  if (!selectOnboarded(getState())) {
    // An iPhone's keychain outlives a reinstall.
    clearToken().catch(error => logError(error, 'keychain'));
  }
  let online = selectOnline(getState());
  let inFront = true;
  let probe;

  function follow() {
    clearInterval(probe);
    dispatch(followingChanged(online && inFront));
    if (online && inFront) {
      dispatch(catchUp());
    } else if (inFront) {
      probe = setInterval(askHealth, PROBE_EVERY_MS);
    }
  }
  const askHealth = () => server.client.health().catch(() => {});

  const stopWatching = subscribe(() => {
    if (online !== selectOnline(getState())) {
      online = !online;
      follow();
    }
  });
  const stopListening = onForegroundChange(isInFront => {
    const { onFocus, onFocusLost } = serverApi.internalActions;
    inFront = isInFront;
    dispatch(inFront ? onFocus() : onFocusLost());
    follow();
    if (inFront && !online) {
      askHealth();
    }
  });
  follow();
  return () => {
    clearInterval(probe);
    stopWatching();
    stopListening();
    dispatch(followingChanged(false));
  };
};
