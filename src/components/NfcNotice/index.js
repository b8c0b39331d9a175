import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { openNfcSettings } from '../../device/nfc';
import { selectNfc } from '../../store/device';
import Notice from '../Notice';

/** Says why cards cannot be read, and draws nothing while they can. */
export default function NfcNotice() {
  const { t } = useTranslation();
  const status = useSelector(selectNfc);
  if (!status || status === 'READY') {
    return null;
  }
  const off = status === 'OFF';
  return (
    <Notice
      tone="dark"
      icon={off ? 'nfc-variant-off' : 'cellphone-nfc-off'}
      title={t(`common.nfc.${status}.title`)}
      message={t(`common.nfc.${status}.message`)}
      action={
        off && {
          label: t('common.nfc.OFF.action'),
          onPress: () => openNfcSettings(),
        }
      }
      testID="nfc-notice"
    />
  );
}
