import { LRUCache } from 'lru-cache';
import type { BranchCatalog } from '../../catalog/branch-catalog';
import type { KnownBrand } from '../../catalog/catalog.types';
import { createQuery, listPossibleBrandKeys, type Query } from './query';
import { scoreProducts, type ScoredProduct } from './score-products';
import { respellForCatalog } from './spelling';

const RESPELLING_PENALTY = 0.1;
const MAX_CACHED_QUERY_COUNT = 10_000;
const MAX_CACHED_PRODUCT_COUNT = 150_000;

/** Households ask for the same foods, and scores do not depend on who asks. */
const cache = new LRUCache<string, readonly ScoredProduct[]>({
  max: MAX_CACHED_QUERY_COUNT,
  maxSize: MAX_CACHED_PRODUCT_COUNT,
  sizeCalculation: products => products.length + 1,
});

function getBestPenalty(products: readonly ScoredProduct[]): number {
  return products.reduce((best, { penalty }) => Math.min(best, penalty), Number.POSITIVE_INFINITY);
}

/** Scores each reading of an item's text and returns the products of the one that fits best. */
function scoreBestReading(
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

/** Returns the products that could be the item: the named brand first, then from the lowest penalty. */
export function findProducts(
  queries: readonly Query[],
  catalog: BranchCatalog,
  knownBrands: readonly KnownBrand[],
): readonly ScoredProduct[] {
  const brandKeys = queries.flatMap(listPossibleBrandKeys);
  const namedBrands = knownBrands.filter(({ brandKey }) => brandKeys.includes(brandKey));
  const key = JSON.stringify([
    catalog.cacheKey,
    queries.map(({ terms }) => terms),
    namedBrands.map(({ brandKey, aisle }) => [brandKey, aisle]),
  ]);
  const products =
    cache.get(key) ??
    scoreBestReading(queries, catalog, namedBrands).sort(
      (a, b) => Number(a.isSubstituted) - Number(b.isSubstituted) || a.penalty - b.penalty,
    );
  cache.set(key, products);
  return products;
}
