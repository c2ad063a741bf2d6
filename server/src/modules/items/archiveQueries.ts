import type {PageQuery} from '@lendcrate/domain';
import {and, desc, eq, isNotNull, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildInstantCursorCondition} from '../../database/pagination';
import {summaryColumns, type ItemSummaryRow} from './summaries';
import {items} from './tables';

/** Most recently archived first; `limit + 1` rows. */
export function selectArchivedRows(
  db: Database,
  ownerGroupId: string,
  {cursor, limit}: PageQuery,
): Promise<(ItemSummaryRow & {archivedAt: Date | null})[]> {
  return db
    .select({
      ...summaryColumns,
      availableQty: sql<number>`0`,
      archivedAt: items.archivedAt,
    })
    .from(items)
    .where(
      and(
        eq(items.ownerGroupId, ownerGroupId),
        isNotNull(items.archivedAt),
        buildInstantCursorCondition(cursor, items.archivedAt, items.id, 'desc'),
      ),
    )
    .orderBy(desc(items.archivedAt), desc(items.id))
    .limit(limit + 1);
}
