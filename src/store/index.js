import { configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistStore, REHYDRATE } from 'redux-persist';
import cards, { refreshDigests } from './cards';
import device from './device';
import { createDisk } from './disk';
import erasure from './erasure';
import histories from './histories';
import money from './money/slice.js';
import { attachDisk } from './persistence';
import { serverApi } from './server/api';
import { connectServer } from './server/connect';
import { connectFollower } from './server/connectFollower';
import session from './server/session';
import catalogue from './server/shop';
import signOuts from './server/signOut';
import vouchers from './server/vouchers';
import settings from './settings';
import stops from './stops';
import storageTrouble, { troubleChanged } from './storageTrouble';
import wallet from './wallet';

const reducers = {
  cards,
  catalogue,
  device,
  erasure,
  histories,
  money,
  server: serverApi.reducer,
  session,
  settings,
  signOuts,
  stops,
  storageTrouble,
  vouchers,
  wallet,
};

// Development's checks would walk thousands of rides on every action.
const ignoredPaths = ['histories', 'wallet'];

/** Thunks receive `dependencies`, `disk`, `server` and `follower` as their third argument. */
export function createStore(dependencies) {
  const disk = createDisk(dependencies, trouble =>
    store.dispatch(troubleChanged(trouble)),
  );
  const lateStore = {
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
  };
  const server = connectServer(dependencies, lateStore);
  const { follower, middleware } = connectFollower(
    { ...dependencies, client: server.client },
    lateStore,
  );
  const store = configureStore({
    reducer: attachDisk(reducers, disk),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { ...dependencies, disk, server, follower } },
        immutableCheck: { ignoredPaths },
        serializableCheck: {
          ignoredPaths,
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
        },
      }).concat(serverApi.middleware, ...middleware),
  });
  const persistor = persistStore(store, null, () =>
    store.dispatch(refreshDigests()),
  );
  return { store, persistor };
}
