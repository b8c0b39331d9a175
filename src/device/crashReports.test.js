// React Native's real error pipeline runs here, as in a release build.
const PHONE = '010-1234-5678';

let log, ExceptionsManager, sent, nativeReports, onUnhandled, globalHandler;

function load({ firebaseApps = [{}], crashlyticsFails = false } = {}) {
  jest.resetModules();
  [sent, nativeReports] = [[], []];
  global.__DEV__ = false;
  global.HermesInternal = {
    enablePromiseRejectionTracker: options => ({ onUnhandled } = options),
  };
  globalHandler = (...args) => ExceptionsManager.handleException(...args);
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: handler => (globalHandler = handler),
  };
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.doMock('./logDisk', () => ({}));
  jest.doMock('react-native/Libraries/Core/NativeExceptionsManager', () => ({
    default: { reportException: report => nativeReports.push(report) },
  }));
  jest.doMock('@react-native-firebase/app', () => ({
    getApps: () => firebaseApps,
  }));
  jest.doMock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics() {
      global.ErrorUtils.setGlobalHandler(error => sent.push(error));
      if (crashlyticsFails) {
        throw new Error('Firebase is broken');
      }
    },
    recordError: (_crashlytics, error) => sent.push(error),
  }));
  ExceptionsManager = jest.requireActual(
    'react-native/Libraries/Core/ExceptionsManager',
  ).default;
  log = require('./log');
  log.startCrashReports();
}

const everythingThatLeft = () =>
  JSON.stringify([nativeReports, sent.map(e => [e.message, e.stack])]);

test('a caught error is sent without its numbers', () => {
  load();
  log.logError(new Error(`No user ${PHONE}`), 'sign-in');
  expect(sent.map(error => error.message)).toEqual(['No user [removed]']);
  expect(everythingThatLeft()).not.toContain(PHONE);
});

test("Firebase's own handler never gets to see a fatal error", () => {
  load();
  log.logError(new Error('first use'));
  globalHandler(
    new Error(`No user ${PHONE}\n    at ${PHONE} (x.js:1:1)`),
    true,
  );

  expect(nativeReports).toHaveLength(1);
  expect(nativeReports[0].isFatal).toBe(true);
  expect(nativeReports[0].message).toContain('No user [removed]');
  expect(everythingThatLeft()).not.toContain(PHONE);
});

test('an error in rendering, which skips the global handler, is scrubbed too', () => {
  load();
  ExceptionsManager.handleException(new Error(`Bad card ${PHONE}`), true);
  expect(nativeReports[0].message).toBe('Error: Bad card [removed]');
  expect(everythingThatLeft()).not.toContain(PHONE);
});

test('an unhandled rejection is sent scrubbed', () => {
  load();
  onUnhandled(1, `Refused ${PHONE}`);
  expect(sent.map(error => error.message)).toEqual(['Refused [removed]']);
});

test.each([{ firebaseApps: [] }, { crashlyticsFails: true }])(
  'with %j nothing is sent, and a crash is still scrubbed',
  firebase => {
    load(firebase);
    log.logError(new Error('caught'));
    globalHandler(new Error(PHONE), true);
    expect(sent).toEqual([]);
    expect(nativeReports[0].message).toBe('Error: [removed]');
  },
);
