import pluralize from 'pluralize';
import type { IngredientDto } from '../../services/generated';
import { scaleQuantity } from '../quantities';

/** "1 onion" doubled is "2 onions". A name that is a phrase keeps its wording. */
function inflectName({ name, unit, quantity }: IngredientDto, newQuantity: number | null): string {
  if (unit !== null || quantity === null || newQuantity === null || / (?:or|and|of) /.test(name)) return name;
  if (quantity <= 1 && newQuantity > 1) return pluralize.plural(name);
  return quantity > 1 && newQuantity <= 1 ? pluralize.singular(name) : name;
}

export function scaleIngredients<Ingredient extends IngredientDto>(
  recipe: { servings: number; ingredients: Ingredient[] },
  newServings: number,
): Ingredient[] {
  return recipe.ingredients.map(ingredient => {
    const quantity = scaleQuantity(ingredient.quantity, recipe.servings, newServings);
    return { ...ingredient, quantity, name: inflectName(ingredient, quantity) };
  });
}
