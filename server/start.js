import { writeFile } from 'node:fs/promises';
import { buildApp } from './app.js';
import { createContext } from './context.js';
import { addressFileIn } from './db/addressFile.js';
import { scheduleJobs } from './jobs.js';

/** Listens and runs the background jobs until `close`. `extend` may add routes first. */
export async function startServer(settings, { dependencies, extend } = {}) {
  const ctx = await createContext(settings, dependencies);
  const app = await buildApp(ctx);
  const isEmbedded = !settings.DATABASE_URL && !dependencies?.pool;
  if (isEmbedded) {
    app.register(import('./operator/routes.js'), { ctx });
  }
  await extend?.(app);
  const address = await app
    .listen({ port: settings.PORT, host: settings.HOST })
    .catch(async error => {
      await ctx.close();
      throw error;
    });
  settings.PUBLIC_URL ||= address;
  if (isEmbedded) {
    await writeFile(addressFileIn(settings.DATA_DIR), address);
  }
  const stopJobs = scheduleJobs(ctx);
  return {
    address,
    ctx,
    async close() {
      await Promise.all([app.close(), stopJobs()]);
      await ctx.close();
    },
  };
}
