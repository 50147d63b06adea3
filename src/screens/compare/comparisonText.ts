import type { FormatPrice } from '../../hooks/stores/useStoreConfig';
import type { BranchTotalDto, ComparisonDto, ComparisonRowDto } from '../../services/generated';
import { formatListAmount } from '../../utils/amounts';
import { capitalize } from '../../utils/text';

export function hasPrices({ rows }: ComparisonDto, total: BranchTotalDto): boolean {
  return total.missingRowIds.length < rows.length;
}

/** Returns the totals in column order: the cheapest first, and those that lack more rows than it last. */
export function sortTotals({ totals }: ComparisonDto): BranchTotalDto[] {
  const getRank = (total: BranchTotalDto) => total.extraCents ?? Number.MAX_SAFE_INTEGER;
  return [...totals].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the cheapest branch's total, or undefined unless another branch has prices to compare it with. */
export function findCheapestTotal(comparison: ComparisonDto): BranchTotalDto | undefined {
  const pricedTotals = comparison.totals.filter(total => hasPrices(comparison, total));
  return pricedTotals.length > 1
    ? pricedTotals.find(total => total.branch.id === comparison.cheapestBranchId)
    : undefined;
}

/** Says how a branch stands against the cheapest one. */
export function describeRank(comparison: ComparisonDto, total: BranchTotalDto, formatPrice: FormatPrice): string {
  if (total.failureMessage) return 'Not priced';
  if (!hasPrices(comparison, total) || total.extraCents === null) return 'Incomplete';
  if (!findCheapestTotal(comparison)) return 'Total';
  return total.extraCents === 0 ? 'Same price' : `${formatPrice(total.extraCents)} more`;
}

/** Compares the active branch with the cheapest. A saving is stated only when both totals cover the same rows. */
export function describeSaving(
  comparison: ComparisonDto,
  activeBranchId: string | undefined,
  formatPrice: FormatPrice,
): string | null {
  const cheapest = findCheapestTotal(comparison);
  const active = comparison.totals.find(total => total.branch.id === activeBranchId);
  if (!cheapest || !active || active.failureMessage) return null;
  const [cheapestName, activeName] = [cheapest.branch.chainName, active.branch.chainName];
  if (active.extraCents === 0) return `Your store, ${activeName}, is already the cheapest.`;
  if (active.extraCents === null) return `${cheapestName} has more of this list than your store, ${activeName}.`;
  if (active.missingRowIds.some(rowId => !cheapest.missingRowIds.includes(rowId))) {
    return `${cheapestName} and your store, ${activeName}, are missing different items.`;
  }
  return `${cheapestName} is ${formatPrice(active.extraCents)} cheaper than your store, ${activeName}.`;
}

/** Returns "Beef mince, 750 g". */
export function formatRowTitle({ name, quantity, unit }: ComparisonRowDto): string {
  return quantity === null ? capitalize(name) : `${capitalize(name)}, ${formatListAmount({ quantity, unit })}`;
}
