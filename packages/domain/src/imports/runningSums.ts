import {findFirstValueIndex, type RowColumns} from './rowValues';
import type {SheetRow} from './sheets';
import {getQuantity, type PrecedingRows, type RowSum} from './totalRows';

interface RunningSums {
  addEntry(row: SheetRow): void;
  /** Call after a heading, a total, or a name-only row, which may be a heading. */
  startSection(row: SheetRow): void;
  /** Call after a heading or a total. */
  startSubtotal(): void;
  getPrecedingRows(): PrecedingRows;
}

function createRowSum(): RowSum {
  return {rowCount: 0, quantity: 0};
}

/** Tracks every run of rows that the next row could be the total of. */
export function createRunningSums(columns: RowColumns): RunningSums {
  const sums = {
    table: createRowSum(),
    subtotal: createRowSum(),
    section: createRowSum(),
    folder: createRowSum(),
  };
  const names = {entry: '', section: '', folder: ''};
  return {
    addEntry(row) {
      const folderName = row.cells[columns.folderIndex];
      if (folderName && folderName !== names.folder) {
        names.folder = folderName;
        sums.folder = createRowSum();
      }
      names.entry = row.cells[columns.nameIndex] ?? '';
      const quantity = getQuantity(row, columns);
      for (const sum of Object.values(sums)) {
        sum.rowCount++;
        sum.quantity += quantity;
      }
    },
    startSection(row) {
      names.section = row.cells[findFirstValueIndex(row)] ?? '';
      sums.section = createRowSum();
    },
    startSubtotal() {
      sums.subtotal = createRowSum();
    },
    getPrecedingRows: () => ({
      sums: Object.values(sums),
      sectionNames: Object.values(names),
    }),
  };
}
