import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const run = async (file, args, options) =>
  (await promisify(execFile)(file, args, options)).stdout.trim();

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL on loopback, from the installation that `pg_config` names. */
export async function startCluster(settings = {}) {
  const bin = await run('pg_config', ['--bindir']);
  const dir = await mkdtemp(path.join(tmpdir(), 'transit-postgres-'));
  const options = { cwd: dir };
  // PostgreSQL refuses to run as root.
  if (process.getuid() === 0) {
    options.uid = Number(await run('id', ['-u', 'postgres']));
    await chown(dir, options.uid, 0);
  }
  const port = await freePort();
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: dir,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const control = (...args) =>
    run(
      path.join(bin, 'pg_ctl'),
      ['-D', 'data', '-l', 'log', '-w', ...args],
      options,
    );

  await control('init', '-o', '-U postgres -A trust -E UTF8 --no-sync');
  await control('start', '-o', flags.join(' '));
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Stops with no checkpoint, as a crash does, and recovers. */
    crashAndRestart: () => control('restart', '-m', 'immediate'),
    async stop() {
      await control('stop', '-m', 'immediate');
      await rm(dir, { recursive: true });
    },
  };
}
