import type { BranchCatalog } from '../../catalog/branch-catalog';
import type { CatalogEntry, PackSize } from '../../catalog/catalog.types';
import { calculateLineTotalCents, calculatePurchase, isLoosePiece, type Need } from '../purchase-quantity';
import type { ScoredProduct } from './score-products';

/** Products within this penalty of the best one fit equally well, and cost decides between them. */
const EQUAL_FIT_TOLERANCE = 0.05;
/** Without an amount, a pack below this share of the median size is a single serve, not a household size. */
const MIN_SHARE_OF_MEDIAN_SIZE = 0.55;

export interface ScoredEntry extends Omit<ScoredProduct, 'product'> {
  entry: CatalogEntry;
}

function getMeasure({ grams, millilitres }: PackSize): number | null {
  return grams ?? millilitres;
}

function getMinHouseholdSize(sizes: readonly (number | null)[]): number {
  const knownSizes = Float64Array.from(sizes.filter(size => size !== null)).sort();
  return MIN_SHARE_OF_MEDIAN_SIZE * (knownSizes[Math.floor(knownSizes.length / 2)] ?? 0);
}

/** Returns the number of packs when `need` counts packs of no stated size, which are then of a household size. */
function getRequestedPackCount({ amount, containerSize, isPlural }: Need): number | null {
  if (!amount) return 1;
  return !containerSize && (amount.unit === null ? !isPlural : amount.unit === 'pack') ? amount.quantity : null;
}

/** Orders by the cost of covering the amount. Packs of an unknown or a single-serve size come last. */
function sortByCost(products: readonly ScoredProduct[], need: Need, catalog: BranchCatalog): ScoredEntry[] {
  const packSizes = products.map(({ product }) => product.classification.packSize);
  const minMeasure = getMinHouseholdSize(packSizes.map(getMeasure));
  const minCount = getMinHouseholdSize(packSizes.map(({ count }) => count));
  const requestedPackCount = getRequestedPackCount(need);
  return products
    .map(({ product, penalty, isSubstituted }) => {
      const entry = catalog.createEntry(product);
      const { packSize } = entry.classification;
      const { quantity, isAmountCovered } = calculatePurchase(need, entry);
      const isUndersized = (getMeasure(packSize) ?? minMeasure) < minMeasure || (packSize.count ?? minCount) < minCount;
      const isOrdinaryPack =
        quantity === requestedPackCount || (need.includesDefaultAmount === true && !isLoosePiece(entry, need.food));
      const isUnsuitable = !isAmountCovered || (isOrdinaryPack && isUndersized);
      return { entry, penalty, isSubstituted, isUnsuitable, cents: calculateLineTotalCents(quantity, entry.offer) };
    })
    .sort(
      (a, b) =>
        Number(a.isUnsuitable) - Number(b.isUnsuitable) ||
        a.cents - b.cents ||
        a.penalty - b.penalty ||
        (a.entry.details.productId < b.entry.details.productId ? -1 : 1),
    );
}

/** Yields the result of `findProducts` in groups of equally fitting products, each from the lowest cost. */
export function* orderProducts(
  products: readonly ScoredProduct[],
  need: Need,
  catalog: BranchCatalog,
): Generator<ScoredEntry> {
  let group: ScoredProduct[] = [];
  for (const product of products) {
    const [best = product] = group;
    if (product.isSubstituted !== best.isSubstituted || product.penalty > best.penalty + EQUAL_FIT_TOLERANCE) {
      yield* sortByCost(group, need, catalog);
      group = [];
    }
    group.push(product);
  }
  yield* sortByCost(group, need, catalog);
}
