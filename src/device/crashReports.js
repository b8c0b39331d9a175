import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
// eslint-disable-next-line @react-native/no-deep-imports -- the only hook that render errors pass through
import ExceptionsManager from 'react-native/Libraries/Core/ExceptionsManager';
import { scrub } from './scrub';

// On first use Firebase installs a global handler that sends errors as they are.
function crashlyticsWithoutItsHandler() {
  const handler = global.ErrorUtils.getGlobalHandler();
  try {
    return getCrashlytics();
  } finally {
    global.ErrorUtils.setGlobalHandler(handler);
  }
}

/** Takes a scrubbed error. A build without the Firebase files has no app, and sends nothing. */
export function reportError(error, where) {
  try {
    if (getApps().length > 0) {
      recordError(crashlyticsWithoutItsHandler(), error, where);
    }
  } catch {
    // If this threw inside the decorator below, React Native would use the unscrubbed report.
  }
}

export function catchUnhandledErrors(onError) {
  // A fatal error becomes a native crash that carries this report, and Crashlytics records that.
  ExceptionsManager.unstable_setExceptionDecorator(report => {
    const { name, message, isFatal, extraData } = report;
    onError(
      { name, message, stack: extraData?.rawStack },
      isFatal ? 'fatal' : 'uncaught',
    );
    return {
      ...report,
      name: name && scrub(name),
      message: scrub(message),
      originalMessage: null,
      // A line of a long message can be parsed as a frame.
      stack: report.stack.map(frame => ({
        ...frame,
        methodName: scrub(frame.methodName),
        file: frame.file && scrub(frame.file),
      })),
      extraData: {},
    };
  });

  // React Native tracks rejections only in development. Firebase's tracker
  // watches a Promise polyfill that Hermes does not use, so it sees none.
  if (!__DEV__) {
    global.HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => onError(error, 'unhandled rejection'),
    });
  }
}
