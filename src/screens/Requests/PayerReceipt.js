import { useTranslation } from 'react-i18next';
import { formatWon } from '../../../core/rules/index.js';
import { Receipt } from '../../components';
import useOtherParty from './useOtherParty';
import { cardOf } from './words';

export default function PayerReceipt({ request, visible, onClose }) {
  const { t } = useTranslation();
  const { label } = useOtherParty(request);
  return (
    <Receipt
      visible={visible}
      title={t('rules.requestStatuses.PAID')}
      amount={request.amount}
      date={request.paidAt}
      rows={[
        { label: t('requests.checkout.for'), value: label },
        { label: t('requests.checkout.card'), value: cardOf(request) },
        {
          label: t('payment.total'),
          value: formatWon(request.payment.charged),
        },
      ]}
      actions={[{ label: t('common.done'), onPress: onClose }]}
      onClose={onClose}
    />
  );
}
