import accepts from '@fastify/accepts';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { Refusal } from '../core/rules/index.js';
import accountPages from './accountPages/routes.js';
import accountRoutes from './accounts/routes.js';
import { authenticate } from './auth/authenticate.js';
import { networkOf } from './auth/network.js';
import signInRoutes from './auth/routes.js';
import { ignoreTypeOfEmptyBody } from './http/emptyBody.js';
import { limitNesting } from './http/nesting.js';
import { warnOfUntrustedProxy } from './http/proxy.js';
import { sendRefusal } from './http/refusals.js';
import { boolean, object, refusal, string } from './http/schemas.js';
import keyRoutes from './idempotency/routes.js';
import payerPageRoutes from './payerPage/routes.js';
import paymentRoutes from './payments/routes.js';
import windowRoutes from './payments/windowRoutes.js';
import rechargeRoutes from './recharges/routes.js';
import requestRoutes from './requests/routes.js';
import rewardRoutes from './rewards/routes.js';
import catalogueRoutes from './shop/catalogueRoutes.js';
import shopRoutes from './shop/routes.js';
import stopRoutes from './stops/routes.js';
import { LANGUAGES, translator } from './text/index.js';
import walletRoutes from './wallet/routes.js';

const BODY_LIMIT = 16 * 1024;

const openapi = {
  info: { title: 'Transit Card Balance', version: '1' },
  components: {
    securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
  },
};

function describeRoute({ schema }) {
  if (schema?.response) {
    Object.assign(schema.response, { '4xx': refusal, '5xx': refusal });
  }
}

async function signedInRoutes(app, { ctx }) {
  app.addHook('onRoute', ({ schema }) => {
    schema.security = [{ token: [] }];
  });
  app.addHook('onRequest', authenticate(ctx));
  for (const routes of [
    accountRoutes,
    keyRoutes,
    paymentRoutes,
    rechargeRoutes,
    requestRoutes,
    rewardRoutes,
    shopRoutes,
    walletRoutes,
  ]) {
    app.register(routes, { ctx });
  }
}

/** The whole server, not yet listening. */
export async function buildApp(ctx) {
  const app = Fastify({
    loggerInstance: ctx.log,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 30000,
    // An Idempotency-Key is looked up by path.
    routerOptions: { maxParamLength: 600 },
    // Raised before a request has its language. A payer is shown the bad-link page.
    frameworkErrors: (error, { log, url }, reply) =>
      url.startsWith('/r/')
        ? reply.redirect('/r/broken', 303)
        : sendRefusal(error, { log, t: translator('en') }, reply),
    trustProxy: ctx.settings.TRUST_PROXY,
    ajv: { customOptions: { coerceTypes: false, allowUnionTypes: true } },
  });
  app.decorateRequest('user', null);
  app.decorateRequest('token', null);
  app.decorateRequest('lang', {
    getter() {
      return this.language(LANGUAGES) || 'en';
    },
  });
  app.decorateRequest('t', {
    getter() {
      return translator(this.lang);
    },
  });
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(async () => {
    throw new Refusal('NOT_FOUND');
  });
  app.addHook('onRoute', describeRoute);

  await app.register(accepts);
  await app.register(helmet, {
    // The sandbox is plain HTTP on loopback.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(swagger, { openapi });
  await app.register(rateLimit, {
    global: false,
    max: ctx.settings.CALLS_PER_MINUTE,
    keyGenerator: ({ ip }) => networkOf(ip),
    errorResponseBuilder: () => new Refusal('TOO_MANY_CALLS'),
  });
  app.addHook('onRequest', warnOfUntrustedProxy());
  app.addHook('onRequest', app.rateLimit());
  app.addHook('onRequest', ignoreTypeOfEmptyBody);
  app.addHook('preValidation', limitNesting);

  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server and its database are up',
        response: { 200: object({ status: string, sandbox: boolean }) },
      },
    },
    async () => {
      await sql`select 1`.execute(ctx.db);
      return { status: 'ok', sandbox: ctx.settings.sandbox };
    },
  );
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  app.register(signInRoutes, { ctx });
  app.register(catalogueRoutes, { ctx });
  app.register(stopRoutes, { ctx });
  app.register(payerPageRoutes, { ctx });
  app.register(accountPages, { ctx });
  app.register(windowRoutes, { ctx });
  app.register(signedInRoutes, { ctx });
  if (ctx.settings.sandbox) {
    app.register(import('./sandbox/routes.js'), { ctx });
  }
  return app;
}
