import {DomainError, IMPORT_LIMITS} from '@lendcrate/domain';
import yauzl from 'yauzl';
import {createSheetSizeError} from './sheetRows';
import {
  createUnreadableWorkbookError,
  createWorkbookSizeError,
} from './workbookErrors';

export interface ZipInspection {
  hasFormulaErrors: boolean;
  hasMergedCells: boolean;
}

const MAX_ENTRY_COUNT = 25_000;
/** Longer than any match of the patterns, so that none is lost between chunks. */
const CHUNK_OVERLAP_LENGTH = 200;
/** An error value, or a formula that may lack a saved value. */
const ERROR_CELL_PATTERN = / t="e"|<\/f>(<v ?\/>|<v><\/v>)?<\/c>/;
/** A value at or beyond AAA1, AA100000 or A1000000. The reader would pad every row up to it. */
const DISTANT_CELL_PATTERN =
  /<c r="([A-Z]{3}\d{1,7}|[A-Z]{2}\d{6,7}|[A-Z]\d{7})"[^<>/]{0,80}><(v|is|f)\b/;

async function inspectEntries(bytes: Buffer): Promise<ZipInspection> {
  const zipFile = await yauzl.fromBufferPromise(bytes);
  if (zipFile.entryCount > MAX_ENTRY_COUNT) {
    throw createWorkbookSizeError(
      `entryCount ${zipFile.entryCount} exceeds ${MAX_ENTRY_COUNT}`,
    );
  }
  let inflatedBytes = 0;
  let hasFormulaErrors = false;
  let hasMergedCells = false;
  for await (const entry of zipFile.eachEntry()) {
    inflatedBytes += entry.uncompressedSize;
    if (inflatedBytes > IMPORT_LIMITS.inflatedBytes) {
      throw createWorkbookSizeError(
        `it inflates to more than ${IMPORT_LIMITS.inflatedBytes} bytes`,
      );
    }
    // yauzl fails the stream if the entry inflates beyond its declared size.
    let xml = '';
    for await (const chunk of await zipFile.openReadStreamPromise(entry)) {
      if (entry.fileName.includes('worksheets/')) {
        xml = xml.slice(-CHUNK_OVERLAP_LENGTH) + chunk.toString('latin1');
        hasFormulaErrors ||= ERROR_CELL_PATTERN.test(xml);
        hasMergedCells ||= xml.includes('mergeCell ');
        if (DISTANT_CELL_PATTERN.test(xml)) {
          throw createSheetSizeError();
        }
      }
    }
  }
  return {hasFormulaErrors, hasMergedCells};
}

/** Streams every entry once, and refuses a zip bomb or a huge sparse sheet before any of it is held in memory. */
export async function inspectZip(bytes: Buffer): Promise<ZipInspection> {
  try {
    return await inspectEntries(bytes);
  } catch (error) {
    throw error instanceof DomainError
      ? error
      : createUnreadableWorkbookError(error);
  }
}
