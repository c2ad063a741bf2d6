import {convertToIsbn13} from '../books/isbn';
import type {FieldError} from '../common/errors';
import {parseIsbnCell} from './isbnCells';
import {IMPORT_LIMITS} from './limits';
import type {IsbnEntry, IsbnMatch} from './schemas';

export interface RejectedIsbn {
  text: string;
  error: FieldError;
}

export interface IsbnList {
  isbns: string[];
  rejected: RejectedIsbn[];
}

/** `978 0 306 40615 7` is one ISBN, whereas words of 9 or more characters are one each. */
function splitAtSpaces(segment: string): string[] {
  const words = segment
    .replace(/ISBN(-1[03](?=[:\s]))?\s*:?/gi, ' ')
    .trim()
    .split(/\s+/);
  return words.every(word => word.length >= 9) ? words : [segment];
}

/** Parses pasted ISBNs that are separated by line breaks, tabs, commas, semicolons or spaces. */
export function parseIsbnList(text: string): IsbnList {
  const list: IsbnList = {isbns: [], rejected: []};
  const segments = text
    .normalize('NFKC')
    .split(/[\r\n\t,;、]/)
    .map(segment => segment.trim())
    .filter(segment => !/^(ISBN(-?1[03])?)?$/i.test(segment));
  for (const candidate of segments.flatMap(splitAtSpaces)) {
    const {value, error} = parseIsbnCell(candidate);
    if (error) {
      list.rejected.push({text: candidate, error});
    } else {
      list.isbns.push(value);
    }
  }
  return list;
}

/** Sums the copies of entries that are one book as ISBN-13, at the first entry's position. */
export function mergeIsbnEntries(entries: readonly IsbnEntry[]): IsbnEntry[] {
  const entriesByIsbn13 = new Map<string, IsbnEntry>();
  for (const entry of entries) {
    const isbn13 = convertToIsbn13(entry.isbn);
    const first = entriesByIsbn13.get(isbn13);
    entriesByIsbn13.set(
      isbn13,
      first
        ? {
            isbn: first.isbn,
            copyCount: first.copyCount + entry.copyCount,
            name: first.name || entry.name,
          }
        : entry,
    );
  }
  return [...entriesByIsbn13.values()];
}

export interface IsbnAddition {
  entries: IsbnEntry[];
  /** The ISBN of the entry that received the last copy. */
  lastIsbn?: string;
  rejected: RejectedIsbn[];
}

/** Adds one copy for each ISBN in text. New books beyond IMPORT_LIMITS.isbnCount are rejected. */
export function addIsbnsToBatch(
  entries: readonly IsbnEntry[],
  text: string,
): IsbnAddition {
  const maximum = IMPORT_LIMITS.isbnCount;
  const {isbns, rejected} = parseIsbnList(text);
  const entryIsbns = new Map(
    entries.map(({isbn}) => [convertToIsbn13(isbn), isbn]),
  );
  const copies: IsbnEntry[] = [];
  for (const addedIsbn of isbns) {
    const isbn13 = convertToIsbn13(addedIsbn);
    if (entryIsbns.has(isbn13) || entryIsbns.size < maximum) {
      const isbn = entryIsbns.get(isbn13) ?? addedIsbn;
      entryIsbns.set(isbn13, isbn);
      copies.push({isbn, copyCount: 1});
    } else {
      rejected.push({
        text: addedIsbn,
        error: {
          code: 'isbn_batch_full',
          message: `The batch already has ${maximum} entries`,
          details: {maximum},
        },
      });
    }
  }
  return {
    entries: mergeIsbnEntries([...entries, ...copies]),
    lastIsbn: copies.pop()?.isbn,
    rejected,
  };
}

/** pendingCount counts the entries that have not been looked up. */
export type IsbnOutcomeCounts = Record<
  'newCount' | 'ownedCount' | 'untitledCount' | 'pendingCount',
  number
>;

export function countIsbnOutcomes(
  entries: readonly IsbnEntry[],
  matchesByIsbn?: ReadonlyMap<string, IsbnMatch>,
): IsbnOutcomeCounts {
  const counts = {
    newCount: 0,
    ownedCount: 0,
    untitledCount: 0,
    pendingCount: 0,
  };
  for (const {isbn, name} of entries) {
    const match = matchesByIsbn?.get(isbn);
    if (!match) {
      counts.pendingCount++;
    } else if (match.currentStock !== null) {
      counts.ownedCount++;
    } else if (match.name || name?.trim()) {
      counts.newCount++;
    } else {
      counts.untitledCount++;
    }
  }
  return counts;
}
