import { createHmac, randomBytes, randomInt, randomUUID } from 'node:crypto';
import { connect, migrate, openPool } from './db/open.js';
import { createLog } from './log.js';
import { loadAdapters } from './providers/adapters.js';
import { createProviderHealth } from './providers/health.js';

const secureRandom = {
  uuid: randomUUID,
  hex: bytes => randomBytes(bytes).toString('hex').toUpperCase(),
  digits: count => String(randomInt(10 ** count)).padStart(count, '0'),
};

/**
 * Everything that the server's logic is handed: database, providers, clock,
 * randomness and log. Tests and the fault simulation pass their own `dependencies`.
 */
export async function createContext(settings, dependencies = {}) {
  const db = connect(dependencies.pool ?? (await openPool(settings)));
  await migrate(db);
  const random = dependencies.random ?? secureRandom;
  const realNow = dependencies.now ?? (() => new Date());
  const unfinished = new Set();

  const ctx = {
    settings,
    db,
    random,
    now: realNow,
    secret: settings.SECRET,
    log: dependencies.log ?? createLog(settings.LOG_LEVEL),
    providerHealth: createProviderHealth(),
    transaction: work => db.transaction().execute(work),
    keyedHash: (...values) =>
      createHmac('sha256', ctx.secret)
        .update(values.join('\n'))
        .digest('base64url'),
    /** Work that may outlive its call; shutting down waits for it. */
    inBackground(work) {
      const settled = work.catch(err => ctx.log.error({ err }, 'task failed'));
      unfinished.add(settled);
      return settled.finally(() => unfinished.delete(settled));
    },
    async close() {
      await Promise.all(unfinished);
      await db.destroy();
    },
  };

  if (settings.sandbox) {
    const { openSandbox } = await import('./sandbox/open.js');
    return Object.assign(ctx, await openSandbox(ctx, realNow));
  }
  return Object.assign(ctx, { providers: await loadAdapters(settings) });
}
