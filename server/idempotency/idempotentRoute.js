import { Refusal } from '../../core/rules/index.js';
import { once } from './once.js';

export const keySchema = { type: 'string', pattern: '^[!-~]{1,200}$' };

const headers = {
  type: 'object',
  properties: { 'idempotency-key': keySchema },
  required: ['idempotency-key'],
};

async function requireKey(request) {
  if (!request.headers['idempotency-key']) {
    throw new Refusal('KEY_REQUIRED');
  }
}

/**
 * Adds a POST route that needs an Idempotency-Key. `act(request, commit)` is as in
 * `once`; `present(request, subjectId, result)` gives the body, and `isPending(body)`
 * turns its 200 into a 202.
 */
export function idempotentRoute(app, ctx, url, route) {
  const { returns, act, present, isPending, ...schema } = route;
  const response = { 200: returns, ...(isPending && { 202: returns }) };
  app.post(
    url,
    { schema: { ...schema, headers, response }, preValidation: requireKey },
    async (request, reply) => {
      const call = {
        userId: request.user.id,
        key: request.headers['idempotency-key'],
        content: [url, request.params, request.body],
        t: request.t,
      };
      const { statusCode, body } = await once(ctx, call, {
        act: commit => act(request, commit),
        async present(subjectId, result) {
          const shown = await present(request, subjectId, result);
          return { statusCode: isPending?.(shown) ? 202 : 200, body: shown };
        },
      });
      return reply.code(statusCode).send(body);
    },
  );
}
