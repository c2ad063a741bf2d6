import {LineBreaker} from 'linebreak';
import {selectFont, type FontWeight, type SheetFont} from './fonts';
import type {Box} from './geometry';

/** As a multiple of the font size. */
export const LINE_HEIGHT = 1.25;
const FONT_SIZE_STEP = 0.5;

export interface Glyph {
  character: string;
  font: SheetFont;
  /** As a multiple of the font size, without kerning. */
  advance: number;
}

export interface FontRange {
  weight: FontWeight;
  minSize: number;
  maxSize: number;
}

export interface TextLayout {
  fontSize: number;
  lines: Glyph[][];
}

/** Removes emoji and invisible characters, which the fonts cannot draw, and collapses white space. */
function sanitizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\p{Emoji_Presentation}\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function createGlyphs(text: string, weight: FontWeight): Glyph[] {
  return Array.from(text).flatMap(character => {
    const codePoint = character.codePointAt(0) ?? 0;
    const font = selectFont(codePoint, weight);
    const {id, advanceWidth} = font.metrics.glyphForCodePoint(codePoint);
    const isMissingPictograph =
      id === 0 && /\p{Extended_Pictographic}/u.test(character);
    return isMissingPictograph
      ? []
      : {character, font, advance: advanceWidth / font.metrics.unitsPerEm};
  });
}

/** A trailing space has no width. */
export function measureLine(glyphs: Glyph[]): number {
  const visibleGlyphs =
    glyphs.at(-1)?.character === ' ' ? glyphs.slice(0, -1) : glyphs;
  return visibleGlyphs.reduce((width, glyph) => width + glyph.advance, 0);
}

/** A word wider than maxWidth is broken between glyphs. */
function wrapWords(words: Glyph[][], maxWidth: number): Glyph[][] {
  const segments = words.flatMap(word =>
    measureLine(word) > maxWidth ? word.map(glyph => [glyph]) : [word],
  );
  const lines: Glyph[][] = [];
  for (const segment of segments) {
    const line = lines.at(-1);
    if (line && measureLine([...line, ...segment]) <= maxWidth) {
      line.push(...segment);
    } else {
      lines.push([...segment]);
    }
  }
  return lines;
}

function appendEllipsis(
  line: Glyph[],
  maxWidth: number,
  weight: FontWeight,
): Glyph[] {
  const glyphs = [...line, ...createGlyphs('…', weight)];
  while (glyphs.length > 1 && measureLine(glyphs) > maxWidth) {
    glyphs.splice(-2, 1);
  }
  return glyphs;
}

/**
 * Selects the largest font size at which text fits box without breaking a word.
 * At minSize, words are broken and the overflow is replaced with an ellipsis.
 */
export function fitText(
  text: string,
  box: Pick<Box, 'width' | 'height'>,
  {weight, minSize, maxSize}: FontRange,
): TextLayout {
  const words = Array.from(new LineBreaker(sanitizeText(text)), ({substring}) =>
    createGlyphs(substring, weight),
  );
  const maxWordWidth = Math.max(0, ...words.map(measureLine));
  const getMaxLineCount = (fontSize: number): number =>
    Math.floor(box.height / (fontSize * LINE_HEIGHT));

  for (let fontSize = maxSize; fontSize > minSize; fontSize -= FONT_SIZE_STEP) {
    if (maxWordWidth * fontSize <= box.width) {
      const lines = wrapWords(words, box.width / fontSize);
      if (lines.length <= getMaxLineCount(fontSize)) {
        return {fontSize, lines};
      }
    }
  }

  const maxWidth = box.width / minSize;
  const allLines = wrapWords(words, maxWidth);
  const lines = allLines.slice(0, getMaxLineCount(minSize));
  if (lines.length < allLines.length) {
    lines.push(appendEllipsis(lines.pop() ?? [], maxWidth, weight));
  }
  return {fontSize: minSize, lines};
}
