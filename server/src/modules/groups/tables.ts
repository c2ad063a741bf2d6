import {ROLES} from '@lendcrate/domain';
import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createIdColumn, createInstantColumn} from '../../database/columns';
import {users} from '../auth/tables';

export const groups = pgTable('groups', {
  id: createIdColumn(),
  name: text().notNull(),
  timeZone: text().notNull(),
  currency: text().notNull(),
  userReturnDefault: boolean().notNull().default(true),
  payoutAccountRef: text().unique('groups_payout_account'),
  isPayoutReady: boolean().notNull().default(false),
  createdAt: createInstantColumn().notNull(),
  deletedAt: createInstantColumn(),
});

/** Rows are revoked and never deleted, so loans and comments keep their author. */
export const memberships = pgTable(
  'memberships',
  {
    id: createIdColumn(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    userId: uuid().references(() => users.id),
    cardTokenHash: text().unique('memberships_card_token_hash'),
    encryptedCardToken: text(),
    cardLabel: text(),
    role: text({enum: ROLES}).notNull(),
    revoked: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    uniqueIndex('memberships_user_group').on(table.userId, table.groupId),
    index('memberships_actor')
      .on(sql`coalesce(user_id, id)`)
      .where(sql`not revoked`),
    index('memberships_active')
      .on(table.groupId, table.createdAt, table.id)
      .where(sql`not revoked`),
    check(
      'memberships_card_has_no_user',
      sql`(role = 'card') = (user_id is null)`,
    ),
  ],
);

export const invitations = pgTable(
  'invitations',
  {
    id: createIdColumn(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    tokenHash: text().notNull().unique('invitations_token_hash'),
    encryptedToken: text().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  table => [index('invitations_group').on(table.groupId, table.expiresAt)],
);

export type GroupRow = typeof groups.$inferSelect;
export type MembershipRow = typeof memberships.$inferSelect;
export type InvitationRow = typeof invitations.$inferSelect;
