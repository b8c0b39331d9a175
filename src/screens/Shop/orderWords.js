import { maskCardNumber } from '../../../core/rules/index.js';
import i18n from '../../i18n';
import { cardLabel } from '../../utils/cardWords';

export const needsCard = order =>
  ['RESERVED', 'DEBITING'].includes(order.status) && !order.withOperator;

/** The order's card as this phone knows it: `saved` may be missing. */
const payingCardLabel = (order, saved) =>
  saved ? cardLabel(saved) : order.card && maskCardNumber(order.card.number);

/** { badge, title, message } for an order that has no voucher yet. */
export const unfinishedWords = (order, saved) =>
  i18n.t(
    `shop.order.states.${order.withOperator ? 'OPERATOR' : order.status}`,
    { card: payingCardLabel(order, saved), returnObjects: true },
  );
