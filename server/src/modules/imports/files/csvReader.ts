import {Readable} from 'node:stream';
import {legacyHookDecode, normalizeEncoding} from '@exodus/bytes/encoding.js';
import {
  createFieldError,
  DomainError,
  normalizeLineBreaks,
  type ImportField,
  type SheetRow,
  type TableFormat,
} from '@lendcrate/domain';
import Papa from 'papaparse';
import {iterateInTimeSlices} from '../timeSlices';
import {includeTrailingSpace, selectDelimiter} from './csvDelimiter';
import {
  createSheetRowFactory,
  createSheetSizeError,
  MAX_CELL_COUNT,
  MAX_READ_ROW_COUNT,
} from './sheetRows';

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
  // papaparse misreads a quote after U+FEFF at the start of its input, and before spaces at the end.
  return text.slice(0, lastValueIndex + 1).replace(/^\ufeff"|" +$/g, '"');
}

function createQuoteError(rowNumber: number): DomainError {
  return new DomainError(
    'invalid_quotes',
    `Row ${rowNumber} has an unclosed or misplaced quote`,
    {details: {rowNumber}},
  );
}

function* splitIntoChunks(text: string): Generator<string> {
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    yield text.slice(offset, offset + CHUNK_LENGTH);
  }
}

/** Parses in chunks, because papaparse stores an error for every misplaced quote until its row ends. */
function parseRows(text: string, delimiter: string): Promise<SheetRow[]> {
  const source = Readable.from(iterateInTimeSlices(splitIntoChunks(text)));
  const createSheetRow = createSheetRowFactory();
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  function addChunk(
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
  }

  return new Promise<SheetRow[]>((resolve, reject) =>
    Papa.parse<string[]>(source, {
      delimiter,
      newline: '\n',
      chunk: addChunk,
      complete: () => resolve(rows),
      error: reject,
    }),
  ).finally(() => source.destroy());
}

export async function readCsvRows(
  bytes: Buffer,
  format: TableFormat<ImportField>,
  encodingLabel?: string,
): Promise<SheetRow[]> {
  const text = decodeText(bytes, encodingLabel || 'utf-8');
  const [declaration = '', declaredDelimiter] =
    DELIMITER_DECLARATION.exec(text) ?? [];
  const body = trimAndCheckSize(text.slice(declaration.length));
  const delimiter = declaredDelimiter ?? selectDelimiter(body, format);
  return parseRows(body, includeTrailingSpace(body, delimiter));
}
