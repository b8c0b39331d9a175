import { sql } from 'kysely';

export const PAGE_SIZE = 50;
export const JOB_BATCH = 50;

export const findById = (db, table, id) =>
  db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

export const insertRow = (db, table, values) =>
  db.insertInto(table).values(values).returningAll().executeTakeFirst();

export const updateById = (db, table, id, changes) =>
  db
    .updateTable(table)
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

/** Newest first, starting below the row whose id is `before`. */
export function newestFirst(query, table, before) {
  const ordered = query.orderBy(`${table}.seq`, 'desc').limit(PAGE_SIZE + 1);
  return before
    ? ordered.where(`${table}.seq`, '<', eb =>
        eb.selectFrom(table).select('seq').where('id', '=', before),
      )
    : ordered;
}

export function toPage(rows, present) {
  const shown = rows.slice(0, PAGE_SIZE);
  return {
    items: shown.map(row => present(row)),
    next: rows.length > PAGE_SIZE ? shown.at(-1).id : null,
  };
}

/** Selects, as `name`, the whole row of `table` that `column` points to. Its times are text. */
export const embed = (name, table, column) =>
  sql`(select to_jsonb(t) from ${sql.table(table)} t
       where t.id = ${sql.ref(column)})`.as(name);

/** A status list written into the SQL, which lets the planner use partial indexes. */
export const statusIn = (...statuses) =>
  sql`status in (${sql.join(statuses.map(sql.lit))})`;

/** A condition that takes a list of any length, even none, as one parameter. */
export const anyOf = (column, values) => eb =>
  eb(column, '=', eb.fn.any(eb.val(values)));
