import Papa from 'papaparse';
import {describe, expect, it} from 'vitest';
import {createImportGroup} from '../../../../test/fixtures/imports/importGroup';
import {readSample} from '../../../../test/fixtures/imports/samples';
import {useTestServer} from '../../../../test/support/useTestServer';

const CLEAN_ITEMS = [
  {
    name: 'Café projector',
    description: '24" screen included\nHDMI cable in the case',
    hashtags: ['av', 'events'],
    maxDays: 7,
    stock: 2,
    hourly: true,
    price: 1250,
    currency: 'EUR',
  },
  {
    name: 'Lighting handbook',
    hashtags: ['books'],
    isbn: '080442957X',
    author: 'Club committee',
    publisher: 'Film club',
    stock: 4,
  },
  {
    name: 'Tripod',
    description: 'Carbon, 160 cm',
    hashtags: ['camera', 'support'],
    maxDays: 3,
    stock: 1,
    hourly: false,
    price: null,
  },
];

describe('sample files', () => {
  const server = useTestServer();

  async function importSample(fileName, fields = {}) {
    const group = await createImportGroup(server);
    const response = await group.importFile(readSample(fileName), fields);
    return {...response, group, items: await group.listItems()};
  }

  it.each([
    ['items_clean.csv', {}],
    ['items_title_row_bom.csv', {}],
    ['items_title_row.xlsx', {}],
    ['items_tab_utf16.txt', {}],
    ['items_semicolon_windows_1252.csv', {encoding: 'windows-1252'}],
  ])('creates the same 3 items from %s', async (fileName, fields) => {
    const {status, body, group, items} = await importSample(fileName, fields);
    expect({status, body}).toMatchObject({
      status: 200,
      body: {
        createdCount: 3,
        updatedCount: 0,
        unchangedCount: 0,
        rowErrors: [],
      },
    });
    expect(items).toMatchObject(CLEAN_ITEMS);
    expect(await Promise.all(items.map(group.getFolderPath))).toEqual([
      'Film',
      'Books',
      'Film/Support',
    ]);
  });

  it('skips the row with stock 0', async () => {
    const {body, items} = await importSample('items_stock_zero.csv');
    expect(body.rowErrors).toMatchObject([
      {rowNumber: 5, column: 'stock', code: 'too_small'},
    ]);
    expect(items).toMatchObject(CLEAN_ITEMS);
  });

  it('lists "Bought on" as ignored', async () => {
    const {body} = await importSample('items_title_row_bom.csv');
    expect(body.layout.headerRowNumber).toBe(3);
    expect(body.layout.columns.filter(({field}) => !field)).toMatchObject([
      {header: 'Bought on'},
    ]);
  });

  it.each(['items_semicolon_windows_1252.csv', 'items_shift_jis.csv'])(
    'returns invalid_encoding for %s without encoding',
    async fileName => {
      expect(await importSample(fileName)).toMatchObject({
        status: 422,
        body: {error: {code: 'invalid_encoding'}},
        items: [],
      });
    },
  );

  it('reads Shift_JIS with Japanese headers', async () => {
    const {items} = await importSample('items_shift_jis.csv', {
      encoding: 'shift_jis',
    });
    expect(items).toMatchObject([
      {name: 'ｶﾒﾗ', stock: 2, hashtags: ['撮影', '備品']},
      {name: '三脚', stock: 1, description: '髙さ①'},
    ]);
  });

  it('repairs ISBN cells or names the cause', async () => {
    const {body, items} = await importSample('items_isbn_cells.csv');
    expect(items.map(({isbn}) => isbn)).toEqual([
      '9780306406157',
      '0306406152',
    ]);
    expect(body.rowErrors).toMatchObject([
      {rowNumber: 3, column: 'isbn', code: 'isbn_digits_lost'},
      {rowNumber: 5, column: 'isbn', code: 'isbn_wrong_prefix'},
      {rowNumber: 6, column: 'isbn', code: 'isbn_wrong_checksum'},
    ]);
  });

  it('stores formula text as written and exports no formula', async () => {
    const {group, items} = await importSample('items_formula_text.csv');
    expect(items).toMatchObject([
      {name: '-20°C sleeping bag', description: '<b>warm</b> & dry'},
      {name: '=SUM(A1:A2)', description: '+1 spare battery'},
      {name: '@home kit', description: "'quoted"},
    ]);
    const csv = await group.exportCsv();
    const cells = Papa.parse<string[]>(csv).data.flat();
    expect(cells).toContain("'=SUM(A1:A2)");
    expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
    expect((await group.importFile(csv)).body).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 3,
      rowErrors: [],
    });
  });
});
