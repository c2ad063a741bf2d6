import {ITEM_TABLE_FORMAT} from '@lendcrate/domain';
import {describe, expect, it} from 'vitest';
import {
  buildNumberedCsv,
  readSample,
} from '../../../../../test/fixtures/imports/samples';
import {
  buildRowsXml,
  buildWorkbook,
} from '../../../../../test/fixtures/imports/workbooks';
import {readImportTable} from './tableReader';

function readItemTable(content, options = {}) {
  return readImportTable(Buffer.from(content), ITEM_TABLE_FORMAT, options);
}

async function readRows(content, options = {}) {
  const {rows} = await readItemTable(content, options);
  return rows.map(({rowNumber, cells}) => [rowNumber, ...cells]);
}

describe('CSV files', () => {
  it.each([
    [
      'a space between the delimiter and a quote',
      'name, notes\nTripod, "Carbon, tall"',
      [[2, 'Tripod', 'Carbon, tall']],
    ],
    [
      'code fences and a horizontal rule',
      '```csv\nname,stock\n---,---\nA,1\n```',
      [[4, 'A', '1']],
    ],
    [
      'semicolons with decimal commas',
      'name;price\nTripod;12,50',
      [[2, 'Tripod', '12,50']],
    ],
    [
      'two byte order marks before a quoted header',
      '\ufeff\ufeff"name"\nA',
      [[2, 'A']],
    ],
    ['tabs', 'name\tstock\nTripod, tall\t2', [[2, 'Tripod, tall', '2']]],
    [
      'an unpadded title that contains commas',
      'Stock, March, 2027\n\nname;stock\nTripod;2',
      [[4, 'Tripod', '2']],
    ],
    [
      'a title that is also a header synonym',
      'Equipment\nName,Menge\nTripod,2',
      [[3, 'Tripod', '2']],
    ],
    [
      'a sep= line, which is not a row',
      'sep=;\r\nname;stock\r\nTripod;2',
      [[2, 'Tripod', '2']],
    ],
    [
      'one column with semicolons in its values',
      'name\na;b;c\nd;e;f',
      [
        [2, 'a;b;c'],
        [3, 'd;e;f'],
      ],
    ],
    [
      'mixed line endings',
      'name\r\nA\nB\rC',
      [
        [2, 'A'],
        [3, 'B'],
        [4, 'C'],
      ],
    ],
    [
      'a line break in a cell as one row',
      'name\r\n"A\r\nB"\r\n\r\nC',
      [
        [2, 'A\nB'],
        [4, 'C'],
      ],
    ],
    [
      'an inch mark in an unquoted cell',
      'name,stock\n24" screen,2',
      [[2, '24" screen', '2']],
    ],
    [
      'a repeated header',
      'name,stock\nA,1\nname,stock\nB,2',
      [
        [2, 'A', '1'],
        [4, 'B', '2'],
      ],
    ],
    [
      'a million trailing empty rows',
      `name,stock\nA,1${'\r\n,'.repeat(1_048_574)}`,
      [[2, 'A', '1']],
    ],
  ])('reads %s', async (_description, content, expectedRows) => {
    expect(await readRows(content)).toEqual(expectedRows);
  });

  it('reads 20,000 rows below a title', async () => {
    expect(
      await readRows(`Inventory\n${buildNumberedCsv('name', 20_000)}`),
    ).toHaveLength(20_000);
  });

  it('reports the row of an unclosed quote', async () => {
    await expect(readRows('name,stock\nA,1\n"B,2\nC,3')).rejects.toMatchObject({
      code: 'invalid_quotes',
      details: {rowNumber: 3},
    });
  });

  it('reads quoted cells across chunks, and reports a later quote error in its row', async () => {
    const text = 'A "long",\nname '.repeat(5).trim();
    const content = `name${`\n"${text.replaceAll('"', '""')}" `.repeat(15_000)}\n`;
    expect(await readRows(content)).toEqual(
      Array.from({length: 15_000}, (_, index) => [index + 2, text]),
    );
    for (const lastRow of ['"a" b"\nc', '"a" b'.repeat(3_000_000)]) {
      await expect(readRows(content + lastRow)).rejects.toMatchObject({
        code: 'invalid_quotes',
        details: {rowNumber: 15_002},
      });
    }
  });

  it('rejects Shift_JIS bytes that are decoded as windows-1252', async () => {
    await expect(
      readRows(readSample('items_shift_jis.csv'), {encoding: 'windows-1252'}),
    ).rejects.toMatchObject({code: 'invalid_encoding'});
  });

  it('rejects an unknown encoding label', async () => {
    await expect(
      readRows('name\nA', {encoding: 'klingon'}),
    ).rejects.toMatchObject({
      fieldErrors: {encoding: {code: 'invalid'}},
    });
  });
});

describe('workbooks', () => {
  const workbook = buildWorkbook({
    Instructions: [['Notes'], ['Fill in the next sheet']],
    Empty: [],
    Film: [['name'], ['Tripod']],
    Books: [[], ['title'], ['Handbook']],
  });

  it('selects the first sheet with an identifying column, or the named sheet', async () => {
    expect((await readItemTable(workbook)).layout).toMatchObject({
      sheetName: 'Film',
      sheetNames: ['Instructions', 'Film', 'Books'],
    });
    expect(await readRows(workbook, {sheetName: 'Books'})).toEqual([
      [3, 'Handbook'],
    ]);
    await expect(
      readRows(workbook, {sheetName: 'Other'}),
    ).rejects.toMatchObject({
      fieldErrors: {sheetName: {code: 'invalid'}},
    });
  });

  it('formats numbers and booleans as the spreadsheet shows them', async () => {
    const rows = [
      ['name', 'isbn', 'price', 'hourly'],
      [1984, 9780306406157, 12.499999999999998, true],
    ];
    expect(await readRows(buildWorkbook({Items: rows}))).toEqual([
      [2, '1984', '9780306406157', '12.5', 'true'],
    ]);
  });

  it.each([
    [45415, '2024-05-03'],
    [45415.42361111111, '2024-05-03 10:10'],
    [0.4375, '10:30'],
  ])(
    'reads the date serial number %d as %s',
    async (serialNumber, expectedText) => {
      const dateWorkbook = buildWorkbook(
        {
          Items: `${buildRowsXml([['name']])}<row r="2"><c r="A2" s="0"><v>${serialNumber}</v></c></row>`,
        },
        {
          'xl/styles.xml':
            '<styleSheet><cellXfs><xf numFmtId="14"/></cellXfs></styleSheet>',
        },
      );
      expect(await readRows(dateWorkbook)).toEqual([[2, expectedText]]);
    },
  );

  it.each([
    ['<c r="B2" t="e"><v>#N/A</v></c>', '#N/A'],
    ['<c r="B2"><f>1+1</f><v /></c>', '#UNCALCULATED!'],
    ['<c r="B2"><f>1+1</f></c>', '#UNCALCULATED!'],
    ['<c r="B2" t="str"><f>""</f><v></v></c>', ''],
    ['<c r="B2"><f>1+1</f><v>2</v></c>', '2'],
  ])('reads the formula cell %s as %j', async (cellXml, expectedText) => {
    const rowsXml = `${buildRowsXml([['name', 'stock']])}<row r="2"><c r="A2"><v>1984</v></c>${cellXml}</row>`;
    expect(await readRows(buildWorkbook({Items: rowsXml}))).toEqual([
      [2, '1984', expectedText],
    ]);
  });
});

describe('refused files', () => {
  const compoundFileHeader = Buffer.from('d0cf11e0a1b11ae1', 'hex');
  const buildPaddedWorkbook = megabytes =>
    buildWorkbook(
      {Items: [['name']]},
      {'xl/padding.xml': ' '.repeat(megabytes * 1024 * 1024)},
    );

  function buildUnderdeclaredWorkbook() {
    const bytes = buildPaddedWorkbook(1);
    const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(10, uncompressedSizeOffset);
    return bytes;
  }

  function buildRepeatedStringWorkbook() {
    const rowsXml = Array.from(
      {length: 1000},
      (_, index) =>
        `<row r="${index + 1}"><c r="A${index + 1}" t="s"><v>0</v></c></row>`,
    );
    return buildWorkbook(
      {Items: rowsXml.join('')},
      {
        'xl/sharedStrings.xml': `<sst><si><t>${'x'.repeat(1_000_000)}</t></si></sst>`,
      },
    );
  }

  const buildSparseWorkbook = (column, rowNumber) =>
    buildWorkbook({
      Items: `<row r="${rowNumber}"><c r="${column}${rowNumber}"><v>1</v></c></row>`,
    });

  it.each([
    ['no bytes', 'empty_file', () => ''],
    ['only delimiters', 'empty_file', () => ',,\n ,,\n'],
    [
      'UTF-16 without a BOM',
      'invalid_encoding',
      () => Buffer.from('name\nA', 'utf16le'),
    ],
    ['a 2 MB cell', 'sheet_too_large', () => `name\n${'x'.repeat(2_000_000)}`],
    ['20,001 rows', 'too_many_rows', () => buildNumberedCsv('name', 20_001)],
    ['100,000 rows', 'too_many_rows', () => buildNumberedCsv('name', 100_000)],
    [
      'a row of 10 million cells',
      'sheet_too_large',
      () => `name${','.repeat(10_000_000)}x`,
    ],
    [
      'a value in column 201',
      'sheet_too_large',
      () => `name${','.repeat(200)}x`,
    ],
    [
      'a value after a million empty rows',
      'sheet_too_large',
      () => `name${'\n'.repeat(1_000_000)}x`,
    ],
    ['a .xls file', 'legacy_workbook', () => compoundFileHeader],
    [
      'a password-protected workbook',
      'encrypted_workbook',
      () =>
        Buffer.concat([
          compoundFileHeader,
          Buffer.from('EncryptedPackage', 'utf16le'),
        ]),
    ],
    [
      'a truncated workbook',
      'unreadable_workbook',
      () => readSample('items_title_row.xlsx').subarray(0, 2000),
    ],
    [
      'a workbook with an invalid cell',
      'unreadable_workbook',
      () =>
        buildWorkbook({Items: '<row r="1"><c r="A1" t="s"><v>7</v></c></row>'}),
    ],
    [
      'a workbook with 20,001 rows',
      'too_many_rows',
      () =>
        buildWorkbook({Items: [['name'], ...Array(20_001).fill(['Tripod'])]}),
    ],
    ['a zip bomb', 'workbook_too_large', () => buildPaddedWorkbook(65)],
    [
      'a zip entry larger than it declares',
      'unreadable_workbook',
      buildUnderdeclaredWorkbook,
    ],
    [
      'a shared string that expands to 1 GB',
      'workbook_too_large',
      buildRepeatedStringWorkbook,
    ],
    [
      'a cell at XFD1048576',
      'sheet_too_large',
      () => buildSparseWorkbook('XFD', 1_048_576),
    ],
    [
      'a sheet that exhausts the worker heap',
      'workbook_too_large',
      () => buildSparseWorkbook('ZZ', 99_999),
    ],
  ])('rejects %s with %s', async (_description, expectedCode, buildContent) => {
    await expect(readItemTable(buildContent())).rejects.toMatchObject({
      code: expectedCode,
    });
  });
});
