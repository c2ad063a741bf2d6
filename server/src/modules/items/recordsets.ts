import {getTableColumns, sql, type SQL} from 'drizzle-orm';
import type {PgTable} from 'drizzle-orm/pg-core';

const BATCH_ROW_COUNT = 1000;

/**
 * Yields one FROM item, aliased `source`, for each batch of rows. A batch is a single
 * JSON parameter, which is several times faster than binding a parameter per value.
 */
export function* buildRecordsets<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Generator<SQL> {
  const columnDefinitions = Object.entries(getTableColumns(table))
    .map(([key, column]) => `"${key}" ${column.getSQLType()}`)
    .join(', ');
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    const json = JSON.stringify(rows.slice(index, index + BATCH_ROW_COUNT));
    yield sql`json_to_recordset(${json}) as source(${sql.raw(columnDefinitions)})`;
  }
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
