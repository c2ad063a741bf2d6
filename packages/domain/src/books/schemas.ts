import * as z from 'zod';
import {normalizeIsbn, parseIsbn} from './isbn';

/** Outputs the stored form: no separators and an upper-case X. */
export const isbnSchema = z
  .string()
  .overwrite(normalizeIsbn)
  .refine(isbn => parseIsbn(isbn) === isbn, {
    message:
      'isbn must be an ISBN-10, or an ISBN-13 with prefix 978 or 979, with a valid checksum',
    params: {code: 'invalid_isbn'},
  });

export const bookSchema = z.object({
  /** The requested ISBN in its stored form. */
  isbn: z.string(),
  title: z.string(),
  author: z.string().nullable(),
  publisher: z.string().nullable(),
});
export type Book = z.output<typeof bookSchema>;
