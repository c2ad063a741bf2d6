import {
  formatMajorUnits,
  OPEN_STATUSES,
  RESERVATION_STATUSES,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import type {CsvDownload, CsvRow} from '../../http/csvResponse';
import {getLocalPeriod} from '../reservations/service';
import {selectHistoryBatch, type HistoryRow} from './historyQueries';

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
];

function convertHistoryRow({
  reservation,
  itemName,
  borrowerName,
}: HistoryRow): CsvRow {
  const {startDate, endDate, startTime, endTime} = getLocalPeriod(reservation);
  const {
    id,
    qty,
    status,
    pickedUpAt,
    returnedAt,
    cancelReason,
    fee,
    currency,
    conditionNote,
  } = reservation;
  return [
    id,
    itemName,
    borrowerName,
    qty,
    status,
    startDate,
    endDate,
    startTime,
    endTime,
    pickedUpAt?.toISOString() ?? null,
    returnedAt?.toISOString() ?? null,
    cancelReason,
    formatMajorUnits(fee, currency),
    currency,
    conditionNote,
  ];
}

/** Reads statuses in lifecycle order, so a reservation that advances during the download is met again, and skipped. */
async function* generateBatches(
  {db}: ServiceContext,
  groupId: string,
): AsyncGenerator<CsvRow[]> {
  const exportedOpenIds = new Set<string>();
  const sections = RESERVATION_STATUSES.flatMap(status =>
    [false, true].map(isShared => ({groupId, status, isShared})),
  );
  for (const section of sections) {
    let rows: HistoryRow[] = [];
    do {
      rows = await selectHistoryBatch(
        db,
        section,
        rows.at(-1)?.reservation,
        BATCH_SIZE,
      );
      yield rows
        .filter(({reservation}) => !exportedOpenIds.has(reservation.id))
        .map(convertHistoryRow);
      if (OPEN_STATUSES.includes(section.status)) {
        rows.forEach(({reservation}) => exportedOpenIds.add(reservation.id));
      }
    } while (rows.length === BATCH_SIZE);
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
