import type { CatalogEntry } from './catalog.types';
import { getLineageIds } from './classification/food-phrases';

function addEntry(index: Map<string, CatalogEntry[]>, key: string, entry: CatalogEntry): void {
  const entries = index.get(key);
  if (!entries) index.set(key, [entry]);
  else entries.push(entry);
}

/** One version of a branch's products and prices, indexed in memory. */
export class BranchCatalog {
  private readonly entriesByProductId = new Map<string, CatalogEntry>();
  private readonly entriesByFoodId = new Map<string, CatalogEntry[]>();
  private readonly entriesByTerm = new Map<string, CatalogEntry[]>();

  constructor(
    readonly branchId: string,
    entries: readonly CatalogEntry[],
  ) {
    for (const entry of entries) {
      this.entriesByProductId.set(entry.details.productId, entry);
      for (const foodId of getLineageIds(entry.classification.foodId)) addEntry(this.entriesByFoodId, foodId, entry);
      for (const term of entry.classification.terms) addEntry(this.entriesByTerm, term, entry);
    }
  }

  get productCount(): number {
    return this.entriesByProductId.size;
  }

  getEntry(productId: string): CatalogEntry | undefined {
    return this.entriesByProductId.get(productId);
  }

  /** Includes the kinds of the food: cheddar for cheese. */
  getEntriesByFood(foodId: string): readonly CatalogEntry[] {
    return this.entriesByFoodId.get(foodId) ?? [];
  }

  getEntriesByTerm(term: string): readonly CatalogEntry[] {
    return this.entriesByTerm.get(term) ?? [];
  }

  /** Returns the entries that have all of `terms`. */
  getEntriesByTerms(terms: readonly string[]): readonly CatalogEntry[] {
    const [fewestEntries = []] = terms.map(term => this.getEntriesByTerm(term)).sort((a, b) => a.length - b.length);
    if (terms.length === 1) return fewestEntries;
    return fewestEntries.filter(({ classification }) => terms.every(term => classification.terms.includes(term)));
  }

  getTerms(): Iterable<string> {
    return this.entriesByTerm.keys();
  }
}
