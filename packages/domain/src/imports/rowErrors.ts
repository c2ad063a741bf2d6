import type {FieldError} from '../common/errors';
import type {ImportField} from './fields';
import {unescapeFormula} from './formulas';
import {IMPORT_LIMITS} from './limits';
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

/**
 * Returns the original cells of the rows in rowErrors, in the same order.
 * Beyond IMPORT_LIMITS.skippedCellCount, it omits the columns that the import ignores.
 */
export function collectSkippedRows(
  {headers, rows, columnIndexes, identifyingIndexes}: ImportTable<ImportField>,
  rowErrors: RowError[],
): SkippedRows {
  const cellsByRowNumber = new Map(rows.map(row => [row.rowNumber, row.cells]));
  const mappedIndexes = new Set(columnIndexes.values());
  const isOversized =
    rowErrors.length * headers.length > IMPORT_LIMITS.skippedCellCount;
  const isOmittedByIndex = headers.map(
    (_, index) => isOversized && !mappedIndexes.has(index),
  );
  const selectCells = <Cell>(cells: Cell[]): Cell[] =>
    cells.filter((_, index) => !isOmittedByIndex[index]);
  const selectedIndexes = selectCells([...headers.keys()]);
  return {
    headers: selectCells(headers),
    identifyingIndexes: identifyingIndexes.map(index =>
      selectedIndexes.indexOf(index),
    ),
    rows: rowErrors.map(({rowNumber}) =>
      selectCells(cellsByRowNumber.get(rowNumber) ?? []).map(unescapeFormula),
    ),
  };
}
