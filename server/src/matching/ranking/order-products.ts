import type { CatalogEntry } from '../../catalog/catalog.types';
import { calculateLineTotalCents, calculatePurchase, type Need } from '../purchase-quantity';
import type { ScoredProduct } from './score-products';

/** Products within this penalty of the best one fit equally well, and cost decides between them. */
const EQUAL_FIT_TOLERANCE = 0.05;
/** Without an amount, a pack below this share of the median size is a single serve, not a household size. */
const MIN_SHARE_OF_MEDIAN_SIZE = 0.55;

function getPackMeasure({ classification: { packSize } }: CatalogEntry): number | null {
  return packSize.grams ?? packSize.millilitres;
}

function getMinHouseholdSize(
  products: readonly ScoredProduct[],
  getSize: (entry: CatalogEntry) => number | null,
): number {
  const sizes = products.flatMap(({ entry }) => getSize(entry) ?? []).sort((a, b) => a - b);
  return MIN_SHARE_OF_MEDIAN_SIZE * (sizes[Math.floor(sizes.length / 2)] ?? 0);
}

/** Orders by the cost of covering the amount. Packs of an unknown or a single-serve size come last. */
function sortByCost(products: readonly ScoredProduct[], need: Need): ScoredProduct[] {
  const getPackCount = ({ classification }: CatalogEntry) => classification.packSize.count;
  const minMeasure = getMinHouseholdSize(products, getPackMeasure);
  const minCount = getMinHouseholdSize(products, getPackCount);
  const isPackRequest = !need.amount || (need.amount.unit === null ? !need.isPlural : need.amount.unit === 'pack');
  return products
    .map(product => {
      const { entry } = product;
      const { quantity, isAmountCovered } = calculatePurchase(need, entry);
      const isUndersized =
        (getPackMeasure(entry) ?? minMeasure) < minMeasure || (getPackCount(entry) ?? minCount) < minCount;
      const isUnsuitable =
        !isAmountCovered || (isPackRequest && isUndersized && quantity === (need.amount?.quantity ?? 1));
      return { product, isUnsuitable, cents: calculateLineTotalCents(quantity, entry.offer) };
    })
    .sort(
      (a, b) =>
        Number(a.isUnsuitable) - Number(b.isUnsuitable) ||
        a.cents - b.cents ||
        a.product.penalty - b.product.penalty ||
        a.product.entry.details.productId.localeCompare(b.product.entry.details.productId),
    )
    .map(({ product }) => product);
}

/** Yields the result of `findProducts` in groups of equally fitting products, each from the lowest cost. */
export function* orderProducts(products: readonly ScoredProduct[], need: Need): Generator<ScoredProduct> {
  const remaining = [...products];
  for (let best = remaining[0]; best; best = remaining[0]) {
    const { penalty, isSubstituted } = best;
    const groupEnd = remaining.findIndex(
      other => other.isSubstituted !== isSubstituted || other.penalty > penalty + EQUAL_FIT_TOLERANCE,
    );
    yield* sortByCost(remaining.splice(0, groupEnd < 0 ? remaining.length : groupEnd), need);
  }
}
