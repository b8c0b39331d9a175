import { fakePhone } from './testing/fakePhone';
import { pass } from './testing/time';

// The library's real JavaScript runs here, over a fake radio and a fake fetch.
let phone, radio, heard, unsubscribe;

beforeEach(() => {
  phone = fakePhone({});
  radio = { type: 'wifi', isConnected: true, isInternetReachable: false };
  const reactNative = require('react-native');
  reactNative.NativeModules = {
    RNCNetInfo: { getCurrentState: async () => radio },
  };
  reactNative.TurboModuleRegistry = {
    get: name => reactNative.NativeModules[name],
    getEnforcing: name => reactNative.NativeModules[name],
  };
  reactNative.NativeEventEmitter = function () {
    return reactNative.DeviceEventEmitter;
  };
  global.fetch = jest.fn(async () => ({ status: 200 }));
  heard = [];
  unsubscribe = require('./network').onConnectionChange(online =>
    heard.push(online),
  );
});

afterEach(() => unsubscribe());

test("our server's answer outweighs the system's, and no other host is asked", async () => {
  await pass(0);
  expect(new Set(heard)).toEqual(new Set([true]));
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(
    new Set([`${require('./settings').API_URL}/health`]),
  );
});

test('airplane mode is offline', async () => {
  await pass(0);
  phone.emit('netInfo.networkStatusDidChange', { isConnected: false });
  expect(heard.at(-1)).toBe(false);
});

test('a probe that failed in the background is made again on return', async () => {
  await pass(0);
  phone.setAppState('background');
  fetch.mockRejectedValue(new Error('Network request failed'));
  await pass(60000);
  expect(heard.at(-1)).toBe(false);

  fetch.mockResolvedValue({ status: 200 });
  phone.setAppState('active');
  await pass(0);
  expect(heard.at(-1)).toBe(true);
});
