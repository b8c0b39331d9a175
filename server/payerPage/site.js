import { byId } from '../http/schemas.js';

/**
 * A site is one web page with its forms and cookies. It lives at `prefix` + `path`,
 * and `params` is the schema of that path. Other sites than this one also give the
 * `words` that replace the payer's page's, by language.
 */
export const PAYER_SITE = {
  prefix: '/r',
  path: '/:id',
  params: byId,
  opensInApp: true,
};
