import {DomainError, type FieldError} from '../common/errors';
import {buildHeaders, mapColumns, type ColumnMapping} from './columnMapping';
import type {ImportField} from './fields';
import {unescapeFormula} from './formulas';
import type {ImportLayout, RowError, SkippedRows} from './schemas';
import {findHeaderRow, selectSheet, type SheetRow, type Sheet} from './sheets';
import type {TableFormat} from './tableFormats';

export interface TableOptions<Field extends ImportField = ImportField> {
  sheetName?: string;
  columnMapping?: ColumnMapping<Field>;
  /** false reads every row as data and names the columns `(A)`, `(B)` and so on. */
  hasHeader?: boolean;
}

export interface ImportTable<Field extends ImportField> {
  headers: string[];
  columnIndexes: ReadonlyMap<Field, number>;
  /** The column indexes of the format's identifyingFields. */
  identifyingIndexes: number[];
  /** The data rows. */
  rows: SheetRow[];
  layout: ImportLayout;
}

const MAX_SAMPLE_LENGTH = 80;
const DITTO_MARKS = new Set<string | undefined>(['〃', '同上']);
/** Bounds the text that a small file of ditto marks expands to. */
const MAX_DITTO_VALUE_LENGTH = 120;

function countColumns(rows: SheetRow[]): number {
  return rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
}

/** Matches a horizontal rule, or the code fence around a pasted table. */
function isSeparatorRow({cells}: SheetRow): boolean {
  return cells.every(cell => /^([-=_`]{3,200})?$/.test(cell));
}

/** Printed and concatenated lists repeat their header. */
function isSameRow(first: SheetRow, second: SheetRow): boolean {
  return (
    first.cells.length === second.cells.length &&
    first.cells.every((cell, index) => cell === second.cells[index])
  );
}

/** Replaces each ditto mark in the columns with the value above it. */
function resolveDittoMarks(
  rows: SheetRow[],
  columnIndexes: Iterable<number>,
): void {
  for (const columnIndex of columnIndexes) {
    rows.forEach(({cells}, rowIndex) => {
      const previousValue = rows[rowIndex - 1]?.cells[columnIndex] ?? '';
      if (
        DITTO_MARKS.has(cells[columnIndex]) &&
        previousValue.length <= MAX_DITTO_VALUE_LENGTH
      ) {
        cells[columnIndex] = previousValue;
      }
    });
  }
}

/**
 * Locates the header and maps its columns. The row limit and missing_name_column errors
 * carry details.layout, so that a client can offer another sheet or columnMapping.
 */
export function readTable<Field extends ImportField>(
  sheets: Sheet[],
  format: TableFormat<Field>,
  {sheetName, columnMapping, hasHeader = true}: TableOptions<Field> = {},
): ImportTable<Field> {
  const sheet = selectSheet(sheets, format, sheetName);
  const headerIndex = hasHeader
    ? findHeaderRow(sheet.rows, format, columnMapping).rowIndex
    : -1;
  const headerRow = sheet.rows[headerIndex];
  const bodyRows = sheet.rows.slice(headerIndex + 1);
  const rows = bodyRows.filter(
    row => !isSeparatorRow(row) && !(headerRow && isSameRow(row, headerRow)),
  );

  const headers = buildHeaders(
    headerRow?.cells ?? [],
    countColumns(headerRow ? [headerRow] : rows),
  );
  const unrelatedHeaders = headers.filter((header, columnIndex) =>
    format.isUnrelatedColumn?.(header, () =>
      rows.map(({cells}) => cells[columnIndex] ?? ''),
    ),
  );
  const columnIndexes = mapColumns(headers, format, {
    ...Object.fromEntries(unrelatedHeaders.map(header => [header, null])),
    ...columnMapping,
  });
  const fieldsByIndex = new Map(
    [...columnIndexes].map(([field, columnIndex]) => [columnIndex, field]),
  );
  const layout: ImportLayout = {
    sheetNames: sheets.flatMap(candidate =>
      candidate.rows.length > 0 ? (candidate.name ?? []) : [],
    ),
    sheetName: sheet.name,
    headerRowNumber: headerRow?.rowNumber ?? null,
    columns: headers.flatMap((header, columnIndex) => {
      const sampleRow = rows.find(row => row.cells[columnIndex]);
      const sample = sampleRow?.cells[columnIndex] ?? '';
      return sample || headerRow?.cells[columnIndex]
        ? {
            header,
            field: fieldsByIndex.get(columnIndex) ?? null,
            sample: sample.slice(0, MAX_SAMPLE_LENGTH),
          }
        : [];
    }),
  };

  if (bodyRows.length > format.maxRowCount) {
    throw new DomainError(
      format.rowLimitCode,
      `The file has more than ${format.maxRowCount} rows; split it into smaller files`,
      {details: {maximum: format.maxRowCount, layout}},
    );
  }
  const identifyingIndexes = format.identifyingFields.flatMap(
    field => columnIndexes.get(field) ?? [],
  );
  if (identifyingIndexes.length === 0) {
    throw new DomainError(
      'missing_name_column',
      `No column maps to ${format.identifyingFields.join(' or ')}; rename a header or send columnMapping`,
      {details: {layout}},
    );
  }
  // An export holds stored text, in which a ditto mark is literal.
  if (!headers.includes('id')) {
    resolveDittoMarks(rows, columnIndexes.values());
  }
  return {headers, columnIndexes, identifyingIndexes, rows, layout};
}

/** Returns undefined if field has no column, and '' for a blank cell. */
export function getCell<Field extends ImportField>(
  table: ImportTable<Field>,
  row: SheetRow,
  field: Field,
): string | undefined {
  const columnIndex = table.columnIndexes.get(field);
  return columnIndex === undefined
    ? undefined
    : unescapeFormula(row.cells[columnIndex] ?? '');
}

export function createRowError(
  {rowNumber}: Pick<SheetRow, 'rowNumber'>,
  column: ImportField | null,
  error: FieldError,
): RowError {
  return {rowNumber, column, ...error};
}

/** A value beyond the last header means that an unquoted delimiter has shifted the row's cells. */
export function checkCellCount(
  {headers}: ImportTable<ImportField>,
  row: SheetRow,
): RowError | undefined {
  return row.cells.slice(headers.length).some(cell => cell !== '')
    ? createRowError(row, null, {
        code: 'too_many_cells',
        message: `The row has ${row.cells.length} cells but the header has ${headers.length}; quote cells that contain the delimiter`,
      })
    : undefined;
}

/** Returns the original cells of the rows in rowErrors, in the same order. */
export function collectSkippedRows(
  table: ImportTable<ImportField>,
  rowErrors: RowError[],
): SkippedRows {
  const cellsByRowNumber = new Map(
    table.rows.map(row => [row.rowNumber, row.cells]),
  );
  return {
    headers: table.headers,
    identifyingIndexes: table.identifyingIndexes,
    rows: rowErrors.map(({rowNumber}) =>
      (cellsByRowNumber.get(rowNumber) ?? []).map(unescapeFormula),
    ),
  };
}
