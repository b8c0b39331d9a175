import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components';
import { space } from '../../constants';
import { labelOf } from '../../utils/moneyWords';
import MoneyPanel from '../Requests/MoneyPanel';
import Person from '../Requests/Person';

/** Who a payee is, their card, and what was paid for it this month. */
export default function PayeeSummary({ payee, person, onRename }) {
  const { t } = useTranslation();
  return (
    <MoneyPanel
      testID="month-total"
      caption={t('payees.thisMonth')}
      amount={payee.monthTotal}
      card={{ type: payee.card.type, label: labelOf(payee) }}
    >
      <View style={styles.row}>
        <Person dark {...person} style={styles.person} />
        <IconButton
          kind="glass"
          icon="pencil-outline"
          label={t('payees.name.edit')}
          onPress={onRename}
        />
      </View>
    </MoneyPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  person: { flex: 1 },
});
