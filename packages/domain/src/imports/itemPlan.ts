import type {Book} from '../books/schemas';
import {applyBook, createTitleError} from './bookValues';
import {parseIsbnCell} from './isbnCells';
import type {ExportedItem} from './itemCells';
import {
  parseCreateRow,
  parseUpdateRow,
  type ItemTable,
  type PlannedCreate,
  type PlannedUpdate,
} from './itemRows';
import {checkRowStructure, createRowError} from './rowErrors';
import type {RowError} from './schemas';
import type {SheetRow} from './sheets';
import {getCell} from './table';

export interface ItemImportState {
  currency: string;
  /** Those of listRowIds that the group owns and has not archived, by id. */
  itemsById: ReadonlyMap<string, ExportedItem>;
  /** Those of listUntitledIsbns that the book table has, by ISBN. */
  booksByIsbn: ReadonlyMap<string, Book>;
}

export interface ItemImportPlan {
  creates: PlannedCreate[];
  updates: PlannedUpdate[];
  unchangedCount: number;
  rowErrors: RowError[];
}

const MAX_QUOTED_ID_LENGTH = 40;

/** Returns the valid ISBNs of the rows that have no name. */
export function listUntitledIsbns(table: ItemTable): string[] {
  return table.rows.flatMap(row => {
    const text = getCell(table, row, 'name') ? '' : getCell(table, row, 'isbn');
    return text ? (parseIsbnCell(text).value ?? []) : [];
  });
}

function planCreate(
  table: ItemTable,
  row: SheetRow,
  {currency, booksByIsbn}: ItemImportState,
): PlannedCreate | RowError {
  const create = parseCreateRow(table, row, currency);
  if ('code' in create || create.values.name) {
    return create;
  }
  const {isbn} = create.values;
  const book = isbn && booksByIsbn.get(isbn);
  if (book) {
    return {...create, values: applyBook(create.values, book)};
  }
  return createRowError(
    row,
    'name',
    isbn
      ? createTitleError(isbn)
      : {code: 'required', message: 'name must not be blank'},
  );
}

/** addRow adds a row's outcome to plan: a row with an id updates that item, and any other creates one. */
export function createItemPlanner(
  table: ItemTable,
  state: ItemImportState,
): {plan: ItemImportPlan; addRow: (row: SheetRow) => void} {
  const rowNumbersById = new Map<string, number>();

  const planRow = (row: SheetRow): PlannedCreate | PlannedUpdate | RowError => {
    const id = getCell(table, row, 'id')?.slice(0, MAX_QUOTED_ID_LENGTH);
    if (!id) {
      return planCreate(table, row, state);
    }
    const item = state.itemsById.get(id.toLowerCase());
    if (!item) {
      return createRowError(row, 'id', {
        code: 'unknown_id',
        message: `id "${id}" is not an unarchived item that this group owns`,
      });
    }
    const firstRowNumber = rowNumbersById.get(item.id);
    if (firstRowNumber !== undefined) {
      return createRowError(row, 'id', {
        code: 'repeated_id',
        message: `id ${item.id} already appears in row ${firstRowNumber}`,
        details: {firstRowNumber},
      });
    }
    rowNumbersById.set(item.id, row.rowNumber);
    return parseUpdateRow(table, row, state.currency, item);
  };

  const plan: ItemImportPlan = {
    creates: [],
    updates: [],
    unchangedCount: 0,
    rowErrors: [],
  };
  const addRow = (row: SheetRow): void => {
    const outcome = checkRowStructure(table, row) ?? planRow(row);
    if ('code' in outcome) {
      plan.rowErrors.push(outcome);
    } else if ('values' in outcome) {
      plan.creates.push(outcome);
    } else if (outcome.changes.length > 0) {
      plan.updates.push(outcome);
    } else {
      plan.unchangedCount++;
    }
  };
  return {plan, addRow};
}

export function planItemImport(
  table: ItemTable,
  state: ItemImportState,
): ItemImportPlan {
  const {plan, addRow} = createItemPlanner(table, state);
  table.rows.forEach(addRow);
  return plan;
}
