import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StateView } from '../../components';
import { awaitsCard } from '../../store/money/index.js';
import { useMoneyWords } from '../../utils/moneyWords';
import OrderPage from './OrderPage';
import { cameToNothing, showVouchers } from './steps';

function nextStep(order, navigation) {
  if (cameToNothing(order)) {
    const back = () => navigation.popTo('Shop', undefined, { merge: true });
    return ['shop.order.backToShop', back];
  }
  if (order.stage === 'IN_REVIEW') {
    return ['shop.order.support', () => navigation.navigate('Support')];
  }
  if (order.stage === 'ISSUING') {
    return ['shop.purchase.seeVouchers', () => showVouchers(navigation)];
  }
  // This phone has never read the card. A scan learns it, and settles its last payment.
  const scan = () => navigation.navigate('Scan', { thenBack: true });
  return awaitsCard(order) ? ['shop.order.holdAgain', scan] : [];
}

/** Where an order stands, while there is no card to wait for. */
export default function OrderStage({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, title, note } = useMoneyWords(order);
  if (order.status === 'CREATED') {
    return (
      <OrderPage order={order}>
        <StateView
          icon={icon}
          title={t('shop.order.reserving.title')}
          message={t('shop.order.reserving.message')}
        />
      </OrderPage>
    );
  }
  const [label, onPress] = nextStep(order, navigation);
  return (
    <OrderPage order={order} action={label && { label: t(label), onPress }}>
      <StateView icon={icon} title={title} message={note} />
    </OrderPage>
  );
}
