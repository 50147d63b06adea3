import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readDataFile(fileName: string): string {
  return readFileSync(path.join(__dirname, 'data', fileName), 'utf8');
}

/**
 * Reads a CSV file with a header row and no quoted cells. A row may omit its trailing empty columns. csv-parse creates
 * an Error for each such row, which for these files takes longer than the rest of the lexicon's loading.
 */
export function readDataRows<Row>(fileName: string): Row[] {
  const [header = '', ...lines] = readDataFile(fileName).split(/\r?\n/).filter(Boolean);
  const columnNames = header.split(',');
  return lines.map(line => {
    const cells = line.split(',');
    if (line.includes('"') || cells.length > columnNames.length) {
      throw new Error(`${fileName} has a row with a quote or more than ${columnNames.length} cells: ${line}`);
    }
    return Object.fromEntries(cells.map((cell, index) => [columnNames[index], cell]));
  });
}

/** Splits a cell that holds several values separated by "|". */
export function splitCell(cell: string | undefined): string[] {
  return cell ? cell.split('|') : [];
}
