import {UPLOAD_PURPOSES} from '@lendcrate/domain';
import {sql} from 'drizzle-orm';
import {check, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {
  createBinaryColumn,
  createIdColumn,
  createInstantColumn,
} from '../../database/columns';

export const uploads = pgTable(
  'uploads',
  {
    id: createIdColumn(),
    /** A user id, or the membership id of a card. */
    authorId: uuid().notNull(),
    purpose: text({enum: UPLOAD_PURPOSES}).notNull(),
    image: createBinaryColumn().notNull(),
    thumbnail: createBinaryColumn().notNull(),
    /** The number of records that store this id. It replaces foreign keys, which arrays of ids cannot have. */
    referenceCount: integer().notNull().default(0),
    /** The time of the upload or of the latest release. */
    releasedAt: createInstantColumn().notNull(),
  },
  table => [
    index('uploads_unreferenced')
      .on(table.releasedAt)
      .where(sql`reference_count = 0`),
    check('uploads_reference_count', sql`reference_count >= 0`),
  ],
);

export type NewUploadRow = typeof uploads.$inferInsert;
