import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Database } from "./database";
import type { combinations, fragrances, wearItems, wears } from "./schema";

// These statements pass all of their rows as one JSON value. Any row count then takes one
// statement (Drizzle never finalizes one on expo-sqlite) and stays under SQLite's limit of 32,766
// bound variables.

type RecordTable = typeof fragrances | typeof combinations | typeof wears | typeof wearItems;

const joinWithCommas = (fragments: SQL[]): SQL => sql.join(fragments, sql`, `);

/**
 * Returns every row of `table`, whose columns must all be text or integers. One JSON value avoids
 * the driver's and Drizzle's per-cell conversions, which otherwise dominate start-up.
 */
export const selectRows = <Table extends typeof wears | typeof wearItems>(
  database: Database,
  table: Table,
): Table["$inferSelect"][] => {
  const properties = Object.keys(getTableColumns(table)).map(
    (name) => sql`${name}, ${sql.identifier(name)}`,
  );
  const [result] = database.all<{ json: string }>(
    sql`SELECT json_group_array(json_object(${joinWithCommas(properties)})) AS json FROM ${table}`,
  );
  return result === undefined ? [] : JSON.parse(result.json);
};

/** Inserts `rows`, updating those whose id exists. Properties that are not columns are ignored. */
export const upsertRows = <Table extends RecordTable>(
  database: Database,
  table: Table,
  rows: readonly Table["$inferSelect"][] = [],
): void => {
  if (rows.length === 0) {
    return;
  }
  const columnNames = Object.keys(getTableColumns(table));
  const tuples = rows.map((row: Record<string, unknown>) => columnNames.map((name) => row[name]));
  const columns = columnNames.map((name) => sql`${sql.identifier(name)}`);
  const values = columnNames.map((_, index) => sql.raw(`value ->> ${index}`));
  const assignments = columns.map((column) => sql`${column} = excluded.${column}`);
  // Without a WHERE clause, SQLite parses ON CONFLICT as the start of a join constraint.
  database.run(sql`
    INSERT INTO ${table} (${joinWithCommas(columns)})
    SELECT ${joinWithCommas(values)} FROM json_each(${JSON.stringify(tuples)}) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${joinWithCommas(assignments)}
  `);
};

/** Deletes the rows whose `column` is one of `values`. */
export const deleteRows = (
  database: Database,
  column: SQLiteColumn,
  values: readonly string[] = [],
): void => {
  if (values.length === 0) {
    return;
  }
  database
    .delete(column.table)
    .where(sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`)
    .run();
};
