import {parseIsbn} from '../books/isbn';
import {
  CROCKFORD_ALPHABET,
  ITEM_CODE_LENGTH,
  normalizeCode,
  TOKEN_CODE_LENGTH,
} from '../common/text';

export interface AppCode {
  /** A typed `token` is a card's or an invitation's; only the server can tell which. */
  kind: 'item' | 'card' | 'invitation' | 'token';
  code: string;
  /** The PUBLIC_URL in a link; null for a typed code and for the `lendcrate://` scheme. */
  serverUrl: string | null;
}

export type ScannedCode =
  | AppCode
  | {kind: 'isbn'; isbn: string}
  /** 13 digits that are not an ISBN, such as the price barcode of a Japanese book. */
  | {kind: 'productBarcode'}
  | {kind: 'unknown'};

const LINK_PATTERN =
  /^(?:(https?:\/\/[\w.:[\]-]+(?:\/[\w.~%-]+)*)\/app\/|lendcrate:\/\/)(i\/|card#|join#)([\w-]+)$/i;

const KINDS_BY_PATH: Record<string, AppCode['kind']> = {
  'i/': 'item',
  'card#': 'card',
  'join#': 'invitation',
};

function parseAppCode(
  kind: AppCode['kind'],
  text: string,
  serverUrl: string | null,
): AppCode | null {
  const code = normalizeCode(text);
  const isValid =
    code.length === (kind === 'item' ? ITEM_CODE_LENGTH : TOKEN_CODE_LENGTH) &&
    [...code].every(character => CROCKFORD_ALPHABET.includes(character));
  return isValid ? {kind, code, serverUrl} : null;
}

/** Classifies camera, keyboard or USB scanner input. A valid ISBN-10 takes precedence over an item code. */
export function parseScannedCode(input: string): ScannedCode {
  const text = input.normalize('NFKC').trim();
  const [, serverUrl = null, path = '', linkCode = ''] =
    LINK_PATTERN.exec(text) ?? [];
  const linkKind = KINDS_BY_PATH[path.toLowerCase()];
  if (linkKind) {
    return parseAppCode(linkKind, linkCode, serverUrl) ?? {kind: 'unknown'};
  }
  const isbn = parseIsbn(text);
  if (isbn) {
    return {kind: 'isbn', isbn};
  }
  if (/^\d{13}$/.test(text)) {
    return {kind: 'productBarcode'};
  }
  return (
    parseAppCode('item', text, null) ??
    parseAppCode('token', text, null) ?? {kind: 'unknown'}
  );
}
