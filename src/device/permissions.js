import { AppState, Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';

const NO_DIALOG_MS = 3000;
const FIRST_ANDROID_WITHOUT_STORAGE = 33;

// What the system lacks is left out here, and counts as granted.
const needed =
  Platform.OS === 'ios'
    ? { contacts: PERMISSIONS.IOS.CONTACTS }
    : {
        phone: PERMISSIONS.ANDROID.CALL_PHONE,
        contacts: PERMISSIONS.ANDROID.READ_CONTACTS,
        ...(Platform.Version < FIRST_ANDROID_WITHOUT_STORAGE && {
          storage: PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
        }),
      };

function summarise(results, whenDenied = 'denied') {
  const refusals = {
    [RESULTS.DENIED]: whenDenied,
    [RESULTS.BLOCKED]: 'blocked',
  };
  const statusOf = name => refusals[results[needed[name]]] ?? 'granted';
  return {
    phone: statusOf('phone'),
    contacts: statusOf('contacts'),
    storage: statusOf('storage'),
  };
}

/** Calls back once the app has stayed uncovered for a while. */
function whenNoDialogShows(callback) {
  let timer = setTimeout(callback, NO_DIALOG_MS);
  const subscription = AppState.addEventListener('change', state => {
    clearTimeout(timer);
    if (state === 'active') {
      timer = setTimeout(callback, NO_DIALOG_MS);
    }
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export async function checkPermissions() {
  return summarise(await checkMultiple(Object.values(needed)));
}

/** Android 16 may never answer a request for a blocked permission. */
export async function requestPermissions() {
  const permissions = Object.values(needed);
  let stopWaiting;
  const unanswered = new Promise(resolve => {
    stopWaiting = whenNoDialogShows(resolve);
  });
  const answers = await Promise.race([
    requestMultiple(permissions),
    unanswered,
  ]).finally(stopWaiting);
  return answers
    ? summarise(answers)
    : summarise(await checkMultiple(permissions), 'blocked');
}

export const openSystemSettings = () => openSettings('application');
