import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useRecharge } from '../../hooks/useFollowed';
import { won } from '../../i18n';
import { errorText } from '../../utils/errorText';
import { useMoneyWords } from '../../utils/moneyWords';
import RechargeReceipt from './RechargeReceipt';

/**
 * One receipt for all that a hold dealt with. It is the last load's, since that
 * one has the balance that the card holds now.
 */
export default function HoldReceipt({ done, children, ...receipt }) {
  const { t } = useTranslation();
  const [last, ...others] = [...done.recharges].reverse();
  return (
    <RechargeReceipt id={last.id} {...receipt}>
      {children}
      {others.map(other => (
        <OtherLoad key={other.id} recharge={other} />
      ))}
      {done.refusal && (
        <Notice
          tone="pending"
          title={t('recharge.load.oneLeft')}
          message={errorText(done.refusal)}
        />
      )}
    </RechargeReceipt>
  );
}

function OtherLoad({ recharge }) {
  const { t } = useTranslation();
  const item = useRecharge(recharge.id).item ?? recharge;
  const { topic, tone, title } = useMoneyWords(item);
  const { amount } = item;
  return (
    <Notice
      tone={tone}
      title={
        topic === 'LOADED'
          ? t('recharge.load.alsoLoaded', { amount })
          : `${title} · ${won(amount)}`
      }
    />
  );
}
