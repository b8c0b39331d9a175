import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { won } from '../../i18n';
import { amountAsTyped } from '../../components';
import { useKeptState } from '../../hooks/kept';
import { selectCard } from '../../store/cards';
import { selectNfc } from '../../store/device';
import { payRecharge } from '../../store/money/index.js';
import {
  useListPaymentMethodsQuery,
  useListSavedMethodsQuery,
} from '../../store/server/paymentMethods';
import { selectLastAmount, selectLastAmountOf } from '../../store/settings';
import { cardLabel } from '../../utils/cardWords';
import Checkout from '../Payment/Checkout';
import useOrder from '../Payment/useOrder';
import AmountStep from './AmountStep';

/** The amount, then Checkout. With the `repeat` param the card's last amount is taken. */
export default function Recharge({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const nfc = useSelector(selectNfc);
  const [number, setNumber] = useKeptState('number', params?.number);
  const lastAmount = useSelector(
    state =>
      selectLastAmountOf(state, selectCard(state, number)) ??
      selectLastAmount(state),
  );
  const [typed, setTyped] = useKeptState('typed', amountAsTyped(lastAmount));
  const { order: offered } = useOrder(number, typed);
  // Fixed on leaving the first step, so that what is confirmed cannot shift.
  const [order, setOrder] = useKeptState(
    'order',
    params?.repeat && nfc === 'READY' && offered
      ? { ...offered, isRepeat: true }
      : null,
  );
  // Fetched while the amount is chosen, so that Checkout opens whole.
  useListPaymentMethodsQuery();
  useListSavedMethodsQuery();

  if (!order) {
    return (
      <AmountStep
        number={number}
        typed={typed}
        onCard={setNumber}
        onType={setTyped}
        onContinue={setOrder}
      />
    );
  }

  const { card, amount, newBalance, isRepeat } = order;
  const { type, lastBalance: balance, maxBalance } = card;
  const pay = (choice, refused) =>
    dispatch(
      payRecharge({
        ...choice,
        card: { number: card.number, type, balance, maxBalance },
        amount,
        retryOf: refused,
      }),
    );

  return (
    <Checkout
      title={t('recharge.title')}
      amount={amount}
      detail={cardLabel(card)}
      summary={[
        { label: t('recharge.rows.card'), value: cardLabel(card) },
        {
          label: t('recharge.rows.newBalance'),
          value: won(newBalance),
          strong: true,
        },
      ]}
      confirmAtOnce={isRepeat}
      pay={pay}
      onPaid={({ id }) => navigation.replace('Load', { id })}
      onBack={() => setOrder(null)}
    />
  );
}
