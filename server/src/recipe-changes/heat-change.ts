import { addIngredient } from './add-ingredient';
import { createTypicalIngredient } from './create-replacements';
import { LESS_FACTOR, scaleAmount } from './ingredient-changes';
import { isNameOfKinds } from './ingredient-references';
import type { RecipeContent, RecipeIngredient } from './recipe-content.types';
import { prefixName } from './recipe-names';
import { replaceIngredients } from './replace-ingredients';
import { capitalize } from './rewrite-text';

const ADDED_HEAT_SOURCE = 'chilli flakes';
const SPICIER_FACTOR = 2;

/** Foods that add only heat, so a milder recipe omits them. */
const PURE_HEAT_FOOD_IDS = ['chillies', 'chilli-flakes', 'cayenne-pepper', 'chilli-oil'];

/** Blends that add flavour as well as heat, so a milder recipe keeps half of them. */
const HOT_BLEND_NAME =
  /chill?i (powder|paste|sauce)|curry (paste|powder)|hot sauce|sriracha|tabasco|harissa|gochujang|sambal|chipotle|laksa paste|(cajun|jerk|taco|fajita) seasoning|wasabi/i;

function isPureHeat({ name }: RecipeIngredient): boolean {
  return isNameOfKinds(name, PURE_HEAT_FOOD_IDS);
}

function scaleMatching(recipe: RecipeContent, isMatch: (ingredient: RecipeIngredient) => boolean, factor: number) {
  return recipe.ingredients.map(ingredient => (isMatch(ingredient) ? scaleAmount(ingredient, factor) : ingredient));
}

function relabel(name: string, label: 'mild' | 'spicy'): string {
  if (label === 'spicy' && /^spicy /i.test(name)) return prefixName('extra', name);
  return prefixName(label, capitalize(name.replace(/^(extra )?(mild|spicy|fiery) /i, '')));
}

/** Returns `recipe` itself when nothing in it is hot. */
export function makeMilder(recipe: RecipeContent): RecipeContent {
  const isBlend = ({ name }: RecipeIngredient) => HOT_BLEND_NAME.test(name);
  const heatSources = recipe.ingredients.filter(isPureHeat);
  if (heatSources.length === 0 && !recipe.ingredients.some(isBlend)) return recipe;
  const changed = replaceIngredients(recipe, new Map(heatSources.map(source => [source, []])));
  return { ...changed, name: relabel(changed.name, 'mild'), ingredients: scaleMatching(changed, isBlend, LESS_FACTOR) };
}

export function makeSpicier(recipe: RecipeContent): RecipeContent {
  const name = relabel(recipe.name, 'spicy');
  if (recipe.ingredients.some(isPureHeat)) {
    return { ...recipe, name, ingredients: scaleMatching(recipe, isPureHeat, SPICIER_FACTOR) };
  }
  return { ...addIngredient(recipe, createTypicalIngredient(ADDED_HEAT_SOURCE, recipe.servings)), name };
}
