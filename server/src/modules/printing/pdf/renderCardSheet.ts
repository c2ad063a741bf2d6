import {CARD_GRID} from '@lendcrate/domain';
import {CAPTION_HEIGHT, drawCode, type PrintedCode} from './drawCode';
import {drawText, PRINT_COLORS, type TextStyle} from './drawText';
import {getCellBox, insetBox, POINTS_PER_MM, type Box} from './geometry';
import {renderSheet, type SheetOptions} from './renderSheet';
import {SHEET_TEXT} from './sheetText';

const PADDING = 5 * POINTS_PER_MM;
const QR_SIZE = 32 * POINTS_PER_MM;
const QUIET_ZONE_WIDTH = 4 * POINTS_PER_MM;
const CUT_MARK_OFFSET = 2 * POINTS_PER_MM;
const CUT_MARK_LENGTH = 6 * POINTS_PER_MM;
const CORNER_MARK_RADIUS = 1 * POINTS_PER_MM;
const HEADING_HEIGHT = 10;
const GROUP_NAME_HEIGHT = 27;
const INSTRUCTION_HEIGHT = 18;

const captionStyle: TextStyle = {
  weight: 'regular',
  minSize: 6,
  maxSize: 7,
  color: PRINT_COLORS.secondaryText,
};

export interface PrintedCard extends PrintedCode {
  cardLabel: string;
}

function drawCard(
  document: PDFKit.PDFDocument,
  card: PrintedCard,
  box: Box,
  {groupName, locale}: SheetOptions,
): void {
  const content = insetBox(box, PADDING, PADDING);
  const codeHeight = QR_SIZE + CAPTION_HEIGHT;
  drawCode(document, card, {
    x: content.x + content.width - QR_SIZE,
    y: content.y + (content.height - codeHeight) / 2,
    width: QR_SIZE,
    height: codeHeight,
  });

  const {cardHeading, cardInstruction} = SHEET_TEXT[locale];
  const labelHeight =
    content.height - HEADING_HEIGHT - GROUP_NAME_HEIGHT - INSTRUCTION_HEIGHT;
  const rows: [string, number, TextStyle][] = [
    [cardHeading, HEADING_HEIGHT, captionStyle],
    [
      groupName,
      GROUP_NAME_HEIGHT,
      {
        weight: 'bold',
        minSize: 7,
        maxSize: 10,
        color: PRINT_COLORS.primaryText,
      },
    ],
    [card.cardLabel, labelHeight, {weight: 'bold', minSize: 8, maxSize: 17}],
    [cardInstruction, INSTRUCTION_HEIGHT, captionStyle],
  ];
  const width = content.width - QR_SIZE - QUIET_ZONE_WIDTH;
  let y = content.y;
  for (const [text, height, style] of rows) {
    drawText(document, text, {x: content.x, y, width, height}, style);
    y += height;
  }
}

/** Draws a mark in the margin at both ends of every cut, and a cross at every card corner. */
function drawCutMarks(document: PDFKit.PDFDocument, firstCell: Box): void {
  const {columnCount, rowCount} = CARD_GRID;
  const drawLine = (
    x: number,
    y: number,
    deltaX: number,
    deltaY: number,
  ): void => {
    document.moveTo(x, y).lineTo(x + deltaX, y + deltaY);
  };
  for (let row = 0; row <= rowCount; row++) {
    for (let column = 0; column <= columnCount; column++) {
      const x = firstCell.x + column * firstCell.width;
      const y = firstCell.y + row * firstCell.height;
      drawLine(x - CORNER_MARK_RADIUS, y, 2 * CORNER_MARK_RADIUS, 0);
      drawLine(x, y - CORNER_MARK_RADIUS, 0, 2 * CORNER_MARK_RADIUS);
      if (column === 0 || column === columnCount) {
        const direction = column === 0 ? -1 : 1;
        drawLine(
          x + direction * CUT_MARK_OFFSET,
          y,
          direction * CUT_MARK_LENGTH,
          0,
        );
      }
      if (row === 0 || row === rowCount) {
        const direction = row === 0 ? -1 : 1;
        drawLine(
          x,
          y + direction * CUT_MARK_OFFSET,
          0,
          direction * CUT_MARK_LENGTH,
        );
      }
    }
  }
  document.lineWidth(0.4).stroke(PRINT_COLORS.secondaryText);
}

function drawPageMargins(
  document: PDFKit.PDFDocument,
  {paperSize, locale}: SheetOptions,
): void {
  const firstCell = getCellBox(paperSize, CARD_GRID, 0);
  drawCutMarks(document, firstCell);
  drawText(
    document,
    SHEET_TEXT[locale].cardSheetFooter,
    {
      x: firstCell.x,
      y:
        firstCell.y +
        CARD_GRID.rowCount * firstCell.height +
        2 * CUT_MARK_LENGTH,
      width: CARD_GRID.columnCount * firstCell.width,
      height: HEADING_HEIGHT,
    },
    {...captionStyle, isCentered: true},
  );
}

export function renderCardSheet(
  cards: PrintedCard[],
  options: SheetOptions,
): Promise<Buffer> {
  return renderSheet({
    ...options,
    title: SHEET_TEXT[options.locale].cardsTitle,
    grid: CARD_GRID,
    entries: cards,
    drawPage: document => drawPageMargins(document, options),
    drawCell: (document, card, box) => drawCard(document, card, box, options),
  });
}
