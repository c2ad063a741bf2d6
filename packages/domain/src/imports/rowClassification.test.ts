import {describe, expect, it} from 'vitest';
import {planCardImport} from './cardPlan';
import {planItemImport} from './itemPlan';
import {readTable} from './table';
import {CARD_TABLE_FORMAT, ITEM_TABLE_FORMAT} from './tableFormats';

/** An empty line is an empty row. */
function buildSheets(lines: string[]) {
  const rows = lines.flatMap((line, index) =>
    line ? {rowNumber: index + 1, cells: line.split('|')} : [],
  );
  return [{name: null, rows}];
}

function classifyLines(lines: string[], options = {}) {
  const table = readTable(buildSheets(lines), ITEM_TABLE_FORMAT, options);
  const {creates, rowErrors} = planItemImport(table, {
    currency: 'EUR',
    itemsById: new Map(),
    booksByIsbn: new Map(),
  });
  return {
    createdNames: creates.map(({values}) => values.name),
    errorCodes: rowErrors.map(({code}) => code),
    ignoredNames: table.layout.ignoredRows.samples.map(({name}) => name),
    nameOnlyNames: table.layout.nameOnlyRows.samples.map(({name}) => name),
  };
}

const CLEAN_RESULT = {createdNames: ['Tripod', 'Lamp'], errorCodes: []};

describe('total rows', () => {
  const lines = [
    'No.|Name|Qty|Category|Notes',
    '1|Tripod|2|Film',
    '2|Lamp|3 pcs|Film',
  ];

  it.each([
    '|Total|5',
    '|GRAND TOTAL:|5',
    '|小　計|５台',
    '|Summe|5',
    '|Film total|5',
    '|Lamp Total|5',
    '|Total for film|5',
    '|Lighting subtotal|5',
    '|撮影機材 合計|5',
    '|Total: 5',
    '|Total (2 items)',
    'Total||5',
    'Total|2 items|5',
    '||5|Film Total',
    '||5|Film 集計',
  ])('ignores %s, whose figure adds up', line => {
    expect(classifyLines([...lines, line])).toMatchObject({
      ...CLEAN_RESULT,
      ignoredNames: [expect.any(String)],
    });
  });

  it.each([
    '|Total|9',
    '|合計：',
    '|TOTAL ITEMS',
    'Total||9',
    '|Total equipment|5',
  ])('reports %s as total_row', line => {
    expect(classifyLines([...lines, line])).toMatchObject({
      ...CLEAN_RESULT,
      errorCodes: ['total_row'],
    });
  });

  it.each([
    '3|Total station|5',
    '3|Total Recall|1',
    '3|Total Recall|5||DVD',
    '3|Total Film|5|Film|Magazine',
    '3|Total 90|1',
    '3|時計|5',
    '3|温度計|5',
    'TOTAL|Drill|5',
    '3|1984|5||Total classic',
  ])('creates an item from %s', line => {
    expect(classifyLines([...lines, line]).createdNames).toHaveLength(3);
  });

  it('checks each subtotal against its section and the total against every row', () => {
    expect(
      classifyLines([
        'Name|Qty',
        'Tripod|2',
        'Subtotal|2',
        'Lamp|4',
        'Subtotal|4',
        'Total|6',
      ]),
    ).toMatchObject({
      ...CLEAN_RESULT,
      ignoredNames: ['Subtotal', 'Subtotal', 'Total'],
    });
  });

  it.each([
    ['計2名', []],
    ['Total', [{code: 'total_row'}]],
  ])('issues no card for %s', (line, expectedErrors) => {
    const table = readTable(
      buildSheets(['Name', 'Ada', 'Sum', line]),
      CARD_TABLE_FORMAT,
    );
    expect(planCardImport(table, 24)).toMatchObject({
      creates: [{name: 'Ada'}, {name: 'Sum'}],
      rowErrors: expectedErrors,
    });
  });
});

describe('section headings without merged cells', () => {
  const buildLines = line => [
    'Name|Qty|Category',
    'Tripod|2|Film',
    line,
    'Lamp|3|Lighting',
  ];

  it.each([
    'LIGHTING',
    '■照明',
    '【照明】',
    '== Lights ==',
    'Lights:',
    '※貸出は1週間',
    '* On order',
    '||※ Counted yearly',
  ])('reports %s as section_heading', line => {
    expect(classifyLines(buildLines(line))).toMatchObject({
      ...CLEAN_RESULT,
      errorCodes: ['section_heading'],
    });
  });

  it('lists any other name-only row, and creates it unless skipNameOnlyRows is set', () => {
    expect(classifyLines(buildLines('Lights'))).toMatchObject({
      createdNames: ['Tripod', 'Lights', 'Lamp'],
      errorCodes: [],
      nameOnlyNames: ['Lights'],
    });
    expect(
      classifyLines(buildLines('Lights'), {skipNameOnlyRows: true}),
    ).toMatchObject({
      ...CLEAN_RESULT,
      nameOnlyNames: ['Lights'],
    });
  });

  it('ignores a name-only row whose section ends with its total', () => {
    expect(
      classifyLines([...buildLines('Lights'), 'Lights total|3']),
    ).toMatchObject({
      ...CLEAN_RESULT,
      ignoredNames: ['Lights', 'Lights total'],
    });
  });

  it('creates every row of a bulleted list of names', () => {
    expect(
      classifyLines(['Name|Qty', '●三脚', '●照明', '●マイク|2']),
    ).toMatchObject({
      createdNames: ['●三脚', '●照明', '●マイク'],
      nameOnlyNames: [],
    });
  });

  it('ignores the title of a repeated header, but not the last item above one', () => {
    expect(
      classifyLines([
        'Film',
        'Name|Qty',
        'Tripod|2',
        '',
        'Lights',
        'Name|Qty',
        'Lamp|3',
      ]),
    ).toMatchObject({...CLEAN_RESULT, ignoredNames: ['Lights']});
    expect(
      classifyLines(['Film', 'Name|Qty', 'Tripod', '', 'Name|Qty', 'Lamp|3']),
    ).toMatchObject(CLEAN_RESULT);
  });
});
