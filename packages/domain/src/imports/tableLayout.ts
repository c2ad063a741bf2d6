import type {ImportField} from './fields';
import {findFirstValueIndex} from './rowValues';
import type {ImportColumn, RowSummary} from './schemas';
import type {SheetRow} from './sheets';

const MAX_SAMPLE_LENGTH = 80;
const MAX_SAMPLE_ROW_COUNT = 10;

/** Describes the columns that have a header or a value. */
export function describeColumns(
  headers: string[],
  headerRow: SheetRow | undefined,
  rows: SheetRow[],
  columnIndexes: ReadonlyMap<ImportField, number>,
): ImportColumn[] {
  const fieldsByIndex = new Map(
    [...columnIndexes].map(([field, columnIndex]) => [columnIndex, field]),
  );
  return headers.flatMap((header, columnIndex) => {
    const sampleRow = rows.find(row => row.cells[columnIndex]);
    const sample = sampleRow?.cells[columnIndex] ?? '';
    return sample || headerRow?.cells[columnIndex]
      ? {
          header,
          field: fieldsByIndex.get(columnIndex) ?? null,
          sample: sample.slice(0, MAX_SAMPLE_LENGTH),
        }
      : [];
  });
}

export function summarizeRows(rows: SheetRow[]): RowSummary {
  return {
    rowCount: rows.length,
    samples: [...rows]
      .sort((first, second) => first.rowNumber - second.rowNumber)
      .slice(0, MAX_SAMPLE_ROW_COUNT)
      .map(row => ({
        rowNumber: row.rowNumber,
        name: (row.cells[findFirstValueIndex(row)] ?? '').slice(
          0,
          MAX_SAMPLE_LENGTH,
        ),
      })),
  };
}
