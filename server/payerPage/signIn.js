import { parsePhone } from '../../core/rules/index.js';
import { sendCode } from '../auth/codes.js';
import { endSession, signIn } from '../auth/sessions.js';
import { statusCodeOf } from '../http/refusals.js';
import * as s from '../http/schemas.js';
import { shareDoubleTaps } from './doubleTap.js';
import { codeField, messageOf } from './fields.js';
import { formRoute } from './guards.js';
import { backToPage, sendPage } from './render.js';
import { attempt, forget, remember, VISIT_LIFETIME } from './visit.js';

// Nothing in this file looks the request up, so no step of it can give one away.

const phonePage = ({ w }, value, error) => ({
  view: 'phone',
  field: {
    name: 'phone',
    label: w.phone.label,
    keypad: 'tel',
    autoComplete: 'tel',
    focus: true,
    value,
    error,
  },
});

const codePage = ({ w, phone }, error) => ({
  view: 'code',
  sentTo: phone,
  field: codeField(w, error),
});

export const signInPage = visit =>
  visit.phone ? codePage(visit) : phonePage(visit);

export default async function signInForms(app, { ctx }) {
  const refuse = (reply, refusal, page) =>
    sendPage(ctx, reply.code(statusCodeOf(refusal)), page);

  /** Resolves to the refusal, if there is one. */
  async function textCode({ visit, ip }, reply, phone) {
    const order = { phone, address: ip, language: visit.lang };
    const { refusal } = await attempt(sendCode(ctx, order));
    // After a double tap the first code is on its way, and needs its field.
    if (!refusal || refusal.code === 'CODE_TOO_SOON') {
      await remember(ctx, reply, { phone: parsePhone(phone) });
    }
    return refusal;
  }

  const typed = name => s.object({ [name]: s.string });

  formRoute(app, 'phone', typed('phone'), async (request, reply) => {
    const { visit, body } = request;
    const refusal = await textCode(request, reply, body.phone);
    if (refusal && refusal.code !== 'CODE_TOO_SOON') {
      const error = messageOf(visit.t, refusal);
      return refuse(reply, refusal, phonePage(visit, body.phone, error));
    }
    return backToPage(reply, { notice: refusal && 'codeOnItsWay' });
  });

  formRoute(app, 'resend', null, async (request, reply) => {
    const { visit } = request;
    if (!visit.phone) {
      return backToPage(reply);
    }
    const refusal = await textCode(request, reply, visit.phone);
    const error = messageOf(visit.t, refusal);
    return refusal
      ? refuse(reply, refusal, { ...codePage(visit), error })
      : backToPage(reply, { notice: 'codeResent' });
  });

  const share = shareDoubleTaps();
  formRoute(app, 'code', typed('code'), async (request, reply) => {
    const { visit, body, cookies } = request;
    if (!visit.phone) {
      return backToPage(reply);
    }
    const proof = { phone: visit.phone, code: body.code, language: visit.lang };
    const { value, refusal } = await share(
      ctx.keyedHash('codeForm', cookies.visit, body.code),
      () => attempt(signIn(ctx, proof, VISIT_LIFETIME)),
    );
    if (refusal) {
      const error = messageOf(visit.t, refusal);
      return refuse(reply, refusal, codePage(visit, error));
    }
    await remember(ctx, reply, { token: value.token });
    return backToPage(reply);
  });

  formRoute(app, 'leave', null, async ({ visit }, reply) => {
    if (visit.user) {
      await endSession(ctx.db, visit.user.sessionId);
    }
    return backToPage(forget(reply));
  });
}
