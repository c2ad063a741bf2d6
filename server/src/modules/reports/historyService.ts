import {setImmediate} from 'node:timers/promises';
import {
  formatMajorUnits,
  getLocalDateTime,
  OPEN_STATUSES,
  RESERVATION_STATUSES,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import type {Database} from '../../database/connection';
import type {CsvDownload, CsvRow} from '../../http/csvResponse';
import {getLocalPeriod} from '../reservations/service';
import {
  selectHistoryBatch,
  type HistoryRow,
  type HistorySection,
} from './historyQueries';

const BATCH_SIZE = 1000;
const HEADERS = [
  'id',
  'item',
  'borrower',
  'qty',
  'status',
  'startDate',
  'endDate',
  'startTime',
  'endTime',
  'pickedUpAt',
  'returnedAt',
  'cancelReason',
  'fee',
  'currency',
  'conditionNote',
  'timeZone',
];

function convertHistoryRow(row: HistoryRow): CsvRow {
  const {startDate, endDate, startTime, endTime} = getLocalPeriod(row);
  return [
    row.id,
    row.itemName,
    row.borrowerName,
    row.qty,
    row.status,
    startDate,
    endDate,
    startTime,
    endTime,
    ...[row.pickedUpAt, row.returnedAt].map(
      instant => instant && getLocalDateTime(instant.getTime(), row.timeZone),
    ),
    row.cancelReason,
    formatMajorUnits(row.fee, row.currency),
    row.currency,
    row.conditionNote,
    row.timeZone,
  ];
}

/** Requests each batch before it yields the previous one, so PostgreSQL reads while Node formats. */
async function* readSection(
  db: Database,
  section: HistorySection,
): AsyncGenerator<HistoryRow[]> {
  let rows = await selectHistoryBatch(db, section, undefined, BATCH_SIZE);
  while (rows.length === BATCH_SIZE) {
    const nextRows = selectHistoryBatch(db, section, rows.at(-1), BATCH_SIZE);
    // A cancelled download never awaits it.
    nextRows.catch(() => {});
    // The pool sends the statement in a later tick.
    await setImmediate();
    yield rows;
    rows = await nextRows;
  }
  yield rows;
}

/**
 * Reads statuses in lifecycle order, so a reservation that advances during the download is
 * met again, and skipped. The open statuses are read twice, because a rejected return and an
 * extended overdue loan move backwards.
 */
async function* generateBatches(
  {db}: ServiceContext,
  groupId: string,
): AsyncGenerator<CsvRow[]> {
  const exportedOpenIds = new Set<string>();
  const sections = [...OPEN_STATUSES, ...RESERVATION_STATUSES].flatMap(status =>
    [false, true].map(isShared => ({groupId, status, isShared})),
  );
  for (const section of sections) {
    for await (const rows of readSection(db, section)) {
      yield rows
        .filter(({id}) => !exportedOpenIds.has(id))
        .map(convertHistoryRow);
      if (OPEN_STATUSES.includes(section.status)) {
        rows.forEach(({id}) => exportedOpenIds.add(id));
      }
    }
  }
}

export function exportLoanHistory(
  context: ServiceContext,
  groupId: string,
): CsvDownload {
  return {
    fileName: 'lendcrate-loans.csv',
    headers: HEADERS,
    batches: generateBatches(context, groupId),
  };
}
