import { findById } from '../db/queries.js';
import * as s from '../http/schemas.js';
import { idempotentRoute } from '../idempotency/idempotentRoute.js';
import { isBeingPaid } from '../payments/view.js';
import { rechargeSchema, showRecharge } from '../recharges/view.js';
import { setAllowance, stopAllowance } from './allowances.js';
import { endPayee, renamePayee } from './payees.js';
import { payingBody } from './payFor.js';
import { sendRecharge } from './send.js';
import {
  listPayeeRecharges,
  listPayees,
  listPayers,
  payeeSchema,
  payerSchema,
  showPayee,
} from './view.js';

export default async function payeeRoutes(app, { ctx }) {
  const present = request => showPayee(ctx, request, request.params.id);
  const listOf = (item, summary) => ({
    schema: { summary, response: { 200: s.object({ items: s.listOf(item) }) } },
  });
  const about = (summary, { returns = payeeSchema, ...rest } = {}) => ({
    schema: { summary, params: s.byId, ...rest, response: { 200: returns } },
  });

  app.get(
    '/payees',
    listOf(payeeSchema, 'Each person and card that the caller has paid for'),
    request => listPayees(ctx, request),
  );

  app.get(
    '/payers',
    listOf(payerSchema, "Who pays for the caller's cards, and what is left"),
    request => listPayers(ctx, request),
  );

  app.get('/payees/:id', about('One payee'), present);

  app.patch(
    '/payees/:id',
    about("Set the payer's own name for a payee, which only they see", {
      body: s.object({ name: s.orNull(s.typed) }),
    }),
    async request => {
      const { user, params, body } = request;
      await renamePayee(ctx, user, params.id, body.name);
      return present(request);
    },
  );

  app.delete(
    '/payees/:id',
    about('Either side ends it, and its allowance', { returns: s.nothing }),
    ({ user, params }) => endPayee(ctx, user, params.id).then(() => ({})),
  );

  app.get(
    '/payees/:id/recharges',
    about('What the caller has paid for a payee, newest first', {
      querystring: s.pageQuery,
      returns: s.pageOf(rechargeSchema),
    }),
    request =>
      listPayeeRecharges(ctx, request, request.params.id, request.query.before),
  );

  idempotentRoute(app, ctx, '/payees/:id/recharges', {
    summary: 'Send a recharge unasked: PAID, FAILED, or 202',
    params: s.byId,
    body: payingBody({ amount: s.typedAmount }),
    returns: rechargeSchema,
    isPending: isBeingPaid,
    act: ({ user, params, body }, commit) =>
      sendRecharge(ctx, user, params.id, body, commit),
    async present(request, paymentId) {
      const { rechargeId } = await findById(ctx.db, 'payments', paymentId);
      return showRecharge(ctx, request, rechargeId);
    },
  });

  app.put(
    '/payees/:id/allowance',
    about("Pay the payee's requests at once, up to a limit per Seoul month", {
      body: s.object(
        { monthlyLimit: s.typedAmount, savedMethodId: s.id },
        { revision: s.integer },
      ),
    }),
    async request => {
      await setAllowance(ctx, request.user, request.params.id, request.body);
      return present(request);
    },
  );

  app.delete(
    '/payees/:id/allowance',
    about('Stop the allowance; no charge begins after this'),
    async request => {
      await stopAllowance(ctx, request.user, request.params.id);
      return present(request);
    },
  );
}
