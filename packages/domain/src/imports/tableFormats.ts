import {idSchema} from '../common/fieldSchemas';
import {normalizeSearchText} from '../common/text';
import type {CardImportField, ImportField, ItemImportField} from './fields';
import {IMPORT_LIMITS} from './limits';

export interface TableFormat<Field extends ImportField> {
  /** Keyed by the normalised field names and synonyms. */
  fieldsByHeader: ReadonlyMap<string, Field>;
  /** At least one of these must have a column. The first is the name. */
  identifyingFields: readonly Field[];
  quantityField?: Field;
  folderField?: Field;
  /** Whether to ignore a column although its header names a field. */
  isUnrelatedColumn?(header: string, listCells: () => string[]): boolean;
  maxRowCount: number;
  rowLimitCode: 'too_many_rows' | 'too_many_card_rows';
}

const UUID_LENGTH = 36;
const HEADER_SUFFIX_PATTERN =
  /\((pcs|pieces|units|days|required|optional|[個台冊本枚点日]|必須|任意)\)$/;

/** Ignores case, character width, spacing, invisible characters, punctuation between words, and a suffix such as `(pcs)`. */
export function normalizeHeader(header: string): string {
  return normalizeSearchText(header)
    .replace(/[\s\u200b_.:*?・-]/g, '')
    .replace(HEADER_SUFFIX_PATTERN, '');
}

function indexSynonyms<Field extends ImportField>(
  synonymsByField: Record<Field, string>,
): Map<string, Field> {
  return new Map(
    (Object.keys(synonymsByField) as Field[]).flatMap(field =>
      [field, ...synonymsByField[field].split(',')]
        .map(header => [normalizeHeader(header), field] as const)
        .filter(([header]) => header !== ''),
    ),
  );
}

export const ITEM_TABLE_FORMAT: TableFormat<ItemImportField> = {
  fieldsByHeader: indexSynonyms<ItemImportField>({
    // An inventory's "Asset ID" is not an item id, and its "Cost" is not a daily fee.
    id: '',
    price: 'fee per day, 1日あたりの料金',
    name: `title, item, item name, book title, book name, product, product name, equipment,
      equipment name, asset name, entry name, 品名, 名前, 名称, 品目, 品目名, 商品名, 製品名,
      備品名, 物品名, 機材名, 機器名, アイテム名, タイトル, 書名, 書籍名, 題名`,
    description: `notes, note, details, comments, comment, remarks, memo, desc,
      item description, 説明, 備考, メモ, 詳細, 概要`,
    hashtags: 'tags, tag, hashtag, keywords, タグ, ハッシュタグ, キーワード',
    isbn: 'isbn13, isbn10, isbn number, isbn code, ean isbn13, isbnコード, isbn番号',
    author:
      'authors, author(s), author name, primary author, creators, writer, 著者, 著者名, 作者, 作者名',
    publisher: 'publishers, publisher name, 出版社, 出版社名, 出版者, 発行元',
    maxDays: `maximum days, max loan days, loan days, maximum days of use, 最大日数,
      貸出日数, 最大貸出日数, 最大利用日数, 最長貸出日数`,
    stock: `quantity, qty, copies, number of copies, no of copies, count, units,
      stock quantity, total quantity, total qty, quantity on hand, qty on hand,
      数量, 在庫, 在庫数, 保有数, 所蔵数, 個数, 冊数, 台数`,
    hourly:
      'hourly lending, by the hour, 時間貸し, 時間貸出, 時間単位, 時間単位の貸出',
    folder:
      'folder path, primary folder, category, フォルダ, フォルダー, カテゴリ, カテゴリー, 分類',
    graceBefore: 'grace days before, 前の予備日, 予約前の予備日数',
    graceAfter: 'grace days after, 後の予備日, 予約後の予備日数',
    allowNonMembers: 'non-members, lend to non-members, メンバー以外への貸出',
    userReturn:
      'self return, borrower confirms returns, ユーザー返却, 借りた人が返却を確認',
  }),
  identifyingFields: ['name', 'isbn', 'id'],
  quantityField: 'stock',
  folderField: 'folder',
  // An export's header is exactly `id`. An `ID` column without a UUID is the inventory's own numbering.
  isUnrelatedColumn: (header, listCells) =>
    header !== 'id' &&
    normalizeHeader(header) === 'id' &&
    !listCells().some(
      cell => cell.length === UUID_LENGTH && idSchema.safeParse(cell).success,
    ),
  maxRowCount: IMPORT_LIMITS.itemRowCount,
  rowLimitCode: 'too_many_rows',
};

export const CARD_TABLE_FORMAT: TableFormat<CardImportField> = {
  fieldsByHeader: indexSynonyms<CardImportField>({
    cardLabel: `label, name, names, full name, display name, card name, name on card, member, member name,
      student, student name, pupil, pupil name, 名前, 氏名, カード名, カードの名前, ラベル, 生徒名, 会員名`,
    givenName: 'first name, forename, 名',
    familyName: 'last name, surname, 姓, 苗字, 名字',
  }),
  identifyingFields: ['cardLabel', 'givenName', 'familyName'],
  maxRowCount: IMPORT_LIMITS.cardRowCount,
  rowLimitCode: 'too_many_card_rows',
};
