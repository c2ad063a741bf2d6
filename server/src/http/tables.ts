import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../database/columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    actorId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    /** Encrypted because results contain card and invitation tokens. */
    encryptedResult: text().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    primaryKey({columns: [table.actorId, table.key]}),
    index('idempotency_keys_created').on(table.createdAt),
  ],
);

/** The columns and their order are those of rate-limiter-flexible's PostgreSQL store. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
