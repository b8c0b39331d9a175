import { TimeoutError } from 'p-timeout';
import { isValiError } from 'valibot';
import { buildApp } from '../../server/app.js';
import { createContext } from '../../server/context.js';
import { readSettings } from '../../server/settings.js';
import { openWindowGateway } from '../../server/testing/windowGateway.js';
import { deliverWebhook } from './browser.js';
import { openDatabase } from './database.js';
import { callWindowGateway } from './providers.js';
import { createServer } from './server.js';

const SETTINGS = {
  PUBLIC_URL: 'https://localhost',
  SECRET: 'simulation',
  // This limit counts in real time.
  CALLS_PER_MINUTE: Number.MAX_SAFE_INTEGER,
};

// Deleting an account deletes its keys and payees, and the checks need to know what each did.
const KEEP_RECORDS = [
  'create schema simulation',
  'create table simulation.claims (key text, subject_id uuid)',
  `create function simulation.keep_claim() returns trigger language plpgsql as $$
   begin insert into simulation.claims values (new.key, new.subject_id); return null; end $$`,
  `create trigger keep_claim after insert on idempotency_keys for each row
   when (new.subject_id is not null) execute function simulation.keep_claim()`,
  'create table simulation.allowance_uses (recharge_id uuid, payee_id uuid)',
  `create function simulation.keep_use() returns trigger language plpgsql as $$
   begin insert into simulation.allowance_uses select new.id, id from payees
     where (payer_id, user_id, card_number) = (new.payer_id, new.user_id, new.card_number);
   return null; end $$`,
  `create trigger keep_use after insert on recharges for each row
   when (new.by_allowance) execute function simulation.keep_use()`,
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
        // A provider's nonsense fails its check, as it should.
        if (
          !err.injected &&
          !(err instanceof TimeoutError) &&
          !isValiError(err)
        ) {
          world.failed(err);
        }
      }),
    });
  const outside = await open(database.pool.connect);
  const ctx = await open(() => (server ?? database.pool).connect());
  const app = await buildApp(ctx);
  await app.ready();
  const window = await openWindowGateway(outside, {
    sendWebhook: message => deliverWebhook(world, message),
    around: (send, call) => callWindowGateway(world, server, send, call),
  });
  KEEP_RECORDS.forEach(statement => database.query(statement));
  const empty = database.planEmptying();

  return {
    /** Empties everything, and gives the server for this world. */
    serve(next) {
      empty();
      world = next;
      ctx.random = outside.random = world.random;
      server = createServer(world, { database, app, ctx, outside, window });
      return server;
    },
    close: database.close,
  };
}
