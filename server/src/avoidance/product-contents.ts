import { findFoodById, findFoodMentions } from '../foods/lexicon';
import { tokenizeWords } from '../foods/text';
import type { Contents } from './avoidance.types';
import { findClaims } from './claims';
import { readLabels } from './labels';
import { getNameContents, mergeContents } from './text-contents';

export interface ProductDescription {
  name: string;
  brand: string | null;
  labels: readonly string[];
  /** The food that the product is classified as. */
  foodId: string | null;
}

/** Returns the words of `brand` that the lexicon lists as a brand. Others say nothing: Dairy Farmers sells juice. */
function getKnownBrandWords(brand: string): string[] {
  const words = tokenizeWords(brand);
  return findFoodMentions(words).flatMap(({ isBrand, start, end }) =>
    isBrand ? [...words.slice(start, end), ''] : [],
  );
}

export function getProductContents({ name, brand, labels, foodId }: ProductDescription): Contents {
  const labelFacts = readLabels(labels);
  const { words, claims } = findClaims(name);
  const nameContents = getNameContents(
    {
      words: [...getKnownBrandWords(brand ?? ''), ...words],
      claims: [...claims, ...findClaims(brand ?? '').claims, ...labelFacts.claims],
    },
    findFoodById(foodId),
  );
  return { ...mergeContents([nameContents, labelFacts.contents]), isEdible: nameContents.isEdible };
}
