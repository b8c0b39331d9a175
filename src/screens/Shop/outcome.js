import { toast } from '../../components';
import i18n from '../../i18n';

const STEPS = ['Product', 'Purchase', 'Order', 'Vouchers'];

/** Leaves the form behind, so that going back cannot buy the same thing again. */
export function showOutcome(navigation, order) {
  if (order.status === 'ISSUED') {
    const said = order.recipientPhone ? 'giftSent' : 'bought';
    toast(i18n.t(`shop.order.${said}`));
    showVouchers(navigation);
  } else {
    navigation.replace('Order', { order });
  }
}

/** My vouchers, in place of every step of buying. */
export function showVouchers(navigation) {
  const { routes } = navigation.getState();
  const index = routes.findIndex(({ name }) => STEPS.includes(name));
  navigation.reset({
    index,
    routes: [...routes.slice(0, index), { name: 'Vouchers' }],
  });
}
