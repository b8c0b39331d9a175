import { SECOND } from '../../core/rules/index.js';
import { injectAdapter } from '../../src/flows/testing/injectAdapter.js';
import { never } from './clock.js';
import { createJobRunner } from './jobs.js';
import { unreliableProviders } from './providers.js';
import { injected } from './world.js';

export const SERVER = 'the server';

/**
 * The server as a process that can die. It keeps nothing in memory between
 * calls, so a death is this: all that it was waiting for never comes, and its
 * open transaction is rolled back.
 */
export function createServer(world, { database, app, ctx, outside, window }) {
  const inject = injectAdapter(() => app);
  let life = {};

  async function whileUp(handle) {
    if (!life) {
      throw injected('Connection refused');
    }
    server.jobs.lookSoon();
    return handle().finally(server.jobs.lookSoon);
  }

  const server = {
    ctx,
    outside,
    window,
    query: database.query,

    /** Returns a test of whether the process that is running now still is. */
    currentLife() {
      const mine = life;
      return () => mine !== null && mine === life;
    },

    kill() {
      if (life) {
        life = null;
        world.clock.cancelAllOf(SERVER);
        server.jobs.forgetRunning();
        world.wait(SECOND, 12 * SECOND).then(() => {
          life = {};
          server.jobs.lookSoon();
        });
      }
    },

    receive: config => whileUp(() => inject(config)),
    /** A request from a browser or a gateway, in the form that Fastify's `inject` takes. */
    visit: request => whileUp(() => app.inject(request)),

    /** The pool's `connect`. Its wait lets other work in between any two transactions. */
    async connect() {
      const isAlive = server.currentLife();
      if (!isAlive()) {
        return never();
      }
      await world.wait(0, world.random.chance(0.05) ? 600 : 12, SERVER);
      const connection = await database.pool.connect();
      let isInTransaction = false;

      function rollBack() {
        if (isInTransaction) {
          database.query('rollback');
          isInTransaction = false;
        }
      }
      function passOrFail() {
        if (world.strikes('server killed')) {
          server.kill();
        }
        if (!isAlive()) {
          rollBack();
          connection.release();
          return never();
        }
        if (world.strikes('database connection lost')) {
          rollBack();
          throw injected('Connection terminated');
        }
      }

      return {
        release: connection.release,
        async query(text, values) {
          await passOrFail();
          const result = database.query(text, values);
          if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(result.command)) {
            isInTransaction = result.command === 'BEGIN';
          }
          // It is done for good, and the server may never learn so.
          if (!isInTransaction && result.command !== 'SELECT') {
            await passOrFail();
          }
          return result;
        },
      };
    },
  };

  server.jobs = createJobRunner(world, server);
  ctx.providers = unreliableProviders(world, server, outside.providers);
  return server;
}
