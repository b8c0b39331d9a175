import * as s from '../http/schemas.js';
import { idempotentRoute } from '../idempotency/idempotentRoute.js';
import { acceptProof, relayTap } from './relay.js';

const tapBody = {
  ...s.object({}, { answer: s.hex, selectReply: s.hex, initReply: s.hex }),
  dependencies: { initReply: ['selectReply'] },
};

/** The two calls of a write to a card. `afterTap(id)` runs once the card is no longer waiting. */
export function addTapRoutes(app, ctx, options) {
  const { operation, schema, present, afterTap, isPending } = options;

  idempotentRoute(app, ctx, options.tapUrl, {
    summary: "Relay the held card's replies, and get its next command",
    params: s.byId,
    body: tapBody,
    returns: s.object({
      step: s.oneOf(['WRITE', 'SETTLE', 'DONE']),
      command: s.orNull(s.string),
      subject: schema,
    }),
    async act({ user, params: { id }, body }, commit) {
      const next = await relayTap(ctx, user, operation, id, body, commit);
      if (next.step === 'DONE') {
        await afterTap?.(id);
      }
      return next;
    },
    present: async (request, attemptId, next) => ({
      ...(next ?? { step: 'DONE', command: null }),
      subject: await present(request),
    }),
  });

  idempotentRoute(app, ctx, options.proofUrl, {
    summary: "Give the card's signed proof of the write",
    params: s.byId,
    body: s.object({ proof: s.hex }, { attemptId: s.id }),
    returns: schema,
    isPending,
    async act({ user, params: { id }, body }) {
      await acceptProof(ctx, user, operation, id, body);
      await afterTap?.(id);
    },
    present,
  });
}
