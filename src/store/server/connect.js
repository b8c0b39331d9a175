import { connectionChanged, selectOnline } from '../device';
import { selectLanguage } from '../settings';
import { serverApi } from './api';
import { eraseAccount } from './deletion';
import { selectProfile, signedOut } from './session';

/** Ties the client and the token to the store. Thunks get it as `server`. */
export function connectServer(dependencies, { dispatch, getState }) {
  // The keychain is slow, so it is read once, and only when a call needs it.
  let token;

  const getToken = () =>
    selectProfile(getState()) ? (token ??= dependencies.readToken()) : null;

  async function endSession({ expired }) {
    token = undefined;
    dispatch(signedOut({ expired }));
    dispatch(serverApi.util.resetApiState());
    await dependencies
      .clearToken()
      .catch(error => dependencies.logError(error, 'keychain'));
  }

  const client = dependencies.createClient({
    getToken,
    getLanguage: () => selectLanguage(getState()),
    onReachable(reachable) {
      if (reachable !== selectOnline(getState())) {
        dispatch(connectionChanged(reachable));
      }
    },
    async onSignedOut(refusedToken, code) {
      const isCurrent = refusedToken === (await getToken());
      if (isCurrent && selectProfile(getState())) {
        await (code === 'ACCOUNT_DELETED'
          ? dispatch(eraseAccount())
          : endSession({ expired: true }));
      }
    },
  });

  return {
    client,
    endSession,
    getToken,

    async keepToken(accessToken) {
      token = Promise.resolve(accessToken);
      // Without the keychain the session still lasts until the app is closed.
      await dependencies
        .saveToken(accessToken)
        .catch(error => dependencies.logError(error, 'keychain'));
    },
  };
}
