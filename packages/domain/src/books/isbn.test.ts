import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {convertToIsbn13, parseIsbn} from './isbn';
import {isbnSchema} from './schemas';

const isbn10Arbitrary = fc
  .array(fc.integer({min: 0, max: 9}), {minLength: 9, maxLength: 9})
  .map(digits => {
    const sum = digits.reduce(
      (total, digit, index) => total + digit * (index + 1),
      0,
    );
    return digits.join('') + '0123456789X'[sum % 11];
  });

describe('parseIsbn', () => {
  test.each([
    ['080442957X', '080442957X'],
    ['0-8044-2957-x', '080442957X'],
    [' 978 0 306 40615 7 ', '9780306406157'],
    ['９７８ー０ー３０６ー４０６１５ー７', '9780306406157'],
    ['ISBN978-0-306-40615-7', '9780306406157'],
    ['ISBN-13: 978-0306406157', '9780306406157'],
    ['979-10-90636-07-1', '9791090636071'],
  ])('parses %j as %s', (text, expectedIsbn) => {
    expect(parseIsbn(text)).toBe(expectedIsbn);
    expect(isbnSchema.parse(text)).toBe(expectedIsbn);
  });

  test.each([
    ['a wrong ISBN-10 checksum', '0804429570'],
    ['a wrong ISBN-13 checksum', '9780306406158'],
    ['an EAN-13 of another product', '4901234567894'],
    ['a Japanese price barcode', '1920193004001'],
    ['X before the last character', '08044295X7'],
    ['X in an ISBN-13', '978080442957X'],
    ['9 characters', '306406152'],
    ['empty text', ''],
  ])('rejects %s', (_description, text) => {
    expect(parseIsbn(text)).toBeNull();
    expect(isbnSchema.safeParse(text).success).toBe(false);
  });

  test('accepts every valid ISBN and rejects every single-digit error', () => {
    fc.assert(
      fc.property(
        isbn10Arbitrary,
        fc.nat(),
        fc.integer({min: 1, max: 9}),
        (isbn10, position, increment) => {
          for (const isbn of [isbn10, convertToIsbn13(isbn10)]) {
            const digits = [...isbn];
            const index = position % (isbn.length - 1);
            digits[index] = String((Number(digits[index]) + increment) % 10);
            expect(parseIsbn(isbn)).toBe(isbn);
            expect(parseIsbn(digits.join(''))).toBeNull();
          }
        },
      ),
      {seed: 2108},
    );
  });
});

test('convertToIsbn13 maps both forms of a book to one value', () => {
  expect(convertToIsbn13('080442957X')).toBe('9780804429573');
  expect(convertToIsbn13('9780804429573')).toBe('9780804429573');
});
