import type {FontWeight} from './fonts';
import type {Box} from './geometry';
import {measureRun, reorderRuns, splitRuns, type TextRun} from './textRuns';
import {segmentText, type Grapheme} from './textSegmentation';

/** As a multiple of the font size. */
export const LINE_HEIGHT = 1.25;
const FONT_SIZE_STEP = 0.5;

export interface FontRange {
  weight: FontWeight;
  minSize: number;
  maxSize: number;
}

export interface TextLayout {
  fontSize: number;
  isRightToLeft: boolean;
  /** runs are ordered from left to right, and width is in points. */
  lines: {runs: TextRun[]; width: number}[];
}

/** A word or a line. Its widths are multiples of the font size. */
interface Span {
  graphemes: Grapheme[];
  /** Excludes trailing spaces. */
  width: number;
  trailingSpaceWidth: number;
}

function trimTrailingSpaces(graphemes: Grapheme[]): Grapheme[] {
  return graphemes.slice(
    0,
    graphemes.findLastIndex(({text}) => text !== ' ') + 1,
  );
}

function measureGraphemes(graphemes: Grapheme[]): number {
  return splitRuns(graphemes).reduce((sum, run) => sum + measureRun(run), 0);
}

function createSpan(graphemes: Grapheme[]): Span {
  const visibleGraphemes = trimTrailingSpaces(graphemes);
  return {
    graphemes,
    width: measureGraphemes(visibleGraphemes),
    trailingSpaceWidth: measureGraphemes(
      graphemes.slice(visibleGraphemes.length),
    ),
  };
}

/** Splits word between graphemes into spans no wider than maxWidth. */
function* breakWord(word: Span, maxWidth: number): Generator<Span> {
  if (word.width <= maxWidth) {
    yield word;
    return;
  }
  let span = createSpan([]);
  for (const grapheme of word.graphemes) {
    const extendedSpan = createSpan([...span.graphemes, grapheme]);
    if (extendedSpan.width <= maxWidth || span.graphemes.length === 0) {
      span = extendedSpan;
    } else {
      yield span;
      span = createSpan([grapheme]);
    }
  }
  yield span;
}

/** Returns at most maxLineCount + 1 lines. */
function wrapWords(
  words: Span[],
  maxWidth: number,
  maxLineCount: number,
): Span[] {
  const lines: Span[] = [];
  for (const word of words) {
    for (const span of breakWord(word, maxWidth)) {
      const line = lines.at(-1);
      const width = line
        ? line.width + line.trailingSpaceWidth + span.width
        : Infinity;
      if (line && width <= maxWidth) {
        lines[lines.length - 1] = {
          ...span,
          graphemes: [...line.graphemes, ...span.graphemes],
          width,
        };
      } else if (lines.push(span) > maxLineCount) {
        return lines;
      }
    }
  }
  return lines;
}

function truncateLine(
  {graphemes}: Span,
  ellipsis: Grapheme[],
  maxWidth: number,
): Span {
  for (let length = graphemes.length; ; length--) {
    const line = createSpan([
      ...trimTrailingSpaces(graphemes.slice(0, length)),
      ...ellipsis,
    ]);
    if (line.width <= maxWidth || length === 0) {
      return line;
    }
  }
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
  const {words, isRightToLeft} = segmentText(text, weight);
  const spans = words.map(createSpan);
  const maxWordWidth = Math.max(0, ...spans.map(({width}) => width));
  const getMaxLineCount = (fontSize: number): number =>
    Math.floor(box.height / (fontSize * LINE_HEIGHT));
  const createLayout = (fontSize: number, lines: Span[]): TextLayout => ({
    fontSize,
    isRightToLeft,
    lines: lines.map(({graphemes, width}) => ({
      runs: reorderRuns(splitRuns(trimTrailingSpaces(graphemes))),
      width: width * fontSize,
    })),
  });

  for (let fontSize = maxSize; fontSize > minSize; fontSize -= FONT_SIZE_STEP) {
    if (maxWordWidth * fontSize <= box.width) {
      const maxLineCount = getMaxLineCount(fontSize);
      const lines = wrapWords(spans, box.width / fontSize, maxLineCount);
      if (lines.length <= maxLineCount) {
        return createLayout(fontSize, lines);
      }
    }
  }

  const maxWidth = box.width / minSize;
  const maxLineCount = getMaxLineCount(minSize);
  const lines = wrapWords(spans, maxWidth, maxLineCount);
  const isOverflowing = lines.splice(maxLineCount).length > 0;
  const lastLine = isOverflowing && lines.pop();
  if (lastLine) {
    const ellipsis = segmentText('…', weight)
      .words.flat()
      .map(grapheme => ({...grapheme, bidiLevel: Number(isRightToLeft)}));
    lines.push(truncateLine(lastLine, ellipsis, maxWidth));
  }
  return createLayout(minSize, lines);
}
