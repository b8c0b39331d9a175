import * as s from '../http/schemas.js';
import { idempotentRoute } from '../idempotency/idempotentRoute.js';
import { choiceSchema } from '../payments/choice.js';
import { awaitWithTimeout, refreshPayment } from '../payments/progress.js';
import { isBeingPaid } from '../payments/view.js';
import { addTapRoutes } from '../taps/routes.js';
import { createRecharge, payRecharge } from './create.js';
import {
  cancelRecharge,
  payRefund,
  takeRefundAsReward,
} from '../payments/refunds.js';
import { listRecharges, monthSchema } from './history.js';
import { presentRecharge, rechargeSchema, showRecharge } from './view.js';

export default async function rechargeRoutes(app, { ctx }) {
  const present = request => showRecharge(ctx, request, request.params.id);
  const aboutRecharge = { params: s.byId, returns: rechargeSchema, present };

  idempotentRoute(app, ctx, '/recharges', {
    summary: 'Start a recharge. Nothing is charged yet',
    body: s.object(
      { card: s.card, amount: s.typedAmount, method: s.method },
      { rewardPart: s.won },
    ),
    returns: rechargeSchema,
    act: ({ user, body }, commit) => createRecharge(ctx, user, body, commit),
    present: (request, id, created) =>
      created
        ? presentRecharge(ctx, request, created)
        : showRecharge(ctx, request, id),
  });

  idempotentRoute(app, ctx, '/recharges/:id/pay', {
    summary: 'Pay: PAID, FAILED, or 202 with what `payment` is waiting for',
    ...aboutRecharge,
    body: s.object(
      {},
      { ...choiceSchema, method: s.method, rewardPart: s.won },
    ),
    isPending: isBeingPaid,
    act: ({ user, params, body }, commit) =>
      payRecharge(ctx, user, params.id, body, commit),
  });

  addTapRoutes(app, ctx, {
    operation: 'LOAD',
    tapUrl: '/recharges/:id/load',
    proofUrl: '/recharges/:id/loaded',
    schema: rechargeSchema,
    present,
  });

  idempotentRoute(app, ctx, '/recharges/:id/cancel', {
    summary: 'Refund a PAID recharge now; 202 until the gateway confirms it',
    ...aboutRecharge,
    isPending: recharge => recharge.status !== 'REFUNDED',
    async act({ user, params }, commit) {
      const refund = await cancelRecharge(ctx, user, params.id, commit);
      if (refund) {
        await awaitWithTimeout(ctx, payRefund(ctx, refund));
      }
    },
  });

  idempotentRoute(app, ctx, '/recharges/:id/refund-as-reward', {
    summary: 'Take a refund that the gateway refuses as reward cash',
    ...aboutRecharge,
    act: ({ user, params }, commit) =>
      takeRefundAsReward(ctx, user, params.id, commit),
  });

  app.get(
    '/recharges',
    {
      schema: {
        summary: 'Recharges that the user received or paid for, newest first',
        querystring: s.pageQuery,
        response: {
          200: s.object({
            ...s.pageOf(rechargeSchema).properties,
            months: s.listOf(monthSchema),
          }),
        },
      },
    },
    request => listRecharges(ctx, request, request.query.before),
  );

  app.get(
    '/recharges/:id',
    {
      schema: {
        summary:
          'One recharge, checked with the gateway while it is being paid',
        params: s.byId,
        response: { 200: rechargeSchema },
      },
    },
    async request => {
      const recharge = await present(request);
      if (!isBeingPaid(recharge) || recharge.payment.cancelling) {
        return recharge;
      }
      await refreshPayment(ctx, recharge.payment);
      return present(request);
    },
  );
}
