import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, HoldCard, Notice, Screen } from '../../components';
import { selectCard } from '../../store/cards';
import { selectOnline } from '../../store/device';
import { failureWords } from '../Recharge/loadWords';
import RechargeReceipt from '../Recharge/RechargeReceipt';
import ScannedBalance from './ScannedBalance';

const wasCharged = order => ['PAID', 'ISSUED'].includes(order.status);

function wordsFor(t, { state, waiting, done, error, offline }) {
  const isLoad = waiting.loads.length > 0;
  const say = name => t(`scan.pending.${name}`);
  const failure = error ?? done?.refusal;
  if (offline) {
    return {
      state: 'done',
      title: say(isLoad ? 'offline' : 'offlineDebit'),
      hint: say('offlineHint'),
    };
  }
  if (failure) {
    const words = isLoad
      ? failureWords(t, { error: failure, held: true })
      : { title: say('unknownDebit'), hint: say('unknownDebitHint') };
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
  const [receiptsSeen, setReceiptsSeen] = useState(0);
  const words = wordsFor(t, outcome);
  const { recharges = [], orders = [] } = outcome.done ?? {};
  const unfinished = outcome.offline || words.state === 'failed';
  const recharge = recharges[receiptsSeen];

  function closeReceipt() {
    setReceiptsSeen(receiptsSeen + 1);
    if (
      receiptsSeen + 1 === recharges.length &&
      !unfinished &&
      orders.length === 0
    ) {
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
        title={recharge ? t('scan.done') : words.title}
      >
        <ScannedBalance card={{ ...card, balance: balance ?? card.balance }} />
      </HoldCard>
      {orders
        .filter(order => order.status !== 'DEBITING')
        .map(order => (
          <Notice
            key={order.id}
            tone={wasCharged(order) ? 'success' : 'gold'}
            title={t(
              wasCharged(order)
                ? 'scan.pending.bought'
                : 'scan.pending.notBought',
            )}
            message={order.name}
          />
        ))}
      {recharge && (
        <RechargeReceipt
          id={recharge.id}
          known={recharge}
          onClose={closeReceipt}
          onLeave={() => setReceiptsSeen(recharges.length)}
        >
          <Notice icon="cellphone-nfc" title={t('scan.pending.load')} />
        </RechargeReceipt>
      )}
    </Screen>
  );
}
