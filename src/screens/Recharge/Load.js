import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { awaitsTap } from '../../../core/rules/index.js';
import { won } from '../../i18n';
import {
  Button,
  HoldCard,
  NfcNotice,
  Notice,
  Screen,
  StateView,
} from '../../components';
import { selectCard } from '../../store/cards';
import { selectNfc, selectOnline } from '../../store/device';
import { selectWaiting } from '../../store/server/session';
import { errorText } from '../../utils/errorText';
import { failureWords } from './loadWords';
import { labelOf } from './looks';
import RechargeReceipt from './RechargeReceipt';
import useLoad from './useLoad';
import useRecharge from './useRecharge';

/** "Hold card again" for the paid recharge `id`, and then its receipt. */
export default function Load({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const known = useSelector(state =>
    selectWaiting(state).recharges.find(one => one.id === id && awaitsTap(one)),
  );
  const { recharge, error, refetch } = useRecharge(id, { known });
  const card = useSelector(state => selectCard(state, recharge?.card.number));
  const waits = recharge && awaitsTap(recharge);

  // This phone has never read the card. A scan learns it, and loads it in the same tap.
  const unread = waits && !card;
  useEffect(() => {
    if (unread) {
      navigation.replace('Scan');
    }
  }, [unread, navigation]);

  if (waits && card) {
    return <Tap recharge={recharge} card={card} onLater={navigation.goBack} />;
  }
  return (
    <Screen needsNetwork title={t('recharge.load.title')} testID="load">
      {recharge?.status === 'LOADED' && (
        <HoldCard
          state="done"
          cardType={recharge.card.type}
          title={t('recharge.states.LOADED.badge')}
        />
      )}
      {recharge && !waits && (
        <RechargeReceipt
          id={id}
          known={recharge}
          onClose={() => navigation.goBack()}
        />
      )}
      {!recharge && (
        <StateView
          state={error ? 'error' : 'loading'}
          title={t('recharge.load.paused')}
          message={errorText(error)}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}

function Tap({ recharge, card, onLater }) {
  const { t } = useTranslation();
  const online = useSelector(selectOnline);
  const nfc = useSelector(selectNfc);
  const able = online && nfc !== 'OFF' && nfc !== 'UNSUPPORTED';
  const load = useLoad({
    recharge,
    aid: card.aid,
    active: useIsFocused() && able,
  });
  const label = labelOf(recharge, card);
  const paused = !able && load.state === 'waiting';

  const say = name => ({
    title: t(`recharge.load.${name}`),
    hint: t(`recharge.load.${name}Hint`, { card: label }),
  });
  const words = {
    waiting: () => say('hold'),
    reading: () => say('writing'),
    // Still here, so the server has not had the card's proof: it is not done yet.
    done: () => ({ ...say('confirming'), state: 'reading' }),
    failed: () => failureWords(t, { ...load, card: label }),
  }[load.state]();

  const footer = load.state !== 'reading' && (
    <>
      {load.state === 'failed' && (
        <Button
          icon="cellphone-nfc"
          label={t('recharge.load.again')}
          disabled={!able}
          onPress={load.retry}
        />
      )}
      <Button
        compact
        kind="text"
        label={t(
          load.state === 'done' ? 'common.close' : 'recharge.load.later',
        )}
        onPress={() => onLater()}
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
        title={t('recharge.load.paid', { amount: won(recharge.amount) })}
      />
      {paused ? (
        <StateView
          icon="shield-check-outline"
          title={say('paused').title}
          message={say('paused').hint}
        />
      ) : (
        <HoldCard
          key={load.startedAt}
          compact={load.state === 'failed'}
          state={load.state}
          cardType={card.type}
          {...words}
        />
      )}
    </Screen>
  );
}
