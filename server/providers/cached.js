import { LRUCache } from 'lru-cache';
import { after, SECOND } from '../../core/rules/index.js';

const FRESH_FOR = 30 * SECOND;
const LONGEST_WAIT = 5 * SECOND;

/**
 * Keeps the answer to a provider call that guests cause. An old answer is given at
 * once while one call fetches the next, so guests neither load the provider nor
 * hang with it. `renew` asks now, for a caller that must not be out of date.
 */
export function cached(call) {
  const answers = new LRUCache({
    // One for each context; only tests have several.
    max: 10,
    ttl: FRESH_FOR,
    allowStale: true,
    noDeleteOnStaleGet: true,
    noDeleteOnFetchRejection: true,
    ignoreFetchAbort: true,
    fetchMethod: ctx =>
      call({ ...ctx, deadline: after(ctx.now(), LONGEST_WAIT) }),
  });
  return {
    get: ctx => answers.fetch(ctx),
    async renew(ctx) {
      const answer = await call(ctx);
      answers.set(ctx, answer);
      return answer;
    },
  };
}
