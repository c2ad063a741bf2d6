import {normalizeSearchText} from '../common/text';
import {parseQuantityCell} from './cellValues';
import {hasOwnValue, type RowColumns} from './rowValues';
import {isSameLabel, type Certainty} from './sectionHeadings';
import type {SheetRow} from './sheets';

const MAX_LABEL_LENGTH = 100;
const COUNT_UNITS =
  '(items?|pcs|books|titles|pupils|students|members|people|[個台冊本枚点件名人]|品目)';
const COUNT_PATTERN = new RegExp(`^[\\d,.]+${COUNT_UNITS}?$`);

/** `Total`, `Total: 12`, `計25名` and `Cameras subtotal`, without their spaces. */
const TOTAL_LABEL_PATTERN = new RegExp(
  `^((grand)?total(s|items|count|qty|quantity|cost|value)?|.*sub-?totals?|.*[総合小]計(数|数量|金額)?|計|(gesamt|zwischen)?summe|(ins)?gesamt)(\\(.*\\))?(:[\\d,.]*|:?[\\d,.]+${COUNT_UNITS})?$`,
);
/** `Cameras total` and `Total cameras`, but also the title `Total Recall`. A total station is a surveying instrument. */
const TOTAL_WORD_PATTERN =
  /^(sub-?)?total\b(?! ?station)[ :-]*((of|for) )?|[ :-]+((sub-?)?totals?|[集小合]?計):?$/;

/** The number of data rows and the sum of their quantities. */
export interface RowSum {
  rowCount: number;
  quantity: number;
}

export interface PrecedingRows {
  /** Since the header, and since the last heading, total or change of folder. */
  sums: RowSum[];
  /** The last heading, the last folder and the last name. */
  sectionNames: string[];
}

function normalizeLabel(text = ''): string {
  return text.length <= MAX_LABEL_LENGTH ? normalizeSearchText(text) : '';
}

function removeSpaces(text: string): string {
  return text.replace(/\s/g, '');
}

/** Returns 0 for a blank or invalid cell, as a spreadsheet's SUM does. */
export function getQuantity(
  row: SheetRow,
  {quantityIndex}: RowColumns,
): number {
  return hasOwnValue(row, quantityIndex)
    ? (parseQuantityCell(normalizeLabel(row.cells[quantityIndex])).value ?? 0)
    : 0;
}

/** Returns the quantity cell, or else every integer in the row. */
function listStatedTotals(row: SheetRow, columns: RowColumns): number[] {
  return hasOwnValue(row, columns.quantityIndex)
    ? [getQuantity(row, columns)]
    : row.cells
        .flatMap(cell => normalizeLabel(cell).match(/\d+/g) ?? [])
        .map(Number);
}

/** Whether totalRow is named like `Cameras total` and headingRow `Cameras`. */
export function isSectionTotal(
  totalRow: SheetRow,
  headingRow: SheetRow,
  {nameIndex}: RowColumns,
): boolean {
  return isSameLabel(
    normalizeLabel(totalRow.cells[nameIndex]).replace(TOTAL_WORD_PATTERN, ''),
    headingRow.cells[nameIndex] ?? '',
  );
}

/** Returns the name column, unless it is blank or a count and the label is in another column. */
function findLabelIndex(row: SheetRow, {nameIndex}: RowColumns): number {
  const isLabel = (index: number): boolean =>
    hasOwnValue(row, index) &&
    !COUNT_PATTERN.test(removeSpaces(normalizeLabel(row.cells[index])));
  return isLabel(nameIndex)
    ? nameIndex
    : row.cells.findIndex((_, index) => isLabel(index));
}

/** Whether the row has, besides its label and folder, text such as an author, or a numeric name such as `1984`. */
function hasEntryDetails(
  row: SheetRow,
  labelIndex: number,
  {nameIndex, quantityIndex, folderIndex, mappedIndexes}: RowColumns,
): boolean {
  return mappedIndexes.some(
    index =>
      ![labelIndex, quantityIndex, folderIndex].includes(index) &&
      hasOwnValue(row, index) &&
      (index === nameIndex || /\p{L}/u.test(row.cells[index] ?? '')),
  );
}

/** A row is certainly a total if its label says so and its figure adds up, and probably one with either alone. */
export function matchTotalRow(
  row: SheetRow,
  columns: RowColumns,
  {sums, sectionNames}: PrecedingRows,
): Certainty | undefined {
  const labelIndex = findLabelIndex(row, columns);
  const label = normalizeLabel(row.cells[labelIndex]);
  const isExplicit = TOTAL_LABEL_PATTERN.test(removeSpaces(label));
  const isCandidate =
    (isExplicit ||
      (TOTAL_WORD_PATTERN.test(label) &&
        !hasEntryDetails(row, labelIndex, columns))) &&
    !columns.keyIndexes.some(
      index => index !== labelIndex && hasOwnValue(row, index),
    );
  if (!isCandidate) {
    return undefined;
  }

  // Most items have a quantity of 1, so that figure confirms only an explicit label.
  const statedTotals = listStatedTotals(row, columns).filter(
    total => total >= (isExplicit ? 1 : 2),
  );
  const matchingSums = sums.filter(({quantity}) =>
    statedTotals.includes(quantity),
  );
  const subject = label.replace(TOTAL_WORD_PATTERN, '');
  if (isExplicit || sectionNames.some(name => isSameLabel(name, subject))) {
    return matchingSums.length > 0 ||
      sums.some(({rowCount}) => statedTotals.includes(rowCount))
      ? 'certain'
      : 'probable';
  }
  return matchingSums.some(({rowCount}) => rowCount > 1)
    ? 'probable'
    : undefined;
}
