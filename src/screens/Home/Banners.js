import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { NfcNotice, Notice, StorageNotice } from '../../components';
import { openSystemSettings } from '../../device/permissions';
import { selectNfc, selectRefused } from '../../store/device';
import WaitingBanner from '../Requests/WaitingBanner';
import MoneyBanners from './MoneyBanners';

/** What comes before Check card, most pressing first. Each draws nothing unless it has something to say. */
export default function Banners() {
  return (
    <>
      <StorageNotice />
      <NfcNotice />
      <MoneyBanners />
      <WaitingBanner />
    </>
  );
}

export function PhoneRefusedNotice() {
  const { t } = useTranslation();
  const refused = useSelector(state => selectRefused(state, 'phone'));
  // On a phone with no NFC, NfcNotice also tells of the refused permission.
  const canRead = useSelector(selectNfc) !== 'UNSUPPORTED';
  return (
    refused &&
    canRead && (
      <Notice
        tone="pending"
        icon="phone-lock-outline"
        title={t('home.onlyCardCheck')}
        message={t('common.phoneRefused.message')}
        action={{
          label: t('common.openSettings'),
          onPress: () => openSystemSettings(),
        }}
      />
    )
  );
}
