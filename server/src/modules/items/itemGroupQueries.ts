import {convertToIsbn13, normalizeHashtag} from '@lendcrate/domain';
import {and, eq, inArray, ne, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {
  adjustHashtagCounts,
  deleteGroupHashtags,
  type CountedRow,
} from './hashtagQueries';
import {
  buildRecordset,
  buildSourceAssignments,
  splitIntoBatches,
} from './recordsets';
import {
  buildSearchText,
  buildSortName,
  listHashtagPairTokens,
  listSearchGrams,
} from './searchKeys';
import {itemGroups, items, type ItemGroupRow, type ItemRow} from './tables';

export interface ItemGroupEntry {
  item: ItemRow;
  groupId: string;
  folderId: string | null;
}

const countedColumns = {
  groupId: itemGroups.groupId,
  hashtags: itemGroups.hashtags,
  isArchived: itemGroups.isArchived,
};

function buildCountedRow({item, groupId}: ItemGroupEntry): CountedRow {
  return {
    groupId,
    hashtags: item.hashtags.map(normalizeHashtag),
    isArchived: item.archivedAt !== null,
  };
}

function buildItemGroupRow({
  item,
  groupId,
  folderId,
}: ItemGroupEntry): ItemGroupRow {
  const searchText = buildSearchText(item);
  const hashtags = item.hashtags.map(normalizeHashtag);
  return {
    itemId: item.id,
    groupId,
    folderId,
    isArchived: item.archivedAt !== null,
    createdAt: item.createdAt,
    likeCount: item.likeCount,
    completedLoanCount: item.completedLoanCount,
    sortName: buildSortName(item.name),
    isbn13: item.isbn && convertToIsbn13(item.isbn),
    hashtags,
    searchText,
    searchTokens: [
      ...listSearchGrams(searchText),
      ...listHashtagPairTokens(hashtags),
    ].join(' '),
  };
}

export async function insertItemGroups(
  db: Database,
  entries: readonly ItemGroupEntry[],
): Promise<void> {
  const recordset = buildRecordset(itemGroups, entries.map(buildItemGroupRow));
  await db.insert(itemGroups).select(sql`select * from ${recordset}`);
  await adjustHashtagCounts(db, [], entries.map(buildCountedRow));
}

/** Rewrites each item's copies in every group that lists it. folderId, when given, applies to the owner group. */
export async function refreshItemGroups(
  db: Database,
  updates: readonly {item: ItemRow; folderId?: string | null}[],
): Promise<void> {
  const updatesByItemId = new Map(
    updates.map(update => [update.item.id, update]),
  );
  // The lock keeps a concurrent folder deletion from invalidating folderId.
  const previousRows = await db
    .select({
      ...countedColumns,
      itemId: itemGroups.itemId,
      folderId: itemGroups.folderId,
    })
    .from(itemGroups)
    .where(
      sql`${itemGroups.itemId} = any(${sql.param([...updatesByItemId.keys()])})`,
    )
    .for('no key update');
  const entries = previousRows.map(({itemId, groupId, folderId}) => {
    const {item, folderId: ownerFolderId = folderId} =
      updatesByItemId.get(itemId)!;
    return {
      item,
      groupId,
      folderId: groupId === item.ownerGroupId ? ownerFolderId : folderId,
    };
  });
  for (const batch of splitIntoBatches(entries)) {
    const recordset = buildRecordset(itemGroups, batch.map(buildItemGroupRow));
    await db
      .update(itemGroups)
      .set(buildSourceAssignments(itemGroups, ['itemId', 'groupId']))
      .from(recordset)
      .where(
        sql`${itemGroups.itemId} = source."itemId" and ${itemGroups.groupId} = source."groupId"`,
      );
  }
  await adjustHashtagCounts(db, previousRows, entries.map(buildCountedRow));
}

/** Adds increment to a popularity counter of each item, and to its copies. */
export async function incrementCounter(
  db: Database,
  itemIds: string[],
  counter: 'likeCount' | 'completedLoanCount',
  increment: number,
): Promise<void> {
  await db
    .update(items)
    .set({[counter]: sql`${items[counter]} + ${increment}`})
    .where(sql`${items.id} = any(${sql.param(itemIds)})`);
  await db
    .update(itemGroups)
    .set({[counter]: sql`${itemGroups[counter]} + ${increment}`})
    .where(sql`${itemGroups.itemId} = any(${sql.param(itemIds)})`);
}

export async function selectFolderIdsByItemId(
  db: Database,
  groupId: string,
  itemIds: string[],
): Promise<Map<string, string | null>> {
  const rows = await db
    .select({itemId: itemGroups.itemId, folderId: itemGroups.folderId})
    .from(itemGroups)
    .where(
      and(
        eq(itemGroups.groupId, groupId),
        sql`${itemGroups.itemId} = any(${sql.param(itemIds)})`,
      ),
    );
  return new Map(rows.map(({itemId, folderId}) => [itemId, folderId]));
}

function matchItemGroup(itemId: string, groupId: string): SQL | undefined {
  return and(eq(itemGroups.itemId, itemId), eq(itemGroups.groupId, groupId));
}

export async function updateItemFolder(
  db: Database,
  {item, groupId, folderId}: ItemGroupEntry,
): Promise<void> {
  await db
    .update(itemGroups)
    .set({folderId})
    .where(matchItemGroup(item.id, groupId));
}

export async function replaceFolderId(
  db: Database,
  sourceFolderId: string,
  targetFolderId: string | null,
): Promise<void> {
  await db
    .update(itemGroups)
    .set({folderId: targetFolderId})
    .where(eq(itemGroups.folderId, sourceFolderId));
}

async function deleteRows(
  db: Database,
  condition: SQL | undefined,
): Promise<void> {
  const deletedRows = await db
    .delete(itemGroups)
    .where(condition)
    .returning(countedColumns);
  await adjustHashtagCounts(db, deletedRows, []);
}

export function deleteItemGroup(
  db: Database,
  itemId: string,
  groupId: string,
): Promise<void> {
  return deleteRows(db, matchItemGroup(itemId, groupId));
}

/** Archives the items that groupId owns, and ends all sharing from and to it. */
export async function archiveGroupItems(
  db: Database,
  groupId: string,
  archivedAt: Date,
): Promise<void> {
  const isOwned = eq(items.ownerGroupId, groupId);
  await db
    .update(items)
    .set({archivedAt: sql`coalesce(${items.archivedAt}, ${archivedAt})`})
    .where(isOwned);
  await deleteRows(
    db,
    and(
      ne(itemGroups.groupId, groupId),
      inArray(
        itemGroups.itemId,
        db.select({id: items.id}).from(items).where(isOwned),
      ),
    ),
  );
  // Each value of isArchived has its own partial index.
  for (const isArchived of [true, false]) {
    await db
      .delete(itemGroups)
      .where(
        and(
          eq(itemGroups.groupId, groupId),
          eq(itemGroups.isArchived, isArchived),
          sql`not exists (select from ${items} where ${items.id} = ${itemGroups.itemId} and ${isOwned})`,
        ),
      );
  }
  await db
    .update(itemGroups)
    .set({isArchived: true})
    .where(
      and(eq(itemGroups.groupId, groupId), eq(itemGroups.isArchived, false)),
    );
  await deleteGroupHashtags(db, groupId);
}
