import { getNameCategory, type FoodCategory } from './food-categories';
import { isNameOfKinds } from './ingredient-references';
import type { RecipeContent, RecipeIngredient } from './recipe-content.types';
import { rewriteStep } from './rewrite-text';
import { findStepMentions } from './text-mentions';

/** A new ingredient is cooked together with the first ingredient of one of these categories. */
const COMPANION_CATEGORIES: Partial<Record<FoodCategory, FoodCategory[]>> = {
  protein: ['protein', 'curedMeat'],
  curedMeat: ['curedMeat', 'protein'],
  pulse: ['pulse'],
  cheese: ['cheese'],
  aromatic: ['aromatic', 'vegetable'],
  vegetable: ['vegetable', 'aromatic'],
  fruit: ['fruit'],
  herb: ['herb'],
  spice: ['aromatic', 'spice', 'vegetable'],
  condiment: ['condiment'],
  liquid: ['liquid'],
};

const RAW_CATEGORIES = new Set<FoodCategory>(['protein', 'curedMeat', 'vegetable', 'pasta', 'grain']);

/** Flour forms a batter or dough, and does not only thicken a sauce, when there is no meat, fish or pasta. */
function findBatterFlour({ ingredients }: RecipeContent): RecipeIngredient | undefined {
  if (ingredients.some(({ name }) => ['protein', 'pasta'].includes(getNameCategory(name)))) return undefined;
  return ingredients.find(({ name }) => isNameOfKinds(name, ['flour']));
}

function findCompanions(recipe: RecipeContent, category: FoodCategory): RecipeIngredient[] {
  const relatives = (COMPANION_CATEGORIES[category] ?? []).flatMap(companionCategory =>
    recipe.ingredients.filter(({ name }) => getNameCategory(name) === companionCategory),
  );
  const flour = category === 'protein' || category === 'curedMeat' ? undefined : findBatterFlour(recipe);
  const onions = category === 'vegetable' ? relatives.filter(({ name }) => isNameOfKinds(name, ['onions'])) : [];
  return [...onions, ...relatives, ...(flour ? [flour] : [])];
}

/** Names `name` beside the first mention of `companion`, or returns null when no step mentions `companion`. */
function insertBesideCompanion(recipe: RecipeContent, companion: RecipeIngredient, name: string): string[] | null {
  for (const [index, step] of recipe.steps.entries()) {
    const anchor = findStepMentions(step, recipe.ingredients).find(({ ingredient }) => ingredient === companion);
    if (!anchor) continue;
    const rewrittenStep = rewriteStep(step, recipe.ingredients, ({ startOffset, text }) =>
      startOffset === anchor.startOffset ? [text, name] : [text],
    );
    return recipe.steps.with(index, rewrittenStep);
  }
  return null;
}

function addToSteps(recipe: RecipeContent, name: string): string[] {
  const category = getNameCategory(name);
  for (const companion of findCompanions(recipe, category)) {
    const steps = insertBesideCompanion(recipe, companion, name);
    if (steps) return steps;
  }
  const finalStep = RAW_CATEGORIES.has(category)
    ? `Cook the ${name} separately and add before serving.`
    : `Add the ${name} before serving.`;
  return [...recipe.steps, finalStep];
}

/** Adds `ingredient` to the ingredients and the steps. The name stays as it is. */
export function addIngredient(recipe: RecipeContent, ingredient: RecipeIngredient): RecipeContent {
  return { ...recipe, ingredients: [...recipe.ingredients, ingredient], steps: addToSteps(recipe, ingredient.name) };
}
