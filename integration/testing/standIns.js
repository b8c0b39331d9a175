import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';

const ADAPTER = new URL('./adapter.js', import.meta.url);

// Ways for a provider to behave, to pass to `replace`.
export const hang = () => new Promise(() => {});
export const fail = message => () => Promise.reject(new Error(message));
export const slow =
  milliseconds =>
  (real, ...args) =>
    sleep(milliseconds).then(() => real(...args));

function describe(provider) {
  const entries = Object.entries(provider);
  const isFunction = ([, value]) => typeof value === 'function';
  return {
    functions: entries.filter(isFunction).map(([name]) => name),
    values: Object.fromEntries(entries.filter(entry => !isFunction(entry))),
  };
}

/** Serves `providers` on loopback. `settings` names an adapter module for each. */
export async function serveStandIns(providers) {
  const server = createServer(async (request, response) => {
    const [, name, operation] = request.url.split('/');
    try {
      const args = deserialize(await buffer(request));
      const answer = operation
        ? await providers[name][operation](...args)
        : describe(providers[name]);
      response.end(serialize(answer));
    } catch (error) {
      response.writeHead(500).end(error.message);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const dir = await mkdtemp(path.join(tmpdir(), 'transit-adapters-'));
  const settings = {};
  for (const name of Object.keys(providers)) {
    const file = path.join(dir, `${name}.mjs`);
    const url = `http://127.0.0.1:${server.address().port}/${name}`;
    await writeFile(
      file,
      `import { adapterFor } from '${ADAPTER}';
       export default () => adapterFor('${url}');`,
    );
    settings[`${name.toUpperCase()}_ADAPTER`] = file;
  }

  return {
    settings,
    async close() {
      server.close().closeAllConnections();
      await rm(dir, { recursive: true });
    },
  };
}
