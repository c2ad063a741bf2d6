import {execFile} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {gzipSync} from 'node:zlib';
import {convertToIsbn13} from '@lendcrate/domain';
import {afterAll, beforeEach, describe, expect, test, vi} from 'vitest';
import {useTestServer} from '../../../../../test/support/useTestServer';
import {connectClient, createDatabase} from '../../../database/connection';
import {loadCsvBooks} from './csvLoader';
import {loadOpenLibraryBooks} from './openLibraryLoader';

const server = useTestServer();
const inputDirectory = mkdtempSync(join(tmpdir(), 'lendcrate-books-'));
const onProgress = vi.fn();

beforeEach(async () => {
  onProgress.mockClear();
  await server.queryRows('truncate books');
});
afterAll(() => rmSync(inputDirectory, {recursive: true}));

const buildIsbn = index =>
  convertToIsbn13(`${String(index).padStart(9, '0')}0`);
const buildDumpLine = (type, record) =>
  [
    `/type/${type}`,
    record.key ?? '/books/OL1M',
    1,
    '2024-01-01T00:00:00',
    JSON.stringify(record),
  ].join('\t');
const selectBooks = async () =>
  (await server.queryRows('select * from books order by isbn13')).map(
    Object.values,
  );

function writeInput(fileName, content) {
  const path = join(inputDirectory, fileName);
  writeFileSync(path, content);
  return path;
}

const writeDump = (fileName, lines) =>
  writeInput(fileName, gzipSync(lines.join('\n')));
const loadCsv = content =>
  loadCsvBooks(server.context.db, writeInput('books.csv', content), onProgress);

async function loadDumps(paths) {
  const client = await connectClient(server.databaseUrl);
  return loadOpenLibraryBooks(
    createDatabase(client),
    paths,
    onProgress,
  ).finally(() => client.end());
}

describe('loadCsvBooks', () => {
  test('stores valid records under their ISBN-13 and counts the others', async () => {
    const counts = await loadCsv(
      [
        '\ufeffTitle, ISBN ,Shelf,Author,Publisher',
        '"First, ""quoted""\r\ntitle",0-8044-2957-x,A1,Author One,出版社',
        `${'a'.repeat(119)}📚,${buildIsbn(1)}`,
        '',
        'Wrong checksum,0804429570,,,',
        `,${buildIsbn(2)},,Author Two,`,
      ].join('\r\n'),
    );
    expect(counts).toEqual({loadedCount: 2, skippedCount: 2});
    expect(await selectBooks()).toEqual([
      [buildIsbn(1), 'a'.repeat(119), null, null],
      ['9780804429573', 'First, "quoted" title', 'Author One', '出版社'],
    ]);
  });

  test('replaces the title of a repeated ISBN and keeps the fields that it leaves blank', async () => {
    const header = 'isbn,title,author,publisher';
    await loadCsv(
      `${header}\n080442957X,First,Author One,\n9780804429573,Second,,`,
    );
    await loadCsv(`${header}\n080442957X,Third,,Publisher`);
    expect(await selectBooks()).toEqual([
      ['9780804429573', 'Third', 'Author One', 'Publisher'],
    ]);
  });

  test('streams in batches and keeps characters that span read chunks', async () => {
    const title = '本'.repeat(40);
    const rows = Array.from(
      {length: 2500},
      (_, index) => `${buildIsbn(index)},${title}`,
    );
    await loadCsv(['isbn,title', ...rows].join('\n'));
    expect(
      await server.queryRows(
        'select title, count(*)::int from books group by title',
      ),
    ).toEqual([{title, count: 2500}]);
    expect(onProgress.mock.calls.map(([{recordCount}]) => recordCount)).toEqual(
      [1000, 2000, 2500],
    );
  });

  test.each([
    ['a missing column', 'isbn,name\n080442957X,Title', /no column title/],
    ['a header without records', 'isbn,title\n', /no records/],
    [
      'an unclosed quote',
      'isbn,title\n080442957X,"Title\n',
      /Quote Not Closed/,
    ],
    [
      'an oversized record',
      `isbn,title\n080442957X,"${'a'.repeat(2_000_000)}`,
      /Max Record Size/,
    ],
    ['an unquoted comma', 'isbn,title\n080442957X,Title, continued', /line 2/],
    [
      'bytes that are not UTF-8',
      Buffer.from('isbn,title\n080442957X,Café\n', 'latin1'),
      /utf-8/,
    ],
  ])(
    'rejects %s and stores nothing',
    async (_description, content, expectedMessage) => {
      await expect(loadCsv(content)).rejects.toThrow(expectedMessage);
      expect(await selectBooks()).toEqual([]);
    },
  );
});

describe('loadOpenLibraryBooks', () => {
  const authorLines = [
    buildDumpLine('author', {key: '/authors/OL1A', name: 'Author\0One'}),
    buildDumpLine('author', {
      key: '/authors/OL2A',
      personal_name: 'Author Two',
    }),
    buildDumpLine('author', {key: '/authors/OL3A'}),
  ];

  test('resolves author keys and skips malformed editions', async () => {
    const counts = await loadDumps({
      authorsPath: writeDump('authors.txt.gz', authorLines),
      editionsPath: writeDump('editions.txt.gz', [
        buildDumpLine('edition', {
          title: 'Title',
          subtitle: 'Volume\t2',
          isbn_10: ['0-8044-2957-X'],
          isbn_13: ['9780804429573', buildIsbn(1)],
          authors: [{key: '/authors/OL2A'}, {key: '/authors/OL1A'}],
          publishers: ['First publisher', 'Second publisher'],
        }),
        buildDumpLine('edition', {
          title: 'Cafe\u0301',
          isbn_13: [buildIsbn(2)],
          authors: [{key: '/authors/OL3A'}],
          by_statement: 'by Author Three',
        }),
        buildDumpLine('edition', {
          title: 'Mistyped fields',
          isbn_13: [buildIsbn(3)],
          authors: ['/authors/OL1A'],
          publishers: 7,
        }),
        buildDumpLine('edition', {title: 'No ISBN'}),
        '/type/edition\t/books/OL5M\t1\t2024-01-01T00:00:00\t{"title": "Truncated',
        buildDumpLine('redirect', {
          title: 'Other type',
          isbn_13: [buildIsbn(4)],
        }),
      ]),
    });
    expect(counts).toEqual({loadedCount: 3, skippedCount: 2});
    expect(await selectBooks()).toEqual([
      [
        buildIsbn(1),
        'Title: Volume 2',
        'Author Two, Author One',
        'First publisher',
      ],
      [buildIsbn(2), 'Café', 'by Author Three', null],
      [buildIsbn(3), 'Mistyped fields', null, null],
      [
        '9780804429573',
        'Title: Volume 2',
        'Author Two, Author One',
        'First publisher',
      ],
    ]);
  });

  test('rejects an authors dump as editionsPath, and a truncated download', async () => {
    await expect(
      loadDumps({editionsPath: writeDump('authors.txt.gz', authorLines)}),
    ).rejects.toThrow(/no records/);
    const dump = gzipSync(
      buildDumpLine('edition', {title: 'Title', isbn_10: ['080442957X']}),
    );
    await expect(
      loadDumps({
        editionsPath: writeInput('partial.txt.gz', dump.subarray(0, -20)),
      }),
    ).rejects.toThrow(/partial\.txt\.gz: unexpected end of file/);
  });
});

describe('loadBooks.ts', () => {
  const runCommand = (...commandArguments) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/src/loadBooks.ts', ...commandArguments],
      {
        env: {
          ...process.env,
          DATABASE_URL: server.databaseUrl,
          INIT_CWD: inputDirectory,
        },
      },
    );

  test('loads a path relative to INIT_CWD into the table that lookups read', async () => {
    writeInput(
      'shelf.csv',
      'isbn,title\n9780804429573,Loaded title\n123,Invalid',
    );
    const {stdout} = await runCommand('shelf.csv');
    expect(stdout).toBe(
      'shelf.csv: 100%, 2 records\nLoaded 1 records; skipped 1 without a title or a valid ISBN.\n',
    );
    const user = await server.createUser();
    expect((await user.get('/books/080442957X')).body.title).toBe(
      'Loaded title',
    );
  });

  test('exits with 1 and prints the usage for a missing file', async () => {
    await expect(runCommand('absent.csv')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/absent\.csv does not exist\nUsage:/),
    });
  });
});
