import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { openPool } from '../db/open.js';
import { openEmptyPglite } from './pglite.js';
import { preparedPool } from './preparedPool.js';

/** With this set, tests run on that PostgreSQL server; without it, on PGlite in memory. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function runSql(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** A new database beside `serverUrl`'s, empty or a copy of `template`. */
export async function createPostgresDatabase(
  serverUrl,
  template = 'template1',
) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(serverUrl, `create database ${name} template ${template}`);
  return {
    name,
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => runSql(serverUrl, `drop database ${name} with (force)`),
  };
}

// Emptying a PGlite is much quicker than opening another. An open one keeps the
// process alive, so it waits only briefly for its next user.
const LINGER_MS = 500;
const unused = new Set();

async function borrowPglite() {
  const [spare] = unused;
  unused.delete(spare);
  const pglite = spare ?? (await openEmptyPglite());
  async function drop() {
    await pglite.exec(
      'drop schema if exists public, sandbox cascade; create schema public; deallocate all',
    );
    unused.add(pglite);
    setTimeout(() => unused.delete(pglite) && pglite.close(), LINGER_MS);
  }
  return { pool: preparedPool(pglite), drop };
}

export async function openTestDatabase() {
  if (!POSTGRES_URL) {
    return borrowPglite();
  }
  const { url, drop } = await createPostgresDatabase(POSTGRES_URL);
  return { pool: await openPool({ DATABASE_URL: url }), drop };
}
