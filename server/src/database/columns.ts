import {customType, timestamp, uuid} from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle derives row types from the inferred builders. */

export function createIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** A UTC instant. It has no default, because its value comes from Clock. */
export function createInstantColumn() {
  return timestamp({withTimezone: true, precision: 3});
}

export const createBinaryColumn = customType<{data: Buffer}>({
  dataType: () => 'bytea',
});
