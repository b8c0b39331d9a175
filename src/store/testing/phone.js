import { randomUUID } from 'node:crypto';
import { createStore } from '..';
import { createMemoryClient } from '../../api/memoryClient';
import { scan } from '../cards';

/** Storage in memory. Keys that match `failReads` or `failWrites` reject. */
export function createMemoryStorage() {
  const check = (pattern, key) => {
    if (pattern?.test(key)) {
      throw new Error('Storage failed');
    }
  };
  const storage = {
    items: new Map(),
    reads: [],
    failReads: null,
    failWrites: null,
    getAllKeys: async () => [...storage.items.keys()],
    async getItem(key) {
      storage.reads.push(key);
      check(storage.failReads, key);
      return storage.items.get(key) ?? null;
    },
    async setItem(key, text) {
      check(storage.failWrites, key);
      storage.items.set(key, text);
    },
    async removeItem(key) {
      check(storage.failWrites, key);
      storage.items.delete(key);
    },
  };
  return storage;
}

/** The real store, started on `storage` and ready. `overrides` replace the defaults. */
export async function startApp(
  storage = createMemoryStorage(),
  overrides = {},
) {
  let field;
  const { store, persistor } = createStore({
    storage,
    now: () => new Date(),
    newKey: randomUUID,
    logError: () => {},
    clearSharedFiles: async () => {},
    createClient: () => createMemoryClient(),
    withCard: work => work(field.transceive),
    ...overrides,
  });
  await new Promise(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  await persistor.flush();
  await store.dispatch((_dispatch, _getState, { follower }) =>
    follower.user().catch(() => {}),
  );

  /** Dispatches, and waits for whatever that writes. */
  async function run(action) {
    try {
      return await store.dispatch(action);
    } finally {
      await persistor.flush();
    }
  }

  return {
    storage,
    store,
    run,
    select: (selector, ...args) => selector(store.getState(), ...args),
    tap(card, pull) {
      field = card.enterField(pull);
      return run(scan());
    },
  };
}
