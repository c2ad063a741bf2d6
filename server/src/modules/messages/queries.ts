import type {PageQuery} from '@lendcrate/domain';
import {and, desc, eq, getTableColumns} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildInstantCursorCondition} from '../../database/pagination';
import {buildActorNameSql} from '../auth/actorName';
import type {WithAuthorName} from '../posts/postFields';
import {messages, type MessageRow} from './tables';

export function selectMessagePage(
  db: Database,
  reservationId: string,
  {cursor, limit}: PageQuery,
): Promise<WithAuthorName<MessageRow>[]> {
  return db
    .select({
      ...getTableColumns(messages),
      authorName: buildActorNameSql(messages.authorId),
    })
    .from(messages)
    .where(
      and(
        eq(messages.reservationId, reservationId),
        buildInstantCursorCondition(
          cursor,
          messages.createdAt,
          messages.id,
          'desc',
        ),
      ),
    )
    .orderBy(desc(messages.createdAt), desc(messages.id))
    .limit(limit + 1);
}

export async function insertMessage(
  db: Database,
  message: MessageRow,
): Promise<void> {
  await db.insert(messages).values(message);
}
