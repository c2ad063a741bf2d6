import {getTableColumns, sql, type SQL} from 'drizzle-orm';
import type {PgTable} from 'drizzle-orm/pg-core';

const BATCH_ROW_COUNT = 1000;

export function* splitIntoBatches<Row>(rows: Iterable<Row>): Generator<Row[]> {
  let batch: Row[] = [];
  for (const row of rows) {
    if (batch.push(row) === BATCH_ROW_COUNT) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

/** rows as a FROM item aliased `source`. They are bound as one JSON parameter, not one per value. */
export function buildRecordset<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferSelect'][],
): SQL {
  const columnDefinitions = Object.entries(getTableColumns(table))
    .map(([key, column]) => `"${key}" ${column.getSQLType()}`)
    .join(', ');
  return sql`json_to_recordset(${JSON.stringify(rows)}) as source(${sql.raw(columnDefinitions)})`;
}

/** The SET clause that assigns every column except omittedKeys from `source`. */
export function buildSourceAssignments<Table extends PgTable>(
  table: Table,
  omittedKeys: (keyof Table['$inferSelect'])[],
): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(getTableColumns(table))
      .filter(key => !omittedKeys.includes(key))
      .map(key => [key, sql`source.${sql.identifier(key)}`]),
  );
}
