import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { seoulTime } from '../../../core/rules/index.js';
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

const ICONS = { CODE: 'message-lock-outline', APPROVAL: 'cellphone-check' };

function topicOf({ stage, payment, unanswered }, busy) {
  // While a code is on its way the field stays, in case it turns out wrong.
  if ((stage === 'NEEDS_USER' || busy) && payment?.waitingFor in ICONS) {
    return payment.waitingFor;
  }
  return unanswered === 'CANCEL' || payment?.cancelling
    ? 'CANCELLING'
    : 'CHECKING';
}

/** A payment that is open: it wants a code or an approval, or is being checked. */
export default function PendingStep({ title, progress, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const { pending, busy } = progress;
  const { payment } = pending;
  const topic = topicOf(pending, busy);
  const needsUser = topic in ICONS;
  const say = part =>
    t(`recharge.paying.${topic}.${part}`, {
      amount: payment?.charged,
      time: payment && seoulTime(payment.expiresAt),
    });
  const error = progress.error ?? pending.refusal;
  const trouble = error && errorText(error);

  async function askToCancel() {
    const sure = await confirm({
      tone: 'pending',
      icon: 'close-circle-outline',
      title: t('recharge.paying.cancel.title'),
      message: t('recharge.paying.cancel.message'),
      confirmLabel: t('recharge.paying.cancel.action'),
      cancelLabel: t('recharge.paying.cancel.keep'),
    });
    return sure && progress.cancel();
  }
  const goHome = () => navigation.popTo('Home');
  // The form behind this step is no use until the payment has been given up.
  const goBack = onBack ?? (needsUser && online ? askToCancel : goHome);
  useBackStep(goBack);

  const footer = needsUser ? (
    <>
      {topic === 'APPROVAL' && (
        <Button
          icon="open-in-new"
          label={t('recharge.paying.APPROVAL.open')}
          onPress={() => openApproval(pending)}
        />
      )}
      <Button
        kind="outline"
        label={t('recharge.paying.cancel.action')}
        disabled={busy || !online}
        onPress={askToCancel}
      />
    </>
  ) : (
    <Button
      kind="outline"
      label={t('recharge.paying.leave')}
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
      <View style={[styles.body, topic !== 'CODE' && styles.centred]}>
        {needsUser && !busy ? (
          <IconWell icon={ICONS[topic]} size={64} style={styles.well} />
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
        {topic === 'CODE' ? (
          <CodeInput
            label={t('signIn.code.label')}
            error={trouble}
            onComplete={progress.giveCode}
          />
        ) : (
          <FieldNote error={needsUser && trouble} />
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
