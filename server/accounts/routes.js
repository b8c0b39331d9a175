import { parseWords, TEXT_LIMITS } from '../../core/rules/index.js';
import { endSession } from '../auth/sessions.js';
import { updateById } from '../db/queries.js';
import * as s from '../http/schemas.js';
import { lockCaller, profileSchema } from '../users/users.js';
import { deleteAccount } from './deletion.js';
import { summariseAccount, summarySchema } from './summary.js';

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

  app.delete(
    '/account',
    emptyReply('Delete the account; what is paid and not loaded is refunded'),
    ({ user }) => deleteAccount(ctx, user).then(() => ({})),
  );

  app.post('/auth/sign-out', emptyReply('End this token'), ({ user }) =>
    endSession(ctx.db, user.sessionId).then(() => ({})),
  );
}
