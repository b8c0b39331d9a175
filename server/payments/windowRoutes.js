import { timingSafeEqual } from 'node:crypto';
import formbody from '@fastify/formbody';
import { formatWon, Refusal } from '../../core/rules/index.js';
import { findById } from '../db/queries.js';
import { asRefusal, orNotFound, statusCodeOf } from '../http/refusals.js';
import * as s from '../http/schemas.js';
import { sendSmallPage, THEMES } from '../pages/smallPage.js';
import {
  gatewayLaunch,
  gatewayReadWebhook,
} from '../providers/gateway/calls.js';
import { explain, translator } from '../text/index.js';
import { orderOf } from './gateway.js';
import { confirmReturn, refreshPayment } from './progress.js';
import { showPayment } from './view.js';
import { APP_RETURN_URL, launchUrlOf, windowTokenOf } from './windowLinks.js';

const LAUNCH_PATH = '/gateway/orders/:id/:token';
const WEBHOOK_PATH = '/gateway/webhook';

const schema = {
  hide: true,
  params: s.object({
    id: s.id,
    token: { ...s.string, pattern: '^[\\w-]{43}$' },
  }),
};

// A gateway's script loads frames and opens pop-ups from hosts that only it knows.
const LAUNCH_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': "frame-ancestors 'none'",
  'cross-origin-opener-policy': 'same-origin-allow-popups',
  'cache-control': 'no-store',
};

function sendOurPage(reply, language, { automatic, ...page }) {
  const t = translator(language);
  return sendSmallPage(reply, {
    ...page,
    language,
    theme: THEMES.ours,
    brand: t('window.brand'),
    link: { url: APP_RETURN_URL, label: t('window.back'), automatic },
  });
}

async function pages(app, { ctx }) {
  await app.register(formbody);
  app.setErrorHandler((error, request, reply) => {
    const refusal = error.validation
      ? new Refusal('NOT_FOUND')
      : asRefusal(error, request);
    return sendOurPage(reply.code(statusCodeOf(refusal)), request.lang, {
      heading: request.t('window.problem'),
      text: explain(request.t, refusal).message,
    });
  });

  async function findOrder({ id, token }) {
    const expected = windowTokenOf(ctx, id);
    orNotFound(timingSafeEqual(Buffer.from(token), Buffer.from(expected)));
    const payment = await findById(ctx.db, 'payments', id);
    orNotFound(payment?.inWindow);
    return { payment, payer: await findById(ctx.db, 'users', payment.payerId) };
  }

  /** Sends the payer back to the web page or the app that they came from. */
  async function sendBack(reply, { payment, payer: { language } }) {
    if (payment.returnUrl) {
      return reply.redirect(payment.returnUrl, 303);
    }
    const t = translator(language);
    const { stage, refusal } = await showPayment(ctx, t, payment.id);
    return sendOurPage(reply, language, {
      heading: t([`window.stages.${stage}`, 'window.stages.READY']),
      amount: formatWon(payment.charged, language),
      text: refusal?.message ?? t('window.continue'),
      automatic: true,
    });
  }

  app.get(LAUNCH_PATH, { schema }, async ({ params }, reply) => {
    const { payment, payer } = await findOrder(params);
    if (payment.status !== 'PENDING' || payment.expiresAt <= ctx.now()) {
      return sendBack(reply, { payment, payer });
    }
    const { url, html } = await gatewayLaunch(ctx, {
      ...orderOf(ctx, payment),
      method: payment.method,
      save: Boolean(payment.savingSessionId),
      payerPhone: payer.phone,
      language: payer.language,
      expiresAt: payment.expiresAt,
      returnUrl: `${launchUrlOf(ctx, payment.id)}/return`,
      webhookUrl: ctx.settings.PUBLIC_URL + WEBHOOK_PATH,
    });
    return url
      ? reply.redirect(url, 303)
      : reply.headers(LAUNCH_HEADERS).send(html);
  });

  app.route({
    method: ['GET', 'POST'],
    url: `${LAUNCH_PATH}/return`,
    schema,
    async handler({ params, query, body }, reply) {
      const order = await findOrder(params);
      await confirmReturn(ctx, order.payment, { ...query, ...body });
      return sendBack(reply, order);
    },
  });
}

async function webhook(app, { ctx }) {
  // A signature covers the body exactly as it was sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    { parseAs: 'string' },
    async (request, body) => body,
  );

  // Even a signed one is only a prompt to look the order up.
  app.post(WEBHOOK_PATH, { schema: { hide: true } }, async request => {
    orNotFound(ctx.providers.gateway.readWebhook);
    const { headers, body = '' } = request;
    const event = await gatewayReadWebhook(ctx, { headers, body });
    if (!event) {
      throw new Refusal('BAD_REQUEST', { cause: 'the signature is wrong' });
    }
    const payment = await findById(ctx.db, 'payments', event.orderId);
    if (payment) {
      await refreshPayment(ctx, payment);
    }
    return {};
  });
}

/** What a gateway with its own window needs of us. None of it needs a sign-in. */
export default async function windowRoutes(app, { ctx }) {
  app.register(pages, { ctx });
  app.register(webhook, { ctx });
}
