import type {Book} from '@lendcrate/domain';
import {fetchBook} from '../services/booksApi';
import {hasErrorCode} from '../utils/ApiError';

export type BookLookupResult =
  {status: 'found'; book: Book} | {status: 'notFound' | 'unavailable'};

async function lookUpBook(isbn: string): Promise<BookLookupResult> {
  try {
    return {status: 'found', book: await fetchBook(isbn)};
  } catch (error) {
    return {
      status: hasErrorCode(error, 'not_found') ? 'notFound' : 'unavailable',
    };
  }
}

/** The returned function never rejects, because the caller asks for the title after any failure. */
export function useBookLookup(): (isbn: string) => Promise<BookLookupResult> {
  return lookUpBook;
}
