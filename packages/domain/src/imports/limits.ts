export const IMPORT_FILE_MEGABYTES = 20;

export const IMPORT_LIMITS = {
  fileBytes: IMPORT_FILE_MEGABYTES * 1024 * 1024,
  /** The total size of a workbook's zip entries. */
  inflatedBytes: 64 * 1024 * 1024,
  /** Non-empty rows below the header. */
  itemRowCount: 20_000,
  cardRowCount: 99,
  /** Distinct books in one ISBN batch. */
  isbnCount: 1000,
  /** The last column and the last row that may hold a value. */
  columnCount: 200,
  lastRowNumber: 200_000,
  /** Leading non-empty rows that are searched for the header. */
  headerSearchRowCount: 30,
  /** Rows listed for each outcome in a preview. Counts and row errors are always complete. */
  previewRowCount: 500,
  /** Cells of skipped rows up to which a result includes the ignored columns. */
  skippedCellCount: 1_000_000,
} as const;
