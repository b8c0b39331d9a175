import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityRow } from '../../components';
import { colors } from '../../constants';
import { won } from '../../i18n';
import { formatDateTime } from '../../utils/dates';
import { MODE_LOOKS } from './modeLooks';
import { balanceAfterText, joined, transportText } from './words';

function TransactionRow({ row, describe }) {
  const { t } = useTranslation();
  const { kind, charge, amount, balanceAfter, at, mode, stop } = row;
  const { name, sign } = describe(stop);
  const place = name ?? (mode && transportText(row));
  const recharge = kind === 'RECHARGE';
  return (
    <ActivityRow
      testID="transaction"
      icon={recharge ? 'plus' : 'contactless-payment'}
      tone={recharge ? 'success' : 'gold'}
      {...MODE_LOOKS[mode]}
      title={joined(t(`cards.kinds.${charge ?? kind}`), place)}
      detail={sign}
      subtitle={at ? formatDateTime(at) : t('cards.noDate')}
      amount={recharge ? `+${won(amount)}` : won(-amount)}
      amountColor={recharge ? colors.success : colors.text}
      note={balanceAfterText(balanceAfter)}
    />
  );
}

export default memo(TransactionRow);
