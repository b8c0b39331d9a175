import { EncryptJWT, jwtDecrypt } from 'jose';
import { after, MINUTE, Refusal, SECOND } from '../../core/rules/index.js';
import { requireSession } from '../auth/sessions.js';
import { LANGUAGES, translator } from '../text/index.js';
import words from './text/index.js';

export const VISIT_LIFETIME = 30 * MINUTE;
const FLASH_LIFETIME = 30 * SECOND;

const keyOf = ctx => Buffer.from(ctx.keyedHash('payerPage'), 'base64url');

// Lax, so that the cookies come along from a text and back from a payment provider.
export const cookieOptions = ({ settings }, site) => ({
  path: site.prefix,
  httpOnly: true,
  sameSite: 'lax',
  secure: settings.PUBLIC_URL.startsWith('https:'),
});

/** Resolves to `{ value }`, or `{ refusal }` in place of a throw. */
export async function attempt(work) {
  try {
    return { value: await work };
  } catch (error) {
    if (error instanceof Refusal) {
      return { refusal: error };
    }
    throw error;
  }
}

/** `t` has the words shared with the app, and `w` those of this page. */
export function languageOf(request) {
  const lang = [request.query.lang, request.cookies?.lang, request.lang].find(
    wanted => LANGUAGES.includes(wanted),
  );
  const w = { ...words[lang], ...request.server.site.words?.[lang] };
  return { lang, t: translator(lang), w };
}

/**
 * Keeps the `phone` that awaits a code, or the session's `token`, in an encrypted
 * cookie. The browser can read neither, so the token is of no use against the API.
 * A form's outcome comes back as `visit.flash`, for the page after the redirect.
 */
export async function remember(
  ctx,
  reply,
  secrets,
  { refusal, ...outcome } = {},
) {
  const flash = {
    ...outcome,
    refusal: refusal && { code: refusal.code, values: refusal.values },
  };
  const flashUntil = +after(ctx.now(), FLASH_LIFETIME);
  const sealed = await new EncryptJWT({ ...secrets, flash, flashUntil })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(after(ctx.now(), VISIT_LIFETIME))
    .encrypt(keyOf(ctx));
  reply.setCookie('visit', sealed, { maxAge: VISIT_LIFETIME / SECOND });
}

export const forget = reply =>
  reply.clearCookie('visit', { path: reply.server.site.prefix });

/** Who is here: a `user`, a `phone` that awaits its code, or nobody yet. */
export async function readVisit(ctx, request) {
  const language = languageOf(request);
  const { payload } = await jwtDecrypt(request.cookies.visit, keyOf(ctx), {
    currentDate: ctx.now(),
  }).catch(() => ({ payload: {} }));
  const flash = payload.flashUntil > ctx.now() ? payload.flash : {};
  const visit = { ...payload, ...language, flash };
  if (!visit.token) {
    return visit;
  }
  const { value: user, refusal } = await attempt(
    requireSession(ctx, visit.token, language.lang, { short: true }),
  );
  return user?.consent === 'GUARDIAN_NEEDED' &&
    !request.server.site.isOpenToChildren
    ? { ...visit, flash: { refusal: new Refusal('GUARDIAN_NEEDED') } }
    : { ...visit, user, wasDeleted: refusal?.code === 'ACCOUNT_DELETED' };
}
