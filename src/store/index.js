import { configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistStore, REHYDRATE } from 'redux-persist';
import cards from './cards';
import device from './device';
import { createDisk } from './disk';
import histories from './histories';
import { attachDisk } from './persistence';
import { serverApi } from './server/api';
import { connectServer } from './server/connect';
import session from './server/session';
import catalogue from './server/shop';
import settings from './settings';
import storageTrouble, { troubleChanged } from './storageTrouble';
import wallet from './wallet';

const reducers = {
  cards,
  catalogue,
  device,
  histories,
  server: serverApi.reducer,
  session,
  settings,
  storageTrouble,
  wallet,
};

// Development's checks would walk thousands of rides on every action.
const ignoredPaths = ['histories', 'wallet'];

/** Thunks receive `dependencies`, plus `disk` and `server`, as their third argument. */
export function createStore(dependencies) {
  const disk = createDisk(dependencies, trouble =>
    store.dispatch(troubleChanged(trouble)),
  );
  const server = connectServer(dependencies, {
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
  });
  const store = configureStore({
    reducer: attachDisk(reducers, disk),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { ...dependencies, disk, server } },
        immutableCheck: { ignoredPaths },
        serializableCheck: {
          ignoredPaths,
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
        },
      }).concat(serverApi.middleware),
  });
  return { store, persistor: persistStore(store) };
}
