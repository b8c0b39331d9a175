import {
  after,
  chargeAfterReward,
  checkCardCanPay,
  MINUTE,
  parsePhone,
  Refusal,
} from '../../core/rules/index.js';
import { lockCaller } from '../users/users.js';
import { insertRow } from '../db/queries.js';
import { askProvider } from '../providers/ask.js';
import { acceptCard } from '../recharges/cards.js';
import { spendReward } from '../rewards/ledger.js';
import { advanceNow } from './fulfil.js';

async function cardToPay(ctx, card, price) {
  const { cardNumber, cardBalance } = await acceptCard(ctx, card);
  checkCardCanPay({ balance: cardBalance, price });
  return cardNumber;
}

/** Pays at once from reward cash, or sets stock aside for a tap of `body.card`. */
export async function placeOrder(ctx, caller, body, commit) {
  const products = await askProvider(ctx, 'supplier', 'catalogue');
  const product = products.find(({ id }) => id === body.productId);
  if (!product) {
    throw new Refusal('PRODUCT_GONE');
  }
  const { price } = product;
  if (price !== (body.expectedPrice ?? price)) {
    throw new Refusal('PRICE_CHANGED');
  }
  const byCard = body.payWith === 'CARD';
  const now = ctx.now();
  const order = {
    id: ctx.random.uuid(),
    userId: caller.id,
    productId: product.id,
    productNames: JSON.stringify(product.names),
    amount: price,
    validityDays: product.validityDays,
    recipientPhone:
      typeof body.recipientPhone === 'string'
        ? parsePhone(body.recipientPhone)
        : null,
    payWith: body.payWith,
    cardNumber: byCard ? await cardToPay(ctx, body.card, price) : null,
    status: byCard ? 'CREATED' : 'PAID',
    createdAt: now,
    paidAt: byCard ? null : now,
    dueAt: after(now, MINUTE),
  };

  await commit(order.id, async trx => {
    const { rewardCash } = await lockCaller(trx, caller);
    await insertRow(trx, 'orders', order);
    if (!byCard) {
      chargeAfterReward({ amount: price, rewardPart: price, rewardCash });
      await spendReward(ctx, trx, caller.id, price, order.id);
    }
  });
  await advanceNow(ctx, order.id);
}
