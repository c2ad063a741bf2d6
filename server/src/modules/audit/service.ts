import type {AuditEntry, AuditQuery, Page} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {buildPage} from '../../database/pagination';
import {
  insertAuditEntries,
  selectAuditEntries,
  type NewAuditEntry,
} from './queries';

export async function recordAuditEntries(
  {db, actorId, clock}: ServiceContext,
  entries: NewAuditEntry[],
): Promise<void> {
  await insertAuditEntries(db, {
    actorId,
    now: clock.now(),
    entries: JSON.stringify(entries),
  });
}

export async function listAuditEntries(
  {db}: ServiceContext,
  groupId: string,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  return buildPage(
    await selectAuditEntries(db, groupId, query),
    query.limit,
    ({entry}) => [entry.id],
    ({entry, ...names}) => ({
      ...entry.details,
      ...names,
      id: String(entry.id),
      action: entry.action,
      category: entry.category,
      createdAt: entry.createdAt.toISOString(),
    }),
  );
}
