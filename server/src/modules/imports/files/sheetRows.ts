import {DomainError, IMPORT_LIMITS, type SheetRow} from '@lendcrate/domain';

export const MAX_CELL_COUNT =
  IMPORT_LIMITS.itemRowCount * IMPORT_LIMITS.columnCount;

/** Reading stops after this many non-empty rows, which is enough for readTable to refuse the sheet. */
export const MAX_READ_ROW_COUNT =
  IMPORT_LIMITS.headerSearchRowCount + IMPORT_LIMITS.itemRowCount + 1;

const MAX_INTERNED_LENGTH = 12;
const MAX_INTERNED_COUNT = 100_000;

export function createSheetSizeError(): DomainError {
  const {columnCount, lastRowNumber} = IMPORT_LIMITS;
  return new DomainError(
    'sheet_too_large',
    `The sheet extends beyond column ${columnCount} or row ${lastRowNumber}, spans more than ${MAX_CELL_COUNT} cells, or has an oversized row`,
    {details: {columnCount, lastRowNumber}},
  );
}

/** Returns a function that gives equal short texts one string. A sheet of millions of cells repeats most of them. */
function createStringInterner(): (text: string) => string {
  const strings = new Map<string, string>();
  return text => {
    if (text.length > MAX_INTERNED_LENGTH) {
      return text;
    }
    const internedText = strings.get(text);
    if (internedText === undefined && strings.size < MAX_INTERNED_COUNT) {
      strings.set(text, text);
    }
    return internedText ?? text;
  };
}

/** Returns a function that trims values in place and makes them a row, or null if all are blank. */
export function createSheetRowFactory(): (
  rowNumber: number,
  values: string[],
) => SheetRow | null {
  const internString = createStringInterner();
  return (rowNumber, values) => {
    const lastIndex = values.findLastIndex(value => value.trim() !== '');
    if (
      lastIndex >= IMPORT_LIMITS.columnCount ||
      rowNumber > IMPORT_LIMITS.lastRowNumber
    ) {
      throw createSheetSizeError();
    }
    if (lastIndex === -1) {
      return null;
    }
    values.length = Math.min(values.length, IMPORT_LIMITS.columnCount);
    values.forEach((value, index) => {
      values[index] = internString(value.trim());
    });
    return {rowNumber, cells: values};
  };
}
