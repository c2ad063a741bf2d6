import {describe, expect, it} from 'vitest';
import {DEFAULT_ITEM_SETTINGS} from '../items/defaults';
import {listUntitledIsbns, planItemImport} from './itemPlan';
import {listRowIds} from './itemRows';
import {collectSkippedRows} from './rowErrors';
import {readTable} from './table';
import {ITEM_TABLE_FORMAT} from './tableFormats';

const tripod = {
  ...DEFAULT_ITEM_SETTINGS,
  id: '7c1e0000-0000-4000-8000-00000000000a',
  name: 'Tripod',
  description: 'Carbon',
  hashtags: ['a,b'],
  stock: 3,
  price: 500,
  userReturn: true,
  folder: 'Film/Support',
};
const book = {
  isbn: '9780306406157',
  title: 'Signals',
  author: 'A. Author',
  publisher: 'Plenum',
};

function buildTable(lines: string[], options = {}) {
  const rows = lines.map((line, index) => ({
    rowNumber: index + 1,
    cells: line.split('|'),
  }));
  return readTable([{name: null, rows}], ITEM_TABLE_FORMAT, options);
}

function planLines(...lines: string[]) {
  return planItemImport(buildTable(lines), {
    currency: 'EUR',
    itemsById: new Map([[tripod.id, tripod]]),
    booksByIsbn: new Map([[book.isbn, book]]),
  });
}

function listFields(lines: string[], options = {}) {
  return buildTable(lines, options).layout.columns.map(({field}) => field);
}

describe('column mapping', () => {
  it.each([
    [
      'Title|QTY|Tags|Notes|ISBN13',
      ['name', 'stock', 'hashtags', 'description', 'isbn'],
    ],
    [
      'item_name|Number of Copies|MAX-DAYS|ＩＳＢＮ',
      ['name', 'stock', 'maxDays', 'isbn'],
    ],
    ['品名|説明|ﾀｸﾞ|数量', ['name', 'description', 'hashtags', 'stock']],
    [
      'name|Cost|Unit price|Price (€)|価格|Asset ID|No.',
      ['name', null, null, null, null, null, null],
    ],
    ['品　名（必須）|数量（個）', ['name', 'stock']],
    ['Item|Qty (on loan)|Qty (pcs)', ['name', null, 'stock']],
    ['title|creators|ean_isbn13', ['name', 'author', 'isbn']],
    [
      '名前|最長貸出日数|Fee per day|Lend to non-members',
      ['name', 'maxDays', 'price', 'allowNonMembers'],
    ],
    ['Title|Name', [null, 'name']],
    ['Title|Item name', ['name', null]],
    ['name|name', ['name', null]],
    ['name|constructor|__proto__', ['name', null, null]],
  ])('maps %s', (header, expectedFields) => {
    expect(listFields([header])).toEqual(expectedFields);
  });

  it('lets columnMapping override and ignore columns', () => {
    expect(
      listFields(['name|Modell|price|stock'], {
        columnMapping: {Modell: 'name', price: null},
      }),
    ).toEqual([null, 'name', null, 'stock']);
  });

  it('rejects a columnMapping header that the file lacks', () => {
    expect(() =>
      buildTable(['name'], {columnMapping: {Menge: 'stock'}}),
    ).toThrow('"Menge"');
  });

  it('reports the layout when no column identifies an item', () => {
    expect(() =>
      buildTable(['Inventar||', 'Bezeichnung||Menge', 'Stativ||2']),
    ).toThrow(
      expect.objectContaining({
        code: 'missing_name_column',
        details: {
          layout: expect.objectContaining({
            headerRowNumber: 2,
            columns: [
              {header: 'Bezeichnung', field: null, sample: 'Stativ'},
              {header: 'Menge', field: null, sample: '2'},
            ],
          }),
        },
      }),
    );
  });

  it('ignores an ID column without a UUID, unless it is mapped or headed exactly id', () => {
    const lines = ['ID|Asset name', '17|Lamp'];
    expect(listFields(lines)).toEqual([null, 'name']);
    expect(listFields(lines, {columnMapping: {ID: 'id'}})).toEqual([
      'id',
      'name',
    ]);
    expect(listFields([...lines, `${tripod.id}|Tripod`])).toEqual([
      'id',
      'name',
    ]);
    expect(listFields(['id|name', '17|Lamp'])).toEqual(['id', 'name']);
  });

  it('does not select a data row that holds one synonym as the header', () => {
    expect(() =>
      buildTable([
        'Bezeichnung|Menge|Art',
        'Kamera|1|Equipment',
        'Beamer|1|Technik',
      ]),
    ).toThrow('No column maps');
    expect(listFields(['Stocktake', 'Equipment|2026|2027'])).toEqual([
      'name',
      null,
      null,
    ]);
  });

  it('reads every row as data when hasHeader is false', () => {
    const options = {hasHeader: false, columnMapping: {'(A)': 'name'}};
    expect(buildTable(['Tripod|2', 'Lamp|1'], options).rows).toHaveLength(2);
  });
});

describe('new rows', () => {
  it('applies the defaults to blank and missing cells', () => {
    expect(
      planLines('name|stock|hourly', 'Lamp||').creates[0].values,
    ).toMatchObject({
      stock: 1,
      maxDays: 14,
      graceBefore: 0,
      graceAfter: 0,
      hourly: false,
      allowNonMembers: false,
      price: null,
      userReturn: null,
    });
  });

  it.each([
    ['stock', '2.0', 2],
    ['stock', '２', 2],
    ['hourly', 'YES', true],
    ['hourly', '1', true],
    ['userReturn', 'いいえ', false],
    ['price', '200', 20000],
    ['price', '0', null],
    ['price', 'Free', null],
    ['hashtags', '#camera, support、ｶﾒﾗ カメラ', ['camera', 'support', 'ｶﾒﾗ']],
    ['folder', '/Cameras / Lenses/', 'Cameras/Lenses'],
    ['description', "'=1+1", '=1+1'],
    ['description', "'quoted", "'quoted"],
    ['isbn', '306406152', '0306406152'],
    ['isbn', '61120081', '0061120081'],
    ['isbn', "'0306406152", '0306406152'],
    ['isbn', '9780306406157.0', '9780306406157'],
    ['isbn', '9.780306406157E+12', '9780306406157'],
    ['isbn', '=""', null],
    ['isbn', '[0306406152]', '0306406152'],
    ['isbn', '[]', null],
    ['isbn', 'なし', null],
    ['folder', 'N/A', null],
    ['hashtags', '-', []],
    ['price', '€ -', null],
    ['description', '-', '-'],
    ['stock', '１２台', 12],
    ['stock', '4 pcs', 4],
    ['stock', '3 copies', 3],
    ['maxDays', '7 days', 7],
    ['graceAfter', '２日間', 2],
    ['price', '€12.50 / day', 1250],
  ])('parses %s %j', (field, text, expectedValue) => {
    expect(
      planLines(`name|${field}`, `Lamp|${text}`).creates[0].values[field],
    ).toEqual(expectedValue);
  });

  it.each([
    ['stock', '0', 'too_small'],
    ['stock', '1000001', 'too_big'],
    ['stock', '2.5', 'invalid_integer'],
    ['stock', 'two', 'invalid_number'],
    ['stock', '2 boxes', 'invalid_number'],
    ['stock', '-', 'invalid_number'],
    ['maxDays', '2 weeks', 'invalid_number'],
    ['maxDays', '5月3日', 'invalid_number'],
    ['maxDays', '366', 'too_big'],
    ['maxDays', '2024-05-03', 'invalid_number'],
    ['hourly', 'maybe', 'invalid_boolean'],
    ['price', '1,234', 'ambiguous_number'],
    ['price', '0.49', 'price_below_minimum'],
    ['price', 'n/a', 'invalid_number'],
    ['price', '$5', 'currency_mismatch'],
    ['author', '#N/A', 'formula_error'],
    ['folder', 'a/b/c/d/e/f/g/h/i/j/k', 'too_many'],
    ['isbn', '9.78031E+12', 'isbn_digits_lost'],
    ['isbn', '9780330000000', 'isbn_digits_lost'],
    ['isbn', '4901234567894', 'isbn_wrong_prefix'],
    ['isbn', '0804429571', 'isbn_wrong_checksum'],
    ['isbn', '12345', 'isbn_wrong_length'],
  ])('rejects %s %j with %s', (column, text, code) => {
    expect(planLines(`name|${column}`, `Lamp|${text}`)).toMatchObject({
      creates: [],
      rowErrors: [{rowNumber: 2, column, code}],
    });
  });

  it('counts distinct hashtags against the limit', () => {
    const hashtags = Array.from({length: 30}, (_, index) => `tag${index}`);
    const text = `${hashtags.join(' ')} ${'TAG0 '.repeat(500)}`;
    expect(
      planLines('name|tags', `Lamp|${text}`, `Tent|${text}extra`),
    ).toMatchObject({
      creates: [{values: {hashtags}}],
      rowErrors: [{rowNumber: 3, code: 'too_many', details: {maximum: 30}}],
    });
  });

  it('takes a missing title from the book table', () => {
    const lines = [
      'name|isbn|author',
      '|978-0306406157|Typed',
      '|080442957X|',
      '||Nobody',
    ];
    expect(listUntitledIsbns(buildTable(lines))).toEqual([
      '9780306406157',
      '080442957X',
    ]);
    expect(planLines(...lines)).toMatchObject({
      creates: [
        {values: {name: 'Signals', author: 'Typed', publisher: 'Plenum'}},
      ],
      rowErrors: [
        {rowNumber: 3, column: 'name', code: 'title_not_found'},
        {rowNumber: 4, column: 'name', code: 'required'},
      ],
    });
  });

  it('replaces ditto marks with the value above, except in an export', () => {
    expect(
      planLines('品名|分類', 'ボール|体育', 'ネット|〃', '〃|同上').creates,
    ).toMatchObject([
      {values: {name: 'ボール', folder: '体育'}},
      {values: {name: 'ネット', folder: '体育'}},
      {values: {name: 'ネット', folder: '体育'}},
    ]);
    expect(
      planLines('id|name', '|ボール', '|同上').creates[1].values.name,
    ).toBe('同上');
  });

  it('rejects a shifted row and a totals row', () => {
    expect(
      planLines('name|stock', 'Tripod|tall|2', 'Lamp|1|', 'Total|3'),
    ).toMatchObject({
      creates: [{values: {name: 'Lamp'}}],
      rowErrors: [{code: 'too_many_cells', column: null}, {code: 'total_row'}],
    });
  });
});

describe('rows with an id', () => {
  it('keeps missing columns and clears blank optional cells', () => {
    const {updates} = planLines(
      'id|description|price|userReturn|folder',
      `${tripod.id}||||`,
    );
    expect(updates[0].item).toEqual({
      ...tripod,
      description: '',
      price: null,
      userReturn: null,
      folder: null,
    });
    expect(updates[0].changes).toContainEqual({
      field: 'price',
      from: 500,
      to: null,
    });
  });

  it.each(['name', 'stock', 'maxDays', 'hourly'])(
    'rejects a blank %s',
    column => {
      expect(
        planLines(`id|${column}`, `${tripod.id}|`).rowErrors,
      ).toMatchObject([{column, code: 'required'}]);
    },
  );

  it('counts other spellings of the stored values as unchanged', () => {
    expect(
      planLines(
        'id|price|stock|hourly|folder|hashtags',
        `${tripod.id.toUpperCase()}|5 €|3.0|FALSE|film/support|a,b`,
      ),
    ).toEqual({creates: [], updates: [], unchangedCount: 1, rowErrors: []});
  });

  it('rejects unknown and repeated ids', () => {
    const lines = ['id|stock', `${tripod.id}|4`, `${tripod.id}|5`, '17|1'];
    expect(listRowIds(buildTable(lines))).toEqual([tripod.id]);
    expect(planLines(...lines)).toMatchObject({
      updates: [{item: {stock: 4}}],
      rowErrors: [
        {
          rowNumber: 3,
          column: 'id',
          code: 'repeated_id',
          details: {firstRowNumber: 2},
        },
        {rowNumber: 4, column: 'id', code: 'unknown_id'},
      ],
    });
  });
});

describe('collectSkippedRows', () => {
  const ignoredCells = Array.from({length: 198}, (_, index) => `x${index}`);

  it.each([
    [5000, ignoredCells],
    [5001, []],
  ])(
    'keeps ignored columns only up to skippedCellCount: %i rows of 200',
    (rowCount, expectedCells) => {
      const lines = [
        [...ignoredCells, 'name', 'stock'].join('|'),
        ...Array(rowCount).fill([...ignoredCells, 'Lamp', '0'].join('|')),
      ];
      const {rows, ...columns} = collectSkippedRows(
        buildTable(lines),
        planLines(...lines).rowErrors,
      );
      expect(columns).toEqual({
        headers: [...expectedCells, 'name', 'stock'],
        identifyingIndexes: [expectedCells.length],
      });
      expect(rows[rowCount - 1]).toEqual([...expectedCells, 'Lamp', '0']);
    },
  );
});
