import {createFieldError, DomainError} from '../common/errors';
import {
  findHeaderField,
  indexColumnMapping,
  type ColumnMapping,
} from './columnMapping';
import type {ImportField} from './fields';
import {IMPORT_LIMITS} from './limits';
import type {TableFormat} from './tableFormats';

export interface SheetRow {
  /** The number that a spreadsheet shows, counting empty rows. */
  rowNumber: number;
  /** Trimmed, with `\n` as the only line break. */
  cells: string[];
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

/** The header is the leading row that names the most fields. Ties go to the row with the most values, then to the first. */
export function findHeaderRow<Field extends ImportField>(
  rows: SheetRow[],
  format: TableFormat<Field>,
  columnMapping?: ColumnMapping<Field>,
): HeaderMatch {
  const overrides = indexColumnMapping(columnMapping);
  const [match = {rowIndex: 0, matchCount: 0}] = rows
    .slice(0, IMPORT_LIMITS.headerSearchRowCount)
    .map(({cells}, rowIndex) => {
      const values = cells.filter(cell => cell !== '');
      const matches = values.flatMap(cell =>
        overrides.has(cell) ? cell : (findHeaderField(cell, format) ?? []),
      );
      return {
        rowIndex,
        matchCount: new Set(matches).size,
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

/** Without sheetName, selects the first sheet with a recognised header, or else the first that is not empty. */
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
    candidates.find(({rows}) => findHeaderRow(rows, format).matchCount > 0) ??
    candidates.find(({rows}) => rows.length > 0);
  if (!sheet) {
    throw new DomainError('empty_file', 'The file or sheet holds no values');
  }
  return sheet;
}
