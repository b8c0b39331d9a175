import { formatPhone, seoulDay } from '../../core/rules/index.js';
import { queueText } from '../messages/outbox.js';

export const productOf = (order, { language }) =>
  [order.productBrands?.[language], order.productNames[language]]
    .filter(Boolean)
    .join(' ');

/** Texts a voucher's code: to a gift's recipient, or to a buyer who has left. */
export const textCode = (ctx, trx, { order, buyer, voucher }, phone) =>
  queueText(
    ctx,
    trx,
    { phone, language: buyer.language },
    order.isGift ? 'gift' : 'voucher',
    {
      context: buyer.phone ? undefined : 'unsigned',
      sender: buyer.phone && formatPhone(buyer.phone),
      product: productOf(order, buyer),
      code: voucher.code,
      lastDay: seoulDay(voucher.expiresAt),
    },
    { about: order.id, until: new Date(voucher.expiresAt) },
  );
