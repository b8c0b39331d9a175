import {
  parseOneTimeCode,
  PAYMENT_METHODS,
  tryRule,
} from '../../core/rules/index.js';
import { findById } from '../db/queries.js';
import * as s from '../http/schemas.js';
import { once } from '../idempotency/once.js';
import { cancelPayment, confirmPayment } from '../payments/progress.js';
import {
  blockRequester,
  declineRequest,
  unblockRequester,
} from '../requests/end.js';
import { linkTo } from '../transitions/requests.js';
import { payRequest } from '../requests/pay.js';
import { lastRefusal, offerOf } from './checkout.js';
import { faultsIn } from './fields.js';
import { formRoute } from './guards.js';
import { canBePaid, findRequest, pageFor } from './pages.js';
import { backToPage, sendPage } from './render.js';
import { attempt } from './visit.js';

const ANSWERS = {
  decline: declineRequest,
  block: blockRequester,
  unblock: unblockRequester,
};

// Lengths are left to the rules, whose message appears beside the field.
const payBody = s.object(
  {
    key: s.id,
    method: s.method,
    reward: { ...s.string, pattern: '^\\d{1,8}$' },
  },
  Object.fromEntries(
    Object.values(PAYMENT_METHODS)
      .flatMap(({ fields }) => fields)
      .map(({ name }) => [name, s.string]),
  ),
);

/** What a signed-in payer can do about a request. */
export default async function answerForms(app, { ctx }) {
  app.addHook('preHandler', async ({ visit }, reply) => {
    if (!visit.user) {
      return backToPage(reply);
    }
  });

  const current = ({ visit, params }) => findRequest(ctx, visit, params.id);

  /** Runs `act` once for the form's key. Resolves to the refusal as `{ code, message }`, if any. */
  async function submitOnce({ visit, params, body }, act) {
    const { key, ...content } = body;
    const call = { userId: visit.user.id, key, content: [params, content] };
    const present = () => ({ statusCode: 200, body: {} });
    const { value, refusal } = await attempt(
      once(ctx, { ...call, t: visit.t }, { act, present }),
    );
    return refusal
      ? { code: refusal.code, message: visit.w.sentBefore }
      : value.body;
  }

  formRoute(app, 'pay', payBody, async (post, reply) => {
    const { visit, params, body } = post;
    const { method } = body;
    const faults = faultsIn(visit.t, offerOf(ctx, visit.user, method), body);
    const isComplete = Object.keys(faults).length === 0;
    const choice = { method, rewardPart: Number(body.reward), details: body };
    const returnUrl = linkTo(ctx, params.id);
    const refusal =
      isComplete &&
      (await submitOnce(post, commit =>
        payRequest(ctx, visit.user, params.id, choice, commit, returnUrl),
      ));

    const request = await current(post);
    if (!canBePaid(request)) {
      return backToPage(reply, {
        ask: request?.payment?.waitingFor === 'APPROVAL' && 'approval',
      });
    }
    // Drawn here and not after a redirect: what was typed is stored nowhere.
    const error = isComplete && (refusal.message ?? lastRefusal(request));
    const form = { typed: body, faults, error };
    const page = await pageFor(ctx, visit, request, body, form);
    return sendPage(ctx, reply.code(422), page);
  });

  /** A form left open from an earlier payment must not act on a later one. */
  const pendingPayment = (request, { payment: id }) =>
    request?.payment?.id === id &&
    request.payment.status === 'PENDING' &&
    findById(ctx.db, 'payments', id);

  const codeBody = s.object({ key: s.id, payment: s.id, code: s.string });
  formRoute(app, 'confirm', codeBody, async (post, reply) => {
    const { body } = post;
    const request = await current(post);
    const payment = await pendingPayment(request, body);
    if (payment?.waitingFor === 'CODE') {
      if (tryRule(parseOneTimeCode, body.code).refusal) {
        return backToPage(reply, { ask: 'wholeCode' });
      }
      await submitOnce(post, commit =>
        confirmPayment(ctx, payment, body.code, commit),
      );
    }
    return backToPage(reply);
  });

  formRoute(app, 'cancel', s.object({ payment: s.id }), async (post, reply) => {
    const payment = await pendingPayment(await current(post), post.body);
    if (payment) {
      await cancelPayment(ctx, payment);
    }
    return backToPage(reply);
  });

  for (const [name, answer] of Object.entries(ANSWERS)) {
    formRoute(app, name, null, async ({ visit, params }, reply) => {
      // A refusal means that the request has moved on, which its page shows.
      await attempt(answer(ctx, visit.user, params.id));
      return backToPage(reply);
    });
  }
}
