import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { StateView } from '../../components';
import { selectCard } from '../../store/cards';
import { errorText } from '../../utils/errorText';
import CardStep from './CardStep';
import OrderPage from './OrderPage';
import { needsCard, unfinishedWords } from './orderWords';
import { showOutcome, showVouchers } from './outcome';
import useOrder from './useOrder';

/** Everything between placing an order and its voucher. */
export default function Order({ navigation, route }) {
  const { t } = useTranslation();
  const { order, debit } = useOrder(route.params.order);
  const card = useSelector(state => selectCard(state, order.card?.number));
  const { status, refusal, payWith } = order;

  useEffect(() => {
    if (order.status === 'ISSUED') {
      showOutcome(navigation, order);
    }
  }, [order, navigation]);

  if (needsCard(order)) {
    return <CardStep order={order} card={card} debit={debit} />;
  }
  if (status === 'ISSUED') {
    return <OrderPage order={order} />;
  }
  if (status === 'CANCELLED') {
    const returned = refusal && payWith === 'REWARD_CASH';
    const why = refusal?.message ?? errorText(order.error);
    return (
      <OrderPage
        order={order}
        action={{
          label: t('shop.order.backToShop'),
          onPress: () => navigation.popTo('Shop', undefined, { merge: true }),
        }}
      >
        <StateView
          state="error"
          icon="cart-off"
          title={t('shop.order.cancelled')}
          message={returned ? `${why} ${t('shop.order.rewardReturned')}` : why}
        />
      </OrderPage>
    );
  }
  const toVouchers = {
    kind: 'outline',
    label: t('shop.purchase.seeVouchers'),
    onPress: () => showVouchers(navigation),
  };
  return (
    <OrderPage
      order={order}
      action={['PAID', 'DEBITING'].includes(status) && toVouchers}
    >
      <StateView icon="timer-sand" {...unfinishedWords(order, card)} />
    </OrderPage>
  );
}
