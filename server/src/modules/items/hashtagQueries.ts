import type {HashtagUsage} from '@lendcrate/domain';
import {and, between, eq, inArray, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildRecordset, splitIntoBatches} from './recordsets';
import {groupHashtags, type ItemGroupRow} from './tables';

export type CountedRow = Pick<
  ItemGroupRow,
  'groupId' | 'hashtags' | 'isArchived'
>;

const LAST_CODE_POINT = '\u{10ffff}';
const negatedItemCount = sql`(-${groupHashtags.itemCount})`;

/** Subtracts the hashtags of removedRows from group_hashtags and adds those of addedRows. */
export async function adjustHashtagCounts(
  db: Database,
  removedRows: readonly CountedRow[],
  addedRows: readonly CountedRow[],
): Promise<void> {
  const deltasByKey = new Map<string, typeof groupHashtags.$inferSelect>();
  const countRows = (rows: readonly CountedRow[], increment: number): void => {
    for (const {groupId, hashtags} of rows.filter(row => !row.isArchived)) {
      for (const hashtag of hashtags) {
        const key = groupId + hashtag;
        const itemCount = (deltasByKey.get(key)?.itemCount ?? 0) + increment;
        deltasByKey.set(key, {groupId, hashtag, itemCount});
      }
    }
  };
  countRows(removedRows, -1);
  countRows(addedRows, 1);
  // Sorted, so that concurrent writers lock the rows in the same order.
  const deltas = [...deltasByKey]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, delta]) => delta)
    .filter(({itemCount}) => itemCount !== 0);

  for (const batch of splitIntoBatches(deltas)) {
    const recordset = buildRecordset(groupHashtags, batch);
    await db
      .insert(groupHashtags)
      .select(sql`select * from ${recordset}`)
      .onConflictDoUpdate({
        target: [groupHashtags.groupId, groupHashtags.hashtag],
        set: {itemCount: sql`${groupHashtags.itemCount} + excluded.item_count`},
      });
  }
  const reducedGroupIds = new Set(
    deltas.filter(({itemCount}) => itemCount < 0).map(({groupId}) => groupId),
  );
  if (reducedGroupIds.size > 0) {
    await db
      .delete(groupHashtags)
      .where(
        and(
          inArray(groupHashtags.groupId, [...reducedGroupIds]),
          eq(negatedItemCount, 0),
        ),
      );
  }
}

export async function deleteGroupHashtags(
  db: Database,
  groupId: string,
): Promise<void> {
  await db.delete(groupHashtags).where(eq(groupHashtags.groupId, groupId));
}

/** Most used first; `limit + 1` rows. */
export function selectHashtags(
  db: Database,
  {
    groupId,
    prefix,
    cursorKeys,
    limit,
  }: {
    groupId: string;
    prefix: string;
    cursorKeys?: [number, string];
    limit: number;
  },
): Promise<HashtagUsage[]> {
  return db
    .select({
      hashtag: groupHashtags.hashtag,
      itemCount: groupHashtags.itemCount,
    })
    .from(groupHashtags)
    .where(
      and(
        eq(groupHashtags.groupId, groupId),
        prefix
          ? between(groupHashtags.hashtag, prefix, prefix + LAST_CODE_POINT)
          : undefined,
        cursorKeys &&
          sql`(${negatedItemCount}, ${groupHashtags.hashtag}) > (${-cursorKeys[0]}, ${cursorKeys[1]})`,
      ),
    )
    .orderBy(negatedItemCount, groupHashtags.hashtag)
    .limit(limit + 1);
}
