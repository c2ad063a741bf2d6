import {sql} from 'drizzle-orm';
import {
  type AnyPgColumn,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createIdColumn} from '../../database/columns';
import {groups} from '../groups/tables';

export const folders = pgTable(
  'folders',
  {
    id: createIdColumn(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    parentId: uuid().references((): AnyPgColumn => folders.id),
    name: text().notNull(),
    /** normalizeSearchText(name); unique among siblings, so a path names one folder. */
    normalizedName: text().notNull(),
  },
  table => [
    uniqueIndex('folders_sibling_name').on(
      table.groupId,
      sql`coalesce(parent_id, group_id)`,
      // NFKC can expand a name past the size limit of a B-tree entry.
      sql`md5(normalized_name)`,
    ),
    index('folders_parent').on(table.parentId),
  ],
);

export type FolderRow = typeof folders.$inferSelect;
