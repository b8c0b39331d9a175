import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectItem } from '../../store/money/index.js';

const STEPS = ['Product', 'Purchase', 'Order', 'Vouchers'];

// The Shop's route holds this visit's last gift, as { orderId, number }.
const isShop = ({ name }) => name === 'Shop';

export const cameToNothing = ({ stage }) =>
  stage === 'FAILED' || stage === 'REFUNDED';

/** The number typed for the last gift, if that order came to nothing. */
export function useUnsentGiftNumber() {
  const gift = useNavigation().getState().routes.find(isShop)?.params?.gift;
  const order = useSelector(state => selectItem(state, gift?.orderId));
  return order && cameToNothing(order) ? gift.number : '';
}

function replaceFrom(navigation, index, next, gift) {
  const beneath = navigation
    .getState()
    .routes.slice(0, index)
    .map(route => (isShop(route) ? { ...route, params: { gift } } : route));
  navigation.reset({ index: beneath.length, routes: [...beneath, next] });
}

/** Leaves the form behind, so that going back cannot buy the same thing again. */
export function showOrder(navigation, id, giftNumber) {
  const gift = giftNumber ? { orderId: id, number: giftNumber } : undefined;
  replaceFrom(navigation, -1, { name: 'Order', params: { id } }, gift);
}

/** My vouchers, in place of every step of buying. */
export function showVouchers(navigation) {
  const { routes } = navigation.getState();
  const index = routes.findIndex(({ name }) => STEPS.includes(name));
  replaceFrom(navigation, index, { name: 'Vouchers' });
}
