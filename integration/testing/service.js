import { randomBytes } from 'node:crypto';
import { after, before } from 'node:test';
import { sql } from 'kysely';
import { buildApp } from '../../server/app.js';
import { createContext } from '../../server/context.js';
import { connect, openPool } from '../../server/db/open.js';
import { recordReward } from '../../server/rewards/ledger.js';
import { readSettings } from '../../server/settings.js';
import {
  createCallers,
  overHttp,
  SAMPLE_SERVICE_SETTINGS,
} from '../../server/testing/callers.js';
import {
  createPostgresDatabase,
  POSTGRES_URL,
} from '../../server/testing/database.js';
import {
  runCommand,
  spawnServer,
  UNTHROTTLED,
} from '../../server/testing/serverProcess.js';
import { withoutTimes } from '../../server/testing/testServer.js';
import { eventually } from './eventually.js';
import { serveStandIns } from './standIns.js';

export { eventually };
export { fail, hang, slow } from './standIns.js';

const PUBLIC_URL = 'https://localhost';

/** Moves every stored time back, as if `span` had passed. */
async function age(db, span) {
  for (const { schema, name, columns } of await db.introspection.getTables()) {
    const changes = columns
      .filter(column => column.dataType === 'timestamptz')
      .map(column => sql.id(column.name))
      .map(at => sql`${at} = ${at} - ${`${span} ms`}::interval`);
    if (changes.length > 0) {
      const table = sql.id(schema, name);
      await sql`update ${table} set ${sql.join(changes)}`.execute(db);
    }
  }
}

async function dump(db) {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    const all = sql`select t::text from ${sql.id(name)} t order by 1`;
    tables[name] = (await all.execute(db)).rows.map(row => row.t);
  }
  return JSON.stringify(tables);
}

/** The sandbox's providers, with their books in a database of their own. */
async function openOutside(postgresUrl) {
  const { url: DATABASE_URL, drop } = await createPostgresDatabase(postgresUrl);
  const env = { ...UNTHROTTLED, DATABASE_URL, PUBLIC_URL, LOG_LEVEL: 'silent' };
  const ctx = await createContext(readSettings(env, { sandbox: true }));
  const app = await buildApp(ctx);
  return { ctx, app, close: () => app.close().then(ctx.close).then(drop) };
}

/**
 * Server processes with real-money settings, on PostgreSQL and the real clock.
 * Their adapters call `providers` over loopback, so a test can `replace` any function.
 */
export async function openService(options = {}) {
  const { env, processes = 1, postgresUrl = POSTGRES_URL } = options;
  const database = await createPostgresDatabase(postgresUrl);
  const db = connect(await openPool({ DATABASE_URL: database.url }));
  const outside = await openOutside(postgresUrl);
  const standIns = await serveStandIns(outside.ctx.providers);
  const settings = {
    ...SAMPLE_SERVICE_SETTINGS,
    ...UNTHROTTLED,
    ...standIns.settings,
    DATABASE_URL: database.url,
    PUBLIC_URL,
    SECRET: randomBytes(32).toString('hex'),
    TRUST_PROXY: 'loopback',
    ...env,
  };

  const callers = createCallers(async request => {
    if (!request.url.startsWith('/sandbox/')) {
      return overHttp(service.url)(request);
    }
    const response = await outside.app.inject(request);
    return { statusCode: response.statusCode, body: response.json() };
  });

  const service = {
    ...callers,
    settings,
    db,
    outside,
    providers: outside.ctx.providers,
    servers: [],

    async signIn({ rewardCash = 0, ...who } = {}) {
      const user = await callers.signIn(who);
      const entry = { userId: user.id, delta: rewardCash, reason: 'AD' };
      await recordReward(outside.ctx, db, entry);
      return user;
    },

    /** What the gateway's own books say of a payment, as "PAID 10000". */
    async booked(paymentId) {
      const books = await outside.ctx.sandbox.gateway.books();
      const entry = books.find(({ orderId }) => orderId === paymentId);
      return entry && `${entry.status} ${entry.amount}`;
    },

    log: () =>
      withoutTimes(service.servers.map(server => server.log()).join('')),
    dump: () => dump(db),
    operator: (...args) => runCommand(settings, ['operator', ...args]),

    async age(span) {
      await age(outside.ctx.db, span);
      // A running job may deadlock with this, and win.
      await eventually(() => db.transaction().execute(trx => age(trx, span)));
    },

    stop: () =>
      Promise.all(service.servers.map(server => server.stop('SIGKILL'))),

    /** Kills the processes and starts new ones, with `changes` to their settings. */
    async restart(changes) {
      await service.stop();
      service.servers = await Promise.all(
        Array.from({ length: processes }, () =>
          spawnServer({ ...settings, ...changes }, ['serve']),
        ),
      );
      service.url = service.servers[0].url;
    },

    async close() {
      await service.stop();
      await standIns.close();
      await outside.close();
      await db.destroy().then(database.drop);
    },
  };
  await service.restart().catch(async error => {
    await service.close();
    throw error;
  });
  return service;
}

/** One service for a whole test file. */
export function serviceForThisFile(options) {
  const service = {};
  before(async () =>
    Object.setPrototypeOf(service, await openService(options)),
  );
  after(() => service.close());
  return service;
}
