import { useNavigation, useRoute } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { parseRechargeAmount } from '../../../core/rules/index.js';
import {
  amountAsTyped,
  AmountPanel,
  Button,
  Notice,
  Screen,
} from '../../components';
import { space } from '../../constants';
import { useKeptForm, useKeptState } from '../../hooks/kept';
import { selectOnline } from '../../store/device';
import { sendRecharge } from '../../store/money/index.js';
import { useContact } from '../../utils/contacts';
import { validateWith } from '../../utils/forms';
import CheckoutFor from '../Requests/CheckoutFor';
import PayeeLine from './PayeeLine';
import WithPayee from './WithPayee';

/** Params: {id}, and `forAllowance` when it is paid in order to save a method. */
export default function SendRecharge() {
  const { t } = useTranslation();
  return <WithPayee title={t('payees.send.title')} Page={SendPage} />;
}

function SendPage({ payee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const { id, forAllowance } = useRoute().params;
  const person = useContact(payee.phone, payee.name);
  const [amount, setAmount] = useKeptState('amount', null);
  const { control, handleSubmit } = useKeptForm({
    mode: 'onTouched',
    defaultValues: { typed: amountAsTyped(payee.lastAmount) },
  });
  const rules = { validate: validateWith(parseRechargeAmount) };
  const { field, fieldState } = useController({
    control,
    name: 'typed',
    rules,
  });

  if (amount) {
    return (
      <CheckoutFor
        title={t('payees.send.title')}
        person={person}
        card={payee.card}
        amount={amount}
        saveAtFirst={forAllowance}
        pay={choice => dispatch(sendRecharge({ ...choice, payee, amount }))}
        onPaid={({ id: receipt }) =>
          navigation.popTo(forAllowance ? 'Allowance' : 'Payee', {
            id,
            receipt,
          })
        }
        onBack={() => setAmount(null)}
      />
    );
  }
  return (
    <Screen
      needsNetwork
      testID="send-recharge"
      title={t('payees.send.title')}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('payees.send.next')}
          disabled={!online}
          onPress={handleSubmit(({ typed }) =>
            setAmount(parseRechargeAmount(typed)),
          )}
        />
      }
    >
      {forAllowance && <Notice message={t('payees.send.toSave')} />}
      <PayeeLine payee={payee} person={person} />
      <AmountPanel
        {...field}
        error={fieldState.error?.message}
        hint={t('payees.send.terms')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
});
