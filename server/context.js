import { createHmac, randomBytes, randomInt, randomUUID } from 'node:crypto';
import { openDatabase } from './db/open.js';
import { checkSameMode, checkSameSecret } from './installation.js';
import { createLog } from './log.js';
import { loadAdapters } from './providers/adapters.js';
import { createProviderHealth } from './providers/health.js';

const secureRandom = {
  uuid: randomUUID,
  hex: bytes => randomBytes(bytes).toString('hex').toUpperCase(),
  digits: count => String(randomInt(10 ** count)).padStart(count, '0'),
};

/**
 * What the server's logic is handed, always as `ctx`.
 *
 * @typedef {object} Context
 * @property {object} settings From `readSettings`.
 * @property {import('kysely').Kysely} db Inside a transaction use its `trx`, never this.
 * @property {(work: (trx) => Promise) => Promise} transaction
 * @property {() => Date} now The only clock to read: tests and the sandbox move it.
 * @property {{ uuid, hex, digits }} random
 * @property {string} secret
 * @property {(...values: string[]) => string} keyedHash
 * @property {import('pino').Logger} log
 * @property {{ sms, gateway, issuer, supplier }} providers The adapters. Reach them through `providerCall`.
 * @property {object} providerHealth From `createProviderHealth`.
 * @property {(work: Promise) => Promise} inBackground For work that may outlive its call. Logs its error.
 * @property {() => Promise} close Waits for background work, then closes the database.
 * @property {Date} [deadline] In a leased job: when provider calls are cut off.
 * @property {object} [sandbox] With `--sandbox`: the clock's controls and the providers' books.
 */

async function addProviders(ctx) {
  await checkSameMode(ctx);
  if (ctx.settings.sandbox) {
    const { openSandbox } = await import('./sandbox/open.js');
    Object.assign(ctx, await openSandbox(ctx, ctx.now));
  } else {
    ctx.providers = await loadAdapters(ctx.settings);
  }
  await checkSameSecret(ctx);
}

/**
 * Tests and the fault simulation pass their own `dependencies`: `pool`, `now`, `random` and `log`.
 *
 * @returns {Promise<Context>}
 */
export async function createContext(settings, dependencies = {}) {
  const db = await openDatabase(settings, dependencies.pool);
  const unfinished = new Set();

  const ctx = {
    settings,
    db,
    random: dependencies.random ?? secureRandom,
    now: dependencies.now ?? (() => new Date()),
    secret: settings.SECRET,
    log: dependencies.log ?? createLog(settings.LOG_LEVEL),
    providerHealth: createProviderHealth(),
    transaction: work => db.transaction().execute(work),
    keyedHash: (...values) =>
      createHmac('sha256', ctx.secret)
        .update(values.join('\n'))
        .digest('base64url'),
    inBackground(work) {
      const settled = work.catch(err => ctx.log.error({ err }, 'task failed'));
      unfinished.add(settled);
      return settled.finally(() => unfinished.delete(settled));
    },
    async close() {
      while (unfinished.size > 0) {
        await Promise.all(unfinished);
      }
      await db.destroy();
    },
  };

  await addProviders(ctx).catch(async error => {
    await ctx.close();
    throw error;
  });
  return ctx;
}
