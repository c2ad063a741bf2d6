import {sql} from 'drizzle-orm';
import type {Database} from '../../../database/connection';

// Open Library has millions of authors, so their names wait in PostgreSQL and not in memory.

export type AuthorRow = {key: string; name: string};

/** The table lasts until the connection of db closes. */
export async function createAuthorTable(db: Database): Promise<void> {
  await db.execute(
    sql`create temporary table dump_authors (key text collate "C", name text)`,
  );
}

export async function insertAuthors(
  db: Database,
  rows: AuthorRow[],
): Promise<void> {
  await db.execute(sql`
    insert into dump_authors
    select * from json_populate_recordset(null::dump_authors, ${JSON.stringify(rows)})`);
}

/** Call after the last insert. Autovacuum does not analyse temporary tables. */
export async function indexAuthorTable(db: Database): Promise<void> {
  await db.execute(sql`create index on dump_authors (key)`);
  await db.execute(sql`analyze dump_authors`);
}

export async function selectAuthorNames(
  db: Database,
  keys: string[],
): Promise<Map<string, string>> {
  const {rows} = await db.execute<AuthorRow>(
    sql`select key, name from dump_authors where key = any(${sql.param(keys)}::text[])`,
  );
  return new Map(rows.map(({key, name}) => [key, name]));
}
