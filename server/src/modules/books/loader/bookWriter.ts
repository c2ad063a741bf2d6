import {convertToIsbn13, ITEM_LIMITS, parseIsbn} from '@lendcrate/domain';
import type {Database} from '../../../database/connection';
import {upsertBooks} from '../queries';
import type {BookRow} from '../tables';

/** A book as a source file describes it, before validation. */
export interface BookRecord {
  isbns: string[];
  title?: string;
  author?: string;
  publisher?: string;
}

export interface LoadCounts {
  loadedCount: number;
  /** Records without a title or without a valid ISBN. */
  skippedCount: number;
}

export interface BookWriter {
  counts: LoadCounts;
  writeRecords(records: BookRecord[]): Promise<void>;
}

/** Returns one line of at most maxLength characters that PostgreSQL can store, or null if it is blank. */
export function cleanText(
  text: string | undefined,
  maxLength: number,
): string | null {
  return (
    text
      ?.normalize('NFC')
      .replace(/[\p{Cc}\s]+/gu, ' ')
      .slice(0, maxLength)
      .replace(/\p{Cs}/gu, '')
      .trim() || null
  );
}

/** Truncates to the item limits, so that every lookup result can be saved as an item. */
function convertRecord(record: BookRecord): BookRow[] {
  const title = cleanText(record.title, ITEM_LIMITS.nameLength);
  const author = cleanText(record.author, ITEM_LIMITS.bookTagLength);
  const publisher = cleanText(record.publisher, ITEM_LIMITS.bookTagLength);
  return record.isbns.flatMap(text => {
    const isbn = parseIsbn(text);
    return isbn && title
      ? {isbn13: convertToIsbn13(isbn), title, author, publisher}
      : [];
  });
}

export function createBookWriter(db: Database): BookWriter {
  const counts = {loadedCount: 0, skippedCount: 0};
  return {
    counts,
    async writeRecords(records) {
      const rowsByIsbn13 = new Map<string, BookRow>();
      for (const rows of records.map(convertRecord)) {
        counts[rows.length > 0 ? 'loadedCount' : 'skippedCount']++;
        for (const row of rows) {
          const previous = rowsByIsbn13.get(row.isbn13);
          rowsByIsbn13.set(row.isbn13, {
            ...row,
            author: row.author ?? previous?.author ?? null,
            publisher: row.publisher ?? previous?.publisher ?? null,
          });
        }
      }
      await upsertBooks(db, [...rowsByIsbn13.values()]);
    },
  };
}
