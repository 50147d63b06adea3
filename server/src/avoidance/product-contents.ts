import { LRUCache } from 'lru-cache';
import type { Aisle } from '../foods/food.types';
import { findFoodById, findFoodMentions, isEdible, isKindOf } from '../foods/lexicon';
import type { Contents } from './avoidance.types';
import { findClaims } from './claims';
import type { ClaimedText } from './claims';
import { readLabels } from './labels';
import { getNameContents, mergeContents } from './text-contents';

export interface ProductDescription {
  name: string;
  brand: string | null;
  labels: readonly string[];
  /** The food that the product is classified as. */
  foodId: string | null;
}

/** Keeps the claims of `brand` and the words that the lexicon lists as a brand. Dairy Farmers also sells juice. */
function readBrand(brand: string): ClaimedText {
  const { words, claims } = findClaims(brand);
  const brandMentions = findFoodMentions(words).filter(({ isBrand }) => isBrand);
  return { words: brandMentions.flatMap(({ start, end }) => [...words.slice(start, end), '']), claims };
}

const brandCache = new LRUCache<string, ClaimedText>({ max: 10_000, memoMethod: readBrand });

function readProductContents(product: ProductDescription): Contents {
  const labels = readLabels(product.labels);
  const brand = brandCache.memo(product.brand ?? '');
  const name = findClaims(product.name);
  const nameContents = getNameContents(
    { words: [...brand.words, ...name.words], claims: [...brand.claims, ...name.claims, ...labels.claims] },
    findFoodById(product.foodId),
  );
  return { ...mergeContents([nameContents, labels.contents]), isEdible: nameContents.isEdible };
}

/** The same products are the best matches for many lists. */
const contentsCache = new LRUCache<string, Contents, ProductDescription>({
  max: 5000,
  memoMethod: (_key, _staleContents, { context: product }) => readProductContents(product),
});

export function getProductContents(product: ProductDescription): Contents {
  const { name, brand, labels, foodId } = product;
  return contentsCache.memo(JSON.stringify([name, brand, labels, foodId]), { context: product });
}

/** An unknown product counts unless its aisle holds nothing that people swallow; health and beauty has supplements. */
export function canBeSwallowed({ foodId, aisle }: { foodId: string | null; aisle: Aisle }): boolean {
  const food = findFoodById(foodId);
  if (!food) return aisle !== 'household' && aisle !== 'pet';
  return isEdible(food) || isKindOf(food.id, 'vitamins') || isKindOf(food.id, 'medicine');
}
