import createBidi from 'bidi-js';
import {LineBreaker} from 'linebreak';
import {
  createFontSelector,
  hasGlyph,
  type FontWeight,
  type SheetFont,
} from './fonts';

/** A base character with its combining marks. */
export interface Grapheme {
  text: string;
  font: SheetFont;
  /** The embedding level of the Unicode bidirectional algorithm. An odd level is right-to-left. */
  bidiLevel: number;
}

export interface Paragraph {
  /** In logical order. A line can break between any two of them. */
  words: Grapheme[][];
  isRightToLeft: boolean;
}

/** Text between spaces up to these lengths is one name or Korean word, so no line breaks inside it. */
const MAX_UNBROKEN_LENGTH = 6;
const MAX_UNBROKEN_THAI_LENGTH = 20;

const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter('en', {granularity: 'grapheme'});
const thaiWordSegmenter = new Intl.Segmenter('th', {granularity: 'word'});

/**
 * Removes emoji and invisible characters, which the fonts cannot draw, and collapses white space.
 * U+200C and U+200D stay after Arabic and Indic letters, whose shapes they select.
 */
function sanitizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(
      /([\p{sc=Arabic}\p{sc=Devanagari}\p{sc=Bengali}\p{sc=Tamil}]\p{Join_Control})|[\p{Emoji_Presentation}\p{Default_Ignorable_Code_Point}]/gu,
      '$1',
    )
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function splitSegments(text: string, segmenter: Intl.Segmenter): string[] {
  return Array.from(segmenter.segment(text), ({segment}) => segment);
}

/** LineBreaker has no dictionary for Thai, which is written without spaces. */
function splitThaiPhrase(phrase: string): string[] {
  const letters = phrase.trimEnd();
  const leadingWords =
    letters.length > MAX_UNBROKEN_THAI_LENGTH
      ? splitSegments(letters, thaiWordSegmenter).slice(0, -1)
      : [];
  return [...leadingWords, phrase.slice(leadingWords.join('').length)];
}

/** Splits sanitized text at its line break opportunities. Each word keeps its trailing space. */
function splitWords(text: string): string[] {
  const phrases: string[][] = [[]];
  for (const {substring} of new LineBreaker(text)) {
    phrases.at(-1)?.push(substring);
    if (substring.endsWith(' ')) {
      phrases.push([]);
    }
  }
  return phrases.flatMap(words => {
    const phrase = words.join('');
    if (/\p{sc=Thai}/u.test(phrase)) {
      return splitThaiPhrase(phrase);
    }
    return phrase.trimEnd().length <= MAX_UNBROKEN_LENGTH ? phrase : words;
  });
}

export function isRightToLeftLevel(bidiLevel: number): boolean {
  return bidiLevel % 2 === 1;
}

/** Mirrors a bracket in right-to-left text, and omits a pictograph or mark that font lacks. */
function getDrawnText({text, font, bidiLevel}: Grapheme): string {
  const mirroredText =
    isRightToLeftLevel(bidiLevel) && bidi.getMirroredCharacter(text);
  return (
    mirroredText ||
    text.replace(/[\p{Extended_Pictographic}\p{Me}]/gu, character =>
      hasGlyph(font, character) ? character : '',
    )
  );
}

export function segmentText(rawText: string, weight: FontWeight): Paragraph {
  const text = sanitizeText(rawText);
  const selectFont = createFontSelector(text, weight);
  const {levels, paragraphs} = bidi.getEmbeddingLevels(text);
  let offset = 0;
  const words = splitWords(text).map(word =>
    splitSegments(word, graphemeSegmenter).flatMap(segment => {
      const grapheme = {
        text: segment,
        font: selectFont(segment),
        bidiLevel: levels[offset] ?? 0,
      };
      offset += segment.length;
      grapheme.text = getDrawnText(grapheme);
      return grapheme.text ? grapheme : [];
    }),
  );
  return {
    words: words.filter(({length}) => length > 0),
    isRightToLeft: isRightToLeftLevel(paragraphs[0]?.level ?? 0),
  };
}
