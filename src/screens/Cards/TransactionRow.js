import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { stopName } from '../../../core/card/index.js';
import { won } from '../../i18n';
import { ActivityRow } from '../../components';
import { colors } from '../../constants';
import { formatDateTime } from '../../utils/dates';
import { MODE_LOOKS } from './modeLooks';

function TransactionRow({ kind, amount, balanceAfter, at, mode, stop }) {
  const { t, i18n } = useTranslation();
  const place = stop && stopName(stop, i18n.language);
  const fareFor = place ?? (mode && t(`cards.modes.${mode}`));
  const recharge = kind === 'RECHARGE';
  return (
    <ActivityRow
      testID="transaction"
      icon={recharge ? 'plus' : 'contactless-payment'}
      tone={recharge ? 'success' : 'gold'}
      {...MODE_LOOKS[mode]}
      title={[t(`cards.kinds.${kind}`), fareFor].filter(Boolean).join(' · ')}
      subtitle={at ? formatDateTime(at) : t('cards.noDate')}
      amount={recharge ? `+${won(amount)}` : won(-amount)}
      amountColor={recharge ? colors.success : colors.text}
      note={
        balanceAfter !== null &&
        t('cards.balanceAfter', { amount: won(balanceAfter) })
      }
    />
  );
}

export default memo(TransactionRow);
