import type {PageQuery} from '@lendcrate/domain';
import {and, eq, isNotNull, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {selectInstantPage} from '../../database/pagination';
import {summaryColumns, type ItemSummaryRow} from './summaries';
import {items} from './tables';

/** Most recently archived first; `limit + 1` rows. */
export function selectArchivedRows(
  db: Database,
  ownerGroupId: string,
  page: PageQuery,
): Promise<(ItemSummaryRow & {archivedAt: Date | null})[]> {
  const query = db
    .select({
      ...summaryColumns,
      availableQty: sql<number>`0`,
      archivedAt: items.archivedAt,
    })
    .from(items);
  return selectInstantPage(
    query,
    and(eq(items.ownerGroupId, ownerGroupId), isNotNull(items.archivedAt)),
    page,
    [items.archivedAt, items.id, 'desc'],
  );
}
