import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { errorText } from '../../utils/errorText';
import EarlierPayment from './EarlierPayment';

// The server refuses these before anything is charged.
const METHOD_REFUSALS = [
  'BANK_DOWNTIME',
  'BILLING_MONTH_END',
  'CREDIT_EXPIRED',
  'METHOD_DISABLED',
  'SAVED_ELSEWHERE',
  'SAVED_METHOD_GONE',
];

/** Whether another method could succeed where this one did not. */
export const blamesMethod = error =>
  Boolean(error?.declined) || METHOD_REFUSALS.includes(error?.code);

/** Why the last try ended. */
export default function Trouble({ error, onOtherMethod }) {
  const { t } = useTranslation();
  if (error.earlierId) {
    return <EarlierPayment id={error.earlierId} code={error.code} />;
  }
  const cancelled = error.code === 'PAYMENT_CANCELLED';
  return (
    <Notice
      tone={cancelled ? 'info' : 'error'}
      title={blamesMethod(error) && !cancelled && t('payment.refused')}
      message={errorText(error)}
      action={
        blamesMethod(error) && {
          label: t('payment.otherMethod'),
          onPress: onOtherMethod,
        }
      }
      testID="refusal"
    />
  );
}
