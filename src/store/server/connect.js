import { createMoneyFlows } from '../../flows/money.js';
import { cardWritten } from '../cards';
import { connectionChanged, selectOnline } from '../device';
import { selectLanguage } from '../settings';
import { serverApi } from './api';
import { selectProfile, signedOut } from './session';

/** Ties the client, the token and the money flows to the store. Thunks get it as `server`. */
export function connectServer(dependencies, { dispatch, getState }) {
  // The keychain is slow, so it is read once, and only when a call needs it.
  let token;
  let flows;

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
    async onSignedOut(refusedToken) {
      const isCurrent = refusedToken === (await getToken());
      if (isCurrent && selectProfile(getState())) {
        await endSession({ expired: true });
      }
    },
  });

  // `onHeld` tells a screen that the card has arrived, and the write may begin.
  const withCard = (work, { onHeld, ...session } = {}) =>
    dependencies.withCard(transceive => {
      onHeld?.();
      return work(transceive);
    }, session);

  return {
    client,
    endSession,

    async keepToken(accessToken) {
      token = Promise.resolve(accessToken);
      // Without the keychain the session still lasts until the app is closed.
      await dependencies
        .saveToken(accessToken)
        .catch(error => dependencies.logError(error, 'keychain'));
    },

    money() {
      const userId = selectProfile(getState())?.id;
      if (!flows || flows.userId !== userId) {
        const onWritten = write => dispatch(cardWritten(write));
        const given = { ...dependencies, userId, client, onWritten, withCard };
        flows = { ...createMoneyFlows(given), userId };
      }
      return flows;
    },
  };
}
