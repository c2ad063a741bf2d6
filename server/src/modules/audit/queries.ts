import type {AuditAction, AuditDetails, AuditQuery} from '@lendcrate/domain';
import {and, desc, eq, lt, sql} from 'drizzle-orm';
import * as z from 'zod';
import type {Database} from '../../database/connection';
import {decodeCursor} from '../../database/pagination';
import {pipelineWrite} from '../../database/pipelining';
import {definePreparedQuery} from '../../database/preparedQuery';
import {buildActorNameSql} from '../auth/actorName';
import {auditEntries, type AuditEntryRow} from './tables';

export interface NewAuditEntry {
  groupId: string;
  action: AuditAction;
  subjectId?: string;
  details?: AuditDetails;
}

/** entries is a JSON array of NewAuditEntry. The select list follows the table's column order. */
export const insertAuditEntries = pipelineWrite(
  definePreparedQuery('insert_audit_entries', db =>
    db.insert(auditEntries).select(sql`
    select nextval('audit_entries_id_seq'), "groupId", split_part(action, '.', 1), action,
      ${sql.placeholder('actorId')}::uuid, "subjectId", details, ${sql.placeholder('now')}::timestamptz
    from json_to_recordset(${sql.placeholder('entries')}::json)
      as entry("groupId" uuid, action text, "subjectId" uuid, details jsonb)`),
  ),
);

const cursorSchema = z.tuple([z.int()]);

export function selectAuditEntries(
  db: Database,
  groupId: string,
  {category, cursor, limit}: AuditQuery,
): Promise<
  {entry: AuditEntryRow; actorName: string | null; subjectName: string | null}[]
> {
  return db
    .select({
      entry: auditEntries,
      actorName: buildActorNameSql(auditEntries.actorId),
      subjectName: buildActorNameSql(auditEntries.subjectId),
    })
    .from(auditEntries)
    .where(
      and(
        eq(auditEntries.groupId, groupId),
        category && eq(auditEntries.category, category),
        cursor
          ? lt(auditEntries.id, decodeCursor(cursor, cursorSchema)[0])
          : undefined,
      ),
    )
    .orderBy(desc(auditEntries.id))
    .limit(limit + 1);
}
