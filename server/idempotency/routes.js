import { id, object, oneOf, orNull, refusal } from '../http/schemas.js';
import { keySchema } from './idempotentRoute.js';
import { claimKey, findKey } from './once.js';

const params = object({ key: keySchema });
const response = () => ({
  200: object({
    state: oneOf(['UNSEEN', 'ACCEPTED', 'REFUSED', 'CLOSED']),
    subjectId: orNull(id),
    refusal: orNull(refusal),
  }),
});

function stateOf(row) {
  if (!row) {
    return 'UNSEEN';
  }
  if (row.fingerprint === null) {
    return 'CLOSED';
  }
  return row.subjectId || row.statusCode < 400 ? 'ACCEPTED' : 'REFUSED';
}

export default async function keyRoutes(app, { ctx }) {
  const callOf = request => ({
    userId: request.user.id,
    key: request.params.key,
  });
  async function lookUp(request) {
    const row = await findKey(ctx, callOf(request));
    const state = stateOf(row);
    return {
      state,
      subjectId: row?.subjectId ?? null,
      refusal: state === 'REFUSED' ? JSON.parse(row.reply) : null,
    };
  }

  app.get(
    '/keys/:key',
    {
      schema: {
        summary: 'What became of the call with this key. UNSEEN may yet arrive',
        params,
        response: response(),
      },
    },
    lookUp,
  );

  app.delete(
    '/keys/:key',
    {
      schema: {
        summary: 'The same, but an unseen key is closed so that it never runs',
        params,
        response: response(),
      },
    },
    async request => {
      await claimKey(ctx, ctx.db, callOf(request));
      return lookUp(request);
    },
  );
}
