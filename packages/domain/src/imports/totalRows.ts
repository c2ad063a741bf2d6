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
  /^(sub-?)?total\b(?! ?station)[ :-]*((of|for) )?|[ :-]+(totals?|集?計):?$/;

/** The number of data rows and the sum of their quantities. */
export interface RowSum {
  rowCount: number;
  quantity: number;
}

export interface PrecedingRows {
  /** Since the header, and since the last heading, total or change of folder. */
  sums: RowSum[];
  /** The last heading and the last folder. */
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

/** A row is certainly a total if its label says so and its figure adds up, and probably one with either alone. */
export function matchTotalRow(
  row: SheetRow,
  columns: RowColumns,
  {sums, sectionNames}: PrecedingRows,
): Certainty | undefined {
  const {nameIndex, quantityIndex, folderIndex, keyIndexes, mappedIndexes} =
    columns;
  const isLabel = (index: number): boolean =>
    hasOwnValue(row, index) &&
    !COUNT_PATTERN.test(removeSpaces(normalizeLabel(row.cells[index])));
  const labelIndex = isLabel(nameIndex)
    ? nameIndex
    : row.cells.findIndex((_, index) => isLabel(index));
  const label = normalizeLabel(row.cells[labelIndex]);
  const isExplicit = TOTAL_LABEL_PATTERN.test(removeSpaces(label));
  // Beside a label that only contains the word, a numeric name such as `1984` is a name.
  const hasTotalWord =
    TOTAL_WORD_PATTERN.test(label) &&
    (labelIndex === nameIndex || !hasOwnValue(row, nameIndex));
  if (
    !(isExplicit || hasTotalWord) ||
    keyIndexes.some(index => index !== labelIndex && hasOwnValue(row, index))
  ) {
    return undefined;
  }

  const statedTotals = listStatedTotals(row, columns).filter(
    total => total > 0,
  );
  const subject = label.replace(TOTAL_WORD_PATTERN, '');
  if (isExplicit || sectionNames.some(name => isSameLabel(name, subject))) {
    return sums.some(
      ({quantity, rowCount}) =>
        statedTotals.includes(quantity) || statedTotals.includes(rowCount),
    )
      ? 'certain'
      : 'probable';
  }
  const hasItemDetails = mappedIndexes.some(
    index =>
      ![labelIndex, quantityIndex, folderIndex].includes(index) &&
      hasOwnValue(row, index),
  );
  return !hasItemDetails &&
    sums.some(
      ({quantity, rowCount}) => rowCount > 1 && statedTotals.includes(quantity),
    )
    ? 'probable'
    : undefined;
}
