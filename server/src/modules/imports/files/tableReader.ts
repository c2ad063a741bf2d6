import {
  DomainError,
  readTable,
  type ImportField,
  type ImportTable,
  type Sheet,
  type TableFormat,
  type TableOptions,
} from '@lendcrate/domain';
import {readCsvRows} from './csvReader';
import {readWorkbook} from './workbookReader';

const ZIP_SIGNATURE = '504b0304';
/** The container of both .xls files and password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');

async function readSheets(
  bytes: Buffer,
  format: TableFormat<ImportField>,
  encoding?: string,
): Promise<Sheet[]> {
  switch (bytes.toString('hex', 0, 4)) {
    case ZIP_SIGNATURE:
      return readWorkbook(bytes);
    case COMPOUND_FILE_SIGNATURE:
      throw bytes.includes(ENCRYPTED_STREAM_NAME)
        ? new DomainError(
            'encrypted_workbook',
            'The workbook is password-protected; save it without a password',
          )
        : new DomainError(
            'legacy_workbook',
            'The file is a legacy .xls workbook; save it as .xlsx or CSV',
          );
    default:
      return [{name: null, rows: await readCsvRows(bytes, format, encoding)}];
  }
}

/** Reads a CSV, TSV or XLSX file. Its content decides the type, since file names and MIME types are unreliable. */
export async function readImportTable<Field extends ImportField>(
  bytes: Buffer,
  format: TableFormat<Field>,
  options: TableOptions<Field> & {encoding?: string} = {},
): Promise<ImportTable<Field>> {
  const sheets = await readSheets(bytes, format, options.encoding);
  return readTable(sheets, format, options);
}
