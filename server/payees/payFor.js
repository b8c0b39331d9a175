import { Refusal } from '../../core/rules/index.js';
import * as s from '../http/schemas.js';
import { choiceSchema } from '../payments/choice.js';
import { openPayment } from '../payments/open.js';
import { cardColumnsOf, checkRoom } from '../recharges/cards.js';
import { insertRecharge } from '../recharges/create.js';

/** The body of a call that pays for someone: these `fields`, and a method or a saved one. */
export const payingBody = fields => ({
  ...s.object(fields, { method: s.method, rewardPart: s.won, ...choiceSchema }),
  anyOf: [{ required: ['method'] }, { required: ['savedMethodId'] }],
});

// The usual refusal would tell the payer the card's balance.
function withoutBalance(error) {
  throw error instanceof Refusal ? new Refusal('CARD_FULL') : error;
}

/**
 * Makes a recharge of `owner`'s card and opens `payer`'s payment for it. Both are
 * locked. `card` is a row with the card's columns, and `choice` has the `paymentId`.
 */
export async function openPaymentFor(ctx, trx, order, choice) {
  const { owner, payer, card, ...columns } = order;
  await checkRoom(trx, owner.id, card, order.amount).catch(withoutBalance);
  const recharge = await insertRecharge(ctx, trx, {
    id: ctx.random.uuid(),
    userId: owner.id,
    ...cardColumnsOf(card),
    ...columns,
    payer,
    choice,
  });
  return openPayment(ctx, trx, { recharge, owner, payer }, choice);
}
