import type { ClassifiedProduct } from './catalog.types';
import { getLineageIds } from './classification/food-phrases';

export interface IndexedProduct extends ClassifiedProduct {
  /** The product's position in its `ProductIndex`. */
  position: number;
}

function appendValue<Value>(valuesByKey: Map<string, Value[]>, key: string, value: Value): void {
  const values = valuesByKey.get(key);
  if (values) values.push(value);
  else valuesByKey.set(key, [value]);
}

/** Both arguments and the result are in ascending order. */
function intersectPositions(first: readonly number[], second: readonly number[]): readonly number[] {
  let index = 0;
  return first.filter(position => {
    while ((second[index] ?? Infinity) < position) index++;
    return second[index] === position;
  });
}

/** The products of a chain, indexed once for all of its branches. It only grows, so positions stay valid. */
export class ProductIndex {
  readonly productsByRowId = new Map<number, IndexedProduct>();
  /** One id has several products when branches describe it differently. */
  readonly productsByProductId = new Map<string, IndexedProduct[]>();
  /** A product is listed under its food and that food's ancestors. */
  readonly productsByFoodId = new Map<string, IndexedProduct[]>();
  /** Positions, in ascending order, so that a search for several terms reads only the products that have them all. */
  readonly positionsByTerm = new Map<string, number[]>();
  private readonly products: IndexedProduct[] = [];

  get size(): number {
    return this.productsByRowId.size;
  }

  add(rowId: number, { details, classification }: ClassifiedProduct): void {
    if (this.productsByRowId.has(rowId)) return;
    const product = { details, classification, position: this.size };
    this.products.push(product);
    this.productsByRowId.set(rowId, product);
    appendValue(this.productsByProductId, details.productId, product);
    for (const foodId of getLineageIds(classification.foodId)) appendValue(this.productsByFoodId, foodId, product);
    for (const term of classification.terms) appendValue(this.positionsByTerm, term, product.position);
  }

  /** Returns the products that have all of `terms`. */
  findProductsByTerms(terms: readonly string[]): IndexedProduct[] {
    const [fewestPositions = [], ...otherPositions] = terms
      .map((term): readonly number[] => this.positionsByTerm.get(term) ?? [])
      .sort((a, b) => a.length - b.length);
    return otherPositions
      .reduce(intersectPositions, fewestPositions)
      .map(position => this.products[position])
      .filter(product => product !== undefined);
  }
}
