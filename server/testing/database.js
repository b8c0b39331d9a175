import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { poolOfOne } from '../db/embedded.js';
import { openPool } from '../db/open.js';

/** With this set, tests run on that PostgreSQL server; without it, on PGlite in memory. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on the PostgreSQL server: its `url`, and `drop`. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

export async function openTestDatabase() {
  if (!POSTGRES_URL) {
    return { pool: poolOfOne(await PGlite.create()), drop: async () => {} };
  }
  const { url, drop } = await createPostgresDatabase();
  return { pool: await openPool({ DATABASE_URL: url }), drop };
}
