// Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL.
import { spawnSync } from 'node:child_process';
import { startCluster } from '../server/testing/cluster.js';

const [command, ...args] = process.argv.slice(2);
const cluster = await startCluster({ max_connections: 300 });
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
await cluster.stop();
process.exitCode = status ?? 1;
