import type { ProductMatchDto } from '../matching/dto/product-match.dto';
import { calculateLineTotalCents } from '../matching/purchase-quantity';
import type { DifferenceReason } from './cart-run.types';
import type { SiteLineDto, SkippedLineDto, VerifyCartRunDto } from './dto/cart-run-request.dto';
import type { CartLineDto, LineDifferenceDto } from './dto/cart-run.dto';
import { roundToGrams, sumLineTotals } from './plan-cart';

interface Verification {
  state: 'matched' | 'mismatch';
  expectedCents: number;
  cartCents: number;
  skippedLines: SkippedLineDto[];
  differences: LineDifferenceDto[];
  errors: string[];
}

type SiteTotal = Omit<SiteLineDto, 'productId'>;

const EMPTY_TOTAL: SiteTotal = { quantity: 0, totalCents: 0, isOnPromotion: false };

/** A site can list one product twice, such as the packs inside and outside a multi-buy offer. */
function sumByProductId(siteLines: SiteLineDto[]): Map<string, SiteTotal> {
  const totals = new Map<string, SiteTotal>();
  for (const line of siteLines) {
    const total = totals.get(line.productId) ?? EMPTY_TOTAL;
    totals.set(line.productId, {
      quantity: roundToGrams(total.quantity + line.quantity),
      totalCents: total.totalCents + line.totalCents,
      isOnPromotion: total.isOnPromotion || line.isOnPromotion,
    });
  }
  return totals;
}

function getDifferenceReasons(product: ProductMatchDto, siteTotal: SiteTotal): DifferenceReason[] {
  const reasons: DifferenceReason[] = [];
  if (siteTotal.quantity !== product.purchaseQuantity) reasons.push('quantity');
  if (siteTotal.totalCents !== calculateLineTotalCents(siteTotal.quantity, product)) {
    reasons.push(siteTotal.isOnPromotion || product.promoPriceCents !== null ? 'promotion' : 'price');
  }
  return reasons;
}

function compareLine(product: ProductMatchDto, siteTotal = EMPTY_TOTAL): LineDifferenceDto {
  return {
    productId: product.productId,
    reasons: getDifferenceReasons(product, siteTotal),
    cartQuantity: siteTotal.quantity,
    cartTotalCents: siteTotal.totalCents,
    differenceCents: siteTotal.totalCents - product.lineTotalCents,
  };
}

/** Compares the cart with the `lines` that were not skipped. Fees and the cart's other products do not count. */
export function verifyCart(lines: CartLineDto[], report: VerifyCartRunDto): Verification {
  const skipReasons = new Map(report.skippedLines.map(line => [line.productId, line.reason]));
  const siteTotals = sumByProductId(report.siteLines);
  const comparedLines = lines.filter(({ product }) => !skipReasons.has(product.productId));
  const comparisons = comparedLines.map(({ product }) => compareLine(product, siteTotals.get(product.productId)));
  const expectedCents = sumLineTotals(comparedLines);
  const cartCents = comparisons.reduce((totalCents, line) => totalCents + line.cartTotalCents, 0);
  return {
    state: cartCents === expectedCents ? 'matched' : 'mismatch',
    expectedCents,
    cartCents,
    skippedLines: lines.flatMap(({ product: { productId } }) => {
      const reason = skipReasons.get(productId);
      return reason ? { productId, reason } : [];
    }),
    differences: comparisons.filter(line => line.reasons.length > 0),
    errors: lines
      .filter(({ product }) => skipReasons.get(product.productId) === 'outOfStock')
      .map(({ product }) => `${product.name} is out of stock.`),
  };
}
