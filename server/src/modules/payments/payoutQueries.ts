import {eq} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {groups} from '../groups/tables';
import {payoutOnboardings, type PayoutOnboardingRow} from './tables';

export async function selectOnboarding(
  db: Database,
  groupId: string,
): Promise<PayoutOnboardingRow | undefined> {
  const [row] = await db
    .select()
    .from(payoutOnboardings)
    .where(eq(payoutOnboardings.groupId, groupId));
  return row;
}

export async function upsertOnboarding(
  db: Database,
  row: PayoutOnboardingRow,
): Promise<void> {
  await db
    .insert(payoutOnboardings)
    .values(row)
    .onConflictDoUpdate({target: payoutOnboardings.groupId, set: row});
}

export async function deleteOnboarding(
  db: Database,
  groupId: string,
): Promise<void> {
  await db
    .delete(payoutOnboardings)
    .where(eq(payoutOnboardings.groupId, groupId));
}

/** The group that uses or is onboarding accountRef, unless it is deleted. */
export async function selectAccountGroupId(
  db: Database,
  accountRef: string,
): Promise<string | undefined> {
  const columns = {id: groups.id, deletedAt: groups.deletedAt};
  const [group] = await db
    .select(columns)
    .from(groups)
    .where(eq(groups.payoutAccountRef, accountRef))
    .union(
      db
        .select(columns)
        .from(groups)
        .innerJoin(payoutOnboardings, eq(payoutOnboardings.groupId, groups.id))
        .where(eq(payoutOnboardings.accountRef, accountRef)),
    );
  return group?.deletedAt ? undefined : group?.id;
}
