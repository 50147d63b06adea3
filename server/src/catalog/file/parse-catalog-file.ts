import { isDeepStrictEqual } from 'node:util';
import type { CatalogRow } from '../catalog.types';
import { CatalogFileError } from './catalog-file.error';
import { detectDecimalSeparator } from './parse-price';
import { parseRow, type RowContext } from './parse-row';
import { readTable } from './read-table';

export interface CatalogFile {
  rows: CatalogRow[];
  /** What the import changed or ignored, one sentence for each kind. */
  warnings: string[];
}

function formatWarning(warning: string, [firstRowNumber, ...otherRowNumbers]: number[]): string {
  return `Row ${firstRowNumber}${otherRowNumbers.length > 0 ? ` and ${otherRowNumbers.length} more` : ''}: ${warning}.`;
}

/** Returns every product of the file, or throws a `CatalogFileError` that lists the rows to fix. */
export function parseCatalogFile(content: Buffer): CatalogFile {
  const table = readTable(content);
  const rowNumbersByWarning = new Map<string, number[]>();
  const context: RowContext = {
    decimalSeparator: detectDecimalSeparator(
      table.rows.flatMap(row => [row.getCell('price'), row.getCell('promo_price')]),
    ),
    addWarning(warning, rowNumber) {
      const rowNumbers = rowNumbersByWarning.get(warning) ?? [];
      rowNumbers.push(rowNumber);
      rowNumbersByWarning.set(warning, rowNumbers);
    },
  };

  const problems: string[] = [];
  const entriesByProductId = new Map<string, { row: CatalogRow; rowNumber: number }>();
  for (const tableRow of table.rows) {
    const { rowNumber } = tableRow;
    try {
      const row = parseRow(tableRow, context);
      const { productId } = row.details;
      const firstEntry = entriesByProductId.get(productId);
      if (!firstEntry) entriesByProductId.set(productId, { row, rowNumber });
      else if (isDeepStrictEqual(firstEntry.row, row))
        context.addWarning('repeats an earlier row and was skipped', rowNumber);
      else
        problems.push(
          `Row ${rowNumber}: product_id "${productId}" is also in row ${firstEntry.rowNumber}, with other values.`,
        );
    } catch (error) {
      if (!(error instanceof CatalogFileError)) throw error;
      problems.push(error.message);
    }
  }
  if (problems.length > 0) throw CatalogFileError.fromProblems(problems);

  return {
    rows: [...entriesByProductId.values()].map(({ row }) => row),
    warnings: [
      ...table.ignoredHeaders.map(header => `The column "${header}" is unknown and was ignored.`),
      ...[...rowNumbersByWarning].map(([warning, rowNumbers]) => formatWarning(warning, rowNumbers)),
    ],
  };
}
