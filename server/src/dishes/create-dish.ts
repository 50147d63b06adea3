import { getFood, identifyFood } from '../foods/lexicon';
import { tokenizeWords } from '../foods/text';
import type { RecipeContent } from '../recipe-changes/recipe-content.types';
import { findDishIllustration } from './dish-illustrations';
import type { Dish, HouseholdRecipe } from './dish.types';

const DEFAULT_ILLUSTRATION = 'fork-and-knife-with-plate';

export type DishClassification = Pick<Dish, 'mealTypes' | 'cuisine' | 'bareNameReading' | 'recipeId'>;

export function getNameKey(name: string): string {
  return tokenizeWords(name).join(' ');
}

export function createDish(content: RecipeContent, classification: DishClassification): Dish {
  const ingredients = content.ingredients.map(({ name, quantity, unit, note }) => ({
    name,
    quantity,
    unit,
    note,
    foodId: identifyFood(name)?.id ?? null,
  }));
  const mainFoodId = ingredients[0]?.foodId;
  return {
    id: classification.recipeId ?? getNameKey(content.name).replaceAll(' ', '-'),
    recipeId: classification.recipeId,
    name: content.name,
    servings: content.servings,
    illustration:
      findDishIllustration(content.name) ?? (mainFoodId ? getFood(mainFoodId).illustration : DEFAULT_ILLUSTRATION),
    mealTypes: classification.mealTypes,
    cuisine: classification.cuisine,
    bareNameReading: classification.bareNameReading,
    isApproximate: false,
    ingredients,
    steps: content.steps,
  };
}

/** `libraryDish` is the closest library dish, which supplies the classification that a recipe does not store. */
export function createHouseholdDish(recipe: HouseholdRecipe, libraryDish: Dish | null): Dish {
  return createDish(recipe, {
    recipeId: recipe.id,
    mealTypes: libraryDish?.mealTypes ?? ['dinner'],
    cuisine: libraryDish?.cuisine ?? null,
    bareNameReading: libraryDish?.bareNameReading === 'product' ? 'either' : 'dish',
  });
}
