import {
  createFieldError,
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@lendcrate/domain';
import {and, asc, desc, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {PgSelect} from 'drizzle-orm/pg-core';
import * as z from 'zod';

/** Returns the sort keys in cursor, or throws a 422 when they do not match schema. */
export function decodeCursor<Keys>(
  cursor: string,
  schema: z.ZodType<Keys>,
): Keys {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw createFieldError(
      'cursor',
      'invalid',
      'cursor is not a nextCursor of this list',
    );
  }
}

/** rows must have been selected with `limit + 1`; the extra row shows that a next page exists. */
export function buildPage<Row, Output>(
  rows: Row[],
  limit: number,
  getSortKeys: (row: Row) => unknown[],
  convertRow: (row: Row) => Output,
): Page<Output> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    data: rows.slice(0, limit).map(row => convertRow(row)),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKeys(lastRow))).toString('base64url')
      : null,
  };
}

// PostgreSQL has no year 0.
const instantCursorSchema = z.tuple([
  instantSchema.refine(instant => instant >= '0001'),
  idSchema,
]);

/** The keyset condition of a list that is ordered by (instant, id). */
export function buildInstantCursorCondition(
  cursor: string | undefined,
  instantColumn: SQLWrapper,
  idColumn: SQLWrapper,
  direction: 'asc' | 'desc',
): SQL | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  const [instant, id] = decodeCursor(cursor, instantCursorSchema);
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${instantColumn}, ${idColumn}) ${operator} (${instant}::timestamptz, ${id}::uuid)`;
}

/** Completes query with condition and one page in (instant, id) order, as the `limit + 1` rows that buildPage takes. */
export function selectInstantPage<Query extends PgSelect>(
  query: {$dynamic(): Query},
  condition: SQL | undefined,
  {cursor, limit}: PageQuery,
  [instantColumn, idColumn, direction]: [
    SQLWrapper,
    SQLWrapper,
    'asc' | 'desc',
  ],
): Query {
  const applyDirection = direction === 'asc' ? asc : desc;
  return query
    .$dynamic()
    .where(
      and(
        condition,
        buildInstantCursorCondition(cursor, instantColumn, idColumn, direction),
      ),
    )
    .orderBy(applyDirection(instantColumn), applyDirection(idColumn))
    .limit(limit + 1);
}
