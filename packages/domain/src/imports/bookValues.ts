import type {Book} from '../books/schemas';
import type {FieldError} from '../common/errors';
import {ITEM_LIMITS} from '../items/limits';
import type {ItemValues} from './itemCells';

function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

/** Fills a blank name, author and publisher from book. */
export function applyBook(values: ItemValues, book: Book): ItemValues {
  const truncateTag = (text: string | null): string | null =>
    text && truncateText(text, ITEM_LIMITS.bookTagLength);
  return {
    ...values,
    name: values.name || truncateText(book.title, ITEM_LIMITS.nameLength),
    author: values.author ?? truncateTag(book.author),
    publisher: values.publisher ?? truncateTag(book.publisher),
  };
}

export function createTitleError(isbn: string): FieldError {
  return {
    code: 'title_not_found',
    message: `name is blank and isbn ${isbn} is not in the book table`,
    details: {isbn},
  };
}
