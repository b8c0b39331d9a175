import { sql } from 'kysely';

/** A migration made of plain SQL statements, each ending in a semicolon. */
export const script = statements => ({
  async up(db) {
    for (const statement of statements.split(/;\n/).filter(s => s.trim())) {
      await sql.raw(statement).execute(db);
    }
  },
});
