import {sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {definePreparedQuery} from '../../database/preparedQuery';
import {books, type BookRow} from './tables';

export const selectBooks = definePreparedQuery('select_books', db =>
  db
    .select()
    .from(books)
    .where(sql`${books.isbn13} = any(${sql.placeholder('isbn13s')}::text[])`),
);

/** Each isbn13 may occur once in rows. A null author or publisher keeps the stored value. */
export async function upsertBooks(
  db: Database,
  rows: BookRow[],
): Promise<void> {
  await db
    .insert(books)
    .select(
      sql`select * from json_populate_recordset(null::${books}, ${JSON.stringify(rows)})`,
    )
    .onConflictDoUpdate({
      target: books.isbn13,
      set: {
        title: sql`excluded.title`,
        author: sql`coalesce(excluded.author, ${books.author})`,
        publisher: sql`coalesce(excluded.publisher, ${books.publisher})`,
      },
    });
}
