import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { StateView, toast } from '../../components';
import useCardWrite from '../../hooks/useCardWrite';
import { useOrder } from '../../hooks/useFollowed';
import { selectCard } from '../../store/cards';
import { selectNfc, selectOnline } from '../../store/device';
import { awaitsCard, debitCard } from '../../store/money/index.js';
import { errorText } from '../../utils/errorText';
import CardStep from './CardStep';
import OrderPage from './OrderPage';
import OrderStage from './OrderStage';
import { showVouchers } from './steps';

/** Everything between placing the order `id` and its voucher. */
export default function Order({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { item: order, error, refresh } = useOrder(route.params.id);
  const card = useSelector(state => selectCard(state, order?.card?.number));
  const online = useSelector(selectOnline);
  const nfc = useSelector(selectNfc);
  const canHold = online && nfc !== 'OFF' && nfc !== 'UNSUPPORTED';
  // A card is not asked for until the stock has been set aside.
  const waits =
    Boolean(card) && awaitsCard(order) && order.status !== 'CREATED';

  const isFocused = useIsFocused();
  const hold = useCardWrite({
    active: isFocused && canHold && waits,
    async write(session) {
      const tap = { ...session, aid: card.aid, prompt: t('shop.order.hold') };
      return !awaitsCard(await dispatch(debitCard(order.id, tap)));
    },
  });
  const isHolding = hold.state === 'reading';

  const voucher = isFocused && !isHolding && order?.voucher;
  useEffect(() => {
    if (voucher) {
      toast(t(voucher.gift ? 'shop.order.giftBought' : 'shop.order.bought'));
      showVouchers(navigation);
    }
  }, [voucher, navigation, t]);

  if (!order) {
    return (
      <OrderPage>
        <StateView
          state={error ? 'error' : 'loading'}
          title={t('shop.order.failed')}
          message={error && errorText(error)}
          onRetry={refresh}
        />
      </OrderPage>
    );
  }
  return waits || isHolding ? (
    <CardStep order={order} card={card} hold={hold} canHold={canHold} />
  ) : (
    <OrderStage order={order} />
  );
}
