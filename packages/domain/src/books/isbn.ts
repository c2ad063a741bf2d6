const LABEL_PATTERN = /^\s*ISBN(-1[03](?=[:\s]))?\s*:?/;
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u2212\u30fc]/g;

/** Removes an "ISBN" label and separators, narrows full-width characters and upper-cases X. Does not validate. */
export function normalizeIsbn(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(LABEL_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '');
}

function calculateWeightedSum(
  digits: string,
  getWeight: (index: number) => number,
): number {
  return [...digits].reduce(
    (sum, digit, index) =>
      sum + (digit === 'X' ? 10 : Number(digit)) * getWeight(index),
    0,
  );
}

/** Appends the EAN-13 check digit to 12 digits. */
function appendCheckDigit(digits: string): string {
  const sum = calculateWeightedSum(digits, index => (index % 2 === 0 ? 1 : 3));
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

function isIsbn10(isbn: string): boolean {
  return (
    /^\d{9}[\dX]$/.test(isbn) &&
    calculateWeightedSum(isbn, index => 10 - index) % 11 === 0
  );
}

function isIsbn13(isbn: string): boolean {
  return (
    /^97[89]\d{10}$/.test(isbn) && appendCheckDigit(isbn.slice(0, 12)) === isbn
  );
}

/** Returns the stored form of an ISBN-10 or ISBN-13, or null if its length, prefix or checksum is invalid. */
export function parseIsbn(text: string): string | null {
  const isbn = normalizeIsbn(text);
  return isIsbn10(isbn) || isIsbn13(isbn) ? isbn : null;
}

/** Returns the form in which ISBNs are compared. isbn is a result of parseIsbn. */
export function convertToIsbn13(isbn: string): string {
  return isbn.length === 13 ? isbn : appendCheckDigit(`978${isbn.slice(0, 9)}`);
}
