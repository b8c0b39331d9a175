import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../components';
import { colors } from '../../constants';
import { formatDateTime } from '../../utils/dates';

/** When an unloaded payment goes back. `refundAt` is given only if sooner than usual. */
export default function RefundNote({ refundAt }) {
  const { t } = useTranslation();
  return refundAt ? (
    <Notice
      tone="pending"
      message={t('rules.refundTime.early', { when: formatDateTime(refundAt) })}
      testID="early-refund"
    />
  ) : (
    <Text center variant="caption" color={colors.textSoft}>
      {t('rules.refundTime.usual')}
    </Text>
  );
}
