import {
  escapeFormula,
  type RowError,
  type SkippedRows,
} from '@lendcrate/domain';
import type {TFunction} from 'i18next';
import {getFieldErrorText} from '../i18n/errorText';

export function getRowErrorText(t: TFunction, rowError: RowError): string {
  const reason = getFieldErrorText(t, rowError);
  return rowError.column
    ? t('common.labelledValue', {
        label: t(`imports.fields.${rowError.column}`),
        value: reason,
      })
    : reason;
}

function quoteCell(text: string): string {
  return `"${escapeFormula(text).replace(/"/g, '""')}"`;
}

/** Prepends a row number and a reason to each skipped row. An import ignores both columns, so the corrected file can be imported. */
export function buildSkippedRowsCsv(
  t: TFunction,
  rowErrors: RowError[],
  {headers, rows}: SkippedRows,
): string {
  const records = [
    [
      t('imports.skipped.rowHeader'),
      t('imports.skipped.reasonHeader'),
      ...headers,
    ],
    ...rowErrors.map((rowError, index) => [
      String(rowError.rowNumber),
      getRowErrorText(t, rowError),
      ...(rows[index] ?? []),
    ]),
  ];
  return `\ufeff${records.map(cells => `${cells.map(quoteCell).join(',')}\r\n`).join('')}`;
}
