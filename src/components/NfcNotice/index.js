import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { openNfcSettings } from '../../device/nfc';
import { openSystemSettings } from '../../device/permissions';
import { selectNfc, selectRefused } from '../../store/device';
import Notice from '../Notice';

/** Says why cards cannot be read, and draws nothing while they can. */
export default function NfcNotice() {
  const { t } = useTranslation();
  const status = useSelector(selectNfc);
  const phoneRefused = useSelector(state => selectRefused(state, 'phone'));
  if (!status || status === 'READY') {
    return null;
  }
  const off = status === 'OFF';
  const remedy = off
    ? {
        action: {
          label: t('common.nfc.OFF.action'),
          onPress: () => openNfcSettings(),
        },
      }
    : phoneRefused && {
        message: t('common.nfc.UNSUPPORTED.phoneRefused'),
        action: {
          label: t('common.openSettings'),
          onPress: () => openSystemSettings(),
        },
      };
  return (
    <Notice
      tone="dark"
      icon={off ? 'nfc-variant-off' : 'cellphone-nfc-off'}
      title={t(`common.nfc.${status}.title`)}
      message={t(`common.nfc.${status}.message`)}
      testID="nfc-notice"
      {...remedy}
    />
  );
}
