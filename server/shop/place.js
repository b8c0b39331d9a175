import {
  after,
  chargeAfterReward,
  checkCardCanPay,
  MINUTE,
  parsePhone,
  Refusal,
} from '../../core/rules/index.js';
import { insertRow, statusIn } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import { acceptCard } from '../recharges/cards.js';
import { spendReward } from '../rewards/ledger.js';
import { cancelOrder, lockOrder } from '../transitions/orders.js';
import { lockCaller } from '../users/users.js';
import { currentProduct } from './catalogue.js';
import { advanceNow } from './fulfil.js';

// Each holds stock that nobody has paid for.
const MOST_UNPAID_ORDERS = 5;

async function checkUnpaidOrders(trx, user) {
  const unpaid = await trx
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', user.id)
    .where(statusIn('CREATED', 'RESERVED', 'DEBITING'))
    .limit(MOST_UNPAID_ORDERS)
    .execute();
  if (unpaid.length === MOST_UNPAID_ORDERS) {
    throw new Refusal('TOO_MANY_ORDERS', { limit: MOST_UNPAID_ORDERS });
  }
}

async function cardToPay(ctx, card, price) {
  const { cardNumber, cardBalance } = await acceptCard(ctx, card);
  checkCardCanPay({ balance: cardBalance, price });
  return cardNumber;
}

/** Pays at once from reward cash, or sets stock aside for a tap of `body.card`. */
export async function placeOrder(ctx, caller, body, commit) {
  const product = await currentProduct(ctx, body.productId);
  const { price } = product;
  if (price !== (body.expectedPrice ?? price)) {
    throw new Refusal('PRICE_CHANGED', { price });
  }
  const byCard = body.payWith === 'CARD';
  const recipientPhone =
    typeof body.recipientPhone === 'string'
      ? parsePhone(body.recipientPhone)
      : null;
  const now = ctx.now();
  const order = {
    id: ctx.random.uuid(),
    userId: caller.id,
    productId: product.id,
    productNames: JSON.stringify(product.names),
    productBrands: JSON.stringify(product.brands),
    amount: price,
    validityDays: product.validityDays,
    isGift: Boolean(recipientPhone),
    recipientPhone,
    deliverTo: recipientPhone,
    payWith: body.payWith,
    cardNumber: byCard ? await cardToPay(ctx, body.card, price) : null,
    status: byCard ? 'CREATED' : 'PAID',
    createdAt: now,
    paidAt: byCard ? null : now,
    dueAt: after(now, MINUTE),
  };

  await commit(order.id, async trx => {
    const { rewardCash } = await lockCaller(trx, caller);
    if (byCard) {
      await checkUnpaidOrders(trx, caller);
    } else {
      chargeAfterReward({ amount: price, rewardPart: price, rewardCash });
      await spendReward(ctx, trx, caller.id, price, order.id);
    }
    await insertRow(trx, 'orders', order);
  });
  await advanceNow(ctx, order.id);
}

/** Gives up an order that no card has been asked to pay. Any other is left as it is. */
export const abandonOrder = (ctx, caller, id) =>
  ctx.transaction(async trx => {
    const locked = await lockOrder(trx, id);
    orNotFound(locked.order.userId === caller.id);
    if (['CREATED', 'RESERVED'].includes(locked.order.status)) {
      await cancelOrder(ctx, trx, locked, 'ORDER_LAPSED');
    }
  });
