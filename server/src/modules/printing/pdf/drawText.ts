import type {SheetFont} from './fonts';
import type {Box} from './geometry';
import {
  fitText,
  LINE_HEIGHT,
  measureLine,
  type FontRange,
  type Glyph,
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

function splitFontRuns(line: Glyph[]): {font: SheetFont; text: string}[] {
  const runs: {font: SheetFont; text: string}[] = [];
  for (const {font, character} of line) {
    const run = runs.at(-1);
    if (run?.font === font) {
      run.text += character;
    } else {
      runs.push({font, text: character});
    }
  }
  return runs;
}

/** Draws text inside box, centred vertically. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  box: Box,
  style: TextStyle,
): void {
  const {fontSize, lines} = fitText(text, box, style);
  const lineHeight = fontSize * LINE_HEIGHT;
  const top = box.y + (box.height - lines.length * lineHeight) / 2;
  document.fillColor(style.color ?? PRINT_COLORS.text).fontSize(fontSize);
  lines.forEach((line, lineIndex) => {
    const baseline = top + lineIndex * lineHeight + fontSize;
    const unusedWidth = box.width - measureLine(line) * fontSize;
    let x = box.x + (style.isCentered ? unusedWidth / 2 : 0);
    for (const run of splitFontRuns(line)) {
      document.font(run.font.bytes).text(run.text, x, baseline, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
      x += document.widthOfString(run.text);
    }
  });
}
