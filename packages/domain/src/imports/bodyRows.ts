import {
  findFirstValueIndex,
  getSourceRowNumber,
  hasOwnValue,
  isOnlyValue,
  type RowColumns,
} from './rowValues';
import type {SheetRow} from './sheets';

/** Matches a horizontal rule, the code fence around a pasted table, or a row without an own value. */
function isSeparatorRow(row: SheetRow): boolean {
  return row.cells.every(
    (cell, columnIndex) =>
      !hasOwnValue(row, columnIndex) || /^[-=_`]{3,200}$/.test(cell),
  );
}

function isSameRow(first?: SheetRow, second?: SheetRow): boolean {
  return (
    first !== undefined &&
    first.cells.length === second?.cells.length &&
    first.cells.every((cell, index) => cell === second.cells[index])
  );
}

/**
 * Returns the rows below the header without separators and repeats of the header, which printed
 * and concatenated lists have. If the first header has a title, a repeat can have one too.
 */
export function selectBodyRows(
  sheetRows: SheetRow[],
  headerIndex: number,
): {rows: SheetRow[]; titleRows: SheetRow[]} {
  const headerRow = sheetRows[headerIndex];
  const firstTitleRow = sheetRows[headerIndex - 1];
  const isTitleRow = (row: SheetRow, rowIndex: number): boolean =>
    firstTitleRow !== undefined &&
    isSameRow(sheetRows[rowIndex + 1], headerRow) &&
    isOnlyValue(row, findFirstValueIndex(row)) &&
    (isSameRow(row, firstTitleRow) ||
      sheetRows[rowIndex - 1]?.rowNumber !== row.rowNumber - 1);

  const rows: SheetRow[] = [];
  const titleRows: SheetRow[] = [];
  sheetRows.forEach((row, rowIndex) => {
    if (
      rowIndex > headerIndex &&
      !isSeparatorRow(row) &&
      !isSameRow(row, headerRow)
    ) {
      (isTitleRow(row, rowIndex) ? titleRows : rows).push(row);
    }
  });
  return {rows, titleRows};
}

/**
 * Matches the lower row of a two-row header, and a further row of one entry:
 * its name and quantity are merged down, and it adds no mapped value.
 */
export function isContinuationRow(
  row: SheetRow,
  headerRow: SheetRow | undefined,
  {nameIndex, quantityIndex, hasQuantityField, mappedIndexes}: RowColumns,
): boolean {
  if (getSourceRowNumber(row, nameIndex) === undefined) {
    return false;
  }
  const isQuantityMerged =
    !hasQuantityField || getSourceRowNumber(row, quantityIndex) !== undefined;
  return (
    row.cells[nameIndex] === headerRow?.cells[nameIndex] ||
    (isQuantityMerged && !mappedIndexes.some(index => hasOwnValue(row, index)))
  );
}
