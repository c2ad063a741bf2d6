import {formatCode} from '@lendcrate/domain';
import QRCode from 'qrcode';
import {drawText, PRINT_COLORS} from './drawText';
import {insetBox, POINTS_PER_MM, type Box} from './geometry';

/** The height below a QR code that its quiet zone and its typed form occupy. */
export const CAPTION_HEIGHT = 4.6 * POINTS_PER_MM;
const CAPTION_TOP_MARGIN = 1 * POINTS_PER_MM;
const CAPTION_OVERHANG = 1.5 * POINTS_PER_MM;

export interface PrintedCode {
  url: string;
  code: string;
}

function drawQrCode(document: PDFKit.PDFDocument, url: string, box: Box): void {
  const {modules} = QRCode.create(url, {errorCorrectionLevel: 'M'});
  document
    .save()
    .translate(box.x, box.y)
    .scale(box.width / modules.size);
  for (let row = 0; row < modules.size; row++) {
    let runLength = 0;
    for (let column = 0; column <= modules.size; column++) {
      if (column < modules.size && modules.get(row, column)) {
        runLength++;
      } else if (runLength > 0) {
        document.rect(column - runLength, row, runLength, 1);
        runLength = 0;
      }
    }
  }
  // A single fill avoids anti-aliased seams between adjacent modules.
  document.fill(PRINT_COLORS.text).restore();
}

/** Draws url as a QR code of side box.width, and code in the CAPTION_HEIGHT below it. */
export function drawCode(
  document: PDFKit.PDFDocument,
  {url, code}: PrintedCode,
  box: Box,
): void {
  drawQrCode(document, url, box);
  drawText(
    document,
    formatCode(code),
    {
      ...insetBox(box, -CAPTION_OVERHANG, 0),
      y: box.y + box.width + CAPTION_TOP_MARGIN,
      height: CAPTION_HEIGHT - CAPTION_TOP_MARGIN,
    },
    {weight: 'bold', minSize: 5, maxSize: 8, isCentered: true},
  );
}
