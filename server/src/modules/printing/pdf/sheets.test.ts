import {
  buildCardUrl,
  buildItemUrl,
  CROCKFORD_ALPHABET,
  formatCode,
} from '@lendcrate/domain';
import fc from 'fast-check';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {decodeQrCodes, renderPdfPages} from '../../../../../test/support/pdf';
import {insetBox, POINTS_PER_MM} from './geometry';
import {renderCardSheet} from './renderCardSheet';
import {renderLabelSheet} from './renderLabelSheet';

const PUBLIC_URL = 'https://lending.northfield-primary.example.org';
const NAMES = [
  'Tripod',
  'Łukasz Dvořák-Çağlar İnan',
  '髙橋 さくら',
  'ハリー・ポッターと賢者の石（携帯版）Łódź',
  'Manfrotto 055 carbon fibre tripod with ball head, quick-release plate and padded bag',
  'W'.repeat(120),
  '図'.repeat(120),
  'س'.repeat(120),
  'كاميرا Canon EOS 90D رقم ١٢٣ (سوداء)',
  'கார்த்திக் சுப்பிரமணியன்',
  '김민준 张伟 สมศักดิ์',
];

// Expected positions in millimetres, independent of the renderer's grid arithmetic.
const TEMPLATES = {
  a4: {
    pageSize: [210, 297],
    labels: {
      left: 7.21,
      top: 15.15,
      pitch: 66.04,
      width: 63.5,
      height: 38.1,
      columnCount: 3,
      cellCount: 21,
    },
    cards: {
      left: 19.4,
      top: 40.54,
      pitch: 85.6,
      width: 85.6,
      height: 53.98,
      columnCount: 2,
      cellCount: 8,
    },
  },
  letter: {
    pageSize: [215.9, 279.4],
    labels: {
      left: 4.76,
      top: 12.7,
      pitch: 69.85,
      width: 66.68,
      height: 25.4,
      columnCount: 3,
      cellCount: 30,
    },
    cards: {
      left: 22.35,
      top: 31.74,
      pitch: 85.6,
      width: 85.6,
      height: 53.98,
      columnCount: 2,
      cellCount: 8,
    },
  },
};

/** The first code consists of the widest character. */
function createCodes(count, length) {
  const codeArbitrary = fc.string({
    unit: fc.constantFrom(...CROCKFORD_ALPHABET),
    minLength: length,
    maxLength: length,
  });
  return [
    'W'.repeat(length),
    ...fc.sample(codeArbitrary, {seed: 4, numRuns: count - 1}),
  ];
}

function createLabels(count) {
  return createCodes(count, 10).map((code, index) => ({
    code,
    url: buildItemUrl(PUBLIC_URL, code),
    itemName: NAMES[index % NAMES.length],
  }));
}

function listCellBoxes(template) {
  return Array.from({length: template.cellCount}, (_, index) => ({
    x:
      (template.left + (index % template.columnCount) * template.pitch) *
      POINTS_PER_MM,
    y:
      (template.top +
        Math.floor(index / template.columnCount) * template.height) *
      POINTS_PER_MM,
    width: template.width * POINTS_PER_MM,
    height: template.height * POINTS_PER_MM,
  }));
}

/** Decodes each cell separately, so a code that crosses a cell edge yields null. */
async function decodeCells(pages, template) {
  const texts = [];
  for (const page of pages) {
    for (const box of listCellBoxes(template)) {
      const [text = null] = await decodeQrCodes(await page.cropImage(box));
      texts.push(text);
    }
  }
  return texts;
}

async function countDarkPixels(image) {
  const pixels = await sharp(image).removeAlpha().greyscale().raw().toBuffer();
  return pixels.reduce((count, value) => count + Number(value < 200), 0);
}

describe.each([
  {paperSize: 'a4', locale: 'ja', cardHeading: '会員カード'},
  {paperSize: 'letter', locale: 'en', cardHeading: 'Membership card'},
])('$paperSize sheets in $locale', ({paperSize, locale, cardHeading}) => {
  const options = {paperSize, locale, groupName: NAMES[4]};
  const template = TEMPLATES[paperSize];

  test('every code of a 24-card sheet decodes inside its own card', async () => {
    const cards = createCodes(24, 16).map((code, index) => ({
      code,
      url: buildCardUrl(PUBLIC_URL, code),
      cardLabel: NAMES[index % NAMES.length].slice(0, 80),
    }));
    const pages = await renderPdfPages(await renderCardSheet(cards, options));

    expect(await decodeCells(pages, template.cards)).toEqual(
      cards.map(card => card.url),
    );
    expect(pages[0].width / POINTS_PER_MM).toBeCloseTo(template.pageSize[0], 1);
    expect(pages[0].height / POINTS_PER_MM).toBeCloseTo(
      template.pageSize[1],
      1,
    );
    const text = pages.map(page => page.text).join('\n');
    for (const expectedText of [
      cardHeading,
      'Łukasz',
      'İnan',
      '髙橋',
      ...cards.map(card => formatCode(card.code)),
    ]) {
      expect(text).toContain(expectedText);
    }
  });

  test('every code of a three-page label sheet decodes inside its own label, from startPosition', async () => {
    const labels = createLabels(3 * template.labels.cellCount - 4);
    const pages = await renderPdfPages(
      await renderLabelSheet(labels, {...options, startPosition: 5}),
    );

    expect(await decodeCells(pages, template.labels)).toEqual([
      ...Array(4).fill(null),
      ...labels.map(label => label.url),
    ]);
    const text = pages.map(page => page.text).join('\n');
    for (const label of labels) {
      expect(text).toContain(formatCode(label.code));
    }
  });

  test('draws nothing outside a label or within 1 mm of its edge', async () => {
    const [page] = await renderPdfPages(
      await renderLabelSheet(createLabels(template.labels.cellCount), {
        ...options,
        startPosition: 1,
      }),
    );
    let innerPixelCount = 0;
    for (const box of listCellBoxes(template.labels)) {
      innerPixelCount += await countDarkPixels(
        await page.cropImage(insetBox(box, POINTS_PER_MM, POINTS_PER_MM)),
      );
    }

    expect(innerPixelCount).toBeGreaterThan(0);
    expect(await countDarkPixels(await page.cropImage())).toBe(innerPixelCount);
  });
});

test('renders names in any script without an exception', async () => {
  const names = [
    ...fc.sample(fc.string({unit: 'binary', maxLength: 60}), {
      seed: 4,
      numRuns: 40,
    }),
    ...fc.sample(fc.string({unit: 'grapheme-composite', maxLength: 60}), {
      seed: 4,
      numRuns: 40,
    }),
    ...[
      '📷',
      'प्रिया शर्मा',
      'محمد',
      '김민준',
      'Z̴̢a̷l̶g̵o̴',
      '\u0301',
      '__proto__',
      'constructor',
    ],
  ];
  const labels = createLabels(names.length).map((label, index) => ({
    ...label,
    itemName: names[index],
  }));
  const pdfBytes = await renderLabelSheet(labels, {
    groupName: '📷',
    paperSize: 'letter',
    locale: 'en',
    startPosition: 1,
  });
  expect(await renderPdfPages(pdfBytes)).toHaveLength(3);
});
