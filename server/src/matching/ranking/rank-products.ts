import type { BranchCatalog } from '../../catalog/branch-catalog';
import type { CatalogEntry, KnownBrand } from '../../catalog/catalog.types';
import { calculateLineTotalCents, calculatePurchase, type Need } from '../purchase-quantity';
import { createQuery, type Query } from './query';
import { scoreProducts, type ScoredProduct } from './score-products';
import { respellForCatalog } from './spelling';

/** Products within this penalty of the best one fit equally well, and cost decides between them. */
const EQUAL_FIT_TOLERANCE = 0.05;
const RESPELLING_PENALTY = 0.1;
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

/** Yields the named brand first, then groups of equally fitting products, each from the lowest cost. */
export function* orderProducts(products: readonly ScoredProduct[], need: Need): Generator<ScoredProduct> {
  const remaining = products.toSorted(
    (a, b) => Number(a.isSubstituted) - Number(b.isSubstituted) || a.penalty - b.penalty,
  );
  for (let best = remaining[0]; best; best = remaining[0]) {
    const { penalty, isSubstituted } = best;
    const groupEnd = remaining.findIndex(
      other => other.isSubstituted !== isSubstituted || other.penalty > penalty + EQUAL_FIT_TOLERANCE,
    );
    yield* sortByCost(remaining.splice(0, groupEnd < 0 ? remaining.length : groupEnd), need);
  }
}

function getBestPenalty(products: readonly ScoredProduct[]): number {
  return products.reduce((best, { penalty }) => Math.min(best, penalty), Number.POSITIVE_INFINITY);
}

/** Scores each reading of an item's text and returns the products of the one that fits best. */
export function findProducts(
  queries: readonly Query[],
  catalog: BranchCatalog,
  knownBrands: readonly KnownBrand[],
): ScoredProduct[] {
  const selectBest = (a: ScoredProduct[], b: ScoredProduct[]) => (getBestPenalty(b) < getBestPenalty(a) ? b : a);
  const products = queries.map(query => scoreProducts(query, catalog, knownBrands)).reduce(selectBest, []);
  const [query] = queries;
  if (!query || query.modifiers.length === 0 || getBestPenalty(products) <= 2 * RESPELLING_PENALTY) return products;
  const respelledProducts = scoreProducts(createQuery(respellForCatalog(query.terms, catalog)), catalog, knownBrands);
  return selectBest(
    products,
    respelledProducts.map(product => ({ ...product, penalty: product.penalty + RESPELLING_PENALTY })),
  );
}
