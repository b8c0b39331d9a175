import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { won } from '../../i18n';
import {
  Button,
  confirmDiscard,
  Loader,
  Notice,
  Screen,
} from '../../components';
import useBackStep from '../../utils/useBackStep';
import { selectOnline } from '../../store/device';
import { methodUsed } from '../../store/settings';
import { errorText } from '../../utils/errorText';
import ConfirmSheet from './ConfirmSheet';
import MethodCard, { MethodSheet } from './MethodCard';
import PendingStep from './PendingStep';
import RewardCard from './RewardCard';
import SandboxNotice from './SandboxNotice';
import Total from './Total';
import useChoice from './useChoice';
import usePayment from './usePayment';

/**
 * A whole screen that collects `amount`. `pay(choice, refused)` sends {method,
 * rewardPart, details} and resolves to the payment; `refused` is the last one, if it
 * failed. `summary` is the confirmation's rows, and `detail` a line under the total.
 */
export default function Checkout({ pay, onPaid, ...page }) {
  const dispatch = useDispatch();
  const choice = useChoice(page.amount);
  const progress = usePayment({
    pay,
    onPaid(payment) {
      if (payment.charged > 0) {
        dispatch(methodUsed(payment.method));
      }
      onPaid(payment);
    },
  });
  return progress.pending ? (
    <PendingStep title={page.title} progress={progress} />
  ) : (
    <Form {...page} choice={choice} progress={progress} />
  );
}

function Form({
  title,
  amount,
  detail,
  summary = [],
  onBack,
  choice,
  progress,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const [sheet, setSheet] = useState(null);
  const { busy, error } = progress;
  const canPay = online && !busy && !choice.whyNot(choice.method);

  async function goBack() {
    if (!busy && (!choice.hasTypedDetails() || (await confirmDiscard()))) {
      (onBack ?? navigation.goBack)();
    }
  }
  useBackStep(goBack);

  function show(name) {
    Keyboard.dismiss();
    setSheet(name);
  }
  const review = async () =>
    canPay && (await choice.validate()) && show('confirm');

  // The key scrolls back to the top for each try, where a refusal will appear.
  return (
    <>
      <Screen
        key={progress.tries}
        needsNetwork
        title={title}
        onBack={goBack}
        testID="checkout"
        overlay={<Loader visible={busy} caption={t('payment.paying')} />}
        footer={
          <Button
            label={t('payment.continue', { amount: won(choice.charged) })}
            disabled={!canPay}
            testID="checkout-continue"
            onPress={review}
          />
        }
      >
        {error && (
          <Trouble error={error} onOtherMethod={() => show('methods')} />
        )}
        <SandboxNotice />
        <Total charged={choice.charged} detail={detail} />
        {choice.rewardCash > 0 && <RewardCard choice={choice} />}
        <MethodCard
          choice={choice}
          onChange={() => show('methods')}
          onSubmit={review}
        />
      </Screen>
      <MethodSheet
        visible={sheet === 'methods'}
        choice={choice}
        onChoose={method => {
          progress.dismissError();
          choice.choose(method);
        }}
        onClose={() => setSheet(null)}
      />
      <ConfirmSheet
        visible={sheet === 'confirm'}
        amount={amount}
        summary={summary}
        choice={choice}
        disabled={!canPay}
        onConfirm={() => {
          setSheet(null);
          progress.start(choice.read());
        }}
        onClose={() => setSheet(null)}
      />
    </>
  );
}

function Trouble({ error, onOtherMethod }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { earlier, code } = error;
  const seeEarlier = () =>
    earlier.kind === 'ORDER'
      ? navigation.navigate('Vouchers')
      : navigation.navigate('Recharges', { id: earlier.rechargeId });
  const cancelled = code === 'PAYMENT_CANCELLED';
  const words = earlier
    ? {
        tone: 'pending',
        title: t(`payment.earlier.${code}`),
        action: { label: t('payment.earlier.see'), onPress: seeEarlier },
      }
    : {
        tone: cancelled ? 'info' : 'error',
        title: !cancelled && t('payment.refused'),
        action: error.fromServer && {
          label: t('payment.otherMethod'),
          onPress: onOtherMethod,
        },
      };
  return <Notice {...words} message={errorText(error)} testID="refusal" />;
}
