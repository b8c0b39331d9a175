import { parseWords, TEXT_LIMITS } from '../../core/rules/index.js';
import { consentSchema, recordConsent } from '../auth/consent.js';
import { signOut } from '../auth/sessions.js';
import { updateById } from '../db/queries.js';
import * as s from '../http/schemas.js';
import { consentStatus, lockCaller, profileSchema } from '../users/users.js';
import { deleteAccount } from './deletion.js';
import { askedGuardian, askGuardian } from './guardians.js';
import { countStakes, stakesSchema } from './stakes.js';
import { summariseAccount, summarySchema } from './summary.js';

const guardianSchema = s.object({
  consent: consentStatus,
  guardianPhone: s.orNull(s.string),
});

export default async function accountRoutes(app, { ctx }) {
  const emptyReply = text => ({
    schema: { summary: text, response: { 200: s.nothing } },
  });

  app.get(
    '/account',
    {
      schema: {
        summary: 'The profile, and everything that is waiting on this user',
        response: { 200: summarySchema },
      },
    },
    request => summariseAccount(ctx, request),
  );

  app.patch(
    '/account',
    {
      schema: {
        summary: 'Set the name that payers see beside the phone number',
        body: s.object({ displayName: s.orNull(s.typed) }),
        response: { 200: profileSchema },
      },
    },
    ({ user, body }) =>
      ctx.transaction(async trx => {
        const displayName = parseWords(body.displayName, TEXT_LIMITS.name);
        await lockCaller(trx, user);
        return updateById(trx, 'users', user.id, { displayName });
      }),
  );

  app.post(
    '/account/consent',
    {
      schema: {
        summary: "Agree to the operator's terms and privacy policy",
        body: consentSchema,
        response: { 200: profileSchema },
      },
    },
    ({ user, body }) =>
      ctx.transaction(async trx =>
        recordConsent(ctx, trx, await lockCaller(trx, user), {
          ...body,
          channel: 'APP',
        }),
      ),
  );

  const showGuardian = async ({ user }) => ({
    consent: user.consent,
    guardianPhone: await askedGuardian(ctx, user),
  });

  app.get(
    '/account/guardian',
    {
      schema: {
        summary: 'The guardian whose answer a child is waiting for',
        response: { 200: guardianSchema },
      },
    },
    showGuardian,
  );

  app.post(
    '/account/guardian',
    {
      schema: {
        summary: "Text a child's guardian a link to agree by",
        body: s.object({ phone: s.typed }),
        response: { 200: guardianSchema },
      },
    },
    async request => {
      await askGuardian(ctx, request.user, request.body.phone);
      return showGuardian(request);
    },
  );

  app.get(
    '/account/stakes',
    {
      schema: {
        summary: 'What deleting the account would cost',
        response: { 200: stakesSchema },
      },
    },
    ({ user }) => countStakes(ctx, user),
  );

  app.delete(
    '/account',
    emptyReply('Delete the account; what is paid and not loaded is refunded'),
    ({ user }) => deleteAccount(ctx, user).then(() => ({})),
  );

  app.post('/auth/sign-out', emptyReply('End this token'), ({ user }) =>
    signOut(ctx, user.sessionId).then(() => ({})),
  );
}
