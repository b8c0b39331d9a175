import { stat } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { naming } from '../fileErrors.js';
import { readPackFile } from './packFile.js';

async function prepare(pack) {
  const identity = Buffer.from(JSON.stringify(pack));
  const compressed = await promisify(gzip)(identity, { level: 9 });
  return { edition: pack.edition, identity, gzip: compressed };
}

async function followFile(ctx, file) {
  async function stamp() {
    const { ctimeMs, size } = await stat(file).catch(naming(file));
    return `${ctimeMs} ${size}`;
  }
  let seen = await stamp();
  let served = await readPackFile(file).then(prepare);

  async function refresh() {
    const current = await stamp();
    if (current !== seen) {
      seen = current;
      served = await readPackFile(file).then(prepare);
    }
  }
  return async () => {
    await refresh().catch(err => ctx.log.error({ err }, 'kept the old stops'));
    return served;
  };
}

/**
 * Resolves to the function that gives the pack to serve, `{edition, identity, gzip}`,
 * or null. It follows STOPS_FILE, so a new month's pack needs no restart.
 */
export async function openServedPack(ctx) {
  const { STOPS_FILE, sandbox } = ctx.settings;
  if (STOPS_FILE) {
    return followFile(ctx, STOPS_FILE).catch(naming('STOPS_FILE'));
  }
  const sample = sandbox && (await import('./samplePack.js')).samplePack;
  const served = sample ? await prepare(sample) : null;
  return async () => served;
}
