import path from 'node:path';
import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import closeWithGrace from 'close-with-grace';
import { MINUTE } from '../core/rules/index.js';
import { readSettings } from '../server/settings.js';
import { startServer } from '../server/start.js';

const BUILT_PREVIEW = fileURLToPath(
  new URL('../preview/dist', import.meta.url),
);

async function run(settings, options) {
  const server = await startServer(settings, options);
  // Long enough for a gateway call that is under way to be answered and recorded.
  closeWithGrace({ delay: 1.25 * MINUTE }, async ({ err }) => {
    if (err) {
      server.ctx.log.fatal({ err }, 'stopping');
    }
    await server.close();
  });
  return server.address;
}

export async function serve({ sandbox }) {
  await run(readSettings(process.env, { sandbox }));
}

export async function demo() {
  const env = { LOG_LEVEL: 'warn', ...process.env };
  const root = path.resolve(env.PREVIEW_DIR ?? BUILT_PREVIEW);
  const address = await run(readSettings(env, { sandbox: true }), {
    extend: app => app.register(staticFiles, { root }),
  });
  console.log(`The demo is at ${address} (no real money moves).`);
}
