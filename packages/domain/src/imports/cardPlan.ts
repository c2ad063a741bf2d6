import {cardLabelSchema} from '../cards/schemas';
import {checkFormulaError, validateCellValue} from './cellValues';
import type {CardImportField} from './fields';
import {checkRowStructure, createRowError} from './rowErrors';
import type {NamedRow, RowError} from './schemas';
import type {SheetRow} from './sheets';
import {getCell, type ImportTable} from './table';

export type CardTable = ImportTable<CardImportField>;

export interface CardImportPlan {
  creates: NamedRow[];
  rowErrors: RowError[];
}

/** Kana, Han and Hangul, in which the family name comes first. */
const EAST_ASIAN_PATTERN =
  /[\u3040-\u9fff\uac00-\ud7af\uf900-\ufaff\uff66-\uff9f]/;

/** A cardLabel column takes precedence over givenName and familyName. */
function listNameParts(table: CardTable, row: SheetRow): string[] {
  const cardLabel = getCell(table, row, 'cardLabel');
  if (cardLabel !== undefined) {
    return [cardLabel];
  }
  const parts = (['givenName', 'familyName'] as const).flatMap(
    field => getCell(table, row, field) || [],
  );
  return parts.every(part => EAST_ASIAN_PATTERN.test(part))
    ? parts.reverse()
    : parts;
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
    const parts = listNameParts(table, row);
    const label =
      parts.map(part => checkFormulaError(part)).find(Boolean) ??
      validateCellValue('cardLabel', cardLabelSchema, parts.join(' '));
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
