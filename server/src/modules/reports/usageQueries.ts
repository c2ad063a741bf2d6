import {
  CHECKED_OUT_STATUSES,
  type ReportItem,
  type UsageReport,
} from '@lendcrate/domain';
import {and, asc, count, eq, not, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {itemGroups, items} from '../items/tables';
import {formatStatusList} from '../reservations/tables';

export interface ReportScope {
  groupId: string;
  /** The start of each month, followed by the end of the last. */
  monthBoundaries: Date[];
}

type MonthTotals = {
  monthIndex: number;
  loanCount: number;
  onTimeCount: number;
  lateCount: number;
};

/**
 * The group's own loans, then those of its items through other groups. The nullif term
 * is redundant: without it the planner expects most rows to match, and scans the table.
 */
function buildLoansSql({groupId, monthBoundaries}: ReportScope): SQL {
  const periodLoans = sql`
    select item_id, picked_up_at, end_at, returned_at from reservations
    where picked_up_at >= ${monthBoundaries[0]} and picked_up_at < ${monthBoundaries.at(-1)}`;
  return sql`(
    ${periodLoans} and group_id = ${groupId}
    union all
    ${periodLoans} and owner_group_id = ${groupId} and owner_group_id <> group_id
      and nullif(owner_group_id, group_id) = ${groupId}
  ) loans`;
}

export async function selectMonthTotals(
  db: Database,
  scope: ReportScope,
  now: Date,
): Promise<MonthTotals[]> {
  const {rows} = await db.execute<MonthTotals>(sql`
    select width_bucket(picked_up_at, ${sql.param(scope.monthBoundaries)}::timestamptz[]) - 1 as "monthIndex",
      count(*)::int as "loanCount",
      count(*) filter (where returned_at <= end_at)::int as "onTimeCount",
      count(*) filter (where coalesce(returned_at, ${now}) > end_at)::int as "lateCount"
    from ${buildLoansSql(scope)}
    group by 1`);
  return rows;
}

export async function selectMostBorrowed(
  db: Database,
  scope: ReportScope,
  limit: number,
): Promise<UsageReport['mostBorrowed']> {
  const {rows} = await db.execute<UsageReport['mostBorrowed'][number]>(sql`
    select items.id, items.name, ranked."loanCount"
    from (
      select item_id, count(*)::int as "loanCount"
      from ${buildLoansSql(scope)}
      group by item_id
      order by 2 desc, item_id
      limit ${limit}
    ) ranked
    join items on items.id = ranked.item_id
    order by ranked."loanCount" desc, items.name`);
  return rows;
}

const isNeverBorrowed = sql`${itemGroups.completedLoanCount} = 0 and not exists (
  select from reservations loan
  where loan.item_id = item_groups.item_id and loan.status in ${formatStatusList(CHECKED_OUT_STATUSES)}
)`;

export async function countListedItems(
  db: Database,
  groupId: string,
): Promise<Pick<UsageReport, 'itemCount' | 'neverBorrowedCount'>> {
  const [counts] = await db
    .select({
      itemCount: count(),
      neverBorrowedCount: sql<number>`count(*) filter (where ${isNeverBorrowed})::int`,
    })
    .from(itemGroups)
    .where(and(eq(itemGroups.groupId, groupId), not(itemGroups.isArchived)));
  return counts ?? {itemCount: 0, neverBorrowedCount: 0};
}

export function selectNeverBorrowed(
  db: Database,
  groupId: string,
  limit: number,
): Promise<ReportItem[]> {
  return db
    .select({id: items.id, name: items.name})
    .from(itemGroups)
    .innerJoin(items, eq(items.id, itemGroups.itemId))
    .where(
      and(
        eq(itemGroups.groupId, groupId),
        not(itemGroups.isArchived),
        isNeverBorrowed,
      ),
    )
    .orderBy(asc(itemGroups.sortName), asc(itemGroups.itemId))
    .limit(limit);
}
