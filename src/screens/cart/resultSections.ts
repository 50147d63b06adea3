import type { SiteCart, SiteLine } from '../../cart/adapters/types';
import { findOtherLines } from '../../cart/cartContents';
import type { BadgeProps } from '../../components/Badge';
import type { FormatPrice } from '../../hooks/stores/useStoreConfig';
import type { CartLineDto, CartRunDto, DifferenceReason, LineDifferenceDto } from '../../services/generated';
import type { OmissionReason, OmittedRowDto } from '../../services/generated';
import type { ListRow } from '../../sync/types';
import { capitalize } from '../../utils/text';
import type { CartRowProps } from './CartRow';
import type { CartSection } from './CartRowList';
import { formatCartQuantity, toLineRow, toSiteLineRow } from './cartRows';

const DIFFERENCE_BADGES: Record<DifferenceReason, BadgeProps> = {
  quantity: { label: 'Quantity changed', tone: 'warning' },
  price: { label: 'Price changed', tone: 'warning' },
  promotion: { label: 'Special changed', tone: 'promotion' },
};

const MISSING_BADGE: BadgeProps = { label: 'Couldn’t add', tone: 'danger' };

const OMISSION_TEXTS: Record<OmissionReason, string> = {
  notFound: 'Not found at this store',
  lowConfidence: 'Unsure, so skipped',
  conflicting: 'Needs your OK first',
};

function describeDifference({ product }: CartLineDto, difference: LineDifferenceDto, formatPrice: FormatPrice): string {
  const { cartQuantity, cartTotalCents, reasons } = difference;
  if (cartQuantity === 0) return 'It isn’t in your cart.';
  const formatTotal = (quantity: number, cents: number) =>
    reasons.includes('quantity')
      ? `${formatCartQuantity(quantity, product.pricingUnit)} for ${formatPrice(cents)}`
      : formatPrice(cents);
  const expectedTotal = formatTotal(product.purchaseQuantity, product.lineTotalCents);
  const separator = reasons.includes('quantity') ? ',\n' : ', ';
  return `Expected ${expectedTotal}${separator}now ${formatTotal(cartQuantity, cartTotalCents)}`;
}

function toDifferenceRow(line: CartLineDto, difference: LineDifferenceDto, formatPrice: FormatPrice): CartRowProps {
  const { differenceCents, cartQuantity, reasons } = difference;
  const isSaving = differenceCents < 0 && !reasons.includes('quantity');
  return {
    ...toLineRow(line),
    badges: cartQuantity === 0 ? [MISSING_BADGE] : reasons.map(reason => DIFFERENCE_BADGES[reason]),
    explanation: describeDifference(line, difference, formatPrice),
    amount: {
      text: `${differenceCents < 0 ? '−' : '+'}${formatPrice(Math.abs(differenceCents))}`,
      color: isSaving ? 'primary' : 'warning',
    },
  };
}

function toOmittedRow({ name, illustration, aisle, reason }: Omit<OmittedRowDto, 'rowId'>): CartRowProps {
  return { title: capitalize(name), subtitle: OMISSION_TEXTS[reason], thumbnail: { illustration, aisle } };
}

/** Returns the cart's lines that the verification left out. */
export function findUncountedLines(run: CartRunDto, cart: SiteCart): SiteLine[] {
  const skippedIds = new Set(run.skippedLines.map(line => line.productId));
  const countedLines = run.lines.filter(line => !skippedIds.has(line.product.productId));
  return findOtherLines(countedLines, cart);
}

export function getResultSections(
  run: CartRunDto,
  cart: SiteCart,
  pendingRows: ListRow[],
  formatPrice: FormatPrice,
): CartSection[] {
  const differences = new Map(run.differences.map(difference => [difference.productId, difference]));
  const skipReasons = new Map(run.skippedLines.map(line => [line.productId, line.reason]));
  const differenceRows: CartRowProps[] = [];
  const outOfStockRows: CartRowProps[] = [];
  const equalRows: CartRowProps[] = [];
  for (const line of run.lines) {
    const { productId, lineTotalCents } = line.product;
    const difference = differences.get(productId);
    if (difference) differenceRows.push(toDifferenceRow(line, difference, formatPrice));
    else if (skipReasons.get(productId) === 'outOfStock') outOfStockRows.push(toLineRow(line, 'outOfStock'));
    else if (!skipReasons.has(productId)) {
      equalRows.push({ ...toLineRow(line), amount: { text: formatPrice(lineTotalCents), color: 'textPrimary' } });
    }
  }
  const omittedRows = [...run.omittedRows, ...pendingRows.map(row => ({ ...row, reason: 'conflicting' as const }))];
  return [
    { title: 'What’s different', rows: differenceRows },
    { title: 'Not added, still on your list', rows: [...outOfStockRows, ...omittedRows.map(toOmittedRow)] },
    {
      title: 'Already in your cart',
      rows: findUncountedLines(run, cart).map(line => toSiteLineRow(line, formatPrice)),
    },
    { title: 'Added as expected', rows: equalRows },
  ];
}
