import { request } from 'undici';
import { spawnServer } from '../../server/testing/serverProcess.js';

/** Two server processes on one database, called in turn as a load balancer would. */
export async function startFleet(env) {
  const processes = await Promise.all([spawnServer(env), spawnServer(env)]);
  let listening = [...processes];
  const counts = { calls: 0, cutOff: 0, failed: 0 };

  /** Takes and gives what Fastify's `inject` does, over a real socket. */
  async function inject({ url, method, ...options }) {
    const server = listening[counts.calls++ % listening.length];
    try {
      const { statusCode, body } = await request(server.url + url, {
        method: method.toUpperCase(),
        ...options,
      });
      counts.failed += statusCode >= 500;
      return { statusCode, body: await body.text() };
    } catch (error) {
      counts.cutOff++;
      throw error;
    }
  }

  return {
    counts,
    inject,
    steady: processes[0],

    /** Resolves to whether the second process had lived until now. */
    kill() {
      listening = [processes[0]];
      return processes[1].stop('SIGKILL');
    },

    async revive() {
      processes[1] = await spawnServer(env);
      listening = [...processes];
    },

    stop: () => Promise.all(processes.map(server => server.stop())),
  };
}
