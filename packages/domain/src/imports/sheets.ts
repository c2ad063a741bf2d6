import {createFieldError, DomainError} from '../common/errors';
import {
  findHeaderField,
  indexColumnMapping,
  type ColumnMapping,
} from './columnMapping';
import type {ImportField} from './fields';
import {IMPORT_LIMITS} from './limits';
import type {TableFormat} from './tableFormats';

/** The bounds are inclusive. */
export interface MergedRange {
  firstRowNumber: number;
  lastRowNumber: number;
  firstColumnIndex: number;
  lastColumnIndex: number;
}

export interface SheetRow {
  /** The number that a spreadsheet shows, counting empty rows. */
  rowNumber: number;
  /** Trimmed, with `\n` as the only line break. */
  cells: string[];
  /** The merged ranges that cross this row, each at its firstColumnIndex, where cells holds its value. */
  mergedRanges?: (MergedRange | undefined)[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** The rows that hold at least one value. */
  rows: SheetRow[];
}

export interface HeaderMatch {
  /** The header's index in Sheet.rows. */
  rowIndex: number;
  /** The number of distinct fields and columnMapping keys that the header names. */
  matchCount: number;
}

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Matches a row that holds a number and is no wider than a row above it. */
function isDataRow(values: string[], precedingRows: string[][]): boolean {
  return (
    values.some(value => /^[\d.,]+$/.test(value)) &&
    precedingRows.some(({length}) => length >= values.length)
  );
}

/** The header is the leading row that names the most fields. Ties go to the row with the most values, then to the first. */
export function findHeaderRow<Field extends ImportField>(
  rows: SheetRow[],
  format: TableFormat<Field>,
  columnMapping?: ColumnMapping<Field>,
): HeaderMatch {
  const overrides = indexColumnMapping(columnMapping);
  const leadingRows = rows
    .slice(0, IMPORT_LIMITS.headerSearchRowCount)
    .map(({cells}) => cells.filter(cell => cell !== ''));
  const [match = {rowIndex: 0, matchCount: 0}] = leadingRows
    .map((values, rowIndex) => {
      const {size} = new Set(
        values.flatMap(cell =>
          overrides.has(cell) ? cell : (findHeaderField(cell, format) ?? []),
        ),
      );
      return {
        rowIndex,
        // One value of a data row, such as the category `Equipment`, can be a synonym.
        matchCount:
          size === 1 && isDataRow(values, leadingRows.slice(0, rowIndex))
            ? 0
            : size,
        valueCount: values.length,
      };
    })
    .sort(
      (first, second) =>
        second.matchCount - first.matchCount ||
        second.valueCount - first.valueCount,
    );
  return match;
}

function hasIdentifyingColumn(
  {rows}: Sheet,
  format: TableFormat<ImportField>,
): boolean {
  const headers = rows[findHeaderRow(rows, format).rowIndex]?.cells ?? [];
  const fields = headers.map(header => findHeaderField(header, format));
  return format.identifyingFields.some(field => fields.includes(field));
}

/** Without sheetName, selects the first sheet with an identifying column, or else the first that is not empty. */
export function selectSheet(
  sheets: Sheet[],
  format: TableFormat<ImportField>,
  sheetName?: string,
): Sheet {
  const isNamed = Boolean(sheetName) && sheets[0]?.name !== null;
  const candidates = isNamed
    ? sheets.filter(({name}) => name === sheetName)
    : sheets;
  if (isNamed && candidates.length === 0) {
    throw createFieldError(
      'sheetName',
      'invalid',
      `sheetName "${sheetName}" is not one of: ${sheets.map(({name}) => name).join(', ')}`,
    );
  }
  const sheet =
    candidates.find(candidate => hasIdentifyingColumn(candidate, format)) ??
    candidates.find(({rows}) => rows.length > 0);
  if (!sheet) {
    throw new DomainError('empty_file', 'The file or sheet holds no values');
  }
  return sheet;
}
