import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { won } from '../../i18n';
import { ActivityRow } from '../../components';
import { colors } from '../../constants';
import { formatDateTime } from '../../utils/dates';

export const REASON_ICONS = {
  AD: 'play-circle-outline',
  CHECKIN: 'calendar-check-outline',
  SPEND: 'shopping-outline',
  REFUND: 'cash-refund',
};

function EntryRow({ reason, delta, at }) {
  const { t } = useTranslation();
  const gained = delta > 0;
  return (
    <ActivityRow
      testID="reward-entry"
      icon={REASON_ICONS[reason]}
      tone={gained ? 'success' : 'gold'}
      title={t(`rewards.reasons.${reason}`)}
      subtitle={formatDateTime(at)}
      amount={`${gained ? '+' : ''}${won(delta)}`}
      amountColor={gained ? colors.success : colors.text}
    />
  );
}

export default memo(EntryRow);
