import { MAX_QUANTITY, MAX_RECIPE_NAME_LENGTH } from '../limits';
import { isBlankIngredient, toIngredient, type IngredientField, type RecipeForm } from './recipeForm';

export interface IngredientErrors {
  quantity?: string;
  name?: string;
}

export interface RecipeFormErrors {
  name?: string;
  servings?: string;
  ingredients?: string;
  byIngredientKey: Record<string, IngredientErrors | undefined>;
}

function validateIngredient(field: IngredientField, servings: number | null): IngredientErrors | undefined {
  if (isBlankIngredient(field)) return undefined;
  const { quantity, name } = toIngredient(field, servings);
  const errors: IngredientErrors = {};
  if (quantity === null && field.quantityText.trim() !== '') errors.quantity = 'Use a number, like 2, 1.5 or 1/2.';
  if (quantity !== null && quantity > MAX_QUANTITY) errors.quantity = 'That amount is too large.';
  if (name === '') errors.name = 'Name this ingredient.';
  if (name.length > MAX_RECIPE_NAME_LENGTH) errors.name = 'Shorten the name, or move some of it to the note.';
  return errors.quantity || errors.name ? errors : undefined;
}

export function validateRecipeForm({ name, servings, ingredients }: RecipeForm): RecipeFormErrors {
  return {
    name: name.trim() ? undefined : 'Give the recipe a name.',
    servings: servings ? undefined : 'Enter how many it serves.',
    ingredients: ingredients.every(isBlankIngredient) ? 'Add at least one ingredient.' : undefined,
    byIngredientKey: Object.fromEntries(ingredients.map(field => [field.key, validateIngredient(field, servings)])),
  };
}

/** Returns the first error in the order of the screen, or undefined when the form can be saved. */
export function getFirstError({ name, servings, ingredients, byIngredientKey }: RecipeFormErrors): string | undefined {
  const ingredientErrors = Object.values(byIngredientKey).find(Boolean);
  return name ?? servings ?? ingredients ?? ingredientErrors?.quantity ?? ingredientErrors?.name;
}
