import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatPhone, SECOND } from '../../../core/rules/index.js';
import { Button, CodeInput, toast } from '../../components';
import useBackStep from '../../utils/useBackStep';
import { signIn } from '../../store/server/signIn';
import { errorText } from '../../utils/errorText';
import Page from './Page';

// By the clock, since timers stop while the user is away reading the text.
function useSecondsUntil(instant) {
  const [, setTick] = useState();
  useEffect(() => {
    const timer = setInterval(() => setTick(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [instant]);
  return Math.max(0, Math.ceil((instant - Date.now()) / SECOND));
}

const asClock = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export default function CodeStep({
  phone,
  consent,
  isDelayed,
  resendAt,
  onResend,
  onBack,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [error, setError] = useState();
  const [busy, setBusy] = useState(false);
  const wait = useSecondsUntil(resendAt);
  useBackStep(onBack);

  async function attempt(work) {
    setError(undefined);
    setBusy(true);
    await work.catch(setError);
    setBusy(false);
  }
  const resend = () =>
    attempt(onResend().then(isNew => isNew && toast(t('signIn.code.resent'))));
  const resendLabel =
    wait > 0
      ? t('signIn.code.resendIn', { time: asClock(wait) })
      : t('signIn.code.resend');

  return (
    <Page
      icon="shield-lock-outline"
      headline={t('signIn.code.headline')}
      lead={t(isDelayed ? 'signIn.code.sendingTo' : 'signIn.code.sentTo')}
      strong={formatPhone(phone)}
      below={t('signIn.code.safety')}
      onBack={onBack}
    >
      <CodeInput
        label={t('signIn.code.label')}
        error={error && errorText(error)}
        onComplete={code => attempt(dispatch(signIn(phone, code, consent)))}
      />
      <Button
        compact
        kind={wait > 0 ? 'text' : 'outline'}
        label={busy ? t('signIn.code.checking') : resendLabel}
        busy={busy}
        disabled={wait > 0}
        onPress={resend}
        style={wait > 0 && styles.countdown}
      />
      <Button
        compact
        kind="text"
        label={t('signIn.code.changeNumber')}
        onPress={onBack}
      />
    </Page>
  );
}

// Disabled, but there to be read.
const styles = StyleSheet.create({ countdown: { opacity: 0.7 } });
