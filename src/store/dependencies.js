import { v4 as newKey } from 'uuid';
import { createHttpClient } from '../api/httpClient.js';
import { onForegroundChange } from '../device/appState';
import { clearSharedFiles } from '../device/files';
import { clearToken, readToken, saveToken } from '../device/keychain';
import { phoneLanguage } from '../device/locale';
import { logError, setLogStorage } from '../device/log';
import { onConnectionChange } from '../device/network';
import { getNfcStatus, onNfcStatusChange, withCard } from '../device/nfc';
import { checkPermissions, requestPermissions } from '../device/permissions';
import { ALLOW_PLAIN_HTTP, API_URL } from '../device/settings';
import { storage } from '../device/storage';

/** Everything that thunks reach outside the store. Tests hand in others. */
export const dependencies = {
  now: () => new Date(),
  newKey,
  storage,
  createClient: hooks =>
    createHttpClient({
      baseURL: API_URL,
      allowPlainHttp: ALLOW_PLAIN_HTTP,
      ...hooks,
    }),
  readToken,
  saveToken,
  clearToken,
  clearSharedFiles,
  withCard,
  getNfcStatus,
  onNfcStatusChange,
  checkPermissions,
  requestPermissions,
  onConnectionChange,
  onForegroundChange,
  phoneLanguage,
  logError,
  setLogStorage,
};
