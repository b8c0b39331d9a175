import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Panel, RowLabel, Touchable } from '../../components';
import Avatar from '../../components/ContactPicker/Avatar';
import { space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectOnline } from '../../store/device';
import { useContact } from '../../utils/contacts';
import useLargeText from '../../utils/useLargeText';
import { labelOf } from '../../utils/moneyWords';

export default function PayeeRow({ payee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useMoneyAction();
  const online = useSelector(selectOnline);
  const stacked = useLargeText();
  const { id, monthTotal, allowance } = payee;
  const { name, number } = useContact(payee.phone, payee.name);
  const who = name ?? number;
  const lines = [
    labelOf(payee),
    t('payees.monthTotal', { monthTotal }),
    allowance && t('payees.allowance.short', { left: allowance.left }),
  ];
  return (
    <Panel testID="payee-row" style={stacked ? styles.stack : styles.row}>
      <Touchable
        style={[styles.row, !stacked && styles.fill]}
        onPress={() => navigation.navigate('Payee', { id })}
      >
        <Avatar name={name} />
        <RowLabel label={who} hint={lines.filter(Boolean).join('\n')} />
      </Touchable>
      <Button
        compact
        label={t('payees.send.short')}
        aria-label={t('payees.send.to', { who })}
        disabled={!online}
        onPress={() => open('SendRecharge', { id })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { gap: space.md },
  fill: { flex: 1 },
});
