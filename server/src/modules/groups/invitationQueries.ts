import type {PageQuery} from '@lendcrate/domain';
import {and, eq, gt, lte} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {selectInstantPage} from '../../database/pagination';
import {invitations, type InvitationRow} from './tables';

export async function insertInvitation(
  db: Database,
  row: InvitationRow,
): Promise<void> {
  await db.insert(invitations).values(row);
}

export function selectOpenInvitations(
  db: Database,
  groupId: string,
  now: Date,
  page: PageQuery,
): Promise<InvitationRow[]> {
  const query = db.select().from(invitations);
  return selectInstantPage(
    query,
    and(eq(invitations.groupId, groupId), gt(invitations.expiresAt, now)),
    page,
    [invitations.expiresAt, invitations.id, 'desc'],
  );
}

export async function selectInvitation(
  db: Database,
  column: 'id' | 'tokenHash',
  value: string,
): Promise<InvitationRow | undefined> {
  const [row] = await db
    .select()
    .from(invitations)
    .where(eq(invitations[column], value));
  return row;
}

export async function deleteInvitation(
  db: Database,
  id: string,
): Promise<void> {
  await db.delete(invitations).where(eq(invitations.id, id));
}

export async function deleteGroupInvitations(
  db: Database,
  groupId: string,
): Promise<void> {
  await db.delete(invitations).where(eq(invitations.groupId, groupId));
}

export async function deleteInvitationsExpiredAt(
  db: Database,
  now: Date,
): Promise<void> {
  await db.delete(invitations).where(lte(invitations.expiresAt, now));
}
