import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Field, Notice, Sheet } from '../../components';
import { selectOnline } from '../../store/device';
import { selectSessionExpired } from '../../store/server/session';
import Agreement from './Agreement';
import Page from './Page';
import usePhoneForm from './usePhoneForm';

/** The number leaves the phone, by `onSend(typed, consent)`, only after the user has agreed. */
export default function PhoneStep({ typed, failure, onSend }) {
  const { t } = useTranslation();
  const online = useSelector(selectOnline);
  const expired = useSelector(selectSessionExpired);
  const { field, error, busy, submit } = usePhoneForm(typed);
  const [isAgreeing, setAgreeing] = useState(false);

  const askToAgree = () =>
    submit(() => {
      Keyboard.dismiss();
      setAgreeing(true);
    });

  function send(consent) {
    setAgreeing(false);
    submit(phone => onSend(phone, consent));
  }

  return (
    <Page
      showsBusiness
      icon="cellphone-message"
      headline={t('signIn.headline')}
      lead={t('signIn.lead')}
      below={`${t('rules.hints.koreanMethodsOnly')}\n${t('signIn.guest')}`}
      notice={
        expired && (
          <Notice
            tone="pending"
            icon="lock-clock"
            title={t('signIn.expired.title')}
            message={t('signIn.expired.message')}
          />
        )
      }
      footer={
        <Button
          label={t('signIn.send')}
          busy={busy}
          disabled={!online}
          onPress={askToAgree}
        />
      }
      overlay={
        <Sheet
          visible={isAgreeing}
          title={t('signIn.consent.headline')}
          onClose={() => setAgreeing(false)}
        >
          <Agreement disabled={!online} onAgree={send} />
        </Sheet>
      }
    >
      <Field
        {...field}
        autoFocus={!expired}
        label={t('signIn.phone')}
        icon="cellphone"
        placeholder="010-1234-5678"
        inputMode="tel"
        autoComplete="tel"
        hint={t('rules.hints.foreignNumber')}
        error={error ?? failure}
        onSubmitEditing={askToAgree}
      />
    </Page>
  );
}
