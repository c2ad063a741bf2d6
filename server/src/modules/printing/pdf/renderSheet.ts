import {buffer} from 'node:stream/consumers';
import {setImmediate} from 'node:timers/promises';
import {
  countCells,
  type Locale,
  type PaperSize,
  type SheetGrid,
} from '@lendcrate/domain';
import PDFDocument from 'pdfkit';
import {getCellBox, PAGE_SIZES, type Box} from './geometry';

export interface SheetOptions {
  groupName: string;
  paperSize: PaperSize;
  locale: Locale;
}

interface Sheet<Entry> extends SheetOptions {
  title: string;
  grid: SheetGrid;
  entries: Entry[];
  /** The number of cells left empty at the start of the first page. */
  skippedCellCount?: number;
  drawPage?(document: PDFKit.PDFDocument): void;
  drawCell(document: PDFKit.PDFDocument, entry: Entry, box: Box): void;
}

export async function renderSheet<Entry>(sheet: Sheet<Entry>): Promise<Buffer> {
  const {paperSize, grid, skippedCellCount = 0} = sheet;
  const document = new PDFDocument({
    autoFirstPage: false,
    pdfVersion: '1.7',
    lang: sheet.locale,
    displayTitle: true,
    info: {Title: `${sheet.title} – ${sheet.groupName}`, Creator: 'Lendcrate'},
  });
  for (const [entryIndex, entry] of sheet.entries.entries()) {
    const cellIndex = (skippedCellCount + entryIndex) % countCells(grid);
    if (entryIndex === 0 || cellIndex === 0) {
      document.addPage({size: PAGE_SIZES[paperSize], margin: 0});
      sheet.drawPage?.(document);
    }
    sheet.drawCell(document, entry, getCellBox(paperSize, grid, cellIndex));
    // Drawing is synchronous; yielding lets the process serve other requests.
    await setImmediate();
  }
  document.end();
  return buffer(document);
}
