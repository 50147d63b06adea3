import { findFoodByName, identifyFood, isKindOf } from '../foods/lexicon';
import { addIngredient } from '../recipe-changes/add-ingredient';
import { applyChanges } from '../recipe-changes/change-recipe';
import { createFlavourReplacements, createTypicalIngredient, getCutName } from '../recipe-changes/create-replacements';
import { getNameCategory, type FoodCategory } from '../recipe-changes/food-categories';
import { findTargetIngredients, hasFood } from '../recipe-changes/ingredient-references';
import type { RecipeChange } from '../recipe-changes/recipe-change.types';
import type { RecipeContent, RecipeIngredient } from '../recipe-changes/recipe-content.types';
import { replaceIngredients } from '../recipe-changes/replace-ingredients';
import type { DishPhrase } from './parse-dish-phrase';

/** How many ingredients of a describing dish carry its flavour into the head dish. */
const FLAVOUR_INGREDIENT_COUNT = 3;

const BODY_CATEGORIES = new Set<FoodCategory>(['protein', 'pasta', 'grain']);
const MAIN_CATEGORIES = new Set<FoodCategory>(['protein', 'curedMeat', 'pulse', 'vegetable', 'fruit']);

function replaceWithFoods(recipe: RecipeContent, source: RecipeIngredient, foods: readonly string[]): RecipeContent {
  const names = foods.map(name => getCutName(name, source.name));
  return replaceIngredients(recipe, new Map([[source, createFlavourReplacements(source, names, recipe)]]));
}

function addMissingFoods(recipe: RecipeContent, foods: readonly string[]): RecipeContent {
  return foods.reduce((changed, name) => {
    if (hasFood(name, changed.ingredients)) return changed;
    return addIngredient(changed, createTypicalIngredient(name, recipe.servings));
  }, recipe);
}

function hasAnimalFlesh(name: string): boolean {
  return identifyFood(name)?.animalOrigins.some(origin => ['meat', 'pork', 'seafood'].includes(origin)) ?? false;
}

/** Under a base name, the named foods replace the main ingredient: "leek soup" is the carrot soup with leeks. */
function replaceMainIngredient(recipe: RecipeContent, foods: readonly string[]): RecipeContent {
  const [main] = recipe.ingredients;
  if (!main || foods.some(name => hasFood(name, [main]))) return recipe;
  const isProteinMain = ['protein', 'curedMeat'].includes(getNameCategory(main.name));
  const newFoods = foods.filter(name => !hasFood(name, recipe.ingredients) && getNameCategory(name) !== 'pasta');
  const proteins = newFoods.filter(name => getNameCategory(name) === 'protein');
  const bodyFoods = foods.filter(name => MAIN_CATEGORIES.has(getNameCategory(name)) || /^(eggs?|halloumi)$/.test(name));
  const mainFoods = [proteins, bodyFoods, isProteinMain ? [] : newFoods].find(({ length }) => length > 0);
  if (!mainFoods) return recipe;
  // A main food that the dish already has in a small amount ("potato curry") would otherwise be listed twice.
  const ingredients = recipe.ingredients.filter(
    ({ name }) => !mainFoods.some(food => findFoodByName(food) === identifyFood(name)),
  );
  const changed = replaceWithFoods({ ...recipe, ingredients }, main, mainFoods);
  if (foods.some(hasAnimalFlesh)) return changed;
  const stock = findTargetIngredients('stock', changed.ingredients).find(({ name }) => hasAnimalFlesh(name));
  return stock ? replaceWithFoods(changed, stock, ['vegetable stock']) : changed;
}

/** A named food replaces the dish's own of that `category`, unless the phrase names that too: "turkey bolognese". */
function replaceCategory(recipe: RecipeContent, category: FoodCategory, foods: readonly string[], headText: string) {
  const source = recipe.ingredients.find(({ name }) => getNameCategory(name) === category);
  const namedFoods = foods.filter(name => getNameCategory(name) === category);
  if (!source || namedFoods.length === 0) return recipe;
  const sourceId = identifyFood(source.name)?.id ?? '';
  const isMoreSpecific = (name: string) =>
    findFoodByName(name)?.id !== sourceId && isKindOf(findFoodByName(name)?.id ?? '', sourceId);
  const isSourceNamed = [...namedFoods, ...headText.split(' ')].some(
    name => hasFood(name, [source]) && !isMoreSpecific(name),
  );
  const newFoods = namedFoods.filter(name => isMoreSpecific(name) || !hasFood(name, recipe.ingredients));
  return isSourceNamed || newFoods.length === 0 ? recipe : replaceWithFoods(recipe, source, newFoods);
}

function listFlavourIngredients({ modifierDishes }: DishPhrase, recipe: RecipeContent): RecipeIngredient[] {
  return modifierDishes.flatMap(({ dish, isBaseName }) =>
    dish.ingredients
      .slice(isBaseName ? 1 : 0)
      .filter(({ name }) => !BODY_CATEGORIES.has(getNameCategory(name)))
      .slice(0, FLAVOUR_INGREDIENT_COUNT)
      .filter(({ name }) => !hasFood(name, recipe.ingredients)),
  );
}

/** "With rice" on a dish that has rice describes it; only "with extra rice" asks for more. */
function isRedundant(change: RecipeChange, recipe: RecipeContent): boolean {
  return change.type === 'add' && hasFood(change.text, recipe.ingredients);
}

/** Returns `recipe` with the foods and changes of `phrase`, or null when one of the changes is impossible. */
export function varyDish(recipe: RecipeContent, phrase: DishPhrase, foods: readonly string[]): RecipeContent | null {
  const isBase = phrase.head?.isBaseName ?? true;
  const namedPasta = isBase && getNameCategory(phrase.headText) === 'pasta' ? [phrase.headText] : [];
  let varied = isBase
    ? replaceMainIngredient(recipe, foods)
    : replaceCategory(recipe, 'protein', foods, phrase.headText);
  varied = replaceCategory(varied, 'pasta', [...foods, ...namedPasta], '');
  varied = listFlavourIngredients(phrase, varied).reduce(addIngredient, varied);
  varied = addMissingFoods(varied, foods);
  return applyChanges(
    varied,
    phrase.changes.filter(change => !isRedundant(change, varied)),
  );
}
