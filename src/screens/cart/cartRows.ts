import type { SiteLine } from '../../cart/adapters/types';
import type { LineStatus, LineStatuses } from '../../cart/types';
import type { FormatPrice } from '../../hooks/stores/useStoreConfig';
import type { CartLineDto, PricingUnit } from '../../services/generated';
import { formatPurchase, formatWeight } from '../../utils/products';
import { capitalize, joinWithAnd } from '../../utils/text';
import type { CartRowProps } from './CartRow';

const STATUS_FIELDS: Record<LineStatus, Pick<CartRowProps, 'progress' | 'badges'>> = {
  waiting: { progress: 'waiting' },
  adding: { progress: 'adding' },
  added: { progress: 'added' },
  failed: { badges: [{ label: 'Couldn’t add', tone: 'danger' }] },
  outOfStock: { badges: [{ label: 'Out of stock', tone: 'danger' }] },
  existingQuantityKept: { badges: [{ label: 'Left as it was' }] },
};

export function formatCartQuantity(quantity: number, pricingUnit: PricingUnit): string {
  return pricingUnit === 'kg' ? formatWeight(quantity) : String(quantity);
}

function formatLineTitle({ rowNames }: CartLineDto): string {
  return capitalize(joinWithAnd(rowNames));
}

export function toLineRow(line: CartLineDto, status?: LineStatus): CartRowProps {
  const { product } = line;
  return {
    title: formatLineTitle(line),
    subtitle: formatPurchase(product),
    thumbnail: { product },
    ...(status && STATUS_FIELDS[status]),
  };
}

export function toProgressRows(lines: CartLineDto[], statuses: LineStatuses): CartRowProps[] {
  return lines.map(line => toLineRow(line, statuses[line.product.productId] ?? 'waiting'));
}

/** A product that was in the cart before the fill. */
export function toSiteLineRow(line: SiteLine, formatPrice: FormatPrice): CartRowProps {
  return {
    title: line.name,
    subtitle: `${formatCartQuantity(line.quantity, line.pricingUnit)} in your cart`,
    thumbnail: { illustration: 'shopping-bags' },
    amount: { text: formatPrice(line.totalCents), color: 'textSecondary' },
  };
}
