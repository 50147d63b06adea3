import { randomUUID } from 'node:crypto';
import type { CatalogEntry, OfferDetails } from './catalog.types';
import type { IndexedProduct, ProductIndex } from './product-index';

/** A branch's offers as parallel arrays, which need a fraction of the memory of one object for each offer. */
export type OfferColumns = { [Field in keyof OfferDetails]: OfferDetails[Field][] } & { rowId: number[] };

const NO_OFFER = -1;

/** One version of a branch's catalogue: its offers, over the index of its chain's products. */
export class BranchCatalog {
  /** Identifies this instance in caches of results. */
  readonly cacheKey = randomUUID();
  private readonly offerIndexesByPosition: Int32Array;

  constructor(
    readonly branchId: string,
    readonly index: ProductIndex,
    private readonly offers: OfferColumns,
  ) {
    this.offerIndexesByPosition = new Int32Array(index.size).fill(NO_OFFER);
    offers.rowId.forEach((rowId, offerIndex) => {
      const product = index.productsByRowId.get(rowId);
      if (product) this.offerIndexesByPosition[product.position] = offerIndex;
    });
  }

  get productCount(): number {
    return this.offers.rowId.length;
  }

  getEntry(productId: string): CatalogEntry | undefined {
    const [product] = this.selectOffered(this.index.productsByProductId.get(productId));
    return product && this.createEntry(product);
  }

  /** Joins a product that this catalogue returned with its offer. */
  createEntry(product: IndexedProduct): CatalogEntry {
    const offerIndex = this.getOfferIndex(product);
    const offer = {
      priceCents: this.offers.priceCents[offerIndex] ?? 0,
      promoPriceCents: this.offers.promoPriceCents[offerIndex] ?? null,
      promoText: this.offers.promoText[offerIndex] ?? null,
      aisleLabel: this.offers.aisleLabel[offerIndex] ?? null,
      available: this.isAvailable(product),
    };
    return { details: product.details, classification: product.classification, offer };
  }

  isAvailable(product: IndexedProduct): boolean {
    return this.offers.available[this.getOfferIndex(product)] ?? false;
  }

  /** Includes the kinds of the food: cheddar for cheese. */
  getProductsByFood(foodId: string): IndexedProduct[] {
    return this.selectOffered(this.index.productsByFoodId.get(foodId));
  }

  /** Returns the products that have all of `terms`. */
  getProductsByTerms(terms: readonly string[]): IndexedProduct[] {
    return this.selectOffered(this.index.findProductsByTerms(terms));
  }

  /** Returns the terms of the whole chain, so the branch may lack some of them. */
  getTerms(): Iterable<string> {
    return this.index.positionsByTerm.keys();
  }

  private getOfferIndex({ position }: IndexedProduct): number {
    return this.offerIndexesByPosition[position] ?? NO_OFFER;
  }

  private selectOffered(products: readonly IndexedProduct[] = []): IndexedProduct[] {
    return products.filter(product => this.getOfferIndex(product) !== NO_OFFER);
  }
}
