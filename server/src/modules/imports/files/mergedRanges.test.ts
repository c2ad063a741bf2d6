import {
  CARD_TABLE_FORMAT,
  ITEM_TABLE_FORMAT,
  planCardImport,
  planItemImport,
} from '@lendcrate/domain';
import {describe, expect, it} from 'vitest';
import {readSample} from '../../../../../test/fixtures/imports/samples';
import {buildWorkbook} from '../../../../../test/fixtures/imports/workbooks';
import {readImportTable} from './tableReader';

/** The table is the second sheet, and the first has a merged range of its own. */
function buildMergedWorkbook(lines: string[], mergedRanges: string[]) {
  return buildWorkbook({
    Cover: {rows: [['Inventory']], mergedRanges: ['A1:F9']},
    Items: {
      rows: lines.map(line => line.split('|').map(cell => cell || null)),
      mergedRanges,
    },
  });
}

async function planWorkbook(bytes) {
  const table = await readImportTable(bytes, ITEM_TABLE_FORMAT);
  const {creates, rowErrors} = planItemImport(table, {
    currency: 'EUR',
    itemsById: new Map(),
    booksByIsbn: new Map(),
  });
  return {
    items: creates.map(({values}) => values),
    rowErrors,
    ignoredRows: table.layout.ignoredRows.samples,
  };
}

function planLines(lines: string[], mergedRanges: string[]) {
  return planWorkbook(buildMergedWorkbook(lines, mergedRanges));
}

describe('cells merged down', () => {
  it('gives the value to every row of the range and to no other', async () => {
    expect(
      await planLines(
        [
          'Category|Name',
          'Film|Tripod',
          'hidden|Lamp',
          '|Slider',
          '',
          'Audio|Mixer',
          '|Tent',
        ],
        ['A2:A5'],
      ),
    ).toMatchObject({
      items: [
        {name: 'Tripod', folder: 'Film'},
        {name: 'Lamp', folder: 'Film'},
        {name: 'Slider', folder: 'Film'},
        {name: 'Mixer', folder: 'Audio'},
        {name: 'Tent', folder: null},
      ],
      rowErrors: [],
    });
  });

  it('reads a range that extends to the last row of the sheet', async () => {
    expect(
      await planLines(
        ['Name|Category', 'Tripod|Film', 'Lamp'],
        ['B2:XFD1048576'],
      ),
    ).toMatchObject({
      items: [{folder: 'Film'}, {folder: 'Film'}],
    });
  });

  it.each([
    ['an empty second row', ['Name|Qty', 'Tripod|2', ''], ['A2:A3']],
    [
      'a merged quantity',
      ['Name|Qty|Serial', 'Tripod|2|T-1', '||T-2'],
      ['A2:A3', 'B2:B3'],
    ],
  ])(
    'creates one item from a merged name with %s',
    async (_, lines, ranges) => {
      expect(await planLines([...lines, 'Lamp|1'], ranges)).toMatchObject({
        items: [{name: 'Tripod', stock: 2}, {name: 'Lamp'}],
        rowErrors: [],
      });
    },
  );

  it('creates an item for each quantity under a merged name, and reports a row without one', async () => {
    expect(
      await planLines(
        ['Name|Qty|Notes', 'Helmet|2|Small', '|3|Large', '||Check straps'],
        ['A2:A4'],
      ),
    ).toMatchObject({
      items: [
        {name: 'Helmet', stock: 2, description: 'Small'},
        {name: 'Helmet', stock: 3, description: 'Large'},
      ],
      rowErrors: [
        {rowNumber: 4, code: 'merged_name', details: {firstRowNumber: 2}},
      ],
    });
  });

  it.each([
    [
      ['Title|Book|', '|Author|Publisher', 'Emma|Austen|Penguin'],
      {author: 'Austen', publisher: 'Penguin'},
    ],
    [['Title|Copies|', '|Owned|Lent', 'Emma|4|1'], {stock: 4}],
  ])('reads the two-row header of %j', async (lines, expectedValues) => {
    expect(await planLines(lines, ['A1:A2', 'B1:C1'])).toMatchObject({
      items: [{name: 'Emma', ...expectedValues}],
      rowErrors: [],
    });
  });

  it('issues one card for a name that spans two rows', async () => {
    const table = await readImportTable(
      buildMergedWorkbook(
        ['Name|Guardian', 'Class 4B', 'Ada|Anne', '|George'],
        ['A2:B2', 'A3:A4'],
      ),
      CARD_TABLE_FORMAT,
    );
    expect(planCardImport(table, 24)).toEqual({
      creates: [{rowNumber: 3, name: 'Ada'}],
      rowErrors: [],
    });
  });

  it('rejects a merged value that expands beyond the inflated size limit', async () => {
    await expect(
      planLines(
        [
          'Name|Notes',
          `Tripod|${'x'.repeat(1_000_000)}`,
          ...Array(100).fill('Lamp'),
        ],
        ['B2:B102'],
      ),
    ).rejects.toMatchObject({code: 'workbook_too_large'});
  });
});

describe('cells merged across', () => {
  it('ignores a heading across every column, and reports one across some', async () => {
    expect(
      await planLines(
        ['No.|Name|Qty', 'Cameras', '1|Tripod|2', '|Audio', '2|Mixer|1'],
        ['A2:C2', 'B4:C4'],
      ),
    ).toMatchObject({
      items: [{name: 'Tripod'}, {name: 'Mixer'}],
      ignoredRows: [{rowNumber: 2, name: 'Cameras'}],
      rowErrors: [{rowNumber: 4, code: 'section_heading'}],
    });
  });

  it('creates a name-only row that is merged like its header', async () => {
    expect(
      await planLines(
        ['Name|||Qty', 'Tripod', 'Lamp|||2'],
        ['A1:C1', 'A2:C2', 'A3:C3'],
      ),
    ).toMatchObject({
      items: [{name: 'Tripod'}, {name: 'Lamp', stock: 2}],
      rowErrors: [],
    });
  });
});

it('reads a ledger that LibreOffice saved, with a two-row header, merged categories and subtotals', async () => {
  expect(
    await planWorkbook(readSample('ledger_libreoffice.xlsx')),
  ).toMatchObject({
    items: [
      {name: 'EOS 90D', stock: 2, folder: 'カメラ', description: '要充電'},
      {name: 'GoPro', stock: 3, folder: 'カメラ', description: '要充電'},
      {name: 'マイク', stock: 4, folder: '音響', description: ''},
      {name: '騒音計', stock: 1, folder: '音響', description: ''},
    ],
    ignoredRows: [{rowNumber: 7}, {rowNumber: 10}, {rowNumber: 11}],
    rowErrors: [{rowNumber: 13, code: 'section_heading'}],
  });
});
