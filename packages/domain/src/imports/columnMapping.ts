import {createFieldError} from '../common/errors';
import type {ImportField} from './fields';
import {normalizeHeader, type TableFormat} from './tableFormats';

/** Header to field. null ignores the column; a header that is not listed maps by its text. */
export type ColumnMapping<Field extends ImportField = ImportField> = Record<
  string,
  Field | null
>;

const MAX_HEADER_LENGTH = 200;

/** Index 0 is `A`, and 26 is `AA`. */
function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26
    ? letter
    : getColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

/** Makes headers unique: a blank one becomes `(C)`, and a repeated one `Notes (C)`. */
export function buildHeaders(cells: string[], columnCount: number): string[] {
  const headers = new Set<string>();
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    let header = (cells[columnIndex] ?? '').slice(0, MAX_HEADER_LENGTH).trim();
    while (header === '' || headers.has(header)) {
      header = `${header} (${getColumnLetters(columnIndex)})`.trim();
    }
    headers.add(header);
  }
  return [...headers];
}

export function findHeaderField<Field extends ImportField>(
  header: string,
  format: TableFormat<Field>,
): Field | undefined {
  return header.length <= MAX_HEADER_LENGTH
    ? format.fieldsByHeader.get(normalizeHeader(header))
    : undefined;
}

export function indexColumnMapping<Field extends ImportField>(
  columnMapping: ColumnMapping<Field> = {},
): Map<string, Field | null> {
  return new Map(
    Object.entries(columnMapping).map(([header, field]) => [
      header.trim(),
      field,
    ]),
  );
}

/**
 * Returns each mapped field's column index. Of several candidates, columnMapping
 * wins, then the exact field name, then the first column.
 */
export function mapColumns<Field extends ImportField>(
  headers: string[],
  format: TableFormat<Field>,
  columnMapping?: ColumnMapping<Field>,
): Map<Field, number> {
  const overrides = indexColumnMapping(columnMapping);
  for (const header of overrides.keys()) {
    if (!headers.includes(header)) {
      throw createFieldError(
        'columnMapping',
        'invalid',
        `columnMapping names header "${header}", which the file does not have`,
      );
    }
  }

  const candidates = headers.flatMap((header, columnIndex) => {
    const field = overrides.has(header)
      ? overrides.get(header)
      : findHeaderField(header, format);
    if (!field) {
      return [];
    }
    const rank = [
      overrides.has(header),
      header === field,
      normalizeHeader(header) === normalizeHeader(field),
      true,
    ].indexOf(true);
    return [{field, columnIndex, rank}];
  });

  const columnIndexes = new Map<Field, number>();
  for (const {field, columnIndex} of candidates.sort(
    (first, second) => first.rank - second.rank,
  )) {
    if (!columnIndexes.has(field)) {
      columnIndexes.set(field, columnIndex);
    }
  }
  return columnIndexes;
}
