import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sql } from 'kysely';
import { openTestDatabase } from '../testing/database.js';
import { migrations } from './migrations/index.js';
import { connect, migrate } from './open.js';

const ID = '00000000-0000-4000-8000-000000000001';
const at = new Date('2027-01-01T00:00:00Z');

// As the first release, with migrations 001 to 003, stored them.
const payment = { id: ID, payerId: ID, method: 'CREDIT_CARD', rewardPart: 0 };
const FIRST_RELEASE_ROWS = {
  users: { id: ID, phone: '+821030000001', language: 'ko', createdAt: at },
  recharges: {
    ...payment,
    userId: ID,
    cardType: 'TMONEY',
    cardBalance: 0,
    amount: 10000,
    status: 'PAID',
    paymentId: ID,
    createdAt: at,
  },
  payments: {
    ...payment,
    rechargeId: ID,
    charged: 10000,
    status: 'PAID',
    createdAt: at,
    expiresAt: at,
  },
};

async function emptyDatabase(t) {
  const { pool, drop } = await openTestDatabase();
  const db = connect(pool);
  t.after(() => db.destroy().then(drop));
  return db;
}

it("keeps the first release's rows through every later migration", async t => {
  const db = await emptyDatabase(t);
  await migrate(db, Object.fromEntries(Object.entries(migrations).slice(0, 3)));
  for (const [table, row] of Object.entries(FIRST_RELEASE_ROWS)) {
    await db.insertInto(table).values(row).execute();
  }

  await migrate(db);
  for (const [table, row] of Object.entries(FIRST_RELEASE_ROWS)) {
    const kept = await db.selectFrom(table).select(Object.keys(row)).execute();
    assert.deepEqual(kept, [row]);
  }
});

// Users are never deleted. Any other delete would scan the table that points to it.
it('indexes every column that points to a row which can be deleted', async t => {
  const db = await emptyDatabase(t);
  await migrate(db);
  const { rows } = await sql`
    select conname from pg_constraint
    where contype = 'f' and confrelid <> 'users'::regclass and not exists (
      select from pg_index
      where indrelid = conrelid and indkey[0] = conkey[1]
        and coalesce(pg_get_expr(indpred, indrelid), 'IS NOT NULL') like '%IS NOT NULL%'
    )`.execute(db);
  assert.deepEqual(rows, []);
});
