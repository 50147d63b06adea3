import {
  MAX_PRODUCT_ID_LENGTH,
  type CatalogRow,
  type OfferDetails,
  type PricingUnit,
  type ProductDetails,
} from '../catalog.types';
import { CatalogFileError } from './catalog-file.error';
import { parsePrice, type DecimalSeparator } from './parse-price';
import type { Column, TableRow } from './read-table';

const MAX_CELL_LENGTH = 2000;
const EMPTY_VALUE_PATTERN = /^(-+|–|—|n\/a|null)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const PER_KILOGRAM_PATTERN = /(\bper ?|\bp\/|(?<![\d.] ?)\/ ?)(kg|kilo)\b|^kg$/i;

export interface RowContext {
  decimalSeparator: DecimalSeparator | null;
  /** Records a change that the import made to the row, for the summary. */
  addWarning(warning: string, rowNumber: number): void;
}

function createCellError(row: TableRow, column: Column, problem: string): CatalogFileError {
  const value = row.getCell(column).slice(0, 40);
  return new CatalogFileError(`Row ${row.rowNumber}: ${column} ${value ? `"${value}" ` : ''}${problem}.`);
}

function readOptionalText(row: TableRow, column: Column, maxLength = MAX_CELL_LENGTH): string {
  const text = row.getCell(column);
  if (text.length > maxLength) throw createCellError(row, column, `is longer than ${maxLength} characters`);
  return EMPTY_VALUE_PATTERN.test(text) ? '' : text;
}

function readRequiredText(row: TableRow, column: Column, maxLength?: number): string {
  const text = readOptionalText(row, column, maxLength);
  if (!text) throw createCellError(row, column, 'is missing');
  return text;
}

function readProductId(row: TableRow): string {
  const productId = readRequiredText(row, 'product_id', MAX_PRODUCT_ID_LENGTH);
  if (SCIENTIFIC_NOTATION_PATTERN.test(productId)) {
    throw createCellError(row, 'product_id', 'was shortened by a spreadsheet; format the column as text');
  }
  return productId;
}

function readPricingUnit(row: TableRow): PricingUnit {
  const text = readOptionalText(row, 'pricing_unit');
  if (/^(per |\/)?(kg|kilo|kilogram)s?$/i.test(text)) return 'kg';
  if (/^(each|ea)$/i.test(text)) return 'each';
  if (text) throw createCellError(row, 'pricing_unit', 'is neither "each" nor "kg"');
  return [row.getCell('name'), row.getCell('size')].some(cell => PER_KILOGRAM_PATTERN.test(cell)) ? 'kg' : 'each';
}

function readAvailability(row: TableRow): boolean {
  const text = readOptionalText(row, 'available');
  if (/^(|true|t|yes|y|1|in stock)$/i.test(text)) return true;
  if (/^(false|f|no|n|0|out of stock)$/i.test(text)) return false;
  throw createCellError(row, 'available', 'is neither "true" nor "false"');
}

function readImageUrl(row: TableRow, context: RowContext): string {
  const imageUrl = readOptionalText(row, 'image_url');
  if (!imageUrl || /^https?:\/\//i.test(imageUrl)) return imageUrl;
  context.addWarning('image_url is not an HTTP(S) URL and was ignored', row.rowNumber);
  return '';
}

function readCents(row: TableRow, column: Column, context: RowContext): number | null {
  const text = readOptionalText(row, column);
  if (!text) return null;
  const result = parsePrice(text, context.decimalSeparator);
  if ('problem' in result) throw createCellError(row, column, result.problem);
  if (result.isRounded) context.addWarning(`${column} was rounded to the nearest cent`, row.rowNumber);
  return result.cents;
}

function readDetails(row: TableRow, context: RowContext): ProductDetails {
  const labels = readOptionalText(row, 'labels').split('|');
  return {
    productId: readProductId(row),
    name: readRequiredText(row, 'name'),
    brand: readOptionalText(row, 'brand'),
    size: readOptionalText(row, 'size'),
    pricingUnit: readPricingUnit(row),
    category: readOptionalText(row, 'category'),
    origin: readOptionalText(row, 'origin'),
    labels: labels.map(label => label.trim()).filter(Boolean),
    imageUrl: readImageUrl(row, context),
  };
}

function readOffer(row: TableRow, context: RowContext): OfferDetails {
  const isInStock = readAvailability(row);
  const priceCents = readCents(row, 'price', context);
  if (priceCents === null && isInStock) throw createCellError(row, 'price', 'is missing');
  if (priceCents === 0 && isInStock) context.addWarning('price is zero, so the product is unavailable', row.rowNumber);

  const promoPriceCents = readCents(row, 'promo_price', context);
  const isDiscount = promoPriceCents !== null && promoPriceCents > 0 && promoPriceCents < (priceCents ?? 0);
  if (promoPriceCents && !isDiscount)
    context.addWarning('promo_price is not below price and was ignored', row.rowNumber);

  return {
    priceCents: priceCents ?? 0,
    promoPriceCents: isDiscount ? promoPriceCents : null,
    promoText: readOptionalText(row, 'promo_text') || null,
    aisleLabel: readOptionalText(row, 'aisle') || null,
    available: isInStock && priceCents !== 0,
  };
}

/** Throws a `CatalogFileError` that names the row, the column and the cause. */
export function parseRow(row: TableRow, context: RowContext): CatalogRow {
  if (row.hasExtraCells) {
    throw new CatalogFileError(
      `Row ${row.rowNumber}: has more cells than the header; quote cells that contain the delimiter.`,
    );
  }
  return { details: readDetails(row, context), offer: readOffer(row, context) };
}
