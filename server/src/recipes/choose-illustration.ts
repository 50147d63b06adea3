import { findDishIllustration } from '../dishes/dish-illustrations';
import { identifyFood } from '../foods/lexicon';
import type { RecipeContent } from '../recipe-changes/recipe-content.types';

const DEFAULT_ILLUSTRATION = 'fork-and-knife-with-plate';

/** Takes the illustration of the kind of dish, else of the food in the name, else of the first main ingredient. */
export function chooseIllustration({ name, ingredients }: Pick<RecipeContent, 'name' | 'ingredients'>): string {
  const [mainPart = name] = name.split(/ with /i);
  const foods = [name, ...ingredients.slice(0, 5).map(ingredient => ingredient.name)].map(text => identifyFood(text));
  return (
    findDishIllustration(mainPart) ?? foods.find(food => food && !food.isStaple)?.illustration ?? DEFAULT_ILLUSTRATION
  );
}
