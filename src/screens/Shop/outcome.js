import { toast } from '../../components';
import i18n from '../../i18n';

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

/** My vouchers, directly above the Shop. */
export function showVouchers(navigation) {
  navigation.popTo('Shop');
  navigation.navigate('Vouchers');
}
