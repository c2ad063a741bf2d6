import type {FieldError} from '../common/errors';
import type {ImportField} from './fields';
import {unescapeFormula} from './formulas';
import type {RowError, SkippedRows} from './schemas';
import type {SheetRow} from './sheets';
import type {ImportTable} from './table';

export function createRowError(
  {rowNumber}: Pick<SheetRow, 'rowNumber'>,
  column: ImportField | null,
  error: FieldError,
): RowError {
  return {rowNumber, column, ...error};
}

/** A value beyond the last header means that an unquoted delimiter has shifted the row's cells. */
function checkCellCount(
  {headers}: ImportTable<ImportField>,
  {cells}: SheetRow,
): FieldError | undefined {
  return cells.slice(headers.length).some(cell => cell !== '')
    ? {
        code: 'too_many_cells',
        message: `The row has ${cells.length} cells but the header has ${headers.length}; quote cells that contain the delimiter`,
      }
    : undefined;
}

/** Returns the error of a row that cannot be read as an entry, whatever its values are. */
export function checkRowStructure(
  table: ImportTable<ImportField>,
  row: SheetRow,
): RowError | undefined {
  const error = table.errorsByRow.get(row) ?? checkCellCount(table, row);
  return error && createRowError(row, null, error);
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
