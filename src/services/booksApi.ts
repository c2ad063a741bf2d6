import type {Book} from '@lendcrate/domain';
import {apiClient} from './apiClient';

export function fetchBook(isbn: string): Promise<Book> {
  return apiClient.get(`/books/${encodeURIComponent(isbn)}`);
}
