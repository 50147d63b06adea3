import type { CartLineDto, VerifyCartRunDto } from '../services/generated';
import type { SiteCart, SiteLine } from './adapters/types';
import type { LineStatus, LineStatuses, QuantityConflict, QuantityDecisions } from './types';

function getCartQuantities(cart: SiteCart): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { productId, quantity } of cart.lines) {
    quantities.set(productId, (quantities.get(productId) ?? 0) + quantity);
  }
  return quantities;
}

function getProductIds(lines: CartLineDto[]): Set<string> {
  return new Set(lines.map(line => line.product.productId));
}

export function findQuantityConflicts(lines: CartLineDto[], cart: SiteCart): QuantityConflict[] {
  const quantities = getCartQuantities(cart);
  return lines
    .map(line => ({ line, cartQuantity: quantities.get(line.product.productId) ?? 0 }))
    .filter(({ line, cartQuantity }) => cartQuantity > 0 && cartQuantity !== line.product.purchaseQuantity);
}

/** Returns the cart's lines whose products are not among `lines`. */
export function findOtherLines(lines: CartLineDto[], cart: SiteCart): SiteLine[] {
  const productIds = getProductIds(lines);
  return cart.lines.filter(line => !productIds.has(line.productId));
}

/** Derived from the cart itself, because writes made after a sign-in expired can have gone to a guest cart. */
export function getInitialStatuses(lines: CartLineDto[], cart: SiteCart, decisions: QuantityDecisions): LineStatuses {
  const quantities = getCartQuantities(cart);
  function getStatus({ product: { productId, purchaseQuantity } }: CartLineDto): LineStatus {
    const cartQuantity = quantities.get(productId) ?? 0;
    if (cartQuantity === purchaseQuantity) return 'added';
    return cartQuantity > 0 && decisions[productId] === 'keep' ? 'existingQuantityKept' : 'waiting';
  }
  return Object.fromEntries(lines.map(line => [line.product.productId, getStatus(line)]));
}

/** The server learns only about the list's own products, not what else the person is buying. */
export function createCartReport(lines: CartLineDto[], cart: SiteCart, statuses: LineStatuses): VerifyCartRunDto {
  const productIds = getProductIds(lines);
  return {
    siteLines: cart.lines
      .filter(line => productIds.has(line.productId))
      .map(({ productId, quantity, totalCents, isOnPromotion }) => ({
        productId,
        quantity,
        totalCents,
        isOnPromotion,
      })),
    skippedLines: Object.entries(statuses).flatMap(([productId, status]) =>
      status === 'outOfStock' || status === 'existingQuantityKept' ? { productId, reason: status } : [],
    ),
  };
}
