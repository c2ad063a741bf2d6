import {cardLabelSchema} from '../cards/schemas';
import {checkFormulaError, validateCellValue} from './cellValues';
import type {CardImportField} from './fields';
import {checkRowStructure, createRowError} from './rowErrors';
import type {NamedRow, RowError} from './schemas';
import {getCell, type ImportTable} from './table';

export type CardTable = ImportTable<CardImportField>;

export interface CardImportPlan {
  creates: NamedRow[];
  rowErrors: RowError[];
}

/** Valid rows take the group's freeMembershipCount memberships in file order. */
export function planCardImport(
  table: CardTable,
  freeMembershipCount: number,
): CardImportPlan {
  const creates: NamedRow[] = [];
  const rowErrors: RowError[] = [];
  for (const row of table.rows) {
    const structureError = checkRowStructure(table, row);
    const text = getCell(table, row, 'cardLabel') ?? '';
    const label =
      checkFormulaError(text) ??
      validateCellValue('cardLabel', cardLabelSchema, text);
    if (structureError) {
      rowErrors.push(structureError);
    } else if (label.error) {
      rowErrors.push(createRowError(row, 'cardLabel', label.error));
    } else if (creates.length >= freeMembershipCount) {
      rowErrors.push(
        createRowError(row, null, {
          code: 'member_limit_reached',
          message: 'Member limit reached',
        }),
      );
    } else {
      creates.push({rowNumber: row.rowNumber, name: label.value});
    }
  }
  return {creates, rowErrors};
}
