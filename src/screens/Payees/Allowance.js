import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  ALLOWANCE,
  onlyLowers,
  parseMonthlyLimit,
} from '../../../core/rules/index.js';
import {
  amountAsTyped,
  AmountPanel,
  Button,
  Notice,
  Screen,
  Text,
  toast,
} from '../../components';
import { colors, space } from '../../constants';
import { useKeptForm } from '../../hooks/kept';
import { selectOnline } from '../../store/device';
import { setAllowance } from '../../store/server/payees';
import { useContact } from '../../utils/contacts';
import { errorText } from '../../utils/errorText';
import { validateWith } from '../../utils/forms';
import askToUnlock from '../Payment/askToUnlock';
import SavedMethodChooser from '../Payment/SavedMethodChooser';
import PayeeLine from './PayeeLine';
import WithPayee from './WithPayee';

const USUAL_LIMIT = 50000;

export default function Allowance() {
  const { t } = useTranslation();
  return <WithPayee title={t('payees.allowance.title')} Page={AllowanceForm} />;
}

function AllowanceForm({ payee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const { id, revision, allowance } = payee;
  const person = useContact(payee.phone, payee.name);
  const [savedMethodId, setSavedMethodId] = useState(allowance?.savedMethodId);
  const { control, handleSubmit, setError, formState } = useKeptForm({
    mode: 'onTouched',
    defaultValues: {
      limit: amountAsTyped(allowance?.monthlyLimit ?? USUAL_LIMIT),
    },
  });
  const rules = { validate: validateWith(parseMonthlyLimit) };
  const { field } = useController({ control, name: 'limit', rules });
  const { errors, isSubmitting } = formState;

  async function save({ limit }) {
    const wanted = { monthlyLimit: parseMonthlyLimit(limit), savedMethodId };
    const mayGoOn =
      onlyLowers(allowance, wanted) ||
      (await askToUnlock(t('payees.allowance.unlock', wanted)));
    if (!mayGoOn) {
      return;
    }
    try {
      await dispatch(setAllowance(id, { ...wanted, revision }));
      toast(t('payees.allowance.saved'));
      navigation.popTo('Payee', { id });
    } catch (error) {
      setError('root', { message: errorText(error) });
    }
  }

  return (
    <Screen
      needsNetwork
      testID="allowance-form"
      title={t('payees.allowance.title')}
      contentStyle={styles.content}
      footer={
        <>
          {errors.root && <Notice tone="error" message={errors.root.message} />}
          <Button
            label={t('payees.allowance.save')}
            busy={isSubmitting}
            disabled={!online || !savedMethodId}
            onPress={handleSubmit(save)}
          />
        </>
      }
    >
      <PayeeLine payee={payee} person={person} />
      <AmountPanel
        {...field}
        title={t('payees.allowance.limit')}
        presets={ALLOWANCE.presets}
        error={errors.limit?.message}
        hint={
          allowance?.used > 0 &&
          t('payees.allowance.usedHint', { used: allowance.used })
        }
      />
      <SavedMethodChooser
        value={savedMethodId}
        onChange={setSavedMethodId}
        onSaveNew={() =>
          navigation.navigate('SendRecharge', { id, forAllowance: true })
        }
      />
      <Text variant="small" color={colors.textSoft}>
        {t('payees.allowance.terms', { who: person.name ?? person.number })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
});
