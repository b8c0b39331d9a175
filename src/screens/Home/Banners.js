import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { NfcNotice, Notice, StorageNotice } from '../../components';
import { openSystemSettings } from '../../device/permissions';
import { selectRefused } from '../../store/device';
import MoneyBanners from './MoneyBanners';

/** What comes before Check card, most pressing first. Each draws nothing unless it has something to say. */
export default function Banners() {
  return (
    <>
      <StorageNotice />
      <NfcNotice />
      <MoneyBanners />
    </>
  );
}

export function PhoneRefusedNotice() {
  const { t } = useTranslation();
  const refused = useSelector(state => selectRefused(state, 'phone'));
  return (
    refused && (
      <Notice
        tone="pending"
        icon="phone-lock-outline"
        title={t('common.phoneRefused.title')}
        message={t('common.phoneRefused.message')}
        action={{
          label: t('common.openSettings'),
          onPress: () => openSystemSettings(),
        }}
      />
    )
  );
}
