import { logError } from '../../device/log';
import i18n from '../../i18n';

/** Words for a failure to make, save, share or restore a file. An unforeseen one is logged. */
export default function fileErrorText(error) {
  const key = `cards.fileErrors.${error.code}`;
  if (i18n.exists(key)) {
    return i18n.t(key);
  }
  logError(error, 'card file');
  return i18n.t('cards.fileErrors.UNKNOWN');
}
