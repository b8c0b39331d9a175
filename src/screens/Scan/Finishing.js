import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, HoldCard, Notice, Screen } from '../../components';
import MoneyNotice from '../../components/MoneyNotice';
import { useOrder } from '../../hooks/useFollowed';
import { selectCard } from '../../store/cards';
import { selectOnline } from '../../store/device';
import { selectItem, tookMoney } from '../../store/money/index.js';
import HoldReceipt from '../Recharge/HoldReceipt';
import { failureWords } from '../Recharge/loadWords';
import RechargeReceipt from '../Recharge/RechargeReceipt';
import useRechargeButtons from '../Recharge/useRechargeButtons';
import ScannedBalance from './ScannedBalance';

function wordsFor(t, { state, waiting, done, offline }) {
  const isLoad = waiting.loads.length > 0;
  const say = name => t(`scan.pending.${name}`);
  const error = done?.error ?? done?.refusal;
  if (offline) {
    return {
      state: 'done',
      title: say(isLoad ? 'offline' : 'offlineDebit'),
      hint: say('offlineHint'),
    };
  }
  if (error) {
    const words = waiting.debits.some(({ id }) => id === error.itemId)
      ? { title: say('unknownDebit'), hint: say('unknownDebitHint') }
      : failureWords(t, { error });
    return { state: 'failed', ...words };
  }
  return {
    state,
    title: say(isLoad ? 'load' : 'debit'),
    hint: done ? '' : say('keepStill'),
  };
}

/** The rest of a scan that found something waiting. The balance stays, whatever happens. */
export default function Finishing({ card, retry, onDone, ...outcome }) {
  const { t } = useTranslation();
  const online = useSelector(selectOnline);
  const balance = useSelector(
    state => selectCard(state, card.number)?.lastBalance,
  );
  const { recharges = [], orders = [], refusal } = outcome.done ?? {};
  const refused = useSelector(state => selectItem(state, refusal?.itemId));
  const buttons = useRechargeButtons(refused ?? {});
  const [isReceiptClosed, setReceiptClosed] = useState(false);
  const words = wordsFor(t, outcome);
  const unfinished = outcome.offline || words.state === 'failed';
  const showsReceipt = recharges.length > 0 && !isReceiptClosed;

  function closeReceipt() {
    setReceiptClosed(true);
    if (!unfinished && orders.length === 0) {
      onDone();
    }
  }

  const footer = outcome.state === 'done' && (
    <>
      {unfinished && (
        <Button
          icon="cellphone-nfc"
          label={t('recharge.load.again')}
          disabled={!online}
          onPress={retry}
        />
      )}
      {refused?.stage === 'READY' && <Button {...buttons.refund} />}
      <Button
        compact={unfinished}
        kind={unfinished ? 'text' : 'primary'}
        label={t('scan.pending.seeCard')}
        onPress={onDone}
      />
    </>
  );

  return (
    <Screen needsNetwork title={t('scan.title')} testID="scan" footer={footer}>
      <HoldCard
        compact
        cardType={card.type}
        {...words}
        title={showsReceipt ? t('scan.done') : words.title}
      >
        <ScannedBalance card={{ ...card, balance: balance ?? card.balance }} />
      </HoldCard>
      {orders.map(order => (
        <SettledOrder key={order.id} order={order} />
      ))}
      {showsReceipt && (
        <HoldReceipt
          done={outcome.done}
          onClose={closeReceipt}
          onLeave={() => setReceiptClosed(true)}
        >
          <Notice icon="cellphone-nfc" title={t('scan.pending.load')} />
        </HoldReceipt>
      )}
      {!showsReceipt && refused?.refund && (
        <RechargeReceipt id={refused.id} onClose={onDone} />
      )}
    </Screen>
  );
}

function SettledOrder({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = useOrder(order.id).item ?? order;
  return (
    <MoneyNotice
      item={item}
      title={tookMoney(item) ? t('scan.pending.bought') : undefined}
      open={navigation.replace}
    />
  );
}
