import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWon } from '../../../core/rules/index.js';
import { ActivityRow } from '../../components';
import { colors } from '../../constants';
import { formatDateTime } from '../../utils/dates';

function TransactionRow({ txn }) {
  const { t } = useTranslation();
  const { kind, amount, balanceAfter, at } = txn;
  const recharge = kind === 'RECHARGE';
  return (
    <ActivityRow
      testID="transaction"
      icon={recharge ? 'plus' : 'contactless-payment'}
      tone={recharge ? 'success' : 'gold'}
      title={t(`cards.kinds.${kind}`)}
      subtitle={at ? formatDateTime(at) : t('cards.noDate')}
      amount={recharge ? `+${formatWon(amount)}` : formatWon(-amount)}
      amountColor={recharge ? colors.success : colors.text}
      note={
        balanceAfter !== null &&
        t('cards.balanceAfter', { amount: formatWon(balanceAfter) })
      }
    />
  );
}

export default memo(TransactionRow);
