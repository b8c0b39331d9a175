import { readFile } from 'node:fs/promises';
import { createContext } from '../server/context.js';
import { addressFileIn } from '../server/db/addressFile.js';
import { createLog } from '../server/log.js';
import { pathOf } from '../server/operator/routes.js';
import { readSettings } from '../server/settings.js';

async function runInServer(settings, task, input, inUse) {
  const address = await readFile(
    addressFileIn(settings.DATA_DIR),
    'utf8',
  ).catch(() => Promise.reject(inUse));
  const response = await fetch(address + pathOf(task), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(input),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.message);
  }
  return result;
}

/** Runs `task(ctx, input)` here, or in the sandbox server that has the embedded database open. */
export async function runTask({ sandbox }, task, input = {}) {
  const settings = readSettings(process.env, { sandbox });
  const log = createLog('warn', process.stderr);
  return createContext(settings, { log }).then(
    ctx => task(ctx, input).finally(ctx.close),
    error =>
      error.code === 'DATA_DIR_IN_USE'
        ? runInServer(settings, task, input, error)
        : Promise.reject(error),
  );
}
