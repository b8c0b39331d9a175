import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { won } from '../../i18n';
import {
  Button,
  confirmDiscard,
  Loader,
  Notice,
  Screen,
  Sheet,
  StateView,
} from '../../components';
import BusinessDetails from '../../components/BusinessDetails';
import { space } from '../../constants';
import { selectOnline } from '../../store/device';
import { errorText } from '../../utils/errorText';
import useBackStep from '../../utils/useBackStep';
import Confirmation, { ConfirmSlide } from './Confirmation';
import MethodCard from './MethodCard';
import MethodList from './MethodList';
import RewardField from './RewardField';
import SandboxNotice from './SandboxNotice';
import Total from './Total';
import Trouble, { blamesMethod } from './Trouble';

/** Checkout until a payment has begun, and again after one that failed. */
export default function CheckoutForm({
  title,
  amount,
  detail,
  summary,
  confirmAtOnce,
  onBack,
  choice,
  progress,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  // One sheet serves for both: iOS cannot show a second while the first fades.
  const [sheet, setSheet] = useState({ name: null, visible: false });
  const confirming = sheet.name === 'confirm';
  const { busy, error, tries } = progress;
  const { isReady, saved, obstacle } = choice;
  const canPay =
    online && isReady && !busy && !obstacle && choice.rewardThatWorks === null;

  async function goBack() {
    if (!busy && (!choice.hasTypedDetails() || (await confirmDiscard()))) {
      (onBack ?? navigation.goBack)();
    }
  }
  useBackStep(goBack);

  function show(name, notice) {
    Keyboard.dismiss();
    setSheet({ name, notice, visible: true });
  }
  const close = () => setSheet(shown => ({ ...shown, visible: false }));
  const review = async () =>
    canPay && (await choice.validate()) && show('confirm');

  const methodFailed = blamesMethod(error);
  const leadOn = useEffectEvent(() => {
    const fault = obstacle || (methodFailed && errorText(error));
    if (saved && fault) {
      show('methods', { title: saved.label, message: fault });
    } else if (
      confirmAtOnce &&
      tries === 0 &&
      !sheet.name &&
      choice.fields.length === 0
    ) {
      review();
    } else if (confirming) {
      // The method has changed beneath the slide, as when it is removed elsewhere.
      close();
    }
  });
  useEffect(() => {
    if (isReady) {
      leadOn();
    }
  }, [isReady, methodFailed, saved?.id, obstacle]);

  // The key scrolls back to the top for each try, where a refusal will appear.
  return (
    <>
      <Screen
        key={tries}
        needsNetwork
        title={title}
        onBack={goBack}
        testID="checkout"
        contentStyle={styles.content}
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
        <Total charged={choice.charged} detail={detail} />
        {choice.rewardCash > 0 && <RewardField choice={choice} />}
        {isReady ? (
          <MethodCard
            choice={choice}
            onChange={() => show('methods')}
            onSubmit={review}
          />
        ) : (
          <StateView
            state={choice.loadError ? 'error' : 'loading'}
            title={t('payment.method.notLoaded')}
            onRetry={choice.reload}
          />
        )}
        <SandboxNotice />
        <BusinessDetails />
      </Screen>
      <Sheet
        visible={sheet.visible}
        title={t(confirming ? 'payment.confirm.title' : 'payment.method.sheet')}
        testID={confirming ? 'confirmation' : 'methods'}
        footer={
          confirming && (
            <ConfirmSlide
              choice={choice}
              disabled={!canPay}
              onConfirm={confirmed => {
                close();
                progress.start(confirmed);
              }}
            />
          )
        }
        onClose={close}
      >
        {sheet.notice && <Notice tone="error" {...sheet.notice} />}
        {confirming ? (
          <Confirmation amount={amount} summary={summary} choice={choice} />
        ) : (
          <MethodList
            choice={choice}
            onChoose={value => {
              close();
              progress.dismissError();
              choice.choose(value);
            }}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.md, gap: space.md },
});
