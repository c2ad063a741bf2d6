export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const MAX_LABELS_PER_DOCUMENT = 1000;
export const MAX_CARDS_PER_DOCUMENT = 1000;
export const MAX_LABEL_COPIES = 100;

/** A grid of equal cells, centred on the page. Lengths are in millimetres. */
export interface SheetGrid {
  columnCount: number;
  rowCount: number;
  cellWidth: number;
  cellHeight: number;
  columnGap: number;
}

export interface LabelStock extends SheetGrid {
  productName: string;
}

export const LABEL_STOCKS: Record<PaperSize, LabelStock> = {
  a4: {
    productName: 'Avery L7160',
    columnCount: 3,
    rowCount: 7,
    cellWidth: 63.5,
    cellHeight: 38.1,
    columnGap: 2.54,
  },
  letter: {
    productName: 'Avery 5160',
    columnCount: 3,
    rowCount: 10,
    cellWidth: 66.675,
    cellHeight: 25.4,
    columnGap: 3.175,
  },
};

/** ISO/IEC 7810 ID-1 cards. Four rows leave room for cut marks on both paper sizes. */
export const CARD_GRID: SheetGrid = {
  columnCount: 2,
  rowCount: 4,
  cellWidth: 85.6,
  cellHeight: 53.98,
  columnGap: 0,
};

export function countCells(grid: SheetGrid): number {
  return grid.columnCount * grid.rowCount;
}
