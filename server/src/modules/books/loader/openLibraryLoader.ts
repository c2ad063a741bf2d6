import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';
import {isStorableText, ITEM_LIMITS} from '@lendcrate/domain';
import * as z from 'zod';
import type {Database} from '../../../database/connection';
import {
  createAuthorTable,
  indexAuthorTable,
  insertAuthors,
  selectAuthorNames,
} from './authorQueries';
import {
  cleanText,
  createBookWriter,
  type BookRecord,
  type LoadCounts,
} from './bookWriter';
import {loadFileInBatches, type ProgressListener} from './sourceFile';

// A dump line has five tab-separated fields: type, key, revision, last_modified and the record as JSON.
const JSON_FIELD_INDEX = 4;

// A field of an unexpected type counts as absent, so it does not discard its record.
const textSchema = z.string().optional().catch(undefined);
const textListSchema = z.array(z.string()).default([]).catch([]);
const keySchema = z.string().max(100).refine(isStorableText);

const authorSchema = z.object({
  key: keySchema.catch(''),
  name: textSchema,
  personal_name: textSchema,
});
type Author = z.output<typeof authorSchema>;

const editionSchema = z.object({
  title: textSchema,
  subtitle: textSchema,
  by_statement: textSchema,
  isbn_10: textListSchema,
  isbn_13: textListSchema,
  publishers: textListSchema,
  authors: z
    .array(z.object({key: keySchema}))
    .default([])
    .catch([]),
});
type Edition = z.output<typeof editionSchema>;

/** A malformed line becomes an empty record, which is then skipped. */
function parseDumpLine<Entry>(line: string, schema: z.ZodType<Entry>): Entry {
  try {
    return schema.parse(JSON.parse(line.split('\t')[JSON_FIELD_INDEX] ?? ''));
  } catch {
    return schema.parse({});
  }
}

async function* readDumpRecords<Entry>(
  input: Readable,
  recordType: string,
  schema: z.ZodType<Entry>,
): AsyncIterable<Entry> {
  for await (const line of createInterface({input, crlfDelay: Infinity})) {
    if (line.startsWith(`${recordType}\t`)) {
      yield parseDumpLine(line, schema);
    }
  }
}

function storeAuthors(db: Database, authors: Author[]): Promise<void> {
  return insertAuthors(
    db,
    authors.flatMap(author => {
      const name = cleanText(
        author.name ?? author.personal_name,
        ITEM_LIMITS.bookTagLength,
      );
      return name ? {key: author.key, name} : [];
    }),
  );
}

/** The subtitle often tells the volumes of a series apart, so it is kept where it fits. */
function buildTitle({title, subtitle}: Edition): string | undefined {
  const fullTitle = `${title}: ${subtitle}`;
  return title && subtitle && fullTitle.length <= ITEM_LIMITS.nameLength
    ? fullTitle
    : title;
}

async function convertEditions(
  db: Database,
  editions: Edition[],
): Promise<BookRecord[]> {
  const authorNames = await selectAuthorNames(
    db,
    editions.flatMap(({authors}) => authors.map(({key}) => key)),
  );
  return editions.map(edition => ({
    isbns: [...edition.isbn_13, ...edition.isbn_10],
    title: buildTitle(edition),
    author:
      edition.authors
        .flatMap(({key}) => authorNames.get(key) ?? [])
        .join(', ') || edition.by_statement,
    publisher: edition.publishers[0],
  }));
}

/** db must be a connection of its own, because the authors are held in a temporary table. */
export async function loadOpenLibraryBooks(
  db: Database,
  {editionsPath, authorsPath}: {editionsPath: string; authorsPath?: string},
  onProgress: ProgressListener,
): Promise<LoadCounts> {
  await createAuthorTable(db);
  if (authorsPath) {
    await loadFileInBatches({
      path: authorsPath,
      readRecords: content =>
        readDumpRecords(content, '/type/author', authorSchema),
      storeBatch: authors => storeAuthors(db, authors),
      onProgress,
    });
  }
  await indexAuthorTable(db);

  const writer = createBookWriter(db);
  await loadFileInBatches({
    path: editionsPath,
    readRecords: content =>
      readDumpRecords(content, '/type/edition', editionSchema),
    storeBatch: async editions =>
      writer.writeRecords(await convertEditions(db, editions)),
    onProgress,
  });
  return writer.counts;
}
