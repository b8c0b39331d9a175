import { openPaymentFor } from '../payees/payFor.js';
import { readChoice } from '../payments/choice.js';
import { startPayment } from '../payments/open.js';
import { checkOpen, isPayer, lockRequest } from './lock.js';

/** Claims the request with a recharge of its own, then charges the payer. */
export function payRequest(ctx, caller, id, body, commit, returnUrl) {
  async function open(trx, paymentId) {
    const locked = await lockRequest(trx, id, caller, isPayer);
    const { request, requester: owner, caller: payer } = locked;
    checkOpen(ctx, request);
    const choice = await readChoice(ctx, trx, caller, body);
    const { amount } = request;
    const order = { owner, payer, card: request, requestId: id, amount };
    return openPaymentFor(ctx, trx, order, { ...choice, paymentId });
  }
  return startPayment(ctx, commit, open, returnUrl);
}
