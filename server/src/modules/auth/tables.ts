import {LOCALES} from '@lendcrate/domain';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {createIdColumn, createInstantColumn} from '../../database/columns';

export const users = pgTable('users', {
  id: createIdColumn(),
  /** The lower-cased email address; null once the account is anonymised. */
  authSubject: text().unique('users_auth_subject'),
  displayName: text().notNull(),
  locale: text({enum: LOCALES}).notNull().default('en'),
  createdAt: createInstantColumn().notNull(),
});

/** One row per requested code. Rows outlive their code because the attempt limits count them. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: createIdColumn(),
    email: text().notNull(),
    /** Null once used or replaced. */
    codeHash: text(),
    /** Set by sign-up; the account is created when the code is verified. */
    displayName: text(),
    locale: text({enum: LOCALES}).notNull(),
    failureCount: integer().notNull().default(0),
    createdAt: createInstantColumn().notNull(),
  },
  table => [index('sign_in_codes_email').on(table.email, table.createdAt)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    /** A user id, or the membership id of a card. */
    actorId: uuid().notNull(),
    isCard: boolean().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  table => [
    index('sessions_actor').on(table.actorId),
    index('sessions_expiry').on(table.expiresAt),
  ],
);

export const sessionTokens = pgTable(
  'session_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, {onDelete: 'cascade'}),
    /** A `retry` token is the last rotated refresh token combined with its request's retryKey. */
    kind: text({enum: ['access', 'refresh', 'retry']}).notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  table => [
    index('session_tokens_session').on(table.sessionId),
    index('session_tokens_expiry').on(table.expiresAt),
  ],
);

export type UserRow = typeof users.$inferSelect;
export type SignInCodeRow = typeof signInCodes.$inferSelect;
export type SessionRow = typeof sessions.$inferSelect;
