import {Worker} from 'node:worker_threads';
import {
  IMPORT_LIMITS,
  normalizeLineBreaks,
  type Sheet,
  type SheetRow,
} from '@lendcrate/domain';
import {
  createSheetRowFactory,
  MAX_CELL_COUNT,
  MAX_READ_ROW_COUNT,
} from './sheetRows';
import {
  createUnreadableWorkbookError,
  createWorkbookSizeError,
} from './workbookErrors';
import {inspectZip, type ZipInspection} from './zipInspection';

type CellValue = string | number | boolean | Date | null;

interface WorkerSheet {
  name: string;
  rows: (Omit<SheetRow, 'cells'> & {values: CellValue[]})[];
}

const WORKER_HEAP_MB = 256;
const WORKER_TIMEOUT_MS = 10_000;
/** The precision that spreadsheets display. It turns 12.499999999999998 into 12.5. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Settles when the last queued worker has exited. Workers run one at a time so that their heaps do not add up. */
let workerQueue: Promise<unknown> = Promise.resolve();

async function runWorker(
  bytes: Buffer,
  inspection: ZipInspection,
): Promise<WorkerSheet[]> {
  const worker = new Worker(new URL('./workbook.worker.js', import.meta.url), {
    execArgv: [],
    resourceLimits: {maxOldGenerationSizeMb: WORKER_HEAP_MB},
    workerData: {
      bytes,
      ...inspection,
      maxBufferBytes: 3 * IMPORT_LIMITS.inflatedBytes,
      maxCellCount: MAX_CELL_COUNT,
      maxRowCount: MAX_READ_ROW_COUNT,
      maxTextLength: IMPORT_LIMITS.inflatedBytes,
    },
  });
  const timer = setTimeout(() => worker.terminate(), WORKER_TIMEOUT_MS);
  try {
    return await new Promise((resolve, reject) => {
      worker.once('message', resolve);
      worker.on('error', (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') {
          reject(createUnreadableWorkbookError(error));
        }
      });
      // A worker that exceeds any limit exits without a message.
      worker.once('exit', () =>
        reject(
          createWorkbookSizeError(
            `reading it exceeds ${WORKER_HEAP_MB} MB, ${WORKER_TIMEOUT_MS} ms or ${MAX_CELL_COUNT} cells`,
          ),
        ),
      );
    });
  } finally {
    clearTimeout(timer);
    await worker.terminate();
  }
}

/** Omits a time of 00:00, and the date of a time-only cell, which is day 0 of the workbook's calendar. */
function formatDateCell(date: Date): string {
  // toJSON returns null for a number that is outside the range of dates.
  const timestamp: string | null = new Date(
    Math.round(date.getTime() / 1000) * 1000,
  ).toJSON();
  return (
    timestamp
      ?.replace(/^1899-12-30T|(T00:00:00|:00)?\.000Z$/g, '')
      .replace('T', ' ') ?? '#VALUE!'
  );
}

function formatCellValue(value: CellValue): string {
  if (value instanceof Date) {
    return formatDateCell(value);
  }
  return typeof value === 'number'
    ? String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)))
    : normalizeLineBreaks(String(value ?? ''));
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const inspection = await inspectZip(bytes);
  const workerResult = workerQueue.then(() => runWorker(bytes, inspection));
  workerQueue = Promise.allSettled([workerResult]).then(() => undefined);
  const createSheetRow = createSheetRowFactory();
  return (await workerResult).map(({name, rows}) => ({
    name,
    rows: rows.flatMap(({rowNumber, values, mergedRanges}) => {
      const row = createSheetRow(rowNumber, values.map(formatCellValue));
      return row ? {mergedRanges, ...row} : [];
    }),
  }));
}
