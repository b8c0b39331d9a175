import { findById } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import * as s from '../http/schemas.js';
import { idempotentRoute } from '../idempotency/idempotentRoute.js';
import { ENTRIES } from '../providers/gateway/declarations.js';
import savedMethodRoutes from '../savedMethods/routes.js';
import { explain } from '../text/index.js';
import { listMethods } from './availability.js';
import { cancelPayment, confirmPayment, refreshPayment } from './progress.js';
import { isBeingPaid, paymentSchema, showPayment } from './view.js';

const methodSchema = s.object({
  method: s.method,
  available: s.boolean,
  reason: s.orNull(s.refusal),
  minimum: s.integer,
  entry: s.oneOf(ENTRIES),
  canSave: s.boolean,
  refundAt: s.orNull(s.instant),
});

export default async function paymentRoutes(app, { ctx }) {
  async function ownPayment({ user, params }) {
    const payment = await findById(ctx.db, 'payments', params.id);
    return orNotFound(payment?.payerId === user.id && payment);
  }
  const present = ({ t, params }) => showPayment(ctx, t, params.id);
  const aboutPayment = {
    params: s.byId,
    returns: paymentSchema,
    present,
    isPending: payment => isBeingPaid({ payment }),
  };

  app.register(savedMethodRoutes, { ctx });

  app.get(
    '/payment-methods',
    {
      schema: {
        summary: 'Every method, and why any cannot be used for this `charge`',
        querystring: s.object(
          {},
          { charge: { type: 'string', pattern: '^\\d{1,8}$' } },
        ),
        response: { 200: s.listOf(methodSchema) },
      },
    },
    async ({ user, query, t }) =>
      listMethods(ctx, user, Number(query.charge)).map(row => ({
        ...row,
        available: !row.refusal,
        reason: row.refusal ? explain(t, row.refusal) : null,
      })),
  );

  app.get(
    '/payments/:id',
    {
      schema: {
        summary: 'A payment, checked with the gateway while it is pending',
        params: s.byId,
        response: { 200: paymentSchema },
      },
    },
    async request => {
      await refreshPayment(ctx, await ownPayment(request));
      return present(request);
    },
  );

  idempotentRoute(app, ctx, '/payments/:id/confirm', {
    summary: 'Give the code that the gateway texted',
    ...aboutPayment,
    body: s.object({ code: s.typed }),
    act: async (request, commit) =>
      confirmPayment(ctx, await ownPayment(request), request.body.code, commit),
  });

  idempotentRoute(app, ctx, '/payments/:id/cancel', {
    summary:
      'Give up a pending payment. Its `stage` says what became of the money',
    ...aboutPayment,
    act: async request => cancelPayment(ctx, await ownPayment(request)),
  });
}
