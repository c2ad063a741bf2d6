import {normalizeSearchText} from '../common/text';
import {findFirstValueIndex, isOnlyValue, type RowColumns} from './rowValues';
import type {SheetRow} from './sheets';

const MAX_COMPARED_LENGTH = 200;
/** `■ Cameras`, `== Cameras ==`, `【Cameras】`, `Cameras:`, or a footnote such as `※ On order`. */
const HEADING_MARKUP_PATTERN =
  /^([■□◆◇●▼▽▶►※]|\*\s|#{1,6}\s)|^([-=*~—―─]{2}.*[-=*~—―─]{2}|\[[^\]]*\]|[【＜〈][^】＞〉]*[】＞〉])$|[:：]$/;

/** A certain match is left out of the import, and a probable one is a row error. */
export type Certainty = 'certain' | 'probable';

export function isSameLabel(first: string, second: string): boolean {
  return (
    Math.max(first.length, second.length) <= MAX_COMPARED_LENGTH &&
    normalizeSearchText(first) === normalizeSearchText(second)
  );
}

/** Matches a row whose only value is merged across several columns, with certainty if they are all of them. */
export function matchMergedHeading(
  row: SheetRow,
  {tableIndexes}: RowColumns,
): Certainty | undefined {
  const range = row.mergedRanges?.[findFirstValueIndex(row)];
  if (!range || !isOnlyValue(row, range.firstColumnIndex)) {
    return undefined;
  }
  const uncoveredIndexes = tableIndexes.filter(
    index => index < range.firstColumnIndex || index > range.lastColumnIndex,
  );
  if (tableIndexes.length - uncoveredIndexes.length < 2) {
    return undefined;
  }
  // A column that is merged down through this row cannot be part of the heading.
  return uncoveredIndexes.every(index => row.cells[index])
    ? 'certain'
    : 'probable';
}

/** Returns the rows whose only value has markup that most names lack, or is a name equal to the next row's folder. */
export function findProbableHeadings(
  rows: SheetRow[],
  {nameIndex, folderIndex, keyIndexes}: RowColumns,
): SheetRow[] {
  const hasMarkup = (text = ''): boolean => HEADING_MARKUP_PATTERN.test(text);
  const isMarkupRare =
    rows.filter(({cells}) => hasMarkup(cells[nameIndex])).length <=
    rows.length / 2;
  return rows.filter((row, rowIndex) => {
    const columnIndex = findFirstValueIndex(row);
    const text = row.cells[columnIndex] ?? '';
    const nextFolderName = rows[rowIndex + 1]?.cells[folderIndex] ?? '';
    return (
      isOnlyValue(row, columnIndex) &&
      !keyIndexes.includes(columnIndex) &&
      ((isMarkupRare && hasMarkup(text)) ||
        (columnIndex === nameIndex && isSameLabel(text, nextFolderName)))
    );
  });
}
