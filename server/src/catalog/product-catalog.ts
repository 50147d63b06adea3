import type { BranchCatalog } from './branch-catalog';

/** The source of products and prices for matching. An abstract class, so that it is also the injection token. */
export abstract class ProductCatalog {
  /** Returns null for an unknown `branchId`. */
  abstract getBranchCatalog(branchId: string): Promise<BranchCatalog | null>;

  /** Returns those of `brandKeys` that any chain sells. */
  abstract findBrandKeys(brandKeys: readonly string[]): Promise<Set<string>>;
}
