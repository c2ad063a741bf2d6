import {LABEL_STOCKS} from '@lendcrate/domain';
import {CAPTION_HEIGHT, drawCode, type PrintedCode} from './drawCode';
import {drawText, PRINT_COLORS} from './drawText';
import {insetBox, POINTS_PER_MM, type Box} from './geometry';
import {renderSheet, type SheetOptions} from './renderSheet';
import {SHEET_TEXT} from './sheetText';

// The padding is the QR code's quiet zone and absorbs a printer's feed offset.
const HORIZONTAL_PADDING = 3 * POINTS_PER_MM;
const MIN_VERTICAL_PADDING = 2 * POINTS_PER_MM;
const MAX_QR_SIZE = 24 * POINTS_PER_MM;
const FOOTER_LINE_HEIGHT = 9;

export interface PrintedLabel extends PrintedCode {
  itemName: string;
}

function drawLabel(
  document: PDFKit.PDFDocument,
  label: PrintedLabel,
  box: Box,
  {groupName, locale}: SheetOptions,
): void {
  const content = insetBox(
    box,
    HORIZONTAL_PADDING,
    Math.max(
      MIN_VERTICAL_PADDING,
      (box.height - MAX_QR_SIZE - CAPTION_HEIGHT) / 2,
    ),
  );
  const qrSize = content.height - CAPTION_HEIGHT;
  drawCode(document, label, {...content, width: qrSize});

  const footerLines = [groupName, SHEET_TEXT[locale].labelInstruction];
  const nameBox = {
    x: content.x + qrSize + HORIZONTAL_PADDING,
    y: content.y,
    width: content.width - qrSize - HORIZONTAL_PADDING,
    height: content.height - footerLines.length * FOOTER_LINE_HEIGHT,
  };
  drawText(document, label.itemName, nameBox, {
    weight: 'bold',
    minSize: 7,
    maxSize: 13,
  });
  footerLines.forEach((text, lineIndex) =>
    drawText(
      document,
      text,
      {
        ...nameBox,
        y: nameBox.y + nameBox.height + lineIndex * FOOTER_LINE_HEIGHT,
        height: FOOTER_LINE_HEIGHT,
      },
      {
        weight: 'regular',
        minSize: 6,
        maxSize: 7,
        color: PRINT_COLORS.secondaryText,
      },
    ),
  );
}

/** startPosition is the 1-based position of the first label on the first page. */
export function renderLabelSheet(
  labels: PrintedLabel[],
  options: SheetOptions & {startPosition: number},
): Promise<Buffer> {
  return renderSheet({
    ...options,
    title: SHEET_TEXT[options.locale].labelsTitle,
    grid: LABEL_STOCKS[options.paperSize],
    entries: labels,
    skippedCellCount: options.startPosition - 1,
    drawCell: (document, label, box) =>
      drawLabel(document, label, box, options),
  });
}
