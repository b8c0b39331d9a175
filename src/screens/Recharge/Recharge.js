import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { won } from '../../i18n';
import { amountAsTyped } from '../../components';
import { useKeptState } from '../../hooks/kept';
import { money } from '../../store/server/account';
import { amountUsed, selectLastAmount } from '../../store/settings';
import { cardLabel } from '../../utils/cardWords';
import Checkout from '../Payment/Checkout';
import AmountStep from './AmountStep';

export default function Recharge({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const lastAmount = useSelector(selectLastAmount);
  const [number, setNumber] = useKeptState('number', route.params?.number);
  const [typed, setTyped] = useKeptState('typed', amountAsTyped(lastAmount));
  // Fixed on leaving the first step, so that what is confirmed cannot shift.
  const [order, setOrder] = useKeptState('order', null);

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

  const { card, amount, newBalance } = order;
  const { type, lastBalance: balance, maxBalance } = card;
  const pay = (choice, refused) =>
    dispatch(
      money('payRecharge', {
        ...choice,
        rechargeId: refused?.rechargeId,
        card: { number: card.number, type, balance, maxBalance },
        amount,
      }),
    );

  return (
    <Checkout
      title={t('recharge.title')}
      amount={amount}
      detail={t('recharge.onto', {
        amount: won(amount),
        card: cardLabel(card),
      })}
      summary={[
        { label: t('recharge.rows.card'), value: cardLabel(card) },
        {
          label: t('recharge.rows.newBalance'),
          value: won(newBalance),
          strong: true,
        },
      ]}
      pay={pay}
      onPaid={payment => {
        dispatch(amountUsed(amount));
        navigation.replace('Load', { id: payment.rechargeId });
      }}
      onBack={() => setOrder(null)}
    />
  );
}
