import { parsePhone, TEXT_LIMITS } from '../../core/rules/index.js';
import { codeMayArrive } from '../../core/rules/signIn.js';
import { sendCode } from '../auth/codes.js';
import { signIn, signOut } from '../auth/sessions.js';
import * as s from '../http/schemas.js';
import { codeField, messageOf } from './fields.js';
import { formRoute } from './guards.js';
import { backToPage } from './render.js';
import { attempt, forget, remember, VISIT_LIFETIME } from './visit.js';

// Nothing in this file looks the request up, so no step of it can give one away.
// Every form ends in a redirect, refused or not, so that the browser's Back works.

// The number's form says that going on agrees to the policies, at 14 or older.
const SIGN_UP = { consent: { under14: false, channel: 'WEB' } };

const phonePage = ({ t, w, flash }) => ({
  view: 'phone',
  field: {
    name: 'phone',
    label: w.signIn.phone,
    hint: t('hints.foreignNumber'),
    keypad: 'tel',
    autoComplete: 'tel',
    focus: Boolean(flash.refusal),
    value: flash.typed,
    error: messageOf(t, flash.refusal),
  },
});

function codePage({ t, w, phone, isDelayed, flash: { refusal, isResent } }) {
  const message = messageOf(t, refusal);
  const isNews = codeMayArrive(refusal);
  return {
    view: 'code',
    lead: isDelayed ? w.signIn.sendingTo : w.signIn.sentTo,
    sentTo: phone,
    news: isNews ? message : isResent && w.signIn.resent,
    field: codeField(w, !isNews && message),
  };
}

export const signInPage = visit =>
  visit.phone ? codePage(visit) : phonePage(visit);

/** With `existingOnly`, a number that has no account is refused and gets none. */
export default async function signInForms(app, { ctx, existingOnly }) {
  const signInOptions = {
    lifetime: VISIT_LIFETIME,
    ...(existingOnly ? { existingOnly } : SIGN_UP),
  };

  async function textCode({ visit, ip }, reply, typed, isResent) {
    const { refusal } = await attempt(
      sendCode(ctx, { phone: typed, address: ip, language: visit.lang }),
    );
    if (refusal && !codeMayArrive(refusal)) {
      const kept = typed.slice(0, TEXT_LIMITS.field);
      await remember(ctx, reply, {}, { refusal, typed: kept });
    } else {
      const awaiting = {
        phone: parsePhone(typed),
        nonce: ctx.random.hex(16),
        isDelayed: refusal?.code === 'CODE_DELAYED',
      };
      await remember(ctx, reply, awaiting, { refusal, isResent });
    }
    return backToPage(reply);
  }

  const typed = name => s.object({ [name]: s.string });

  formRoute(app, 'phone', typed('phone'), (request, reply) =>
    textCode(request, reply, request.body.phone, false),
  );

  formRoute(app, 'resend', null, (request, reply) =>
    request.visit.phone
      ? textCode(request, reply, request.visit.phone, true)
      : backToPage(reply),
  );

  formRoute(app, 'code', typed('code'), async ({ visit, body }, reply) => {
    const { phone, nonce, isDelayed, lang: language } = visit;
    if (!phone) {
      return backToPage(reply);
    }
    const { value, refusal } = await attempt(
      signIn(ctx, { phone, nonce, language, code: body.code }, signInOptions),
    );
    if (value) {
      await remember(ctx, reply, { token: value.token });
    } else if (refusal.code === 'NO_ACCOUNT') {
      await remember(ctx, reply, {}, { refusal });
    } else {
      await remember(ctx, reply, { phone, nonce, isDelayed }, { refusal });
    }
    return backToPage(reply);
  });

  formRoute(app, 'leave', null, async ({ visit }, reply) => {
    if (visit.user) {
      await signOut(ctx, visit.user.sessionId);
    }
    return backToPage(forget(reply));
  });
}
