import { isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import { CatalogFileError } from './catalog-file.error';

export const MAX_ROW_COUNT = 250_000;

const REQUIRED_COLUMNS = ['product_id', 'name', 'price'] as const;
const COLUMNS = [
  ...REQUIRED_COLUMNS,
  'brand',
  'size',
  'promo_price',
  'promo_text',
  'pricing_unit',
  'category',
  'aisle',
  'origin',
  'labels',
  'image_url',
  'available',
] as const;
export type Column = (typeof COLUMNS)[number];

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 30;
const LINE_BREAK_PATTERN = /\r\n|\r|\n/;

export interface TableRow {
  /** The row's number in a spreadsheet, counting title and blank rows. */
  rowNumber: number;
  /** Non-empty cells to the right of the header, which mean that the columns have shifted. */
  hasExtraCells: boolean;
  getCell(column: Column): string;
}

export interface Table {
  rows: TableRow[];
  ignoredHeaders: string[];
}

/** "Product ID", "productId" and "product_id" are one column; so are "Price" and "Price ($)". */
function findColumn(header: string): Column | undefined {
  const letters = header.toLowerCase().replace(/\(.*\)|[^a-z]/g, '');
  return COLUMNS.find(column => column.replace('_', '') === letters);
}

function cleanCell(cell: string): string {
  return cell
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

function decodeText(content: Buffer): string {
  const text = new TextDecoder().decode(content);
  if (isUtf8(content) && !text.includes('\0')) return text;
  const lineNumber = text.split(LINE_BREAK_PATTERN).findIndex(line => /[\uFFFD\0]/.test(line)) + 1;
  throw new CatalogFileError(`Line ${lineNumber} is not UTF-8 text. Save the file as "CSV UTF-8".`);
}

function findHeader(text: string): { lineNumber: number; delimiter: string } {
  const candidates = text.split(LINE_BREAK_PATTERN, MAX_HEADER_LINE).flatMap((line, lineIndex) =>
    DELIMITERS.map(delimiter => {
      const columns = line.split(delimiter).map(findColumn);
      const missingColumns = REQUIRED_COLUMNS.filter(column => !columns.includes(column));
      return { lineNumber: lineIndex + 1, delimiter, missingColumns };
    }),
  );
  const header = candidates.reduce((best, next) =>
    next.missingColumns.length < best.missingColumns.length ? next : best,
  );
  if (header.missingColumns.length === REQUIRED_COLUMNS.length) {
    throw new CatalogFileError(`No header row with the columns ${REQUIRED_COLUMNS.join(', ')} was found.`);
  }
  if (header.missingColumns.length > 0) {
    throw new CatalogFileError(
      `Row ${header.lineNumber}: the header has no column ${header.missingColumns.join(' or ')}.`,
    );
  }
  return header;
}

function parseRecords(text: string, delimiter: string, headerLineNumber: number): string[][] {
  try {
    return parse(text, {
      delimiter,
      from_line: headerLineNumber,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CatalogFileError(`Row ${headerLineNumber + Number(error.records)}: a quotation mark is not closed.`);
  }
}

export function readTable(content: Buffer): Table {
  const text = decodeText(content);
  const { lineNumber, delimiter } = findHeader(text);
  const [headers = [], ...records] = parseRecords(text, delimiter, lineNumber);
  const columns = headers.map(findColumn);
  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (repeatedColumn)
    throw new CatalogFileError(`Row ${lineNumber}: the header has the column ${repeatedColumn} twice.`);

  const rows = records.flatMap((record, index): TableRow[] => {
    const cells = record.map(cleanCell);
    const getCell = (column: Column) => cells[columns.indexOf(column)] ?? '';
    const isRepeatedHeader = findColumn(getCell('product_id')) === 'product_id';
    if (isRepeatedHeader || !cells.some(Boolean)) return [];
    return [{ rowNumber: lineNumber + index + 1, hasExtraCells: cells.slice(headers.length).some(Boolean), getCell }];
  });
  if (rows.length === 0) throw new CatalogFileError('The file has a header but no products.');
  if (rows.length > MAX_ROW_COUNT) {
    throw new CatalogFileError(`The file has ${rows.length} products; the limit is ${MAX_ROW_COUNT}.`);
  }
  return { rows, ignoredHeaders: headers.map(cleanCell).filter((header, index) => header && !columns[index]) };
}
