import * as z from 'zod';
import {isbnSchema} from '../books/schemas';
import {cardSchema} from '../cards/schemas';
import {createTextSchema, idSchema} from '../common/fieldSchemas';
import {ITEM_LIMITS} from '../items/limits';
import {itemSettingsSchema} from '../items/schemas';
import {reservationConflictSchema} from '../reservations/responseSchemas';
import type {ColumnMapping} from './columnMapping';
import {
  CARD_IMPORT_FIELDS,
  ITEM_IMPORT_FIELDS,
  ITEM_VALUE_FIELDS,
  type ImportField,
} from './fields';
import {IMPORT_LIMITS} from './limits';

export const dryRunQuerySchema = z.object({
  dryRun: z.stringbool().default(false),
});
export const itemExportQuerySchema = z.object({groupId: idSchema});
export const itemImportQuerySchema = dryRunQuerySchema.extend({
  groupId: idSchema,
});

/** A JSON object from header to field, in which null ignores the column. */
function createColumnMappingSchema<Field extends ImportField>(
  fields: readonly Field[],
): z.ZodType<ColumnMapping<Field> | undefined> {
  return z
    .string()
    .transform((text, context) => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('columnMapping must be valid JSON');
        return z.NEVER;
      }
    })
    .pipe(z.record(z.string(), z.literal(fields).nullable()))
    .optional();
}

const fileOptionsSchema = z.object({
  /** A WHATWG encoding label. A byte order mark overrides it. */
  encoding: createTextSchema(0, 40).optional(),
  sheetName: z.string().max(200).optional(),
  hasHeader: z.stringbool().optional(),
  skipNameOnlyRows: z.stringbool().optional(),
});

/** The text fields of POST /items/import. */
export const itemImportOptionsSchema = fileOptionsSchema.extend({
  columnMapping: createColumnMappingSchema(ITEM_IMPORT_FIELDS),
  /** Skips new rows that match a listed item by ISBN or name. */
  skipDuplicates: z.stringbool().optional(),
  confirmConflicts: z.stringbool().optional(),
});
export type ItemImportOptions = z.output<typeof itemImportOptionsSchema>;

/** The text fields of POST /groups/:id/cards/import. */
export const cardImportOptionsSchema = fileOptionsSchema.extend({
  columnMapping: createColumnMappingSchema(CARD_IMPORT_FIELDS),
});

const importFieldSchema = z.enum([
  ...ITEM_IMPORT_FIELDS,
  ...CARD_IMPORT_FIELDS,
]);

const namedRowSchema = z.object({rowNumber: z.int(), name: z.string()});
export type NamedRow = z.output<typeof namedRowSchema>;

const rowSummarySchema = z.object({
  rowCount: z.int(),
  /** The leading rows, each named by its first value. */
  samples: z.array(namedRowSchema),
});
export type RowSummary = z.output<typeof rowSummarySchema>;

const importLayoutSchema = z.object({
  /** The sheets that hold values; empty for a CSV file. */
  sheetNames: z.array(z.string()),
  sheetName: z.string().nullable(),
  headerRowNumber: z.int().nullable(),
  columns: z.array(
    z.object({
      /** Unique; the column's key in columnMapping. */
      header: z.string(),
      /** Null for an ignored column. */
      field: importFieldSchema.nullable(),
      /** The column's first value. */
      sample: z.string(),
    }),
  ),
  /** Section headings and totals, which are neither imported nor errors. */
  ignoredRows: rowSummarySchema,
  /** Rows with only a name among rows with more. They are imported unless skipNameOnlyRows is set. */
  nameOnlyRows: rowSummarySchema,
});
export type ImportLayout = z.output<typeof importLayoutSchema>;
export type ImportColumn = ImportLayout['columns'][number];

/** The first error of a skipped row. */
const rowErrorSchema = z.object({
  rowNumber: z.int(),
  /** Null for an error of the whole row. */
  column: importFieldSchema.nullable(),
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type RowError = z.output<typeof rowErrorSchema>;

const skippedRowsSchema = z.object({
  headers: z.array(z.string()),
  /** The indexes of the columns that can name a row, in order of preference. */
  identifyingIndexes: z.array(z.int()),
  /** rows[i] holds the cells of rowErrors[i]. */
  rows: z.array(z.array(z.string())),
});
export type SkippedRows = z.output<typeof skippedRowsSchema>;

const itemValueSchema = z
  .union([z.string(), z.number(), z.boolean(), z.array(z.string())])
  .nullable();

const fieldChangeSchema = z.object({
  field: z.enum(ITEM_VALUE_FIELDS),
  from: itemValueSchema,
  to: itemValueSchema,
});
export type ItemFieldChange = z.output<typeof fieldChangeSchema>;

/** creates and updates hold the first IMPORT_LIMITS.previewRowCount rows each. */
const itemImportPreviewSchema = z.object({
  creates: z.array(
    namedRowSchema.extend({
      stock: z.int(),
      price: z.int().nullable(),
      folder: z.string().nullable(),
      isDuplicate: z.boolean(),
    }),
  ),
  updates: z.array(
    namedRowSchema.extend({changes: z.array(fieldChangeSchema)}),
  ),
  /** New rows that match a listed item by ISBN or name, whether skipped or not. */
  duplicateCount: z.int(),
  /** Created and updated items that will have a price. */
  pricedCount: z.int(),
  /** Open reservations that a lowered stock no longer covers. */
  conflicts: z.array(reservationConflictSchema),
});
export type ItemImportPreview = z.output<typeof itemImportPreviewSchema>;

const importCountsSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  /** Rows left out by skipDuplicates. */
  skippedDuplicateCount: z.int(),
  rowErrors: z.array(rowErrorSchema),
});

export const itemImportResultSchema = importCountsSchema.extend({
  unchangedCount: z.int(),
  layout: importLayoutSchema,
  skippedRows: skippedRowsSchema,
  /** Present in a dry run. */
  preview: itemImportPreviewSchema.optional(),
});
export type ItemImportResult = z.output<typeof itemImportResultSchema>;

export const cardImportResultSchema = z.object({
  createdCount: z.int(),
  rowErrors: z.array(rowErrorSchema),
  layout: importLayoutSchema,
  skippedRows: skippedRowsSchema,
  /** Empty in a dry run. */
  cards: z.array(cardSchema),
  /** Present in a dry run. */
  preview: z.object({creates: z.array(namedRowSchema)}).optional(),
});
export type CardImportResult = z.output<typeof cardImportResultSchema>;

const isbnEntrySchema = z.object({
  isbn: isbnSchema,
  copyCount: itemSettingsSchema.shape.stock.default(1),
  /** The title, used if the book table has none. */
  name: createTextSchema(0, ITEM_LIMITS.nameLength).optional(),
});
export type IsbnEntry = z.output<typeof isbnEntrySchema>;

/** POST /items/import/isbns */
export const isbnImportInputSchema = z.object({
  entries: z.array(isbnEntrySchema).min(1).max(IMPORT_LIMITS.isbnCount),
  /** Skips books that the group owns instead of adding to their stock. */
  skipDuplicates: z.boolean().optional(),
});
export type IsbnImportInput = z.output<typeof isbnImportInputSchema>;

const isbnMatchSchema = z.object({
  isbn: z.string(),
  /** From the owned item or the book table; null if neither has the ISBN. */
  name: z.string().nullable(),
  author: z.string().nullable(),
  /** The owned item's stock before the import; null for a new book. */
  currentStock: z.int().nullable(),
});
export type IsbnMatch = z.output<typeof isbnMatchSchema>;

/** matches has one element for each distinct book, and a rowNumber is a position in it, counted from 1. */
export const isbnImportResultSchema = importCountsSchema.extend({
  matches: z.array(isbnMatchSchema),
});
export type IsbnImportResult = z.output<typeof isbnImportResultSchema>;
