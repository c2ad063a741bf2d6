export const importErrorStatuses = {
  too_many_rows: 413,
  too_many_card_rows: 413,
  sheet_too_large: 413,
  workbook_too_large: 413,
  empty_file: 422,
  invalid_encoding: 422,
  invalid_quotes: 422,
  legacy_workbook: 422,
  encrypted_workbook: 422,
  unreadable_workbook: 422,
  missing_name_column: 422,
} as const;
