import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectOnline } from '../../store/device';
import Notice from '../Notice';

export default function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const online = useSelector(selectOnline);
  if (online) {
    return null;
  }
  return (
    <Notice
      tone="dark"
      icon="wifi-off"
      title={t('common.offline')}
      message={t('common.offlineHint')}
      testID="offline-banner"
      style={style}
    />
  );
}
