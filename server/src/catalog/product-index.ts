import type { ClassifiedProduct } from './catalog.types';
import { getLineageIds } from './classification/food-phrases';

export interface IndexedProduct extends ClassifiedProduct {
  /** The product's position in its `ProductIndex`. */
  position: number;
}

function addProduct(productsByKey: Map<string, IndexedProduct[]>, key: string, product: IndexedProduct): void {
  const products = productsByKey.get(key);
  if (products) products.push(product);
  else productsByKey.set(key, [product]);
}

/** The products of a chain, indexed once for all of its branches. It only grows, so positions stay valid. */
export class ProductIndex {
  readonly productsByRowId = new Map<number, IndexedProduct>();
  /** One id has several products when branches describe it differently. */
  readonly productsByProductId = new Map<string, IndexedProduct[]>();
  /** A product is listed under its food and that food's ancestors. */
  readonly productsByFoodId = new Map<string, IndexedProduct[]>();
  readonly productsByTerm = new Map<string, IndexedProduct[]>();

  get size(): number {
    return this.productsByRowId.size;
  }

  add(rowId: number, { details, classification }: ClassifiedProduct): void {
    if (this.productsByRowId.has(rowId)) return;
    const product = { details, classification, position: this.size };
    this.productsByRowId.set(rowId, product);
    addProduct(this.productsByProductId, details.productId, product);
    for (const foodId of getLineageIds(classification.foodId)) addProduct(this.productsByFoodId, foodId, product);
    for (const term of classification.terms) addProduct(this.productsByTerm, term, product);
  }
}
