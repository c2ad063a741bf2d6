import type {FieldError} from '../common/errors';
import {
  findFirstValueIndex,
  getSourceRowNumber,
  hasOwnValue,
  isOnlyValue,
  type RowColumns,
} from './rowValues';
import {
  findProbableHeadings,
  matchMergedHeading,
  type Certainty,
} from './sectionHeadings';
import type {SheetRow} from './sheets';
import {getQuantity, matchTotalRow, type RowSum} from './totalRows';

export interface RowClassification {
  /** Rows that are certainly section headings or totals. */
  ignoredRows: SheetRow[];
  /** Rows that hold only a name although most rows hold more. Each is either an entry or a heading. */
  nameOnlyRows: SheetRow[];
  /** The causes for rows that are probably not entries. */
  errorsByRow: Map<SheetRow, FieldError>;
}

const HEADING_ERROR: FieldError = {
  code: 'section_heading',
  message:
    'The row holds one value that is formatted as a section heading or a note',
};
const TOTAL_ERROR: FieldError = {
  code: 'total_row',
  message: 'The row is labelled as a total',
};

/** Under a merged name, only a quantity, an ISBN or an id shows that a row is an entry of its own. */
function checkMergedName(
  row: SheetRow,
  {nameIndex, quantityIndex, keyIndexes}: RowColumns,
): FieldError | undefined {
  const firstRowNumber = getSourceRowNumber(row, nameIndex);
  return firstRowNumber === undefined ||
    [quantityIndex, ...keyIndexes].some(index => hasOwnValue(row, index))
    ? undefined
    : {
        code: 'merged_name',
        message: `The name cell is merged with row ${firstRowNumber}, and the row has no stock, isbn or id of its own`,
        details: {firstRowNumber},
      };
}

function findNameOnlyRows(
  rows: SheetRow[],
  {nameIndex}: RowColumns,
): SheetRow[] {
  const nameOnlyRows = rows.filter(row => isOnlyValue(row, nameIndex));
  return nameOnlyRows.length <= rows.length / 2 ? nameOnlyRows : [];
}

function createRowSum(): RowSum {
  return {rowCount: 0, quantity: 0};
}

/** isExport turns off the rules for name-only rows, which in an export are added items. */
export function classifyRows(
  rows: SheetRow[],
  columns: RowColumns,
  isExport: boolean,
): RowClassification {
  const result: RowClassification = {
    ignoredRows: [],
    nameOnlyRows: [],
    errorsByRow: new Map(),
  };
  const nameOnlyRows = new Set(isExport ? [] : findNameOnlyRows(rows, columns));
  const probableHeadings = new Set(
    isExport ? [] : findProbableHeadings(rows, columns),
  );

  const tableSum = createRowSum();
  let section = {name: '', sum: createRowSum()};
  let folder = {name: '', sum: createRowSum()};
  // Unlike section.sum, it continues past a name-only row, which may be an item.
  let subtotalSum = createRowSum();

  const startSection = (row: SheetRow): void => {
    section = {
      name: row.cells[findFirstValueIndex(row)] ?? '',
      sum: createRowSum(),
    };
  };
  const excludeRow = (
    row: SheetRow,
    certainty: Certainty,
    error: FieldError,
  ): void => {
    if (certainty === 'certain') {
      result.ignoredRows.push(row);
    } else {
      result.errorsByRow.set(row, error);
    }
    startSection(row);
    subtotalSum = createRowSum();
  };
  const addToSums = (row: SheetRow): void => {
    const folderName = row.cells[columns.folderIndex] || folder.name;
    if (folderName !== folder.name) {
      folder = {name: folderName, sum: createRowSum()};
    }
    const quantity = getQuantity(row, columns);
    for (const sum of [tableSum, subtotalSum, section.sum, folder.sum]) {
      sum.rowCount++;
      sum.quantity += quantity;
    }
  };

  rows.forEach(row => {
    const headingCertainty = matchMergedHeading(row, columns);
    const totalCertainty = matchTotalRow(row, columns, {
      sums: [tableSum, subtotalSum, section.sum, folder.sum],
      sectionNames: [section.name, folder.name],
    });
    const mergedNameError = checkMergedName(row, columns);
    if (totalCertainty && headingCertainty !== 'certain') {
      excludeRow(row, totalCertainty, TOTAL_ERROR);
    } else if (mergedNameError) {
      result.errorsByRow.set(row, mergedNameError);
    } else if (headingCertainty) {
      excludeRow(row, headingCertainty, HEADING_ERROR);
    } else if (probableHeadings.has(row)) {
      excludeRow(row, 'probable', HEADING_ERROR);
    } else {
      addToSums(row);
      if (nameOnlyRows.has(row)) {
        result.nameOnlyRows.push(row);
        startSection(row);
      }
    }
  });
  return result;
}
