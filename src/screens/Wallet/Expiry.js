import { useTranslation } from 'react-i18next';
import { hasExpired } from '../../../core/rules/index.js';
import { StatusBadge, Text } from '../../components';
import { colors } from '../../constants';
import { formatDate } from '../../utils/dates';

export default function Expiry({ item }) {
  const { t } = useTranslation();
  if (hasExpired(item, new Date())) {
    return <StatusBadge tone="error" label={t('wallet.expired')} />;
  }
  return (
    <Text variant="caption" color={colors.textSoft}>
      {item.expiry
        ? t('wallet.until', { date: formatDate(item.expiry) })
        : t('wallet.noExpiry')}
    </Text>
  );
}
