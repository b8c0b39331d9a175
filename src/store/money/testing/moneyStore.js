import { configureStore } from '@reduxjs/toolkit';
import { createFollower } from '../follower.js';
import { createPolling } from '../polling.js';
import money from '../slice.js';

/** The app's follower alone, in plain Node. `dependencies` are createFollower's. */
export async function openMoneyStore({ userId, ...dependencies }) {
  const follower = createFollower(dependencies, {
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
  });
  const store = configureStore({
    reducer: { money },
    devTools: false,
    enhancers: defaults => defaults({ autoBatch: false }),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { follower } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPolling(dependencies)),
  });
  await follower.open(userId);
  return store;
}
