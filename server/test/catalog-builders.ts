import type { PersonRestrictions } from '../src/avoidance/avoidance.types';
import { BranchCatalog } from '../src/catalog/branch-catalog';
import type { CatalogEntry, OfferDetails, ProductDetails } from '../src/catalog/catalog.types';
import { classifyProducts } from '../src/catalog/classification/classifier';
import { ProductIndex } from '../src/catalog/product-index';
import { readItem } from '../src/matching/item';
import { ItemMatcher } from '../src/matching/item-matcher';
import type { MatchRequest } from '../src/matching/matching.types';

/** A name alone, or the fields that differ from a 3.00 product whose id is its name. */
export type ProductOverrides = string | (Partial<ProductDetails & OfferDetails> & { name: string });

export function createEntries(products: readonly ProductOverrides[]): CatalogEntry[] {
  return classifyProducts(
    products.map(product => {
      const overrides = typeof product === 'string' ? { name: product } : product;
      const {
        priceCents = 300,
        promoPriceCents = null,
        promoText = null,
        aisleLabel = null,
        available = true,
        ...details
      } = overrides;
      const defaults = {
        productId: details.name,
        brand: '',
        size: '',
        category: '',
        origin: '',
        labels: [],
        imageUrl: '',
      };
      return {
        details: { ...defaults, pricingUnit: 'each' as const, ...details },
        offer: { priceCents, promoPriceCents, promoText, aisleLabel, available },
      };
    }),
  );
}

export function createBranchCatalog(entries: readonly CatalogEntry[]): BranchCatalog {
  const index = new ProductIndex();
  entries.forEach((entry, rowId) => index.add(rowId, entry));
  const getColumn = <Field extends keyof OfferDetails>(field: Field) => entries.map(({ offer }) => offer[field]);
  return new BranchCatalog('branch', index, {
    rowId: [...entries.keys()],
    priceCents: getColumn('priceCents'),
    promoPriceCents: getColumn('promoPriceCents'),
    promoText: getColumn('promoText'),
    aisleLabel: getColumn('aisleLabel'),
    available: getColumn('available'),
  });
}

export function createMatcher(products: readonly ProductOverrides[], people: readonly PersonRestrictions[] = []) {
  const entries = createEntries(products);
  const knownBrands = entries.map(({ classification }) => classification);
  const matcher = new ItemMatcher(createBranchCatalog(entries), people, knownBrands);
  const createItem = (text: string, overrides?: Partial<MatchRequest>) =>
    readItem({ text, quantity: null, unit: null, ...overrides });
  return {
    match: (text: string, overrides?: Partial<MatchRequest>) => matcher.matchItem(createItem(text, overrides)),
    search: (searchText: string, text = 'item', overrides?: Partial<MatchRequest>) =>
      matcher.searchProducts(searchText, createItem(text, overrides)),
  };
}
