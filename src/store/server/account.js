import { selectOnline } from '../device';
import { selectOnboarded } from '../settings';
import { LIVE, serverApi } from './api';
import {
  accountFetched,
  outcomesFound,
  selectFound,
  selectProfile,
  serviceFetched,
  signedIn,
} from './session';

const PROBE_EVERY_MS = 5000;

/** Brings the profile and what is waiting up to date. Rejects if it cannot. */
export const fetchAccount =
  () =>
  async (dispatch, getState, { server }) => {
    if (selectProfile(getState())) {
      dispatch(accountFetched(await server.client.getAccount()));
    }
  };

/** The same, with every list on show. Never rejects: the Offline banner tells. */
export const refreshServerData = () => dispatch => {
  dispatch(serverApi.util.invalidateTags(LIVE));
  return dispatch(fetchAccount()).catch(() => {});
};

/** Runs a flow of src/flows/money.js by name, then refreshes what it may have changed. */
export const money =
  (flow, ...args) =>
  (dispatch, _getState, { server }) =>
    server
      .money()
      [flow](...args)
      .finally(() => {
        dispatch(refreshServerData());
      });

/** Finishes what a lost reply or a killed app left, and keeps the news for Home. */
export const recover =
  () =>
  async (dispatch, getState, { server }) => {
    if (!selectProfile(getState())) {
      return;
    }
    const open = selectFound(getState()).filter(
      ({ status }) => status === 'PENDING',
    );
    const checkAgain = outcome =>
      server
        .money()
        .check(outcome)
        .catch(error =>
          error.didNothing ? { ...outcome, status: 'FAILED' } : outcome,
        );
    const checked = await Promise.all(open.map(checkAgain));
    const found = await dispatch(money('recover')).catch(() => []);
    dispatch(outcomesFound([...checked, ...found]));
  };

export const catchUp =
  () =>
  async (dispatch, _getState, { server }) => {
    await Promise.allSettled([
      server.client.getService().then(found => dispatch(serviceFetched(found))),
      dispatch(recover()),
    ]);
  };

export const sendCode =
  phone =>
  (_dispatch, _getState, { server }) =>
    server.client.sendCode({ phone });

export const signIn =
  (phone, code) =>
  async (dispatch, _getState, { server }) => {
    const reply = await server.client.verifyCode({ phone, code });
    await server.keepToken(reply.accessToken);
    dispatch(signedIn(reply.profile));
    dispatch(catchUp());
  };

/** Works offline too: the token is then only forgotten, and lapses on the server. */
export const signOut =
  () =>
  async (_dispatch, _getState, { server }) => {
    await server.client.signOut().catch(() => {});
    await server.endSession({ expired: false });
  };

/**
 * Catches up at the start, on each return to the front and on reconnecting, and
 * keeps asking while the server is out of reach. Returns the function that stops.
 */
export const watchServer = subscribe => (dispatch, getState, parts) => {
  if (!selectOnboarded(getState())) {
    // An iPhone's keychain outlives a reinstall.
    parts.clearToken().catch(error => parts.logError(error, 'keychain'));
  }
  let wasOnline = selectOnline(getState());
  let probe;
  const stopWatching = subscribe(() => {
    const online = selectOnline(getState());
    if (online !== wasOnline) {
      wasOnline = online;
      clearInterval(probe);
      if (online) {
        dispatch(catchUp());
      } else {
        const ask = () => parts.server.client.health().catch(() => {});
        probe = setInterval(ask, PROBE_EVERY_MS);
      }
    }
  });
  const stopListening = parts.onForegroundChange(
    inFront => inFront && dispatch(catchUp()),
  );
  dispatch(catchUp());
  return () => {
    clearInterval(probe);
    stopWatching();
    stopListening();
  };
};
