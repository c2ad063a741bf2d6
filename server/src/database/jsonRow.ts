import {Column, is, sql, type SQL} from 'drizzle-orm';
import type {SelectResultFields} from 'drizzle-orm/query-builders/select.types';

/**
 * Selects fields as one JSON array and decodes it to an object, which takes the driver and
 * Drizzle much less time than separate columns. An SQL field keeps its JSON value.
 */
export function buildJsonRowSql<Fields extends Record<string, Column | SQL>>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const decoders = Object.entries(fields).map(([key, field], index) => ({
    key,
    index,
    column: is(field, Column) ? field : null,
  }));
  return sql`json_build_array${Object.values(fields)}`.mapWith(
    (values: unknown[]) => {
      const row: Record<string, unknown> = {...fields};
      for (const {key, index, column} of decoders) {
        const value = values[index];
        row[key] =
          column && value !== null ? column.mapFromDriverValue(value) : value;
      }
      return row as SelectResultFields<Fields>;
    },
  );
}
