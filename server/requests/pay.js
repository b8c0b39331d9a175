import { openPaymentFor } from '../payees/payFor.js';
import { charge } from '../payments/progress.js';
import { checkOpen, isPayer, lockRequest } from './lock.js';

/** Claims the request with a recharge of its own, then charges the payer. */
export async function payRequest(ctx, caller, id, choice, commit, returnUrl) {
  const paymentId = ctx.random.uuid();
  const opened = await commit(paymentId, async trx => {
    const locked = await lockRequest(trx, id, caller, isPayer);
    const { request, requester: owner, caller: payer } = locked;
    checkOpen(ctx, request);
    const order = {
      owner,
      payer,
      card: request,
      requestId: id,
      amount: request.amount,
    };
    return openPaymentFor(ctx, trx, order, { ...choice, paymentId });
  });
  await charge(ctx, opened, returnUrl);
}
