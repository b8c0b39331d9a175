/* eslint-env jest */
import { fakeNfcAndroid } from './fakeNfcAndroid';
import { fakeNfcIos } from './fakeNfcIos';
import { withNfcEvents } from './withNfcEvents';

/** A fresh adapter and the library's real JavaScript, over a fake native module. */
export function loadNfc(platform, hardware) {
  const fake = platform === 'ios' ? fakeNfcIos : fakeNfcAndroid;
  const { phone, native } = withNfcEvents(fake, hardware);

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
