import {Parser} from 'saxen';

const RANGE_PATTERN = /^([A-Z]{1,3})(\d{1,7}):([A-Z]{1,3})(\d{1,7})$/;

function removePrefix(qualifiedName) {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/** Returns the attributes of every element named localName. Namespace prefixes are ignored. */
function listElements(xml, localName) {
  const elements = [];
  const parser = new Parser();
  parser.on('openTag', (name, getAttributes, decodeEntities) => {
    if (removePrefix(name) === localName) {
      const attributes = Object.entries(getAttributes()).map(([key, value]) => [
        removePrefix(key),
        decodeEntities(value),
      ]);
      elements.push(Object.fromEntries(attributes));
    }
  });
  parser.parse(xml);
  return elements;
}

/** `A` is index 0, and `AA` is 26. */
function parseColumnLetters(letters) {
  return (
    [...letters].reduce(
      (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
      0,
    ) - 1
  );
}

function parseRange(reference) {
  const match = RANGE_PATTERN.exec(reference);
  return (
    match && {
      firstColumnIndex: parseColumnLetters(match[1]),
      firstRowNumber: Number(match[2]),
      lastColumnIndex: parseColumnLetters(match[3]),
      lastRowNumber: Number(match[4]),
    }
  );
}

/** Returns the merged ranges of each sheet, in workbook order. readEntry returns the text of a zip entry. */
export function readMergedRanges(readEntry) {
  const pathsById = new Map(
    listElements(readEntry('xl/_rels/workbook.xml.rels'), 'Relationship').map(
      ({Id, Target}) => [
        Id,
        Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`,
      ],
    ),
  );
  return listElements(readEntry('xl/workbook.xml'), 'sheet').map(({id}) =>
    listElements(readEntry(pathsById.get(id)), 'mergeCell').flatMap(
      ({ref}) => parseRange(ref) ?? [],
    ),
  );
}

/**
 * Copies each range's value to its first column in every row, clears the values that it hides,
 * and adds it to the mergedRanges of its rows. rows holds only the sheet's non-empty rows.
 */
export function applyMergedRanges(rows, ranges) {
  const rowsByNumber = new Map(rows.map(row => [row.rowNumber, row]));
  for (const range of ranges) {
    const {firstRowNumber, firstColumnIndex, lastColumnIndex} = range;
    const lastRowNumber = Math.min(
      range.lastRowNumber,
      rows.at(-1)?.rowNumber ?? 0,
    );
    const value =
      rowsByNumber.get(firstRowNumber)?.values[firstColumnIndex] ?? null;
    for (
      let rowNumber = firstRowNumber;
      rowNumber <= lastRowNumber;
      rowNumber++
    ) {
      const row = rowsByNumber.get(rowNumber);
      row?.values.fill(null, firstColumnIndex, lastColumnIndex + 1);
      if (row && value !== null) {
        row.values[firstColumnIndex] = value;
        (row.mergedRanges ??= [])[firstColumnIndex] = range;
      }
    }
  }
}
