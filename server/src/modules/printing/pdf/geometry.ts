import type {PaperSize, SheetGrid} from '@lendcrate/domain';

export const POINTS_PER_MM = 72 / 25.4;

/** A rectangle in points, with the origin at the page's top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Width and height in points. */
export const PAGE_SIZES: Record<PaperSize, [number, number]> = {
  a4: [595.28, 841.89],
  letter: [612, 792],
};

/** cellIndex counts the cells of one page in row-major order from 0. */
export function getCellBox(
  paperSize: PaperSize,
  grid: SheetGrid,
  cellIndex: number,
): Box {
  const [pageWidth, pageHeight] = PAGE_SIZES[paperSize];
  const width = grid.cellWidth * POINTS_PER_MM;
  const height = grid.cellHeight * POINTS_PER_MM;
  const gap = grid.columnGap * POINTS_PER_MM;
  const marginLeft = (pageWidth - grid.columnCount * (width + gap) + gap) / 2;
  const marginTop = (pageHeight - grid.rowCount * height) / 2;
  return {
    x: marginLeft + (cellIndex % grid.columnCount) * (width + gap),
    y: marginTop + Math.floor(cellIndex / grid.columnCount) * height,
    width,
    height,
  };
}

export function insetBox(box: Box, horizontal: number, vertical: number): Box {
  return {
    x: box.x + horizontal,
    y: box.y + vertical,
    width: box.width - 2 * horizontal,
    height: box.height - 2 * vertical,
  };
}
