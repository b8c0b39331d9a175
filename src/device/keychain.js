import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { logError } from './log';

const service = 'app.transitcard.access-token';

/** Some phones lose the key and cannot decrypt; that counts as signed out. */
export async function readToken() {
  try {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  } catch (error) {
    logError(error, 'keychain');
    return null;
  }
}

export async function saveToken(token) {
  await setGenericPassword('accessToken', token, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export async function clearToken() {
  await resetGenericPassword({ service });
}
