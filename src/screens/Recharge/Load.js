import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  HoldCard,
  NfcNotice,
  Notice,
  Screen,
  StateView,
} from '../../components';
import useCardWrite from '../../hooks/useCardWrite';
import { useRecharge } from '../../hooks/useFollowed';
import { selectCard } from '../../store/cards';
import { selectNfc, selectOnline } from '../../store/device';
import {
  awaitsCard,
  loadCard,
  selectCardWork,
} from '../../store/money/index.js';
import { cardLabel } from '../../utils/cardWords';
import { errorText } from '../../utils/errorText';
import HoldReceipt from './HoldReceipt';
import { failureWords } from './loadWords';
import useRechargeButtons from './useRechargeButtons';

/** "Hold card again" for the recharge `id` and all else that waits, then the receipt. */
export default function Load({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { item, error, refresh } = useRecharge(route.params.id);
  const card = useSelector(state => selectCard(state, item?.card?.number));
  const online = useSelector(selectOnline);
  const nfc = useSelector(selectNfc);
  const [done, setDone] = useState(null);
  const canHold = online && nfc !== 'OFF' && nfc !== 'UNSUPPORTED';
  const waits = Boolean(item) && awaitsCard(item);

  const hold = useCardWrite({
    active: useIsFocused() && canHold && waits && Boolean(card),
    async write(session) {
      const { number, aid } = card;
      const prompt = t('recharge.load.hold');
      const outcome = await dispatch(
        loadCard({ ...session, number, aid, prompt }),
      );
      if (outcome.refusal?.itemId === item.id) {
        throw outcome.refusal;
      }
      setDone(outcome.recharges.length > 0 ? outcome : null);
      return !outcome.recharges.some(awaitsCard);
    },
  });

  // This phone has never read the card. A scan learns it, and loads it in the same tap.
  const isUnread = waits && !card;
  useEffect(() => {
    if (isUnread) {
      navigation.replace('Scan');
    }
  }, [isUnread, navigation]);

  const goBack = () => navigation.goBack();
  if (card && (waits || hold.state === 'reading')) {
    return (
      <HoldStep
        recharge={item}
        card={card}
        hold={hold}
        canHold={canHold}
        onLater={goBack}
      />
    );
  }
  return (
    <Screen needsNetwork title={t('recharge.load.title')} testID="load">
      {(item?.stage === 'LOADED' || item?.proofPending) && (
        <HoldCard
          state="done"
          cardType={item.card.type}
          title={t('recharge.load.done')}
        />
      )}
      {item && !waits && (
        <HoldReceipt done={done ?? { recharges: [item] }} onClose={goBack} />
      )}
      {!item && (
        <StateView
          state={error ? 'error' : 'loading'}
          title={t('recharge.load.paused')}
          message={errorText(error)}
          onRetry={refresh}
        />
      )}
    </Screen>
  );
}

function HoldStep({ recharge, card, hold, canHold, onLater }) {
  const { t } = useTranslation();
  const { loads } = useSelector(state => selectCardWork(state, card.number));
  const buttons = useRechargeButtons(recharge);
  const label = cardLabel(card);
  // A hold that is over while the recharge still waits has not done its job.
  const state = hold.state === 'done' ? 'failed' : hold.state;

  // The list shrinks as the hold goes on, and the notice should not.
  const others = loads.filter(({ id }) => id !== recharge.id);
  const [more, setMore] = useState(0);
  const moreNow = others.reduce((sum, { amount }) => sum + amount, 0);
  if (state !== 'reading' && more !== moreNow) {
    setMore(moreNow);
  }

  const say = name => ({
    title: t(`recharge.load.${name}`),
    hint: t(`recharge.load.${name}Hint`, { card: label }),
  });
  const words =
    state === 'failed'
      ? failureWords(t, { error: hold.error, card: label })
      : say(state === 'reading' ? 'writing' : 'hold');

  const wasRefused = hold.error?.fromServer && recharge.stage === 'READY';
  const footer = state !== 'reading' && (
    <>
      {state === 'failed' && (
        <Button
          icon="cellphone-nfc"
          label={t('recharge.load.again')}
          disabled={!canHold}
          onPress={hold.retry}
        />
      )}
      {wasRefused && <Button {...buttons.refund} />}
      <Button
        compact
        kind="text"
        label={t('recharge.load.later')}
        onPress={onLater}
      />
    </>
  );

  return (
    <Screen
      needsNetwork
      title={t('recharge.load.title')}
      testID="load"
      footer={footer}
    >
      <NfcNotice />
      <Notice
        tone="success"
        title={t('recharge.load.paid', { amount: recharge.amount })}
        message={more > 0 && t('recharge.load.withOthers', { amount: more })}
      />
      {buttons.error && (
        <Notice tone="error" message={errorText(buttons.error)} />
      )}
      {!canHold && state === 'waiting' ? (
        <StateView
          icon="shield-check-outline"
          title={say('paused').title}
          message={say('paused').hint}
        />
      ) : (
        <HoldCard
          key={hold.startedAt}
          compact={state === 'failed'}
          state={state}
          cardType={card.type}
          {...words}
        />
      )}
    </Screen>
  );
}
