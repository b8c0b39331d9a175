import { listBlocks, removeBlock } from '../blocks/blocks.js';
import * as s from '../http/schemas.js';
import { idempotentRoute } from '../idempotency/idempotentRoute.js';
import { payingBody } from '../payees/payFor.js';
import payeeRoutes from '../payees/routes.js';
import { isBeingPaid } from '../payments/view.js';
import { rechargeSchema } from '../recharges/view.js';
import {
  blockRequester,
  declineRequest,
  unblockRequester,
  withdrawRequest,
} from './end.js';
import { payRequest } from './pay.js';
import { remindPayer, sendRequest } from './send.js';
import {
  listRequests,
  rechargeOfRequest,
  requestSchema,
  showRequest,
} from './view.js';

const ACTIONS = {
  decline: [declineRequest, 'The payer says no'],
  block: [blockRequester, 'The payer declines, and takes no more from them'],
  unblock: [unblockRequester, 'The payer takes requests from them again'],
  withdraw: [withdrawRequest, 'The requester takes it back'],
  remind: [remindPayer, 'The requester has the link texted once more'],
};

const blockSchema = s.object({
  id: s.id,
  phone: s.orNull(s.string),
  lastDigits: s.orNull(s.string),
  createdAt: s.orNull(s.instant),
});

export default async function requestRoutes(app, { ctx }) {
  const present = request => showRequest(ctx, request, request.params.id);
  const about = summary => ({
    schema: { summary, params: s.byId, response: { 200: requestSchema } },
  });

  app.register(payeeRoutes, { ctx });

  idempotentRoute(app, ctx, '/requests', {
    summary:
      'Ask someone to pay: an allowance does, or they are texted the link',
    body: s.object(
      { payerPhone: s.typed, card: s.card, amount: s.typedAmount },
      {
        message: s.orNull({ type: 'string', maxLength: 1000 }),
        displayName: s.orNull(s.typed),
      },
    ),
    returns: requestSchema,
    isPending: request => request.paying,
    act: ({ user, body }, commit) => sendRequest(ctx, user, body, commit),
    present: (request, id) => showRequest(ctx, request, id),
  });

  idempotentRoute(app, ctx, '/requests/:id/pay', {
    summary: 'Pay a SENT request. If `payment` fails, the request stays SENT',
    params: s.byId,
    body: payingBody({}),
    returns: requestSchema,
    isPending: isBeingPaid,
    act: ({ user, params, body }, commit) =>
      payRequest(ctx, user, params.id, body, commit),
    present,
  });

  for (const [name, [act, summary]] of Object.entries(ACTIONS)) {
    app.post(`/requests/:id/${name}`, about(summary), async request => {
      await act(ctx, request.user, request.params.id);
      return present(request);
    });
  }

  app.get('/requests/:id', about('One request'), present);

  app.get(
    '/requests/:id/recharge',
    {
      schema: {
        summary: 'What the caller paid for a request, even a deleted one',
        params: s.byId,
        response: { 200: rechargeSchema },
      },
    },
    request => rechargeOfRequest(ctx, request, request.params.id),
  );

  app.get(
    '/requests',
    {
      schema: {
        summary:
          'Requests sent (the default) or received; those to answer come first',
        querystring: s.object(
          {},
          { box: s.oneOf(['sent', 'received']), before: s.id },
        ),
        response: { 200: s.pageOf(requestSchema) },
      },
    },
    request => listRequests(ctx, request, request.query),
  );

  app.get(
    '/blocks',
    {
      schema: {
        summary: 'The numbers that the caller takes no requests from',
        response: { 200: s.object({ items: s.listOf(blockSchema) }) },
      },
    },
    async ({ user }) => ({ items: await listBlocks(ctx, user) }),
  );

  app.delete(
    '/blocks/:id',
    {
      schema: {
        summary: 'Take requests from that number again',
        params: s.byId,
        response: { 200: s.nothing },
      },
    },
    ({ user, params }) => removeBlock(ctx.db, user, params.id).then(() => ({})),
  );
}
