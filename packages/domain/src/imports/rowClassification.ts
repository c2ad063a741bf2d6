import type {FieldError} from '../common/errors';
import {
  getSourceRowNumber,
  hasOwnValue,
  isOnlyValue,
  type RowColumns,
} from './rowValues';
import {createRunningSums} from './runningSums';
import {
  findProbableHeadings,
  matchMergedHeading,
  type Certainty,
} from './sectionHeadings';
import type {SheetRow} from './sheets';
import {isSectionTotal, matchTotalRow} from './totalRows';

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

  const runningSums = createRunningSums(columns);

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
    runningSums.startSection(row);
    runningSums.startSubtotal();
  };

  for (const row of rows) {
    const headingCertainty = matchMergedHeading(row, columns);
    const totalCertainty = matchTotalRow(
      row,
      columns,
      runningSums.getPrecedingRows(),
    );
    const mergedNameError = checkMergedName(row, columns);
    if (totalCertainty && headingCertainty !== 'certain') {
      const headingRow = result.nameOnlyRows.at(-1);
      if (headingRow && isSectionTotal(row, headingRow, columns)) {
        result.nameOnlyRows.pop();
        excludeRow(headingRow, totalCertainty, HEADING_ERROR);
      }
      excludeRow(row, totalCertainty, TOTAL_ERROR);
    } else if (mergedNameError) {
      result.errorsByRow.set(row, mergedNameError);
    } else if (headingCertainty) {
      excludeRow(row, headingCertainty, HEADING_ERROR);
    } else if (probableHeadings.has(row)) {
      excludeRow(row, 'probable', HEADING_ERROR);
    } else {
      runningSums.addEntry(row);
      if (nameOnlyRows.has(row)) {
        result.nameOnlyRows.push(row);
        runningSums.startSection(row);
      }
    }
  }
  return result;
}
