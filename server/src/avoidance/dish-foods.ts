import { DISHES } from '../dishes/dish-library';
import type { Food } from '../foods/food.types';
import { findFoodById, findFoodMentions } from '../foods/lexicon';
import { tokenizeWords } from '../foods/text';

/** These words say how a food is cooked and add nothing to it: "poached eggs". */
const COOKING_WORD_PATTERN = /^roast$|ed$/;

function hasUnknownWord(words: readonly string[]): boolean {
  const mentions = findFoodMentions(words);
  return words.some(
    (word, index) =>
      !COOKING_WORD_PATTERN.test(word) && !mentions.some(({ start, end }) => start <= index && index < end),
  );
}

const foodsByDishName = new Map(
  DISHES.flatMap(({ name, aliases, ingredients }) => {
    const foods = ingredients.flatMap(({ foodId }) => findFoodById(foodId) ?? []);
    const unknownNames = [name, ...aliases].map(tokenizeWords).filter(hasUnknownWord);
    return unknownNames.map(words => [words.join(' '), foods] as const);
  }),
);

/** Returns the ingredients of the library dish that `words` name, when the lexicon cannot explain them: "latkes". */
export function findDishFoods(words: readonly string[]): readonly Food[] {
  return foodsByDishName.get(words.filter(Boolean).join(' ')) ?? [];
}
