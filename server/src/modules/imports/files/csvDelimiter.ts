import {
  findHeaderRow,
  type ImportField,
  type TableFormat,
} from '@lendcrate/domain';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 200;

function parseSample(
  text: string,
  delimiter?: string,
): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
    delimiter,
    delimitersToGuess: DELIMITERS,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
    skipEmptyLines: 'greedy',
  });
}

/**
 * A title row or a one-column file can mislead papaparse's guess. It yields to a delimiter
 * under which the header names more fields, or fewer rows are wider than the header.
 */
export function selectDelimiter(
  text: string,
  format: TableFormat<ImportField>,
): string {
  const scoreDelimiter = (delimiter: string): number => {
    const rows = parseSample(text, delimiter).data.map((cells, index) => ({
      rowNumber: index + 1,
      cells,
    }));
    const {rowIndex, matchCount} = findHeaderRow(rows, format);
    const columnCount = rows[rowIndex]?.cells.length ?? 0;
    const widerRows = rows
      .slice(rowIndex)
      .filter(({cells}) => cells.length > columnCount);
    return matchCount > 0 ? matchCount - widerRows.length / rows.length : 0;
  };
  return [...new Set([parseSample(text).meta.delimiter, ...DELIMITERS])]
    .map(delimiter => ({delimiter, score: scoreDelimiter(delimiter)}))
    .reduce((best, next) => (next.score > best.score ? next : best)).delimiter;
}

/** A quote opens a cell only directly after the delimiter, so in `a, "b, c"` the space must be part of it. */
export function includeTrailingSpace(text: string, delimiter: string): string {
  const spacedDelimiter = `${delimiter} `;
  const {data} = parseSample(text, spacedDelimiter);
  const [header = []] = data;
  const isSpaced =
    text.includes(`${spacedDelimiter}"`) &&
    header.length > 1 &&
    !header.some(cell => cell.includes(delimiter)) &&
    data.every(cells => cells.length === header.length);
  return isSpaced ? spacedDelimiter : delimiter;
}
