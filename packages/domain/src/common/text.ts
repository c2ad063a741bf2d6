export const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const ITEM_CODE_LENGTH = 10;
/** Length of card and invitation tokens. */
export const TOKEN_CODE_LENGTH = 16;

/** The form in which keywords, hashtags and names are compared. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Canonical Crockford base32: ignores case, width, hyphens and spaces; O is 0, and I and L are 1. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015\u2212\u30fc]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** PostgreSQL text cannot hold NUL characters or unpaired surrogates. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}
