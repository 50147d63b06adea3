import type { IngredientDto } from '../../services/generated';
import { scaleQuantity } from '../quantities';

export function scaleIngredients<Ingredient extends IngredientDto>(
  recipe: { servings: number; ingredients: Ingredient[] },
  newServings: number,
): Ingredient[] {
  return recipe.ingredients.map(ingredient => ({
    ...ingredient,
    quantity: scaleQuantity(ingredient.quantity, recipe.servings, newServings),
  }));
}
