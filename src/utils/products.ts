import type { ProductMatchDto } from '../services/generated';
import { formatAmount } from './amounts';

/** Returns the brand, name and size, without repeating what the catalogue's name already says. */
export function formatProductName({ brand, name, size }: ProductMatchDto): string {
  const compactName = name.toLowerCase().replace(/\s/g, '');
  const isInName = (part: string) => compactName.includes(part.toLowerCase().replace(/\s/g, ''));
  return [isInName(brand) ? '' : brand, name, isInName(size) || /^each$/i.test(size) ? '' : size]
    .filter(Boolean)
    .join(' ');
}

/** Returns what to take from the shelf: "2 × Hill Farm mince 400 g" or "Bananas · about 720 g". */
export function formatPurchase(product: ProductMatchDto): string {
  const name = formatProductName(product);
  const quantity = product.purchaseQuantity;
  if (product.pricingUnit === 'kg') {
    const weight = quantity < 1 ? { quantity: Math.round(quantity * 1000), unit: 'g' } : { quantity, unit: 'kg' };
    return `${name} · about ${formatAmount(weight)}`;
  }
  return quantity > 1 ? `${quantity} × ${name}` : name;
}

export function isOnPromotion({ priceCents, promoPriceCents }: ProductMatchDto): boolean {
  return promoPriceCents !== null && promoPriceCents < priceCents;
}
