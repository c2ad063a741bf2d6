import {
  addMonths,
  getDayStart,
  getLocalDate,
  getMonth,
  type ReportQuery,
  type UsageReport,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {getGroupRow} from '../groups/groupRowService';
import * as queries from './usageQueries';

const MONTH_COUNT = 12;
const MOST_BORROWED_COUNT = 10;
const NEVER_BORROWED_COUNT = 50;

export async function getUsageReport(
  context: ServiceContext,
  groupId: string,
  query: ReportQuery,
): Promise<UsageReport> {
  const {db} = context;
  const now = context.clock.now();
  const {timeZone} = await getGroupRow(context, groupId);
  const currentMonth = getMonth(getLocalDate(now.getTime(), timeZone));
  const boundaryMonths = Array.from({length: MONTH_COUNT + 1}, (_, index) =>
    addMonths(query.month ?? currentMonth, index + 1 - MONTH_COUNT),
  );
  const scope = {
    groupId,
    monthBoundaries: boundaryMonths.map(
      month => new Date(getDayStart(`${month}-01`, timeZone)),
    ),
  };

  const [totals, mostBorrowed, itemCounts, neverBorrowed] = await Promise.all([
    queries.selectMonthTotals(db, scope, now),
    queries.selectMostBorrowed(db, scope, MOST_BORROWED_COUNT),
    queries.countListedItems(db, groupId),
    queries.selectNeverBorrowed(db, groupId, NEVER_BORROWED_COUNT),
  ]);
  return {
    ...itemCounts,
    currentMonth,
    months: boundaryMonths.slice(0, MONTH_COUNT).map((month, index) => ({
      month,
      loanCount: totals.find(row => row.monthIndex === index)?.loanCount ?? 0,
    })),
    mostBorrowed,
    neverBorrowed,
    onTimeCount: totals.reduce((sum, row) => sum + row.onTimeCount, 0),
    lateCount: totals.reduce((sum, row) => sum + row.lateCount, 0),
  };
}
