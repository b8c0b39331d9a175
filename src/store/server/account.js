import { selectOnline } from '../device';
import * as follower from '../money/index.js';
import { fetchAccount, followingChanged, poll } from '../money/index.js';
import { selectOnboarded } from '../settings';
import { LIVE, serverApi } from './api';
import { serviceFetched, signedIn } from './session';

const PROBE_EVERY_MS = 5000;

export { fetchAccount };

/** Fetches the account and every list on show. Never rejects: the Offline banner tells. */
export const refreshServerData = () => dispatch => {
  dispatch(serverApi.util.invalidateTags(LIVE));
  return dispatch(fetchAccount()).catch(() => {});
};

const MOVED = {
  ...follower,
  payRequest: ({ id, ...choice }) =>
    follower.payRequest({ request: { id }, ...choice }),
  cancelPayment: ({ rechargeId }) => follower.cancelPayment(rechargeId),
  claimAdReward: ({ ticket }) => follower.claimAdReward(ticket),
  debit: ({ id }, tap) => follower.debitCard(id, tap),
  check:
    ({ id }) =>
    async (dispatch, getState) => {
      await dispatch(follower.refreshItem('ORDER', id));
      return follower.selectItem(getState(), id);
    },
};

/** For screens that have yet to move to the named thunks of store/money. */
export const money = (flow, ...args) => MOVED[flow](...args);

export const catchUp =
  () =>
  async (dispatch, _getState, { server }) => {
    dispatch(serverApi.util.invalidateTags(LIVE));
    await Promise.allSettled([
      server.client.getService().then(reply => dispatch(serviceFetched(reply))),
      dispatch(poll()),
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
