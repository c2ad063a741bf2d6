import {Column, is, sql, type SQL} from 'drizzle-orm';
import {PgTimestamp} from 'drizzle-orm/pg-core';
import type {SelectResultFields} from 'drizzle-orm/query-builders/select.types';

type Field = Column | SQL;

/** An instant travels as epoch milliseconds, because parsing date text is slow. */
function encodeField(field: Field): Field {
  return is(field, PgTimestamp) ? buildEpochMsSql(field) : field;
}

function createDecoder(field: Field): (value: unknown) => unknown {
  if (is(field, PgTimestamp)) {
    return value => new Date(value as number);
  }
  return is(field, Column)
    ? value => field.mapFromDriverValue(value)
    : value => value;
}

export function buildEpochMsSql(instant: Field): SQL<number> {
  return sql`(date_part('epoch', ${instant}) * 1000)::bigint`;
}

/**
 * Selects fields as one JSON array and decodes it to an object, which takes the driver and
 * Drizzle much less time than separate columns. An SQL field keeps its JSON value.
 */
export function buildJsonRowSql<Fields extends Record<string, Field>>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const decoders = Object.entries(fields).map(([key, field], index) => ({
    key,
    index,
    decodeValue: createDecoder(field),
  }));
  return sql`json_build_array${Object.values(fields).map(encodeField)}`.mapWith(
    (values: unknown[]) => {
      // A copy already has every key; adding them one by one would make V8 store a dictionary.
      const row: Record<string, unknown> = {...fields};
      for (const {key, index, decodeValue} of decoders) {
        row[key] = values[index] === null ? null : decodeValue(values[index]);
      }
      return row as SelectResultFields<Fields>;
    },
  );
}
