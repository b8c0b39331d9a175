import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  STORAGE_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { logError } from './log';

const service = 'app.transitcard.unlock';

/** Before Android 11 the keychain can ask only for a fingerprint or a face. */
export const hasScreenLock = async () =>
  (await isPasscodeAuthAvailable()) ||
  Boolean(await getSupportedBiometryType());

/**
 * Asks for the phone's fingerprint, face or passcode. `prompt` is {title, cancel}.
 * Resolves to 'UNLOCKED', 'CANCELLED', 'NO_LOCK' or 'FAILED'.
 */
export async function unlock(prompt) {
  const options = {
    service,
    accessControl: ACCESS_CONTROL.USER_PRESENCE,
    authenticationPrompt: prompt,
  };
  try {
    if (!(await hasScreenLock())) {
      return 'NO_LOCK';
    }
    // The keychain prompts only to guard an item: Android as it is written, iOS as
    // it is read. A new one each time survives a change of the screen lock.
    await resetGenericPassword({ service });
    await setGenericPassword('unlock', 'unlock', {
      ...options,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    });
    return (await getGenericPassword(options)) ? 'UNLOCKED' : 'FAILED';
  } catch (error) {
    if (error.code === ERROR_CODE.AUTH_CANCELED) {
      return 'CANCELLED';
    }
    logError(error, 'unlock');
    return 'FAILED';
  }
}
