import {convertToIsbn13} from '../books/isbn';
import type {Book} from '../books/schemas';
import {DEFAULT_ITEM_SETTINGS} from '../items/defaults';
import {itemSettingsSchema} from '../items/schemas';
import {applyBook, createTitleError} from './bookValues';
import {validateCellValue} from './cellValues';
import {mergeIsbnEntries} from './isbnBatch';
import type {ExportedItem, ItemValues} from './itemCells';
import type {ItemImportPlan} from './itemPlan';
import type {IsbnImportInput, IsbnMatch} from './schemas';
import {createRowError} from './rowErrors';

export interface IsbnImportState {
  /** The unarchived items that the group owns, by ISBN-13. */
  itemsByIsbn13: ReadonlyMap<string, ExportedItem>;
  /** Keyed by the entries' ISBNs. */
  booksByIsbn: ReadonlyMap<string, Book>;
}

export interface IsbnImportPlan extends Omit<ItemImportPlan, 'unchangedCount'> {
  skippedDuplicateCount: number;
  matches: IsbnMatch[];
}

/** Creates an item for each new book, and adds copies to the stock of a book that the group owns. */
export function planIsbnImport(
  {entries, skipDuplicates}: IsbnImportInput,
  {itemsByIsbn13, booksByIsbn}: IsbnImportState,
): IsbnImportPlan {
  const plan: IsbnImportPlan = {
    creates: [],
    updates: [],
    rowErrors: [],
    skippedDuplicateCount: 0,
    matches: [],
  };
  mergeIsbnEntries(entries).forEach(({isbn, copyCount, name}, index) => {
    const rowNumber = index + 1;
    const item = itemsByIsbn13.get(convertToIsbn13(isbn));
    const book = booksByIsbn.get(isbn);
    plan.matches.push({
      isbn,
      name: item?.name ?? book?.title ?? null,
      author: (item ?? book)?.author ?? null,
      currentStock: item?.stock ?? null,
    });

    const {value: stock, error} = validateCellValue(
      'stock',
      itemSettingsSchema.shape.stock,
      (item?.stock ?? 0) + copyCount,
    );
    if (item && skipDuplicates) {
      plan.skippedDuplicateCount++;
    } else if (error) {
      plan.rowErrors.push(createRowError({rowNumber}, 'stock', error));
    } else if (item) {
      plan.updates.push({
        rowNumber,
        item: {...item, stock},
        changes: [{field: 'stock', from: item.stock, to: stock}],
      });
    } else if (book || name) {
      const values: ItemValues = {
        ...DEFAULT_ITEM_SETTINGS,
        name: name ?? '',
        isbn,
        stock,
        folder: null,
      };
      plan.creates.push({
        rowNumber,
        values: book ? applyBook({...values, name: ''}, book) : values,
      });
    } else {
      plan.rowErrors.push(
        createRowError({rowNumber}, 'name', createTitleError(isbn)),
      );
    }
  });
  return plan;
}
