import { persistReducer } from 'redux-persist';

/**
 * Brings stored `data` up to `format.version`. `migrations[n]` turns version
 * n − 1 into n. Throws on data that this release cannot vouch for.
 */
export function upgrade(data, storedVersion, format) {
  const { version, migrations = {}, isWhole = () => true } = format;
  if (storedVersion > version) {
    throw Object.assign(new Error('Saved by a later release'), {
      code: 'NEWER_FORMAT',
    });
  }
  let upgraded = data;
  for (let step = storedVersion + 1; step <= version; step++) {
    upgraded = migrations[step](upgraded);
  }
  if (!Number.isInteger(storedVersion) || !isWhole(upgraded)) {
    throw new Error('Stored data is incomplete');
  }
  return upgraded;
}

/**
 * Marks a top-level slice as kept on the phone, under a key of its own.
 * `format`: {version, migrations, isWhole(state), whitelist}.
 */
export const persisted = (reducer, format) =>
  Object.assign((state, action) => reducer(state, action), { format });

// redux-persist writes a JSON object whose values are JSON again.
const openSlice = format => text => {
  const { _persist, ...state } = Object.fromEntries(
    Object.entries(JSON.parse(text)).map(([name, value]) => [
      name,
      JSON.parse(value),
    ]),
  );
  return upgrade(state, _persist.version, format);
};

function persistSlice(name, reducer, disk) {
  const { version, whitelist } = reducer.format;
  const keyPrefix = 'slice:';
  return persistReducer(
    {
      key: name,
      keyPrefix,
      version,
      whitelist,
      // On a time-out, redux-persist would carry on and overwrite with defaults.
      timeout: 0,
      getStoredState: () =>
        disk.load(keyPrefix + name, openSlice(reducer.format)),
      storage: { setItem: disk.save, removeItem: disk.remove },
    },
    reducer,
  );
}

export const attachDisk = (reducers, disk) =>
  Object.fromEntries(
    Object.entries(reducers).map(([name, reducer]) => [
      name,
      reducer.format ? persistSlice(name, reducer, disk) : reducer,
    ]),
  );
