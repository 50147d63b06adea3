import { findDishMentions } from '../dishes/dish-library';
import { identifyFood } from '../foods/lexicon';
import { tokenizeWords } from '../foods/text';
import type { RecipeContent } from '../recipe-changes/recipe-content.types';

const DEFAULT_ILLUSTRATION = 'pot-of-food';

/** Takes the illustration of the dish in the name, else of the food in the name, else of the first main ingredient. */
export function chooseIllustration({ name, ingredients }: Pick<RecipeContent, 'name' | 'ingredients'>): string {
  const [mainPart = name] = name.split(/ with /i);
  const dish = findDishMentions(tokenizeWords(mainPart)).at(-1)?.dish;
  if (dish) return dish.illustration;
  const foods = [mainPart, ...ingredients.map(ingredient => ingredient.name)].map(identifyFood);
  return foods.find(food => food && !food.isStaple)?.illustration ?? DEFAULT_ILLUSTRATION;
}
