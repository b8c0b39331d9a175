import { readFile } from 'node:fs/promises';
import staticFiles from '@fastify/static';
import * as s from '../http/schemas.js';
import { LANGUAGES } from '../text/index.js';
import answerForms from './answers.js';
import associationRoutes from './associations.js';
import { guardPages } from './guards.js';
import { catchUp, pageFor, pageWithoutRequest } from './pages.js';
import { backToPage, folder, sendPage } from './render.js';
import signInForms, { signInPage } from './signIn.js';

const querystring = s.object(
  {},
  {
    lang: s.oneOf(LANGUAGES),
    ask: s.oneOf(['decline', 'wholeCode', 'approval']),
    method: s.method,
    reward: s.string,
    useAll: s.string,
  },
);

async function pageRoutes(app, { ctx }) {
  await guardPages(app, ctx);
  const schema = { hide: true, params: s.byId, querystring };

  app.get('/:id', { schema }, async ({ visit, params, query }, reply) => {
    if (query.lang) {
      reply.setCookie('lang', query.lang);
    }
    if (!visit.user) {
      return sendPage(ctx, reply, signInPage(visit));
    }
    const request = await catchUp(ctx, visit, params.id);
    const page = request
      ? await pageFor(ctx, visit, request, query)
      : await pageWithoutRequest(ctx, visit, params.id);
    return sendPage(ctx, reply, page);
  });

  // A browser that restores a tab asks for the address of the last form.
  app.get('/:id/*', { schema }, (request, reply) => backToPage(reply));

  app.register(signInForms, { ctx });
  app.register(answerForms, { ctx });
}

/** Everything behind a request's link, for a phone with the app and one without. */
export default async function payerPageRoutes(app, { ctx }) {
  app.register(associationRoutes, { ctx });
  app.register(staticFiles, {
    root: folder('assets'),
    prefix: '/r/assets/',
    maxAge: '10m',
    wildcard: false,
    decorateReply: false,
  });
  const entry = await readFile(folder('../../core/rules/entry.js'));
  app.get('/r/assets/entry.js', { schema: { hide: true } }, (request, reply) =>
    reply
      .type('text/javascript')
      .header('cache-control', 'max-age=600')
      .send(entry),
  );
  app.register(pageRoutes, { ctx, prefix: '/r' });
}
