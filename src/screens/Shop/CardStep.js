import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { HoldCard, NfcNotice, StateView } from '../../components';
import { selectNfc, selectOnline } from '../../store/device';
import { cardLabel } from '../../utils/cardWords';
import { errorText } from '../../utils/errorText';
import useCardWrite from '../../hooks/useCardWrite';
import OrderPage from './OrderPage';

/** Asks for the order's card, and takes the price from it. */
export default function CardStep({ order, card, debit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useSelector(selectOnline);
  const nfc = useSelector(selectNfc);
  const able = online && nfc !== 'OFF' && nfc !== 'UNSUPPORTED';
  const say = (key, values) => t(`shop.order.${key}`, values);
  const { state, error, held, startedAt, retry } = useCardWrite({
    active: useIsFocused() && able,
    write: session => debit({ ...session, aid: card.aid, prompt: say('hold') }),
  });

  const refused = error?.fromServer || error?.code === 'WRONG_CARD';
  const unsure = order.status === 'DEBITING' || (held && !refused);
  const unfinished = say(unsure ? 'states.DEBITING.title' : 'notFinished');
  const words = {
    waiting: {
      title: say('hold'),
      hint: say('holdHint', { card: cardLabel(card) }),
    },
    reading: { title: say('paying') },
    // Still here, so the card's proof has yet to reach the server.
    done: {
      state: 'reading',
      title: say('confirming'),
      hint: say('confirmingHint'),
    },
    failed: {
      title: unfinished,
      hint: [errorText(error), unsure && say('onlyOnce')]
        .filter(Boolean)
        .join(' '),
    },
  }[state];

  const next =
    error?.code === 'CARD_BALANCE_TOO_LOW'
      ? { label: say('anotherWay'), onPress: () => navigation.goBack() }
      : {
          icon: 'cellphone-nfc',
          label: say('holdAgain'),
          disabled: !able,
          onPress: retry,
        };

  return (
    <OrderPage order={order} action={state === 'failed' && next}>
      <NfcNotice />
      {state === 'waiting' && !able ? (
        <StateView icon="timer-sand" title={unfinished} />
      ) : (
        <HoldCard
          compact
          key={startedAt}
          state={state}
          cardType={card.type}
          {...words}
        />
      )}
    </OrderPage>
  );
}
