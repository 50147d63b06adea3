import type { FormatPrice } from '../hooks/stores/useStoreConfig';
import type { ProductMatchDto, UnitPriceMeasure } from '../services/generated';
import { formatAmount } from './amounts';

const SIZE_PLACEHOLDER_PATTERN = /^each$/i;
const UNIT_PRICE_SUFFIXES: Record<UnitPriceMeasure, string> = {
  '100g': 'per 100 g',
  kg: 'per kg',
  '100ml': 'per 100 ml',
  l: 'per litre',
  each: 'each',
};

/** Returns the brand, name and size, without repeating what the catalogue's name already says. */
export function formatProductName({ brand, name, size }: ProductMatchDto): string {
  const compactName = name.toLowerCase().replace(/\s/g, '');
  const isInName = (part: string) => compactName.includes(part.toLowerCase().replace(/\s/g, ''));
  return [isInName(brand) ? '' : brand, name, isInName(size) || SIZE_PLACEHOLDER_PATTERN.test(size) ? '' : size]
    .filter(Boolean)
    .join(' ');
}

export function formatWeight(kilograms: number): string {
  return formatAmount(
    kilograms < 1 ? { quantity: Math.round(kilograms * 1000), unit: 'g' } : { quantity: kilograms, unit: 'kg' },
  );
}

/** Returns what to take from the shelf: "2 × Hill Farm mince 400 g" or "Bananas · about 720 g". */
export function formatPurchase(product: ProductMatchDto): string {
  const name = formatProductName(product);
  const quantity = product.purchaseQuantity;
  if (product.pricingUnit === 'kg') return `${name} · about ${formatWeight(quantity)}`;
  return quantity > 1 ? `${quantity} × ${name}` : name;
}

export function isOnPromotion({ priceCents, promoPriceCents }: ProductMatchDto): boolean {
  return promoPriceCents !== null && promoPriceCents < priceCents;
}

/** Returns "$1.98 per 100 g", or null when the product's size is unknown. */
export function formatUnitPrice(
  { unitPriceCents, unitPriceMeasure }: ProductMatchDto,
  formatPrice: FormatPrice,
): string | null {
  if (unitPriceCents === null || unitPriceMeasure === null) return null;
  return `${formatPrice(unitPriceCents)} ${UNIT_PRICE_SUFFIXES[unitPriceMeasure]}`;
}

/** Returns the line beneath a product's name: "Hill Farm · 2 × 400 g", or "about 720 g" for loose goods. */
export function formatBrandAndQuantity({ brand, size, pricingUnit, purchaseQuantity }: ProductMatchDto): string {
  const packSize = SIZE_PLACEHOLDER_PATTERN.test(size) ? '' : size;
  const multiplePacks = packSize ? `${purchaseQuantity} × ${packSize}` : `× ${purchaseQuantity}`;
  const packs = purchaseQuantity > 1 ? multiplePacks : packSize;
  return [brand, pricingUnit === 'kg' ? `about ${formatWeight(purchaseQuantity)}` : packs].filter(Boolean).join(' · ');
}
