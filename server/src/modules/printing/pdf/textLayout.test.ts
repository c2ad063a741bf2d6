import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {fitText, LINE_HEIGHT} from './textLayout';
import {measureRun} from './textRuns';

const LABEL_BOX = {width: 86, height: 44};
const ONE_LINE_BOX = {width: 1000, height: 20};
const FONT_RANGE = {weight: 'bold', minSize: 7, maxSize: 13};

/** Each line's runs, joined from left to right. */
function getLineTexts(text) {
  return fitText(text, LABEL_BOX, FONT_RANGE).lines.map(({runs}) =>
    runs.map(run => run.text).join(''),
  );
}

function getRuns(text, weight = 'bold') {
  return fitText(text, ONE_LINE_BOX, {...FONT_RANGE, weight}).lines[0].runs;
}

describe('line breaking', () => {
  test.each([
    ['any script', 'grapheme', 100],
    ['contextual scripts', fc.constantFrom(...'سلامعبد١ (कर्मिகௌস্ত'), 20],
  ])('keeps text in %s inside the box', (_, unit, numRuns) => {
    fc.assert(
      fc.property(fc.string({unit, maxLength: 120, size: 'max'}), text => {
        const {fontSize, lines} = fitText(text, LABEL_BOX, FONT_RANGE);
        expect(fontSize).toBeGreaterThanOrEqual(FONT_RANGE.minSize);
        expect(lines.length * fontSize * LINE_HEIGHT).toBeLessThanOrEqual(
          LABEL_BOX.height,
        );
        for (const {runs} of lines) {
          const width = runs.reduce((sum, run) => sum + measureRun(run), 0);
          expect(width * fontSize).toBeLessThanOrEqual(LABEL_BOX.width + 1e-9);
        }
      }),
      {seed: 4, numRuns},
    );
  });

  test('reduces the font size before it breaks a word', () => {
    expect(getLineTexts('Spectrophotometer')).toEqual(['Spectrophotometer']);
  });

  test.each([
    ['長谷川 さくらこ', ['長谷川', 'さくらこ']],
    ['카메라 렌즈 세트함', ['카메라 렌즈', '세트함']],
    ['สมศักดิ์ ปิ่นแก้วกตัญญู', ['สมศักดิ์', 'ปิ่นแก้วกตัญญู']],
  ])('breaks %s only at a space', (text, expectedLines) => {
    expect(getLineTexts(text)).toEqual(expectedLines);
  });

  test('breaks a long Thai phrase between dictionary words', () => {
    expect(getLineTexts('คอมพิวเตอร์'.repeat(2))).toEqual([
      'คอมพิวเตอร์',
      'คอมพิวเตอร์',
    ]);
  });

  test('ends overflowing text with an ellipsis in its writing direction', () => {
    expect(getLineTexts('図'.repeat(120)).at(-1)).toMatch(/^図+…$/);
    expect(getLineTexts('س'.repeat(120)).at(-1)).toMatch(/^…س+$/);
  });
});

describe('font selection', () => {
  test.each([
    ['ŁřğİΩЖ', 'Noto Sans'],
    ['द्विवेदी', 'Noto Sans'],
    ['髙橋ｶﾒﾗ①', 'Noto Sans JP'],
    ['王张伟', 'Noto Sans SC'],
    ['김민준', 'Noto Sans KR'],
    ['مُحَمَّد', 'Noto Sans Arabic'],
    ['שָׂרָה', 'Noto Sans Hebrew'],
    ['น้ำผึ้ง', 'Noto Sans Thai'],
    ['সৌমিত্র', 'Noto Sans Bengali'],
    ['கார்த்திக்', 'Noto Sans Tamil'],
  ])(
    'shapes %s as one run of %s without a missing glyph',
    (text, expectedFamilyName) => {
      for (const weight of ['regular', 'bold']) {
        const fonts = getRuns(text, weight).map(({font}) => font.metrics);
        expect(fonts.map(({familyName}) => familyName)).toEqual([
          expectedFamilyName,
        ]);
        expect(fonts[0].layout(text).glyphs.map(({id}) => id)).not.toContain(0);
      }
    },
  );

  test('removes emoji and control characters', () => {
    expect(getLineTexts('Tent ⛺\n👨‍👩‍👧 XL🏕️ 1️⃣')).toEqual(['Tent XL 1']);
  });

  test('keeps the zero-width non-joiner of a Persian name', () => {
    const name = 'علی\u200cرضا';
    expect(getRuns(name).map(({text}) => text)).toEqual([name]);
  });
});

describe('bidirectional order', () => {
  const [muhammad, ali, sarah] = ['محمد', 'علي', 'שרה'];
  const [arabicOne, arabicTwo] = ['\u0661', '\u0662'];

  test.each([
    ['right-to-left words', `${muhammad} ${ali}`, [ali, ' ', muhammad]],
    ['mirrored brackets', `${sarah} (4B)`, ['(', '4B', ')', ' ', sarah]],
    [
      'Arabic-Indic digits',
      `${ali} ${arabicOne}${arabicTwo}`,
      [arabicOne, arabicTwo, ' ', ali],
    ],
    [
      'Latin inside Arabic',
      `${muhammad} EOS 90D ${ali}`,
      [ali, ' ', 'EOS 90D', ' ', muhammad],
    ],
    [
      'Arabic inside Latin',
      `A ${muhammad} ${ali} B`,
      ['A ', ali, ' ', muhammad, ' B'],
    ],
  ])('orders the runs of %s from left to right', (_, text, expectedRuns) => {
    expect(getRuns(text).map(run => run.text)).toEqual(expectedRuns);
  });
});
