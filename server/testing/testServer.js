import { after, before } from 'node:test';
import { sql } from 'kysely';
import { SECOND } from '../../core/rules/index.js';
import { buildApp } from '../app.js';
import { createContext } from '../context.js';
import { createLog } from '../log.js';
import { TEST_DETAILS } from '../providers/gateway/testDetails.js';
import { readSettings } from '../settings.js';
import { createCallers } from './callers.js';
import { openTestDatabase } from './database.js';
import { switchToWindowGateway } from './windowGateway.js';

// Ten in the morning in Seoul, clear of the banks' downtime and of a month's end.
const START = new Date('2027-03-02T01:00:00Z');

export const testDetails = (method, outcome = 'PAID') =>
  TEST_DETAILS.find(row => row.method === method && row.outcome === outcome)
    ?.details;

/** A simulated card as the app describes it to the server. */
export const described = ({ number, type, balance }) => ({
  number,
  type,
  balance,
});

/** A log's times can by chance hold the digits of a secret that a test looks for. */
export const withoutTimes = log =>
  log.replace(/"(time|responseTime)":[\d.]+/g, '"$1":0');

/** The real server on a real database, with the sandboxes and a clock that stands still. */
export async function openTestServer(env = {}) {
  const { pool, drop } = await openTestDatabase();
  const logged = [];
  const settings = readSettings(
    {
      PUBLIC_URL: 'http://localhost',
      CALLS_PER_MINUTE: 1000000,
      CODES_PER_ADDRESS: 1000000,
      ...env,
    },
    { sandbox: true },
  );
  const ctx = await createContext(settings, {
    pool,
    now: () => START,
    log: createLog('info', { write: line => logged.push(withoutTimes(line)) }),
  });
  const app = await buildApp(ctx);
  const callers = createCallers(async request => {
    const response = await app.inject(request);
    return { statusCode: response.statusCode, body: response.json() };
  });
  const { call } = callers;

  return {
    app,
    ctx,
    logged,
    ...callers,
    advance: span =>
      call('POST', '/sandbox/clock', { advanceSeconds: span / SECOND }),

    /** What the gateway's own books say of a payment, as "PAID 10000". */
    async booked(paymentId) {
      const { body } = await call('GET', '/sandbox/charges');
      const entry = body.find(({ orderId }) => orderId === paymentId);
      return entry && `${entry.status} ${entry.amount}`;
    },

    /** Every row of every table, as text. */
    async dump() {
      const tables = await ctx.db.introspection.getTables();
      const rows = await Promise.all(
        tables.map(({ schema, name }) =>
          sql`select t::text from ${sql.id(schema, name)} t`.execute(ctx.db),
        ),
      );
      return JSON.stringify(rows.map(result => result.rows));
    },

    async close() {
      await app.close();
      await ctx.close();
      await drop();
    },
  };
}

/**
 * One server for a whole test file. Tests keep apart by using their own users and
 * cards. With `inWindow` it runs on the window gateway, which is then `server.window`.
 */
export function serverForThisFile(env, { inWindow } = {}) {
  const server = {};
  before(async () => {
    Object.assign(server, await openTestServer(env));
    server.window = inWindow && (await switchToWindowGateway(server));
  });
  after(() => server.close());
  return server;
}
