/**
 * Counts each provider call's failures in a row. They are kept in memory, so
 * that a call costs no query, and `save` shares them for `operator status`.
 */
export function createProviderHealth() {
  let unsaved = new Map();

  async function saveOne(ctx, call, { recovered, failures, cause }) {
    if (recovered) {
      await ctx.db
        .deleteFrom('providerFailures')
        .where('call', '=', call)
        .execute();
    }
    if (failures > 0) {
      const latest = { cause, lastAt: ctx.now() };
      await ctx.db
        .insertInto('providerFailures')
        .values({ call, failures, firstAt: latest.lastAt, ...latest })
        .onConflict(conflict =>
          conflict.column('call').doUpdateSet(eb => ({
            failures: eb('providerFailures.failures', '+', failures),
            ...latest,
          })),
        )
        .execute();
    }
  }

  return {
    succeeded(call) {
      unsaved.set(call, { recovered: true, failures: 0 });
    },
    failed(call, cause) {
      const { recovered, failures = 0 } = unsaved.get(call) ?? {};
      unsaved.set(call, { recovered, failures: failures + 1, cause });
    },
    async save(ctx) {
      const counts = unsaved;
      unsaved = new Map();
      for (const [call, count] of counts) {
        await saveOne(ctx, call, count);
      }
    },
  };
}
