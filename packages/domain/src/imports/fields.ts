/** The columns of the template, in order. */
export const ITEM_VALUE_FIELDS = [
  'name',
  'description',
  'hashtags',
  'isbn',
  'author',
  'publisher',
  'maxDays',
  'stock',
  'hourly',
  'price',
  'folder',
  'graceBefore',
  'graceAfter',
  'allowNonMembers',
  'userReturn',
] as const;
export type ItemValueField = (typeof ITEM_VALUE_FIELDS)[number];

/** The columns of an export, in order. */
export const ITEM_IMPORT_FIELDS = ['id', ...ITEM_VALUE_FIELDS] as const;
export type ItemImportField = (typeof ITEM_IMPORT_FIELDS)[number];

export const CARD_IMPORT_FIELDS = [
  'cardLabel',
  'givenName',
  'familyName',
] as const;
export type CardImportField = (typeof CARD_IMPORT_FIELDS)[number];

export type ImportField = ItemImportField | CardImportField;
