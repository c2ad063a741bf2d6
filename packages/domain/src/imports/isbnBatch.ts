import {convertToIsbn13} from '../books/isbn';
import type {FieldError} from '../common/errors';
import {parseIsbnCell} from './isbnCells';
import type {IsbnEntry} from './schemas';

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
