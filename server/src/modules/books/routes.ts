import {bookSchema, isbnSchema} from '@lendcrate/domain';
import * as z from 'zod';
import {defineRoute} from '../../http/defineRoute';
import {getBook} from './service';

export const bookRoutes = [
  defineRoute({
    method: 'get',
    path: '/books/:isbn',
    summary: 'Look up a book by ISBN',
    permission: 'session',
    params: z.object({isbn: isbnSchema}),
    response: bookSchema,
    handle: ({context, params}) => getBook(context, params.isbn),
  }),
];
