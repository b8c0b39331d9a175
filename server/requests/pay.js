import { Refusal } from '../../core/rules/index.js';
import { openPayment } from '../payments/open.js';
import { charge } from '../payments/progress.js';
import { cardColumnsOf, checkRoom } from '../recharges/cards.js';
import { insertRecharge } from '../recharges/create.js';
import { checkOpen, isPayer, lockRequest } from './lock.js';

// The usual refusal would tell the payer the card's balance.
function withoutBalance(error) {
  throw error instanceof Refusal ? new Refusal('CARD_FULL') : error;
}

/** Claims the request with a recharge of its own, then charges the payer. */
export async function payRequest(ctx, caller, id, choice, commit, returnUrl) {
  const paymentId = ctx.random.uuid();
  const opened = await commit(paymentId, async trx => {
    const locked = await lockRequest(trx, id, caller, isPayer);
    const { request, requester: owner, caller: payer } = locked;
    const { amount } = request;
    checkOpen(ctx, request);
    await checkRoom(trx, owner.id, request, amount).catch(withoutBalance);
    const recharge = await insertRecharge(ctx, trx, {
      id: ctx.random.uuid(),
      userId: owner.id,
      requestId: id,
      amount,
      ...cardColumnsOf(request),
      payer,
      choice,
    });
    const parties = { recharge, owner, payer };
    return openPayment(ctx, trx, parties, { ...choice, paymentId });
  });
  await charge(ctx, opened, returnUrl);
}
