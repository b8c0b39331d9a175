import { fakeNfcAndroid } from '../../../src/device/testing/fakeNfcAndroid.js';
import { withNfcEvents } from '../../../src/device/testing/withNfcEvents.js';

const SCREEN = { width: 360, height: 780, scale: 3, fontScale: 1 };
const INSETS = { top: 24, right: 0, bottom: 0, left: 0 };
// React Native has JavaScript for these when the native side offers none.
const ABSENT = ['NativePerformanceCxx', 'UIManager'];

/** `known`, with every other method there too, as `other(name)`. */
export const withAnyMethod = (known, other) =>
  new Proxy(known, {
    get: (target, name) =>
      name in target || typeof name === 'symbol' || name === '__esModule'
        ? target[name]
        : other(name),
  });

const CONSTANTS = {
  DeviceInfo: { Dimensions: { window: SCREEN, screen: SCREEN } },
  PlatformConstants: { Version: 36, osVersion: '18.0', reactNativeVersion: {} },
  RNCSafeAreaContext: {
    initialWindowMetrics: { frame: SCREEN, insets: INSETS },
  },
  RNFBAppModule: { NATIVE_FIREBASE_APPS: [] },
  RNQuickActionManager: { initialAction: null },
};

const constants = values => ({ ...values, getConstants: () => values });

function nfcModule(card) {
  const { phone, native } = withNfcEvents(fakeNfcAndroid);
  phone.replyMs = 0;
  if (card) {
    phone.launchWith(card);
  }
  return native;
}

/** Only what a start needs answers with anything. `onCall` hears "Module.method". */
export function nativeModules({ disk, card, url = null, onCall, onError }) {
  const known = {
    ExceptionsManager: { reportException: onError },
    IntentAndroid: { getInitialURL: async () => url },
    LinkingManager: { getInitialURL: async () => url },
    NativeMicrotasksCxx: { queueMicrotask },
    NativeReactNativeFeatureFlagsCxx: withAnyMethod({}, () => () => {}),
    NfcManager: nfcModule(card),
    RNAsyncStorage: {
      getValues: async (_database, keys) =>
        keys.map(key => ({ key, value: disk.get(key) ?? null })),
      setValues: async (_database, rows) =>
        rows.forEach(({ key, value }) => disk.set(key, value)),
    },
    RNCNetInfo: { getCurrentState: async () => ({ isConnected: true }) },
    RNPermissions: {
      check: async () => 'granted',
      checkMultiple: async names =>
        Object.fromEntries(names.map(name => [name, 'granted'])),
    },
  };

  const moduleOf = name =>
    withAnyMethod(constants(CONSTANTS[name] ?? {}), method => (...args) => {
      onCall(`${name}.${method}`);
      return (known[name]?.[method] ?? (async () => null))(...args);
    });
  return withAnyMethod({}, name =>
    ABSENT.includes(name) ? null : moduleOf(name),
  );
}
