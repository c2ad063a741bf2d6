import {DomainError, IMPORT_LIMITS, type SheetRow} from '@lendcrate/domain';

export const MAX_CELL_COUNT =
  IMPORT_LIMITS.itemRowCount * IMPORT_LIMITS.columnCount;

/** Reading stops after this many non-empty rows, which is enough for readTable to refuse the sheet. */
export const MAX_READ_ROW_COUNT =
  IMPORT_LIMITS.headerSearchRowCount + IMPORT_LIMITS.itemRowCount + 1;

export function createSheetSizeError(): DomainError {
  const {columnCount, lastRowNumber} = IMPORT_LIMITS;
  return new DomainError(
    'sheet_too_large',
    `The sheet extends beyond column ${columnCount} or row ${lastRowNumber}, spans more than ${MAX_CELL_COUNT} cells, or has an oversized row`,
    {details: {columnCount, lastRowNumber}},
  );
}

/** Returns null for a row without values. */
export function createSheetRow(
  rowNumber: number,
  values: string[],
): SheetRow | null {
  const lastIndex = values.findLastIndex(value => value.trim() !== '');
  if (
    lastIndex >= IMPORT_LIMITS.columnCount ||
    rowNumber > IMPORT_LIMITS.lastRowNumber
  ) {
    throw createSheetSizeError();
  }
  return lastIndex === -1
    ? null
    : {
        rowNumber,
        cells: values
          .slice(0, IMPORT_LIMITS.columnCount)
          .map(value => value.trim()),
      };
}
