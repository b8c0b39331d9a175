import { TimeoutError } from 'p-timeout';
import { buildApp } from '../../server/app.js';
import { createContext } from '../../server/context.js';
import { readSettings } from '../../server/settings.js';
import { openDatabase } from './database.js';
import { createServer } from './server.js';

const SETTINGS = {
  PUBLIC_URL: 'https://localhost',
  SECRET: 'simulation',
  // This limit counts in real time.
  CALLS_PER_MINUTE: Number.MAX_SAFE_INTEGER,
};

// Deleting an account deletes its keys, and the checks need to know what each one did.
const KEEP_CLAIMS = [
  'create schema simulation',
  'create table simulation.claims (key text, subject_id uuid)',
  `create function simulation.keep_claim() returns trigger language plpgsql as $$
   begin insert into simulation.claims values (new.key, new.subject_id); return null; end $$`,
  `create trigger keep_claim after insert on idempotency_keys for each row
   when (new.subject_id is not null) execute function simulation.keep_claim()`,
];

function logOfErrors(onError) {
  const log = { child: () => log, error: onError, fatal: onError };
  for (const level of ['warn', 'info', 'debug', 'trace']) {
    log[level] = () => {};
  }
  return log;
}

/**
 * One database and one Fastify app, which serve run after run. `ctx` is the
 * server's context. `outside` is a second one that no fault touches: the
 * sandboxes keep their books through it, and the checks read through it.
 */
export async function openHost() {
  const database = await openDatabase();
  let world;
  let server;

  const open = connect =>
    createContext(readSettings(SETTINGS, { sandbox: true }), {
      pool: { connect },
      now: () => world.clock.now(),
      log: logOfErrors(({ err }) => {
        if (!err.injected && !(err instanceof TimeoutError)) {
          world.broke('no fault of our own', err.stack);
        }
      }),
    });
  const outside = await open(database.pool.connect);
  const ctx = await open(() => (server ?? database.pool).connect());
  const app = await buildApp(ctx);
  await app.ready();
  KEEP_CLAIMS.forEach(statement => database.query(statement));
  const empty = database.planEmptying();

  return {
    /** Empties everything, and gives the server for this world. */
    serve(next) {
      empty();
      world = next;
      ctx.random = outside.random = world.random;
      server = createServer(world, { database, app, ctx, outside });
      return server;
    },
    close: database.close,
  };
}
