import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

export function readDataFile(fileName: string): string {
  return readFileSync(path.join(__dirname, 'data', fileName), 'utf8');
}

/** Reads a CSV file with a header row. A row may omit its trailing empty columns. */
export function readDataRows<Row>(fileName: string): Row[] {
  return parse<Row>(readDataFile(fileName), { columns: true, relax_column_count_less: true, skip_empty_lines: true });
}

/** Splits a cell that holds several values separated by "|". */
export function splitCell(cell: string | undefined): string[] {
  return cell ? cell.split('|') : [];
}
