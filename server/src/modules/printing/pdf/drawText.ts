import type {Box} from './geometry';
import {
  fitText,
  LINE_HEIGHT,
  type FontRange,
  type TextLayout,
} from './textLayout';

export const PRINT_COLORS = {
  text: '#000000',
  secondaryText: '#444444',
  primaryText: '#176cc1',
};

export interface TextStyle extends FontRange {
  color?: string;
  isCentered?: boolean;
}

/** The group name and the instruction repeat in every cell of a document. */
const layoutCaches = new WeakMap<PDFKit.PDFDocument, Map<string, TextLayout>>();

function getCachedLayout(
  document: PDFKit.PDFDocument,
  text: string,
  {width, height}: Box,
  style: FontRange,
): TextLayout {
  const cache = layoutCaches.get(document) ?? new Map<string, TextLayout>();
  const key = JSON.stringify([text, width, height, style]);
  const layout = cache.get(key) ?? fitText(text, {width, height}, style);
  layoutCaches.set(document, cache.set(key, layout));
  return layout;
}

/** Draws text inside box, centred vertically. Right-to-left lines align with the right edge of the widest one. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  box: Box,
  style: TextStyle,
): void {
  const {fontSize, isRightToLeft, lines} = getCachedLayout(
    document,
    text,
    box,
    style,
  );
  const lineHeight = fontSize * LINE_HEIGHT;
  const top = box.y + (box.height - lines.length * lineHeight) / 2;
  const maxLineWidth = Math.max(...lines.map(({width}) => width));
  document.fillColor(style.color ?? PRINT_COLORS.text).fontSize(fontSize);
  lines.forEach(({runs, width}, lineIndex) => {
    const baseline = top + lineIndex * lineHeight + fontSize;
    const indent = isRightToLeft ? maxLineWidth - width : 0;
    let x = box.x + (style.isCentered ? (box.width - width) / 2 : indent);
    for (const run of runs) {
      document.font(run.font.bytes).text(run.text, x, baseline, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
      x += document.widthOfString(run.text);
    }
  });
}
