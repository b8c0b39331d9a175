import { MINUTE } from '../../core/rules/index.js';
import { findById } from '../db/queries.js';
import { refreshPayment } from '../payments/progress.js';
import { isBeingPaid } from '../payments/view.js';
import { showRequest } from '../requests/view.js';
import { checkoutPage, lastRefusal } from './checkout.js';
import { codeField } from './fields.js';
import { receiptPage } from './receipt.js';
import { attempt } from './visit.js';

/** Undefined both for an unknown id and for someone else's request. */
export const findRequest = async (ctx, visit, id) =>
  (await attempt(showRequest(ctx, visit, id))).value;

export const canBePaid = request =>
  request?.role === 'PAYER' &&
  request.status === 'SENT' &&
  !isBeingPaid(request);

/** The request, with a pending payment first checked with the gateway. */
export async function catchUp(ctx, visit, id) {
  const request = await findRequest(ctx, visit, id);
  if (!request || !isBeingPaid(request)) {
    return request;
  }
  const payment = await findById(ctx.db, 'payments', request.payment.id);
  await refreshPayment(ctx, payment);
  return findRequest(ctx, visit, id);
}

function payingPage(ctx, { w }, request, error) {
  const { waitingFor, expiresAt } = request.payment;
  return {
    view: 'paying',
    step: waitingFor,
    watch: waitingFor !== 'CODE',
    minutesLeft: Math.max(1, Math.round((expiresAt - ctx.now()) / MINUTE)),
    field: codeField(w, error ?? lastRefusal(request)),
    key: ctx.random.uuid(),
  };
}

async function payersPage(ctx, visit, request, choice, form) {
  if (isBeingPaid(request)) {
    return payingPage(ctx, visit, request, form?.error);
  }
  if (request.rechargeId) {
    return receiptPage(ctx, visit, request);
  }
  if (request.status !== 'SENT') {
    return { view: 'closed' };
  }
  if (choice.ask === 'decline') {
    return { view: 'decline', query: { ask: 'decline' } };
  }
  // A payment that has just failed has given its reward cash back.
  const user = await findById(ctx.db, 'users', visit.user.id);
  return checkoutPage(ctx, { ...visit, user }, request, choice, form);
}

/** What a signed-in visitor sees. It follows from the request's state, not from the last form. */
export async function pageFor(ctx, visit, request, choice, form) {
  if (request?.role !== 'PAYER') {
    return { view: 'notYours', ...visit.w[request ? 'own' : 'notYours'] };
  }
  return { request, ...(await payersPage(ctx, visit, request, choice, form)) };
}
