import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formbody from '@fastify/formbody';
import { Refusal } from '../../core/rules/index.js';
import { asRefusal, statusCodeOf } from '../http/refusals.js';
import * as s from '../http/schemas.js';
import { explain } from '../text/index.js';
import { sendPage } from './render.js';
import { PAYER_SITE } from './site.js';
import { cookieOptions, languageOf, readVisit } from './visit.js';

const HEADERS = {
  'content-security-policy': [
    "default-src 'none'",
    "style-src 'self'",
    "script-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; '),
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-frame-options': 'DENY',
  'x-robots-tag': 'noindex, nofollow',
};

// A form works only for the session that it was drawn for.
const formOwner = ({ visit }) => visit.token ?? 'nobody yet';

function problemOf(error, request) {
  const { t, w } = languageOf(request);
  if (error.code?.startsWith?.('FST_CSRF')) {
    return { statusCode: 403, ...w.problems.stale };
  }
  if (error.validationContext === 'params' || error.code === 'NOT_FOUND') {
    return { statusCode: 404, ...w.problems.badLink, deadEnd: true };
  }
  const refusal = asRefusal(error, request);
  return {
    statusCode: statusCodeOf(refusal),
    title: w.problems.title,
    text:
      refusal.code === 'BAD_REQUEST'
        ? w.problems.unreadable
        : explain(t, refusal).message,
  };
}

/** Gives a site its headers, cookies, forgery check and error page. */
export async function guardPages(app, ctx, site = PAYER_SITE) {
  app.decorate('site', site);
  await app.register(formbody);
  await app.register(cookie, { parseOptions: cookieOptions(ctx, site) });
  await app.register(csrfProtection, {
    cookieKey: 'form',
    cookieOpts: cookieOptions(ctx, site),
    getUserInfo: formOwner,
    csrfOpts: { hmacKey: ctx.keyedHash('payerPageForms') },
  });
  app.decorateRequest('visit', null);
  app.decorateReply('formToken', function () {
    return this.generateCsrf({ userInfo: formOwner(this.request) });
  });

  app.addHook('onRequest', async request => {
    request.visit = await readVisit(ctx, request);
  });
  app.addHook('onSend', async (request, reply) => {
    reply.headers(HEADERS);
  });
  app.setNotFoundHandler(async () => {
    throw new Refusal('NOT_FOUND');
  });
  app.setErrorHandler((error, request, reply) => {
    const { statusCode, ...problem } = problemOf(error, request);
    return sendPage(ctx, reply.code(statusCode), {
      view: 'problem',
      ...problem,
    });
  });
}

/** Adds the POST of the site's form `name`, behind the forgery check. */
export const formRoute = (app, name, fields, handler) =>
  app.post(
    `${app.site.path}/${name}`,
    {
      schema: {
        hide: true,
        params: app.site.params,
        body: fields ?? s.nothing,
      },
      preValidation: app.csrfProtection,
    },
    handler,
  );
