import {legacyHookDecode, normalizeEncoding} from '@exodus/bytes/encoding.js';
import {
  createFieldError,
  DomainError,
  findHeaderRow,
  normalizeLineBreaks,
  type ImportField,
  type SheetRow,
  type TableFormat,
} from '@lendcrate/domain';
import Papa from 'papaparse';
import {
  createSheetRow,
  createSheetSizeError,
  MAX_CELL_COUNT,
  MAX_READ_ROW_COUNT,
} from './sheetRows';

const DELIMITERS = [',', ';', '\t'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 200;
/** A row that spans a whole chunk is refused. */
const CHUNK_LENGTH = 512 * 1024;
/** Excel reads this first line as the delimiter and does not show it as a row. */
const DELIMITER_DECLARATION = /^"?sep=([,;\t])"?\n/i;

function decodeText(bytes: Buffer, encodingLabel: string): string {
  const encoding = normalizeEncoding(encodingLabel);
  if (!encoding) {
    throw createFieldError(
      'encoding',
      'invalid',
      `encoding "${encodingLabel}" is not a WHATWG encoding label`,
    );
  }
  const text = legacyHookDecode(bytes, encoding);
  // Single-byte decoders map unassigned bytes to C1 control characters instead of U+FFFD.
  const garbledPattern =
    encoding === 'utf-8' ? /[\0\ufffd]/ : /[\0\ufffd\x80-\x9f]/;
  const garbledCharacter = garbledPattern.exec(text)?.[0];
  if (garbledCharacter) {
    const cause =
      garbledCharacter === '\0' ? 'a NUL character' : 'undecodable bytes';
    throw new DomainError(
      'invalid_encoding',
      `The file has ${cause} when read as ${encoding}; send its encoding, such as windows-1252 or shift_jis, or save it as UTF-8`,
      {details: {encoding}},
    );
  }
  return normalizeLineBreaks(text);
}

/** Removes trailing empty rows, of which spreadsheets save up to a million, and bounds the parser's work. */
function trimAndCheckSize(text: string): string {
  let cellCount = 0;
  let lastValueIndex = 0;
  for (let index = 0; index < text.length; index++) {
    switch (text[index]) {
      case ',':
      case ';':
      case '\t':
      case '\n':
        cellCount++;
        break;
      default:
        if (cellCount > MAX_CELL_COUNT) {
          throw createSheetSizeError();
        }
        lastValueIndex = index;
    }
  }
  // papaparse accepts spaces after a closing quote everywhere except at the end of its input.
  return text.slice(0, lastValueIndex + 1).replace(/" +$/, '"');
}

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
function selectDelimiter(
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
function includeTrailingSpace(text: string, delimiter: string): string {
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

function createQuoteError(rowNumber: number): DomainError {
  return new DomainError(
    'invalid_quotes',
    `Row ${rowNumber} has an unclosed or misplaced quote`,
    {details: {rowNumber}},
  );
}

/** Parses in chunks, because papaparse stores an error for every misplaced quote until its row ends. */
function parseRows(text: string, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  const config = {
    delimiter,
    newline: '\n' as const,
    chunkSize: CHUNK_LENGTH,
    chunk(
      {data, errors, meta}: Papa.ParseResult<string[]>,
      parser: Papa.Parser,
    ): void {
      if (data.length === 0 && text.length - meta.cursor >= CHUNK_LENGTH) {
        throw text.includes('"', meta.cursor)
          ? createQuoteError(rowNumber + 1)
          : createSheetSizeError();
      }
      for (const [rowIndex, values] of data.entries()) {
        rowNumber++;
        if (errors[0]?.row === rowIndex) {
          throw createQuoteError(rowNumber);
        }
        const row = createSheetRow(rowNumber, values);
        if (row && rows.push(row) === MAX_READ_ROW_COUNT) {
          return parser.abort();
        }
      }
    },
  };
  Papa.parse<string[]>(text, config);
  return rows;
}

export function readCsvRows(
  bytes: Buffer,
  format: TableFormat<ImportField>,
  encodingLabel?: string,
): SheetRow[] {
  const text = decodeText(bytes, encodingLabel || 'utf-8');
  const [declaration = '', declaredDelimiter] =
    DELIMITER_DECLARATION.exec(text) ?? [];
  const body = trimAndCheckSize(text.slice(declaration.length));
  const delimiter = declaredDelimiter ?? selectDelimiter(body, format);
  return parseRows(body, includeTrailingSpace(body, delimiter));
}
