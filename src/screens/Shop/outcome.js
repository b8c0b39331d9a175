import { formatPhone } from '../../../core/rules/index.js';
import { toast } from '../../components';
import i18n from '../../i18n';

const STEPS = ['Product', 'Purchase', 'Order', 'Vouchers'];

// The Shop's route holds the number of a gift that is ordered and not yet sent.
// If the order comes to nothing, the next gift of that visit starts with it.
const isShop = ({ name }) => name === 'Shop';

export const unsentGiftNumber = navigation =>
  navigation.getState().routes.find(isShop)?.params?.giftNumber ?? '';

function replaceFrom(navigation, index, next, giftNumber) {
  const beneath = navigation
    .getState()
    .routes.slice(0, index)
    .map(route =>
      isShop(route) ? { ...route, params: { giftNumber } } : route,
    );
  navigation.reset({ index: beneath.length, routes: [...beneath, next] });
}

/** Leaves the form behind, so that going back cannot buy the same thing again. */
export function showOutcome(navigation, order) {
  const { status, recipientPhone } = order;
  if (status === 'ISSUED') {
    toast(i18n.t(`shop.order.${recipientPhone ? 'giftSent' : 'bought'}`));
    showVouchers(navigation);
  } else {
    const giftNumber = recipientPhone && formatPhone(recipientPhone);
    replaceFrom(
      navigation,
      -1,
      { name: 'Order', params: { order } },
      giftNumber,
    );
  }
}

/** My vouchers, in place of every step of buying. */
export function showVouchers(navigation) {
  const { routes } = navigation.getState();
  const index = routes.findIndex(({ name }) => STEPS.includes(name));
  replaceFrom(navigation, index, { name: 'Vouchers' });
}
