import {normalizeIsbn, parseIsbn} from '../books/isbn';
import {unwrapTextLiteral} from './formulas';
import {createParseFailure, type ParseResult} from './parseResult';

const MAX_CELL_LENGTH = 60;

const FAILURE_REASONS = {
  isbn_digits_lost:
    'was saved as a number and the spreadsheet dropped digits; format the column as text and enter it again',
  isbn_wrong_length: 'does not have 10 or 13 digits',
  isbn_wrong_prefix: 'has 13 digits but not the prefix 978 or 979',
  isbn_wrong_checksum: 'fails its checksum',
};

function createIsbnFailure(
  code: keyof typeof FAILURE_REASONS,
  value: string,
): ParseResult<string> {
  return createParseFailure(code, `isbn "${value}" ${FAILURE_REASONS[code]}`, {
    value,
  });
}

/** Undoes the lossless number formats: `….0`, thousands separators, and an exponent after all 13 digits. */
function removeNumberFormat(text: string): string {
  return /^\d{1,3}([.,]\d{3})+$/.test(text)
    ? text.replace(/\D/g, '')
    : text
        .replace(/^(\d+)[.,]0{1,2}$/, '$1')
        .replace(/^(\d)[.,](\d{12})E\+?12$/, '$1$2');
}

/** Parses an ISBN that may have passed through a spreadsheet's number format. Each failure names its cause. */
export function parseIsbnCell(text: string): ParseResult<string> {
  const value = unwrapTextLiteral(text).slice(0, MAX_CELL_LENGTH);
  const digits = removeNumberFormat(normalizeIsbn(value));
  // 9.78031E+12 becomes 9780310000000 when it is saved again, and one in ten of those passes the checksum.
  if (/^[\d.,]+E\+?\d+$/.test(digits) || /^\d{6}0{7}$/.test(value)) {
    return createIsbnFailure('isbn_digits_lost', value);
  }
  const paddedDigits = /^\d{7,8}[\dX]$/.test(digits)
    ? digits.padStart(10, '0')
    : digits;
  const isbn = parseIsbn(paddedDigits);
  if (isbn) {
    return {value: isbn};
  }
  if (/^(\d{9}[\dX]|97[89]\d{10})$/.test(paddedDigits)) {
    return createIsbnFailure('isbn_wrong_checksum', value);
  }
  return createIsbnFailure(
    /^\d{13}$/.test(digits) ? 'isbn_wrong_prefix' : 'isbn_wrong_length',
    value,
  );
}

/** The hyphen makes a spreadsheet keep the ISBN as text. */
export function formatIsbnCell(isbn: string): string {
  const prefixLength = isbn.length === 13 ? 3 : 1;
  return `${isbn.slice(0, prefixLength)}-${isbn.slice(prefixLength)}`;
}
