import {pipeline} from 'node:stream/promises';
import {escapeFormula} from '@lendcrate/domain';
import {stringify} from 'csv-stringify/sync';
import type {Response} from 'express';

export const CSV_CONTENT_TYPE = 'text/csv';

/** Strings are formula-escaped; numbers are written as they are, and null as a blank cell. */
export type CsvRow = readonly (string | number | null)[];

export interface CsvDownload {
  fileName: string;
  headers: readonly string[];
  /** Read one batch at a time, as fast as the client receives them. */
  batches: AsyncIterable<CsvRow[]> | Iterable<CsvRow[]>;
}

function formatRows(rows: CsvRow[], hasBom: boolean): string {
  return stringify(rows, {
    bom: hasBom,
    cast: {string: escapeFormula},
    // A spreadsheet whose locale splits at semicolons or tabs must not find a formula after one.
    quoted_match: /[;\t\r\n]/,
    record_delimiter: 'windows',
  });
}

async function* generateChunks({
  headers,
  batches,
}: CsvDownload): AsyncGenerator<string> {
  yield formatRows([headers], true);
  for await (const rows of batches) {
    yield formatRows(rows, false);
  }
}

/** Streams an attachment as UTF-8 with a byte order mark. */
export async function sendCsv(
  response: Response,
  download: CsvDownload,
): Promise<void> {
  response
    .attachment(download.fileName)
    .type(CSV_CONTENT_TYPE)
    .set('Cache-Control', 'no-store');
  try {
    await pipeline(generateChunks(download), response);
  } catch (error) {
    // A cancelled download is not a server error.
    if (
      (error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE'
    ) {
      throw error;
    }
  }
}
