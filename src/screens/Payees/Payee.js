import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, PagedList, Screen, SectionTitle } from '../../components';
import { space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectOnline } from '../../store/device';
import {
  endPayee,
  usePayeeRechargesInfiniteQuery,
} from '../../store/server/payees';
import { useContact } from '../../utils/contacts';
import RechargeRow from '../Recharge/RechargeRow';
import useActions from '../Requests/useActions';
import AllowanceCard from './AllowanceCard';
import NameSheet from './NameSheet';
import PayeeSummary from './PayeeSummary';
import WithPayee from './WithPayee';

export default function Payee() {
  const { t } = useTranslation();
  return <WithPayee title={t('payees.title')} Page={PayeePage} />;
}

function PayeePage({ payee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useMoneyAction();
  const online = useSelector(selectOnline);
  const { id } = payee;
  const person = useContact(payee.phone, payee.name);
  const button = useActions('payees.actions', person.name ?? person.number);
  const payments = usePayeeRechargesInfiniteQuery({ id });
  const [renaming, setRenaming] = useState(false);

  const { icon, label, disabled, onPress } = button('remove', {
    thunk: endPayee(id),
    icon: 'account-remove-outline',
    tone: 'error',
    onDone: () => navigation.isFocused() && navigation.goBack(),
  });

  return (
    <Screen
      needsNetwork
      scroll={false}
      testID="payee"
      title={t('payees.title')}
      action={{ icon, label, disabled, onPress }}
      footer={
        <Button
          icon="send-outline"
          label={t('payees.send.title')}
          disabled={!online}
          onPress={() => open('SendRecharge', { id })}
        />
      }
    >
      <PagedList
        query={payments}
        ListHeaderComponent={
          <View style={styles.header}>
            <PayeeSummary
              payee={payee}
              person={person}
              onRename={() => setRenaming(true)}
            />
            <AllowanceCard payee={payee} button={button} />
            <SectionTitle title={t('payees.payments')} />
          </View>
        }
        renderItem={({ item }) => (
          <RechargeRow
            recharge={item}
            onPress={() => navigation.setParams({ receipt: item.id })}
          />
        )}
      />
      {renaming && (
        <NameSheet payee={payee} onClose={() => setRenaming(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
});
