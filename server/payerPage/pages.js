import { MINUTE } from '../../core/rules/index.js';
import { findById } from '../db/queries.js';
import { refreshPayment } from '../payments/progress.js';
import { showRecharge } from '../recharges/view.js';
import { rechargeOfRequest, showRequest } from '../requests/view.js';
import { checkoutPage, earlierCharge, lastRefusal } from './checkout.js';
import { codeField } from './fields.js';
import { hasReceipt, receiptPage } from './receipt.js';
import { attempt } from './visit.js';

/** Undefined both for an unknown id and for someone else's request. */
export const findRequest = async (ctx, visit, id) =>
  (await attempt(showRequest(ctx, visit, id))).value;

export const canBePaid = request =>
  request?.role === 'PAYER' && request.stage === 'UNPAID';

/** The request, with a pending payment first checked with the gateway. */
export async function catchUp(ctx, visit, id) {
  const request = await findRequest(ctx, visit, id);
  if (request?.payment?.status !== 'PENDING') {
    return request;
  }
  const payment = await findById(ctx.db, 'payments', request.payment.id);
  await refreshPayment(ctx, payment);
  return findRequest(ctx, visit, id);
}

function payingPage(ctx, { w }, request, { ask }) {
  const { stage, waitingFor, expiresAt } = request.payment;
  const step = stage === 'NEEDS_USER' ? waitingFor : stage;
  const error = ask === 'wholeCode' ? w.wholeCode : lastRefusal(request);
  return {
    view: 'paying',
    step,
    opensAtOnce: ask === 'approval',
    watch: step !== 'CODE',
    minutesLeft: Math.max(1, Math.round((expiresAt - ctx.now()) / MINUTE)),
    field: codeField(w, error),
    key: ctx.random.uuid(),
  };
}

async function payersPage(ctx, visit, request, choice, form) {
  if (request.payment?.status === 'PENDING') {
    return payingPage(ctx, visit, request, choice);
  }
  if (hasReceipt(request)) {
    return receiptPage(
      visit,
      await showRecharge(ctx, visit, request.rechargeId),
    );
  }
  if (request.stage === 'FAILED') {
    const isUnsure = request.payment?.refusal?.code === 'PAYMENT_REVERSED';
    return {
      view: 'closed',
      charge: isUnsure ? lastRefusal(request) : earlierCharge(visit.w, request),
    };
  }
  if (choice.ask === 'decline') {
    return { view: 'decline', query: { ask: 'decline' } };
  }
  // A payment that has just failed has given its reward cash back.
  const user = await findById(ctx.db, 'users', visit.user.id);
  return checkoutPage(ctx, { ...visit, user }, request, choice, form);
}

/** What a signed-in visitor sees. It follows from the request's stage, not from the last form. */
export async function pageFor(ctx, visit, request, choice, form) {
  if (request.role !== 'PAYER') {
    return { view: 'notYours', ...visit.w.own };
  }
  return { request, ...(await payersPage(ctx, visit, request, choice, form)) };
}

/** A request goes with its sender's account, but whoever paid it can still follow the money. */
export async function pageWithoutRequest(ctx, visit, id) {
  const { value: recharge } = await attempt(rechargeOfRequest(ctx, visit, id));
  if (!recharge || !hasReceipt(recharge)) {
    return { view: 'notYours', ...visit.w.notYours };
  }
  const { amount, card } = recharge;
  return { request: { amount, card }, ...receiptPage(visit, recharge) };
}
