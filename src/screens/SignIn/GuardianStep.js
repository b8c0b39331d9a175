import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { formatPhone } from '../../../core/rules/index.js';
import { Button, Notice, PhoneField, Text } from '../../components';
import { selectOnline } from '../../store/device';
import { askGuardian, useGuardianQuery } from '../../store/server/signIn';
import Page from './Page';
import usePhoneForm from './usePhoneForm';

const POLL_MS = 3000;

/** Under 14: asks for a guardian's number, then waits for their answer. */
export default function GuardianStep() {
  const online = useSelector(selectOnline);
  const { data } = useGuardianQuery(undefined, {
    pollingInterval: online ? POLL_MS : 0,
  });
  const asked = data?.guardianPhone;
  const [lastAsked, setLastAsked] = useState(null);
  const [isEditing, setEditing] = useState(false);
  if (asked && asked !== lastAsked) {
    setLastAsked(asked);
  }
  return asked && !isEditing ? (
    <Waiting phone={asked} onAskAgain={() => setEditing(true)} />
  ) : (
    <Ask
      earlier={lastAsked}
      wasRefused={Boolean(lastAsked) && !asked}
      onAsked={() => setEditing(false)}
    />
  );
}

function Ask({ earlier, wasRefused, onAsked }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'signIn.guardian' });
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const { field, error, busy, submit } = usePhoneForm(
    earlier ? formatPhone(earlier) : '',
  );
  const ask = () => submit(phone => dispatch(askGuardian(phone)).then(onAsked));
  return (
    <Page
      title={t('title')}
      icon="account-child-outline"
      headline={t('headline')}
      lead={t('lead')}
      below={t('wrongAge')}
      notice={wasRefused && <Notice tone="pending" message={t('refused')} />}
      footer={
        <Button label={t('ask')} busy={busy} disabled={!online} onPress={ask} />
      }
    >
      <PhoneField
        {...field}
        label={t('phone')}
        error={error}
        onSubmitEditing={ask}
      />
    </Page>
  );
}

function Waiting({ phone, onAskAgain }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'signIn.guardian' });
  const navigation = useNavigation();
  return (
    <Page
      title={t('title')}
      icon="clock-outline"
      headline={t('waiting')}
      lead={t('linkTo')}
      strong={formatPhone(phone)}
      footer={
        <Button label={t('home')} onPress={() => navigation.popToTop()} />
      }
    >
      <Text center>{t('meanwhile')}</Text>
      <Button
        compact
        kind="outline"
        label={t('askAgain')}
        onPress={onAskAgain}
      />
    </Page>
  );
}
