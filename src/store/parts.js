import { v4 as newKey } from 'uuid';
import { onForegroundChange } from '../device/appState';
import { phoneLanguage } from '../device/locale';
import { logError, setLogStorage } from '../device/log';
import { onConnectionChange } from '../device/network';
import { getNfcStatus, onNfcStatusChange, withCard } from '../device/nfc';
import { checkPermissions, requestPermissions } from '../device/permissions';
import { storage } from '../device/storage';

/** Everything that thunks reach outside the store. Tests hand in others. */
export const parts = {
  now: () => new Date(),
  newKey,
  storage,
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
