import {idSchema} from '../common/fieldSchemas';
import {normalizeSearchText} from '../common/text';
import {DEFAULT_ITEM_SETTINGS} from '../items/defaults';
import {ITEM_VALUE_FIELDS, type ItemImportField} from './fields';
import {
  formatItemCell,
  parseItemCell,
  type ExportedItem,
  type ItemValue,
  type ItemValues,
} from './itemCells';
import {createRowError} from './rowErrors';
import type {ItemFieldChange, RowError} from './schemas';
import type {SheetRow} from './sheets';
import {getCell, type ImportTable} from './table';

export type ItemTable = ImportTable<ItemImportField>;

export interface PlannedCreate {
  rowNumber: number;
  values: ItemValues;
}

export interface PlannedUpdate {
  rowNumber: number;
  /** The item after the changes. */
  item: ExportedItem;
  changes: ItemFieldChange[];
}

/** Returns the distinct, well-formed values of the id column. */
export function listRowIds(table: ItemTable): string[] {
  const ids = table.rows.flatMap(row => {
    const text = getCell(table, row, 'id');
    return text ? (idSchema.safeParse(text).data ?? []) : [];
  });
  return [...new Set(ids)];
}

/** Blank and missing cells take the defaults. name is '' if the row has none. */
export function parseCreateRow(
  table: ItemTable,
  row: SheetRow,
  currency: string,
): PlannedCreate | RowError {
  // The spread comes last: on Node 20, a key added after one gives every object its own hidden class.
  const values: ItemValues = {name: '', folder: null, ...DEFAULT_ITEM_SETTINGS};
  for (const field of ITEM_VALUE_FIELDS) {
    const text = getCell(table, row, field);
    if (!text) {
      continue;
    }
    const {value, error} = parseItemCell(field, text, currency);
    if (error) {
      return createRowError(row, field, error);
    }
    (values[field] as ItemValue) = value;
  }
  return {rowNumber: row.rowNumber, values};
}

function isEffectiveChange({field, from, to}: ItemFieldChange): boolean {
  // Paths that differ in case or character width name the same folder.
  return field === 'folder' && from && to
    ? normalizeSearchText(String(from)) !== normalizeSearchText(String(to))
    : JSON.stringify(from) !== JSON.stringify(to);
}

/** A missing column keeps its value, and so does a cell that still reads as it was exported. */
export function parseUpdateRow(
  table: ItemTable,
  row: SheetRow,
  currency: string,
  existingItem: ExportedItem,
): PlannedUpdate | RowError {
  const item = {...existingItem};
  const changes: ItemFieldChange[] = [];
  for (const field of ITEM_VALUE_FIELDS) {
    const text = getCell(table, row, field);
    const from = existingItem[field];
    if (text === undefined || text === formatItemCell(field, from, currency)) {
      continue;
    }
    const {value, error} = parseItemCell(field, text, currency);
    if (error) {
      return createRowError(row, field, error);
    }
    const change = {field, from, to: value};
    if (isEffectiveChange(change)) {
      changes.push(change);
      (item[field] as ItemValue) = value;
    }
  }
  return {rowNumber: row.rowNumber, item, changes};
}
