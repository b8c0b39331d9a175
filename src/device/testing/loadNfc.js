/* eslint-env jest */
import { EventEmitter } from 'node:events';
import { fakeNfcAndroid } from './fakeNfcAndroid';
import { fakeNfcIos } from './fakeNfcIos';

const EVENTS = [
  'DiscoverTag',
  'DiscoverBackgroundTag',
  'SessionClosed',
  'StateChanged',
];

/** A fresh adapter and the library's real JavaScript, over a fake native module. */
export function loadNfc(platform, hardware = {}) {
  const events = new EventEmitter();
  const fake = platform === 'ios' ? fakeNfcIos : fakeNfcAndroid;
  const { phone, native } = fake(events.emit.bind(events), hardware);
  for (const name of EVENTS) {
    native[`on${name}`] = listener => events.on(name, listener);
  }

  jest.resetModules();
  jest.useFakeTimers();
  jest.clearAllTimers();
  global.RN$Bridgeless = true;
  jest.doMock('../log', () => ({ logEvent() {}, logError() {} }));
  jest.doMock('react-native', () => ({
    Platform: { OS: platform },
    TurboModuleRegistry: { get: () => native },
  }));
  return { nfc: require('../nfc'), phone };
}
