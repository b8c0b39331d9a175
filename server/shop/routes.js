import * as s from '../http/schemas.js';
import { idempotentRoute } from '../idempotency/idempotentRoute.js';
import { addTapRoutes } from '../taps/routes.js';
import { advanceNow } from './fulfil.js';
import { abandonOrder, placeOrder } from './place.js';
import { listVouchers, orderSchema, showOrder, voucherSchema } from './view.js';

const purchase = {
  ...s.object(
    { productId: s.typed, payWith: orderSchema.properties.payWith },
    { card: s.card, expectedPrice: s.won, recipientPhone: s.orNull(s.typed) },
  ),
  if: { properties: { payWith: { enum: ['CARD'] } } },
  then: { required: ['card'] },
};

const isPending = order => !['ISSUED', 'CANCELLED'].includes(order.status);

export default async function shopRoutes(app, { ctx }) {
  const present = request => showOrder(ctx, request, request.params.id);

  idempotentRoute(app, ctx, '/vouchers', {
    summary: 'Buy a voucher. 202 while it waits for a tap or the supplier',
    body: purchase,
    returns: orderSchema,
    isPending,
    act: ({ user, body }, commit) => placeOrder(ctx, user, body, commit),
    present: (request, id) => showOrder(ctx, request, id),
  });

  addTapRoutes(app, ctx, {
    operation: 'DEBIT',
    tapUrl: '/orders/:id/debit',
    proofUrl: '/orders/:id/debited',
    schema: orderSchema,
    isPending,
    afterTap: id => advanceNow(ctx, id),
    present,
  });

  app.get(
    '/orders/:id',
    {
      schema: {
        summary: 'One purchase, with its voucher once that is issued',
        params: s.byId,
        response: { 200: orderSchema },
      },
    },
    present,
  );

  app.post(
    '/orders/:id/abandon',
    {
      schema: {
        summary: 'Give up an unpaid purchase, which frees its stock',
        params: s.byId,
        response: { 200: orderSchema },
      },
    },
    async request => {
      await abandonOrder(ctx, request.user, request.params.id);
      return present(request);
    },
  );

  app.get(
    '/vouchers',
    {
      schema: {
        summary: 'Vouchers that the user bought, newest first',
        querystring: s.pageQuery,
        response: { 200: s.pageOf(voucherSchema) },
      },
    },
    request => listVouchers(ctx, request, request.query.before),
  );
}
