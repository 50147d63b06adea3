import type { BranchCatalog } from './branch-catalog';
import type { KnownBrand } from './catalog.types';

/** The source of products and prices for matching. An abstract class, so that it is also the injection token. */
export abstract class ProductCatalog {
  /** Returns null for an unknown `branchId`. */
  abstract getBranchCatalog(branchId: string): Promise<BranchCatalog | null>;

  /** Returns those of `brandKeys` that any chain sells, once for each aisle in which it does. */
  abstract findBrands(brandKeys: readonly string[]): Promise<KnownBrand[]>;
}
