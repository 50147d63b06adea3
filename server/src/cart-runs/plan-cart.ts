import { calculateLineTotalCents } from '../matching/purchase-quantity';
import type { ComparisonRowDto } from '../pricing/dto/comparison.dto';
import type { OmissionReason } from './cart-run.types';
import type { CartLineDto, OmittedRowDto } from './dto/cart-run.dto';

interface CartPlan {
  lines: CartLineDto[];
  omittedRows: OmittedRowDto[];
}

/** Removes floating-point noise from a number of kilograms. A number of packs is unchanged. */
export function roundToGrams(quantity: number): number {
  return Math.round(quantity * 1000) / 1000;
}

export function sumLineTotals(lines: CartLineDto[]): number {
  return lines.reduce((totalCents, line) => totalCents + line.product.lineTotalCents, 0);
}

function mergeLines(first: CartLineDto, second: CartLineDto): CartLineDto {
  const purchaseQuantity = roundToGrams(first.product.purchaseQuantity + second.product.purchaseQuantity);
  const lineTotalCents = calculateLineTotalCents(purchaseQuantity, first.product);
  return {
    rowNames: [...first.rowNames, ...second.rowNames],
    product: { ...first.product, purchaseQuantity, lineTotalCents },
  };
}

function toOmittedRow({ rowId, name, illustration, aisle }: ComparisonRowDto, reason: OmissionReason): OmittedRowDto {
  return { rowId, name, illustration, aisle, reason };
}

/** Returns one line per product for the unchecked rows. A low-confidence match is omitted until it is selected. */
export function planCart(rows: ComparisonRowDto[], branchId: string): CartPlan {
  const linesByProductId = new Map<string, CartLineDto>();
  const omittedRows: OmittedRowDto[] = [];
  for (const row of rows.filter(({ checked }) => !checked)) {
    const { status, product } = row.matches.find(match => match.branchId === branchId) ?? {};
    if (!product) {
      omittedRows.push(toOmittedRow(row, 'notFound'));
    } else if (status === 'conflicting') {
      omittedRows.push(toOmittedRow(row, 'conflicting'));
    } else if (product.isLowConfidence) {
      omittedRows.push(toOmittedRow(row, 'lowConfidence'));
    } else {
      const line = { rowNames: [row.name], product };
      const earlierLine = linesByProductId.get(product.productId);
      linesByProductId.set(product.productId, earlierLine ? mergeLines(earlierLine, line) : line);
    }
  }
  return { lines: [...linesByProductId.values()], omittedRows };
}
