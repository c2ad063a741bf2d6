import {eq, getTableColumns} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildActorNameSql} from '../auth/actorName';
import {users} from '../auth/tables';
import {groups, memberships} from '../groups/tables';
import {supportTickets, type SupportTicketRow} from './tables';

export interface TicketDetails extends SupportTicketRow {
  authorName: string;
  /** Null for a card. */
  authorEmail: string | null;
  /** Null for an account. */
  cardGroupName: string | null;
}

export async function insertTicket(
  db: Database,
  ticket: SupportTicketRow,
): Promise<void> {
  await db.insert(supportTickets).values(ticket);
}

export async function selectTicketDetails(
  db: Database,
  id: string,
): Promise<TicketDetails | undefined> {
  const [ticket] = await db
    .select({
      ...getTableColumns(supportTickets),
      authorName: buildActorNameSql(supportTickets.authorId),
      authorEmail: users.authSubject,
      cardGroupName: groups.name,
    })
    .from(supportTickets)
    .leftJoin(users, eq(users.id, supportTickets.authorId))
    .leftJoin(memberships, eq(memberships.id, supportTickets.authorId))
    .leftJoin(groups, eq(groups.id, memberships.groupId))
    .where(eq(supportTickets.id, id));
  return ticket;
}

/** Returns the upload ids that the deleted tickets stored. */
export async function deleteTicketsByAuthor(
  db: Database,
  authorId: string,
): Promise<string[]> {
  const rows = await db
    .delete(supportTickets)
    .where(eq(supportTickets.authorId, authorId))
    .returning({uploadId: supportTickets.uploadId});
  return rows.flatMap(({uploadId}) => uploadId ?? []);
}
