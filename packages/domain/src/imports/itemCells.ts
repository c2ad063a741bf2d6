import {formatMajorUnits} from '../common/money';
import {FOLDER_PATH_SEPARATOR, splitFolderPath} from '../items/folderPaths';
import {folderPathSchema} from '../items/folderSchemas';
import {normalizeHashtag} from '../items/hashtags';
import {FOLDER_LIMITS, ITEM_LIMITS} from '../items/limits';
import {itemSettingsSchema, type ItemSettings} from '../items/schemas';
import {findPriceError} from '../payments/prices';
import {
  checkFormulaError,
  isPlaceholder,
  parseBooleanCell,
  parseDayCountCell,
  parseQuantityCell,
  validateCellValue,
} from './cellValues';
import {ITEM_VALUE_FIELDS, type ItemValueField} from './fields';
import {unwrapTextLiteral} from './formulas';
import {formatIsbnCell, parseIsbnCell} from './isbnCells';
import {parseMoney} from './numbers';
import {createParseFailure, type ParseResult} from './parseResult';
import {normalizeLineBreaks} from './sheets';

/** The part of an item that a file holds. */
export interface ItemValues extends ItemSettings {
  /** A path such as `Cameras/Lenses` in the owner group. */
  folder: string | null;
}

export interface ExportedItem extends ItemValues {
  id: string;
}

export type ItemValue = ItemValues[ItemValueField];

/** The value of a blank cell. Fields that are absent here are required. */
const BLANK_VALUES: Partial<ItemValues> = {
  description: '',
  hashtags: [],
  isbn: null,
  author: null,
  publisher: null,
  price: null,
  folder: null,
  userReturn: null,
};

/** Fields in which a placeholder counts as blank. Free text is kept as typed. */
const PLACEHOLDER_FIELDS: ItemValueField[] = ['hashtags', 'isbn', 'folder'];

const HASHTAG_PATTERN = /[^\s#＃﹟,;、，；､]+/g;

/** Returns the distinct hashtags, and stops at the first one over the limit. */
function splitHashtagCell(text: string): string[] {
  const hashtagsByKey = new Map<string, string>();
  for (const [hashtag] of text.matchAll(HASHTAG_PATTERN)) {
    const key = normalizeHashtag(hashtag);
    if (key !== '' && !hashtagsByKey.has(key)) {
      hashtagsByKey.set(key, hashtag);
    }
    if (hashtagsByKey.size > ITEM_LIMITS.hashtagCount) {
      break;
    }
  }
  return [...hashtagsByKey.values()];
}

function parseFolderCell(text: string): ParseResult<string | null> {
  const names = validateCellValue(
    'folder',
    folderPathSchema,
    splitFolderPath(text).slice(0, FOLDER_LIMITS.depth + 1),
  );
  return names.error
    ? names
    : {value: names.value.join(FOLDER_PATH_SEPARATOR) || null};
}

function parsePriceCell(text: string, currency: string): ParseResult<number> {
  // Accounting formats write zero as `€ -`.
  const result = /^(free|無料|\p{Sc}?\s*-\s*\p{Sc}?)$/iu.test(text)
    ? {value: 0}
    : parseMoney(text.replace(/ ?([/／] ?(day|日)|per day)$/i, ''), currency);
  const error = findPriceError(result.value, currency);
  return error ? {error} : result;
}

function convertCell(
  field: keyof ItemSettings,
  text: string,
  currency: string,
): ParseResult<ItemValue> {
  switch (field) {
    case 'name':
    case 'description':
    case 'author':
    case 'publisher':
      return {value: text};
    case 'hashtags':
      return {value: splitHashtagCell(text)};
    case 'isbn':
      // Goodreads writes a missing ISBN as `=""`, and LibraryThing as `[]`.
      return unwrapTextLiteral(text) ? parseIsbnCell(text) : {value: null};
    case 'stock':
      return parseQuantityCell(text);
    case 'maxDays':
    case 'graceBefore':
    case 'graceAfter':
      return parseDayCountCell(text);
    case 'hourly':
    case 'allowNonMembers':
    case 'userReturn':
      return parseBooleanCell(text);
    case 'price':
      return parsePriceCell(unwrapTextLiteral(text), currency);
  }
}

/** Excel's own cell limit. It bounds the work that one cell can cause. */
const MAX_CELL_LENGTH = 32_767;

/** Parses a trimmed cell. A blank one clears an optional field and fails for a required one. */
export function parseItemCell(
  field: ItemValueField,
  text: string,
  currency: string,
): ParseResult<ItemValue> {
  if (
    text === '' ||
    (PLACEHOLDER_FIELDS.includes(field) && isPlaceholder(text))
  ) {
    const value = BLANK_VALUES[field];
    return value === undefined
      ? createParseFailure('required', `${field} must not be blank`)
      : {value};
  }
  if (text.length > MAX_CELL_LENGTH) {
    return createParseFailure(
      'cell_too_long',
      `${field} length ${text.length} exceeds the cell limit ${MAX_CELL_LENGTH}`,
    );
  }
  const formulaFailure = checkFormulaError(text);
  if (formulaFailure) {
    return formulaFailure;
  }
  if (field === 'folder') {
    return parseFolderCell(text);
  }
  const converted = convertCell(field, text, currency);
  return converted.error
    ? converted
    : validateCellValue<ItemValue>(
        field,
        itemSettingsSchema.shape[field],
        converted.value,
      );
}

/** Formats a value as an import reads it back, before formula escaping. */
export function formatItemCell(
  field: ItemValueField,
  value: ItemValue,
  currency: string,
): string {
  if (value === null) {
    return '';
  }
  if (field === 'price') {
    return formatMajorUnits(Number(value), currency);
  }
  if (field === 'isbn') {
    return formatIsbnCell(String(value));
  }
  // An import refuses a whole file that contains U+FFFD.
  return normalizeLineBreaks(
    Array.isArray(value) ? value.join(' ') : String(value),
  ).replace(/\ufffd/g, '?');
}

/** Returns the cells under ITEM_IMPORT_FIELDS, before formula escaping. */
export function formatItemRow(item: ExportedItem, currency: string): string[] {
  return [
    item.id,
    ...ITEM_VALUE_FIELDS.map(field =>
      formatItemCell(field, item[field], currency),
    ),
  ];
}
