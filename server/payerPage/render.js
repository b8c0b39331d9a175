import { posix } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { formatPhone, formatWon } from '../../core/rules/index.js';
import { describeService } from '../service/details.js';
import { ICONS } from './icons.js';
import { languageOf } from './visit.js';

export const folder = name => fileURLToPath(new URL(name, import.meta.url));

const eta = new Eta({ views: folder('..'), cache: true });

/** The site's page. `query` never holds a phone number or a payment detail. */
function addressOf({ params, server: { site } }, query = {}) {
  const given = Object.entries(query).filter(([, value]) => value);
  const search = given.length ? `?${new URLSearchParams(given)}` : '';
  const path = site.path.replace(':id', encodeURIComponent(params.id ?? ''));
  return site.prefix + path + search;
}

/** Ends a form's POST, so that reloading the page sends nothing again. */
export const backToPage = (reply, query) =>
  reply.redirect(addressOf(reply.request, query), 303);

/**
 * Draws `page.view` with the rest of `page`. A view outside this folder is named
 * from the server's root. `page.query` survives a change of language.
 */
export function sendPage(ctx, reply, page) {
  const { request } = reply;
  const language = languageOf(request);
  // The error page may come before the cookies are read, and has no form.
  const visit = page.view === 'problem' ? null : request.visit;
  const html = eta.render(posix.resolve('/payerPage/views', page.view), {
    ...language,
    ...describeService(ctx.settings),
    step: posix.basename(page.view),
    opensInApp: request.server.site.opensInApp,
    id: request.params.id,
    address: query => addressOf(request, query),
    formToken: visit && reply.formToken(),
    signedInAs: visit?.user && formatPhone(visit.user.phone),
    sandbox: ctx.settings.sandbox,
    icons: ICONS,
    won: amount => formatWon(amount, language.lang),
    phone: formatPhone,
    ...page,
  });
  return reply.type('text/html; charset=utf-8').send(html);
}
