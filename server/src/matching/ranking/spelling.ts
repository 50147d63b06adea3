import { distance } from 'fastest-levenshtein';
import type { BranchCatalog } from '../../catalog/branch-catalog';
import { isLexiconTerm } from '../../catalog/classification/food-phrases';
import { isValidWord } from '../../foods/spelling';

const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MIN_COMPOUND_PART_LENGTH = 2;

function countProducts(catalog: BranchCatalog, term: string): number {
  return catalog.getProductsByTerms([term]).length;
}

function findCompoundParts(term: string, catalog: BranchCatalog): string[] | undefined {
  return Array.from(term, (_, index) => [term.slice(0, index), term.slice(index)])
    .filter(parts => parts.every(part => part.length >= MIN_COMPOUND_PART_LENGTH))
    .find(parts => catalog.getProductsByTerms(parts).length > 0);
}

function findNearestTerm(term: string, catalog: BranchCatalog): string | undefined {
  if (term.length < MIN_LENGTH_FOR_ONE_EDIT || isValidWord(term)) return undefined;
  const maxDistance = term.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return [...catalog.getTerms()]
    .filter(
      other =>
        other[0] === term[0] &&
        Math.abs(other.length - term.length) <= maxDistance &&
        distance(term, other) <= maxDistance,
    )
    .sort((a, b) => distance(term, a) - distance(term, b) || countProducts(catalog, b) - countProducts(catalog, a))[0];
}

/** Respells the terms that the lexicon lacks, mostly brands, as the catalogue writes them: "timtam", "colgat". */
export function respellForCatalog(terms: readonly string[], catalog: BranchCatalog): string[] {
  const result: string[] = [];
  for (const term of terms) {
    const closedForm = `${result.at(-1)}${term}`;
    if (countProducts(catalog, closedForm) > 0) result.splice(-1, 1, closedForm);
    else if (isLexiconTerm(term) || countProducts(catalog, term) > 0) result.push(term);
    else result.push(...(findCompoundParts(term, catalog) ?? [findNearestTerm(term, catalog) ?? term]));
  }
  return result;
}
