import {isRightToLeftLevel, type Grapheme} from './textSegmentation';

/** Consecutive graphemes that fontkit shapes in one call. */
export type TextRun = Grapheme;

/** Scripts in which a letter's width depends on its neighbours. */
const CONTEXTUAL_SCRIPT_PATTERN =
  /[\p{scx=Arabic}\p{sc=Devanagari}\p{sc=Bengali}\p{sc=Tamil}]/u;

/**
 * fontkit takes a run's script and direction from its first letter. Graphemes whose bidiLevel has the
 * other direction, such as Arabic-Indic digits or punctuation in Hebrew, are therefore runs of their own.
 */
function canExtendRun(
  run: TextRun,
  {text, font, bidiLevel}: Grapheme,
): boolean {
  return (
    run.font === font &&
    run.bidiLevel === bidiLevel &&
    font.isRightToLeft === isRightToLeftLevel(bidiLevel) &&
    CONTEXTUAL_SCRIPT_PATTERN.test(run.text) ===
      CONTEXTUAL_SCRIPT_PATTERN.test(text)
  );
}

/** Returns the runs in logical order. */
export function splitRuns(graphemes: Grapheme[]): TextRun[] {
  const runs: TextRun[] = [];
  for (const grapheme of graphemes) {
    const run = runs.at(-1);
    if (run && canExtendRun(run, grapheme)) {
      run.text += grapheme.text;
    } else {
      runs.push({...grapheme});
    }
  }
  return runs;
}

/** Orders one line's runs from left to right by rule L2 of the Unicode bidirectional algorithm. */
export function reorderRuns(runs: TextRun[], baseLevel = 0): TextRun[] {
  const index = runs.findIndex(({bidiLevel}) => bidiLevel === baseLevel);
  const run = runs[index];
  if (!run) {
    return runs.length > 0 ? reorderRuns(runs, baseLevel + 1) : [];
  }
  const precedingRuns = reorderRuns(runs.slice(0, index), baseLevel);
  const followingRuns = reorderRuns(runs.slice(index + 1), baseLevel);
  return isRightToLeftLevel(baseLevel)
    ? [...followingRuns, run, ...precedingRuns]
    : [...precedingRuns, run, ...followingRuns];
}

/** Returns the width as a multiple of the font size. Only contextual scripts are shaped; others omit kerning. */
export function measureRun({text, font: {metrics}}: TextRun): number {
  const advanceWidth = CONTEXTUAL_SCRIPT_PATTERN.test(text)
    ? metrics.layout(text).advanceWidth
    : metrics
        .glyphsForString(text)
        .reduce((width, glyph) => width + glyph.advanceWidth, 0);
  return advanceWidth / metrics.unitsPerEm;
}
