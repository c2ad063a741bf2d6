import {
  STATUSES_BY_VIEW,
  type GroupLoanQuery,
  type LoanSummary,
  type ReservationListQuery,
  type ReservationStatus,
} from '@lendcrate/domain';
import {and, eq, lte, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {buildInstantCursorCondition} from '../../database/pagination';
import {buildStatusSql} from './availabilitySql';
import {
  listScopeConditions,
  selectDetails,
  type ReservationDetails,
  type ReservationScope,
} from './queries';
import {reservations} from './tables';

const MAX_SUMMARY_COUNT = 100;

interface IdSelection {
  scope: ReservationScope;
  statuses?: readonly ReservationStatus[];
  condition?: SQL;
  sortKey: 'sortAt' | 'createdAt';
  direction: 'asc' | 'desc';
  limit: number;
}

/** Merges one index scan per scope condition and status, so the cost is independent of the table's size. */
function buildIdsSql({
  scope,
  statuses,
  condition,
  sortKey,
  direction,
  limit,
}: IdSelection): SQL {
  const ordering = sql`order by sort_key ${sql.raw(direction)}, id ${sql.raw(direction)} limit ${limit}`;
  const statusConditions = statuses?.map(status =>
    buildStatusSql([status]),
  ) ?? [undefined];
  const scans = listScopeConditions(scope).flatMap(scopeCondition =>
    statusConditions.map(
      statusCondition => sql`(
        select ${reservations.id}, ${reservations[sortKey]} as sort_key from ${reservations}
        where ${and(scopeCondition, statusCondition, condition)} ${ordering})`,
    ),
  );
  return sql`select id from (${sql.join(scans, sql` union all `)}) scans ${ordering}`;
}

export function getSortKey({
  view,
}: ReservationListQuery): IdSelection['sortKey'] {
  return view ? 'sortAt' : 'createdAt';
}

/** Returns up to query.limit + 1 rows. */
export function listReservationPage(
  db: Database,
  scope: ReservationScope,
  query: GroupLoanQuery,
): Promise<ReservationDetails[]> {
  const {view, itemId, borrowerId, cursor, limit} = query;
  const sortKey = getSortKey(query);
  const direction = view && view !== 'history' ? 'asc' : 'desc';
  const ids = buildIdsSql({
    scope,
    statuses: view && STATUSES_BY_VIEW[view],
    condition: and(
      itemId ? eq(reservations.itemId, itemId) : undefined,
      borrowerId ? eq(reservations.borrowerId, borrowerId) : undefined,
      buildInstantCursorCondition(
        cursor,
        reservations[sortKey],
        reservations.id,
        direction,
      ),
    ),
    sortKey,
    direction,
    limit: limit + 1,
  });
  return selectDetails(db)
    .where(sql`${reservations.id} = any(array(${ids}))`)
    .orderBy(
      sql`${reservations[sortKey]} ${sql.raw(direction)}, ${reservations.id} ${sql.raw(direction)}`,
    );
}

export async function countLoans(
  db: Database,
  scope: ReservationScope,
  dueBefore: Date,
): Promise<LoanSummary> {
  function countRows(
    statuses: readonly ReservationStatus[],
    condition?: SQL,
  ): Promise<number> {
    const ids = buildIdsSql({
      scope,
      statuses,
      condition,
      sortKey: 'sortAt',
      direction: 'asc',
      limit: MAX_SUMMARY_COUNT,
    });
    return db.$count(sql`(${ids}) ids`);
  }
  return {
    dueCount: await countRows(
      ['on_loan', 'overdue'],
      lte(reservations.sortAt, dueBefore),
    ),
    overdueCount: await countRows(STATUSES_BY_VIEW.overdue),
    toConfirmCount: await countRows(STATUSES_BY_VIEW.toConfirm),
  };
}
