import {
  AUDIT_ACTIONS,
  AUDIT_CATEGORIES,
  type AuditDetails,
} from '@lendcrate/domain';
import {
  bigserial,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../database/columns';

/** People are stored by id, so deleting an account also anonymises its entries. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigserial({mode: 'number'}).notNull(),
    groupId: uuid().notNull(),
    category: text({enum: AUDIT_CATEGORIES}).notNull(),
    action: text({enum: AUDIT_ACTIONS}).notNull(),
    actorId: uuid(),
    subjectId: uuid(),
    details: jsonb().$type<AuditDetails>(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    primaryKey({columns: [table.groupId, table.id]}),
    index('audit_entries_category').on(table.groupId, table.category, table.id),
  ],
);

export type AuditEntryRow = typeof auditEntries.$inferSelect;
