import {describe, expect, test} from 'vitest';
import {getRemainingIdleMs} from './idleTimeout';
import {
  buildCardUrl,
  buildInvitationUrl,
  buildItemUrl,
  formatCode,
} from './links';
import {parseScannedCode} from './scannedCodes';
import {typedInvitationSchema} from './schemas';

const ITEM_CODE = '7K2M9QX401';
const TOKEN = 'ABCD2345EFGH6789';

describe('parseScannedCode', () => {
  test.each([
    'https://lend.example.org',
    'http://192.168.1.20:3000',
    'http://[::1]:3000',
    'https://example.org/school/app',
  ])('reads every link built for %s', serverUrl => {
    expect(
      [
        buildItemUrl(serverUrl, ITEM_CODE),
        buildCardUrl(`${serverUrl}/`, TOKEN),
        buildInvitationUrl(serverUrl, TOKEN),
      ].map(parseScannedCode),
    ).toEqual([
      {kind: 'item', code: ITEM_CODE, serverUrl},
      {kind: 'card', code: TOKEN, serverUrl},
      {kind: 'invitation', code: TOKEN, serverUrl},
    ]);
  });

  test.each([
    [' 7k2m9-qx4ol\n', 'item', ITEM_CODE],
    ['７Ｋ２Ｍ９ー　ＱＸ４０１', 'item', ITEM_CODE],
    ['abcd 2345-efgh 6789', 'token', TOKEN],
    [`lendcrate://card#${TOKEN}`, 'card', TOKEN],
    [`LENDCRATE://I/${ITEM_CODE.toLowerCase()}`, 'item', ITEM_CODE],
  ])('reads %j as %s', (input, kind, code) => {
    expect(parseScannedCode(input)).toEqual({kind, code, serverUrl: null});
  });

  test('separates ISBNs from other barcodes', () => {
    expect(
      ['0-8044-2957-x', '9780804429573', '4901234567894', '1920193007008'].map(
        parseScannedCode,
      ),
    ).toEqual([
      {kind: 'isbn', isbn: '080442957X'},
      {kind: 'isbn', isbn: '9780804429573'},
      {kind: 'productBarcode'},
      {kind: 'productBarcode'},
    ]);
  });

  test.each([
    '',
    'https://example.org/',
    'WIFI:S:School;T:WPA;P:secret;;',
    `https://lend.example.org@other.example/app/card#${TOKEN}`,
    `https://example.org/?next=/app/i/${ITEM_CODE}`,
    `ftp://example.org/app/i/${ITEM_CODE}`,
    `https://example.org/app/i/${TOKEN}`,
    `https://example.org/app/card#${ITEM_CODE}`,
    'UUUUUUUUUU',
  ])('classifies %j as unknown', input => {
    expect(parseScannedCode(input)).toEqual({kind: 'unknown'});
  });
});

test('typedInvitationSchema accepts an invitation link or code and refuses a card link', () => {
  expect(
    [
      buildInvitationUrl('https://example.org', TOKEN),
      formatCode(TOKEN),
      buildCardUrl('https://example.org', TOKEN),
    ].map(token => typedInvitationSchema.safeParse({token}).data?.token),
  ).toEqual([TOKEN, TOKEN, undefined]);
});

test('formatCode groups item codes by 5 and tokens by 4', () => {
  expect(formatCode(ITEM_CODE)).toBe('7K2M9-QX401');
  expect(formatCode(TOKEN)).toBe('ABCD-2345-EFGH-6789');
});

test.each([
  [0, false, 120_000],
  [119_000, false, 1000],
  [120_000, false, 0],
  [-3_600_000, false, 0],
  [900_000, true, 120_000],
  [1_020_000, true, 0],
])(
  'getRemainingIdleMs after %i ms with isInCheckout %s is %i',
  (elapsedMs, isInCheckout, expectedMs) => {
    expect(
      getRemainingIdleMs(
        {lastActivityMs: 1e12, isInCheckout},
        1e12 + elapsedMs,
      ),
    ).toBe(expectedMs);
  },
);
