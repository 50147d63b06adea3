import type { Conflict, PersonRestrictions } from '../avoidance/avoidance.types';
import { findProductConflicts } from '../avoidance/conflicts';
import type { BranchCatalog } from '../catalog/branch-catalog';
import type { CatalogEntry, KnownBrand } from '../catalog/catalog.types';
import { findFoodById } from '../foods/lexicon';
import type { ProductMatchDto } from './dto/product-match.dto';
import { readItem, type Item } from './item';
import { calculatePurchase, roundPurchaseQuantity } from './purchase-quantity';
import { findProducts } from './ranking/find-products';
import { orderProducts, type ScoredEntry } from './ranking/order-products';
import { searchProductsByText } from './ranking/search-products';
import { EXCLUDED } from './ranking/term-penalties';
import { toProductMatch } from './to-product-match';

const MAX_CONFIDENCE = 0.98;
const MIN_CONFIDENCE = 0.1;
/** A penalty above 0.25, which one foreign ingredient or one missing attribute costs, is low confidence. */
const CONFIDENCE_PER_PENALTY = 1.5;
const MAX_CANDIDATE_COUNT = 12;
const MAX_SEARCH_RESULT_COUNT = 40;

function getConfidence(penalty: number): number {
  return Math.round(100 * Math.max(MIN_CONFIDENCE, MAX_CONFIDENCE - CONFIDENCE_PER_PENALTY * penalty)) / 100;
}

/** Matches items at one branch for one household. */
export class ItemMatcher {
  constructor(
    private readonly catalog: BranchCatalog,
    private readonly people: readonly PersonRestrictions[],
    private readonly knownBrands: readonly KnownBrand[],
  ) {}

  /** Returns the selected product, else the remembered one, else the best candidate; null when there is none. */
  matchItem(item: Item): ProductMatchDto | null {
    const [match = null] = this.findCandidates(item, 1);
    return match;
  }

  /** Returns the best products first. Conflicting products are returned only when no other product fits. */
  findCandidates(item: Item, limit = MAX_CANDIDATE_COUNT): ProductMatchDto[] {
    const { selectedProductId, rememberedProductId } = item.request;
    const productId = selectedProductId ?? rememberedProductId;
    const entry = productId ? this.catalog.getEntry(productId) : undefined;
    if (entry?.offer.available && (selectedProductId || this.findConflicts(entry, item).length === 0)) {
      return [{ ...this.createMatch(entry, item, 1), isSelected: true }];
    }
    const isSelectionMissing = Boolean(productId) && !entry?.offer.available;
    // A purchase quantity for the selected product does not suit a substitute, whose pack can have another size.
    const unselectedItem = selectedProductId ? { ...item, request: { ...item.request, purchaseQuantity: null } } : item;
    return this.selectProducts(item, limit).map(product => ({
      ...this.createMatch(product.entry, unselectedItem, getConfidence(product.penalty)),
      isSubstituted: product.isSubstituted || isSelectionMissing,
    }));
  }

  /** Returns anything that `searchText` finds, with conflicts marked and quantities that cover the amount of `item`. */
  searchProducts(searchText: string, item: Item): ProductMatchDto[] {
    const { queries, need } = readItem({ text: searchText, quantity: null, unit: null });
    const scoredProducts = [
      ...orderProducts(findProducts(queries, this.catalog, this.knownBrands), need, this.catalog),
    ];
    const foundIds = new Set(scoredProducts.map(({ entry }) => entry.details.productId));
    const otherEntries = searchProductsByText(searchText, this.catalog).filter(
      ({ details }) => !foundIds.has(details.productId),
    );
    return [...scoredProducts, ...otherEntries.map(entry => ({ entry, penalty: EXCLUDED }))]
      .slice(0, MAX_SEARCH_RESULT_COUNT)
      .map(({ entry, penalty }) => this.createMatch(entry, item, getConfidence(penalty)));
  }

  private selectProducts(item: Item, limit: number): ScoredEntry[] {
    const allowedProducts: ScoredEntry[] = [];
    const conflictingProducts: ScoredEntry[] = [];
    for (const product of orderProducts(
      findProducts(item.queries, this.catalog, this.knownBrands),
      item.need,
      this.catalog,
    )) {
      (this.findConflicts(product.entry, item).length === 0 ? allowedProducts : conflictingProducts).push(product);
      if (allowedProducts.length === limit) break;
    }
    return allowedProducts.length > 0 ? allowedProducts : conflictingProducts.slice(0, limit);
  }

  private findConflicts({ details, classification }: CatalogEntry, { request }: Item): Conflict[] {
    const conflicts = findProductConflicts({ ...details, foodId: classification.foodId }, this.people);
    return conflicts.filter(({ value }) => !request.acceptedConflicts?.includes(value));
  }

  private createMatch(entry: CatalogEntry, item: Item, confidence: number): ProductMatchDto {
    const { purchaseQuantity } = item.request;
    const need = { ...item.need, food: findFoodById(entry.classification.foodId) ?? item.need.food };
    const outcome = {
      branchId: this.catalog.branchId,
      confidence,
      purchaseQuantity: purchaseQuantity
        ? roundPurchaseQuantity(purchaseQuantity, entry)
        : calculatePurchase(need, entry).quantity,
      isSelected: false,
      isSubstituted: false,
      conflicts: this.findConflicts(entry, item),
    };
    return toProductMatch(entry, outcome, this.people);
  }
}
