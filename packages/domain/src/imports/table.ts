import {DomainError} from '../common/errors';
import {isContinuationRow, selectBodyRows} from './bodyRows';
import {buildHeaders, mapColumns, type ColumnMapping} from './columnMapping';
import {resolveDittoMarks} from './dittoMarks';
import type {ImportField} from './fields';
import {unescapeFormula} from './formulas';
import {classifyRows, type RowClassification} from './rowClassification';
import type {RowColumns} from './rowValues';
import type {ImportLayout} from './schemas';
import {findHeaderRow, selectSheet, type SheetRow, type Sheet} from './sheets';
import type {TableFormat} from './tableFormats';
import {describeColumns, summarizeRows} from './tableLayout';

export interface TableOptions<Field extends ImportField = ImportField> {
  sheetName?: string;
  columnMapping?: ColumnMapping<Field>;
  /** false reads every row as data and names the columns `(A)`, `(B)` and so on. */
  hasHeader?: boolean;
  /** true reads layout.nameOnlyRows as section headings. */
  skipNameOnlyRows?: boolean;
}

export interface ImportTable<Field extends ImportField> {
  headers: string[];
  columnIndexes: ReadonlyMap<Field, number>;
  /** The column indexes of the format's identifyingFields. */
  identifyingIndexes: number[];
  /** The rows to import or to report as errors. */
  rows: SheetRow[];
  errorsByRow: RowClassification['errorsByRow'];
  layout: ImportLayout;
}

function countColumns(rows: SheetRow[]): number {
  return rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
}

/** Returns a mapping that ignores the columns whose header names a field by coincidence. */
function mapUnrelatedColumns<Field extends ImportField>(
  headers: string[],
  rows: SheetRow[],
  format: TableFormat<Field>,
): ColumnMapping<Field> {
  const unrelatedHeaders = headers.filter((header, columnIndex) =>
    format.isUnrelatedColumn?.(header, () =>
      rows.map(({cells}) => cells[columnIndex] ?? ''),
    ),
  );
  return Object.fromEntries(unrelatedHeaders.map(header => [header, null]));
}

/** Without a header, a list of one column holds names. */
function mapOnlyColumn<Field extends ImportField>(
  headers: string[],
  rows: SheetRow[],
  {identifyingFields: [nameField]}: TableFormat<Field>,
): ColumnMapping<Field> {
  const [header, ...otherHeaders] = headers.filter((_, columnIndex) =>
    rows.some(({cells}) => cells[columnIndex]),
  );
  return header && nameField && otherHeaders.length === 0
    ? {[header]: nameField}
    : {};
}

function buildRowColumns<Field extends ImportField>(
  {
    identifyingFields: [nameField, ...keyFields],
    quantityField,
    folderField,
  }: TableFormat<Field>,
  columnIndexes: ReadonlyMap<Field | undefined, number>,
  tableIndexes: number[],
): RowColumns {
  return {
    nameIndex: columnIndexes.get(nameField) ?? -1,
    quantityIndex: columnIndexes.get(quantityField) ?? -1,
    hasQuantityField: quantityField !== undefined,
    folderIndex: columnIndexes.get(folderField) ?? -1,
    keyIndexes: keyFields.flatMap(field => columnIndexes.get(field) ?? []),
    mappedIndexes: [...columnIndexes.values()],
    tableIndexes,
  };
}

/**
 * Locates the header, maps its columns and classifies its rows. The row limit and missing_name_column
 * errors carry details.layout, so that a client can offer another sheet or columnMapping.
 */
export function readTable<Field extends ImportField>(
  sheets: Sheet[],
  format: TableFormat<Field>,
  {
    sheetName,
    columnMapping,
    hasHeader = true,
    skipNameOnlyRows,
  }: TableOptions<Field> = {},
): ImportTable<Field> {
  const sheet = selectSheet(sheets, format, sheetName);
  const headerIndex = hasHeader
    ? findHeaderRow(sheet.rows, format, columnMapping).rowIndex
    : -1;
  const headerRow = sheet.rows[headerIndex];
  const body = selectBodyRows(sheet.rows, headerIndex);

  const headers = buildHeaders(
    headerRow?.cells ?? [],
    countColumns(headerRow ? [headerRow] : body.rows),
  );
  const columnIndexes = mapColumns(headers, format, {
    ...(headerRow
      ? mapUnrelatedColumns(headers, body.rows, format)
      : mapOnlyColumn(headers, body.rows, format)),
    ...columnMapping,
  });
  const columns = buildRowColumns(
    format,
    columnIndexes,
    [...headers.keys()].filter(index => headerRow?.cells[index] !== ''),
  );

  const isExport = headers.includes('id');
  const candidateRows = body.rows.filter(
    row => !isContinuationRow(row, headerRow, columns),
  );
  const {ignoredRows, nameOnlyRows, errorsByRow} = classifyRows(
    candidateRows,
    columns,
    isExport,
  );
  const omittedRows = new Set(
    ignoredRows.concat(skipNameOnlyRows ? nameOnlyRows : []),
  );
  const rows = candidateRows.filter(row => !omittedRows.has(row));
  const entryRows = rows.filter(row => !errorsByRow.has(row));

  const layout: ImportLayout = {
    sheetNames: sheets.flatMap(candidate =>
      candidate.rows.length > 0 ? (candidate.name ?? []) : [],
    ),
    sheetName: sheet.name,
    headerRowNumber: headerRow?.rowNumber ?? null,
    columns: describeColumns(headers, headerRow, entryRows, columnIndexes),
    ignoredRows: summarizeRows([...body.titleRows, ...ignoredRows]),
    nameOnlyRows: summarizeRows(nameOnlyRows),
  };

  if (sheet.rows.length - (headerIndex + 1) > format.maxRowCount) {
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
  if (!isExport) {
    resolveDittoMarks(entryRows, columnIndexes.values());
  }
  return {
    headers,
    columnIndexes,
    identifyingIndexes,
    rows,
    errorsByRow,
    layout,
  };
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
