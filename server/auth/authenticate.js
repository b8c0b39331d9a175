import { requireSession } from './sessions.js';

/** The hook in front of every call that needs a bearer token. Sets `request.user`. */
export const authenticate = ctx => async (request, reply) => {
  reply.header('cache-control', 'no-store');
  const [, token] = /^Bearer (.+)$/i.exec(request.headers.authorization) ?? [];
  request.user = await requireSession(ctx, token, request.lang);
};
