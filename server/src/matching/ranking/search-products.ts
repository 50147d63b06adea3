import type { BranchCatalog } from '../../catalog/branch-catalog';
import type { CatalogEntry } from '../../catalog/catalog.types';
import { extractQueryTerms } from './query';

/** Returns every product that has all words of `text`, the last one as a prefix, with the shortest names first. */
export function searchProductsByText(text: string, catalog: BranchCatalog): CatalogEntry[] {
  const terms = extractQueryTerms(text);
  const prefix = terms.pop();
  if (!prefix) return [];
  const hasPrefix = (term: string) => term.startsWith(prefix);
  const products =
    terms.length > 0
      ? catalog.getProductsByTerms(terms).filter(({ classification }) => classification.terms.some(hasPrefix))
      : [...catalog.getTerms()].filter(hasPrefix).flatMap(term => catalog.getProductsByTerms([term]));
  return [...new Set(products)]
    .map(product => catalog.createEntry(product))
    .sort(
      (a, b) =>
        Number(b.offer.available) - Number(a.offer.available) ||
        a.classification.nameTerms.length - b.classification.nameTerms.length ||
        a.offer.priceCents - b.offer.priceCents,
    );
}
