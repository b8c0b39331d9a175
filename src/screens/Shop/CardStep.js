import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { HoldCard, NfcNotice, StateView } from '../../components';
import { abandonOrder } from '../../store/server/shop';
import { cardLabel } from '../../utils/cardWords';
import { errorText } from '../../utils/errorText';
import OrderPage from './OrderPage';

/** Asks for the order's card. `hold` is useCardWrite's. */
export default function CardStep({ order, card, hold, canHold }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const say = (key, values) => t(`shop.order.${key}`, values);
  const { error } = hold;
  // A hold that is over while the order still waits has not done its job.
  const state = hold.state === 'done' ? 'failed' : hold.state;

  const unsure = error?.mayHaveWritten ?? order.stage === 'UNCONFIRMED';
  const unfinished = say(unsure ? 'mayBeCharged' : 'notCharged');
  const words = {
    waiting: {
      title: say('hold'),
      hint: say('holdHint', { card: cardLabel(card) }),
    },
    reading: { title: say('paying') },
    failed: {
      title: unfinished,
      hint: [error && errorText(error), unsure && say('onlyOnce')]
        .filter(Boolean)
        .join(' '),
    },
  }[state];

  function payAnotherWay() {
    dispatch(abandonOrder(order.id));
    navigation.goBack();
  }
  const next =
    error?.code === 'CARD_BALANCE_TOO_LOW'
      ? { label: say('anotherWay'), onPress: payAnotherWay }
      : {
          icon: 'cellphone-nfc',
          label: say('holdAgain'),
          disabled: !canHold,
          onPress: hold.retry,
        };

  return (
    <OrderPage order={order} action={state === 'failed' && next}>
      <NfcNotice />
      {state === 'waiting' && !canHold ? (
        <StateView icon="timer-sand" title={unfinished} />
      ) : (
        <HoldCard
          compact
          key={hold.startedAt}
          state={state}
          cardType={card.type}
          {...words}
        />
      )}
    </OrderPage>
  );
}
