import type {PageQuery} from '@lendcrate/domain';
import {and, desc, eq, inArray, not} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {selectInstantPage} from '../../database/pagination';
import {summaryColumns, type ItemSummaryRow} from '../items/summaries';
import {itemGroups, items} from '../items/tables';
import {buildAvailableQtySql} from '../reservations/availabilitySql';
import {likes} from './tables';

/** Returns false when the like exists. */
export async function insertLike(
  db: Database,
  row: typeof likes.$inferInsert,
): Promise<boolean> {
  const {rowCount} = await db.insert(likes).values(row).onConflictDoNothing();
  return rowCount === 1;
}

/** Deletes the user's like of itemId, or all their likes. Returns the ids of the items that lost one. */
export async function deleteLikes(
  db: Database,
  userId: string,
  itemId?: string,
): Promise<string[]> {
  const rows = await db
    .delete(likes)
    .where(
      and(
        eq(likes.userId, userId),
        itemId ? eq(likes.itemId, itemId) : undefined,
      ),
    )
    .returning({itemId: likes.itemId});
  return rows.map(row => row.itemId);
}

/** The liked items that one of groupIds lists, most recently liked first; `limit + 1` rows. */
export function selectFavourites(
  db: Database,
  {
    userId,
    groupIds,
    now,
    ...page
  }: PageQuery & {userId: string; groupIds: string[]; now: Date},
): Promise<(ItemSummaryRow & {groupId: string; likedAt: Date})[]> {
  const listing = db
    .select({groupId: itemGroups.groupId})
    .from(itemGroups)
    .where(
      and(
        eq(itemGroups.itemId, items.id),
        inArray(itemGroups.groupId, groupIds),
        not(itemGroups.isArchived),
      ),
    )
    .orderBy(desc(eq(itemGroups.groupId, items.ownerGroupId)))
    .limit(1)
    .as('listing');
  const query = db
    .select({
      ...summaryColumns,
      availableQty: buildAvailableQtySql({now}),
      groupId: listing.groupId,
      likedAt: likes.createdAt,
    })
    .from(likes)
    .innerJoin(items, eq(items.id, likes.itemId))
    .crossJoinLateral(listing);
  return selectInstantPage(query, eq(likes.userId, userId), page, [
    likes.createdAt,
    likes.itemId,
    'desc',
  ]);
}
