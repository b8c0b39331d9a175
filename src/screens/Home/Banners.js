import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { NfcNotice, Notice, StorageNotice } from '../../components';
import { openSystemSettings } from '../../device/permissions';
import { selectRefused } from '../../store/device';
import SandboxNotice from '../Payment/SandboxNotice';
import MoneyBanners from './MoneyBanners';

/** Most pressing first. Each draws nothing unless it has something to say. */
export default function Banners() {
  return (
    <>
      <StorageNotice />
      <NfcNotice />
      <PhoneRefusedNotice />
      <MoneyBanners />
      <SandboxNotice />
    </>
  );
}

function PhoneRefusedNotice() {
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
