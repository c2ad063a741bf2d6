import {convertToIsbn13, requireFound, type Book} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {selectBooks} from './queries';
import {starterBooks} from './starterBooks';

/** Looks up results of parseIsbn in one query. The map is keyed by the ISBNs as given and omits misses. */
export async function findBooks(
  {db}: ServiceContext,
  isbns: readonly string[],
): Promise<Map<string, Book>> {
  const rows =
    isbns.length > 0
      ? await selectBooks(db, {isbn13s: isbns.map(convertToIsbn13)})
      : [];
  const loadedBooks = new Map(rows.map(row => [row.isbn13, row]));
  const booksByIsbn = new Map<string, Book>();
  for (const isbn of isbns) {
    const isbn13 = convertToIsbn13(isbn);
    const row = loadedBooks.get(isbn13) ?? starterBooks.get(isbn13);
    if (row) {
      const {title, author, publisher} = row;
      booksByIsbn.set(isbn, {isbn, title, author, publisher});
    }
  }
  return booksByIsbn;
}

export async function getBook(
  context: ServiceContext,
  isbn: string,
): Promise<Book> {
  const booksByIsbn = await findBooks(context, [isbn]);
  return requireFound(booksByIsbn.get(isbn), `isbn ${isbn}`);
}
