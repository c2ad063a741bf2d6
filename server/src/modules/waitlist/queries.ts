import {requireFound, type WaitlistQuery} from '@lendcrate/domain';
import {and, eq, gt, inArray, isNull, lte, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {selectInstantPage} from '../../database/pagination';
import {items} from '../items/tables';
import {waitlistEntries, type WaitlistEntryRow} from './tables';

export interface WaitlistEntryDetails {
  entry: WaitlistEntryRow;
  item: {name: string; qrCode: string};
}

/** A borrower's second request for the same item and period replaces the first. */
export async function upsertEntry(
  db: Database,
  values: Omit<WaitlistEntryRow, 'id'>,
): Promise<WaitlistEntryRow> {
  const {borrowerId, itemId, startAt, endAt} = waitlistEntries;
  const [entry] = await db
    .insert(waitlistEntries)
    .values(values)
    .onConflictDoUpdate({
      target: [borrowerId, itemId, startAt, endAt],
      set: values,
    })
    .returning();
  return requireFound(entry, `itemId ${values.itemId}`);
}

export function countBorrowerEntries(
  db: Database,
  borrowerId: string,
): Promise<number> {
  return db.$count(waitlistEntries, eq(waitlistEntries.borrowerId, borrowerId));
}

/** Returns up to limit + 1 rows. */
export function listBorrowerEntries(
  db: Database,
  borrowerId: string,
  {itemId, ...page}: WaitlistQuery,
): Promise<WaitlistEntryDetails[]> {
  const query = db
    .select({
      entry: waitlistEntries,
      item: {name: items.name, qrCode: items.qrCode},
    })
    .from(waitlistEntries)
    .innerJoin(items, eq(items.id, waitlistEntries.itemId));
  return selectInstantPage(
    query,
    and(
      eq(waitlistEntries.borrowerId, borrowerId),
      itemId ? eq(waitlistEntries.itemId, itemId) : undefined,
    ),
    page,
    [waitlistEntries.startAt, waitlistEntries.id, 'asc'],
  );
}

export function listUnexpiredEntries(
  db: Database,
  itemIds: string[],
  now: Date,
): Promise<WaitlistEntryRow[]> {
  return db
    .select()
    .from(waitlistEntries)
    .where(
      and(
        sql`${waitlistEntries.itemId} = any(${sql.param(itemIds)}::uuid[])`,
        gt(waitlistEntries.expiresAt, now),
      ),
    );
}

/** A null value selects the rows in which the column is null. */
type EntryFilter =
  | {id: string; borrowerId?: string}
  | {borrowerId: string; borrowerMembershipId?: string}
  | {itemId: string; groupId?: string; borrowerMembershipId?: null}
  | {groupId: string};

/** Returns the number of deleted entries. */
export async function deleteEntries(
  db: Database,
  filter: EntryFilter,
): Promise<number> {
  const conditions = Object.entries(filter).map(([field, value]) => {
    const column = waitlistEntries[field as keyof WaitlistEntryRow];
    return value === null ? isNull(column) : eq(column, value);
  });
  const {rowCount} = await db.delete(waitlistEntries).where(and(...conditions));
  return rowCount ?? 0;
}

export async function deleteExpiredEntries(
  db: Database,
  now: Date,
): Promise<void> {
  const expiredIds = db
    .select({id: waitlistEntries.id})
    .from(waitlistEntries)
    .where(lte(waitlistEntries.expiresAt, now))
    .for('update', {skipLocked: true});
  await db
    .delete(waitlistEntries)
    .where(inArray(waitlistEntries.id, expiredIds));
}
