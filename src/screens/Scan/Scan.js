import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  HoldCard,
  NfcNotice,
  Screen,
  StateView,
} from '../../components';
import Finishing from './Finishing';
import ScannedBalance from './ScannedBalance';
import useScan from './useScan';

export default function Scan({ navigation, route }) {
  const { t } = useTranslation();
  function showCard({ number }) {
    if (route.params?.thenBack) {
      return navigation.goBack();
    }
    // Any screen further down may hold a half-filled form, so it stays.
    const beneath = navigation.getState().routes.slice(-2)[0];
    if (beneath.name === 'CardDetail') {
      navigation.popTo('CardDetail', { number });
    } else {
      navigation.replace('CardDetail', { number });
    }
  }
  const scan = useScan({
    active: useIsFocused(),
    presentedAt: route.params?.presentedAt,
    onRead: showCard,
  });
  const { state, card, errorCode, startedAt, nfc, retry } = scan;

  if (scan.waiting) {
    return (
      <Finishing key={startedAt} {...scan} onDone={() => showCard(card)} />
    );
  }

  const errorText = (code, part) =>
    t([`scan.errors.${code}.${part}`, `scan.errors.UNKNOWN.${part}`]);

  if (nfc === 'OFF' || nfc === 'UNSUPPORTED') {
    return (
      <Screen title={t('scan.title')} testID="scan">
        <NfcNotice />
        <StateView
          icon="nfc-variant-off"
          title={t(`scan.paused.${nfc}.title`)}
          message={t(`scan.paused.${nfc}.message`)}
        />
      </Screen>
    );
  }

  const failed = state === 'failed';
  const words = failed
    ? {
        title: errorText(errorCode, 'title'),
        hint: card ? t('scan.notSaved') : errorText(errorCode, 'hint'),
      }
    : state === 'done' && { title: t('scan.done') };

  return (
    <Screen
      title={t('scan.title')}
      testID="scan"
      footer={
        failed && (
          <Button icon="refresh" label={t('common.retry')} onPress={retry} />
        )
      }
    >
      <HoldCard
        key={startedAt}
        state={state}
        cardType={card?.type}
        compact={Boolean(card)}
        {...words}
      >
        {card && <ScannedBalance card={card} />}
      </HoldCard>
    </Screen>
  );
}
