import { useTranslation } from 'react-i18next';
import { ActivityRow, StatusBadge } from '../../components';
import { colors } from '../../constants';
import { useListed } from '../../hooks/useFollowed';
import { won } from '../../i18n';
import { formatDateTime } from '../../utils/dates';
import { useMoneyWords } from '../../utils/moneyWords';

/** A row of a `followedList` of recharges. */
export default function RechargeRow({ recharge, onPress }) {
  const { t } = useTranslation();
  const item = useListed(recharge);
  const { tone, icon, badge, card, who } = useMoneyWords(item);
  const { role, stage, method, amount, createdAt } = item;
  const forWhom = role === 'PAYER' && who;
  const fromWhom =
    role === 'REQUESTER' &&
    who &&
    t('recharge.banners.other.REQUESTER', { who });
  const how =
    role === 'SELF' || forWhom
      ? t(`rules.methods.${method}`)
      : fromWhom || t(`recharge.list.roles.${role}`);
  return (
    <ActivityRow
      icon={icon}
      tone={tone}
      title={forWhom ? t('recharge.banners.other.PAYER', { who }) : card}
      amount={won(amount)}
      amountColor={
        ['FAILED', 'REFUNDED'].includes(stage) ? colors.textSoft : colors.text
      }
      subtitle={`${how}\n${formatDateTime(createdAt)}`}
      badge={<StatusBadge tone={tone} label={badge} />}
      testID="recharge-row"
      onPress={onPress}
    />
  );
}
