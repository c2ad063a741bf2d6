import type {SheetRow} from './sheets';

/** The column indexes by which rows are classified. An unmapped field has -1. */
export interface RowColumns {
  nameIndex: number;
  quantityIndex: number;
  /** Whether an entry has a quantity, even if no column holds it. */
  hasQuantityField: boolean;
  folderIndex: number;
  /** The ISBN and id columns. */
  keyIndexes: number[];
  mappedIndexes: number[];
  /** Every column of the table, mapped or not. */
  tableIndexes: number[];
}

/** Returns the row above from which the cell is merged down, if any. */
export function getSourceRowNumber(
  row: SheetRow,
  columnIndex: number,
): number | undefined {
  const rowNumber = row.mergedRanges?.[columnIndex]?.firstRowNumber;
  return rowNumber === row.rowNumber ? undefined : rowNumber;
}

/** An own value is one that is not merged down from a row above. */
export function hasOwnValue(row: SheetRow, columnIndex: number): boolean {
  return (
    Boolean(row.cells[columnIndex]) &&
    getSourceRowNumber(row, columnIndex) === undefined
  );
}

export function findFirstValueIndex(row: SheetRow): number {
  return row.cells.findIndex((_, columnIndex) => hasOwnValue(row, columnIndex));
}

export function isOnlyValue(row: SheetRow, columnIndex: number): boolean {
  return (
    hasOwnValue(row, columnIndex) &&
    row.cells.every(
      (_, index) => index === columnIndex || !hasOwnValue(row, index),
    )
  );
}
