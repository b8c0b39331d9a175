import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { won } from '../../i18n';
import {
  Button,
  CodeInput,
  confirm,
  FieldNote,
  IconWell,
  Screen,
  Text,
} from '../../components';
import { colors, space } from '../../constants';
import useBackStep from '../../utils/useBackStep';
import { selectOnline } from '../../store/device';
import { errorText } from '../../utils/errorText';
import { openApproval } from './usePayment';

const STEPS = {
  CODE: { words: 'code', icon: 'message-lock-outline' },
  APPROVAL: { words: 'approval', icon: 'cellphone-check' },
};

/** A payment that is open: it wants a code or an approval, or is being checked. */
export default function PendingStep({ title, progress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const { pending, busy, error } = progress;
  const step = STEPS[pending.waitingFor];
  const say = part =>
    t(`payment.${step?.words ?? 'checking'}.${part}`, {
      amount: won(pending.charged ?? 0),
    });
  const trouble = error ? errorText(error) : pending.refusal?.message;

  async function askToCancel() {
    const sure = await confirm({
      tone: 'pending',
      icon: 'close-circle-outline',
      title: t('payment.cancel.title'),
      message: t('payment.cancel.message'),
      confirmLabel: t('payment.cancel.action'),
      cancelLabel: t('payment.cancel.keep'),
    });
    return sure && progress.cancel();
  }
  const goHome = () => navigation.popTo('Home');
  const goBack = step && online ? askToCancel : goHome;
  useBackStep(goBack);

  const footer = step ? (
    <>
      {pending.waitingFor === 'APPROVAL' && (
        <Button
          icon="open-in-new"
          label={t('payment.approval.open')}
          onPress={() => openApproval(pending)}
        />
      )}
      <Button
        kind="outline"
        label={t('payment.cancel.action')}
        disabled={busy || !online}
        onPress={askToCancel}
      />
    </>
  ) : (
    <Button
      kind="outline"
      label={t('payment.checking.leave')}
      onPress={goHome}
    />
  );

  return (
    <Screen
      needsNetwork
      title={title}
      onBack={goBack}
      footer={footer}
      testID="payment-pending"
    >
      <View
        style={[styles.body, pending.waitingFor !== 'CODE' && styles.centred]}
      >
        {step && !busy ? (
          <IconWell icon={step.icon} size={64} style={styles.well} />
        ) : (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.navy}
            style={styles.spinner}
          />
        )}
        <Text
          center
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="title"
          color={colors.navy}
        >
          {say('title')}
        </Text>
        <Text center color={colors.textSoft}>
          {say('message')}
        </Text>
        {pending.waitingFor === 'CODE' ? (
          <CodeInput
            label={t('signIn.code.label')}
            error={trouble}
            onComplete={progress.giveCode}
          />
        ) : (
          <FieldNote error={step && trouble} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.md, padding: space.sm },
  centred: { justifyContent: 'center' },
  well: { alignSelf: 'center', borderWidth: 1, borderColor: colors.line },
  spinner: { height: 64 },
});
