import type {SheetRow} from './sheets';

const DITTO_MARKS = new Set<string | undefined>(['〃', '同上']);
/** Bounds the text that a small file of ditto marks expands to. */
const MAX_DITTO_VALUE_LENGTH = 120;

/** Replaces each ditto mark in the columns with the value above it. */
export function resolveDittoMarks(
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
