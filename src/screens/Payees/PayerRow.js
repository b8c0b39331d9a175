import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Panel, Text } from '../../components';
import { colors, space } from '../../constants';
import { selectCard } from '../../store/cards';
import { endPayee } from '../../store/server/payees';
import { useContact } from '../../utils/contacts';
import { labelOf } from '../../utils/moneyWords';
import AllowanceMeter from '../Requests/AllowanceMeter';
import Person from '../Requests/Person';
import useActions from '../Requests/useActions';

/** Someone who pays for one of the user's cards. */
export default function PayerRow({ payer }) {
  const { t } = useTranslation();
  const saved = useSelector(state => selectCard(state, payer.card.number));
  const person = useContact(payer.phone);
  const button = useActions('payees.actions', person.name ?? person.number);
  const leave = button('leave', {
    thunk: endPayee(payer.id),
    icon: 'account-remove-outline',
    tone: 'error',
  });
  return (
    <Panel testID="payer-row" style={styles.panel}>
      <Person {...person} />
      {payer.allowance ? (
        <View>
          <Text variant="label" color={colors.goldText}>
            {t('payees.allowance.title')}
          </Text>
          <AllowanceMeter allowance={payer.allowance} />
        </View>
      ) : (
        <Text color={colors.textSoft}>{t('payees.allowance.none')}</Text>
      )}
      <View style={styles.footer}>
        <Text variant="small" color={colors.textSoft} style={styles.card}>
          {labelOf(payer, saved)}
        </Text>
        <Button compact kind="text" {...leave} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, paddingBottom: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderTopColor: colors.goldEdge,
  },
  card: { flexShrink: 1 },
});
