import { useTranslation } from 'react-i18next';
import { ActivityRow } from '../../components';
import { won } from '../../i18n';
import { formatDateTime } from '../../utils/dates';
import HoleRow from './HoleRow';
import { MODE_LOOKS } from './modeLooks';
import TransactionRow from './TransactionRow';
import {
  balanceAfterText,
  fromTo,
  joined,
  stopText,
  transportText,
} from './words';

/** A line of statementOf, drawn as Card detail would draw it. */
export default function StatementLine({ line, describe }) {
  const { t } = useTranslation();
  const { kind, amount, at, balanceAfter, ride } = line;
  if (kind === 'UNSEEN') {
    return <HoleRow row={{ ...line, spent: amount }} />;
  }
  if (!ride) {
    return (
      <TransactionRow
        row={{ ...line, kind: kind === 'OTHER' ? 'PAYMENT' : kind }}
        describe={describe}
      />
    );
  }
  const from = describe(ride.boardStop);
  const to = describe(ride.alightStop);
  return (
    <ActivityRow
      testID="ride"
      {...MODE_LOOKS[ride.mode]}
      title={
        from.name ?? to.name
          ? `${stopText(ride, 'board', from)} → ${stopText(ride, 'alight', to)}`
          : transportText(ride)
      }
      detail={joined(
        ride.transfers > 0 && t('cards.transfer'),
        fromTo(from.sign, to.sign),
      )}
      subtitle={at ? formatDateTime(at) : t('cards.noDate')}
      amount={amount !== null && won(-amount)}
      note={
        amount === null ? t('cards.noFare') : balanceAfterText(balanceAfter)
      }
    />
  );
}
