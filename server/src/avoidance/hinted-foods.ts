import type { Food, FoodMention } from '../foods/food.types';
import { INGREDIENT_HINTS } from '../foods/ingredient-hints';
import { getFood } from '../foods/lexicon';
import { toFoodId, tokenizeWords } from '../foods/text';
import { findPhrases, indexPhrases } from './phrase-index';

const foodsByName = indexPhrases(
  INGREDIENT_HINTS.flatMap(({ ingredients, names }) => {
    const foods = ingredients.map(name => getFood(toFoodId(name)));
    return names.map(name => [tokenizeWords(name), foods] as const);
  }),
);

/** Returns the ingredients of each hinted name in `words`, unless it is only part of one of the lexicon's `mentions`. */
export function findHintedFoods(words: readonly string[], mentions: readonly FoodMention[]): Food[] {
  return findPhrases(foodsByName, words)
    .filter(hint => !mentions.some(({ start, end }) => start <= hint.start && hint.end <= end))
    .flatMap(({ value }) => value);
}
