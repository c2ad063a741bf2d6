import type {PageQuery} from '@lendcrate/domain';
import {eq, getTableColumns} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {selectInstantPage} from '../../database/pagination';
import {buildActorNameSql} from '../auth/actorName';
import type {WithAuthorName} from '../posts/postFields';
import {messages, type MessageRow} from './tables';

export function selectMessagePage(
  db: Database,
  reservationId: string,
  page: PageQuery,
): Promise<WithAuthorName<MessageRow>[]> {
  const query = db
    .select({
      ...getTableColumns(messages),
      authorName: buildActorNameSql(messages.authorId),
    })
    .from(messages);
  return selectInstantPage(
    query,
    eq(messages.reservationId, reservationId),
    page,
    [messages.createdAt, messages.id, 'desc'],
  );
}

export async function insertMessage(
  db: Database,
  message: MessageRow,
): Promise<void> {
  await db.insert(messages).values(message);
}
