import {randomUUID} from 'node:crypto';
import {
  buildInvitationUrl,
  DAY_MS,
  DomainError,
  requireFound,
  TOKEN_CODE_LENGTH,
  type Group,
  type Invitation,
  type InvitationPreview,
  type Page,
  type PageQuery,
} from '@lendcrate/domain';
import {
  requireGroupPermission,
  type AccountCaller,
  type Caller,
} from '../../core/caller';
import type {ServiceContext} from '../../core/context';
import {generateCode, hashToken} from '../../core/secrets';
import {buildPage} from '../../database/pagination';
import {getGroupRow, lockGroup} from './groupRowService';
import {getGroup} from './groupService';
import * as queries from './invitationQueries';
import {addUserMembership} from './membershipService';
import type {InvitationRow} from './tables';

const INVITATION_LIFETIME_MS = 14 * DAY_MS;

function convertInvitationRow(
  {config, secrets}: ServiceContext,
  row: InvitationRow,
): Invitation {
  const token = secrets.decryptText(row.encryptedToken);
  return {
    id: row.id,
    token,
    url: buildInvitationUrl(config.publicUrl, token),
    expiresAt: row.expiresAt.toISOString(),
  };
}

export async function createInvitation(
  context: ServiceContext,
  groupId: string,
): Promise<Invitation> {
  const token = generateCode(TOKEN_CODE_LENGTH);
  const row = {
    id: randomUUID(),
    groupId,
    tokenHash: hashToken(token),
    encryptedToken: context.secrets.encryptText(token),
    expiresAt: new Date(context.clock.now().getTime() + INVITATION_LIFETIME_MS),
  };
  await queries.insertInvitation(context.db, row);
  return convertInvitationRow(context, row);
}

export async function listInvitations(
  context: ServiceContext,
  groupId: string,
  page: PageQuery,
): Promise<Page<Invitation>> {
  const rows = await queries.selectOpenInvitations(
    context.db,
    groupId,
    context.clock.now(),
    page,
  );
  return buildPage(
    rows,
    page.limit,
    row => [row.expiresAt, row.id],
    row => convertInvitationRow(context, row),
  );
}

export async function revokeInvitation(
  {db}: ServiceContext,
  caller: Caller,
  id: string,
): Promise<void> {
  const invitation = requireFound(
    await queries.selectInvitation(db, 'id', id),
    `invitationId ${id}`,
  );
  requireGroupPermission(caller, invitation.groupId, 'manageMembers');
  await queries.deleteInvitation(db, id);
}

async function getOpenInvitation(
  {db, clock}: ServiceContext,
  token: string,
): Promise<InvitationRow> {
  const invitation = await queries.selectInvitation(
    db,
    'tokenHash',
    hashToken(token),
  );
  if (!invitation || invitation.expiresAt <= clock.now()) {
    throw new DomainError(
      'invalid_invitation',
      'token is unknown, expired or revoked',
    );
  }
  return invitation;
}

export async function previewInvitation(
  context: ServiceContext,
  token: string,
): Promise<InvitationPreview> {
  const {groupId} = await getOpenInvitation(context, token);
  return {groupId, groupName: (await getGroupRow(context, groupId)).name};
}

export async function joinGroup(
  context: ServiceContext,
  caller: AccountCaller,
  token: string,
): Promise<Group> {
  const {groupId} = await getOpenInvitation(context, token);
  await lockGroup(context, groupId);
  // A removal that held the lock has revoked the invitation since the first read.
  await getOpenInvitation(context, token);
  await addUserMembership(context, {
    groupId,
    userId: caller.userId,
    role: 'member',
  });
  return getGroup(context, caller, groupId);
}

export function deleteExpiredInvitations({
  db,
  clock,
}: ServiceContext): Promise<void> {
  return queries.deleteInvitationsExpiredAt(db, clock.now());
}
