import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { timestamp, type PgColumn, type PgDatabase } from 'drizzle-orm/pg-core';

/** The pool or an open transaction. */
export type Connection = PgDatabase<NodePgQueryResultHKT>;

/**
 * The name for `prepare` with which Drizzle builds a statement once and PostgreSQL plans each execution.
 * For reads of tables that an import can grow a thousandfold before ANALYZE discards a cached plan.
 */
export const UNNAMED_STATEMENT = '';

export const createInstantColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** Like `inArray`, but with one bound parameter however many `values` there are. */
export function matchesAny(column: PgColumn, values: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** For a statement that always returns exactly one row. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('expected the statement to return one row, got none');
  return row;
}
