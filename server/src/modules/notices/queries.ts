import {idSchema, type NoticeUpdate, type PageQuery} from '@lendcrate/domain';
import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';
import type {Database} from '../../database/connection';
import {decodeCursor} from '../../database/pagination';
import {notices, type NoticeRow} from './tables';

const sortKeysSchema = z.tuple([
  z.boolean(),
  z.int().min(0).max(Date.UTC(9999, 0)),
  idSchema,
]);

export function getNoticeSortKeys({
  pinned,
  createdAt,
  id,
}: NoticeRow): z.output<typeof sortKeysSchema> {
  return [pinned, createdAt.getTime(), id];
}

function buildCursorCondition(cursor: string): SQL {
  const [pinned, createdAtMs, id] = decodeCursor(cursor, sortKeysSchema);
  const createdAt = new Date(createdAtMs).toISOString();
  return sql`(${notices.pinned}, ${notices.createdAt}, ${notices.id}) < (${pinned}::boolean, ${createdAt}::timestamptz, ${id}::uuid)`;
}

export function selectNoticePage(
  db: Database,
  groupId: string,
  {cursor, limit}: PageQuery,
): Promise<NoticeRow[]> {
  return db
    .select()
    .from(notices)
    .where(
      and(
        eq(notices.groupId, groupId),
        cursor ? buildCursorCondition(cursor) : undefined,
      ),
    )
    .orderBy(desc(notices.pinned), desc(notices.createdAt), desc(notices.id))
    .limit(limit + 1);
}

export async function selectNotice(
  db: Database,
  id: string,
): Promise<NoticeRow | undefined> {
  const [notice] = await db.select().from(notices).where(eq(notices.id, id));
  return notice;
}

export async function insertNotice(
  db: Database,
  notice: NoticeRow,
): Promise<void> {
  await db.insert(notices).values(notice);
}

export async function updateNotice(
  db: Database,
  id: string,
  update: NoticeUpdate,
): Promise<void> {
  await db.update(notices).set(update).where(eq(notices.id, id));
}

export async function deleteNotices(
  db: Database,
  key: 'id' | 'groupId',
  value: string,
): Promise<void> {
  await db.delete(notices).where(eq(notices[key], value));
}
