import { EncryptJWT, jwtDecrypt } from 'jose';
import { after, MINUTE, Refusal, SECOND } from '../../core/rules/index.js';
import { requireSession } from '../auth/sessions.js';
import { LANGUAGES, translator } from '../text/index.js';
import words from './text/index.js';

export const VISIT_LIFETIME = 30 * MINUTE;

const keyOf = ctx => Buffer.from(ctx.keyedHash('payerPage'), 'base64url');

// Lax, so that the cookies come along from a text and back from a payment provider.
export const cookieOptions = ({ settings }) => ({
  path: '/r',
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
  return { lang, t: translator(lang), w: words[lang] };
}

/**
 * Keeps the `phone` that awaits a code, or the session's `token`, in an encrypted
 * cookie. The browser can read neither, so the token is of no use against the API.
 */
export async function remember(ctx, reply, secrets) {
  const sealed = await new EncryptJWT(secrets)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(after(ctx.now(), VISIT_LIFETIME))
    .encrypt(keyOf(ctx));
  reply.setCookie('visit', sealed, { maxAge: VISIT_LIFETIME / SECOND });
}

export const forget = reply => reply.clearCookie('visit', { path: '/r' });

/** Who is here: a `user`, a `phone` that awaits its code, or nobody yet. */
export async function readVisit(ctx, request) {
  const language = languageOf(request);
  const { payload } = await jwtDecrypt(request.cookies.visit, keyOf(ctx), {
    currentDate: ctx.now(),
  }).catch(() => ({ payload: {} }));
  const { phone, token } = payload;
  const session =
    token &&
    (await attempt(requireSession(ctx, token, language.lang, { short: true })));
  return { ...language, phone, token, user: session?.value };
}
