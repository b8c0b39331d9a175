import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatPhone } from '../../../core/rules/index.js';
import {
  Button,
  HoldCard,
  NfcNotice,
  Screen,
  StateView,
} from '../../components';
import { selectOnline } from '../../store/device';
import { errorText } from '../../utils/errorText';
import { payingCardLabel, unfinishedWords } from './orderWords';
import { showOutcome, showVouchers } from './outcome';
import ProductLine from './ProductLine';
import useOrder, { needsCard } from './useOrder';

/** Everything between placing an order and its voucher. */
export default function Order({ navigation, route }) {
  const { t } = useTranslation();
  const online = useSelector(selectOnline);
  const progress = useOrder(route.params.order);
  const { order, holding, holdAgain } = progress;
  const { status, recipientPhone } = order;

  useEffect(() => {
    if (order.status === 'ISSUED') {
      showOutcome(navigation, order);
    }
  }, [order, navigation]);

  const toShop = {
    label: t('shop.order.backToShop'),
    onPress: () => navigation.popTo('Shop'),
  };
  const toVouchers = {
    kind: 'outline',
    label: t('shop.purchase.seeVouchers'),
    onPress: () => showVouchers(navigation),
  };
  const again = !holding && {
    icon: 'cellphone-nfc',
    label: t('shop.order.holdAgain'),
    disabled: !online,
    onPress: holdAgain,
  };
  const action = needsCard(order)
    ? again
    : { CANCELLED: toShop, PAID: toVouchers, DEBITING: toVouchers }[status];

  return (
    <Screen
      title={t('shop.order.title')}
      needsNetwork
      testID="order"
      footer={action && <Button {...action} />}
    >
      <ProductLine
        name={order.name}
        amount={order.amount}
        gift={Boolean(recipientPhone)}
        subtitle={
          recipientPhone
            ? `${t('shop.recipient')} ${formatPhone(recipientPhone)}`
            : t('shop.vouchers.mine')
        }
      />
      {needsCard(order) ? (
        <CardStep {...progress} />
      ) : (
        <Standing {...progress} />
      )}
    </Screen>
  );
}

function CardStep({ order, card, holding, error }) {
  const { t } = useTranslation();
  const label = payingCardLabel(order, card);
  const unsure = order.status === 'DEBITING' && unfinishedWords(order, card);
  const words = holding
    ? {
        title: t('shop.order.hold'),
        hint: t('shop.order.holdHint', { card: label }),
      }
    : {
        title: unsure?.title ?? t('shop.order.notFinished'),
        hint: [error && errorText(error), t('shop.order.onlyOnce')]
          .filter(Boolean)
          .join(' '),
      };
  return (
    <>
      <NfcNotice />
      <HoldCard
        compact
        state={holding ? 'waiting' : 'failed'}
        cardType={card?.type}
        {...words}
      />
    </>
  );
}

function Standing({ order, card }) {
  const { t } = useTranslation();
  const { status, refusal, payWith, id } = order;
  if (status === 'ISSUED') {
    return <StateView state="loading" />;
  }
  if (status !== 'CANCELLED') {
    return <StateView icon="timer-sand" {...unfinishedWords(order, card)} />;
  }
  const returned = id && payWith === 'REWARD_CASH';
  return (
    <StateView
      state="error"
      icon="cart-off"
      title={t('shop.order.cancelled')}
      message={[
        id ? refusal.message : errorText(refusal),
        returned && t('shop.order.rewardReturned'),
      ]
        .filter(Boolean)
        .join(' ')}
    />
  );
}
