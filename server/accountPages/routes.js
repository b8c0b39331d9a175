import { TEXT_LIMITS } from '../../core/rules/index.js';
import { deleteAccount } from '../accounts/deletion.js';
import {
  agreeAsGuardian,
  findByLink,
  refuseAsGuardian,
} from '../accounts/guardians.js';
import { countStakes } from '../accounts/stakes.js';
import { findById } from '../db/queries.js';
import * as s from '../http/schemas.js';
import { messageOf } from '../payerPage/fields.js';
import { formRoute, guardPages } from '../payerPage/guards.js';
import { backToPage, sendPage } from '../payerPage/render.js';
import signInForms, { signInPage } from '../payerPage/signIn.js';
import { attempt, remember } from '../payerPage/visit.js';
import { LANGUAGES } from '../text/index.js';
import * as words from './text.js';

const querystring = s.object({}, { lang: s.oneOf(LANGUAGES) });
const view = name => `/accountPages/views/${name}`;
const message = (icon, { title, text }) => ({
  view: view('message'),
  icon,
  title,
  text,
});

/** For someone who no longer has the app. The stores ask for this address. */
const deletion = {
  prefix: '/account/delete',
  path: '',
  params: s.nothing,
  words: words.deletion,
  isOpenToChildren: true,

  async page(ctx, { visit }) {
    if (visit.wasDeleted) {
      return { ...message('done', visit.w.deleted), canLeave: true };
    }
    return visit.user
      ? { view: view('deletion'), stakes: await countStakes(ctx, visit.user) }
      : signInPage(visit);
  },

  addForms(app, ctx) {
    app.register(signInForms, { ctx, existingOnly: true });
    formRoute(app, 'confirm', null, async ({ visit }, reply) => {
      if (visit.user) {
        // A double tap is refused, the account being gone already.
        await attempt(deleteAccount(ctx, visit.user));
      }
      return backToPage(reply);
    });
  },
};

/** The texted link proves the guardian's number, so they need no account. */
const guardian = {
  prefix: '/account/guardian',
  path: '/:id',
  params: s.object({ id: { type: 'string', pattern: '^[0-9A-F]{32}$' } }),
  words: words.guardian,

  async page(ctx, { visit: { t, w, flash }, params }) {
    const { value: asked } = await attempt(findByLink(ctx, ctx.db, params.id));
    if (!asked) {
      return message('closed', flash.hasRefused ? w.refused : w.ended);
    }
    return {
      view: view('guardian'),
      child: await findById(ctx.db, 'users', asked.userId),
      consent: asked.agreedAt && asked,
      field: {
        name: 'name',
        label: w.guardianName,
        keypad: 'text',
        autoComplete: 'name',
        focus: Boolean(flash.refusal),
        value: flash.typed,
        error: messageOf(t, flash.refusal),
      },
    };
  },

  addForms(app, ctx) {
    const body = s.object({ name: s.string });
    formRoute(app, 'agree', body, async (request, reply) => {
      const { name } = request.body;
      const language = request.visit.lang;
      const { refusal } = await attempt(
        agreeAsGuardian(ctx, request.params.id, { name, language }),
      );
      const typed = name.slice(0, TEXT_LIMITS.field);
      await remember(ctx, reply, {}, { refusal, typed });
      return backToPage(reply);
    });
    formRoute(app, 'refuse', null, async ({ params }, reply) => {
      const { refusal } = await attempt(refuseAsGuardian(ctx, params.id));
      await remember(ctx, reply, {}, { hasRefused: !refusal });
      return backToPage(reply);
    });
  },
};

const samplePolicies = {
  prefix: '/account/policies',
  path: '',
  params: s.nothing,
  words: words.policies,
  page: (ctx, { visit }) => message('shield', visit.w.sample),
};

async function serveSite(app, { ctx, site }) {
  await guardPages(app, ctx, site);
  const schema = { hide: true, params: site.params, querystring };
  app.get(site.path || '/', { schema }, async (request, reply) => {
    if (request.query.lang) {
      reply.setCookie('lang', request.query.lang);
    }
    return sendPage(ctx, reply, await site.page(ctx, request));
  });
  site.addForms?.(app, ctx);
}

/** The web pages about an account, in the frame of the payer's page. */
export default async function accountPages(app, { ctx }) {
  const sites = [deletion, guardian, ctx.settings.sandbox && samplePolicies];
  for (const site of sites.filter(Boolean)) {
    app.register(serveSite, { ctx, site, prefix: site.prefix });
  }
}
