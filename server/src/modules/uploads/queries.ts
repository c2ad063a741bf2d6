import type {UploadPurpose} from '@lendcrate/domain';
import {and, eq, inArray, lt, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {definePreparedVariants} from '../../database/preparedQuery';
import type {ProcessedImage} from './imageProcessing';
import {uploads, type NewUploadRow} from './tables';

export type ImageVariant = keyof ProcessedImage;

export interface StoredImage {
  purpose: UploadPurpose;
  content: Buffer;
}

export async function insertUpload(
  db: Database,
  upload: NewUploadRow,
): Promise<void> {
  await db.insert(uploads).values(upload);
}

const selectImageRows = definePreparedVariants(
  'select_upload',
  (db, {variant}: {variant: ImageVariant}) =>
    db
      .select({purpose: uploads.purpose, content: uploads[variant]})
      .from(uploads)
      .where(eq(uploads.id, sql.placeholder('id'))),
);

export async function selectImage(
  db: Database,
  id: string,
  variant: ImageVariant,
): Promise<StoredImage | undefined> {
  const [image] = await selectImageRows(db, {variant}, {id});
  return image;
}

/** Returns false when no upload has this id, authorId and purpose. */
export async function incrementReferenceCount(
  db: Database,
  {
    id,
    authorId,
    purpose,
  }: {id: string; authorId: string; purpose: UploadPurpose},
): Promise<boolean> {
  const {rowCount} = await db
    .update(uploads)
    .set({referenceCount: sql`${uploads.referenceCount} + 1`})
    .where(
      and(
        eq(uploads.id, id),
        eq(uploads.authorId, authorId),
        eq(uploads.purpose, purpose),
      ),
    );
  return rowCount === 1;
}

/** Decrements once for each occurrence of an id. */
export async function decrementReferenceCounts(
  db: Database,
  ids: readonly string[],
  releasedAt: Date,
): Promise<void> {
  await db
    .update(uploads)
    .set({
      referenceCount: sql`${uploads.referenceCount} - released.count`,
      releasedAt,
    })
    .from(
      sql`(select id, count(*) from unnest(${sql.param(ids)}::uuid[]) as id group by id) as released`,
    )
    .where(sql`${uploads.id} = released.id`);
}

/** Returns the deleted row count. A row that a request is referencing is locked, and so is skipped. */
export async function deleteUnreferencedRows(
  db: Database,
  releasedBefore: Date,
  limit: number,
): Promise<number> {
  const expiredIds = db
    .select({id: uploads.id})
    .from(uploads)
    .where(
      and(
        sql`${uploads.referenceCount} = 0`,
        lt(uploads.releasedAt, releasedBefore),
      ),
    )
    .limit(limit)
    .for('update', {skipLocked: true});
  const {rowCount} = await db
    .delete(uploads)
    .where(inArray(uploads.id, expiredIds));
  return rowCount ?? 0;
}
