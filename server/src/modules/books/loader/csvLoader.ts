import {pipeline, type Readable} from 'node:stream';
import {parse} from 'csv-parse';
import type {Database} from '../../../database/connection';
import {createBookWriter, type BookRecord, type LoadCounts} from './bookWriter';
import {loadFileInBatches, type ProgressListener} from './sourceFile';

const REQUIRED_COLUMNS = ['isbn', 'title'];
// papaparse has no such limit, so an unclosed quote would make it buffer the rest of the file.
const MAX_RECORD_BYTES = 1024 * 1024;

function parseHeader(header: string[]): string[] {
  const columns = header.map(name => name.trim().toLowerCase());
  const missingColumn = REQUIRED_COLUMNS.find(name => !columns.includes(name));
  if (missingColumn) {
    throw new Error(
      `the comma-separated header row has no column ${missingColumn}`,
    );
  }
  return columns;
}

/** Drops a BOM, and throws on bytes that are not UTF-8. */
async function* decodeUtf8(
  chunks: AsyncIterable<Buffer>,
): AsyncIterable<string> {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  for await (const chunk of chunks) {
    yield decoder.decode(chunk, {stream: true});
  }
  yield decoder.decode();
}

async function* readCsvRecords(content: Readable): AsyncIterable<BookRecord> {
  const rows = pipeline(
    content,
    decodeUtf8,
    parse({
      columns: parseHeader,
      max_record_size: MAX_RECORD_BYTES,
      relax_column_count_less: true,
      skip_empty_lines: true,
    }),
    () => {},
  );
  for await (const {isbn = '', title, author, publisher} of rows) {
    yield {isbns: [isbn], title, author, publisher};
  }
}

export async function loadCsvBooks(
  db: Database,
  path: string,
  onProgress: ProgressListener,
): Promise<LoadCounts> {
  const writer = createBookWriter(db);
  await loadFileInBatches({
    path,
    readRecords: readCsvRecords,
    storeBatch: writer.writeRecords,
    onProgress,
  });
  return writer.counts;
}
